import { getItem } from '@/domain/arrays';
import type { Position } from '@/domain/colliders';
import { mechanismSchema } from '@/domain/mechanisms';
import { findPart, getPart, listPartsForSlot, PART_CATALOG } from '@/domain/partCatalog';
import { parsePartDef, PART_CATEGORIES } from '@/domain/partDef';
import { buildPartSkeleton } from '@/domain/skeleton';
import englishManual from '@assets/manual/en.json';
import spanishManual from '@assets/manual/es.json';

function isConvex(vertices: readonly Position[]): boolean {
  return vertices.every((a, index) => {
    const b = getItem(vertices, (index + 1) % vertices.length);
    const c = getItem(vertices, (index + 2) % vertices.length);
    return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x) > 0;
  });
}

test('has at least 100 parts', () => {
  expect(PART_CATALOG.length).toBeGreaterThanOrEqual(100);
});

test.each(PART_CATEGORIES)('has at least 6 parts in the category %s', (category) => {
  const parts = PART_CATALOG.filter((part) => part.category === category);

  expect(parts.length).toBeGreaterThanOrEqual(6);
});

test('gives every part outside the decor category a mechanism or thrust', () => {
  const inertParts = PART_CATALOG.filter(
    (part) => part.category !== 'decor' && part.mechanisms.length === 0 && part.thrust === 0,
  );

  expect(inertParts.map((part) => part.id)).toEqual([]);
});

test('uses every type of mechanism', () => {
  const types = new Set(PART_CATALOG.flatMap((part) => part.mechanisms.map(({ type }) => type)));

  expect(types.size).toBe(mechanismSchema.options.length);
});

test('has a unique id for each part', () => {
  const ids = PART_CATALOG.map((part) => part.id);

  expect(new Set(ids).size).toBe(ids.length);
});

test('uses the id of each part as its manualText', () => {
  expect(PART_CATALOG.filter((part) => part.manualText !== part.id)).toEqual([]);
});

test('names the part and the field in the error for an invalid definition', () => {
  const json = { ...getPart('head-cat'), mass: 0 };

  expect(() => parsePartDef(json)).toThrow(/"head-cat".*mass/s);
});

test('returns undefined for an unknown partId', () => {
  expect(findPart('head-from-a-later-version')).toBeUndefined();
});

test.each([
  ['English', englishManual],
  ['Spanish', spanishManual],
])('has %s manual text for exactly the parts of the catalog', (_language, manual) => {
  const expectedKeys = PART_CATALOG.map((part) => part.id).sort();

  expect(Object.keys(manual.parts).sort()).toEqual(expectedKeys);
});

test.each(PART_CATALOG)('$id has only convex colliders', (part) => {
  const concaveBodies = buildPartSkeleton(part).bodies.filter((body) =>
    body.colliders.some((collider) => collider.type === 'polygon' && !isConvex(collider.vertices)),
  );

  expect(concaveBodies.map((body) => body.definition.name)).toEqual([]);
});

test.each(listPartsForSlot('torso'))(
  '$id has a socket for every part that mounts on it',
  (part) => {
    const slots = Object.keys(buildPartSkeleton(part).sockets).sort();

    expect(slots).toEqual(['armL', 'armR', 'back', 'extra2', 'head', 'legs']);
  },
);

test.each(listPartsForSlot('torso'))('$id has a single root body', (part) => {
  expect(part.bodies.filter((body) => body.parent === undefined)).toHaveLength(1);
});

test.each(listPartsForSlot('head'))('$id has a socket for an extra', (part) => {
  expect(Object.keys(buildPartSkeleton(part).sockets)).toEqual(['extra1']);
});

test.each(listPartsForSlot('head'))('$id has a default voice', (part) => {
  expect(part.voice).toBeDefined();
});
