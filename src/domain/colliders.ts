import { getItem, sumBy } from './arrays';
import type { PartCollider } from './partDef';
import type { Point } from './shapes';

export const CENTIMETERS_PER_METER = 100;

/** Meters, y up. */
export type Position = { x: number; y: number };

export type SkeletonCollider =
  | { type: 'circle'; center: Position; radius: number }
  /** `vertices` are counterclockwise. */
  | { type: 'polygon'; vertices: Position[] };

/** Converts a point of a part definition (cm, y down) to a `Position`. */
export function convertPoint([x, y]: Point, isMirrored: boolean): Position {
  return { x: (isMirrored ? -x : x) / CENTIMETERS_PER_METER, y: -y / CENTIMETERS_PER_METER };
}

function convertPolygon(points: readonly Point[], isMirrored: boolean): SkeletonCollider {
  const vertices = points.map((point) => convertPoint(point, isMirrored));
  const doubleSignedArea = sumBy([...vertices.entries()], ([index, vertex]) => {
    const next = getItem(vertices, (index + 1) % vertices.length);
    return vertex.x * next.y - vertex.y * next.x;
  });
  return { type: 'polygon', vertices: doubleSignedArea > 0 ? vertices : vertices.reverse() };
}

export function convertCollider(collider: PartCollider, isMirrored: boolean): SkeletonCollider {
  switch (collider.type) {
    case 'circle':
      return {
        type: 'circle',
        center: convertPoint(collider.center, isMirrored),
        radius: collider.radius / CENTIMETERS_PER_METER,
      };
    case 'polygon':
      return convertPolygon(collider.points, isMirrored);
    case 'rect': {
      const [x, y, width, height] = collider.box;
      const corners: Point[] = [
        [x, y],
        [x + width, y],
        [x + width, y + height],
        [x, y + height],
      ];
      return convertPolygon(corners, isMirrored);
    }
  }
}

export type SupportPoint = Position & { radiusM: number };

/** Returns the discs whose convex hull is `collider`. A polygon's vertices have radius 0. */
export function listSupportPoints(collider: SkeletonCollider): SupportPoint[] {
  return collider.type === 'circle'
    ? [{ ...collider.center, radiusM: collider.radius }]
    : collider.vertices.map((vertex) => ({ ...vertex, radiusM: 0 }));
}
