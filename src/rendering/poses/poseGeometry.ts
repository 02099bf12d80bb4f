import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER, type SupportPoint } from '@/domain/colliders';
import { FULL_TURN_RAD } from '@/domain/math';
import {
  composeTransform,
  getBodyTransform,
  type BodyTransform,
  type Pose,
} from '@/domain/poses/pose';
import type { Rig } from '@/domain/poses/rig';

import type { Bounds } from '../bounds';

/** Each body turns through the smaller of the two possible angles. */
export function interpolatePoses(rig: Rig, fromPose: Pose, toPose: Pose, fraction: number): Pose {
  'worklet';
  const pose: number[] = [];
  for (let bodyIndex = 0; bodyIndex < rig.bodies.length; bodyIndex++) {
    const from = getBodyTransform(fromPose, bodyIndex);
    const to = getBodyTransform(toPose, bodyIndex);
    const turnCount = (to.angle - from.angle) / FULL_TURN_RAD;
    pose.push(
      from.x + (to.x - from.x) * fraction,
      from.y + (to.y - from.y) * fraction,
      from.angle + (turnCount - Math.round(turnCount)) * FULL_TURN_RAD * fraction,
    );
  }
  return pose;
}

export function transformPose(rig: Rig, pose: Pose, transform: BodyTransform): Pose {
  'worklet';
  const transformedPose: number[] = [];
  for (let bodyIndex = 0; bodyIndex < rig.bodies.length; bodyIndex++) {
    const body = getBodyTransform(pose, bodyIndex);
    const { x, y, angle } = composeTransform(transform, body.x, body.y, body.angle);
    transformedPose.push(x, y, angle);
  }
  return transformedPose;
}

/** Returns the discs that enclose the colliders, in meters with y up. */
export function listPosedSupportPoints(rig: Rig, pose: Pose): SupportPoint[] {
  'worklet';
  const points: SupportPoint[] = [];
  for (let bodyIndex = 0; bodyIndex < rig.bodies.length; bodyIndex++) {
    const body = getBodyTransform(pose, bodyIndex);
    for (const point of getItem(rig.bodies, bodyIndex).supportPoints) {
      const { x, y } = composeTransform(body, point.x, point.y, 0);
      points.push({ x, y, radiusM: point.radiusM });
    }
  }
  return points;
}

/** Returns the bounds of the colliders in scene coordinates. */
export function computeColliderBounds(rig: Rig, pose: Pose): Bounds {
  'worklet';
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y, radiusM } of listPosedSupportPoints(rig, pose)) {
    bounds.left = Math.min(bounds.left, (x - radiusM) * CENTIMETERS_PER_METER);
    bounds.right = Math.max(bounds.right, (x + radiusM) * CENTIMETERS_PER_METER);
    bounds.top = Math.min(bounds.top, -(y + radiusM) * CENTIMETERS_PER_METER);
    bounds.bottom = Math.max(bounds.bottom, -(y - radiusM) * CENTIMETERS_PER_METER);
  }
  return bounds;
}
