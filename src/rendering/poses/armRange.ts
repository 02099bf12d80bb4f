import { getItem } from '@/domain/arrays';
import { listSupportPoints } from '@/domain/colliders';
import type { Point } from '@/domain/shapes';
import type { Skeleton, SkeletonBody } from '@/domain/skeleton';

import { computeBounds } from '../bounds';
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

/** Scales gestures so that an arm that already points upwards stays beside the face. */
export function computeArmGain(skeleton: Skeleton, partIndex: number): number {
  const points = skeleton.bodies
    .filter((body) => body.partIndex === partIndex)
    .flatMap((body) => {
      const transform = computeTransformFromShoulder(skeleton, body);
      return body.colliders.flatMap(listSupportPoints).map((point): Point => {
        const { x, y } = composeTransform(transform, point.x, point.y, 0);
        return [x, -y];
      });
    });
  const { left, top, right, bottom } = computeBounds(points);
  const restAngleRad = Math.atan2(Math.abs(left + right), top + bottom);
  return Math.max(MIN_ARM_GAIN, (MAX_ARM_ANGLE_RAD - restAngleRad) / MAX_ARM_RAISE_RAD);
}
