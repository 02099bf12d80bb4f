import { placePart } from '@/domain/placementEdits';
import { listCandidateChanges } from '@/simulation/diagnosis/candidateChanges';
import { diagnoseRun } from '@/simulation/diagnosis/diagnoseRun';
import { searchHint, type Hint } from '@/simulation/diagnosis/searchHint';
import { runArenaTest, type ArenaRun } from '@/simulation/runArenaTest';
import { completeTask } from '@/simulation/task';

import { FAILING_ROBOTS } from './failingRobots';

describe.each(FAILING_ROBOTS)('the hint for $cause', ({ cause, slot, arenaId, parts }) => {
  let run: ArenaRun;
  let hint: Hint;
  let changedRun: ArenaRun;

  beforeAll(() => {
    run = runArenaTest(parts, arenaId);
    const result = completeTask(searchHint(parts, run, { cause, slot }));
    if (result === null) {
      throw new Error(`searchHint returned null for cause ${cause}`);
    }
    hint = result;
    changedRun = runArenaTest(placePart(parts, hint.change), arenaId);
  });

  test('comes from at most 12 simulations', () => {
    expect(listCandidateChanges(parts, { cause, slot }).length).toBeLessThanOrEqual(12);
  });

  test('reproduces its promised outcome', () => {
    expect(changedRun.outcome).toEqual(hint.outcome);
  });

  test('removes the cause', () => {
    expect(diagnoseRun(placePart(parts, hint.change), changedRun)?.cause).not.toBe(cause);
  });

  test('does not tip the robot', () => {
    expect(changedRun.outcome.tipped).toBe(false);
  });

  test('gets the robot further', () => {
    expect(changedRun.outcome.distanceM).toBeGreaterThan(run.outcome.distanceM);
  });
});
