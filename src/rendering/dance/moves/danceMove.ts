import { MAX_ARM_RAISE_RAD } from '@/domain/poses/armRange';

import type { DancePosture } from '../dancePosture';

export const BEATS_PER_MOVE = 8;

export type DanceMove = {
  /** Repeated for `BEATS_PER_MOVE`. The robot arrives at each keyframe exactly on its beat. */
  keyframes: DancePosture[];
  beatsPerKeyframe: 0.5 | 1 | 2;
  /** The part of each interval for which a keyframe is held: 0 is fluid and 0.6 is abrupt. */
  holdFraction: number;
  /** From 0 to 1: how far the robot sinks after each beat. */
  dipDepth: number;
  /** Height of the hop that lands on each beat. */
  hopHeightM: number;
};

/** Radians at the shoulder and at the elbow. */
const ARM_ANGLES = {
  down: { raise: 0, bend: 0 },
  low: { raise: 0.55, bend: 0.1 },
  out: { raise: 1.2, bend: 0 },
  high: { raise: MAX_ARM_RAISE_RAD, bend: 0 },
  overhead: { raise: 1.8, bend: 0.7 },
  flexed: { raise: 1.05, bend: 1.35 },
  dangling: { raise: 1.25, bend: -1.6 },
  shrug: { raise: 0.25, bend: 1.5 },
  hip: { raise: 0.65, bend: -1.9 },
  chest: { raise: 0.1, bend: -2.2 },
  folded: { raise: 1.35, bend: -2.6 },
  across: { raise: -0.5, bend: -0.6 },
};

type ArmPosition = keyof typeof ARM_ANGLES;

export function poseArms(left: ArmPosition, right: ArmPosition = left): DancePosture {
  return {
    leftArmRaise: ARM_ANGLES[left].raise,
    leftArmBend: ARM_ANGLES[left].bend,
    rightArmRaise: ARM_ANGLES[right].raise,
    rightArmBend: ARM_ANGLES[right].bend,
  };
}

/** Returns the same gesture towards the other side. The robot keeps facing the same way. */
export function swapSides(posture: DancePosture): DancePosture {
  return {
    ...posture,
    offsetX: -(posture.offsetX ?? 0),
    bodyTilt: -(posture.bodyTilt ?? 0),
    torsoLean: -(posture.torsoLean ?? 0),
    headTilt: -(posture.headTilt ?? 0),
    leftArmRaise: posture.rightArmRaise,
    leftArmBend: posture.rightArmBend,
    rightArmRaise: posture.leftArmRaise,
    rightArmBend: posture.leftArmBend,
    leftLegLift: posture.rightLegLift,
    rightLegLift: posture.leftLegLift,
  };
}

export function repeatOnOtherSide(keyframes: DancePosture[]): DancePosture[] {
  return [...keyframes, ...keyframes.map(swapSides)];
}

export function repeatFacingLeft(keyframes: DancePosture[]): DancePosture[] {
  const turnedKeyframes = keyframes.map((keyframe) => ({
    ...keyframe,
    offsetX: -(keyframe.offsetX ?? 0),
    mirroring: 1,
  }));
  return [...keyframes, ...turnedKeyframes];
}

/**
 * Precedes and follows a jump. The floor clips its negative height, so the robot leaves and meets
 * the floor at speed, partway between two keyframes.
 */
export const DEEP_CROUCH: DancePosture = { crouch: 0.9, stretch: -0.13, jumpHeight: -0.12 };
