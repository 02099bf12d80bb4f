import type { Vector } from './math';

/** One side of a convex polygon. A point p is outside it by normal · p − offset. */
export type Face = {
  readonly normalX: number;
  readonly normalY: number;
  readonly offset: number;
  /** `start` to `end` runs counter-clockwise around the polygon. */
  readonly start: Vector;
  readonly end: Vector;
};

/** Points closer than this coincide: far above rounding error, far below any visible feature. */
export const GEOMETRY_TOLERANCE_M = 1e-6;

export function getFaceSeparation(face: Face, point: Vector): number {
  return face.normalX * point.x + face.normalY * point.y - face.offset;
}

function createFace(start: Vector, end: Vector): Face {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  const normalX = deltaY / length;
  const normalY = -deltaX / length;
  return { normalX, normalY, offset: normalX * start.x + normalY * start.y, start, end };
}

/** Accepts either winding. Throws unless `vertices` are distinct and form a convex polygon. */
export function createFaces(vertices: readonly Vector[]): Face[] {
  const sides = vertices.map((start, index) => ({
    start,
    end: vertices[(index + 1) % vertices.length] ?? start,
  }));
  const doubleArea = sides.reduce(
    (sum, { start, end }) => sum + start.x * end.y - end.x * start.y,
    0,
  );
  const faces = sides.map(({ start, end }) =>
    doubleArea > 0 ? createFace(start, end) : createFace(end, start),
  );

  const isConvex = faces.every((face) =>
    vertices.every((vertex) => getFaceSeparation(face, vertex) <= GEOMETRY_TOLERANCE_M),
  );
  if (doubleArea === 0 || !isConvex) {
    throw new RangeError(`vertices ${JSON.stringify(vertices)} do not form a convex polygon`);
  }
  return faces;
}

/** Returns the corners of an axis-aligned rectangle, counter-clockwise. */
export function createBoxVertices(
  halfWidth: number,
  halfHeight: number,
  center: Vector = { x: 0, y: 0 },
): Vector[] {
  return [
    { x: center.x - halfWidth, y: center.y - halfHeight },
    { x: center.x + halfWidth, y: center.y - halfHeight },
    { x: center.x + halfWidth, y: center.y + halfHeight },
    { x: center.x - halfWidth, y: center.y + halfHeight },
  ];
}
