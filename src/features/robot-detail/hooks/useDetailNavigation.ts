import { CommonActions, useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Robot } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';

/** Returns the ways out of Robot Detail, and leaves by itself once `robot` is deleted or missing. */
export function useDetailNavigation(
  { navigation, route }: ScreenProps<'RobotDetail'>,
  robot: Robot | undefined,
) {
  const { robotId, arenaId, previousParts } = route.params;
  const isFocused = useIsFocused();
  const focusSlot = robot?.showroomSlot;
  const isAvailable = robot !== undefined && !robot.deleted;

  useEffect(() => {
    // Scrolls the Showroom while it is covered, because the iOS back swipe reveals it gradually.
    const showroomRoute = navigation.getState().routes.find(({ name }) => name === 'Showroom');
    if (showroomRoute) {
      navigation.dispatch({ ...CommonActions.setParams({ focusSlot }), source: showroomRoute.key });
    }
  }, [focusSlot, navigation]);

  useEffect(() => {
    if (isFocused && !isAvailable) {
      navigation.popTo('Showroom', { focusSlot });
    }
  }, [focusSlot, isAvailable, isFocused, navigation]);

  return {
    goBack: () => navigation.popTo('Showroom', { focusSlot }),
    openBuilder: () => navigation.navigate('Builder', { robotId, arenaId, previousParts }),
    openDance: () => navigation.navigate('Dance', { robotId }),
    openStickerMaker: () => navigation.navigate('StickerMaker', { robotId }),
    openArena() {
      navigation.setParams({ arenaId: undefined, previousParts: undefined });
      navigation.navigate('Arena', {
        robotId,
        arenaId,
        previousParts,
        shouldStart: arenaId !== undefined,
      });
    },
    showPedestalOf(otherRobot: Robot) {
      if (navigation.isFocused()) {
        navigation.popTo('Showroom', { focusSlot: otherRobot.showroomSlot });
      }
    },
  };
}

export type DetailNavigation = ReturnType<typeof useDetailNavigation>;
