import { addRevoluteJoint, measureBodyPenetration, measureMaxJointGap } from '@/physics';

import { addBlock, addDisc, addTestBody, createTerrainBox, createTestWorld } from './factories';

test.each([
  { pose: 'a block clear of the ground', addShape: addBlock, x: -1, y: 0.06, expectedM: 0 },
  { pose: 'a block in the ground', addShape: addBlock, x: -1, y: 0.02, expectedM: 0.03 },
  { pose: 'a block in a wall', addShape: addBlock, x: 0.19, y: -0.5, expectedM: 0.01 },
  { pose: 'a disc on a corner', addShape: addDisc, x: 0.09, y: 0.12, expectedM: 0.05 },
  { pose: 'a disc with a buried centre', addShape: addDisc, x: -1, y: -0.1, expectedM: 0.3 },
])('the penetration of $pose is $expectedM m', ({ addShape, x, y, expectedM }) => {
  const world = createTestWorld([createTerrainBox({ maxX: 0 })]);
  const body = addShape(world, { x, y });

  const penetrationM = measureBodyPenetration(world, body);

  expect(penetrationM).toBeCloseTo(expectedM, 12);
});

test('the joint gap is the distance between the two anchors', () => {
  const world = createTestWorld();
  const bodyB = addTestBody(world);
  addRevoluteJoint(world, { bodyA: addTestBody(world), bodyB, anchor: { x: 1, y: 0 } });

  bodyB.x = 0.03;
  bodyB.y = 0.04;

  expect(measureMaxJointGap(world)).toBeCloseTo(0.05, 12);
});
