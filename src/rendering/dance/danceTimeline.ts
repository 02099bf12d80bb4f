import { getItem } from '@/domain/arrays';

import { computeSmoothRamp } from '../landscape/curves';
import { computeBeat, correctBeatClock, type BeatClock } from './beatClock';
import { computeDancePosture } from './choreography';
import { blendPostures, type DancePosture } from './dancePosture';
import { applySpecialMove, SPECIAL_MOVE_DURATION_S, SPECIAL_MOVE_IDS } from './specialMoves';

/** Determines the dance at any frame time. It changes on events, never on a frame. */
export type DanceTimeline = {
  clock: BeatClock;
  /** The clock that `clock` replaced, which fades out from `startTimeS`. */
  crossfade: { previousClock: BeatClock; startTimeS: number };
  specialMove: { index: number; startTimeS: number };
};

const CROSSFADE_DURATION_S = 0.35;
/** A larger error, as after a phone call, would take too long to make up. */
const MAX_SLEWED_ERROR_BEATS = 1;

/** The crossfade and the special move start in the past, so both have ended at time 0. */
export function createDanceTimeline(clock: BeatClock): DanceTimeline {
  return {
    clock,
    crossfade: { previousClock: clock, startTimeS: -CROSSFADE_DURATION_S },
    specialMove: { index: SPECIAL_MOVE_IDS.length - 1, startTimeS: -SPECIAL_MOVE_DURATION_S },
  };
}

/** Returns the weight of `timeline.clock`, from 0 to 1. */
export function computeCrossfadeFraction({ crossfade }: DanceTimeline, timeS: number): number {
  'worklet';
  return computeSmoothRamp(timeS - crossfade.startTimeS, 0, CROSSFADE_DURATION_S);
}

/** Returns 1 while no special move is in progress. */
export function computeSpecialMoveProgress({ specialMove }: DanceTimeline, timeS: number): number {
  'worklet';
  return Math.min(1, (timeS - specialMove.startTimeS) / SPECIAL_MOVE_DURATION_S);
}

function computeClockPosture(clock: BeatClock, timeS: number): DancePosture {
  'worklet';
  return computeDancePosture(clock.choreographyId, computeBeat(clock, timeS));
}

export function computeTimelinePosture(timeline: DanceTimeline, timeS: number): DancePosture {
  'worklet';
  let posture = computeClockPosture(timeline.clock, timeS);
  const crossfadeFraction = computeCrossfadeFraction(timeline, timeS);
  if (crossfadeFraction < 1) {
    const previousPosture = computeClockPosture(timeline.crossfade.previousClock, timeS);
    posture = blendPostures(previousPosture, posture, crossfadeFraction);
  }
  const progress = computeSpecialMoveProgress(timeline, timeS);
  const moveId = getItem(SPECIAL_MOVE_IDS, timeline.specialMove.index);
  return progress < 1 ? applySpecialMove(posture, moveId, progress) : posture;
}

/** Crossfades to `clock` from its anchor time. */
export function replaceClock(timeline: DanceTimeline, clock: BeatClock): DanceTimeline {
  const crossfade = { previousClock: timeline.clock, startTimeS: clock.anchorTimeS };
  return { ...timeline, clock, crossfade };
}

export function applyMusicPosition(
  timeline: DanceTimeline,
  positionS: number,
  timeS: number,
): DanceTimeline {
  const clock = correctBeatClock(timeline.clock, positionS, timeS);
  if (Math.abs(clock.errorBeats) <= MAX_SLEWED_ERROR_BEATS) {
    return { ...timeline, clock };
  }
  const anchorBeat = positionS * clock.beatsPerSecond;
  return replaceClock(timeline, { ...clock, anchorBeat, errorBeats: 0 });
}

/** Starts the next special move, unless one is in progress. */
export function startSpecialMove(timeline: DanceTimeline, timeS: number): DanceTimeline {
  if (computeSpecialMoveProgress(timeline, timeS) < 1) {
    return timeline;
  }
  const index = (timeline.specialMove.index + 1) % SPECIAL_MOVE_IDS.length;
  return { ...timeline, specialMove: { index, startTimeS: timeS } };
}
