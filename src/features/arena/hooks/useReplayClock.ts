import { useEffect } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSceneClock } from '@/hooks/useSceneClock';
import { STEPS_PER_SECOND } from '@/physics';
import { TEST_STEP_COUNT } from '@/simulation/runArenaTest';

import type { ReplayState } from '../arenaState';

export const REPLAY_DURATION_S = TEST_STEP_COUNT / STEPS_PER_SECOND;
const REPLAY_SPEED = 1 / 3;

/**
 * Returns the time of the run that the replay shows, which a scrubber may set. It advances on the
 * UI thread, and `onEnd` receives it when it reaches the end.
 */
export function useReplayClock(
  replay: ReplayState | null,
  isActive: boolean,
  onEnd: (timeS: number) => void,
): SharedValue<number> {
  const isClosed = replay === null;
  const isPlaying = replay?.status === 'playing';
  const clockS = useSceneClock(isPlaying && isActive);
  const timeS = useSharedValue(0);

  useEffect(() => {
    if (isClosed || (isPlaying && timeS.get() >= REPLAY_DURATION_S)) {
      timeS.set(0);
    }
  }, [isClosed, isPlaying, timeS]);

  useAnimatedReaction(
    () => clockS.get(),
    (currentS, previousS) => {
      const elapsedS = currentS - (previousS ?? currentS);
      if (elapsedS > 0) {
        timeS.set(Math.min(REPLAY_DURATION_S, timeS.get() + elapsedS * REPLAY_SPEED));
        if (timeS.get() === REPLAY_DURATION_S) {
          scheduleOnRN(onEnd, REPLAY_DURATION_S);
        }
      }
    },
  );

  return timeS;
}
