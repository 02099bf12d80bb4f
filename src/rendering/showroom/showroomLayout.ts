// The scene uses centimeters, y down, with y = 0 on the top faces of the pedestals. A position is a
// fractional slot: at scroll position 2, slot 2 is in the middle of the viewport.

export const SLOT_WIDTH_CM = 180;
export const PEDESTAL_SIZE = { radiusCm: 68, heightCm: 70 };
export const MAX_ROBOT_HEIGHT_CM = 200;

/** Shows one pedestal and the edge of each neighbor. */
const MIN_VIEWPORT_WIDTH_CM = 290;
const MIN_WALL_HEIGHT_CM = 245;
const MIN_FLOOR_HEIGHT_CM = 108;
/** The floor's share of the height beyond the two minimums. */
const SPARE_FLOOR_FRACTION = 0.3;
/** Keeps the neighbors half visible on a tablet in portrait. */
const MAX_SCALE = 2.2;

export type ShowroomLayout = {
  /** Of the viewport, in points. */
  width: number;
  /** Points per centimeter. */
  scale: number;
  /** Points between two pedestals. */
  slotWidth: number;
  /** Viewport coordinate of the scene's y = 0, in points. */
  originY: number;
  /** Height of the unobstructed wall above y = 0. */
  wallHeightCm: number;
  /** Number of slots that are wholly visible on each side of the middle one. */
  sideSlotCount: number;
};

/** `top` and `bottom` bound the band of the viewport that no control covers. All are in points. */
type Viewport = { width: number; top: number; bottom: number };

export function computeShowroomLayout({ width, top, bottom }: Viewport): ShowroomLayout {
  const minHeightCm = MIN_WALL_HEIGHT_CM + MIN_FLOOR_HEIGHT_CM;
  const scale = Math.min(width / MIN_VIEWPORT_WIDTH_CM, (bottom - top) / minHeightCm, MAX_SCALE);
  const heightCm = (bottom - top) / scale;
  const floorHeightCm = MIN_FLOOR_HEIGHT_CM + SPARE_FLOOR_FRACTION * (heightCm - minHeightCm);
  const slotWidth = SLOT_WIDTH_CM * scale;
  return {
    width,
    scale,
    slotWidth,
    originY: bottom - floorHeightCm * scale,
    wallHeightCm: heightCm - floorHeightCm,
    sideSlotCount: Math.floor((width / slotWidth - 1) / 2),
  };
}

/** Returns the distance from the scroll position, in slots, within which a slot is visible. */
export function getVisibleRadius({ width, slotWidth }: ShowroomLayout): number {
  'worklet';
  return (width / slotWidth + 1) / 2;
}

/** True for a slot that can become visible before `centerSlot` has changed twice. */
export function isSlotNearby(layout: ShowroomLayout, centerSlot: number, slot: number): boolean {
  return Math.abs(slot - centerSlot) < getVisibleRadius(layout) + 1.5;
}
