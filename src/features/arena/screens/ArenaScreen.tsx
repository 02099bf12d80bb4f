import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { ScreenLayout } from '@/design-system';
import type { ScreenProps } from '@/navigation/routes';
import { useRobot } from '@/state/hooks';

import { ArenaView } from '../components/ArenaView';

export function ArenaScreen({ navigation, route }: ScreenProps<'Arena'>) {
  const { robotId, arenaId = 'flat', previousParts, shouldStart = false } = route.params;
  const robot = useRobot(robotId);
  const isRobotMissing = robot === undefined || robot.deleted;

  useFocusEffect(
    useCallback(() => {
      if (isRobotMissing) {
        navigation.goBack();
      }
    }, [isRobotMissing, navigation]),
  );

  if (isRobotMissing) {
    return <ScreenLayout />;
  }
  return (
    <ArenaView
      // Discards a run whose design is replaced from another device, so that no stale result is
      // stored.
      key={JSON.stringify([robot.parts, robot.colorScheme])}
      robot={robot}
      previousParts={previousParts}
      initialArenaId={arenaId}
      shouldStart={shouldStart}
      onBack={navigation.goBack}
      onSwapPart={(params) => navigation.replace('Builder', params)}
    />
  );
}
