import { getItem } from '@/domain/arrays';
import { computePose } from '@/domain/poses/computePose';
import { getBodyTransform, type BodyTransform } from '@/domain/poses/pose';
import type { Rig } from '@/domain/poses/rig';
import { STEPS_PER_SECOND } from '@/physics';
import { listPosedSupportPoints, transformPose } from '@/rendering/poses/poseGeometry';
import { ARENAS } from '@/simulation/environment/arenas';
import {
  getGroundHeight,
  getSegmentSlope,
  getTerrainSegment,
  type TerrainProfile,
} from '@/simulation/environment/terrainProfile';
import type { ArenaRun } from '@/simulation/runArenaTest';

/** How a robot moves after the last simulated step. No ending changes its distance. */
export type Ending =
  /** Stands at `placement`, the transform of a pose whose ground is y = 0. */
  | { type: 'stand'; placement: BodyTransform; isCelebrating: boolean }
  /** Repeats the limb motion of the last `durationS` about a fixed torso. */
  | { type: 'loop'; durationS: number; isHovering: boolean };

const MAX_STANDING_TILT_RAD = 0.6;
/** A robot that would have to rise further in order to stand is wedged against the terrain. */
const MAX_STANDING_RISE_M = 0.16;
const MAX_LOOP_DURATION_S = 1;
/** A loop omits any step in which the torso is turned further than this from its final angle. */
const MAX_LOOP_ROTATION_RAD = 0.2;

function findStandingPlacement(
  rig: Rig,
  terrain: TerrainProfile,
  torso: BodyTransform,
): BodyTransform | null {
  const angle = Math.atan(getSegmentSlope(getTerrainSegment(terrain, torso.x)));
  const pose = transformPose(rig, computePose(rig, { torsoLean: angle }), {
    x: torso.x,
    y: 0,
    angle,
  });
  const penetrationsM = listPosedSupportPoints(rig, pose).map(
    ({ x, y, radiusM }) => getGroundHeight(terrain, x) - (y - radiusM),
  );
  const y = Math.max(...penetrationsM);
  const riseM = getBodyTransform(pose, 0).y + y - torso.y;
  return riseM <= MAX_STANDING_RISE_M ? { x: torso.x, y, angle } : null;
}

function measureLoopDurationS({ frames }: ArenaRun, finalAngleRad: number): number {
  const lastRotatedIndex = frames.findLastIndex(
    (frame) => Math.abs(getBodyTransform(frame, 0).angle - finalAngleRad) > MAX_LOOP_ROTATION_RAD,
  );
  return Math.min(MAX_LOOP_DURATION_S, (frames.length - 1 - lastRotatedIndex) / STEPS_PER_SECOND);
}

export function planEnding(rig: Rig, run: ArenaRun): Ending {
  const torso = getBodyTransform(getItem(run.frames, run.frames.length - 1), 0);
  const { isAirborne, torsoTiltRad } = getItem(run.samples, run.samples.length - 1);
  const isHovering = run.outcome.flew && isAirborne;
  const canStand = !isHovering && Math.abs(torsoTiltRad) < MAX_STANDING_TILT_RAD;
  const placement =
    canStand && findStandingPlacement(rig, ARENAS[run.arenaId].environment.terrain, torso);
  return placement
    ? { type: 'stand', placement, isCelebrating: run.hasReachedFinish }
    : { type: 'loop', durationS: measureLoopDurationS(run, torso.angle), isHovering };
}
