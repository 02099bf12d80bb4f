import type { Material } from './collider';
import type { Vector } from './math';
import { GEOMETRY_TOLERANCE_M, getFaceSeparation, type Face } from './polygon';
import { arePointsJoined, type OutlineSegment } from './terrainOutline';

/** An edge continues this far past a flat or concave junction, so a vertex there is always held. */
const JUNCTION_OVERLAP_M = 0.02;

/** An edge expels points down to this depth: several times the worst penetration of an impact. */
export const MAX_EDGE_DEPTH_M = 0.25;

/** Sine of the smallest turn of the outline that counts as a corner. */
const MIN_CORNER_SINE = 1e-4;

/** A convex vertex of the outline, between two faces in counter-clockwise order. */
export type TerrainCorner = {
  readonly cornerX: number;
  readonly cornerY: number;
  readonly incomingFace: Face;
  readonly outgoingFace: Face;
  /** At depth d below either face, the corner's bisector is d × this from the corner along it. */
  readonly bisectorSlope: number;
};

/**
 * A one-sided segment of the outline. A point p is at height normal · p − offset above it, and at
 * tangent coordinate normal × p along it.
 */
export type TerrainEdge = Material & {
  readonly minX: number;
  readonly maxX: number;
  readonly maxY: number;
  readonly normalX: number;
  readonly normalY: number;
  readonly offset: number;
  readonly minTangent: number;
  readonly maxTangent: number;
  readonly maxDepth: number;
  readonly startCorner: TerrainCorner | undefined;
  readonly endCorner: TerrainCorner | undefined;
};

function getTangentCoordinate(face: Face, point: Vector): number {
  return face.normalX * point.y - face.normalY * point.x;
}

function createCorner(incomingFace?: Face, outgoingFace?: Face): TerrainCorner | undefined {
  if (!incomingFace || !outgoingFace) return undefined;
  const { normalX, normalY, start } = outgoingFace;
  const turnSine = incomingFace.normalX * normalY - incomingFace.normalY * normalX;
  const turnCosine = incomingFace.normalX * normalX + incomingFace.normalY * normalY;
  if (turnSine < MIN_CORNER_SINE) return undefined;
  // tan(turn / 2) = sin(turn) / (1 + cos(turn))
  const bisectorSlope = turnSine / (1 + turnCosine);
  return { cornerX: start.x, cornerY: start.y, incomingFace, outgoingFace, bisectorSlope };
}

/** Stops halfway to an opposite face, so a thin platform's underside ignores a body on top. */
function computeMaxDepth(segment: Face, neighbors: readonly Face[]): number {
  let maxDepth = MAX_EDGE_DEPTH_M;
  for (const other of neighbors) {
    const isOpposite =
      segment.normalX * other.normalX + segment.normalY * other.normalY < 0 &&
      getTangentCoordinate(segment, other.start) > getTangentCoordinate(segment, segment.start) &&
      getTangentCoordinate(segment, other.end) < getTangentCoordinate(segment, segment.end);
    if (!isOpposite) continue;
    const thickness = -Math.max(
      getFaceSeparation(segment, other.start),
      getFaceSeparation(segment, other.end),
    );
    if (thickness > GEOMETRY_TOLERANCE_M) maxDepth = Math.min(maxDepth, thickness / 2);
  }
  return maxDepth;
}

/** `neighbors` must include every outline segment within 2 × MAX_EDGE_DEPTH_M of `segment`. */
export function createTerrainEdge(
  segment: OutlineSegment,
  neighbors: readonly Face[],
): TerrainEdge {
  const { start, end } = segment;
  const previousFace = neighbors.find((other) => arePointsJoined(other.end, start));
  const nextFace = neighbors.find((other) => arePointsJoined(other.start, end));
  const startCorner = createCorner(previousFace, segment);
  const endCorner = createCorner(segment, nextFace);
  return {
    minX: Math.min(start.x, end.x),
    maxX: Math.max(start.x, end.x),
    maxY: Math.max(start.y, end.y),
    normalX: segment.normalX,
    normalY: segment.normalY,
    offset: segment.offset,
    minTangent: getTangentCoordinate(segment, start) - (startCorner ? 0 : JUNCTION_OVERLAP_M),
    maxTangent: getTangentCoordinate(segment, end) + (endCorner ? 0 : JUNCTION_OVERLAP_M),
    maxDepth: computeMaxDepth(segment, neighbors),
    startCorner,
    endCorner,
    friction: segment.friction,
    restitution: segment.restitution,
  };
}
