import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { clampValue } from '@/physics';
import type { Bounds } from '@/rendering/bounds';
import { computeMaxLeadCm, type CameraTarget } from '@/rendering/landscape/camera';
import { computeSmoothRamp } from '@/rendering/landscape/curves';
import { computeArtBounds } from '@/rendering/robot/robotBounds';
import {
  getGroundHeight,
  getTerrainSegment,
  type TerrainProfile,
} from '@/simulation/environment/terrainProfile';
import type { ArenaRun } from '@/simulation/runArenaTest';
import type { Task } from '@/simulation/task';

import type { ArenaScene } from '../scene/arenaScene';
import { computeRunPose, type RobotMotion } from './robotMotion';
import {
  createStepTrack,
  createTrack,
  getWindow,
  sampleTrack,
  smoothValues,
  type Track,
} from './tracks';

export type CameraPath = Record<keyof CameraTarget, Track>;

const SAMPLES_PER_SECOND = 15;
/** Half of the smoothing window, in samples. */
const SMOOTHING_RADIUS = 6;
/** The offset between the view before the run and the path decays within this time. */
const START_BLEND_S = 1.8;
/** The path continues after the run, until the camera has centered the robot. */
const TAIL_DURATION_S = 1.5;
/** A moving robot needs a wider margin behind it than one at rest. */
const RUN_LEAD_FRACTION = 0.6;
/** The camera looks backwards when the robot loses more than this within the smoothing window. */
const MIN_REVERSE_DISTANCE_CM = 8;
/** The camera stops following the previous robot between these distances, in view widths. */
const MAX_SHARED_VIEW_DISTANCE = 0.8;
const MIN_SEPARATE_VIEW_DISTANCE = 1.3;

function listCenterXs(
  boundsList: readonly Bounds[],
  minWidthCm: number,
  durationS: number,
): number[] {
  const robotXs = boundsList.map(({ left, right }) => (left + right) / 2);
  const smoothedXs = smoothValues(robotXs, SMOOTHING_RADIUS);
  return robotXs.map((robotX, index) => {
    if (index + SMOOTHING_RADIUS >= durationS * SAMPLES_PER_SECOND) {
      return robotX;
    }
    const nearbyXs = getWindow(smoothedXs, index, SMOOTHING_RADIUS);
    const reverseDistanceCm = getItem(nearbyXs, 0) - getItem(nearbyXs, nearbyXs.length - 1);
    const direction = reverseDistanceCm > MIN_REVERSE_DISTANCE_CM ? -1 : 1;
    return (
      robotX +
      direction * RUN_LEAD_FRACTION * computeMaxLeadCm(minWidthCm, getItem(boundsList, index))
    );
  });
}

/** Moves each of `centerXs` towards the midpoint of the two robots, for as long as both fit. */
function includePreviousRun(
  centerXs: readonly number[],
  boundsList: readonly Bounds[],
  minWidthCm: number,
  { samples }: ArenaRun,
): number[] {
  const previousX = createStepTrack(samples.map(({ torsoX }) => torsoX * CENTIMETERS_PER_METER));
  return centerXs.map((centerX, index) => {
    const bounds = getItem(boundsList, index);
    const robotX = (bounds.left + bounds.right) / 2;
    const offsetCm = sampleTrack(previousX, index / SAMPLES_PER_SECOND) - robotX;
    const maxLeadCm = computeMaxLeadCm(minWidthCm, bounds);
    const sharedCenterX = robotX + clampValue(offsetCm / 2, -maxLeadCm, maxLeadCm);
    const weight = computeSmoothRamp(
      Math.abs(offsetCm) / minWidthCm,
      MIN_SEPARATE_VIEW_DISTANCE,
      MAX_SHARED_VIEW_DISTANCE,
    );
    return centerX + weight * (sharedCenterX - centerX);
  });
}

/** Ignores a gap, unless the robot is in it. */
function getGroundY(terrain: TerrainProfile, { left, right, bottom }: Bounds): number {
  const x = (left + right) / 2 / CENTIMETERS_PER_METER;
  const segment = getTerrainSegment(terrain, x);
  const heightM = segment.isGap
    ? getGroundHeight(terrain, segment.endX)
    : getGroundHeight(terrain, x);
  return Math.max(bottom, -heightM * CENTIMETERS_PER_METER);
}

/** Two passes of the moving average give a path with continuous velocity. */
function createSmoothTrack(values: readonly number[], startValue: number): Track {
  const smoothedValues = smoothValues(smoothValues(values, SMOOTHING_RADIUS), SMOOTHING_RADIUS);
  const startOffset = startValue - getItem(smoothedValues, 0);
  const blendedValues = smoothedValues.map(
    (value, index) =>
      value + startOffset * computeSmoothRamp(index / SAMPLES_PER_SECOND, START_BLEND_S, 0),
  );
  return createTrack(blendedValues, SAMPLES_PER_SECOND);
}

/** The whole run is known in advance, so the camera anticipates the robot instead of chasing it. */
export function* createCameraPathTask(
  { robot, framing }: ArenaScene,
  terrain: TerrainProfile,
  motion: RobotMotion,
  previousRun?: ArenaRun,
): Task<CameraPath> {
  const boundsList: Bounds[] = [];
  while (boundsList.length < (motion.durationS + TAIL_DURATION_S) * SAMPLES_PER_SECOND) {
    const pose = computeRunPose(robot.rig, motion, boundsList.length / SAMPLES_PER_SECOND);
    boundsList.push(computeArtBounds(robot.bodies, pose));
    yield;
  }

  const { startTarget, minWidthCm } = framing;
  const centerXs = listCenterXs(boundsList, minWidthCm, motion.durationS);
  const centerX = createSmoothTrack(
    previousRun ? includePreviousRun(centerXs, boundsList, minWidthCm, previousRun) : centerXs,
    startTarget.centerX,
  );
  yield;
  const groundYs = boundsList.map((bounds) => getGroundY(terrain, bounds));
  const groundY = createSmoothTrack(groundYs, startTarget.groundY);
  yield;
  // Following the highest nearby point keeps the view still while a robot hops.
  const topYs = boundsList.map(({ top }) => top);
  const peakYs = topYs.map((_, index) => Math.min(...getWindow(topYs, index, SMOOTHING_RADIUS)));
  return { centerX, groundY, robotTopY: createSmoothTrack(peakYs, startTarget.robotTopY) };
}

export function sampleCameraPath(path: CameraPath, runTimeS: number): CameraTarget {
  'worklet';
  return {
    centerX: sampleTrack(path.centerX, runTimeS),
    groundY: sampleTrack(path.groundY, runTimeS),
    robotTopY: sampleTrack(path.robotTopY, runTimeS),
  };
}
