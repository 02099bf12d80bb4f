import { computePose } from '@/domain/poses/computePose';
import type { Pose } from '@/domain/poses/pose';
import type { Rig } from '@/domain/poses/rig';
import type { ArtState } from '@/rendering/drawing/artState';
import type { CameraTarget } from '@/rendering/landscape/camera';
import { computeSmoothRamp } from '@/rendering/landscape/curves';
import {
  computeEyeOpenness,
  computeIdleArtState,
  computeIdlePosture,
} from '@/rendering/poses/idleAnimation';
import { computeTippedGaze } from '@/rendering/robot/artDrivers';

import { sampleCameraPath } from '../playback/cameraPath';
import { computeRunPose, getRestTimeS } from '../playback/robotMotion';
import type { Playback, RobotTracks } from '../playback/timeline';
import { sampleTrack } from '../playback/tracks';
import type { ArenaScene } from './arenaScene';

type RobotSample = { pose: Pose; artState: ArtState; downwashLevel: number; tippedLevel: number };

/** The state of the robot, the wind and the camera at one time. */
export type SceneSample = RobotSample & { cameraTarget: CameraTarget };

function sampleIdleRobot(scene: ArenaScene, rig: Rig, timeS: number): RobotSample {
  'worklet';
  const ambientTimeS = scene.isMotionReduced ? 0 : timeS;
  return {
    pose: computePose(rig, computeIdlePosture(ambientTimeS)),
    artState: {
      ...computeIdleArtState(ambientTimeS),
      wind: scene.meanWindSpeedMps * ambientTimeS,
      eyeOpenness: computeEyeOpenness(timeS),
    },
    downwashLevel: 0,
    tippedLevel: 0,
  };
}

function samplePlayback(
  scene: ArenaScene,
  rig: Rig,
  playback: Playback<RobotTracks>,
  timeS: number,
): RobotSample {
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
  return {
    pose: computeRunPose(rig, motion, runTimeS, ambientTimeS),
    artState: {
      time: ambientTimeS,
      travel: sampleTrack(timeline.travelM, runTimeS),
      wind: scene.meanWindSpeedMps * ambientTimeS + sampleTrack(timeline.gustOffsetM, runTimeS),
      motor: computeIdleArtState(ambientTimeS - poweredTimeS).motor + poweredTimeS,
      thrustLevel: power * sampleTrack(timeline.thrustLevel, runTimeS),
      eyeOpenness: computeEyeOpenness(timeS),
      ...computeTippedGaze(tippedLevel, runTimeS),
    },
    downwashLevel: power * sampleTrack(timeline.downwashLevel, runTimeS),
    tippedLevel,
  };
}

/**
 * A pure function of `timeS`, the scene's clock. Without a `playback` the robot waits at the start.
 */
export function sampleRobot(
  scene: ArenaScene,
  rig: Rig,
  playback: Playback<RobotTracks> | null,
  timeS: number,
): RobotSample {
  'worklet';
  return playback
    ? samplePlayback(scene, rig, playback, timeS)
    : sampleIdleRobot(scene, rig, timeS);
}

export function sampleScene(
  scene: ArenaScene,
  playback: Playback | null,
  timeS: number,
): SceneSample {
  'worklet';
  const cameraTarget = playback
    ? sampleCameraPath(playback.timeline.cameraPath, timeS - playback.startTimeS)
    : scene.framing.startTarget;
  return { ...sampleRobot(scene, scene.robot.rig, playback, timeS), cameraTarget };
}
