import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { hasFallen } from '@/simulation/free-play/freePlay';
import { getCenterX, getZone } from '@/simulation/free-play/playground';
import { setVelocity } from '@/simulation/free-play/rigidMotion';
import { UPDRAFT_HEIGHT_M } from '@/simulation/free-play/updraft';

import { EXTREME_BUILDS } from '../../../bench/behavior/builds';
import { createLightBuild, createTestFreePlay, dropRobot, runFreePlay } from './playgroundFixtures';

const KART = createLightBuild('legs-kart');
const TREADS = createLightBuild('legs-treads');
const TRAMPOLINE_X = getCenterX(getZone('trampoline'));
const FAN_X = getCenterX(getZone('fan'));

test.each(['trampoline', 'fan', 'ice', 'steps', 'hill'] as const)(
  'the %s zone begins within 5 m of the start',
  (zoneId) => {
    const { startX, endX } = getZone(zoneId);

    expect(Math.min(Math.abs(startX), Math.abs(endX))).toBeLessThan(5);
  },
);

test('a robot without input stays at rest on the start lawn', () => {
  const { x, maxHeightM } = runFreePlay(createTestFreePlay(SAMPLE_BUILDS.walker), 5);

  expect(Math.abs(x)).toBeLessThan(0.15);
  expect(maxHeightM).toBeLessThan(0.05);
});

describe('the trampoline', () => {
  test('bounces a robot that cannot jump', () => {
    const freePlay = dropRobot(createTestFreePlay(KART), TRAMPOLINE_X);

    expect(runFreePlay(freePlay, 6).maxHeightM).toBeGreaterThan(1);
  });

  test('bounces higher while the lift control is held', () => {
    const freePlay = dropRobot(createTestFreePlay(KART), TRAMPOLINE_X);
    const idleHeightM = runFreePlay(freePlay, 8).maxHeightM;

    const { maxHeightM } = runFreePlay(freePlay, 8, { isLifting: true });

    expect(maxHeightM).toBeGreaterThan(idleHeightM + 0.5);
  });

  test('stops adding energy once the bounces have built up', () => {
    const freePlay = dropRobot(createTestFreePlay(SAMPLE_BUILDS.hopper), TRAMPOLINE_X);
    const earlyHeightM = runFreePlay(freePlay, 15, { isLifting: true }).maxHeightM;

    const { maxHeightM } = runFreePlay(freePlay, 45, { isLifting: true });

    expect(earlyHeightM).toBeLessThan(3);
    expect(maxHeightM).toBeLessThan(earlyHeightM + 0.15);
  });

  test('takes energy from a fall that is higher than its bounces', () => {
    const freePlay = dropRobot(createTestFreePlay(KART), TRAMPOLINE_X, 3);
    runFreePlay(freePlay, 0.8);

    expect(runFreePlay(freePlay, 5).maxHeightM).toBeLessThan(2.5);
  });

  test('lets a steered robot off on its feet', () => {
    const freePlay = dropRobot(createTestFreePlay(TREADS), TRAMPOLINE_X);
    runFreePlay(freePlay, 5);

    const { x } = runFreePlay(freePlay, 3, { direction: -1 });

    expect(x).toBeLessThan(getZone('trampoline').startX);
    expect(hasFallen(freePlay)).toBe(false);
  });
});

describe('the fan', () => {
  function measureHoverHeight(parts: typeof KART): number {
    return runFreePlay(dropRobot(createTestFreePlay(parts), FAN_X), 6).heightM;
  }

  test('lifts the heaviest robot off the ground', () => {
    expect(measureHoverHeight(EXTREME_BUILDS.heaviest)).toBeGreaterThan(0.1);
  });

  test('holds a light robot higher than a heavy one', () => {
    const heavyHeightM = measureHoverHeight(SAMPLE_BUILDS.wheeled);

    expect(measureHoverHeight(SAMPLE_BUILDS.hopper)).toBeGreaterThan(heavyHeightM + 0.2);
  });

  test.each(['moon', 'earth', 'heavy'] as const)(
    'brings a robot to rest inside its stream in %s gravity',
    (gravityId) => {
      const freePlay = dropRobot(createTestFreePlay(KART, { gravityId }), FAN_X);
      runFreePlay(freePlay, 15);

      const { minHeightM, maxHeightM } = runFreePlay(freePlay, 5);

      expect(maxHeightM).toBeLessThan(UPDRAFT_HEIGHT_M);
      expect(maxHeightM - minHeightM).toBeLessThan(0.02);
    },
  );

  test('lets a steered robot out of its stream', () => {
    const freePlay = dropRobot(createTestFreePlay(KART), FAN_X);
    runFreePlay(freePlay, 3);

    const { x } = runFreePlay(freePlay, 2, { direction: -1 });

    expect(x).toBeLessThan(getZone('fan').startX - 0.3);
  });
});

test('a robot slides at least five times as far on the ice as on the lawn', () => {
  const measureSlide = (startX: number) => {
    const freePlay = dropRobot(createTestFreePlay(TREADS), startX);
    const { x } = runFreePlay(freePlay, 1);
    setVelocity(freePlay.state, { x: 1, y: 0 });
    return runFreePlay(freePlay, 3).x - x;
  };

  expect(measureSlide(getZone('ice').startX + 0.45)).toBeGreaterThan(5 * measureSlide(0));
});

describe('the steps', () => {
  const { startX, endX } = getZone('steps');

  test('stop a kart', () => {
    const freePlay = dropRobot(createTestFreePlay(SAMPLE_BUILDS.wheeled), startX - 0.6);

    expect(runFreePlay(freePlay, 6, { direction: 1 }).x).toBeLessThan(startX + 1);
  });

  test('can be crossed on treads', () => {
    const freePlay = dropRobot(createTestFreePlay(TREADS), startX - 0.6);

    const { x, maxHeightM } = runFreePlay(freePlay, 11, { direction: 1 });

    expect(maxHeightM).toBeGreaterThan(0.15);
    expect(x).toBeGreaterThan(endX);
  });
});

test('a hill speeds up a robot that has no drive', () => {
  const { endX } = getZone('hill');
  const freePlay = dropRobot(createTestFreePlay(createLightBuild('legs-yacht')), endX - 1, 0.3);

  const { x } = runFreePlay(freePlay, 3, { direction: 1 });

  expect(x).toBeGreaterThan(endX);
});
