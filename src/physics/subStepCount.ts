import { updateIslandMotion, type Island } from './island';
import { TIME_STEP_S } from './timeStep';
import type { World } from './world';

/** Enough for standing, walking and rolling. */
export const DEFAULT_SUB_STEP_COUNT = 3;

export const DEFAULT_MAX_SUB_STEP_COUNT = 64;

/** The count falls gradually after an impact, so constraints unload before they soften. */
const MIN_COUNT_RATIO = 0.75;

/** Bound on v h √(M/m). An impact's joint gaps are typically about half of it. */
const MAX_IMPACT_DEFLECTION_M = 0.04;

/** The fastest that the island's rigid motion approaches terrain at any of its contacts, m/s. */
function computeImpactSpeed(island: Island): number {
  updateIslandMotion(island);
  const { centerX, centerY, momentumX, momentumY, totalMass } = island;
  const angularVelocity = island.angularMomentum / island.totalInertia;
  let impactSpeed = 0;
  for (const body of island.bodies) {
    if (body.contacts.length === 0) continue;
    const velocityX = momentumX / totalMass - angularVelocity * (body.y - centerY);
    const velocityY = momentumY / totalMass + angularVelocity * (body.x - centerX);
    for (const { directionX, directionY } of body.contacts) {
      const approachSpeed = -(directionX * velocityX + directionY * velocityY);
      if (approachSpeed > impactSpeed) impactSpeed = approachSpeed;
    }
  }
  return impactSpeed;
}

/**
 * An island of mass M that lands at speed v is stopped through a body as light as m. That body's
 * constraints have a stiffness proportional to m/h², so they deflect in proportion to v h √(M/m).
 * This returns the sub-step count whose duration h bounds that deflection.
 */
export function selectSubStepCount(world: World): number {
  const { islands, subStepCount, minSubStepCount, maxSubStepCount } = world;
  let count = subStepCount * MIN_COUNT_RATIO;
  for (const island of islands) {
    const massFactor = Math.sqrt(island.totalMass / island.minBodyMass);
    const stepDeflectionM = computeImpactSpeed(island) * TIME_STEP_S * massFactor;
    count = Math.max(count, stepDeflectionM / MAX_IMPACT_DEFLECTION_M);
  }
  return Math.min(Math.max(Math.ceil(count), minSubStepCount), maxSubStepCount);
}
