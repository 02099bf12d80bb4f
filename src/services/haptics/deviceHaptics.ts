import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticPattern, Haptics } from './Haptics';

/** On Android an impact is a vibration of 50 ms, whereas a key press is the system's own click. */
function playPressPattern(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);
}

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  press: playPressPattern,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  playPattern(pattern) {
    PLAYERS[pattern]().catch((error: unknown) => {
      console.warn(`Haptic pattern "${pattern}" failed`, error);
    });
  },
};
