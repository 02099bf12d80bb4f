import { listPartsForSlot } from '@/domain/partCatalog';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { buildSkeleton } from '@/domain/skeleton';
import { getTorsoTilt } from '@/simulation/assembly/measureRobot';
import { getLiftAction, getPropulsion } from '@/simulation/free-play/abilities';
import { grabRobot, releaseRobot, standRobotUp } from '@/simulation/free-play/commands';
import { GRAVITIES_MPS2, type GravityId } from '@/simulation/free-play/conditions';
import { hasFallen } from '@/simulation/free-play/freePlay';
import { getZone } from '@/simulation/free-play/playground';

import { EXTREME_BUILDS } from '../../../bench/behavior/builds';
import {
  carryRobot,
  createLightBuild,
  createTestFreePlay,
  dropRobot,
  runFreePlay,
  toppleRobot,
} from './playgroundFixtures';

const POWERED_LEGS_IDS = listPartsForSlot('legs')
  .map(({ id }) => id)
  .filter((legsId) => getPropulsion(buildSkeleton(createLightBuild(legsId))) === 'powered');

describe.each([
  { direction: -1, flipped: false },
  { direction: -1, flipped: true },
  { direction: 1, flipped: true },
] as const)(
  'steering in direction $direction with flipped = $flipped',
  ({ direction, flipped }) => {
    test.each(POWERED_LEGS_IDS)('moves %s that way', (legsId) => {
      const freePlay = createTestFreePlay(createLightBuild(legsId, flipped));

      const { x } = runFreePlay(freePlay, 3, { direction });

      expect(direction * x).toBeGreaterThan(0.25);
    });
  },
);

test('a flipped thruster pushes in the steered direction', () => {
  const parts = SAMPLE_BUILDS.wheeled.map((part) => ({ ...part, flipped: part.slot === 'back' }));
  const freePlay = createTestFreePlay(parts);

  runFreePlay(freePlay, 0.5, { direction: 1 });

  expect(freePlay.state.forces.forwardThrustN).toBeGreaterThan(0);
});

test.each([
  ['right', 1],
  ['left', -1],
] as const)('the %s wind drives a land yacht downwind', (windId, direction) => {
  const freePlay = createTestFreePlay(createLightBuild('legs-yacht'), { windId });

  const { x } = runFreePlay(freePlay, 1, { direction });

  expect(direction * x).toBeGreaterThan(0.5);
});

describe('the lift command', () => {
  test.each([
    ['walker', 'earth', 'jump'],
    ['tracked', 'earth', 'wiggle'],
    ['tentacled', 'moon', 'wiggle'],
    ['flyer', 'earth', 'fly'],
    ['wheeled', 'heavy', 'wiggle'],
    ['wheeled', 'moon', 'fly'],
  ] as const)('of the %s in %s gravity is %s', (buildName, gravityId, expectedAction) => {
    const skeleton = buildSkeleton(SAMPLE_BUILDS[buildName]);

    expect(getLiftAction(skeleton, GRAVITIES_MPS2[gravityId])).toBe(expectedAction);
  });

  test.each(['walker', 'hopper'] as const)(
    'makes the %s jump higher in weaker gravity',
    (buildName) => {
      const measureJump = (gravityId: GravityId) => {
        const freePlay = createTestFreePlay(SAMPLE_BUILDS[buildName], { gravityId });
        runFreePlay(freePlay, 1);
        runFreePlay(freePlay, 0.3, { isLifting: true });
        return runFreePlay(freePlay, 2).maxHeightM;
      };

      const earthHeightM = measureJump('earth');

      expect(earthHeightM).toBeGreaterThan(0.3);
      expect(measureJump('moon')).toBeGreaterThan(2 * earthHeightM);
      expect(measureJump('heavy')).toBeLessThan(0.75 * earthHeightM);
    },
  );

  test('keeps a flyer in the air while it is held', () => {
    const freePlay = createTestFreePlay(SAMPLE_BUILDS.flyer);
    runFreePlay(freePlay, 4, { isLifting: true });

    expect(runFreePlay(freePlay, 4, { isLifting: true }).minHeightM).toBeGreaterThan(1.5);
  });

  test('rocks a robot that can neither jump nor fly', () => {
    const freePlay = createTestFreePlay(SAMPLE_BUILDS.tracked);

    const tiltsRad = Array.from({ length: 20 }, () => {
      runFreePlay(freePlay, 0.05, { isLifting: true });
      return getTorsoTilt(freePlay.state.robot);
    });

    expect(Math.min(...tiltsRad)).toBeLessThan(-0.05);
    expect(Math.max(...tiltsRad)).toBeGreaterThan(0.05);
  });
});

describe('a grab', () => {
  test('holds the robot at its target', () => {
    const freePlay = createTestFreePlay(SAMPLE_BUILDS.walker, { gravityId: 'heavy' });

    carryRobot(freePlay, 3, 2);

    expect(freePlay.state.centerOfMass.x).toBeCloseTo(3, 1);
    expect(freePlay.state.centerOfMass.y).toBeCloseTo(freePlay.standingHeightM + 2, 1);
  });

  test('of a foot turns the robot upside down', () => {
    const freePlay = createTestFreePlay(SAMPLE_BUILDS.walker);

    grabRobot(freePlay, { x: 0.2, y: 0.05 }).target = { x: 0, y: 2.5 };
    runFreePlay(freePlay, 4);

    expect(Math.abs(getTorsoTilt(freePlay.state.robot))).toBeGreaterThan(2);
  });

  test('that ends in motion throws the robot onwards', () => {
    const freePlay = createTestFreePlay(SAMPLE_BUILDS.walker);
    grabRobot(freePlay, freePlay.state.centerOfMass).target = { x: 1.5, y: 2.5 };
    runFreePlay(freePlay, 0.15);

    releaseRobot(freePlay);

    expect(runFreePlay(freePlay, 1).x).toBeGreaterThan(4);
  });

  test('that ends at rest lets the robot land on its feet', () => {
    const freePlay = dropRobot(createTestFreePlay(SAMPLE_BUILDS.walker), 0, 1.5);

    runFreePlay(freePlay, 3);

    expect(freePlay.state.hasLostBalance).toBe(false);
  });
});

test.each(Object.entries({ ...SAMPLE_BUILDS, heaviest: EXTREME_BUILDS.heaviest }))(
  'one command stands the fallen %s build up',
  (_name, parts) => {
    const freePlay = createTestFreePlay(parts);
    dropRobot(freePlay, getZone('steps').endX + 0.5);
    toppleRobot(freePlay);
    expect(hasFallen(freePlay)).toBe(true);

    standRobotUp(freePlay);
    runFreePlay(freePlay, 2);

    expect(Math.abs(getTorsoTilt(freePlay.state.robot))).toBeLessThan(0.1);
  },
);
