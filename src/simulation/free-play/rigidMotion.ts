// These functions move all bodies as one rigid body, so they cannot pull a joint apart.
import { getItem, sumBy } from '@/domain/arrays';
import type { Skeleton } from '@/domain/skeleton';
import { clampValue, TIME_STEP_S, updateIslandMotion, type Vector } from '@/physics';

import { measureCenterOfMass } from '../assembly/measureRobot';
import { listMechanisms } from '../capabilities';
import { applyDistributedForce, computeDynamicPressure } from '../controllers/aerodynamics';
import type { SimulationState } from '../simulationState';
import { WORLD_BOUNDS } from './playground';

const MAX_SPEED_MPS = 8;
/** A faster robot counts as thrown: it tumbles, and keeps its horizontal speed. */
export const MIN_THROW_SPEED_MPS = 2;
/** More drag whips a light canopy against its joint limit. */
const MAX_CANOPY_FORCE_N = 70;
const MAX_SPIN_RAD_PER_S = 7;
/** The forces of one step can carry the robot up to 0.5 m above this height. */
const CEILING_Y = WORLD_BOUNDS.maxY - 0.5;
/** The climb rate is at most this many m/s for each meter that remains below `CEILING_Y`. */
const CEILING_APPROACH_RATE = 3;
const MAX_AIRBORNE_ACCELERATION_MPS2 = 90;
/** Bounds the load on a limb that is caught on the terrain. */
const MAX_SLIDING_ACCELERATION_MPS2 = 20;

function limitLength({ x, y }: Vector, maxLength: number): Vector {
  const scale = Math.min(1, maxLength / Math.sqrt(x * x + y * y));
  return { x: scale * x, y: scale * y };
}

/** Returns the inertia about the center of mass (kg·m²) and the mean angular velocity (rad/s). */
export function measureRotation({ world }: SimulationState) {
  const island = getItem(world.islands, 0);
  updateIslandMotion(island);
  return { inertia: island.totalInertia, spin: island.angularMomentum / island.totalInertia };
}

/** Sets the velocity of the center of mass. */
export function setVelocity(state: SimulationState, { x, y }: Vector): void {
  const { velocityX, velocityY } = state.centerOfMass;
  for (const body of state.robot.bodies) {
    body.velocityX += x - velocityX;
    body.velocityY += y - velocityY;
  }
  state.centerOfMass = measureCenterOfMass(state.robot);
}

export function addSpin({ robot, centerOfMass }: SimulationState, spinRadPerS: number): void {
  for (const body of robot.bodies) {
    body.velocityX -= spinRadPerS * (body.y - centerOfMass.y);
    body.velocityY += spinRadPerS * (body.x - centerOfMass.x);
    body.angularVelocity += spinRadPerS;
  }
}

/** Carries the robot's weight and drives it towards `velocity`. Returns the force, in newtons. */
export function applyCarryingForce(state: SimulationState, velocity: Vector): Vector {
  const { robot, centerOfMass, environment } = state;
  const targetVelocity = limitLength(velocity, MAX_SPEED_MPS);
  let { x, y } = limitLength(
    {
      x: (targetVelocity.x - centerOfMass.velocityX) / TIME_STEP_S,
      y: (targetVelocity.y - centerOfMass.velocityY) / TIME_STEP_S + environment.gravityMps2,
    },
    MAX_AIRBORNE_ACCELERATION_MPS2,
  );
  if (state.airborneStepCount === 0) {
    x = clampValue(x, -MAX_SLIDING_ACCELERATION_MPS2, MAX_SLIDING_ACCELERATION_MPS2);
    y = Math.max(0, y);
  }
  const force = { x: robot.massKg * x, y: robot.massKg * y };
  applyDistributedForce(robot, force.x, force.y);
  return force;
}

/** Drag grows with the square of the speed. Without a canopy, the result is infinite. */
export function computeMaxFallSpeed(skeleton: Skeleton): number {
  const areaM2 = sumBy(listMechanisms(skeleton, 'windSurface'), ({ canopyArea }) => canopyArea);
  return Math.sqrt(MAX_CANOPY_FORCE_N / (areaM2 * computeDynamicPressure(1)));
}

/** Bounds the speed, the spin and the height, and with them the robot's energy. */
export function limitMotion(state: SimulationState, maxFallSpeedMps: number): void {
  const { y, velocityX, velocityY } = state.centerOfMass;
  const maxClimbRateMps = CEILING_APPROACH_RATE * (CEILING_Y - y);
  const velocity = limitLength(
    { x: velocityX, y: clampValue(velocityY, -maxFallSpeedMps, maxClimbRateMps) },
    MAX_SPEED_MPS,
  );
  if (velocity.x !== velocityX || velocity.y !== velocityY) {
    setVelocity(state, velocity);
  }
  if (state.hasLostBalance) {
    const { spin } = measureRotation(state);
    if (Math.abs(spin) > MAX_SPIN_RAD_PER_S) {
      addSpin(state, Math.sign(spin) * MAX_SPIN_RAD_PER_S - spin);
    }
  }
}
