import {
  addPrismaticJoint,
  addRevoluteJoint,
  measureMaxJointGap,
  measureMaxPenetration,
  type Body,
  type World,
} from '@/physics';

import {
  addBlock,
  addDisc,
  addTestBody,
  advanceWorld,
  BLOCK_HALF_HEIGHT_M,
  createTerrainBox,
  createTestWorld,
  DISC_RADIUS_M,
  recordSamples,
} from './factories';

const MAX_CONSTRAINT_ERROR_M = 0.05;
const LIMB_OFFSETS_M = [-0.35, 0.35];

function addTorso(world: World, y: number): Body {
  return addBlock(world, { y, mass: 15, inertia: 1 });
}

/** A 15 kg torso on two legs of three 0.15 kg links. */
function addWalker(world: World, heightM: number): Body {
  const footY = heightM + BLOCK_HALF_HEIGHT_M;
  const torso = addTorso(world, footY + 0.6);
  for (const x of LIMB_OFFSETS_M) {
    let parent = torso;
    for (const y of [footY + 0.4, footY + 0.2, footY]) {
      const link = addBlock(world, { x, y, mass: 0.15 });
      addRevoluteJoint(world, {
        bodyA: parent,
        bodyB: link,
        anchor: { x, y: y + 0.1 },
        limits: { lower: -1, upper: 1 },
        maxMotorTorque: 60,
      });
      parent = link;
    }
  }
  return torso;
}

function addHopper(world: World, heightM: number): void {
  const torso = addTorso(world, heightM + 0.9);
  for (const x of LIMB_OFFSETS_M) {
    const leg = addTestBody(world, { x, y: heightM + 0.6, mass: 0.6 });
    const foot = addDisc(world, { x, y: heightM + DISC_RADIUS_M, mass: 0.4 });
    addRevoluteJoint(world, {
      bodyA: torso,
      bodyB: leg,
      anchor: { x, y: heightM + 0.8 },
      maxMotorTorque: 60,
    });
    addPrismaticJoint(world, {
      bodyA: leg,
      bodyB: foot,
      anchor: foot,
      axis: { x: 0, y: 1 },
      limits: { lower: 0, upper: 0.24 },
      spring: { stiffness: 5300, damping: 10 },
    });
  }
}

function addCar(world: World, heightM: number): void {
  const torso = addTorso(world, heightM + 0.3);
  for (const x of LIMB_OFFSETS_M) {
    const wheel = addDisc(world, { x, y: heightM + DISC_RADIUS_M, mass: 0.6 });
    const axle = addRevoluteJoint(world, {
      bodyA: torso,
      bodyB: wheel,
      anchor: wheel,
      maxMotorTorque: 20,
    });
    axle.motorSpeed = -30;
  }
}

function createStairWorld(firstStairX: number): World {
  const stairs = Array.from({ length: 10 }, (_, index) =>
    createTerrainBox({ minX: firstStairX + 0.5 * index, maxY: 0.08 * (index + 1) }),
  );
  return createTestWorld([createTerrainBox(), ...stairs]);
}

function measureWorstErrorM(world: World, durationS: number): number {
  const errors = recordSamples(world, durationS, () =>
    Math.max(measureMaxJointGap(world), measureMaxPenetration(world)),
  );
  return Math.max(...errors);
}

test.each([
  { name: 'walker', addRobot: addWalker },
  { name: 'hopper', addRobot: addHopper },
  { name: 'car', addRobot: addCar },
])('gaps and penetration stay under 5 cm when a $name falls 5 m on stairs', ({ addRobot }) => {
  const world = createStairWorld(0.4);
  addRobot(world, 5);

  const worstErrorM = measureWorstErrorM(world, 4);

  expect(worstErrorM).toBeLessThan(MAX_CONSTRAINT_ERROR_M);
});

test('gaps and penetration stay under 5 cm when wheels at 30 rad/s hit stairs', () => {
  const world = createStairWorld(6);
  addCar(world, 0);

  const worstErrorM = measureWorstErrorM(world, 4);

  expect(worstErrorM).toBeLessThan(MAX_CONSTRAINT_ERROR_M);
});

test('a standing walker does not jitter', () => {
  const world = createTestWorld([createTerrainBox()]);
  addWalker(world, 0);
  advanceWorld(world, 3);

  const speeds = recordSamples(world, 2, () =>
    Math.max(...world.bodies.map((body) => Math.hypot(body.velocityX, body.velocityY))),
  );

  expect(Math.max(...speeds)).toBeLessThan(0.001);
});

test('a trampoline returns a whole walker to e² × its drop', () => {
  const world = createTestWorld([createTerrainBox({ restitution: 0.9 })]);
  const torso = addWalker(world, 2);
  const standingY = torso.y - 2;
  advanceWorld(world, 0.8);

  const heights = recordSamples(world, 3, () => torso.y - standingY);

  expect(Math.max(...heights)).toBeCloseTo(0.9 ** 2 * 2, 1);
});

test('the sub-step count rises only for the duration of an impact', () => {
  const world = createTestWorld([createTerrainBox()]);
  addWalker(world, 2);

  const counts = recordSamples(world, 5, () => world.subStepCount);

  expect(Math.max(...counts)).toBeGreaterThan(world.subStepCount);
  expect(world.subStepCount).toBe(counts[0]);
});

test('an impact takes no more than maxSubStepCount sub-steps', () => {
  const world = createTestWorld([createTerrainBox()]);
  world.maxSubStepCount = 4;
  addWalker(world, 2);

  const counts = recordSamples(world, 2, () => world.subStepCount);

  expect(Math.max(...counts)).toBe(4);
});
