import { ScreenLayout } from '@/design-system';
import { useGoBack } from '@/hooks/useGoBack';
import { useRequiredRobot } from '@/hooks/useRequiredRobot';
import type { ScreenProps } from '@/navigation/routes';

import { ArenaView } from '../components/ArenaView';

export function ArenaScreen({ navigation, route }: ScreenProps<'Arena'>) {
  const { robotId, arenaId = 'flat', previousParts, shouldStart = false } = route.params;
  const robot = useRequiredRobot(robotId);
  const goBack = useGoBack();

  if (!robot) {
    return <ScreenLayout />;
  }
  return (
    <ArenaView
      // The key discards a run whose design another device replaces, so no stale result is stored.
      key={JSON.stringify([robot.parts, robot.colorScheme])}
      robot={robot}
      previousParts={previousParts}
      initialArenaId={arenaId}
      shouldStart={shouldStart}
      onBack={goBack}
      onSwapPart={(params) => navigation.replace('Builder', params)}
      onOpenFreePlay={() => navigation.navigate('FreePlay', { robotId })}
    />
  );
}
