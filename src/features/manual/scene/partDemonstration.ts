import type { PartDef } from '@/domain/partDef';
import { computeMountedPose, computePose } from '@/domain/poses/computePose';
import type { Pose } from '@/domain/poses/pose';
import type { Posture } from '@/domain/poses/posture';
import type { Rig } from '@/domain/poses/rig';
import type { ArtState } from '@/rendering/drawing/artState';
import { computeIdleArtState, computeOscillation } from '@/rendering/poses/idleAnimation';

/** How the part moves as a whole. Its joints and its own animations move in every case. */
export type PartMotion = 'march' | 'hop' | 'roll' | 'hover' | 'rock';

type DemonstrationFrame = { pose: Pose; heightCm: number; artState: ArtState };

/** Every period below divides this one, so the pose repeats after it. */
export const DEMONSTRATION_PERIOD_S = 2.4;
const STEP_PERIOD_S = 0.8;
const WAVE_PERIOD_S = 1.2;
const HOP_PERIOD_S = 1.2;
const HOP_HEIGHT_CM = 16;
const HOVER_HEIGHT_CM = 6;
const ROLL_DISTANCE_M = 0.2;
/** The mean wind speed of an arena. */
const WIND_SPEED_MPS = 3;

export function getPartMotion(part: PartDef): PartMotion {
  if (part.thrust > 0) {
    return 'hover';
  }
  if (part.slot !== 'legs') {
    return 'rock';
  }
  if (part.gait === 'hop') {
    return 'hop';
  }
  return part.bodies.some(({ joint }) => joint.type === 'wheel') ? 'roll' : 'march';
}

function computeJointPosture(timeS: number): Posture {
  'worklet';
  const swing = computeOscillation(timeS, DEMONSTRATION_PERIOD_S);
  return {
    headTilt: 0.1 * swing,
    rightArmRaise: 0.25 + 0.12 * swing,
    rightArmBend: 0.3 + 0.25 * computeOscillation(timeS - 0.25, DEMONSTRATION_PERIOD_S),
    wingLift: 0.28 * computeOscillation(timeS, STEP_PERIOD_S),
    sway: 0.12 * computeOscillation(timeS, WAVE_PERIOD_S),
    waveAmplitude: 0.2,
    wavePhase: timeS / WAVE_PERIOD_S,
  };
}

function computeMotionPosture(motion: PartMotion, timeS: number): Posture {
  'worklet';
  const swing = computeOscillation(timeS, DEMONSTRATION_PERIOD_S);
  switch (motion) {
    case 'march': {
      const step = 0.8 * computeOscillation(timeS, STEP_PERIOD_S);
      return { leftLegLift: Math.max(0, step), rightLegLift: Math.max(0, -step) };
    }
    case 'hop':
      return { crouch: 0.7 * Math.max(0, -computeOscillation(timeS, HOP_PERIOD_S)) };
    case 'roll':
      return { offsetX: ROLL_DISTANCE_M * swing };
    default:
      return { torsoLean: 0.05 * swing };
  }
}

function computeHeightCm(motion: PartMotion, timeS: number): number {
  'worklet';
  switch (motion) {
    case 'hop':
      return HOP_HEIGHT_CM * Math.max(0, computeOscillation(timeS, HOP_PERIOD_S));
    case 'hover':
      return HOVER_HEIGHT_CM * (1 + 0.5 * computeOscillation(timeS, WAVE_PERIOD_S));
    default:
      return 0;
  }
}

export function isGroundedMotion(motion: PartMotion): boolean {
  'worklet';
  return motion !== 'hover' && motion !== 'rock';
}

export function computeDemonstrationFrame(
  rig: Rig,
  motion: PartMotion,
  timeS: number,
): DemonstrationFrame {
  'worklet';
  const posture = { ...computeJointPosture(timeS), ...computeMotionPosture(motion, timeS) };
  return {
    pose: isGroundedMotion(motion) ? computePose(rig, posture) : computeMountedPose(rig, posture),
    heightCm: computeHeightCm(motion, timeS),
    artState: {
      ...computeIdleArtState(timeS),
      travel: posture.offsetX ?? 0,
      wind: WIND_SPEED_MPS * timeS,
      motor: timeS,
      thrustLevel: 1,
    },
  };
}
