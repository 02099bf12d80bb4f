import { ScreenLayout } from '@/design-system';
import { useRequiredRobot } from '@/hooks/useRequiredRobot';
import type { ScreenProps } from '@/navigation/routes';

import { FreePlayView } from '../components/FreePlayView';

export function FreePlayScreen({ route }: ScreenProps<'FreePlay'>) {
  const robot = useRequiredRobot(route.params.robotId);

  // The key restarts the simulation when another device replaces the robot's parts.
  return robot ? (
    <FreePlayView key={JSON.stringify(robot.parts)} robot={robot} />
  ) : (
    <ScreenLayout />
  );
}
