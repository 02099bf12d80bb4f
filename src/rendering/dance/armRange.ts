import { CENTIMETERS_PER_METER } from '@/domain/colliders';

import { computeMountedPose } from '../poses/computePose';
import { getBodyTransform } from '../poses/pose';
import type { Posture } from '../poses/posture';
import type { RobotArt } from '../robot/robotArt';
import { computeArtBounds } from '../robot/robotBounds';
import { MAX_ARM_RAISE_RAD } from './moves/danceMove';

/** The gain with which each arm's highest gesture ends beside the face, not in front of it. */
export type ArmRanges = { left: number; right: number };

/** The angle at the shoulder, from straight down to the center of the arm. */
const MAX_ARM_ANGLE_RAD = 2.5;
const MIN_RANGE = 0.3;

function measureArmRange({ rig, bodies }: RobotArt, slot: 'armL' | 'armR'): number {
  const armBodies = bodies.filter((body) => body.slot === slot);
  if (armBodies.length === 0) {
    return 1;
  }
  const pose = computeMountedPose(rig, {});
  const shoulder = getBodyTransform(pose, Math.min(...armBodies.map((body) => body.bodyIndex)));
  const { left, top, right, bottom } = computeArtBounds(armBodies, pose);
  const restAngleRad = Math.atan2(
    Math.abs((left + right) / 2 - shoulder.x * CENTIMETERS_PER_METER),
    (top + bottom) / 2 + shoulder.y * CENTIMETERS_PER_METER,
  );
  return Math.max(MIN_RANGE, (MAX_ARM_ANGLE_RAD - restAngleRad) / MAX_ARM_RAISE_RAD);
}

export function measureArmRanges(art: RobotArt): ArmRanges {
  return { left: measureArmRange(art, 'armL'), right: measureArmRange(art, 'armR') };
}

export function applyArmRanges(posture: Posture, { left, right }: ArmRanges): Posture {
  'worklet';
  return {
    ...posture,
    leftArmRaise: left * (posture.leftArmRaise ?? 0),
    leftArmBend: left * (posture.leftArmBend ?? 0),
    rightArmRaise: right * (posture.rightArmRaise ?? 0),
    rightArmBend: right * (posture.rightArmBend ?? 0),
  };
}
