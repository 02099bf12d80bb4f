import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { getBodyTransform, type Pose } from '@/domain/poses/pose';
import type { Point } from '@/domain/shapes';
import type { PlacementSlot } from '@/domain/slots';
import type { BodyArt } from '@/rendering/robot/robotArt';

import { computeDistance, projectPoint, unprojectPoint } from './geometry';
import type { DragSource } from './partSprite';
import { getMarkerPoint, getModelSocket } from './robotModel';
import type { WorkshopView } from './workshopView';

// Both are in points.
const MARKER_TOUCH_RADIUS = 28;
const PART_TOUCH_TOLERANCE = 22;

/** Returns 0 when `point` (cm) is inside the rotated bounding box of `body`. */
function computeBodyDistanceCm(body: BodyArt, pose: Pose, point: Point): number {
  'worklet';
  const { x, y, angle } = getBodyTransform(pose, body.bodyIndex);
  const offsetX = point[0] - x * CENTIMETERS_PER_METER;
  const offsetY = point[1] + y * CENTIMETERS_PER_METER;
  const direction = body.isMirrored ? -1 : 1;
  const localX = direction * (offsetX * Math.cos(angle) - offsetY * Math.sin(angle));
  const localY = offsetX * Math.sin(angle) + offsetY * Math.cos(angle);
  const topLeft = getItem(body.corners, 0);
  const bottomRight = getItem(body.corners, 2);
  return Math.hypot(
    Math.max(topLeft[0] - localX, 0, localX - bottomRight[0]),
    Math.max(topLeft[1] - localY, 0, localY - bottomRight[1]),
  );
}

/** Returns the empty slot whose visible marker is nearest to `pointer`, if in its touch radius. */
export function findMarkerAt(view: WorkshopView, pointer: Point): PlacementSlot | null {
  'worklet';
  const { model, camera, markedSlots, pulsingSlots, hintedSlot } = view;
  let nearestSlot: PlacementSlot | null = null;
  let minDistance = MARKER_TOUCH_RADIUS;
  for (const { slot, dragSource } of model.sockets) {
    const isVisible =
      markedSlots.includes(slot) || pulsingSlots.includes(slot) || slot === hintedSlot;
    const markerPoint = projectPoint(camera, getMarkerPoint(model, slot, model.restPose));
    const distance = computeDistance(markerPoint, pointer);
    if (isVisible && !dragSource && distance <= minDistance) {
      nearestSlot = slot;
      minDistance = distance;
    }
  }
  return nearestSlot;
}

/** Returns the frontmost placed part under `pointer`, or the nearest one within the tolerance. */
export function findPartAt(view: WorkshopView, pointer: Point): DragSource | null {
  'worklet';
  const { model, camera, selectedSlot } = view;
  const point = unprojectPoint(camera, pointer);
  let nearestSource: DragSource | null = null;
  let minDistanceCm = PART_TOUCH_TOLERANCE / camera.scale;
  for (const body of model.bodies) {
    const { dragSource } = getModelSocket(model, body.slot);
    const distanceCm = computeBodyDistanceCm(body, model.restPose, point);
    if (distanceCm === 0 && body.slot === selectedSlot) {
      return dragSource;
    }
    // Legs may be drawn in front, but their bounding box must not block the parts above them.
    const hasPriority: boolean = body.slot !== 'legs' || nearestSource?.fromSlot === 'back';
    const isNearest: boolean = hasPriority
      ? distanceCm <= minDistanceCm
      : distanceCm < minDistanceCm;
    if (dragSource && isNearest) {
      nearestSource = dragSource;
      minDistanceCm = distanceCm;
    }
  }
  return nearestSource;
}
