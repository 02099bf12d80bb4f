import { getItem } from '../arrays';
import {
  CENTIMETERS_PER_METER,
  listSupportPoints,
  type Position,
  type SupportPoint,
} from '../colliders';
import type { MotorRole } from '../partDef';
import { NO_PARENT, type Skeleton, type SkeletonBody } from '../skeleton';
import { computeArmGain } from './armRange';
import type { PostureChannel } from './posture';

type ChannelGain = [channel: PostureChannel, gain: number];

export type RigBody = {
  parentIndex: number;
  offset: Position;
  restAngleRad: number;
  /** True for a leg attached to the torso, which does not follow `torsoLean`. */
  isLegRoot: boolean;
  /** The joint value moves a slider up (m) and turns any other joint counterclockwise (rad). */
  isSlider: boolean;
  gains: ChannelGain[];
  /** Phase lag of a tentacle link in cycles; null for other bodies. */
  waveLag: number | null;
  supportPoints: SupportPoint[];
};

/** The plain data that `computePose` needs from a skeleton. */
export type Rig = { bodies: RigBody[]; leanPivot: Position };

const MAX_HIP_FLEXION_RAD = 0.7;
const MAX_TENTACLE_LEG_CURL_RAD = 0.16;
const WAVE_LAG_PER_LINK = 0.13;
/** A wrist or one link of a tentacle takes this share of a gesture, because the links add up. */
const ARM_LINK_BEND_FRACTION = 0.25;
const TENTACLE_LINK_SWAY_FRACTION = 0.3;

/** Returns `body` and its ancestors within the same part, ending at the one on the socket. */
function listChain(skeleton: Skeleton, body: SkeletonBody): SkeletonBody[] {
  const parent = skeleton.bodies[body.parentIndex];
  return parent?.partIndex === body.partIndex ? [body, ...listChain(skeleton, parent)] : [body];
}

function listLegGains(skeleton: Skeleton, body: SkeletonBody, role: MotorRole): ChannelGain[] {
  const motors = listChain(skeleton, body).filter((link) => link.definition.joint.type === 'motor');
  const hip = getItem(motors, motors.length - 1);
  // A leg folds further in the direction in which it rests.
  const direction = Math.sign(hip.restAngleRad) || (hip.isMirrored ? -1 : 1);
  const flexionByRole: Partial<Record<MotorRole, number>> = {
    hip: MAX_HIP_FLEXION_RAD,
    knee: -2 * MAX_HIP_FLEXION_RAD,
    ankle: MAX_HIP_FLEXION_RAD,
    tentacle: MAX_TENTACLE_LEG_CURL_RAD,
  };
  const gain = direction * (flexionByRole[role] ?? 0);
  return [
    ['crouch', gain],
    [hip.offset.x < 0 ? 'leftLegLift' : 'rightLegLift', gain],
  ];
}

function listArmGains(isLeftArm: boolean, role: MotorRole, armGain: number): ChannelGain[] {
  const raise = isLeftArm ? 'leftArmRaise' : 'rightArmRaise';
  const bend = isLeftArm ? 'leftArmBend' : 'rightArmBend';
  const gain = isLeftArm ? -armGain : armGain;
  switch (role) {
    case 'shoulder':
      return [[raise, gain]];
    case 'elbow':
      return [[bend, gain]];
    default:
      return [[bend, ARM_LINK_BEND_FRACTION * gain]];
  }
}

function listMotorGains(skeleton: Skeleton, body: SkeletonBody, role: MotorRole): ChannelGain[] {
  const { slot } = getItem(skeleton.parts, body.partIndex);
  if (slot === 'legs') {
    return listLegGains(skeleton, body, role);
  }
  if (slot === 'armL' || slot === 'armR') {
    // The first link of a tentacle serves as its shoulder.
    const armRole = body.definition.parent === undefined ? 'shoulder' : role;
    return listArmGains(slot === 'armL', armRole, computeArmGain(skeleton, body.partIndex));
  }
  switch (role) {
    case 'neck':
      return [['headTilt', -1]];
    case 'wing':
      return [['wingLift', body.offset.x < 0 ? -1 : 1]];
    case 'tentacle':
      return [['sway', -TENTACLE_LINK_SWAY_FRACTION]];
    default:
      return [['sway', -1]];
  }
}

/** Cancels the rotation of the motors above `body`, so that a held object stays upright. */
function listUprightGains(skeleton: Skeleton, body: SkeletonBody): ChannelGain[] {
  return listChain(skeleton, body).flatMap((ancestor) => {
    const { joint } = ancestor.definition;
    const gains = joint.type === 'motor' ? listMotorGains(skeleton, ancestor, joint.role) : [];
    return gains.map(([channel, gain]): ChannelGain => [channel, -gain]);
  });
}

function listGains(skeleton: Skeleton, body: SkeletonBody): ChannelGain[] {
  const { joint } = body.definition;
  switch (joint.type) {
    case 'fixed':
      return [];
    case 'spring':
      return [['sway', -1], ...listUprightGains(skeleton, body)];
    case 'slider':
      return [['crouch', joint.travel / CENTIMETERS_PER_METER]];
    case 'wheel': {
      const radiiM = body.colliders
        .flatMap(listSupportPoints)
        .map(({ x, y, radiusM }) => Math.hypot(x, y) + radiusM);
      return [['offsetX', -1 / Math.max(...radiiM)]];
    }
    case 'motor':
      return listMotorGains(skeleton, body, joint.role);
  }
}

export function buildRig(skeleton: Skeleton): Rig {
  const bodies = skeleton.bodies.map((body, bodyIndex): RigBody => {
    const { joint, parent } = body.definition;
    const { slot } = getItem(skeleton.parts, body.partIndex);
    const isTentacle = joint.type === 'motor' && joint.role === 'tentacle';
    return {
      parentIndex: body.parentIndex,
      offset: body.offset,
      restAngleRad: body.restAngleRad,
      isLegRoot: slot === 'legs' && parent === undefined && body.parentIndex !== NO_PARENT,
      isSlider: joint.type === 'slider',
      gains: listGains(skeleton, body),
      waveLag: isTentacle ? bodyIndex * WAVE_LAG_PER_LINK : null,
      supportPoints: body.colliders.flatMap(listSupportPoints),
    };
  });
  return { bodies, leanPivot: skeleton.sockets.legs?.offset ?? { x: 0, y: 0 } };
}
