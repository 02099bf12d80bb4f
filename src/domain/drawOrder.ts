import { getItem } from './arrays';
import type { Skeleton, SkeletonBody } from './skeleton';
import type { PlacementSlot } from './slots';

const SLOT_LAYERS: Record<PlacementSlot, number> = {
  back: 0,
  legs: 100,
  head: 200,
  extra1: 300,
  torso: 400,
  extra2: 500,
  armL: 600,
  armR: 700,
};

/** A higher layer is drawn later. Bodies of one layer keep the order of `skeleton.bodies`. */
export function getBodyLayer(skeleton: Skeleton, body: SkeletonBody): number {
  return SLOT_LAYERS[getItem(skeleton.parts, body.partIndex).slot] + body.definition.layer;
}
