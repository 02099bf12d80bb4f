import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import type { Point } from '@/domain/shapes';
import type { Vector } from '@/physics';
import { getGroundHeight } from '@/simulation/environment/terrainProfile';
import { PLAYGROUND_TERRAIN } from '@/simulation/free-play/playground';

export type SceneryKind = 'tree' | 'cloud' | 'snowman' | 'mole' | 'mushroom' | 'flower' | 'bird';

/** (`x`, `y`) is the origin of the item's art, in scene coordinates. */
export type SceneryItem = { index: number; kind: SceneryKind; x: number; y: number };

/** A circle above the item's origin. Small items have a larger one than their art. */
const TOUCH_AREAS: Record<SceneryKind, { heightCm: number; radiusCm: number }> = {
  tree: { heightCm: 150, radiusCm: 105 },
  cloud: { heightCm: 20, radiusCm: 65 },
  snowman: { heightCm: 45, radiusCm: 50 },
  mole: { heightCm: 10, radiusCm: 36 },
  mushroom: { heightCm: 20, radiusCm: 34 },
  flower: { heightCm: 34, radiusCm: 34 },
  bird: { heightCm: 14, radiusCm: 34 },
};

export const CLOUD_HEIGHT_CM = 235;

type Placement = [kind: SceneryKind, x: number, heightAboveGroundCm?: number];

/** In draw order. */
const PLACEMENTS: Placement[] = [
  ['cloud', -590, CLOUD_HEIGHT_CM - 22],
  ['cloud', -25, CLOUD_HEIGHT_CM],
  ['cloud', 610, CLOUD_HEIGHT_CM],
  ['tree', -905],
  ['tree', -730],
  ['tree', 232],
  ['tree', 860],
  ['snowman', -462],
  ['mole', -228],
  ['mole', 1120],
  ['mushroom', -665],
  ['mushroom', 285],
  ['mushroom', 925],
  ['flower', -830],
  ['flower', -590],
  ['flower', -545],
  ['flower', -72],
  ['flower', 66],
  ['flower', 612],
  ['flower', 655],
  ['flower', 740],
  ['flower', 1030],
  ['bird', -785, 128],
  ['bird', 166, 117],
  ['bird', 470],
];

export const SCENERY_ITEMS = PLACEMENTS.map(([kind, x, heightCm = 0], index): SceneryItem => {
  const groundHeightM = getGroundHeight(PLAYGROUND_TERRAIN, x / CENTIMETERS_PER_METER);
  return { index, kind, x, y: -groundHeightM * CENTIMETERS_PER_METER - heightCm };
});

/** Returns the frontmost item at a point in scene coordinates. */
export function findTouchedItem([x, y]: Point): SceneryItem | undefined {
  return SCENERY_ITEMS.findLast((item) => {
    const { heightCm, radiusCm } = TOUCH_AREAS[item.kind];
    return Math.hypot(x - item.x, y - item.y + heightCm) <= radiusCm;
  });
}

const MAX_OVERLAP_DISTANCE_CM = 32;

/** Returns an item that overlaps a robot, which extends `halfHeightM` above and below its center. */
export function findOverlappedItem(
  centerOfMass: Vector,
  halfHeightM: number,
): SceneryItem | undefined {
  const x = centerOfMass.x * CENTIMETERS_PER_METER;
  const y = -centerOfMass.y * CENTIMETERS_PER_METER;
  return SCENERY_ITEMS.find(
    (item) =>
      Math.abs(x - item.x) < MAX_OVERLAP_DISTANCE_CM &&
      Math.abs(y - item.y + TOUCH_AREAS[item.kind].heightCm) < halfHeightM * CENTIMETERS_PER_METER,
  );
}
