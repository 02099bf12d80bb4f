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
};

/** A circle has one vertex and no faces. */
export type Collider = Material & {
  readonly vertices: readonly ColliderVertex[];
  readonly faces: readonly Face[];
};

export function createCollider(def: ColliderDef): Collider {
  const { friction, restitution } = def;
  if (def.type === 'circle') {
    const vertex = { localX: def.center.x, localY: def.center.y, radius: def.radius };
    return { vertices: [vertex], faces: [], friction, restitution };
  }
  const vertices = def.vertices.map(({ x, y }) => ({ localX: x, localY: y, radius: 0 }));
  return { vertices, faces: createFaces(def.vertices), friction, restitution };
}

/** Returns undefined when `collider` is a polygon. */
export function getCircle(collider: Collider): ColliderVertex | undefined {
  return collider.faces.length === 0 ? collider.vertices[0] : undefined;
}
