import type { SkCanvas } from '@shopify/react-native-skia';

import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { getBodyTransform, type Pose } from '@/domain/poses/pose';
import type { Point } from '@/domain/shapes';

import { computeBounds, fitBounds, rotatePoint, type Bounds } from '../bounds';
import { STATIC_ART_STATE } from '../drawing/artState';
import { drawRobot } from './drawRobot';
import type { BodyArt, RobotArt } from './robotArt';

/** Returns the bounds of the art of `bodies` in scene coordinates (cm, y down). */
export function computeArtBounds(bodies: readonly BodyArt[], pose: Pose): Bounds {
  const points = bodies.flatMap(({ bodyIndex, corners, isMirrored }) => {
    const { x, y, angle } = getBodyTransform(pose, bodyIndex);
    return corners.map(([cornerX, cornerY]): Point => {
      const offset = rotatePoint([isMirrored ? -cornerX : cornerX, cornerY], -angle);
      return [offset[0] + x * CENTIMETERS_PER_METER, offset[1] - y * CENTIMETERS_PER_METER];
    });
  });
  return computeBounds(points);
}

/** Draws a still robot or part centered in `frame`, at no more than `maxScale` units per cm. */
export function drawFittedRobot(
  canvas: SkCanvas,
  art: RobotArt,
  pose: Pose,
  frame: Bounds,
  maxScale = Infinity,
): void {
  const { x, y, scale } = fitBounds(computeArtBounds(art.bodies, pose), frame, maxScale);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scale, scale);
  drawRobot(canvas, art, pose, STATIC_ART_STATE);
  canvas.restore();
}
