import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticPattern, Haptics } from './Haptics';

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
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
