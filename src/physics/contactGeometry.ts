// Every sub-step, measures each contact's separation, normal and arms at the current pose. The
// normal therefore follows a wheel around a corner, and a vertex that leaves an edge is released.
import { getWorldPoint, type Body } from './body';
import { getCircle, type ColliderVertex } from './collider';
import type { Contact } from './contact';
import { getFaceSeparation, type Face } from './polygon';
import type { TerrainCorner, TerrainEdge } from './terrainEdge';

/** Sine of the tilt by which a face may dip towards an edge and still rest on the edge's corner. */
const FACE_TILT_TOLERANCE = 0.1;

/** A corner that sinks into a sharp tip emerges from its far face, by less than this in a sub-step. */
const MAX_TIP_OVERSHOOT_M = 0.02;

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

function isPointingAwayFrom(body: Body, vertex: ColliderVertex, face: Face | TerrainEdge): boolean {
  const { cosine, sine } = body;
  const { outwardX, outwardY } = vertex;
  const worldX = cosine * outwardX - sine * outwardY;
  const worldY = sine * outwardX + cosine * outwardY;
  return worldX * face.normalX + worldY * face.normalY > 0;
}

/**
 * A vertex inside terrain leaves by the nearest edge that it points at. Distance alone would push a
 * heel that lands on the brink of a stair out through the riser, and the foot would sink.
 */
function isSeparatingEdge(
  { body, edge }: Contact,
  vertex: ColliderVertex,
  tangent: number,
  depth: number,
): boolean {
  const { startCorner, endCorner } = edge;
  if (isPointingAwayFrom(body, vertex, edge)) return false;
  if (startCorner && tangent - edge.minTangent < depth * startCorner.bisectorSlope) {
    return isPointingAwayFrom(body, vertex, startCorner.incomingFace);
  }
  if (endCorner && edge.maxTangent - tangent < depth * endCorner.bisectorSlope) {
    return isPointingAwayFrom(body, vertex, endCorner.outgoingFace);
  }
  return true;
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
  if (tangent < edge.minTangent || tangent > edge.maxTangent) return Infinity;
  if (height < 0 && !isSeparatingEdge(contact, vertex, tangent, -height)) return Infinity;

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

/** Sets the contact's normal from the polygon's `face`, if `corner` can push on that face. */
function trySetFaceNormal(contact: Contact, corner: TerrainCorner, face: Face): boolean {
  const { cosine, sine } = contact.body;
  const normalX = sine * face.normalY - cosine * face.normalX;
  const normalY = -sine * face.normalX - cosine * face.normalY;
  if (!isInNormalCone(corner, normalX, normalY, FACE_TILT_TOLERANCE)) return false;
  setCornerNormal(contact, corner, normalX, normalY);
  return true;
}

function computePolygonSeparation({ body, collider }: Contact, terrainFace: Face): number {
  return Math.min(
    ...collider.faces.map(({ start }) =>
      getFaceSeparation(terrainFace, getWorldPoint(body, start)),
    ),
  );
}

function collidePolygonWithCorner(contact: Contact, corner: TerrainCorner): number {
  const { x, y, cosine, sine } = contact.body;
  const armX = corner.cornerX - x;
  const armY = corner.cornerY - y;
  const localX = cosine * armX + sine * armY;
  const localY = cosine * armY - sine * armX;

  const { faces } = contact.collider;
  let nearestFace: Face | undefined;
  let separation = -Infinity;
  for (const face of faces) {
    const faceSeparation = face.normalX * localX + face.normalY * localY - face.offset;
    // Outside two faces, the nearest feature is a vertex, which has contacts of its own.
    if (faceSeparation > 0 && separation > 0) return Infinity;
    if (faceSeparation > separation) {
      separation = faceSeparation;
      nearestFace = face;
    }
  }
  if (nearestFace && trySetFaceNormal(contact, corner, nearestFace)) return separation;
  if (separation > MAX_TIP_OVERSHOOT_M) return Infinity;

  // The corner cannot push on the nearest face. By the separating axis theorem, another face
  // applies if it overlaps less than both of the corner's own faces do.
  let bestSeparation = Math.max(
    computePolygonSeparation(contact, corner.incomingFace),
    computePolygonSeparation(contact, corner.outgoingFace),
  );
  let hasFace = false;
  for (const face of faces) {
    const faceSeparation = getFaceSeparation(face, { x: localX, y: localY });
    if (faceSeparation > bestSeparation && trySetFaceNormal(contact, corner, face)) {
      bestSeparation = faceSeparation;
      hasFace = true;
    }
  }
  return hasFace ? bestSeparation : Infinity;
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
