import type { Contact } from './contact';
import { detectContacts } from './contactDetection';
import { collideVertexWithEdge, collideWithCorner } from './contactGeometry';
import type { World } from './world';

/** A contact is solved when one sub-step at its closing speed brings it this close. */
const ACTIVATION_DISTANCE_M = 0.008;

/** Measures `contact` at the current pose and returns whether the solver must visit it. */
function linearizeContact(contact: Contact, subStepS: number): boolean {
  const { body, vertex } = contact;
  const separation = vertex ? collideVertexWithEdge(contact, vertex) : collideWithCorner(contact);
  contact.separation = separation;
  if (separation === Infinity) {
    contact.normalImpulse = 0;
    contact.tangentImpulse = 0;
    return false;
  }
  if (contact.normalImpulse > 0) {
    contact.approachSpeed = 0;
    return true;
  }
  const approachSpeed = -(
    contact.directionX * body.velocityX +
    contact.directionY * body.velocityY +
    contact.normalArm * body.angularVelocity
  );
  contact.approachSpeed = approachSpeed;
  return separation - approachSpeed * subStepS < ACTIVATION_DISTANCE_M;
}

/**
 * Brings `world.activeContacts` up to date after a sub-step's motion. Detection is repeated for
 * each body that could reach an unlisted feature within `lookaheadS`.
 */
export function updateContacts(world: World, subStepS: number, lookaheadS: number): void {
  // Overwriting the array in place costs far less on Hermes than filling a new one.
  const { activeContacts } = world;
  let activeCount = 0;
  for (const body of world.bodies) {
    const { velocityX, velocityY } = body;
    const vertexSpeed = body.angularVelocity * body.vertexRadius;
    const speed =
      Math.sqrt(velocityX * velocityX + velocityY * velocityY) +
      (vertexSpeed < 0 ? -vertexSpeed : vertexSpeed);
    const clearance = body.clearance - speed * subStepS;
    if (clearance < speed * lookaheadS) detectContacts(body, world.terrain, speed);
    else body.clearance = clearance;

    const { contacts } = body;
    if (contacts.length === 0) continue;
    for (const contact of contacts) {
      if (linearizeContact(contact, subStepS)) activeContacts[activeCount++] = contact;
    }
  }
  if (activeContacts.length > activeCount) activeContacts.length = activeCount;
}
