import { generateRandomParts } from '@/domain/generateRandomParts';
import { PART_CATALOG } from '@/domain/partCatalog';
import { canSaveRobot } from '@/domain/robotRules';
import { createSeededRandom } from '@/simulation/seededRandom';

const nextRandom = createSeededRandom(1);
const BUILDS = Array.from({ length: 500 }, () => generateRandomParts(nextRandom));

test('returns only builds that can be saved', () => {
  expect(BUILDS.filter((parts) => !canSaveRobot(parts))).toEqual([]);
});

test('uses every part of the catalog', () => {
  const partIds = new Set(BUILDS.flat().map(({ partId }) => partId));

  expect(partIds.size).toBe(PART_CATALOG.length);
});
