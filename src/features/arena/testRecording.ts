import type { ArenaId } from '@/domain/records';
import { buildSkeleton } from '@/domain/skeleton';
import type { PartPlacement } from '@/domain/slots';
import { diagnoseRun } from '@/simulation/diagnosis/diagnoseRun';
import { createArenaTestTask, type ArenaRun } from '@/simulation/runArenaTest';
import type { Task } from '@/simulation/task';

import { explainDiagnosis, type Explanation } from './explanation';
import { createTimelineTask, type RobotRun, type Timeline } from './playback/timeline';
import type { ArenaScene, TestDesign } from './scene/arenaScene';

/** Everything about a test that is computed during its countdown. */
export type TestRecording = {
  run: ArenaRun;
  timeline: Timeline;
  /** Null for a run that reached the flag without tipping. */
  explanation: Explanation | null;
  /** The distance of `TestDesign.previousParts` in the same arena. */
  previousDistanceM: number | null;
};

function* simulateRobot(parts: readonly PartPlacement[], arenaId: ArenaId): Task<RobotRun> {
  const run = yield* createArenaTestTask(parts, arenaId);
  yield;
  return { skeleton: buildSkeleton(parts), run };
}

/** `scene` must show `design` in `arenaId`. */
export function* createRecordingTask(
  scene: ArenaScene,
  { parts, previousParts }: TestDesign,
  arenaId: ArenaId,
): Task<TestRecording> {
  const current = yield* simulateRobot(parts, arenaId);
  const previous = previousParts ? yield* simulateRobot(previousParts, arenaId) : null;
  const timeline = yield* createTimelineTask(scene, current, previous);
  yield;
  const diagnosis = diagnoseRun(parts, current.run);
  return {
    run: current.run,
    timeline,
    explanation: diagnosis && explainDiagnosis(parts, diagnosis),
    previousDistanceM: previous && previous.run.outcome.distanceM,
  };
}
