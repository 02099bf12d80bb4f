import { clampValue } from '@/domain/math';
import type { Robot } from '@/domain/records';
import { MAX_ROBOTS_PER_PROFILE } from '@/domain/robotRules';
import type { ShowroomLayout } from '@/rendering/showroom/showroomLayout';

// Positions are in slots and velocities in slots per second.

export type ScrollRange = { min: number; max: number };

/** A release travels as far as its velocity would carry it in this time. */
const FLING_DURATION_S = 0.22;
/** A shorter drag returns to its start. Young children make short, slow drags. */
const MIN_ADVANCE_DISTANCE = 0.15;
const MAX_OVERSCROLL = 0.35;

/** Covers every robot and one free slot after them, and at least fills the viewport. */
export function countPedestals(robots: readonly Robot[], layout: ShowroomLayout): number {
  const usedCount = Math.max(0, ...robots.map((robot) => robot.showroomSlot + 1));
  const viewportCount = 2 * layout.sideSlotCount + 2;
  return Math.max(usedCount, Math.min(usedCount + 1, MAX_ROBOTS_PER_PROFILE), viewportCount);
}

/** A wide viewport stops before an end pedestal reaches the middle, so that it stays filled. */
export function getScrollRange(pedestalCount: number, layout: ShowroomLayout): ScrollRange {
  return { min: layout.sideSlotCount, max: pedestalCount - 1 - layout.sideSlotCount };
}

export function clampPosition(position: number, { min, max }: ScrollRange): number {
  'worklet';
  return clampValue(position, min, max);
}

/** Beyond either end, the result approaches `MAX_OVERSCROLL` asymptotically. */
export function dampOverscroll(position: number, range: ScrollRange): number {
  'worklet';
  const clampedPosition = clampPosition(position, range);
  const excess = position - clampedPosition;
  return clampedPosition + (MAX_OVERSCROLL * excess) / (1 + Math.abs(excess));
}

type Release = { startPosition: number; position: number; velocity: number };

/** Returns the slot at which a released drag comes to rest. */
export function getSnapSlot(release: Release, range: ScrollRange): number {
  'worklet';
  const startSlot = Math.round(release.startPosition);
  const distance = release.position + release.velocity * FLING_DURATION_S - startSlot;
  const minStepCount = Math.abs(distance) < MIN_ADVANCE_DISTANCE ? 0 : 1;
  const stepCount = Math.max(minStepCount, Math.round(Math.abs(distance)));
  return clampPosition(startSlot + Math.sign(distance) * stepCount, range);
}
