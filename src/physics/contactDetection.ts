// Once a step, lists the feature pairs that can touch before the step ends.
import type { Body } from './body';
import type { Collider, ColliderVertex } from './collider';
import { queryColumnIndex } from './columnIndex';
import { createContact, type Contact } from './contact';
import type { Terrain } from './terrain';
import type { TerrainEdge } from './terrainEdge';
import { TIME_STEP_S } from './timeStep';

/** Added to a body's predicted travel, to cover speed that it gains during the step. */
const SPECULATIVE_MARGIN_M = 0.03;

/** Reuses the pair's contact from the previous step, whose impulses warm-start the solver. */
function addContact(
  body: Body,
  previousContacts: readonly Contact[],
  collider: Collider,
  edge: TerrainEdge,
  vertex?: ColliderVertex,
): void {
  for (const contact of previousContacts) {
    if (contact.vertex === vertex && contact.edge === edge && contact.collider === collider) {
      body.contacts.push(contact);
      return;
    }
  }
  body.contacts.push(createContact(body, collider, edge, vertex));
}

function detectEdgeContacts(
  body: Body,
  previousContacts: readonly Contact[],
  edge: TerrainEdge,
  margin: number,
): void {
  const { x, y, cosine, sine, boundingRadius } = body;
  const { normalX, normalY, startCorner } = edge;
  const range = boundingRadius + margin;
  const centerHeight = normalX * x + normalY * y - edge.offset;
  if (centerHeight > range) return;

  const centerTangent = normalX * y - normalY * x;
  const localNormalX = cosine * normalX + sine * normalY;
  const localNormalY = cosine * normalY - sine * normalX;
  const vertexMargin = margin + Math.abs(body.angularVelocity) * boundingRadius * TIME_STEP_S;
  const cornerTangent = centerTangent - edge.minTangent;
  const isNearCorner =
    startCorner !== undefined &&
    centerHeight * centerHeight + cornerTangent * cornerTangent < range * range;

  for (const collider of body.colliders) {
    if (isNearCorner) addContact(body, previousContacts, collider, edge);
    for (const vertex of collider.vertices) {
      const { localX, localY } = vertex;
      const height = centerHeight + localNormalX * localX + localNormalY * localY;
      if (height - vertex.radius > vertexMargin || height < -edge.maxDepth) continue;
      const tangent = centerTangent + localNormalX * localY - localNormalY * localX;
      if (tangent > edge.minTangent - vertexMargin && tangent < edge.maxTangent + vertexMargin) {
        addContact(body, previousContacts, collider, edge, vertex);
      }
    }
  }
}

/** Replaces each body's `contacts` and returns them all. */
export function detectContacts(bodies: readonly Body[], terrain: Terrain): Contact[] {
  const contacts: Contact[] = [];
  for (const body of bodies) {
    const { x, velocityX, velocityY, contacts: previousContacts } = body;
    const speed = Math.sqrt(velocityX * velocityX + velocityY * velocityY);
    const margin = SPECULATIVE_MARGIN_M + speed * TIME_STEP_S;
    const range = body.boundingRadius + margin;
    const minX = x - range;
    const maxX = x + range;
    const minY = body.y - range;

    body.contacts = [];
    for (const edge of queryColumnIndex(terrain.edgeIndex, minX, maxX)) {
      if (edge.maxY > minY && edge.maxX > minX && edge.minX < maxX) {
        detectEdgeContacts(body, previousContacts, edge, margin);
      }
    }
    for (const contact of body.contacts) contacts.push(contact);
  }
  return contacts;
}
