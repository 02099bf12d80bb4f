import { getItem } from '@/domain/arrays';
import { FULL_TURN_RAD } from '@/domain/math';
import { addPostures } from '@/domain/poses/addPostures';

import { computeSmoothRamp } from '../landscape/curves';
import { blendPostures, type DancePosture } from './dancePosture';
import { BOOGIE_MOVES } from './moves/boogieMoves';
import { CALYPSO_MOVES } from './moves/calypsoMoves';
import { BEATS_PER_MOVE, type DanceMove } from './moves/danceMove';
import { DISCO_MOVES } from './moves/discoMoves';
import { SURF_MOVES } from './moves/surfMoves';

/** Keyed by music id. Each choreography has as many beats as its loop. */
export const CHOREOGRAPHIES = {
  drum: CALYPSO_MOVES,
  piano: BOOGIE_MOVES,
  guitar: SURF_MOVES,
  rocket: DISCO_MOVES,
};

export type ChoreographyId = keyof typeof CHOREOGRAPHIES;

/** The part of a beat between a landing and the next hop. */
const CONTACT_FRACTION = 0.45;
const DIP_CROUCH = 0.4;
const DIP_STRETCH = -0.07;
/** Loose parts trail the body by this interval. */
const LAG_BEATS = 0.2;

export function getBeatCount(choreographyId: ChoreographyId): number {
  return CHOREOGRAPHIES[choreographyId].length * BEATS_PER_MOVE;
}

/** A parabola that is 1 midway between `start` and `end`, and 0 at and outside them. */
export function computeArc(value: number, start: number, end: number): number {
  'worklet';
  const fraction = (value - start) / (end - start);
  return Math.max(0, 4 * fraction * (1 - fraction));
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  'worklet';
  return getItem(items, index - items.length * Math.floor(index / items.length));
}

function getMove(moves: readonly DanceMove[], beat: number): DanceMove {
  'worklet';
  return getCyclicItem(moves, Math.floor(beat / BEATS_PER_MOVE));
}

function getKeyframe(moves: readonly DanceMove[], beat: number): DancePosture {
  'worklet';
  const { keyframes, beatsPerKeyframe } = getMove(moves, beat);
  return getCyclicItem(keyframes, Math.floor(beat / beatsPerKeyframe));
}

/** The last keyframe of a move leads to the first of the next, which makes the transition. */
function interpolateKeyframes(moves: readonly DanceMove[], beat: number): DancePosture {
  'worklet';
  const { beatsPerKeyframe, holdFraction } = getMove(moves, beat);
  const startBeat = beatsPerKeyframe * Math.floor(beat / beatsPerKeyframe);
  return blendPostures(
    getKeyframe(moves, startBeat),
    getKeyframe(moves, startBeat + beatsPerKeyframe),
    computeSmoothRamp((beat - startBeat) / beatsPerKeyframe, holdFraction, 1),
  );
}

/** Returns the motion that repeats on every beat. */
function computeBounce({ dipDepth, hopHeightM }: DanceMove, beat: number): DancePosture {
  'worklet';
  const beatFraction = beat - Math.floor(beat);
  const dip = dipDepth * computeArc(beatFraction, 0, CONTACT_FRACTION);
  return {
    crouch: DIP_CROUCH * dip,
    stretch: DIP_STRETCH * dip,
    jumpHeight: hopHeightM * computeArc(beatFraction, CONTACT_FRACTION, 1),
    wingLift: 0.3 * Math.cos(FULL_TURN_RAD * beat),
    waveAmplitude: 0.16,
    wavePhase: beat / 2,
  };
}

/** Bends the neck, the elbows and springy mounts against the recent motion of what carries them. */
function computeSecondaryMotion(posture: DancePosture, earlierPosture: DancePosture): DancePosture {
  'worklet';
  const getLag = (channel: keyof DancePosture) =>
    (earlierPosture[channel] ?? 0) - (posture[channel] ?? 0);
  const torsoLag = getLag('bodyTilt') + getLag('torsoLean');
  return {
    headTilt: 0.35 * torsoLag,
    sway: 0.8 * torsoLag + 0.4 * getLag('headTilt') + getLag('offsetX'),
    leftArmBend: 0.4 * getLag('leftArmRaise'),
    rightArmBend: 0.4 * getLag('rightArmRaise'),
  };
}

/** `beat` counts from the start of the music and may exceed the length of the loop. */
export function computeDancePosture(choreographyId: ChoreographyId, beat: number): DancePosture {
  'worklet';
  const moves = CHOREOGRAPHIES[choreographyId];
  const posture = interpolateKeyframes(moves, beat);
  const earlierPosture = interpolateKeyframes(moves, beat - LAG_BEATS);
  return addPostures(
    addPostures(posture, computeBounce(getMove(moves, beat), beat)),
    computeSecondaryMotion(posture, earlierPosture),
  );
}
