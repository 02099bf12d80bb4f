import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { EMPTY_TRANSITION, type SceneTransition } from '../scene/sceneTransition';

/** Runs from 0 to 1 for each new `transition`. Under Reduce Motion it skips to 1. */
export function useTransitionProgress(
  transition: SceneTransition,
  durationMs: number,
): SharedValue<number> {
  const progress = useSharedValue(1);

  useEffect(() => {
    if (transition !== EMPTY_TRANSITION) {
      progress.set(0);
      progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
    }
  }, [durationMs, progress, transition]);

  return progress;
}
