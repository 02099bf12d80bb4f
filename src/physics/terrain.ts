import type { Material } from './collider';
import { createColumnIndex, queryColumnIndex, type ColumnIndex } from './columnIndex';
import type { Vector } from './math';
import { createFaces } from './polygon';
import { createTerrainEdge, MAX_EDGE_DEPTH_M, type TerrainEdge } from './terrainEdge';
import { computeOutline, type TerrainPolygon } from './terrainOutline';

/** A static convex polygon in world coordinates. Polygons may overlap or abut. */
export type TerrainPolygonDef = Material & { readonly vertices: readonly Vector[] };

export type Terrain = {
  readonly polygons: readonly TerrainPolygon[];
  readonly edgeIndex: ColumnIndex<TerrainEdge>;
};

function getExtent(points: readonly Vector[]): { minX: number; maxX: number } {
  const coordinates = points.map((point) => point.x);
  return { minX: Math.min(...coordinates), maxX: Math.max(...coordinates) };
}

export function createTerrain(defs: readonly TerrainPolygonDef[]): Terrain {
  const polygons = defs.map(({ vertices, friction, restitution }) => ({
    faces: createFaces(vertices),
    friction,
    restitution,
    ...getExtent(vertices),
  }));
  const segments = computeOutline(polygons).map((segment) => ({
    ...segment,
    ...getExtent([segment.start, segment.end]),
  }));
  const segmentIndex = createColumnIndex(segments);
  const margin = 2 * MAX_EDGE_DEPTH_M;
  const edges = segments.map((segment) => {
    const neighbors = queryColumnIndex(segmentIndex, segment.minX - margin, segment.maxX + margin);
    return createTerrainEdge(segment, neighbors);
  });
  return { polygons, edgeIndex: createColumnIndex(edges) };
}
