// Normal:    C = separation ≥ 0,   Ċ = n · v + ω (r × n),   λn ≥ 0
// Friction:  t · v + ω (r × t) = 0,   |λt| ≤ friction × λn
import type { Body } from './body';
import type { Contact } from './contact';
import type { Softness } from './softness';

/** Caps position correction, so a body created inside terrain is not thrown out. */
const MAX_DEPENETRATION_SPEED_MPS = 3;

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
    if (minSpeed > MAX_DEPENETRATION_SPEED_MPS) minSpeed = MAX_DEPENETRATION_SPEED_MPS;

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
