import { useGoBack } from '@/hooks/useGoBack';
import { useRequiredRobot } from '@/hooks/useRequiredRobot';
import type { ScreenProps } from '@/navigation/routes';

import { DanceFloor } from '../components/DanceFloor';

export function DanceScreen({ route }: ScreenProps<'Dance'>) {
  const robot = useRequiredRobot(route.params.robotId);
  const goBack = useGoBack();

  return robot && <DanceFloor robot={robot} onBack={goBack} />;
}
