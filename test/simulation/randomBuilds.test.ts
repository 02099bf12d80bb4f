import fc from 'fast-check';

import { generateRandomParts } from '@/domain/generateRandomParts';
import { ARENA_IDS } from '@/domain/records';
import { createPlacements } from '@/domain/slots';
import { runArenaTest } from '@/simulation/runArenaTest';
import { createSeededRandom } from '@/simulation/seededRandom';

import {
  canBuildFly,
  computeLiftedFraction,
  EXTREME_BUILDS,
  generateIrregularParts,
  listWings,
} from '../../bench/behavior/builds';
import { computeStabilityMetrics, listMissedMetrics } from '../../bench/behavior/metrics';
import { runMonitoredTest } from '../../bench/behavior/runMonitoredTest';
import { runScript } from '../../scripts/hermes/runScript';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 40, endOnFailure: true };

const irregularBuilds = fc.nat().map((seed) => generateIrregularParts(createSeededRandom(seed)));

test('an irregular build stays within the stability limits', () => {
  const property = fc.property(irregularBuilds, fc.constantFrom(...ARENA_IDS), (parts, arenaId) => {
    const metrics = computeStabilityMetrics([runMonitoredTest(parts, arenaId)]);

    expect(listMissedMetrics(metrics)).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(Object.entries(EXTREME_BUILDS))(
  'the %s build stays within the stability limits in every arena',
  (_name, parts) => {
    const runs = ARENA_IDS.map((arenaId) => runMonitoredTest(parts, arenaId));

    expect(listMissedMetrics(computeStabilityMetrics(runs))).toEqual([]);
  },
);

test('boosted legs that jam in the gap stay within the stability limits', () => {
  const parts = createPlacements({
    head: 'head-diver',
    torso: 'torso-egg',
    armL: 'arm-glove',
    armR: 'arm-digger',
    legs: 'legs-beetle',
    back: 'back-pistons',
    extra1: 'extra-antenna',
  });

  const metrics = computeStabilityMetrics([runMonitoredTest(parts, 'gap')]);

  expect(listMissedMetrics(metrics)).toEqual([]);
});

test('a build whose thrust exceeds its weight flies upright in the sky arena', () => {
  const property = fc.property(irregularBuilds.filter(canBuildFly), (parts) => {
    expect(runArenaTest(parts, 'sky').outcome).toMatchObject({ flew: true, tipped: false });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('no other build flies', () => {
  const groundedBuilds = irregularBuilds.filter((parts) => !canBuildFly(parts));
  const property = fc.property(groundedBuilds, (parts) => {
    expect(runArenaTest(parts, 'sky').outcome.flew).toBe(false);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(listWings())('$id lifts at least half of the torso, head and legs builds', (wings) => {
  expect(computeLiftedFraction(wings)).toBeGreaterThanOrEqual(0.5);
});

test('the order of placements does not affect a run', () => {
  const parts = generateRandomParts(createSeededRandom(1));

  const reversedRun = runArenaTest([...parts].reverse(), 'stairs');

  expect(reversedRun.frames).toEqual(runArenaTest(parts, 'stairs').frames);
});

test('a sample of random builds meets the targets for badges and flags', () => {
  // A bundle runs this many simulations several times faster than Jest's module system does.
  const output = runScript('test/simulation/printMissedOutcomeMetrics.ts', 'node');

  expect(JSON.parse(output)).toEqual([]);
});
