import { getItem, sumBy } from '@/domain/arrays';
import type { ArenaId } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { PartPlacement } from '@/domain/slots';
import { createForceTracksTask } from '@/features/arena/playback/forceTracks';
import { sampleTrack, type Track } from '@/features/arena/playback/tracks';
import { runArenaTest } from '@/simulation/runArenaTest';
import { completeTask } from '@/simulation/task';

const { walker, hopper, flyer, tracked } = SAMPLE_BUILDS;

function createTracks(parts: readonly PartPlacement[], arenaId: ArenaId = 'flat') {
  const run = runArenaTest(parts, arenaId);
  return { run, ...completeTask(createForceTracksTask(run)) };
}

function computeMean({ values }: Track): number {
  return sumBy([...values], Number) / values.length;
}

function computeMaxStepChange(values: readonly number[]): number {
  return Math.max(
    ...values.slice(1).map((value, index) => Math.abs(value - getItem(values, index))),
  );
}

test('the ground forces of a walker carry its weight', () => {
  const { contacts, weightN } = createTracks(walker);

  const meanUpwardForceN = -sumBy(contacts, ({ force }) => computeMean(force.y));

  expect(meanUpwardForceN / weightN).toBeCloseTo(1, 1);
});

test('the lift of a cruising flyer equals its weight', () => {
  const { lift, weightN } = createTracks(flyer, 'sky');

  expect(-sampleTrack(lift.y, 9) / weightN).toBeCloseTo(1, 1);
});

test('a sail increases the wind force', () => {
  const partsWithoutSail = tracked.filter(({ slot }) => slot !== 'back');

  const ratio =
    computeMean(createTracks(tracked).wind.x) / computeMean(createTracks(partsWithoutSail).wind.x);

  expect(ratio).toBeGreaterThan(2);
});

test("smooths the impacts of a hopper's foot", () => {
  const { run, contacts } = createTracks(hopper);
  const rawForcesN = run.samples.map((sample) => sumBy(sample.contacts, ({ forceY }) => forceY));

  const maxChangeN = computeMaxStepChange([...getItem(contacts, 0).force.y.values]);

  expect(maxChangeN).toBeLessThan(computeMaxStepChange(rawForcesN) / 3);
});

test('keeps a ground force under the robot between two steps', () => {
  const { contacts, centerOfMass } = createTracks(hopper);
  const { point, force } = getItem(contacts, 0);
  const timesS = Array.from({ length: 599 }, (_, stepIndex) => (stepIndex + 0.5) / 60);

  const offsetsCm = timesS
    .filter((timeS) => sampleTrack(force.y, timeS) !== 0)
    .map((timeS) => Math.abs(sampleTrack(point.x, timeS) - sampleTrack(centerOfMass.x, timeS)));

  expect(offsetsCm).not.toHaveLength(0);
  expect(Math.max(...offsetsCm)).toBeLessThan(50);
});
