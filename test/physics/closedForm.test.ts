import {
  addPrismaticJoint,
  addRevoluteJoint,
  getJointAngle,
  getJointTranslation,
  type World,
} from '@/physics';

import {
  addBlock,
  addDisc,
  addFixedBase,
  addTestBody,
  advanceWorld,
  BLOCK_HALF_HEIGHT_M,
  createSlope,
  createTerrainBox,
  createTestWorld,
  createZeroGravityWorld,
  DISC_RADIUS_M,
  getPoseOnSlope,
  GRAVITY_MPS2,
  measurePeriodS,
  recordSamples,
} from './factories';

function getRelativeError(actual: number, expected: number): number {
  return Math.abs(actual / expected - 1);
}

function computeMomentum(world: World) {
  const momentum = { x: 0, y: 0, angular: 0 };
  for (const { x, y, velocityX, velocityY, angularVelocity, mass, inertia } of world.bodies) {
    momentum.x += mass * velocityX;
    momentum.y += mass * velocityY;
    momentum.angular += inertia * angularVelocity + mass * (x * velocityY - y * velocityX);
  }
  return momentum;
}

test('a body in free fall drops g t² / 2', () => {
  const world = createTestWorld();
  const body = addTestBody(world);
  const durationS = 2;

  advanceWorld(world, durationS);

  expect(getRelativeError(-body.y, (GRAVITY_MPS2 * durationS ** 2) / 2)).toBeLessThan(0.005);
});

test('a pendulum swings with period 2π √((I + m L²) / (m g L))', () => {
  const world = createTestWorld([createTerrainBox()]);
  const lengthM = 0.8;
  const amplitudeRad = 0.1;
  const bob = addTestBody(world, {
    x: lengthM * Math.sin(amplitudeRad),
    y: -lengthM * Math.cos(amplitudeRad),
  });
  addRevoluteJoint(world, { bodyA: addFixedBase(world), bodyB: bob, anchor: { x: 0, y: 0 } });

  const periodS = measurePeriodS(recordSamples(world, 10, () => bob.x));

  const pivotInertia = bob.inertia + bob.mass * lengthM ** 2;
  const expectedPeriodS =
    2 * Math.PI * Math.sqrt(pivotInertia / (bob.mass * GRAVITY_MPS2 * lengthM));
  expect(getRelativeError(periodS, expectedPeriodS)).toBeLessThan(0.005);
});

test.each([
  { behavior: 'holds just below', offsetRad: -0.005, isSliding: false },
  { behavior: 'slides just above', offsetRad: 0.005, isSliding: true },
])('a block $behavior the slope angle atan μ', ({ offsetRad, isSliding }) => {
  const terrainFriction = 0.25;
  const angleRad = Math.atan(Math.sqrt(terrainFriction)) + offsetRad;
  const world = createTestWorld([createSlope(angleRad, terrainFriction)]);
  const block = addBlock(world, getPoseOnSlope(angleRad, BLOCK_HALF_HEIGHT_M));
  const startX = block.x;

  advanceWorld(world, 3);

  expect(block.x - startX > 0.002).toBe(isSliding);
});

test('a disc rolls down a slope with acceleration 2/3 g sin θ', () => {
  const angleRad = 0.3;
  const durationS = 2;
  const world = createTestWorld([createSlope(angleRad, 1)]);
  const disc = addDisc(world, getPoseOnSlope(angleRad, DISC_RADIUS_M));

  advanceWorld(world, durationS);

  const acceleration = Math.hypot(disc.velocityX, disc.velocityY) / durationS;
  const expectedAcceleration = (2 / 3) * GRAVITY_MPS2 * Math.sin(angleRad);
  expect(getRelativeError(acceleration, expectedAcceleration)).toBeLessThan(0.005);
});

test.each([0.5, 0.9])('a ball with restitution e = %d bounces to e² × its drop', (restitution) => {
  const dropHeightM = 3;
  const world = createTestWorld([createTerrainBox({ restitution })]);
  const ball = addDisc(world, { y: DISC_RADIUS_M + dropHeightM });

  const risingHeights = recordSamples(world, 2, () =>
    ball.velocityY > 0 ? ball.y - DISC_RADIUS_M : 0,
  );

  // Semi-implicit Euler loses g h / v of the energy in the fall, and again in the rise: 1.5% here.
  const heightRatio = Math.max(...risingHeights) / dropHeightM;
  expect(Math.abs(heightRatio - restitution ** 2)).toBeLessThan(0.015);
});

test('a mass on a spring oscillates with period 2π √(m / k)', () => {
  const world = createZeroGravityWorld();
  const stiffness = 400;
  const body = addTestBody(world, { mass: 4 });
  const joint = addPrismaticJoint(world, {
    bodyA: addFixedBase(world),
    bodyB: body,
    anchor: body,
    axis: { x: 1, y: 0 },
    spring: { stiffness, damping: 0 },
  });
  body.velocityX = 1;

  const periodS = measurePeriodS(recordSamples(world, 4, () => getJointTranslation(joint)));

  const expectedPeriodS = 2 * Math.PI * Math.sqrt(body.mass / stiffness);
  expect(getRelativeError(periodS, expectedPeriodS)).toBeLessThan(0.005);
});

test('a motor lifting an arm stalls where m g L sin θ equals its torque', () => {
  const world = createTestWorld([createTerrainBox()]);
  const lengthM = 0.5;
  const maxMotorTorque = 3;
  const arm = addTestBody(world, { y: -lengthM });
  const joint = addRevoluteJoint(world, {
    bodyA: addFixedBase(world),
    bodyB: arm,
    anchor: { x: 0, y: 0 },
    maxMotorTorque,
  });
  joint.motorSpeed = 0.02;

  advanceWorld(world, 60);

  const loadTorque = arm.mass * GRAVITY_MPS2 * lengthM * Math.sin(getJointAngle(joint));
  expect(getRelativeError(loadTorque, maxMotorTorque)).toBeLessThan(0.01);
});

test('a free chain keeps its momentum while its motors run', () => {
  const world = createZeroGravityWorld();
  let previousLink = addTestBody(world);
  for (const [index, motorSpeed] of [2, -3, 1, 4].entries()) {
    const link = addTestBody(world, { x: 0.3 * (index + 1), mass: 0.5 });
    const anchor = { x: link.x - 0.15, y: 0 };
    const joint = addRevoluteJoint(world, {
      bodyA: previousLink,
      bodyB: link,
      anchor,
      maxMotorTorque: 1,
    });
    joint.motorSpeed = motorSpeed;
    previousLink = link;
  }
  for (const link of world.bodies) {
    link.angularVelocity = 2;
    link.velocityX = 1;
    link.velocityY = link.angularVelocity * link.x;
  }
  const expectedMomentum = computeMomentum(world);

  advanceWorld(world, 5);

  const momentum = computeMomentum(world);
  expect(momentum.x).toBeCloseTo(expectedMomentum.x, 10);
  expect(momentum.y).toBeCloseTo(expectedMomentum.y, 10);
  expect(getRelativeError(momentum.angular, expectedMomentum.angular)).toBeLessThan(0.01);
});
