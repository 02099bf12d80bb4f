import type { PaintedShape, Point, ShapeAnimation } from '@/domain/shapes';

import type { LandscapeRole, LandscapeShape } from '../palette';

type Painted = PaintedShape<LandscapeRole>;

/** How far the ground and the backdrop extend below y = 0: past the bottom of any view. */
export const FILL_DEPTH_CM = 1500;
/** Neighboring fills overlap by this much, because antialiasing leaves a seam where they abut. */
export const SEAM_OVERLAP_CM = 1;

export function createCircle(x: number, y: number, radius: number, fill: LandscapeRole): Painted {
  return { type: 'circle', center: [x, y], radius, fill };
}

export function createEllipse(center: Point, radii: Point, fill: LandscapeRole): Painted {
  return { type: 'ellipse', center, radii, fill };
}

export function createRect(
  box: [x: number, y: number, width: number, height: number],
  fill: LandscapeRole,
  radius?: number,
): Painted {
  return { type: 'rect', box, radius, fill };
}

export function createPath(d: string, fill: LandscapeRole): Painted {
  return { type: 'path', d, fill };
}

export function createStroke(d: string, stroke: LandscapeRole, strokeWidth: number): Painted {
  return { type: 'path', d, stroke, strokeWidth };
}

/** Grows the path by `radius`, which rounds its corners. */
export function createRoundedPath(d: string, fill: LandscapeRole, radius: number): Painted {
  return { type: 'path', d, fill, stroke: fill, strokeWidth: 2 * radius };
}

export function createPolygon(points: readonly Point[], fill: LandscapeRole): Painted {
  return createPath(`M${points.map(([x, y]) => `${x} ${y}`).join('L')}Z`, fill);
}

/** Adds a crescent of about `widthCm` on the side away from the light. */
export function addShade(shape: Painted, widthCm: number): Painted {
  return { ...shape, shade: [widthCm, -0.6 * widthCm] };
}

export function groupShapes(shapes: LandscapeShape[]): LandscapeShape {
  return { type: 'group', shapes };
}

export function placeShapes(
  shapes: LandscapeShape[],
  x: number,
  y: number,
  scale = 1,
): LandscapeShape {
  return { type: 'group', shapes, translate: [x, y], scale: [scale, scale] };
}

function animateShapes(shapes: LandscapeShape[], animation: ShapeAnimation): LandscapeShape {
  return { type: 'group', shapes, animation };
}

/** Rocks `shapes` about their origin, faster in a stronger wind. */
export function addSway(shapes: LandscapeShape[], angleDeg: number, phase = 0): LandscapeShape {
  return animateShapes(shapes, {
    type: 'oscillate',
    driver: 'wind',
    rate: 0.13,
    rotate: angleDeg,
    phase,
  });
}

/** Moves `shapes` up and down by `distanceCm`. */
export function addBobbing(
  shapes: LandscapeShape[],
  distanceCm: number,
  phase = 0,
): LandscapeShape {
  const translate: Point = [0, distanceCm];
  return animateShapes(shapes, { type: 'oscillate', driver: 'wind', rate: 0.08, translate, phase });
}

/** Turns `shapes` by `rate` revolutions for each meter of air that passes. */
export function addSpin(shapes: LandscapeShape[], rate: number, phase = 0): LandscapeShape {
  return animateShapes(shapes, { type: 'spin', driver: 'wind', rate, phase });
}

/** Returns `copyCount` copies of `shapes` at equal angles about the origin. */
export function repeatRadially(shapes: LandscapeShape[], copyCount: number): LandscapeShape[] {
  return Array.from({ length: copyCount }, (_, index) => ({
    type: 'group',
    shapes,
    rotate: (360 * index) / copyCount,
  }));
}
