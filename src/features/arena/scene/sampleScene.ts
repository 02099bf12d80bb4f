import { STATIC_ART_STATE, type ArtState } from '@/rendering/drawing/artState';
import { computeSmoothRamp } from '@/rendering/landscape/curves';
import { computePose } from '@/rendering/poses/computePose';
import {
  computeEyeOpenness,
  computeIdleArtState,
  computeIdlePosture,
  computeOscillation,
} from '@/rendering/poses/idleAnimation';
import type { Pose } from '@/rendering/poses/pose';

import { sampleCameraPath } from '../playback/cameraPath';
import { computeRunPose, getRestTimeS } from '../playback/robotMotion';
import type { Playback } from '../playback/timeline';
import { sampleTrack } from '../playback/tracks';
import type { ArenaScene } from './arenaScene';
import type { CameraTarget } from './camera';

/** The state of the robot, the wind and the camera at one time. */
export type SceneSample = {
  pose: Pose;
  artState: ArtState;
  cameraTarget: CameraTarget;
  downwashLevel: number;
  tippedLevel: number;
};

const EYE_ROLL_PERIOD_S = 0.8;

function sampleIdleScene(scene: ArenaScene, timeS: number): SceneSample {
  'worklet';
  const ambientTimeS = scene.isMotionReduced ? 0 : timeS;
  return {
    pose: computePose(scene.robot.rig, computeIdlePosture(ambientTimeS)),
    artState: {
      ...computeIdleArtState(ambientTimeS),
      wind: scene.meanWindSpeedMps * ambientTimeS,
      eyeOpenness: computeEyeOpenness(timeS),
    },
    cameraTarget: scene.framing.startTarget,
    downwashLevel: 0,
    tippedLevel: 0,
  };
}

function samplePlayback(scene: ArenaScene, playback: Playback, timeS: number): SceneSample {
  'worklet';
  const { timeline, startTimeS } = playback;
  const { motion } = timeline;
  const elapsedS = Math.max(0, timeS - startTimeS);
  // Under Reduce Motion, animation time passes only from the start until the robot rests.
  const restTimeS = getRestTimeS(motion);
  const runTimeS = scene.isMotionReduced ? Math.min(elapsedS, restTimeS) : elapsedS;
  const ambientTimeS = scene.isMotionReduced ? runTimeS : timeS;

  const isHovering = motion.ending.type === 'loop' && motion.ending.isHovering;
  const poweredTimeS = isHovering ? runTimeS : Math.min(runTimeS, motion.durationS);
  const power = isHovering ? 1 : computeSmoothRamp(runTimeS, restTimeS, motion.durationS);
  const tippedLevel = sampleTrack(timeline.tippedLevel, runTimeS);
  const eyeRollX = computeOscillation(runTimeS + EYE_ROLL_PERIOD_S / 4, EYE_ROLL_PERIOD_S);
  return {
    pose: computeRunPose(scene.robot.rig, motion, runTimeS, ambientTimeS),
    artState: {
      time: ambientTimeS,
      travel: sampleTrack(timeline.travelM, runTimeS),
      wind: scene.meanWindSpeedMps * ambientTimeS + sampleTrack(timeline.gustOffsetM, runTimeS),
      motor: computeIdleArtState(ambientTimeS - poweredTimeS).motor + poweredTimeS,
      thrustLevel: power * sampleTrack(timeline.thrustLevel, runTimeS),
      eyeOpenness: computeEyeOpenness(timeS),
      gazeX: (1 - tippedLevel) * STATIC_ART_STATE.gazeX + tippedLevel * eyeRollX,
      gazeY: tippedLevel * computeOscillation(runTimeS, EYE_ROLL_PERIOD_S),
    },
    cameraTarget: sampleCameraPath(timeline.cameraPath, elapsedS),
    downwashLevel: power * sampleTrack(timeline.downwashLevel, runTimeS),
    tippedLevel,
  };
}

/** A pure function of `timeS`, the scene's clock. Without a `playback` the robot waits at the start. */
export function sampleScene(
  scene: ArenaScene,
  playback: Playback | null,
  timeS: number,
): SceneSample {
  'worklet';
  return playback ? samplePlayback(scene, playback, timeS) : sampleIdleScene(scene, timeS);
}
