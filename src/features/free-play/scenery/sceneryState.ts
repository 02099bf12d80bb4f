import { clampValue } from '@/domain/math';
import type { Point } from '@/domain/shapes';

import { SCENERY_ITEMS, type SceneryItem, type SceneryKind } from './sceneryItems';

export type SceneryState = {
  /** The start of each item's latest reaction. */
  readonly reactionTimesS: readonly (number | null)[];
  /** The latest touches, in scene coordinates. */
  readonly sparkles: readonly { point: Point; timeS: number }[];
};

export const INITIAL_SCENERY_STATE: SceneryState = {
  reactionTimesS: SCENERY_ITEMS.map(() => null),
  sparkles: [],
};

const REACTION_DURATIONS_S: Record<SceneryKind, number> = {
  tree: 2.2,
  cloud: 3.2,
  snowman: 1.1,
  mole: 1.8,
  mushroom: 1.1,
  flower: 1.5,
  bird: 3,
};

const MAX_SPARKLE_COUNT = 5;

/** Runs from 0 to 1 during a reaction, and is 1 at rest. */
export function getReactionProgress(state: SceneryState, item: SceneryItem, timeS: number): number {
  'worklet';
  const elapsedS = timeS - (state.reactionTimesS[item.index] ?? -Infinity);
  return clampValue(elapsedS / REACTION_DURATIONS_S[item.kind], 0, 1);
}

/** A restart would make a flying bird or falling leaves jump back. */
export function canReact(state: SceneryState, item: SceneryItem, timeS: number): boolean {
  return getReactionProgress(state, item, timeS) === 1;
}

export function startReaction(state: SceneryState, item: SceneryItem, timeS: number): SceneryState {
  const reactionTimesS = [...state.reactionTimesS];
  reactionTimesS[item.index] = timeS;
  return { ...state, reactionTimesS };
}

export function addSparkle(state: SceneryState, point: Point, timeS: number): SceneryState {
  return { ...state, sparkles: [...state.sparkles, { point, timeS }].slice(-MAX_SPARKLE_COUNT) };
}
