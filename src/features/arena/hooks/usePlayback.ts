import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSceneClock } from '@/hooks/useSceneClock';

import { countElapsedCues, type Cue } from '../playback/cues';
import type { Playback, Timeline } from '../playback/timeline';
import { sampleTrack } from '../playback/tracks';

/**
 * Plays `timeline` on the UI thread from the moment that it is passed, pausing while `isActive` is
 * false. Calls `onCue` once for each cue, in order, even when frames are dropped. While
 * `replayTimeS` is passed, the scene shows that time of the run and emits no cues.
 */
export function usePlayback(
  timeline: Timeline | null,
  replayTimeS: SharedValue<number> | null,
  isActive: boolean,
  onCue: (cue: Cue) => void,
) {
  const clockS = useSceneClock(isActive && replayTimeS === null);
  const playback = useSharedValue<Playback | null>(null);
  useEffect(() => {
    playback.set(timeline && { timeline, startTimeS: clockS.get() });
  }, [clockS, playback, timeline]);

  // A cue can arrive from the UI thread after its timeline was removed; the null handler drops it.
  const cueHandlerRef = useRef<typeof onCue | null>(null);
  useLayoutEffect(() => {
    cueHandlerRef.current = timeline && onCue;
    return () => {
      cueHandlerRef.current = null;
    };
  }, [onCue, timeline]);
  const emitCues = useCallback(
    (cues: Cue[]) => cues.forEach((cue) => cueHandlerRef.current?.(cue)),
    [],
  );

  useAnimatedReaction(
    () => {
      const current = playback.get();
      return current
        ? countElapsedCues(current.timeline.cues, clockS.get() - current.startTimeS)
        : 0;
    },
    (elapsedCount, previousCount) => {
      const cues = playback.get()?.timeline.cues.slice(previousCount ?? 0, elapsedCount) ?? [];
      if (cues.length > 0) {
        scheduleOnRN(emitCues, cues);
      }
    },
  );

  const timeS = useDerivedValue(() =>
    replayTimeS ? (playback.get()?.startTimeS ?? 0) + replayTimeS.get() : clockS.get(),
  );

  const progress = useDerivedValue(() => {
    const current = playback.get();
    return current ? sampleTrack(current.timeline.progress, timeS.get() - current.startTimeS) : 0;
  });

  const previousProgress = useDerivedValue(() => {
    const current = playback.get();
    const track = current?.timeline.previousRun?.progress;
    return current && track ? sampleTrack(track, timeS.get() - current.startTimeS) : 0;
  });

  return { timeS, playback, progress, previousProgress };
}
