import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

/** Limits the jump after a stall or a return from the background. */
const MAX_FRAME_DURATION_MS = 250;

/** Returns the seconds during which the screen has been focused with `isRunning` true. */
export function useSceneClock(isRunning = true): SharedValue<number> {
  const isActive = useIsFocused() && isRunning;
  const timeS = useSharedValue(0);

  const advanceClock = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const durationMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
      timeS.set(timeS.get() + durationMs / 1000);
    },
    [timeS],
  );
  const frameCallback = useFrameCallback(advanceClock, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  return timeS;
}
