import { getItem } from '@/domain/arrays';
import { computePose } from '@/domain/poses/computePose';
import { getBodyTransform, type Pose } from '@/domain/poses/pose';
import type { Posture } from '@/domain/poses/posture';
import type { Rig } from '@/domain/poses/rig';
import { STEPS_PER_SECOND } from '@/physics';
import { computeSmoothRamp } from '@/rendering/landscape/curves';
import { computeIdlePosture, computeOscillation } from '@/rendering/poses/idleAnimation';
import { interpolatePoses, transformPose } from '@/rendering/poses/poseGeometry';
import type { ArenaRun } from '@/simulation/runArenaTest';

import { planEnding, type Ending } from './planEnding';

export type RobotMotion = {
  /** The frames of a run, concatenated. */
  frameValues: Float32Array;
  frameLength: number;
  /** The time of the last frame. */
  durationS: number;
  ending: Ending;
};

/** Durations of the blends from the idle pose to the run, and from the run to standing. */
const START_BLEND_S = 0.2;
const END_BLEND_S = 0.45;

const HOVER_AMPLITUDE_M = 0.04;
const HOVER_PERIOD_S = 2.4;

const CELEBRATION_DURATION_S = 3.6;
const CELEBRATION_RAMP_S = 0.3;
const CELEBRATION_JUMP_PERIOD_S = 0.9;

export function createRobotMotion(rig: Rig, run: ArenaRun): RobotMotion {
  const frameLength = getItem(run.frames, 0).length;
  const frameValues = new Float32Array(run.frames.length * frameLength);
  run.frames.forEach((frame, index) => frameValues.set(frame, index * frameLength));
  const durationS = (run.frames.length - 1) / STEPS_PER_SECOND;
  return { frameValues, frameLength, durationS, ending: planEnding(rig, run) };
}

function getFrame({ frameValues, frameLength }: RobotMotion, stepIndex: number): Pose {
  'worklet';
  const offset = Math.min(stepIndex * frameLength, frameValues.length - frameLength);
  return Array.from(frameValues.subarray(offset, offset + frameLength));
}

function sampleFrames(rig: Rig, motion: RobotMotion, runTimeS: number): Pose {
  'worklet';
  const position = runTimeS * STEPS_PER_SECOND;
  const stepIndex = Math.floor(position);
  return interpolatePoses(
    rig,
    getFrame(motion, stepIndex),
    getFrame(motion, stepIndex + 1),
    position - stepIndex,
  );
}

/** Raises and waves both arms and jumps on the spot, then returns to `idlePosture`. */
function addCelebration(idlePosture: Posture, elapsedS: number): Posture {
  'worklet';
  const strength = computeSmoothRamp(
    Math.min(elapsedS, CELEBRATION_DURATION_S - elapsedS),
    0,
    CELEBRATION_RAMP_S,
  );
  const swing = computeOscillation(elapsedS, CELEBRATION_JUMP_PERIOD_S);
  return {
    ...idlePosture,
    jumpHeight: 0.1 * strength * Math.abs(swing),
    leftArmRaise: (idlePosture.leftArmRaise ?? 0) + strength * (1.9 + 0.3 * swing),
    rightArmRaise: (idlePosture.rightArmRaise ?? 0) + strength * (1.9 - 0.3 * swing),
  };
}

function computeEndingPose(rig: Rig, motion: RobotMotion, elapsedS: number): Pose {
  'worklet';
  const { ending, durationS } = motion;
  const finalPose = sampleFrames(rig, motion, durationS);
  if (ending.type === 'stand') {
    // The lean cancels the slope, so that the upper body stays upright.
    const idlePosture = { ...computeIdlePosture(elapsedS), torsoLean: ending.placement.angle };
    const posture = ending.isCelebrating
      ? addCelebration(idlePosture, elapsedS - END_BLEND_S)
      : idlePosture;
    const standingPose = transformPose(rig, computePose(rig, posture), ending.placement);
    return interpolatePoses(
      rig,
      finalPose,
      standingPose,
      computeSmoothRamp(elapsedS, 0, END_BLEND_S),
    );
  }

  // A triangle wave plays the end of the run backwards and forwards.
  const rewindS =
    ending.durationS - Math.abs((elapsedS % (2 * ending.durationS)) - ending.durationS);
  const loopPose = sampleFrames(rig, motion, durationS - rewindS);
  const finalTorso = getBodyTransform(finalPose, 0);
  const loopTorso = getBodyTransform(loopPose, 0);
  const hoverOffsetM = HOVER_AMPLITUDE_M * computeOscillation(elapsedS, HOVER_PERIOD_S);
  const y = ending.isHovering
    ? finalTorso.y - loopTorso.y + hoverOffsetM
    : finalTorso.y - loopTorso.y;
  return transformPose(rig, loopPose, { x: finalTorso.x - loopTorso.x, y, angle: 0 });
}

/** The time at which a robot has come to rest after `motion`. */
export function getRestTimeS(motion: RobotMotion): number {
  'worklet';
  return motion.durationS + END_BLEND_S;
}

/** `idleTimeS` is the phase of the idle animation from which the run starts. */
export function computeRunPose(
  rig: Rig,
  motion: RobotMotion,
  runTimeS: number,
  idleTimeS = 0,
): Pose {
  'worklet';
  if (runTimeS >= motion.durationS) {
    return computeEndingPose(rig, motion, runTimeS - motion.durationS);
  }
  const pose = sampleFrames(rig, motion, runTimeS);
  if (runTimeS >= START_BLEND_S) {
    return pose;
  }
  const idlePose = computePose(rig, computeIdlePosture(idleTimeS));
  return interpolatePoses(rig, idlePose, pose, computeSmoothRamp(runTimeS, 0, START_BLEND_S));
}
