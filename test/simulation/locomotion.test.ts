import { getItem } from '@/domain/arrays';
import { getPart, listPartsForSlot } from '@/domain/partCatalog';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createPlacements, PART_SLOTS } from '@/domain/slots';
import { measureMaxPenetration } from '@/physics';
import { runArenaTest } from '@/simulation/runArenaTest';
import { createSimulation } from '@/simulation/simulation';

import {
  fillSocket,
  recordSimulation,
  STANDING_INPUT,
  WINDLESS_ENVIRONMENT,
} from '../support/simulationFixtures';

const LIGHT_TORSO = createPlacements({ torso: 'torso-egg' });
const GAIT_BADGES = { walk: 'walked', run: 'ran', hop: 'hopped', fly: 'flew' } as const;
const LEGS_WITH_GAIT = listPartsForSlot('legs').flatMap((part) =>
  part.gait === 'none' ? [] : { part, badgeId: GAIT_BADGES[part.gait] },
);
const SELF_PROPELLED_LEGS = listPartsForSlot('legs').filter((part) =>
  part.mechanisms.every(({ type }) => type !== 'windSurface'),
);

describe.each(['torso-egg', 'torso-box', 'torso-drum'])('on %s', (torsoId) => {
  test.each(LEGS_WITH_GAIT)('$part.id earns $badgeId without tipping', ({ part, badgeId }) => {
    const { outcome } = runArenaTest(createPlacements({ torso: torsoId, legs: part.id }), 'flat');

    expect(outcome).toMatchObject({ [badgeId]: true, tipped: false });
  });
});

test.each(SELF_PROPELLED_LEGS)('$id moves backwards when flipped', ({ id }) => {
  const parts = [...LIGHT_TORSO, { partId: id, slot: 'legs', flipped: true } as const];

  const { lastSample } = recordSimulation(parts, { stepCount: 600 });

  expect(lastSample.torsoX).toBeLessThan(-0.8);
});

test('a walker moves its center of mass less than 5 cm without friction, wind or thrust', () => {
  const terrain = WINDLESS_ENVIRONMENT.terrain.map((segment) => ({ ...segment, friction: 0 }));
  const environment = { ...WINDLESS_ENVIRONMENT, terrain };

  const { samples } = recordSimulation(SAMPLE_BUILDS.walker, { stepCount: 600, environment });

  const positions = samples.map((sample) => sample.centerOfMass.x);
  expect(Math.max(...positions) - Math.min(...positions)).toBeLessThan(0.05);
});

test.each(listPartsForSlot('legs'))('a robot that stands on $id does not jitter', (legs) => {
  const parts = fillSocket(SAMPLE_BUILDS.walker, legs);

  const { frames } = recordSimulation(parts, { stepCount: 420, getInput: () => STANDING_INPUT });

  // Jitter alternates between steps, so it shows in the second difference of each coordinate.
  const lastFrames = frames.slice(-60);
  const secondDifferences = lastFrames.slice(2).flatMap((frame, frameIndex) => {
    const first = getItem(lastFrames, frameIndex);
    const second = getItem(lastFrames, frameIndex + 1);
    return frame.map((value, index) => value - 2 * getItem(second, index) + getItem(first, index));
  });
  expect(Math.max(...secondDifferences.map(Math.abs))).toBeLessThan(1e-4);
});

test.each(Object.entries(SAMPLE_BUILDS))('the %s robot starts without overlap', (_name, parts) => {
  const { world } = createSimulation(parts, WINDLESS_ENVIRONMENT).state;

  expect(measureMaxPenetration(world)).toBeLessThan(1e-9);
});

test.each(Object.entries(SAMPLE_BUILDS))('the %s robot starts on the ground', (_name, parts) => {
  const { lastSample } = recordSimulation(parts, { stepCount: 1, getInput: () => STANDING_INPUT });

  expect(lastSample.isAirborne).toBe(false);
});

test.each(['legs-piston', 'legs-frog', 'legs-spring'])('%s jumps on a lift command', (legsId) => {
  const { samples } = recordSimulation(fillSocket(SAMPLE_BUILDS.walker, getPart(legsId)), {
    stepCount: 150,
    getInput: (stepIndex) => ({ direction: 0, isLifting: stepIndex >= 60 }),
  });

  expect(samples.filter((sample) => sample.isAirborne).length).toBeGreaterThan(12);
});

test.each(['legs-spring', 'legs-ball'])('a light robot hops higher on %s', (legsId) => {
  const measureTakeoffSpeed = (torsoId: string) => {
    const parts = createPlacements({ head: 'head-screen', torso: torsoId, legs: legsId });
    const { samples } = recordSimulation(parts, { stepCount: 300 });
    const airborneSamples = samples.filter((sample) => sample.isAirborne);
    return Math.max(...airborneSamples.map((sample) => sample.centerOfMass.velocityY));
  };

  expect(measureTakeoffSpeed('torso-egg')).toBeGreaterThan(measureTakeoffSpeed('torso-safe'));
});

test('a runner is airborne for over a fifth of its run', () => {
  const { samples } = runArenaTest(SAMPLE_BUILDS.runner, 'flat');

  expect(samples.filter(({ isAirborne }) => isAirborne).length).toBeGreaterThan(samples.length / 5);
});

test('a heavy head tips a runner', () => {
  expect(runArenaTest(SAMPLE_BUILDS.topHeavy, 'flat').outcome.tipped).toBe(true);
});

test('the same runner stays upright with a light head', () => {
  const parts = fillSocket(SAMPLE_BUILDS.topHeavy, getPart('head-screen'));

  expect(runArenaTest(parts, 'flat').outcome.tipped).toBe(false);
});

test('treads carry the head that tips a runner', () => {
  const parts = fillSocket(SAMPLE_BUILDS.topHeavy, getPart('legs-treads'));

  expect(runArenaTest(parts, 'flat').outcome.tipped).toBe(false);
});

test.each(PART_SLOTS)('each %s part gives the same robot a different motion', (slot) => {
  const builds = listPartsForSlot(slot).map((part) => fillSocket(SAMPLE_BUILDS.walker, part));

  const paths = builds.map((parts) =>
    recordSimulation(parts, { stepCount: 180 })
      .samples.map((sample) => sample.torsoX.toFixed(3))
      .join(),
  );

  expect(new Set(paths).size).toBe(builds.length);
});
