import { getItem } from '../arrays';
import { FULL_TURN_RAD } from '../math';
import { composeTransform, type BodyTransform, type Pose } from './pose';
import type { Posture } from './posture';
import type { Rig, RigBody } from './rig';

const IDENTITY_TRANSFORM: BodyTransform = { x: 0, y: 0, angle: 0 };

function computeJointValue(body: RigBody, posture: Posture): number {
  'worklet';
  let value = 0;
  for (const channelGain of body.gains) {
    value += (posture[channelGain[0]] ?? 0) * channelGain[1];
  }
  if (body.waveLag !== null) {
    const phaseRad = FULL_TURN_RAD * ((posture.wavePhase ?? 0) - body.waveLag);
    value += (posture.waveAmplitude ?? 0) * Math.sin(phaseRad);
  }
  return value;
}

function computeTransforms(rig: Rig, posture: Posture): BodyTransform[] {
  'worklet';
  const { x: pivotX, y: pivotY } = rig.leanPivot;
  const pivot = { x: pivotX, y: pivotY, angle: -(posture.torsoLean ?? 0) };
  const root = composeTransform(pivot, -pivotX, -pivotY, 0);

  const transforms: BodyTransform[] = [];
  for (const body of rig.bodies) {
    const parent = body.isLegRoot ? IDENTITY_TRANSFORM : (transforms[body.parentIndex] ?? root);
    const value = computeJointValue(body, posture);
    const { x, y } = body.offset;
    transforms.push(
      body.isSlider
        ? composeTransform(parent, x, y + value, body.restAngleRad)
        : composeTransform(parent, x, y, body.restAngleRad + value),
    );
  }
  return transforms;
}

function findLowestY(rig: Rig, transforms: readonly BodyTransform[]): number {
  'worklet';
  let lowestY = Infinity;
  for (let bodyIndex = 0; bodyIndex < transforms.length; bodyIndex++) {
    const { y, angle } = getItem(transforms, bodyIndex);
    const sine = Math.sin(angle);
    const cosine = Math.cos(angle);
    for (const point of getItem(rig.bodies, bodyIndex).supportPoints) {
      lowestY = Math.min(lowestY, y + sine * point.x + cosine * point.y - point.radiusM);
    }
  }
  return lowestY;
}

function flattenTransforms(
  transforms: readonly BodyTransform[],
  offsetX: number,
  offsetY: number,
): Pose {
  'worklet';
  const pose: number[] = [];
  for (const { x, y, angle } of transforms) {
    pose.push(x + offsetX, y + offsetY, angle);
  }
  return pose;
}

/** Poses a robot that stands on the ground at y = 0. */
export function computePose(rig: Rig, posture: Posture): Pose {
  'worklet';
  const transforms = computeTransforms(rig, posture);
  const offsetY = (posture.jumpHeight ?? 0) - findLowestY(rig, transforms);
  return flattenTransforms(transforms, posture.offsetX ?? 0, offsetY);
}

/** Poses a robot about its torso, or a single part about its mount point. */
export function computeMountedPose(rig: Rig, posture: Posture): Pose {
  'worklet';
  return flattenTransforms(computeTransforms(rig, posture), 0, 0);
}
