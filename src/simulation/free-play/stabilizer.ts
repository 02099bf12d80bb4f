import { addAngularMotor, clampValue, cos, type AngularMotor } from '@/physics';

import { getTorsoTilt } from '../assembly/measureRobot';
import type { SimulationState } from '../simulationState';

/** A motor that turns the torso upright for an assisted landing, or rocks it for a wiggle. */
export type Stabilizer = {
  readonly motor: AngularMotor;
  /** Steps on the ground until the motor switches off. */
  remainingStepCount: number;
  remainingWiggleStepCount: number;
};

const LANDING_STEP_COUNT = 45;
/** Motor speed per radian of tilt, 1/s. */
const TILT_GAIN = 12;
const MAX_SPEED_RAD_PER_S = 7;
/** N·m for each kilogram of the robot. */
const TORQUE_PER_KG = 10;

const WIGGLE_PERIOD_STEPS = 24;
const WIGGLE_CYCLE_COUNT = 3;
const WIGGLE_SPEED_RAD_PER_S = 2.8;

export function createStabilizer({ world, robot }: SimulationState): Stabilizer {
  const motor = addAngularMotor(world, { body: robot.torso });
  return { motor, remainingStepCount: 0, remainingWiggleStepCount: 0 };
}

/** Keeps the robot upright until it has spent at least `stepCount` steps on the ground. */
export function engageStabilizer(stabilizer: Stabilizer, stepCount = LANDING_STEP_COUNT): void {
  stabilizer.remainingStepCount = Math.max(stabilizer.remainingStepCount, stepCount);
}

export function disengageStabilizer(stabilizer: Stabilizer): void {
  stabilizer.remainingStepCount = 0;
  stabilizer.remainingWiggleStepCount = 0;
}

/** Has no effect during a wiggle. */
export function startWiggle(stabilizer: Stabilizer): void {
  if (stabilizer.remainingWiggleStepCount === 0) {
    stabilizer.remainingWiggleStepCount = WIGGLE_CYCLE_COUNT * WIGGLE_PERIOD_STEPS;
    engageStabilizer(stabilizer);
  }
}

export function applyStabilizer(state: SimulationState, stabilizer: Stabilizer): void {
  const { motor, remainingStepCount, remainingWiggleStepCount } = stabilizer;
  motor.maxMotorTorque = remainingStepCount > 0 ? TORQUE_PER_KG * state.robot.massKg : 0;
  if (remainingWiggleStepCount > 0) {
    const phaseRad = (2 * Math.PI * remainingWiggleStepCount) / WIGGLE_PERIOD_STEPS;
    motor.motorSpeed = WIGGLE_SPEED_RAD_PER_S * cos(phaseRad);
    stabilizer.remainingWiggleStepCount -= 1;
  } else if (remainingStepCount > 0) {
    const speed = -TILT_GAIN * getTorsoTilt(state.robot);
    motor.motorSpeed = clampValue(speed, -MAX_SPEED_RAD_PER_S, MAX_SPEED_RAD_PER_S);
    stabilizer.remainingStepCount -= state.airborneStepCount === 0 ? 1 : 0;
  }
}
