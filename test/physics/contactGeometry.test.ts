import { measureMaxPenetration } from '@/physics';

import { addTestBody, createTerrainBox, createTestWorld, recordSamples } from './factories';

test('a sharp tip that barely overhangs a ledge does not sink past its corner', () => {
  const world = createTestWorld([createTerrainBox({ minX: 0 })]);
  const vertices = [
    { x: -0.1, y: -0.02 },
    { x: 0.2, y: -0.02 },
    { x: 0.2, y: 0.1 },
  ];
  const colliders = [{ type: 'polygon', vertices, friction: 1, restitution: 0 } as const];
  addTestBody(world, { x: 0.0995, y: 0.019, colliders });

  const penetrations = recordSamples(world, 1, () => measureMaxPenetration(world));

  expect(Math.max(...penetrations)).toBeLessThan(0.005);
});
