import { AVATAR_COLORS, getAvatarParts, suggestAvatarColor } from '@/domain/avatars';
import { findPart } from '@/domain/partCatalog';

const PLACEMENTS = AVATAR_COLORS.flatMap(getAvatarParts);

test('builds every avatar from catalog parts', () => {
  expect(PLACEMENTS.filter(({ partId }) => findPart(partId) === undefined)).toEqual([]);
});

test.each(['head', 'legs'])('gives each of the nine avatars its own %s', (slot) => {
  const partIds = PLACEMENTS.filter((part) => part.slot === slot).map(({ partId }) => partId);

  expect(new Set(partIds).size).toBe(9);
});

test.each([
  { usedColors: [], expectedColor: 0 },
  { usedColors: [0, 1, 3], expectedColor: 2 },
  { usedColors: [...AVATAR_COLORS, 0], expectedColor: 1 },
])('suggests $expectedColor when $usedColors are used', ({ usedColors, expectedColor }) => {
  expect(suggestAvatarColor(usedColors)).toBe(expectedColor);
});
