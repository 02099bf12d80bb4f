import { getItem } from '../arrays';
import { listSupportPoints } from '../colliders';
import type { Skeleton, SkeletonBody } from '../skeleton';
import { composeTransform, type BodyTransform } from './pose';

/** The arm raise of a `Posture` that brings any arm to its highest position. */
export const MAX_ARM_RAISE_RAD = 2;

/** The highest position, as the angle at the shoulder from straight down to the arm's center. */
const MAX_ARM_ANGLE_RAD = 2.5;
const MIN_ARM_GAIN = 0.3;

function computeTransformFromShoulder(skeleton: Skeleton, body: SkeletonBody): BodyTransform {
  if (body.definition.parent === undefined) {
    return { x: 0, y: 0, angle: body.restAngleRad };
  }
  const parent = computeTransformFromShoulder(skeleton, getItem(skeleton.bodies, body.parentIndex));
  return composeTransform(parent, body.offset.x, body.offset.y, body.restAngleRad);
}

function computeMidrange(values: readonly number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** Scales gestures so that an arm that already points upwards stays beside the face. */
export function computeArmGain(skeleton: Skeleton, partIndex: number): number {
  const points = skeleton.bodies
    .filter((body) => body.partIndex === partIndex)
    .flatMap((body) => {
      const transform = computeTransformFromShoulder(skeleton, body);
      return body.colliders
        .flatMap(listSupportPoints)
        .map(({ x, y }) => composeTransform(transform, x, y, 0));
    });
  const centerX = computeMidrange(points.map(({ x }) => x));
  const centerY = computeMidrange(points.map(({ y }) => y));
  const restAngleRad = Math.atan2(Math.abs(centerX), -centerY);
  return Math.max(MIN_ARM_GAIN, (MAX_ARM_ANGLE_RAD - restAngleRad) / MAX_ARM_RAISE_RAD);
}
