import type { Body } from './body';
import type { Contact } from './contact';
import { clamp } from './math';

export const STEPS_PER_SECOND = 60;
export const TIME_STEP_S = 1 / STEPS_PER_SECOND;

/** Enough for standing, walking and rolling. */
export const MIN_SUB_STEP_COUNT = 4;

/** Bounds the cost of one step. */
const MAX_SUB_STEP_COUNT = 64;

/** Bound on v h √(M/m), to which an impact's joint gaps and penetration are proportional. */
const MAX_IMPACT_DEFLECTION_M = 0.05;

/**
 * A mechanism of mass M that lands at speed v is stopped through its lightest body, of mass m. That
 * body's constraints have a stiffness proportional to m/h², so they deflect in proportion to
 * v h √(M/m). This returns the sub-step count whose h bounds that deflection.
 */
export function selectSubStepCount(
  bodies: readonly Body[],
  contacts: readonly Contact[],
  previousCount: number,
): number {
  let totalMass = 0;
  let minMass = Infinity;
  let momentumX = 0;
  let momentumY = 0;
  for (const { mass, velocityX, velocityY } of bodies) {
    totalMass += mass;
    if (mass < minMass) minMass = mass;
    momentumX += mass * velocityX;
    momentumY += mass * velocityY;
  }

  let impactSpeed = 0;
  for (const { directionX, directionY } of contacts) {
    const approachSpeed = -(directionX * momentumX + directionY * momentumY) / totalMass;
    if (approachSpeed > impactSpeed) impactSpeed = approachSpeed;
  }

  const stepDeflectionM = impactSpeed * TIME_STEP_S * Math.sqrt(totalMass / minMass);
  // The count at most halves, so constraints unload before they soften.
  const count = Math.max(stepDeflectionM / MAX_IMPACT_DEFLECTION_M, previousCount / 2);
  return clamp(Math.ceil(count), MIN_SUB_STEP_COUNT, MAX_SUB_STEP_COUNT);
}
