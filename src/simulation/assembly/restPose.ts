import { listSupportPoints, type Position, type SkeletonCollider } from '@/domain/colliders';
import type { Skeleton, SkeletonBody } from '@/domain/skeleton';
import { cos, sin } from '@/physics';

import { computeMassProperties, type MassProperties } from './massProperties';

/** A skeleton body in world coordinates, with every joint at its rest angle. */
export type RestingBody = {
  skeletonBody: SkeletonBody;
  origin: Position;
  angle: number;
  colliders: SkeletonCollider[];
  massProperties: MassProperties;
};

export function transformPosition({ x, y }: Position, origin: Position, angle: number): Position {
  const cosine = cos(angle);
  const sine = sin(angle);
  return { x: origin.x + cosine * x - sine * y, y: origin.y + sine * x + cosine * y };
}

export function transformCollider(
  collider: SkeletonCollider,
  origin: Position,
  angle: number,
): SkeletonCollider {
  if (collider.type === 'circle') {
    return { ...collider, center: transformPosition(collider.center, origin, angle) };
  }
  const vertices = collider.vertices.map((vertex) => transformPosition(vertex, origin, angle));
  return { ...collider, vertices };
}

function positionBodies(skeleton: Skeleton, torsoOrigin: Position): RestingBody[] {
  const bodies: RestingBody[] = [];
  for (const skeletonBody of skeleton.bodies) {
    const parent = bodies[skeletonBody.parentIndex] ?? { origin: torsoOrigin, angle: 0 };
    const origin = transformPosition(skeletonBody.offset, parent.origin, parent.angle);
    const angle = parent.angle + skeletonBody.restAngleRad;
    const colliders = skeletonBody.colliders.map((collider) =>
      transformCollider(collider, origin, angle),
    );
    const massProperties = computeMassProperties(colliders, skeletonBody.massKg);
    bodies.push({ skeletonBody, origin, angle, colliders, massProperties });
  }
  return bodies;
}

/** Positions the skeleton with its torso at x = 0 and its lowest point at `groundY`. */
export function computeRestPose(skeleton: Skeleton, groundY: number): RestingBody[] {
  const bottomYs = positionBodies(skeleton, { x: 0, y: 0 })
    .flatMap((body) => body.colliders.flatMap(listSupportPoints))
    .map((point) => point.y - point.radiusM);
  return positionBodies(skeleton, { x: 0, y: groundY - Math.min(...bottomYs) });
}
