// Drives one body's rotation against the world:  ω = motorSpeed, with |λ| ≤ maxMotorTorque × h.
import type { Body } from './body';
import { clampValue } from './math';

export type AngularMotorDef = { readonly body: Body; readonly maxMotorTorque?: number };

export type AngularMotor = {
  readonly body: Body;
  /** rad/s */
  motorSpeed: number;
  /** N·m; 0 disables the motor. */
  maxMotorTorque: number;
  impulse: number;
};

export function createAngularMotor({ body, maxMotorTorque = 0 }: AngularMotorDef): AngularMotor {
  return { body, motorSpeed: 0, maxMotorTorque, impulse: 0 };
}

export function prepareAngularMotors(motors: readonly AngularMotor[], subStepRatio: number): void {
  for (const motor of motors) motor.impulse *= subStepRatio;
}

export function warmStartAngularMotors(motors: readonly AngularMotor[]): void {
  for (const { body, impulse } of motors) body.angularVelocity += body.inverseInertia * impulse;
}

export function solveAngularMotors(motors: readonly AngularMotor[], subStepS: number): void {
  for (const motor of motors) {
    const { body, impulse } = motor;
    const maxImpulse = motor.maxMotorTorque * subStepS;
    const requiredImpulse = impulse + body.inertia * (motor.motorSpeed - body.angularVelocity);
    motor.impulse = clampValue(requiredImpulse, -maxImpulse, maxImpulse);
    body.angularVelocity += body.inverseInertia * (motor.impulse - impulse);
  }
}
