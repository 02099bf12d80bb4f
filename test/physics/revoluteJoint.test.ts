import { addRevoluteJoint, getJointAngle, getJointAngularSpeed, getMotorTorque } from '@/physics';
import type { RevoluteJointDef } from '@/physics/revoluteJoint';

import {
  addFixedBase,
  addTestBody,
  advanceWorld,
  createZeroGravityWorld,
  recordSamples,
} from './factories';

function createArm(options: Partial<RevoluteJointDef>) {
  const world = createZeroGravityWorld();
  const joint = addRevoluteJoint(world, {
    bodyA: addFixedBase(world),
    bodyB: addTestBody(world, { x: 0.2, angle: 1 }),
    anchor: { x: 0, y: 0 },
    ...options,
  });
  return { world, joint };
}

test('the angle is 0 in the pose at creation', () => {
  const { joint } = createArm({});

  expect(getJointAngle(joint)).toBe(0);
});

test('a motor reaches its target speed', () => {
  const { world, joint } = createArm({ maxMotorTorque: 20 });
  joint.motorSpeed = -8;

  advanceWorld(world, 1);

  expect(getJointAngularSpeed(joint)).toBeCloseTo(-8, 6);
});

test('the angle keeps counting past a full turn', () => {
  const { world, joint } = createArm({ maxMotorTorque: 1000 });
  joint.motorSpeed = 10;

  advanceWorld(world, 2);

  expect(getJointAngle(joint)).toBeCloseTo(20, 2);
});

test.each([
  { motorSpeed: 12, limitRad: 0.7 },
  { motorSpeed: -12, limitRad: -0.3 },
])('a motor at $motorSpeed rad/s stops at the limit $limitRad', ({ motorSpeed, limitRad }) => {
  const { world, joint } = createArm({ limits: { lower: -0.3, upper: 0.7 }, maxMotorTorque: 10 });
  joint.motorSpeed = motorSpeed;

  const angles = recordSamples(world, 1, () => Math.abs(getJointAngle(joint)));

  expect(Math.abs(Math.max(...angles) - Math.abs(limitRad))).toBeLessThan(0.015);
});

test('a limit releases the joint when the motor reverses', () => {
  const { world, joint } = createArm({ limits: { lower: -1, upper: 0.5 }, maxMotorTorque: 10 });
  joint.motorSpeed = 1;
  advanceWorld(world, 1);

  joint.motorSpeed = -1;
  advanceWorld(world, 0.5);

  expect(Math.abs(getJointAngle(joint))).toBeLessThan(0.01);
});

test('equal limits lock the joint', () => {
  const { world, joint } = createArm({ limits: { lower: 0, upper: 0 }, maxMotorTorque: 10 });
  joint.motorSpeed = 5;

  advanceWorld(world, 1);

  expect(getJointAngle(joint)).toBeCloseTo(0, 2);
});

test('a spring deflects by torque / stiffness', () => {
  const { world, joint } = createArm({ spring: { stiffness: 20, damping: 2 }, maxMotorTorque: 5 });
  joint.motorSpeed = 10;

  advanceWorld(world, 2);

  expect(getJointAngle(joint)).toBeCloseTo(5 / 20, 3);
});

test('a blocked motor reports its maximum torque', () => {
  const { world, joint } = createArm({ limits: { lower: 0, upper: 1 }, maxMotorTorque: 7 });
  joint.motorSpeed = -1;

  advanceWorld(world, 0.5);

  expect(getMotorTorque(world, joint)).toBeCloseTo(-7, 9);
});

test('reversed limits are rejected', () => {
  expect(() => createArm({ limits: { lower: 1, upper: -1 } })).toThrow('limits.lower 1 exceeds');
});
