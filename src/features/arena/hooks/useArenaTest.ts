import { useCallback, useEffect, useMemo, useReducer, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/design-system';
import type { ArenaId, Robot } from '@/domain/records';
import { hasSameParts } from '@/domain/robotRules';
import type { PartPlacement } from '@/domain/slots';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useTask } from '@/hooks/useTask';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { useStores } from '@/state/StoresProvider';

import { createArenaState, reduceArenaState } from '../arenaState';
import type { Cue } from '../playback/cues';
import { recordArenaScene } from '../scene/arenaScene';
import { createRecordingTask, type TestRecording } from '../testRecording';
import { useArenaFeedback } from './useArenaFeedback';
import { useHintSearch } from './useHintSearch';
import { usePlayback } from './usePlayback';
import { useReplayClock } from './useReplayClock';

export const COUNTDOWN_TICK_MS = 750;

export type ArenaTestOptions = {
  robot: Robot;
  /** The robot's parts before a swap. */
  previousParts?: readonly PartPlacement[];
  initialArenaId: ArenaId;
  shouldStart: boolean;
};

export type ArenaTest = ReturnType<typeof useArenaTest>;

/**
 * Runs tests of the design that `robot` has on mount, and stores the result of each completed run.
 */
export function useArenaTest({
  robot,
  previousParts,
  initialArenaId,
  shouldStart,
}: ArenaTestOptions) {
  const { robots } = useStores();
  const isActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const [design] = useState(() => {
    const isSwapped = previousParts && !hasSameParts(previousParts, robot.parts);
    return { ...robot, previousParts: isSwapped ? previousParts : undefined };
  });
  const [state, dispatch] = useReducer(
    reduceArenaState,
    createArenaState(initialArenaId, shouldStart ? 'countdown' : 'ready'),
  );
  const { arenaId, phase, remainingTickCount, recording, replay } = state;
  const isCountingDown = phase === 'countdown';

  const scene = useMemo(
    () => recordArenaScene(SKIA_GRAPHICS, design, arenaId, isMotionReduced),
    [arenaId, design, isMotionReduced],
  );

  const createTask = useCallback(
    () => createRecordingTask(scene, design, arenaId),
    [arenaId, design, scene],
  );
  const setRecording = useCallback(
    (result: TestRecording) => dispatch({ type: 'setRecording', recording: result }),
    [],
  );
  useTask(isCountingDown ? createTask : null, setRecording);
  useHintSearch(design.parts, state, isActive, dispatch);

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

  const pauseReplay = useCallback((timeS: number) => dispatch({ type: 'pauseReplay', timeS }), []);
  const replayTimeS = useReplayClock(replay, isActive, pauseReplay);
  const timeline = recording && !isCountingDown ? recording.timeline : null;
  const player = usePlayback(timeline, replay && replayTimeS, isActive, handleCue);

  const startTimeMsRef = useRef(-Infinity);

  function startTest() {
    startTimeMsRef.current = performance.now();
    dispatch({ type: 'start' });
  }

  function selectArena(selectedId: ArenaId) {
    // The picker can replace Retry, where the second tap of a double tap would cancel the test.
    if (performance.now() - startTimeMsRef.current >= DURATIONS_MS.doubleTapTimeout) {
      dispatch({ type: 'selectArena', arenaId: selectedId });
    }
  }

  return {
    state,
    design,
    scene,
    ...player,
    replayTimeS,
    pauseReplay,
    playReplay: () => dispatch({ type: 'playReplay' }),
    closeReplay: () => dispatch({ type: 'closeReplay' }),
    requestHint: () => dispatch({ type: 'requestHint' }),
    togglePicker: () => dispatch({ type: 'togglePicker' }),
    startTest,
    selectArena,
  };
}
