import type { PlacementSlot } from '@/domain/slots';
import { clampValue, getJointAngle, STEPS_PER_SECOND } from '@/physics';

import { getMotor, type Link, type Motor } from '../assembly/link';
import { getTorsoTilt } from '../assembly/measureRobot';
import type { SimulationState } from '../simulationState';

/** Motor speed per radian of error, 1/s. */
const POSITION_GAIN = 20;
const MAX_SPEED_RAD_PER_S = 30;
/** A fallen robot can kick, but it cannot prop itself up or throw itself along the ground. */
const FALLEN_LEG_TORQUE_FACTOR = 0.07;
const FALLEN_TORQUE_FACTOR = 0.02;

/** A motor that tracks an angle, relative to the joint's rest angle. */
export type Servo = Motor & { slot: PlacementSlot; previousTarget: number };

export function createServo(link: Link): Servo {
  return { ...getMotor(link), slot: link.slot, previousTarget: 0 };
}

export function getTorqueFactor(state: SimulationState, slot: PlacementSlot): number {
  const isLegMotor = slot === 'legs';
  if (state.hasLostBalance) {
    return isLegMotor ? FALLEN_LEG_TORQUE_FACTOR : FALLEN_TORQUE_FACTOR;
  }
  return isLegMotor ? state.legTorqueFactor : 1;
}

/** speed = d(target)/dt + gain × (target − parentAngleRad − angle) */
export function setServoTarget(
  state: SimulationState,
  servo: Servo,
  target: number,
  parentAngleRad = 0,
): void {
  const { joint, previousTarget } = servo;
  const feedForwardSpeed = (target - previousTarget) * STEPS_PER_SECOND;
  const error = previousTarget - parentAngleRad - getJointAngle(joint);
  const speed = feedForwardSpeed + POSITION_GAIN * error;
  joint.motorSpeed = clampValue(speed, -MAX_SPEED_RAD_PER_S, MAX_SPEED_RAD_PER_S);
  joint.maxMotorTorque = servo.ratedTorque * getTorqueFactor(state, servo.slot);
  servo.previousTarget = target;
}

/** Tracks `target` in the world frame. A fallen robot uses the torso's frame, so it kicks. */
export function setHipTarget(state: SimulationState, servo: Servo, target: number): void {
  setServoTarget(state, servo, target, state.hasLostBalance ? 0 : getTorsoTilt(state.robot));
}
