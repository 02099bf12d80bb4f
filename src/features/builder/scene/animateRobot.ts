import { computePose } from '@/domain/poses/computePose';
import type { Pose } from '@/domain/poses/pose';
import type { PostureChannel } from '@/domain/poses/posture';
import type { Point } from '@/domain/shapes';
import type { ArtState } from '@/rendering/drawing/artState';
import { computeSmoothRamp } from '@/rendering/landscape/curves';
import {
  computeIdleArtState,
  computeIdlePosture,
  computeOscillation,
} from '@/rendering/poses/idleAnimation';

import { subtractPoints } from './geometry';
import { sampleReaction, type Reaction } from './reactions';
import { getMarkerPoint, type RobotModel } from './robotModel';

type AnimationInput = {
  timeS: number;
  reaction: Reaction | null;
  progress: number;
  /** The scene point (cm) that the robot looks at. */
  gazeTarget: Point | null;
};

export type RobotFrame = { pose: Pose; artState: ArtState; heightScale: number };

const REACTION_CHANNELS: readonly PostureChannel[] = [
  'offsetX',
  'torsoLean',
  'headTilt',
  'leftArmRaise',
  'leftArmBend',
  'rightArmRaise',
  'rightArmBend',
  'crouch',
  'leftLegLift',
  'rightLegLift',
  'wingLift',
  'sway',
];
/** Fractions of the progress over which a reaction blends in and out. */
const BLEND_IN_FRACTION = 0.16;
const BLEND_OUT_FRACTION = 0.24;
const MAX_SQUASH = 0.07;
const HOVER_AMPLITUDE_FRACTION = 0.04;
const HOVER_PERIOD_S = 2.4;
/** Every reaction also runs the mechanisms: this long at full power, and in this much air. */
const REACTION_MOTOR_TIME_S = 1.2;
const REACTION_WIND_DISTANCE_M = 5;
/** The pupils reach the edge of the eye for a target at this distance. */
const FULL_GAZE_DISTANCE_CM = 40;
const GAZE_HEAD_TILT_RAD = 0.14;

function computeGaze(model: RobotModel, target: Point): Point {
  'worklet';
  const offset = subtractPoints(target, getMarkerPoint(model, 'head', model.restPose));
  const distanceCm = Math.max(FULL_GAZE_DISTANCE_CM, Math.hypot(offset[0], offset[1]));
  return [offset[0] / distanceCm, offset[1] / distanceCm];
}

/** Adds the reaction and the gaze to the idle animation. */
export function animateRobot(model: RobotModel, input: AnimationInput): RobotFrame {
  'worklet';
  const { timeS, reaction, progress, gazeTarget } = input;
  const sample = reaction ? sampleReaction(reaction, progress) : {};
  const weight =
    computeSmoothRamp(progress, 0, BLEND_IN_FRACTION) *
    computeSmoothRamp(1 - progress, 0, BLEND_OUT_FRACTION);

  const posture = computeIdlePosture(timeS);
  for (const channel of REACTION_CHANNELS) {
    posture[channel] = (posture[channel] ?? 0) + weight * (sample[channel] ?? 0);
  }
  const hoverScale = 1 + HOVER_AMPLITUDE_FRACTION * computeOscillation(timeS, HOVER_PERIOD_S);
  const heightM = model.hoverHeightM * hoverScale + weight * (sample.jumpHeight ?? 0);
  posture.jumpHeight = Math.max(0, heightM);

  const artState = computeIdleArtState(timeS);
  artState.motor += REACTION_MOTOR_TIME_S * computeSmoothRamp(progress, 0, 1);
  artState.wind += REACTION_WIND_DISTANCE_M * computeSmoothRamp(progress, 0, 1);
  artState.travel = posture.offsetX ?? 0;
  artState.thrustLevel = weight * (sample.thrustLevel ?? 0);
  artState.eyeOpenness *= 1 - weight * (sample.squint ?? 0);

  if (gazeTarget) {
    const gaze = computeGaze(model, gazeTarget);
    artState.gazeX = gaze[0];
    artState.gazeY = gaze[1];
    posture.headTilt = GAZE_HEAD_TILT_RAD * gaze[0];
  }

  const heightScale = 1 - MAX_SQUASH * weight * (sample.squash ?? 0);
  return { pose: computePose(model.rig, posture), artState, heightScale };
}
