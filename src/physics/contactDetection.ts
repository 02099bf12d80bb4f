// Lists the feature pairs that are within a margin of touching. A body's list stays valid until the
// body has travelled that margin, so slow bodies and bodies far from terrain are seldom tested.
import type { Body } from './body';
import type { Collider, ColliderVertex } from './collider';
import { queryColumnIndex } from './columnIndex';
import { createContact, TOUCH_DISTANCE_M, type Contact } from './contact';
import type { Terrain } from './terrain';
import type { TerrainEdge } from './terrainEdge';
import { TIME_STEP_S } from './timeStep';

/** The margin is this plus one step's travel. More lists idle pairs; less repeats detection. */
const BASE_MARGIN_M = 0.03;

/** How far beyond the margin the broad phase looks, in order to grant a longer clearance. */
const EXTRA_SEARCH_DISTANCE_M = 0.1;

/** Reuses the pair's existing contact, whose impulses warm-start the solver. */
function findOrCreateContact(
  body: Body,
  collider: Collider,
  edge: TerrainEdge,
  vertex?: ColliderVertex,
): Contact {
  for (const contact of body.contacts) {
    if (contact.vertex === vertex && contact.edge === edge && contact.collider === collider) {
      return contact;
    }
  }
  return createContact(body, collider, edge, vertex);
}

/** The narrow phase: appends to `contacts` the pairs of `body` and `edge` within `margin`. */
function appendEdgeContacts(
  contacts: Contact[],
  body: Body,
  edge: TerrainEdge,
  margin: number,
): void {
  const { x, y, cosine, sine } = body;
  const { normalX, normalY, minTangent, maxTangent } = edge;
  const range = body.boundingRadius + margin;
  const centerHeight = normalX * x + normalY * y - edge.offset;
  if (centerHeight > range) return;

  const centerTangent = normalX * y - normalY * x;
  const localNormalX = cosine * normalX + sine * normalY;
  const localNormalY = cosine * normalY - sine * normalX;
  const cornerTangent = centerTangent - minTangent;
  const isNearCorner =
    edge.startCorner !== undefined &&
    centerHeight * centerHeight + cornerTangent * cornerTangent < range * range;

  for (const collider of body.colliders) {
    if (isNearCorner) contacts.push(findOrCreateContact(body, collider, edge));
    for (const vertex of collider.vertices) {
      const { localX, localY } = vertex;
      const height = centerHeight + localNormalX * localX + localNormalY * localY;
      if (height - vertex.radius > margin || height < -edge.maxDepth) continue;
      const tangent = centerTangent + localNormalX * localY - localNormalY * localX;
      if (tangent > minTangent - margin && tangent < maxTangent + margin) {
        contacts.push(findOrCreateContact(body, collider, edge, vertex));
      }
    }
  }
}

/** Replaces `body.contacts` and `body.clearance`. `speed` bounds that of any vertex, m/s. */
export function detectContacts(body: Body, terrain: Terrain, speed: number): void {
  const { x, y, boundingRadius } = body;
  const margin = BASE_MARGIN_M + speed * TIME_STEP_S;
  let clearance = margin + EXTRA_SEARCH_DISTANCE_M;
  const range = boundingRadius + clearance;
  const contacts: Contact[] = [];
  for (const edge of queryColumnIndex(terrain.edgeIndex, x - range, x + range)) {
    if (edge.maxY < y - range || edge.minX > x + range || edge.maxX < x - range) continue;
    const boundsDistance = Math.max(y - edge.maxY, edge.minX - x, x - edge.maxX) - boundingRadius;
    if (boundsDistance < clearance) clearance = boundsDistance;
    if (boundsDistance < margin) appendEdgeContacts(contacts, body, edge, margin);
  }
  body.contacts = contacts;
  body.clearance = Math.max(clearance, margin) - TOUCH_DISTANCE_M;
}
