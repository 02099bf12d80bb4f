import { addAngularMotor } from '@/physics';

import { addTestBody, advanceWorld, createZeroGravityWorld } from './factories';

test.each([
  { behavior: 'accelerates a body at torque / inertia', durationS: 1, expectedSpeed: 2 },
  { behavior: 'holds its target speed once reached', durationS: 4, expectedSpeed: 5 },
])('an angular motor $behavior', ({ durationS, expectedSpeed }) => {
  const world = createZeroGravityWorld();
  const body = addTestBody(world, { inertia: 1.5 });
  const motor = addAngularMotor(world, { body, maxMotorTorque: 3 });
  motor.motorSpeed = 5;

  advanceWorld(world, durationS);

  expect(body.angularVelocity).toBeCloseTo(expectedSpeed, 9);
});
