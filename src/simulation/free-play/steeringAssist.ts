import { applyDistributedForce } from '../controllers/aerodynamics';
import type { SimulationState } from '../simulationState';
import { hasLegMechanism } from './abilities';

export const AIR_STEERING = { accelerationMps2: 2.5, maxSpeedMps: 0.8 };
const TENTACLE_STEERING = { accelerationMps2: 1.5, maxSpeedMps: 0.4 };
/** A shorter airborne phase is part of a stride, which steering would disturb. */
const MIN_AIRBORNE_STEP_COUNT = 13;

/**
 * Pushes an airborne robot towards `direction`, so that any robot can leave the fan's stream. It
 * also pushes tentacle legs on the ground, because their reversed wave has almost no traction.
 */
export function applySteeringAssist(state: SimulationState, direction: number): void {
  const { robot, centerOfMass, airborneStepCount } = state;
  const isAirborne = airborneStepCount >= MIN_AIRBORNE_STEP_COUNT;
  if (direction === 0 || !(isAirborne || hasLegMechanism(robot.skeleton, ['pressureWave']))) {
    return;
  }
  const { accelerationMps2, maxSpeedMps } = isAirborne ? AIR_STEERING : TENTACLE_STEERING;
  if (direction * centerOfMass.velocityX < maxSpeedMps) {
    applyDistributedForce(robot, direction * robot.massKg * accelerationMps2, 0);
  }
}
