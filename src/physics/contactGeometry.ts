// Every sub-step, measures each contact's separation, normal and arms at the current pose. The
// normal therefore follows a wheel around a corner, and a vertex that leaves an edge is released.
import { getCircle, type ColliderVertex } from './collider';
import type { Contact } from './contact';
import type { Face } from './polygon';
import type { TerrainCorner } from './terrainEdge';

/** Sine of the tilt by which a face may dip towards an edge and still rest on the edge's corner. */
const FACE_TILT_TOLERANCE = 0.1;

/** Whether the normal lies between the normals of the corner's two faces. */
function isInNormalCone(
  corner: TerrainCorner,
  normalX: number,
  normalY: number,
  tolerance: number,
): boolean {
  const { incomingFace, outgoingFace } = corner;
  return (
    incomingFace.normalX * normalY - incomingFace.normalY * normalX >= -tolerance &&
    normalX * outgoingFace.normalY - normalY * outgoingFace.normalX >= -tolerance
  );
}

function setCornerNormal(
  contact: Contact,
  corner: TerrainCorner,
  normalX: number,
  normalY: number,
): void {
  const armX = corner.cornerX - contact.body.x;
  const armY = corner.cornerY - contact.body.y;
  contact.directionX = normalX;
  contact.directionY = normalY;
  contact.normalArm = armX * normalY - armY * normalX;
  contact.tangentArm = armX * normalX + armY * normalY;
}

/** Returns the separation. Sets the contact's normal and arms unless it is Infinity. */
export function collideVertexWithEdge(contact: Contact, vertex: ColliderVertex): number {
  const { body, edge } = contact;
  const { cosine, sine } = body;
  const { normalX, normalY } = edge;
  const { localX, localY, radius } = vertex;
  const armX = cosine * localX - sine * localY;
  const armY = sine * localX + cosine * localY;
  const pointX = body.x + armX;
  const pointY = body.y + armY;
  const height = normalX * pointX + normalY * pointY - edge.offset;
  const tangent = normalX * pointY - normalY * pointX;

  let { minTangent, maxTangent } = edge;
  if (height < 0) {
    minTangent -= height * edge.startBisectorSlope;
    maxTangent += height * edge.endBisectorSlope;
  }
  if (tangent < minTangent || tangent > maxTangent) return Infinity;

  contact.directionX = normalX;
  contact.directionY = normalY;
  contact.normalArm = armX * normalY - armY * normalX;
  contact.tangentArm = armX * normalX + armY * normalY - radius;
  return height - radius;
}

function collideCircleWithCorner(
  contact: Contact,
  circle: ColliderVertex,
  corner: TerrainCorner,
): number {
  const { x, y, cosine, sine } = contact.body;
  const deltaX = x + cosine * circle.localX - sine * circle.localY - corner.cornerX;
  const deltaY = y + sine * circle.localX + cosine * circle.localY - corner.cornerY;
  const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  if (distance === 0 || !isInNormalCone(corner, deltaX, deltaY, 0)) return Infinity;
  setCornerNormal(contact, corner, deltaX / distance, deltaY / distance);
  return distance - circle.radius;
}

function collidePolygonWithCorner(contact: Contact, corner: TerrainCorner): number {
  const { x, y, cosine, sine } = contact.body;
  const armX = corner.cornerX - x;
  const armY = corner.cornerY - y;
  const localX = cosine * armX + sine * armY;
  const localY = cosine * armY - sine * armX;

  let nearestFace: Face | undefined;
  let separation = -Infinity;
  for (const face of contact.collider.faces) {
    const faceSeparation = face.normalX * localX + face.normalY * localY - face.offset;
    // Outside two faces, the nearest feature is a vertex, which has contacts of its own.
    if (faceSeparation > 0 && separation > 0) return Infinity;
    if (faceSeparation > separation) {
      separation = faceSeparation;
      nearestFace = face;
    }
  }
  if (!nearestFace) return Infinity;

  const normalX = sine * nearestFace.normalY - cosine * nearestFace.normalX;
  const normalY = -sine * nearestFace.normalX - cosine * nearestFace.normalY;
  if (!isInNormalCone(corner, normalX, normalY, FACE_TILT_TOLERANCE)) return Infinity;
  setCornerNormal(contact, corner, normalX, normalY);
  return separation;
}

/** Returns the separation. Sets the contact's normal and arms unless it is Infinity. */
export function collideWithCorner(contact: Contact): number {
  const corner = contact.edge.startCorner;
  if (!corner) return Infinity;
  const circle = getCircle(contact.collider);
  return circle
    ? collideCircleWithCorner(contact, circle, corner)
    : collidePolygonWithCorner(contact, corner);
}
