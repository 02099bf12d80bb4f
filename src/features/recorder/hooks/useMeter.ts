import { useMemo } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { createSilentLevels } from '../meterLevels';

/** For motion that conveys a level or a time, which Reduce Motion must not stop. */
const LINEAR_TIMING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
/** The interval between two levels from the microphone. */
const LEVEL_INTERVAL_MS = 100;

export type Meter = ReturnType<typeof useMeter>;

/** The bars under the robot. They are shared values, so changing them causes no React render. */
export function useMeter() {
  const barLevels = useSharedValue(createSilentLevels());
  const playedFraction = useSharedValue(1);

  return useMemo(
    () => ({
      barLevels,
      playedFraction,
      showLevels(levels: number[]) {
        playedFraction.set(1);
        barLevels.set(withTiming(levels, { ...LINEAR_TIMING, duration: LEVEL_INTERVAL_MS }));
      },
      showPlayback(durationMs: number) {
        playedFraction.set(0);
        playedFraction.set(withTiming(1, { ...LINEAR_TIMING, duration: durationMs }));
      },
    }),
    [barLevels, playedFraction],
  );
}
