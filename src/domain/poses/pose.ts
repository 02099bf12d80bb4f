import { getItem } from '../arrays';

/** x (m), y (m, up) and counterclockwise angle (rad) of each skeleton body's origin. */
export type Pose = readonly number[];

export type BodyTransform = { x: number; y: number; angle: number };

const VALUES_PER_BODY = 3;

export function getBodyTransform(pose: Pose, bodyIndex: number): BodyTransform {
  'worklet';
  const offset = bodyIndex * VALUES_PER_BODY;
  return {
    x: getItem(pose, offset),
    y: getItem(pose, offset + 1),
    angle: getItem(pose, offset + 2),
  };
}

/** Returns the transform of a child at (`x`, `y`, `angle`) in the coordinates of `parent`. */
export function composeTransform(
  parent: BodyTransform,
  x: number,
  y: number,
  angle: number,
): BodyTransform {
  'worklet';
  const cosine = Math.cos(parent.angle);
  const sine = Math.sin(parent.angle);
  return {
    x: parent.x + cosine * x - sine * y,
    y: parent.y + sine * x + cosine * y,
    angle: parent.angle + angle,
  };
}
