import { getPart, listPartsForSlot } from '@/domain/partCatalog';
import type { PartDef } from '@/domain/partDef';
import { listPartTraits, type PartTrait } from '@/domain/partTraits';
import { PART_SLOTS } from '@/domain/slots';

const PLAIN_LEGS: PartDef = { ...getPart('legs-piston'), gait: 'none', mass: 2, thrust: 0 };

test.each<[string, Partial<PartDef>, PartTrait[]]>([
  ['a light part without a gait', {}, []],
  ['a walking part', { gait: 'walk' }, ['walks']],
  ['a running part', { gait: 'run' }, ['runs']],
  ['a hopping part', { gait: 'hop' }, ['hops']],
  ['a massive walking part', { gait: 'walk', mass: 9 }, ['walks', 'heavy']],
  ['a part whose thrust exceeds its weight', { thrust: 20 }, ['lifts']],
  ['a part whose thrust equals its weight', { thrust: 19.6 }, []],
  ['a massive part that lifts itself', { mass: 9, thrust: 100 }, ['lifts']],
  ['an extra with the mass of light legs', { slot: 'extra' }, ['heavy']],
])('lists the traits of %s', (_description, overrides, expectedTraits) => {
  expect(listPartTraits({ ...PLAIN_LEGS, ...overrides })).toEqual(expectedTraits);
});

test.each(PART_SLOTS)('marks some but less than half of the %s parts as heavy', (slot) => {
  const parts = listPartsForSlot(slot);

  const heavyParts = parts.filter((part) => listPartTraits(part).includes('heavy'));

  expect(heavyParts.length).toBeGreaterThan(0);
  expect(heavyParts.length).toBeLessThan(parts.length / 2);
});
