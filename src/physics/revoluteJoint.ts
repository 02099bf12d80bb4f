// Locked:  C = (xB + rB) − (xA + rA) = 0,   Ċ = vB + ωB × rB − vA − ωA × rA
// Free:    q = θB − θA − referenceAngle,    q̇ = ωB − ωA
// r is the arm from a body's centre of mass to the anchor.
import { getLocalPoint } from './body';
import type { Joint, JointDef } from './joint';
import { createJointAxis, prepareJointAxis, solveJointAxis } from './jointAxis';
import type { Softness } from './softness';

export type RevoluteJointDef = JointDef & { readonly maxMotorTorque?: number };

export type RevoluteJoint = Joint & {
  /** N·m; 0 disables the motor. */
  maxMotorTorque: number;
  readonly referenceAngle: number;
  armAX: number;
  armAY: number;
  armBX: number;
  armBY: number;
  gapX: number;
  gapY: number;
  /** K⁻¹ k: the anchor impulse that cancels the anchor motion caused by a unit axis impulse. */
  reactionX: number;
  reactionY: number;
  impulseX: number;
  impulseY: number;
};

export function createRevoluteJoint(def: RevoluteJointDef): RevoluteJoint {
  const { bodyA, bodyB } = def;
  const localAnchorA = getLocalPoint(bodyA, def.anchor);
  const localAnchorB = getLocalPoint(bodyB, def.anchor);
  const joint = {
    bodyA,
    bodyB,
    axis: createJointAxis(def),
    impulseX: 0,
    impulseY: 0,
    motorSpeed: 0,
    maxMotorTorque: def.maxMotorTorque ?? 0,
    referenceAngle: bodyB.angle - bodyA.angle,
    localAnchorAX: localAnchorA.x,
    localAnchorAY: localAnchorA.y,
    localAnchorBX: localAnchorB.x,
    localAnchorBY: localAnchorB.y,
    armAX: 0,
    armAY: 0,
    armBX: 0,
    armBY: 0,
    gapX: 0,
    gapY: 0,
    mass11: 0,
    mass12: 0,
    mass22: 0,
    reactionX: 0,
    reactionY: 0,
  };
  linearizeRevoluteJoints([joint]);
  return joint;
}

/** Counter-clockwise rotation of bodyB relative to bodyA since creation, unwrapped, rad. */
export function getJointAngle(joint: RevoluteJoint): number {
  return joint.axis.position;
}

/** rad/s */
export function getJointAngularSpeed(joint: RevoluteJoint): number {
  return joint.bodyB.angularVelocity - joint.bodyA.angularVelocity;
}

/** Distance between the two bodies' anchors, m. */
export function getRevoluteJointGap({ gapX, gapY }: RevoluteJoint): number {
  return Math.sqrt(gapX * gapX + gapY * gapY);
}

export function prepareRevoluteJoints(
  joints: readonly RevoluteJoint[],
  subStepS: number,
  subStepRatio: number,
): void {
  for (const joint of joints) {
    prepareJointAxis(joint.axis, joint.motorSpeed, joint.maxMotorTorque * subStepS, subStepRatio);
    joint.impulseX *= subStepRatio;
    joint.impulseY *= subStepRatio;
  }
}

/** Caches the arms, errors and effective masses of the current pose. */
export function linearizeRevoluteJoints(joints: readonly RevoluteJoint[]): void {
  for (const joint of joints) {
    const { bodyA, bodyB, axis, localAnchorAX, localAnchorAY, localAnchorBX, localAnchorBY } =
      joint;
    const { cosine: cosineA, sine: sineA, inverseInertia: inverseInertiaA } = bodyA;
    const { cosine: cosineB, sine: sineB, inverseInertia: inverseInertiaB } = bodyB;
    const armAX = cosineA * localAnchorAX - sineA * localAnchorAY;
    const armAY = sineA * localAnchorAX + cosineA * localAnchorAY;
    const armBX = cosineB * localAnchorBX - sineB * localAnchorBY;
    const armBY = sineB * localAnchorBX + cosineB * localAnchorBY;
    joint.armAX = armAX;
    joint.armAY = armAY;
    joint.armBX = armBX;
    joint.armBY = armBY;
    joint.gapX = bodyB.x + armBX - bodyA.x - armAX;
    joint.gapY = bodyB.y + armBY - bodyA.y - armAY;
    axis.position = bodyB.angle - bodyA.angle - joint.referenceAngle;

    // J M⁻¹ Jᵀ = [K k; kᵀ k33], where rows 1 and 2 are the anchor and row 3 is the axis.
    const inverseMass = bodyA.inverseMass + bodyB.inverseMass;
    const weightedAX = inverseInertiaA * armAX;
    const weightedAY = inverseInertiaA * armAY;
    const weightedBX = inverseInertiaB * armBX;
    const weightedBY = inverseInertiaB * armBY;
    const k11 = inverseMass + weightedAY * armAY + weightedBY * armBY;
    const k22 = inverseMass + weightedAX * armAX + weightedBX * armBX;
    const k12 = -(weightedAX * armAY + weightedBX * armBY);
    const k13 = -(weightedAY + weightedBY);
    const k23 = weightedAX + weightedBX;
    const determinant = k11 * k22 - k12 * k12;
    const reactionX = (k22 * k13 - k12 * k23) / determinant;
    const reactionY = (k11 * k23 - k12 * k13) / determinant;
    joint.mass11 = k22 / determinant;
    joint.mass12 = -k12 / determinant;
    joint.mass22 = k11 / determinant;
    joint.reactionX = reactionX;
    joint.reactionY = reactionY;
    // The Schur complement k33 − kᵀ K⁻¹ k gives the inertia about the anchor.
    axis.mass = 1 / (inverseInertiaA + inverseInertiaB - k13 * reactionX - k23 * reactionY);
  }
}

