import type { Point } from '@/domain/shapes';
import type { ViewTransform } from '@/rendering/bounds';

export function addPoints(first: Point, second: Point): Point {
  'worklet';
  return [first[0] + second[0], first[1] + second[1]];
}

export function subtractPoints(first: Point, second: Point): Point {
  'worklet';
  return [first[0] - second[0], first[1] - second[1]];
}

export function computeDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Converts scene centimeters to window points. */
export function projectPoint(camera: ViewTransform, point: Point): Point {
  'worklet';
  return [camera.x + camera.scale * point[0], camera.y + camera.scale * point[1]];
}

/** Converts window points to scene centimeters. */
export function unprojectPoint(camera: ViewTransform, point: Point): Point {
  'worklet';
  return [(point[0] - camera.x) / camera.scale, (point[1] - camera.y) / camera.scale];
}
