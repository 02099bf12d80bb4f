import type { HapticPattern, Haptics } from '@/services/haptics/Haptics';

type FakeHaptics = Haptics & { playedPatterns: HapticPattern[] };

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return {
    playedPatterns,
    playPattern(pattern) {
      playedPatterns.push(pattern);
    },
  };
}
