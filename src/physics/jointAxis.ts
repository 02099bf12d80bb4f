import { clampValue } from './math';
import type { Softness } from './softness';

/** rad for a revolute joint, m for a prismatic joint. Equal bounds lock the joint. */
type JointLimits = { readonly lower: number; readonly upper: number };

/** N·m/rad and N·m·s/rad, or N/m and N·s/m. The spring rests at the pose at creation. */
type JointSpring = { readonly stiffness: number; readonly damping: number };

export type JointAxisDef = { readonly limits?: JointLimits; readonly spring?: JointSpring };

/**
 * The one coordinate q that a joint leaves free, with its motor, spring and limits. It is an
 * angle or a translation; the equations are the same. Impulses are per sub-step.
 */
export type JointAxis = {
  position: number;
  /** Effective mass along q while the joint's other two constraints hold. */
  mass: number;
  targetSpeed: number;
  motorImpulse: number;
  maxMotorImpulse: number;
  springImpulse: number;
  /** Positive at the lower limit, negative at the upper limit. */
  limitImpulse: number;
  readonly lowerLimit: number;
  readonly upperLimit: number;
  readonly spring: JointSpring | undefined;
};

export function createJointAxis({ limits, spring }: JointAxisDef): JointAxis {
  if (limits && limits.lower > limits.upper) {
    throw new RangeError(`limits.lower ${limits.lower} exceeds limits.upper ${limits.upper}`);
  }
  return {
    motorImpulse: 0,
    limitImpulse: 0,
    position: 0,
    mass: 0,
    targetSpeed: 0,
    maxMotorImpulse: 0,
    springImpulse: 0,
    lowerLimit: limits?.lower ?? -Infinity,
    upperLimit: limits?.upper ?? Infinity,
    spring,
  };
}

/** Sets the motor for a step. `subStepRatio` is the new sub-step duration over the previous one. */
export function prepareJointAxis(
  axis: JointAxis,
  targetSpeed: number,
  maxMotorImpulse: number,
  subStepRatio: number,
): void {
  axis.targetSpeed = targetSpeed;
  axis.maxMotorImpulse = maxMotorImpulse;
  axis.motorImpulse *= subStepRatio;
  axis.springImpulse *= subStepRatio;
  axis.limitImpulse *= subStepRatio;
}

/** The axis may reach a limit within the sub-step. A violation is removed by biasFactor only. */
function computeLimitImpulse(
  axis: JointAxis,
  speed: number,
  subStepS: number,
  softness: Softness,
): number {
  let minSpeed = (axis.lowerLimit - axis.position) / subStepS;
  let maxSpeed = (axis.upperLimit - axis.position) / subStepS;
  if (minSpeed > 0) minSpeed *= softness.biasFactor;
  if (maxSpeed < 0) maxSpeed *= softness.biasFactor;
  return softness.impulseScale * axis.mass * (clampValue(speed, minSpeed, maxSpeed) - speed);
}

/**
 * Returns the impulse to add along the axis, given its current speed q̇. The limits come last, so
 * they override the spring and the motor.
 */
export function solveJointAxis(
  axis: JointAxis,
  initialSpeed: number,
  subStepS: number,
  softness: Softness,
): number {
  const { mass, position, spring, motorImpulse, maxMotorImpulse, limitImpulse } = axis;
  let speed = initialSpeed;

  // Spring, by implicit Euler: λ = −h (k (q + h q̇) + c q̇). It looks one sub-step ahead, so the
  // unbiased relax pass, which runs after q has advanced, leaves it as it is.
  if (spring !== undefined && softness.biasFactor > 0) {
    const gain = subStepS * (spring.damping + subStepS * spring.stiffness);
    const residual = axis.springImpulse + subStepS * spring.stiffness * position + gain * speed;
    const speedChange = -residual / (mass + gain);
    axis.springImpulse += mass * speedChange;
    speed += speedChange;
  }

  // Motor: q̇ = targetSpeed, with |λ| ≤ maxMotorImpulse.
  let nextMotorImpulse = motorImpulse + mass * (axis.targetSpeed - speed);
  if (nextMotorImpulse > maxMotorImpulse) nextMotorImpulse = maxMotorImpulse;
  else if (nextMotorImpulse < -maxMotorImpulse) nextMotorImpulse = -maxMotorImpulse;
  axis.motorImpulse = nextMotorImpulse;

  // Limits: lower ≤ q + h q̇ ≤ upper.
  const unlimitedSpeed = speed + (nextMotorImpulse - motorImpulse - limitImpulse) / mass;
  const unlimitedImpulse = mass * (unlimitedSpeed - initialSpeed);
  const nextPosition = position + subStepS * unlimitedSpeed;
  const isWithinLimits = nextPosition > axis.lowerLimit && nextPosition < axis.upperLimit;
  if (isWithinLimits && limitImpulse === 0) return unlimitedImpulse;
  axis.limitImpulse = computeLimitImpulse(axis, unlimitedSpeed, subStepS, softness);
  return unlimitedImpulse + axis.limitImpulse;
}
