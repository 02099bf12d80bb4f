import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveProfile, useIsShowroomFull, useShowroomRobots } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

type OverlayName = 'profiles' | 'overview' | 'full';

export function useShowroom(navigation: ScreenProps<'Showroom'>['navigation']) {
  const { t } = useTranslation('showroom');
  const { session } = useStores();
  const profile = useActiveProfile();
  const robots = useShowroomRobots();
  const isFull = useIsShowroomFull();
  const isFocused = useIsFocused();
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  const hasProfile = profile !== undefined;
  const isEmptyHintVisible = isFocused && hasProfile && robots.length === 0;
  useSpokenPrompt(isEmptyHintVisible ? t('empty.prompt') : null, profile?.id);

  useEffect(() => {
    if (isFocused && !hasProfile) {
      navigation.popTo('ProfilePicker');
    }
  }, [hasProfile, isFocused, navigation]);

  const openRobot = useCallback(
    (robotId: string) => navigation.navigate('RobotDetail', { robotId }),
    [navigation],
  );
  const startNewRobot = useCallback(() => {
    if (isFull) {
      setOverlayName('full');
    } else {
      navigation.navigate('Builder', {});
    }
  }, [isFull, navigation]);
  // Clearing the parameter lets a later request for the same slot take effect.
  const clearFocusSlot = useCallback(
    () => navigation.setParams({ focusSlot: undefined }),
    [navigation],
  );

  return {
    profile,
    robots,
    isFull,
    isEmptyHintVisible,
    overlayName,
    openOverlay: setOverlayName,
    closeOverlay: () => setOverlayName(null),
    openRobot,
    startNewRobot,
    clearFocusSlot,
    openProfilePicker: () => navigation.popTo('ProfilePicker'),
    showSlot(focusSlot: number) {
      navigation.setParams({ focusSlot });
      setOverlayName(null);
    },
    switchProfile(profileId: string) {
      session.selectProfile(profileId);
      setOverlayName(null);
    },
  };
}
