// Normal:    C = separation ≥ 0,   Ċ = n · v + ω (r × n),   λn ≥ 0
// Friction:  t · v + ω (r × t) = 0,   |λt| ≤ friction × λn
import type { Body } from './body';
import type { Contact } from './contact';
import { collideVertexWithEdge, collideWithCorner } from './contactGeometry';
import type { Softness } from './softness';

/** A contact is solved when one sub-step at its closing speed brings it this close. */
const ACTIVATION_DISTANCE_M = 0.008;

/** Caps position correction, so a body created inside terrain is not thrown out. */
const MAX_DEPENETRATION_SPEED_M_PER_S = 3;

export function prepareContacts(bodies: readonly Body[], subStepRatio: number): void {
  for (const { contacts } of bodies) {
    if (contacts.length === 0) continue;
    for (const contact of contacts) {
      contact.normalImpulse *= subStepRatio;
      contact.tangentImpulse *= subStepRatio;
      contact.totalNormalImpulse = 0;
      contact.totalTangentImpulse = 0;
    }
  }
}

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

/** Overwrites `activeContacts` in place, which on Hermes costs far less than filling a new array. */
export function linearizeContacts(
  bodies: readonly Body[],
  activeContacts: Contact[],
  subStepS: number,
): void {
  let activeCount = 0;
  for (const { contacts } of bodies) {
    if (contacts.length === 0) continue;
    for (const contact of contacts) {
      if (linearizeContact(contact, subStepS)) activeContacts[activeCount++] = contact;
    }
  }
  if (activeContacts.length > activeCount) activeContacts.length = activeCount;
}

export function warmStartContacts(contacts: readonly Contact[]): void {
  for (const contact of contacts) {
    const { body, directionX, directionY, normalImpulse, tangentImpulse } = contact;
    const { inverseMass } = body;
    const moment = contact.normalArm * normalImpulse + contact.tangentArm * tangentImpulse;
    body.velocityX += inverseMass * (normalImpulse * directionX - tangentImpulse * directionY);
    body.velocityY += inverseMass * (normalImpulse * directionY + tangentImpulse * directionX);
    body.angularVelocity += body.inverseInertia * moment;
  }
}

export function solveContacts(
  contacts: readonly Contact[],
  subStepS: number,
  softness: Softness,
): void {
  const { biasFactor, impulseScale } = softness;
  for (const contact of contacts) {
    const { body, directionX, directionY, normalArm, tangentArm, normalImpulse, tangentImpulse } =
      contact;
    const { velocityX, velocityY, inverseMass, inverseInertia } = body;
    let { angularVelocity } = body;

    // An open contact may close its gap within the sub-step; a penetrating one must separate.
    let minSpeed = -contact.separation / subStepS;
    if (minSpeed > 0) minSpeed *= biasFactor;
    if (minSpeed > MAX_DEPENETRATION_SPEED_M_PER_S) minSpeed = MAX_DEPENETRATION_SPEED_M_PER_S;

    // λn ← max(0, impulseScale (λn + m (minSpeed − Ċ)))
    const normalSpeed =
      directionX * velocityX + directionY * velocityY + normalArm * angularVelocity;
    const inverseNormalMass = inverseMass + inverseInertia * normalArm * normalArm;
    let nextNormalImpulse =
      impulseScale * (normalImpulse + (minSpeed - normalSpeed) / inverseNormalMass);
    if (nextNormalImpulse < 0) nextNormalImpulse = 0;
    if (nextNormalImpulse === 0 && normalImpulse === 0) continue;
    const normalDelta = nextNormalImpulse - normalImpulse;
    angularVelocity += inverseInertia * normalArm * normalDelta;

    // λt ← clamp(λt − m × slip speed, ±friction × λn)
    const slipSpeed =
      directionX * velocityY - directionY * velocityX + tangentArm * angularVelocity;
    const inverseTangentMass = inverseMass + inverseInertia * tangentArm * tangentArm;
    const maxTangentImpulse = contact.friction * nextNormalImpulse;
    let nextTangentImpulse = tangentImpulse - slipSpeed / inverseTangentMass;
    if (nextTangentImpulse > maxTangentImpulse) nextTangentImpulse = maxTangentImpulse;
    else if (nextTangentImpulse < -maxTangentImpulse) nextTangentImpulse = -maxTangentImpulse;
    const tangentDelta = nextTangentImpulse - tangentImpulse;

    contact.normalImpulse = nextNormalImpulse;
    contact.tangentImpulse = nextTangentImpulse;
    body.velocityX =
      velocityX + inverseMass * (normalDelta * directionX - tangentDelta * directionY);
    body.velocityY =
      velocityY + inverseMass * (normalDelta * directionY + tangentDelta * directionX);
    body.angularVelocity = angularVelocity + inverseInertia * tangentArm * tangentDelta;
  }
}

export function accumulateContactImpulses(contacts: readonly Contact[]): void {
  for (const contact of contacts) {
    contact.totalNormalImpulse += contact.normalImpulse;
    contact.totalTangentImpulse += contact.tangentImpulse;
  }
}