export function warmStartRevoluteJoints(joints: readonly RevoluteJoint[]): void {
  for (const joint of joints) {
    const { bodyA, bodyB, axis, impulseX, impulseY } = joint;
    const inverseMassA = bodyA.inverseMass;
    const inverseMassB = bodyB.inverseMass;
    const axisImpulse = axis.motorImpulse + axis.springImpulse + axis.limitImpulse;
    const momentA = joint.armAX * impulseY - joint.armAY * impulseX + axisImpulse;
    const momentB = joint.armBX * impulseY - joint.armBY * impulseX + axisImpulse;
    bodyA.velocityX -= inverseMassA * impulseX;
    bodyA.velocityY -= inverseMassA * impulseY;
    bodyA.angularVelocity -= bodyA.inverseInertia * momentA;
    bodyB.velocityX += inverseMassB * impulseX;
    bodyB.velocityY += inverseMassB * impulseY;
    bodyB.angularVelocity += bodyB.inverseInertia * momentB;
  }
}

export function solveRevoluteJoints(
  joints: readonly RevoluteJoint[],
  subStepS: number,
  softness: Softness,
): void {
  const { biasFactor, impulseScale } = softness;
  const isSoft = impulseScale < 1;
  const biasRate = biasFactor / subStepS;
  for (const joint of joints) {
    const { bodyA, bodyB, armAX, armAY, armBX, armBY, mass12, impulseX, impulseY } = joint;
    const { velocityX: velocityAX, velocityY: velocityAY, angularVelocity: omegaA } = bodyA;
    const { velocityX: velocityBX, velocityY: velocityBY, angularVelocity: omegaB } = bodyB;
    const { inverseMass: inverseMassA, inverseInertia: inverseInertiaA } = bodyA;
    const { inverseMass: inverseMassB, inverseInertia: inverseInertiaB } = bodyB;

    // Anchor: Δλ = −impulseScale K⁻¹ (Ċ + biasRate C) − (1 − impulseScale) λ
    let deficitX = velocityAX - omegaA * armAY - velocityBX + omegaB * armBY;
    let deficitY = velocityAY + omegaA * armAX - velocityBY - omegaB * armBX;
    if (isSoft) {
      deficitX -= biasRate * joint.gapX;
      deficitY -= biasRate * joint.gapY;
    }
    let deltaX = joint.mass11 * deficitX + mass12 * deficitY;
    let deltaY = mass12 * deficitX + joint.mass22 * deficitY;
    if (isSoft) {
      deltaX = impulseScale * (impulseX + deltaX) - impulseX;
      deltaY = impulseScale * (impulseY + deltaY) - impulseY;
    }

    // Axis: solved at the speed that the anchor impulse leaves. Its reaction keeps C satisfied.
    const nextOmegaA = omegaA - inverseInertiaA * (armAX * deltaY - armAY * deltaX);
    const nextOmegaB = omegaB + inverseInertiaB * (armBX * deltaY - armBY * deltaX);
    const axisSpeed = nextOmegaB - nextOmegaA;
    const axisDelta = solveJointAxis(joint.axis, axisSpeed, subStepS, softness);
    deltaX -= joint.reactionX * axisDelta;
    deltaY -= joint.reactionY * axisDelta;

    joint.impulseX = impulseX + deltaX;
    joint.impulseY = impulseY + deltaY;
    bodyA.velocityX = velocityAX - inverseMassA * deltaX;
    bodyA.velocityY = velocityAY - inverseMassA * deltaY;
    bodyA.angularVelocity =
      omegaA - inverseInertiaA * (armAX * deltaY - armAY * deltaX + axisDelta);
    bodyB.velocityX = velocityBX + inverseMassB * deltaX;
    bodyB.velocityY = velocityBY + inverseMassB * deltaY;
    bodyB.angularVelocity =
      omegaB + inverseInertiaB * (armBX * deltaY - armBY * deltaX + axisDelta);
  }
}
