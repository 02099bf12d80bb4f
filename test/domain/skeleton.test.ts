import { sumBy } from '@/domain/arrays';
import { getPart } from '@/domain/partCatalog';
import { PLACEHOLDER_TORSO } from '@/domain/placeholderTorso';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { buildPartSkeleton, buildSkeleton, getSocket } from '@/domain/skeleton';
import { createPlacements, PLACEMENT_SLOTS } from '@/domain/slots';

test('puts the torso first', () => {
  expect(buildSkeleton(SAMPLE_BUILDS.walker).parts[0]).toMatchObject({
    slot: 'torso',
    firstBodyIndex: 0,
  });
});

test('divides the mass of the parts among the bodies', () => {
  const expectedMassKg = sumBy(SAMPLE_BUILDS.walker, ({ partId }) => getPart(partId).mass);

  const { bodies } = buildSkeleton(SAMPLE_BUILDS.walker);

  expect(sumBy(bodies, (body) => body.massKg)).toBeCloseTo(expectedMassKg);
});

test('attaches parts to a placeholder when there is no torso', () => {
  const { parts } = buildSkeleton(createPlacements({ head: 'head-screen' }));

  expect(parts.map((part) => part.definition.id)).toEqual([PLACEHOLDER_TORSO.id, 'head-screen']);
});

test('has a socket for every slot without any part', () => {
  expect(Object.keys(buildSkeleton([]).sockets).sort()).toEqual([...PLACEMENT_SLOTS].sort());
});

test('puts the extra1 socket on the neck when there is no head', () => {
  const skeleton = buildSkeleton(createPlacements({ torso: 'torso-egg' }));

  expect(getSocket(skeleton, 'extra1')).toEqual(getSocket(skeleton, 'head'));
});

test.each([
  ['an unknown partId', 'head-from-a-later-version'],
  ['a part in a socket that it does not fit', 'legs-piston'],
])('skips %s', (_description, partId) => {
  const { parts } = buildSkeleton(createPlacements({ torso: 'torso-egg', head: partId }));

  expect(parts.map((part) => part.slot)).toEqual(['torso']);
});

test('mirrors the bodies of a flipped part', () => {
  const part = getPart('legs-kart');
  const expectedXs = buildPartSkeleton(part).bodies.map((body) => 0 - body.offset.x);

  const { bodies } = buildPartSkeleton(part, 'legs', true);

  expect(bodies.map((body) => body.offset.x)).toEqual(expectedXs);
});

test('keeps the left arm on the left of a flipped torso', () => {
  const skeleton = buildSkeleton([{ partId: 'torso-egg', slot: 'torso', flipped: true }]);

  expect(getSocket(skeleton, 'armL').offset.x).toBeLessThan(0);
});
