import { ScreenLayout } from '@/design-system';
import { useGoBack } from '@/hooks/useGoBack';
import { useRequiredRobot } from '@/hooks/useRequiredRobot';
import type { RouteParams, ScreenProps } from '@/navigation/routes';

import { ArenaView } from '../components/ArenaView';

export function ArenaScreen({ navigation, route }: ScreenProps<'Arena'>) {
  const { robotId, arenaId = 'flat', previousParts, shouldStart = false } = route.params;
  const robot = useRequiredRobot(robotId);
  const goBack = useGoBack();

  function openBuilder(params: RouteParams['Builder']) {
    // `replace` acts on the top of the stack, which is Robot Detail after a tap on Back.
    if (navigation.isFocused()) {
      navigation.replace('Builder', params);
    }
  }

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
      onSwapPart={openBuilder}
      onOpenFreePlay={() => navigation.navigate('FreePlay', { robotId })}
    />
  );
}
