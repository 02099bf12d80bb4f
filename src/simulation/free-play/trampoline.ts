import { getContactForce } from '@/physics';

import type { ControlInput, SimulationState } from '../simulationState';
import { getCenterX, getZone, TRAMPOLINE_RESTITUTION } from './playground';
import { MIN_THROW_SPEED_MPS, setVelocity } from './rigidMotion';
import { AIR_STEERING } from './steeringAssist';

export type Bounce = { stepIndex: number; speedMps: number };

const BOOST_MPS = 2.1;
const JUMP_BOOST_MPS = 2.8;
/** Legs that extend after a launch touch the mat again within this many steps. */
const MIN_BOUNCE_INTERVAL_STEPS = 12;
/** The fraction of its distance from the middle that an unsteered robot covers in one bounce. */
const CENTERING_FRACTION = 0.6;

const ZONE = getZone('trampoline');

function computeGuidedSpeed(state: SimulationState, direction: number, launchSpeedMps: number) {
  if (direction !== 0) {
    return direction * AIR_STEERING.maxSpeedMps;
  }
  const flightDurationS = (2 * launchSpeedMps) / state.environment.gravityMps2;
  return (CENTERING_FRACTION * (getCenterX(ZONE) - state.centerOfMass.x)) / flightDurationS;
}

export function isBounceDue(state: SimulationState, lastBounce: Bounce | null): boolean {
  const { x } = state.centerOfMass;
  return (
    x > ZONE.startX &&
    x < ZONE.endX &&
    state.stepIndex - (lastBounce?.stepIndex ?? -Infinity) >= MIN_BOUNCE_INTERVAL_STEPS &&
    state.robot.bodies.some((body) => getContactForce(body) !== undefined)
  );
}

/**
 * Launches the robot at restitution × `fallSpeedMps` + boost, so that one that cannot jump also
 * bounces. Successive launch speeds converge to boost / (1 − restitution).
 */
export function applyBounce(
  state: SimulationState,
  { direction, isLifting }: ControlInput,
  fallSpeedMps: number,
): Bounce {
  const { velocityX } = state.centerOfMass;
  const speedMps = TRAMPOLINE_RESTITUTION * fallSpeedMps + (isLifting ? JUMP_BOOST_MPS : BOOST_MPS);
  const isGuided = Math.abs(velocityX) < MIN_THROW_SPEED_MPS;
  setVelocity(state, {
    x: isGuided ? computeGuidedSpeed(state, direction, speedMps) : velocityX,
    y: speedMps,
  });
  return { stepIndex: state.stepIndex, speedMps };
}
