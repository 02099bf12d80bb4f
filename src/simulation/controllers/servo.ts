import { clamp, getJointAngle, STEPS_PER_SECOND } from '@/physics';

import { getMotor, type Link, type Motor } from '../assembly/link';

/** Motor speed per radian of error, 1/s. */
const POSITION_GAIN = 20;
const MAX_SPEED_RAD_PER_S = 30;

/** A motor that tracks an angle, relative to the joint's rest angle. */
export type Servo = Motor & { previousTarget: number };

export function createServo(link: Link): Servo {
  return { ...getMotor(link), previousTarget: 0 };
}

/**
 * speed = d(target)/dt + gain × (target − parentAngle − angle). A nonzero `parentAngle` makes
 * `target` an angle in the world frame.
 */
export function setServoTarget(
  servo: Servo,
  target: number,
  torqueFactor = 1,
  parentAngle = 0,
): void {
  const { joint, previousTarget } = servo;
  const feedForwardSpeed = (target - previousTarget) * STEPS_PER_SECOND;
  const error = previousTarget - parentAngle - getJointAngle(joint);
  const speed = feedForwardSpeed + POSITION_GAIN * error;
  joint.motorSpeed = clamp(speed, -MAX_SPEED_RAD_PER_S, MAX_SPEED_RAD_PER_S);
  joint.maxMotorTorque = servo.ratedTorque * torqueFactor;
  servo.previousTarget = target;
}
