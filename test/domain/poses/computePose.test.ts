import { listPartsForSlot } from '@/domain/partCatalog';
import { computePose } from '@/domain/poses/computePose';
import { getBodyTransform } from '@/domain/poses/pose';
import type { Posture } from '@/domain/poses/posture';
import { buildRig } from '@/domain/poses/rig';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { buildSkeleton } from '@/domain/skeleton';
import { createPlacements, type PartPlacement } from '@/domain/slots';
import { readPose } from '@/simulation/assembly/measureRobot';
import { createSimulation } from '@/simulation/simulation';

import { fillSocket, WINDLESS_ENVIRONMENT } from '../../support/simulationFixtures';

function computeBodyTransform(parts: readonly PartPlacement[], bodyName: string, posture: Posture) {
  const skeleton = buildSkeleton(parts);
  const bodyIndex = skeleton.bodies.findIndex((body) => body.definition.name === bodyName);
  return getBodyTransform(computePose(buildRig(skeleton), posture), bodyIndex);
}

test.each(listPartsForSlot('legs'))('the rest pose on $id is where a simulation starts', (legs) => {
  const parts = fillSocket(SAMPLE_BUILDS.walker, legs);
  const expectedPose = readPose(createSimulation(parts, WINDLESS_ENVIRONMENT).state.robot);

  const pose = computePose(buildRig(buildSkeleton(parts)), {});

  expect(pose).toEqual(expectedPose.map((value) => expect.closeTo(value, 6)));
});

test.each(['walker', 'runner', 'hopper', 'tentacled'] as const)(
  'a crouch lowers the %s',
  (name) => {
    const standingY = computeBodyTransform(SAMPLE_BUILDS[name], 'torso', {}).y;

    const { y } = computeBodyTransform(SAMPLE_BUILDS[name], 'torso', { crouch: 1 });

    expect(y).toBeLessThan(standingY - 0.02);
  },
);

test('a crouch keeps the feet flat', () => {
  const { angle } = computeBodyTransform(SAMPLE_BUILDS.walker, 'frontFoot', { crouch: 1 });

  expect(angle).toBeCloseTo(0);
});

test('a lean leaves the feet where they are', () => {
  const expectedTransform = computeBodyTransform(SAMPLE_BUILDS.walker, 'frontFoot', {});

  const transform = computeBodyTransform(SAMPLE_BUILDS.walker, 'frontFoot', { torsoLean: 0.2 });

  expect(transform).toEqual(expectedTransform);
});

test('a raised arm keeps a held object upright', () => {
  const parts = createPlacements({ torso: 'torso-egg', armR: 'arm-umbrella' });
  const expectedAngle = computeBodyTransform(parts, 'umbrella', {}).angle;

  const { angle } = computeBodyTransform(parts, 'umbrella', {
    rightArmRaise: 1,
    rightArmBend: 0.5,
  });

  expect(angle).toBeCloseTo(expectedAngle);
});
