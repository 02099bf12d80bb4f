// Newton's law of restitution:  rebound speed = restitution × approach speed.
// It acts on the island as a whole. Applied to the touching body alone, it would reverse a light
// foot and leave the robot above it falling.
import { getContactPoint, type Contact } from './contact';
import {
  applyIslandImpulse,
  getIslandEffectiveMass,
  getIslandSpeed,
  updateIslandMotion,
  type Island,
} from './island';
import { clampValue, type Vector } from './math';

/** A slower rebound (a hop below 5 cm) is dropped, so footfalls stick and bouncing ends. */
const MIN_REBOUND_SPEED_MPS = 1;

/** Covers the extra travel from speed gained during the sub-step, so no impact is missed. */
const CLOSING_TOLERANCE_M = 0.002;

/** Enough for simultaneous impacts, such as the four corners of two feet, to share the impulse. */
const ITERATION_COUNT = 16;

type Impact = {
  readonly contact: Contact;
  readonly point: Vector;
  readonly normal: Vector;
  readonly reboundSpeed: number;
  impulse: number;
};

/** Whether `contact` closes during the next sub-step, fast enough to rebound. */
function isRebounding(contact: Contact, subStepS: number): boolean {
  const { approachSpeed } = contact;
  return (
    contact.restitution * approachSpeed > MIN_REBOUND_SPEED_MPS &&
    contact.separation < approachSpeed * subStepS + CLOSING_TOLERANCE_M
  );
}

function createImpact(island: Island, contact: Contact): Impact {
  const point = getContactPoint(contact);
  const normal = { x: contact.directionX, y: contact.directionY };
  const reboundSpeed = -contact.restitution * getIslandSpeed(island, point, normal);
  return { contact, point, normal, reboundSpeed, impulse: 0 };
}

function solveImpact(island: Island, impact: Impact): void {
  const { point, normal } = impact;
  const speedError = impact.reboundSpeed - getIslandSpeed(island, point, normal);
  const delta = Math.max(
    getIslandEffectiveMass(island, point, normal) * speedError,
    -impact.impulse,
  );
  impact.impulse += delta;
  impact.contact.totalNormalImpulse += delta;
  applyIslandImpulse(island, point, normal, delta);
}

/** Coulomb friction, applied after the normal impulses so that it can only remove energy. */
function applyImpactFriction(island: Island, { contact, point, normal, impulse }: Impact): void {
  const tangent = { x: -normal.y, y: normal.x };
  const stoppingImpulse =
    -getIslandEffectiveMass(island, point, tangent) * getIslandSpeed(island, point, tangent);
  const maxImpulse = contact.friction * impulse;
  const frictionImpulse = clampValue(stoppingImpulse, -maxImpulse, maxImpulse);
  contact.totalTangentImpulse += frictionImpulse;
  applyIslandImpulse(island, point, tangent, frictionImpulse);
}

function reboundIsland(island: Island, subStepS: number): void {
  updateIslandMotion(island);
  const impacts = island.bodies
    .flatMap((body) => body.contacts)
    .filter((contact) => isRebounding(contact, subStepS))
    .map((contact) => createImpact(island, contact))
    .filter((impact) => impact.reboundSpeed > MIN_REBOUND_SPEED_MPS);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const impact of impacts) solveImpact(island, impact);
  }
  for (const impact of impacts) applyImpactFriction(island, impact);
}

/** Runs before the contact solver, which treats whatever approach remains as inelastic. */
export function applyRestitution(
  islands: readonly Island[],
  activeContacts: readonly Contact[],
  subStepS: number,
): void {
  for (const contact of activeContacts) {
    if (contact.approachSpeed > MIN_REBOUND_SPEED_MPS && isRebounding(contact, subStepS)) {
      for (const island of islands) reboundIsland(island, subStepS);
      return;
    }
  }
}
