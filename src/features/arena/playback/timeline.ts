import { buildRig } from '@/domain/poses/rig';
import type { Skeleton } from '@/domain/skeleton';
import { clampValue, STEPS_PER_SECOND } from '@/physics';
import { listDustPuffs, listImpacts } from '@/rendering/landscape/effects/contactEvents';
import type { DustPuff } from '@/rendering/landscape/effects/dust';
import { ARENAS } from '@/simulation/environment/arenas';
import type { ArenaRun } from '@/simulation/runArenaTest';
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
import { listCues, type Cue } from './cues';
import { createForceTracksTask, type ForceTracks } from './forceTracks';
import { createRobotMotion, type RobotMotion } from './robotMotion';
import { createStepTrack, type Track } from './tracks';

export type RobotRun = { skeleton: Skeleton; run: ArenaRun };

/** What is needed to draw one robot at any time of its run. */
export type RobotTracks = {
  motion: RobotMotion;
  /** The fraction of the distance to the flag. */
  progress: Track;
  travelM: Track;
  gustOffsetM: Track;
  thrustLevel: Track;
  downwashLevel: Track;
  tippedLevel: Track;
};

/** Everything that is shown or heard during a run, as plain data that is indexed by time. */
export type Timeline = RobotTracks & {
  /** The same test of the robot before its parts were swapped. */
  previousRun: RobotTracks | null;
  cameraPath: CameraPath;
  forces: ForceTracks;
  dustPuffs: DustPuff[];
  finishTimeS: number | null;
  cues: Cue[];
};

/** A timeline whose time 0 is `startTimeS` on the scene's clock. */
export type Playback<Tracks = Timeline> = { timeline: Tracks; startTimeS: number };

function createRobotTracks({ skeleton, run }: RobotRun): RobotTracks {
  const { finishX } = ARENAS[run.arenaId];
  const downwashLevels = listDownwashLevels(skeleton, run);
  return {
    motion: createRobotMotion(buildRig(skeleton), run),
    progress: createStepTrack(run.samples.map(({ torsoX }) => clampValue(torsoX / finishX, 0, 1))),
    travelM: createStepTrack(listTravelDistancesM(skeleton, run)),
    gustOffsetM: createStepTrack(listGustOffsetsM(run)),
    thrustLevel: createStepTrack(listThrustLevels(run, downwashLevels)),
    downwashLevel: createStepTrack(downwashLevels),
    tippedLevel: createStepTrack(listTippedLevels(run)),
  };
}

/** `scene` must show the robots and the arena of these runs. */
export function* createTimelineTask(
  scene: ArenaScene,
  current: RobotRun,
  previous: RobotRun | null,
): Task<Timeline> {
  const { skeleton, run } = current;
  const tracks = createRobotTracks(current);
  yield;
  const previousRun = previous && createRobotTracks(previous);
  const { terrain } = ARENAS[run.arenaId].environment;
  const cameraPath = yield* createCameraPathTask(scene, terrain, tracks.motion, previous?.run);
  const forces = yield* createForceTracksTask(run);

  const impacts = listImpacts(run.samples);
  return {
    ...tracks,
    previousRun,
    cameraPath,
    forces,
    dustPuffs: listDustPuffs(skeleton, run.samples, impacts),
    finishTimeS: run.finishStepIndex === null ? null : run.finishStepIndex / STEPS_PER_SECOND,
    cues: listCues(skeleton, run, impacts, Array.from(tracks.thrustLevel.values)),
  };
}
