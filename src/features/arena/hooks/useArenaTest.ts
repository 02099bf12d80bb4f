import { useCallback, useEffect, useMemo, useReducer, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ArenaId, Robot } from '@/domain/records';
import { useTask } from '@/hooks/useTask';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { useStores } from '@/state/StoresProvider';

import { createArenaState, reduceArenaState } from '../arenaState';
import type { Cue } from '../playback/cues';
import { createTimelineTask, type Timeline } from '../playback/timeline';
import { recordArenaScene } from '../scene/arenaScene';
import { useArenaFeedback } from './useArenaFeedback';
import { useIsScreenActive } from './useIsScreenActive';
import { usePlayback } from './usePlayback';

export const COUNTDOWN_TICK_MS = 750;

/** Runs tests of the design that `robot` has on mount, and stores the result of each completed run. */
export function useArenaTest(robot: Robot, initialArenaId: ArenaId, shouldStart: boolean) {
  const { robots } = useStores();
  const isActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const [design] = useState(robot);
  const [state, dispatch] = useReducer(
    reduceArenaState,
    createArenaState(initialArenaId, shouldStart ? 'countdown' : 'ready'),
  );
  const { arenaId, phase, remainingTickCount, timeline } = state;
  const isCountingDown = phase === 'countdown';

  const scene = useMemo(
    () => recordArenaScene(SKIA_GRAPHICS, design, arenaId, isMotionReduced),
    [arenaId, design, isMotionReduced],
  );

  const createTask = useCallback(
    () => createTimelineTask(scene, design.parts, arenaId),
    [arenaId, design, scene],
  );
  const setTimeline = useCallback(
    (result: Timeline) => dispatch({ type: 'setTimeline', timeline: result }),
    [],
  );
  useTask(isCountingDown ? createTask : null, setTimeline);

  useEffect(() => {
    if (isCountingDown && isActive && remainingTickCount > 0) {
      const timer = setTimeout(() => dispatch({ type: 'tick' }), COUNTDOWN_TICK_MS);
      return () => clearTimeout(timer);
    }
  }, [isActive, isCountingDown, remainingTickCount]);

  const playCueFeedback = useArenaFeedback(state, isActive);
  const handleCue = (cue: Cue) => {
    playCueFeedback(cue);
    // A dispatch renders the screen even when the state does not change.
    if (cue.type !== 'sound') {
      dispatch({ type: 'applyCue', cue });
    }
    if (cue.type === 'end') {
      robots.recordTestResult(design.id, cue.outcome);
    }
  };
  const player = usePlayback(isCountingDown ? null : timeline, isActive, handleCue);

  return {
    state,
    scene,
    ...player,
    startTest: () => dispatch({ type: 'start' }),
    selectArena: (selectedId: ArenaId) => dispatch({ type: 'selectArena', arenaId: selectedId }),
  };
}
