import { placePart } from '@/domain/placementEdits';
import type { PartPlacement } from '@/domain/slots';

import { createArenaTestTask, type ArenaRun } from '../runArenaTest';
import type { Task } from '../task';
import { listCandidateChanges } from './candidateChanges';
import { diagnoseRun, type Diagnosis } from './diagnoseRun';

/** A single-part change, and the result of simulating it in the same arena. */
export type Hint = Pick<ArenaRun, 'outcome' | 'hasReachedFinish'> & { change: PartPlacement };

/** A smaller gain would not show in the displayed distance. */
const MIN_DISTANCE_GAIN_M = 0.1;

/**
 * Simulates changes chosen from `diagnosis`. A change qualifies if its run no longer has that cause,
 * does not tip and gets further than `run`. Returns the first that also reaches the flag, or else the
 * one that gets furthest, or null.
 */
export function* searchHint(
  parts: readonly PartPlacement[],
  run: ArenaRun,
  diagnosis: Diagnosis,
): Task<Hint | null> {
  let bestHint: Hint | null = null;
  let bestDistanceM = 0;

  for (const change of listCandidateChanges(parts, diagnosis)) {
    const changedParts = placePart(parts, change);
    const changedRun = yield* createArenaTestTask(changedParts, run.arenaId);
    const { outcome, hasReachedFinish } = changedRun;
    const isImprovement =
      !outcome.tipped &&
      outcome.distanceM >= run.outcome.distanceM + MIN_DISTANCE_GAIN_M &&
      diagnoseRun(changedParts, changedRun)?.cause !== diagnosis.cause;

    if (isImprovement && hasReachedFinish) {
      return { change, outcome, hasReachedFinish };
    }
    if (isImprovement && outcome.distanceM > bestDistanceM) {
      bestHint = { change, outcome, hasReachedFinish };
      bestDistanceM = outcome.distanceM;
    }
  }
  return bestHint;
}
