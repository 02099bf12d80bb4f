import type { ArenaId } from '@/domain/records';
import { buildSkeleton } from '@/domain/skeleton';
import type { PartPlacement } from '@/domain/slots';
import { clamp, STEPS_PER_SECOND } from '@/physics';
import type { DustPuff } from '@/rendering/landscape/effects/dust';
import { ARENAS } from '@/simulation/environment/arenas';
import { createArenaTestTask } from '@/simulation/runArenaTest';
import type { Task } from '@/simulation/task';

import type { ArenaScene } from '../scene/arenaScene';
import {
  listDownwashLevels,
  listGustOffsetsM,
  listThrustLevels,
  listTippedLevels,
  listTravelDistancesM,
} from './artTracks';
import { createCameraPathTask, type CameraPath } from './cameraPath';
import { listDustPuffs, listImpacts } from './contactEvents';
import { listCues, type Cue } from './cues';
import { createRobotMotion, type RobotMotion } from './robotMotion';
import { createTrack, type Track } from './tracks';

/** Everything that is shown or heard during a run, as plain data that is indexed by time. */
export type Timeline = {
  motion: RobotMotion;
  cameraPath: CameraPath;
  /** The fraction of the distance to the flag. */
  progress: Track;
  travelM: Track;
  gustOffsetM: Track;
  thrustLevel: Track;
  downwashLevel: Track;
  tippedLevel: Track;
  dustPuffs: DustPuff[];
  finishTimeS: number | null;
  cues: Cue[];
};

/** A timeline whose time 0 is `startTimeS` on the scene's clock. */
export type Playback = { timeline: Timeline; startTimeS: number };

/** Simulates a test and derives its timeline. `scene` must show `parts` in `arenaId`. */
export function* createTimelineTask(
  scene: ArenaScene,
  parts: readonly PartPlacement[],
  arenaId: ArenaId,
): Task<Timeline> {
  const run = yield* createArenaTestTask(parts, arenaId);
  yield;
  const { environment, finishX } = ARENAS[arenaId];
  const motion = createRobotMotion(scene.robot.rig, run);
  const cameraPath = yield* createCameraPathTask(scene, environment.terrain, motion);
  yield;

  const skeleton = buildSkeleton(parts);
  const impacts = listImpacts(run.samples);
  const downwashLevels = listDownwashLevels(skeleton, run);
  const thrustLevels = listThrustLevels(run, downwashLevels);
  const createStepTrack = (values: number[]) => createTrack(values, STEPS_PER_SECOND);
  return {
    motion,
    cameraPath,
    progress: createStepTrack(run.samples.map(({ torsoX }) => clamp(torsoX / finishX, 0, 1))),
    travelM: createStepTrack(listTravelDistancesM(skeleton, run)),
    gustOffsetM: createStepTrack(listGustOffsetsM(run)),
    thrustLevel: createStepTrack(thrustLevels),
    downwashLevel: createStepTrack(downwashLevels),
    tippedLevel: createStepTrack(listTippedLevels(run)),
    dustPuffs: listDustPuffs(skeleton, run.samples, impacts),
    finishTimeS: run.finishStepIndex === null ? null : run.finishStepIndex / STEPS_PER_SECOND,
    cues: listCues(skeleton, run, impacts, thrustLevels),
  };
}
