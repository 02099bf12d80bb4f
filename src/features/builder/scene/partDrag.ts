import { getItem } from '@/domain/arrays';
import type { Point } from '@/domain/shapes';
import type { PartPlacement, PlacementSlot } from '@/domain/slots';
import { computeSmoothRamp } from '@/rendering/landscape/curves';

import {
  addPoints,
  computeDistance,
  interpolatePoint,
  projectPoint,
  subtractPoints,
} from './geometry';
import type { DragSource, PartSprite } from './partSprite';
import { getMarkerPoint, getMountPoint } from './robotModel';
import type { WorkshopView } from './workshopView';

/** One finger on one part. Positions are in window points. */
export type PartDrag = DragSource & {
  id: string;
  /** A `pressed` drag is still a tap. A `dropped` one stays visible until its edit is rendered. */
  phase: 'pressed' | 'moving' | 'dropped';
  startPointer: Point;
  pointer: Point;
  /** From the pointer to the center of the part, before snapping. */
  grabOffset: Point;
  /** The sprite for the nearest matching socket. */
  sprite: PartSprite;
  center: Point;
  /** True when a drop would attach the part to the nearest matching socket. */
  isSnapped: boolean;
};

/** The end of a drag, without the art. */
export type PartDrop = Pick<PartDrag, 'fromSlot' | 'startPointer' | 'center'> & {
  outcome: 'snapped' | 'missed' | 'cancelled';
  /** The part in the nearest matching socket. */
  placement: PartPlacement;
};

/** A young child's tap slides by up to this many points. */
const MAX_TAP_DISTANCE = 14;
/** Holds a part from the tray above the finger, which would otherwise cover it. */
const TRAY_GRAB_OFFSET: Point = [0, -28];
const SNAP_RADIUS_CM = 42;
const MIN_SNAP_RADIUS = 68;
/** The attraction rises from none to complete over this outer fraction of the snap radius. */
const ATTRACTION_FRACTION = 0.65;

/** Returns the window point at which the center of `sprite` lies when it is attached. */
export function getAttachedCenter({ model, camera }: WorkshopView, sprite: PartSprite): Point {
  'worklet';
  const mountPoint = getMountPoint(model, sprite.placement.slot, model.restPose);
  return projectPoint(camera, addPoints(mountPoint, sprite.center));
}

export function createDrag(
  view: WorkshopView,
  id: string,
  source: DragSource,
  pointer: Point,
): PartDrag {
  'worklet';
  const placedSprite = source.sprites.find(({ placement }) => placement.slot === source.fromSlot);
  const grabOffset = placedSprite
    ? subtractPoints(getAttachedCenter(view, placedSprite), pointer)
    : TRAY_GRAB_OFFSET;
  return {
    ...source,
    id,
    phase: 'pressed',
    startPointer: pointer,
    pointer,
    grabOffset,
    sprite: placedSprite ?? getItem(source.sprites, 0),
    center: addPoints(pointer, grabOffset),
    isSnapped: placedSprite !== undefined,
  };
}

export function advanceDrag(view: WorkshopView, drag: PartDrag, pointer: Point): PartDrag {
  'worklet';
  if (drag.phase === 'pressed' && computeDistance(drag.startPointer, pointer) <= MAX_TAP_DISTANCE) {
    return drag;
  }
  const { model, camera } = view;
  const freeCenter = addPoints(pointer, drag.grabOffset);
  const candidates = drag.sprites.map((sprite) => {
    const markerPoint = getMarkerPoint(model, sprite.placement.slot, model.restPose);
    // Some children aim the part at its position, and others aim the finger at the marker.
    const distance = Math.min(
      computeDistance(freeCenter, getAttachedCenter(view, sprite)),
      computeDistance(pointer, projectPoint(camera, markerPoint)),
    );
    return { sprite, distance };
  });
  candidates.sort((first, second) => first.distance - second.distance);
  const { sprite, distance } = getItem(candidates, 0);

  const snapRadius = Math.max(MIN_SNAP_RADIUS, SNAP_RADIUS_CM * camera.scale);
  const attraction = computeSmoothRamp(1 - distance / snapRadius, 0, ATTRACTION_FRACTION);
  const center = interpolatePoint(freeCenter, getAttachedCenter(view, sprite), attraction);
  return { ...drag, phase: 'moving', pointer, sprite, center, isSnapped: distance <= snapRadius };
}

/** True while the part of `slot` is drawn at a finger instead of on the robot. */
export function isSlotDetached(drags: readonly PartDrag[], slot: PlacementSlot): boolean {
  'worklet';
  return drags.some((drag) => drag.fromSlot === slot && drag.phase !== 'pressed');
}
