import { getItem } from '@/domain/arrays';
import { clampValue, type Material, type TerrainPolygonDef } from '@/physics';

/** A straight piece of ground. Coordinates are in meters, y up. */
type TerrainSegment = Material & {
  startX: number;
  endX: number;
  startY: number;
  endY: number;
  isGap: boolean;
};

/** Contiguous segments in ascending x. A difference in height between neighbors is a wall. */
export type TerrainProfile = readonly TerrainSegment[];

export type TerrainSection = Partial<Material> & {
  lengthM: number;
  /** Vertical step at the start of the section. */
  stepM?: number;
  /** Height gained along the section. */
  riseM?: number;
  isGap?: boolean;
};

const GROUND_FRICTION = 1;
const GROUND_THICKNESS_M = 3;
/** Higher than any robot can fly or be thrown. */
const BUMPER_HEIGHT_M = 200;
const BUMPER_WIDTH_M = 2;

/** Lays `sections` end to end, beginning at (`startX`, 0). */
export function buildTerrainProfile(
  startX: number,
  sections: readonly TerrainSection[],
): TerrainProfile {
  const segments: TerrainSegment[] = [];
  for (const { lengthM, stepM = 0, riseM = 0, ...surface } of sections) {
    const previous = segments[segments.length - 1] ?? { endX: startX, endY: 0 };
    segments.push({
      startX: previous.endX,
      endX: previous.endX + lengthM,
      startY: previous.endY + stepM,
      endY: previous.endY + stepM + riseM,
      friction: GROUND_FRICTION,
      restitution: 0,
      isGap: false,
      ...surface,
    });
  }
  return segments;
}

/** Beyond the ends of `terrain`, returns the nearest segment. */
export function getTerrainSegment(terrain: TerrainProfile, x: number): TerrainSegment {
  for (const segment of terrain) {
    if (x < segment.endX) {
      return segment;
    }
  }
  return getItem(terrain, terrain.length - 1);
}

/** Returns dy/dx. */
export function getSegmentSlope({ startX, endX, startY, endY }: TerrainSegment): number {
  return (endY - startY) / (endX - startX);
}

export function getGroundHeight(terrain: TerrainProfile, x: number): number {
  const segment = getTerrainSegment(terrain, x);
  const { startX, endX, startY } = segment;
  return startY + (clampValue(x, startX, endX) - startX) * getSegmentSlope(segment);
}

/** Distances from a position to the two edges of a gap, along the direction of travel. */
export type GapDistances = { nearEdgeM: number; farEdgeM: number };

/** Finds the nearest gap whose far edge lies ahead of `x`. `direction` is 1 or -1. */
export function findGapAhead(
  terrain: TerrainProfile,
  x: number,
  direction: number,
): GapDistances | undefined {
  let nearestGap: GapDistances | undefined;
  for (const { isGap, startX, endX } of terrain) {
    const farEdgeM = direction > 0 ? endX - x : x - startX;
    if (isGap && farEdgeM > 0 && farEdgeM < (nearestGap?.farEdgeM ?? Infinity)) {
      nearestGap = { nearEdgeM: farEdgeM - (endX - startX), farEdgeM };
    }
  }
  return nearestGap;
}

function createColumn(segment: Omit<TerrainSegment, 'isGap'>, bottomY: number): TerrainPolygonDef {
  const { startX, endX, startY, endY, friction, restitution } = segment;
  const vertices = [
    { x: startX, y: bottomY },
    { x: endX, y: bottomY },
    { x: endX, y: endY },
    { x: startX, y: startY },
  ];
  return { vertices, friction, restitution };
}

/** Returns the solid ground under `terrain` and a frictionless bumper at each end. */
export function createTerrainPolygons(terrain: TerrainProfile): TerrainPolygonDef[] {
  const lowestY = Math.min(...terrain.flatMap(({ startY, endY }) => [startY, endY]));
  const bumperStartXs = [
    getItem(terrain, 0).startX - BUMPER_WIDTH_M,
    getItem(terrain, terrain.length - 1).endX,
  ];
  const bumpers = bumperStartXs.map((startX) => ({
    startX,
    endX: startX + BUMPER_WIDTH_M,
    startY: BUMPER_HEIGHT_M,
    endY: BUMPER_HEIGHT_M,
    friction: 0,
    restitution: 0,
  }));
  return [...terrain, ...bumpers].map((segment) =>
    createColumn(segment, lowestY - GROUND_THICKNESS_M),
  );
}
