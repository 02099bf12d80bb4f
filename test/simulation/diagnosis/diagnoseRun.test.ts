import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { diagnoseRun } from '@/simulation/diagnosis/diagnoseRun';
import { runArenaTest } from '@/simulation/runArenaTest';

import { FAILING_ROBOTS } from './failingRobots';

test.each(FAILING_ROBOTS)('names $cause and the $slot part', ({ cause, slot, arenaId, parts }) => {
  const run = runArenaTest(parts, arenaId);

  expect(diagnoseRun(parts, run)).toEqual({ cause, slot });
});

test('returns null for a run that reaches the flag upright', () => {
  const run = runArenaTest(SAMPLE_BUILDS.runner, 'flat');

  expect(diagnoseRun(SAMPLE_BUILDS.runner, run)).toBeNull();
});

test('does not blame an obstacle that the robot never reached', () => {
  const run = runArenaTest(SAMPLE_BUILDS.topHeavy, 'gap');

  expect(diagnoseRun(SAMPLE_BUILDS.topHeavy, run)?.cause).toBe('topHeavy');
});
