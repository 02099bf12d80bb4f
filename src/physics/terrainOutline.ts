// Bodies collide with the outline of the union of the terrain polygons. A face or corner that
// another polygon covers is not on the outline, so a seam has nothing to catch on.
import type { Material } from './collider';
import type { Vector } from './math';
import { GEOMETRY_TOLERANCE_M, getFaceSeparation, type Face } from './polygon';

/** Shorter remainders of a clipped face are rounding artefacts; endpoints this close are joined. */
const MIN_SEGMENT_LENGTH_M = 1e-4;

export type TerrainPolygon = Material & {
  readonly faces: readonly Face[];
  readonly minX: number;
  readonly maxX: number;
};

/** The exposed part of a polygon's face. */
export type OutlineSegment = Face & Material;

export function arePointsJoined(first: Vector, second: Vector): boolean {
  return Math.abs(first.x - second.x) + Math.abs(first.y - second.y) < MIN_SEGMENT_LENGTH_M;
}

function interpolatePoint({ start, end }: Face, fraction: number): Vector {
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

/**
 * Returns the parts of `segment` that `polygon` leaves exposed. Where the two share a surface,
 * `hasPriority` says that the polygon supplies it.
 */
function subtractPolygon(
  segment: OutlineSegment,
  polygon: TerrainPolygon,
  hasPriority: boolean,
): OutlineSegment[] {
  let entryFraction = 0;
  let exitFraction = 1;
  for (const face of polygon.faces) {
    const startSeparation = getFaceSeparation(face, segment.start);
    const endSeparation = getFaceSeparation(face, segment.end);
    if (startSeparation > -GEOMETRY_TOLERANCE_M && endSeparation > -GEOMETRY_TOLERANCE_M) {
      const isCollinear = Math.max(startSeparation, endSeparation) < GEOMETRY_TOLERANCE_M;
      const isAbutting = face.normalX * segment.normalX + face.normalY * segment.normalY < 0;
      if (isCollinear && (isAbutting || hasPriority)) continue;
      return [segment];
    }
    const crossingFraction = startSeparation / (startSeparation - endSeparation);
    if (startSeparation > 0) entryFraction = Math.max(entryFraction, crossingFraction);
    if (endSeparation > 0) exitFraction = Math.min(exitFraction, crossingFraction);
  }
  if (entryFraction >= exitFraction) return [segment];
  return [
    { ...segment, end: interpolatePoint(segment, entryFraction) },
    { ...segment, start: interpolatePoint(segment, exitFraction) },
  ].filter(({ start, end }) => !arePointsJoined(start, end));
}

/** Where surfaces coincide, the later polygon supplies the material. */
export function computeOutline(polygons: readonly TerrainPolygon[]): OutlineSegment[] {
  return polygons.flatMap(({ faces, friction, restitution, minX, maxX }, index) => {
    let segments = faces.map((face) => ({ ...face, friction, restitution }));
    polygons.forEach((other, otherIndex) => {
      const isDisjoint =
        other.minX > maxX + GEOMETRY_TOLERANCE_M || other.maxX < minX - GEOMETRY_TOLERANCE_M;
      if (otherIndex === index || isDisjoint) return;
      segments = segments.flatMap((segment) => subtractPolygon(segment, other, otherIndex > index));
    });
    return segments;
  });
}
