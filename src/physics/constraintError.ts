// Penetration is computed from the poses and the terrain polygons, independently of the contacts
// that the solver found.
import { getLocalPoint, getWorldPoint, type Body } from './body';
import { getCircle, type Collider } from './collider';
import { clampValue, type Vector } from './math';
import { getFaceSeparation, type Face } from './polygon';
import { getPrismaticJointGap } from './prismaticJoint';
import { getRevoluteJointGap } from './revoluteJoint';
import type { World } from './world';

/** Separating axis test: the largest distance by which one face clears all of `points`. */
function computeMaxSeparation(faces: readonly Face[], points: readonly Vector[]): number {
  return Math.max(
    ...faces.map((face) => Math.min(...points.map((point) => getFaceSeparation(face, point)))),
  );
}

function computeDistanceToFace({ start, end }: Face, point: Vector): number {
  const faceX = end.x - start.x;
  const faceY = end.y - start.y;
  const projection = (point.x - start.x) * faceX + (point.y - start.y) * faceY;
  const fraction = clampValue(projection / (faceX * faceX + faceY * faceY), 0, 1);
  const deltaX = point.x - start.x - fraction * faceX;
  const deltaY = point.y - start.y - fraction * faceY;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

function computeSignedDistance(faces: readonly Face[], point: Vector): number {
  const separation = computeMaxSeparation(faces, [point]);
  if (separation <= 0) return separation;
  return Math.min(...faces.map((face) => computeDistanceToFace(face, point)));
}

function computePenetration(body: Body, collider: Collider, terrainFaces: readonly Face[]): number {
  const circle = getCircle(collider);
  if (circle) {
    const center = getWorldPoint(body, { x: circle.localX, y: circle.localY });
    return circle.radius - computeSignedDistance(terrainFaces, center);
  }
  const bodyVertices = collider.faces.map((face) => getWorldPoint(body, face.start));
  const terrainVertices = terrainFaces.map((face) => getLocalPoint(body, face.start));
  return -Math.max(
    computeMaxSeparation(terrainFaces, bodyVertices),
    computeMaxSeparation(collider.faces, terrainVertices),
  );
}

/** The deepest overlap of a collider of `body` with a terrain polygon, m; 0 without overlap. */
export function measureBodyPenetration(world: World, body: Body): number {
  let penetration = 0;
  for (const { faces, minX, maxX } of world.terrain.polygons) {
    if (minX > body.x + body.boundingRadius || maxX < body.x - body.boundingRadius) continue;
    for (const collider of body.colliders) {
      penetration = Math.max(penetration, computePenetration(body, collider, faces));
    }
  }
  return penetration;
}

/** The deepest penetration of any body, m. */
export function measureMaxPenetration(world: World): number {
  return Math.max(0, ...world.bodies.map((body) => measureBodyPenetration(world, body)));
}

/** The widest gap of any joint, m. */
export function measureMaxJointGap(world: World): number {
  return Math.max(
    0,
    ...world.revoluteJoints.map(getRevoluteJointGap),
    ...world.prismaticJoints.map(getPrismaticJointGap),
  );
}
