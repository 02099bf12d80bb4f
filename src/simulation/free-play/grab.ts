import { clampValue, getLocalPoint, getWorldPoint, TIME_STEP_S, type Vector } from '@/physics';

import type { SimulationState } from '../simulationState';
import { WORLD_BOUNDS } from './playground';
import { addSpin, applyCarryingForce, measureRotation } from './rigidMotion';

/** Pulls `localPoint`, in the torso's coordinates, towards the world point `target`. */
export type Grab = { readonly localPoint: Vector; target: Vector };

/** Speed per meter of distance to the target, 1/s. */
const FOLLOW_RATE = 16;
const WALL_CLEARANCE_M = 0.6;
/** The robot hangs from this far above the held point, so one held by its torso stays upright. */
const PIVOT_OFFSET_M = 0.25;
/** 1/s */
const SWING_DAMPING = 3.5;

export function createGrab({ robot }: SimulationState, point: Vector): Grab {
  return { localPoint: getLocalPoint(robot.torso, point), target: point };
}

export function clampBetweenWalls(x: number): number {
  return clampValue(x, WORLD_BOUNDS.minX + WALL_CLEARANCE_M, WORLD_BOUNDS.maxX - WALL_CLEARANCE_M);
}

/** A damped physical pendulum: α = (r × F) / (I + m r²) − c ω. */
function applySwing(state: SimulationState, { localPoint }: Grab, force: Vector): void {
  const { robot, centerOfMass } = state;
  const pivot = getWorldPoint(robot.torso, { x: localPoint.x, y: localPoint.y + PIVOT_OFFSET_M });
  const armX = pivot.x - centerOfMass.x;
  const armY = pivot.y - centerOfMass.y;
  const { inertia, spin } = measureRotation(state);
  const pivotInertia = inertia + robot.massKg * (armX * armX + armY * armY);
  const torque = armX * force.y - armY * force.x;
  addSpin(state, TIME_STEP_S * (torque / pivotInertia - SWING_DAMPING * spin));
}

export function applyGrab(state: SimulationState, grab: Grab): void {
  const heldPoint = getWorldPoint(state.robot.torso, grab.localPoint);
  const force = applyCarryingForce(state, {
    x: FOLLOW_RATE * (clampBetweenWalls(grab.target.x) - heldPoint.x),
    y: FOLLOW_RATE * (grab.target.y - heldPoint.y),
  });
  if (state.airborneStepCount > 0) {
    applySwing(state, grab, force);
  }
}
