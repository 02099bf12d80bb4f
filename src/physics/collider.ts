import type { Vector } from './math';
import { createFaces, type Face } from './polygon';

export type Material = { readonly friction: number; readonly restitution: number };

/** Coordinates are in the body's frame, whose origin is the centre of mass. */
export type ColliderDef = Material &
  (
    | { readonly type: 'circle'; readonly center: Vector; readonly radius: number }
    | { readonly type: 'polygon'; readonly vertices: readonly Vector[] }
  );

/** A polygon's vertex (radius 0) or a whole circle: both meet a terrain edge the same way. */
export type ColliderVertex = {
  readonly localX: number;
  readonly localY: number;
  readonly radius: number;
  /** The direction in which a polygon's vertex points, of any length; zero for a circle. */
  readonly outwardX: number;
  readonly outwardY: number;
};

/** A circle has one vertex and no faces. */
export type Collider = Material & {
  readonly vertices: readonly ColliderVertex[];
  readonly faces: readonly Face[];
};

function createPolygonVertex(point: Vector, faces: readonly Face[]): ColliderVertex {
  const adjacentFaces = faces.filter(({ start, end }) => start === point || end === point);
  return {
    localX: point.x,
    localY: point.y,
    radius: 0,
    outwardX: adjacentFaces.reduce((sum, face) => sum + face.normalX, 0),
    outwardY: adjacentFaces.reduce((sum, face) => sum + face.normalY, 0),
  };
}

export function createCollider(def: ColliderDef): Collider {
  const { friction, restitution } = def;
  if (def.type === 'circle') {
    const { center, radius } = def;
    const vertex = { localX: center.x, localY: center.y, radius, outwardX: 0, outwardY: 0 };
    return { vertices: [vertex], faces: [], friction, restitution };
  }
  const faces = createFaces(def.vertices);
  const vertices = def.vertices.map((point) => createPolygonVertex(point, faces));
  return { vertices, faces, friction, restitution };
}

/** Returns undefined when `collider` is a polygon. */
export function getCircle(collider: Collider): ColliderVertex | undefined {
  return collider.faces.length === 0 ? collider.vertices[0] : undefined;
}
