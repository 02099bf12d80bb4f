import { createPropShape } from '@/domain/illustrations';
import {
  CHAPTER_IDS,
  getChapterCoverPage,
  getCoverIllustration,
  getExperimentIllustration,
  getManualPage,
  getPageIllustration,
  listChapterPages,
  MANUAL_PAGES,
  PRINCIPLE_IDS,
  TOOL_IDS,
} from '@/domain/manual';
import type { MechanismType } from '@/domain/mechanisms';
import { PART_CATALOG } from '@/domain/partCatalog';
import { PART_CATEGORIES, type PartCategory } from '@/domain/partDef';
import { findPlacedPart } from '@/domain/skeleton';
import { getStockIllustration, STOCK_STICKER_IDS } from '@/domain/stockStickers';
import englishManual from '@assets/manual/en.json';

function listCategoryParts(category: PartCategory) {
  return PART_CATALOG.filter((part) => part.category === category);
}

test('has a page for every part', () => {
  expect(PART_CATALOG.map(({ id }) => getManualPage(id).type)).toEqual(
    Array(PART_CATALOG.length).fill('part'),
  );
});

test('lists the pages in the order of their chapters', () => {
  expect(CHAPTER_IDS.flatMap(listChapterPages)).toEqual(MANUAL_PAGES);
});

test('has a code of ethics of five points', () => {
  expect(listChapterPages('ethics')).toHaveLength(5);
});

test.each(CHAPTER_IDS)('takes the cover of the %s chapter from its own pages', (chapterId) => {
  expect(getChapterCoverPage(chapterId).chapterId).toBe(chapterId);
});

test.each([
  ['chapters', CHAPTER_IDS],
  ['gizmos', PART_CATEGORIES],
  ['toolsets', Object.keys(TOOL_IDS)],
  ['tools', Object.values(TOOL_IDS).flat()],
  ['ethics', PRINCIPLE_IDS],
] as const)('has texts for exactly its %s', (section, expectedIds) => {
  expect(Object.keys(englishManual[section])).toEqual(expectedIds);
});

describe('the illustrations of the manual and the stock pack', () => {
  const layers = [
    getCoverIllustration(),
    ...MANUAL_PAGES.map((page) => (page.type === 'part' ? [] : getPageIllustration(page))),
    ...PART_CATEGORIES.map(getExperimentIllustration),
    ...STOCK_STICKER_IDS.map(getStockIllustration),
  ].flat();

  test('use only parts that fit their sockets', () => {
    const placements = layers.flatMap((layer) => ('parts' in layer ? layer.parts : []));

    expect(placements.filter((entry) => !findPlacedPart([entry], entry.slot))).toEqual([]);
  });

  test('use only props with valid shapes', () => {
    const propLayers = layers.flatMap((layer) => ('prop' in layer ? [layer] : layer.attachments));

    expect(() => propLayers.map(createPropShape)).not.toThrow();
  });
});

describe('the claims of the gizmo pages', () => {
  test.each<[PartCategory, MechanismType[]]>([
    ['tentacle', ['pressureWave']],
    ['mixer', ['gearbox', 'uprightSpring', 'turbine']],
    ['sensor', ['stepSensor', 'tiltSensor', 'gapSensor']],
  ])('every %s part has one of the mechanisms %j', (category, expectedTypes) => {
    const otherParts = listCategoryParts(category).filter(
      ({ mechanisms }) => !mechanisms.some(({ type }) => expectedTypes.includes(type)),
    );

    expect(otherParts.map(({ id }) => id)).toEqual([]);
  });

  test('most exoskeleton parts have a torque boost', () => {
    const parts = listCategoryParts('exoskeleton');

    const boostingParts = parts.filter(({ mechanisms }) =>
      mechanisms.some(({ type }) => type === 'torqueBoost'),
    );

    expect(boostingParts.length).toBeGreaterThan(parts.length / 2);
  });

  test('no decor part has thrust or a mechanism', () => {
    const activeParts = listCategoryParts('decor').filter(
      ({ thrust, mechanisms }) => thrust > 0 || mechanisms.length > 0,
    );

    expect(activeParts.map(({ id }) => id)).toEqual([]);
  });
});
