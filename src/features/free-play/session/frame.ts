import type { Pose } from '@/domain/poses/pose';
import type { Rig } from '@/domain/poses/rig';
import { TIME_STEP_S } from '@/physics';
import type { ArtState } from '@/rendering/drawing/artState';
import type { CameraTarget } from '@/rendering/landscape/camera';
import type { DustPuff } from '@/rendering/landscape/effects/dust';
import { computeEyeOpenness, computeIdleArtState } from '@/rendering/poses/idleAnimation';
import { interpolatePoses } from '@/rendering/poses/poseGeometry';
import {
  approachLevel,
  computeDownwashLevel,
  computeTippedGaze,
  computeTravelM,
} from '@/rendering/robot/artDrivers';
import { WIND_SPEEDS_MPS } from '@/simulation/free-play/conditions';
import { hasFallen, type FreePlay } from '@/simulation/free-play/freePlay';
import type { Bounce } from '@/simulation/free-play/trampoline';
import { interpolateLinearly } from '@/simulation/interpolation';

import type { SceneryState } from '../scenery/sceneryState';

/** Everything that changes in the picture. It is shared with the UI thread, so it is immutable. */
export type Frame = Readonly<{
  timeS: number;
  pose: Pose;
  camera: CameraTarget;
  drivers: Drivers;
  dustPuffs: readonly DustPuff[];
  lastBounce: Bounce | null;
  scenery: SceneryState;
}>;

/** Levels are from 0 to 1, except `windLevel`, which is negative in a wind towards the left. */
export const INITIAL_DRIVERS = {
  travelM: 0,
  windDistanceM: 0,
  poweredTimeS: 0,
  windLevel: 0,
  thrustLevel: 0,
  downwashLevel: 0,
  fallenLevel: 0,
};

type Drivers = Readonly<typeof INITIAL_DRIVERS>;

export function advanceDrivers(drivers: Drivers, freePlay: FreePlay, pose: Pose): Drivers {
  const { robot, forces, environment, throttle, windSpeedMps } = freePlay.state;
  const weightN = robot.massKg * environment.gravityMps2;
  const downwashLevel = computeDownwashLevel(robot.skeleton, forces.thrustN, weightN);
  const power = forces.thrustN > 0 ? 1 : Math.abs(throttle);
  const windDirection = Math.sign(WIND_SPEEDS_MPS[freePlay.conditions.windId]);
  return {
    travelM: computeTravelM(robot.skeleton, pose),
    windDistanceM: drivers.windDistanceM + windSpeedMps * TIME_STEP_S,
    poweredTimeS: drivers.poweredTimeS + power * TIME_STEP_S,
    windLevel: approachLevel(drivers.windLevel, windDirection),
    thrustLevel: approachLevel(
      drivers.thrustLevel,
      forces.forwardThrustN === 0 ? downwashLevel : 1,
    ),
    downwashLevel: approachLevel(drivers.downwashLevel, downwashLevel),
    fallenLevel: approachLevel(drivers.fallenLevel, Number(hasFallen(freePlay))),
  };
}

/** Keeps motion even on a display whose frames do not coincide with the steps. */
export function interpolateFrames(rig: Rig, from: Frame, to: Frame, fraction: number): Frame {
  return {
    ...to,
    timeS: interpolateLinearly(from.timeS, to.timeS, fraction),
    pose: interpolatePoses(rig, from.pose, to.pose, fraction),
    camera: {
      centerX: interpolateLinearly(from.camera.centerX, to.camera.centerX, fraction),
      groundY: interpolateLinearly(from.camera.groundY, to.camera.groundY, fraction),
      robotTopY: interpolateLinearly(from.camera.robotTopY, to.camera.robotTopY, fraction),
    },
  };
}

/** Adds the robot's activity to its idle animation, which Reduce Motion limits to blinking. */
export function computeArtState({ timeS, drivers }: Frame, isMotionReduced: boolean): ArtState {
  'worklet';
  const idleState = computeIdleArtState(isMotionReduced ? 0 : timeS);
  return {
    time: idleState.time,
    travel: drivers.travelM,
    wind: idleState.wind + drivers.windDistanceM,
    motor: idleState.motor + drivers.poweredTimeS,
    thrustLevel: drivers.thrustLevel,
    eyeOpenness: computeEyeOpenness(timeS),
    ...computeTippedGaze(drivers.fallenLevel, idleState.time),
  };
}
