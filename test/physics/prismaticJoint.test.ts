import {
  addPrismaticJoint,
  getJointLinearSpeed,
  getJointTranslation,
  getPrismaticJointGap,
} from '@/physics';
import type { PrismaticJointDef } from '@/physics/prismaticJoint';

import {
  addFixedBase,
  addTestBody,
  advanceWorld,
  createTerrainBox,
  createTestWorld,
  GRAVITY_MPS2,
} from './factories';

/** A 1 kg slider on a vertical axis, anchored off its centre of mass. */
function createSlider(options: Partial<PrismaticJointDef>) {
  const world = createTestWorld([createTerrainBox()]);
  const slider = addTestBody(world);
  const joint = addPrismaticJoint(world, {
    bodyA: addFixedBase(world),
    bodyB: slider,
    anchor: { x: 0.1, y: 0.05 },
    axis: { x: 0, y: 1 },
    ...options,
  });
  return { world, slider, joint };
}

test('a free slider accelerates by the component of gravity along its axis', () => {
  const { world, joint } = createSlider({ axis: { x: 4, y: -3 } });

  advanceWorld(world, 1);

  expect(getJointLinearSpeed(joint)).toBeCloseTo((3 / 5) * GRAVITY_MPS2, 2);
});

test('a sideways load neither opens nor turns the joint', () => {
  const { world, slider, joint } = createSlider({ axis: { x: 1, y: 0 } });

  advanceWorld(world, 1);

  expect(getPrismaticJointGap(joint)).toBeLessThan(0.001);
  expect(slider.angle).toBeCloseTo(0, 2);
});

test('a falling slider stops at its limit', () => {
  const { world, joint } = createSlider({ limits: { lower: -0.3, upper: 0.1 } });

  advanceWorld(world, 1);

  expect(getJointTranslation(joint)).toBeCloseTo(-0.3, 3);
});

test.each([100, 5300, 1e7])('a spring of %d N/m sags by weight / stiffness', (stiffness) => {
  const { world, joint } = createSlider({ spring: { stiffness, damping: 10 } });

  advanceWorld(world, 3);

  expect(getJointTranslation(joint) * stiffness).toBeCloseTo(-GRAVITY_MPS2, 2);
});

test('a motor stronger than the weight lifts at its target speed', () => {
  const { world, joint } = createSlider({ maxMotorForce: 20 });
  joint.motorSpeed = 0.5;

  advanceWorld(world, 1);

  expect(getJointLinearSpeed(joint)).toBeCloseTo(0.5, 4);
});

test('a motor weaker than the weight only slows the fall', () => {
  const { world, joint } = createSlider({ maxMotorForce: 9 });
  joint.motorSpeed = 0.5;

  advanceWorld(world, 1);

  expect(getJointLinearSpeed(joint)).toBeCloseTo(9 - GRAVITY_MPS2, 2);
});

test('a zero axis is rejected', () => {
  expect(() => createSlider({ axis: { x: 0, y: 0 } })).toThrow('axis (0, 0) has no direction');
});
