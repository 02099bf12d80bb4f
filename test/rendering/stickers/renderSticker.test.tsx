import { getItem } from '@/domain/arrays';
import { PART_CATALOG } from '@/domain/partCatalog';
import { STICKER_POSES, type StickerPose } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import {
  createPlacements,
  MATCHING_SLOTS,
  PLACEMENT_SLOTS,
  type PartPlacement,
} from '@/domain/slots';
import { getStockIllustration, STOCK_STICKER_IDS } from '@/domain/stockStickers';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { renderSticker, STICKER_SIZE_PX } from '@/rendering/stickers/renderSticker';

import { readPixels } from '../../support/pixels';
import { countVisibleBorderPixels, getAlpha } from '../../support/stickers';

/** The layout does not depend on the size, so most tests use a small one. */
const SMALL_SIZE_PX = 128;
const MIN_EDGE_WIDTH_PX = 10;

const BUILDS = Object.entries({
  'two arms': SAMPLE_BUILDS.walker,
  tentacles: SAMPLE_BUILDS.tentacled,
  'only a left arm': SAMPLE_BUILDS.runner.filter(({ slot }) => slot !== 'armR'),
  'only wheels': createPlacements({ torso: 'torso-boiler', legs: 'legs-kart' }),
  'only a head': createPlacements({ torso: 'torso-egg', head: 'head-dome' }),
  'only a shell': createPlacements({ torso: 'torso-tank', back: 'back-shell' }),
});

function renderPose(parts: PartPlacement[], pose: StickerPose, sizePx = SMALL_SIZE_PX) {
  const robot = { parts, colorScheme: 0 };
  return renderSticker(SKIA_GRAPHICS, { type: 'robot', robot, pose }, sizePx);
}

function isColored(pixel: number): boolean {
  return getAlpha(pixel) > 0 && pixel >>> 8 !== 0xffffff;
}

/** Returns full robots that together have every part in every socket that it fits. */
function listCoveringBuilds(): PartPlacement[][] {
  const candidatesBySlot = PLACEMENT_SLOTS.map((slot) => ({
    slot,
    parts: PART_CATALOG.filter((part) => MATCHING_SLOTS[part.slot].includes(slot)),
  }));
  const buildCount = Math.max(...candidatesBySlot.map(({ parts }) => parts.length));
  return Array.from({ length: buildCount }, (_, buildIndex) =>
    candidatesBySlot.map(({ slot, parts }) => ({
      slot,
      partId: getItem(parts, buildIndex % parts.length).id,
      flipped: false,
    })),
  );
}

describe('a full-size sticker of a robot with glass and strings', () => {
  let pixels: Uint32Array;

  beforeAll(() => {
    const parts = [...SAMPLE_BUILDS.tentacled, ...createPlacements({ back: 'back-kite' })];
    pixels = readPixels(renderPose(parts, 'wave', STICKER_SIZE_PX));
  });

  test('has transparent corners', () => {
    const cornerIndices = [0, STICKER_SIZE_PX - 1, -STICKER_SIZE_PX, -1];

    expect(cornerIndices.map((index) => pixels.at(index))).toEqual([0, 0, 0, 0]);
  });

  test('is opaque wherever it has color', () => {
    const coloredPixels = pixels.filter(isColored);

    expect(coloredPixels.length).toBeGreaterThan(50_000);
    expect(coloredPixels.filter((pixel) => getAlpha(pixel) < 0xff).length).toBe(0);
  });

  test('has a white edge between every color and the transparent background', () => {
    const offsets = [-1, 1, -STICKER_SIZE_PX, STICKER_SIZE_PX].map(
      (step) => step * MIN_EDGE_WIDTH_PX,
    );

    const exposedPixels = pixels.filter(
      (pixel, index) =>
        isColored(pixel) && offsets.some((offset) => getAlpha(pixels[index + offset] ?? 0) < 0xff),
    );

    expect(exposedPixels.length).toBe(0);
  });

  test('has an antialiased cut', () => {
    const partialPixels = pixels.filter((pixel) => getAlpha(pixel) > 0 && getAlpha(pixel) < 0xff);

    expect(partialPixels.length).toBeGreaterThan(2 * STICKER_SIZE_PX);
  });
});

test.each(BUILDS)('the silhouettes of the poses differ by a tenth with %s', (_name, parts) => {
  const silhouettes = STICKER_POSES.map((pose) =>
    [...readPixels(renderPose(parts, pose))].map((pixel) => getAlpha(pixel) > 0),
  );

  const differenceFractions = silhouettes.map((silhouette, poseIndex) => {
    const nextSilhouette = getItem(silhouettes, (poseIndex + 1) % silhouettes.length);
    const changedFlags = silhouette.filter(
      (isCovered, index) => isCovered !== nextSilhouette[index],
    );
    return changedFlags.length / silhouette.filter(Boolean).length;
  });

  expect(Math.min(...differenceFractions)).toBeGreaterThan(0.1);
});

test.each(STICKER_POSES)('crops no part of the catalog in the %s pose', (pose) => {
  const croppedBuilds = listCoveringBuilds().filter(
    (parts) => countVisibleBorderPixels(renderPose(parts, pose)) > 0,
  );

  expect(croppedBuilds).toEqual([]);
});

test.each(STOCK_STICKER_IDS)('does not crop the stock sticker "%s"', (stockId) => {
  const image = renderSticker(SKIA_GRAPHICS, { type: 'stock', stockId }, SMALL_SIZE_PX);

  expect(countVisibleBorderPixels(image)).toBe(0);
});

test('the stock pack shows 12 robots with different heads', () => {
  const headIds = STOCK_STICKER_IDS.flatMap(getStockIllustration)
    .flatMap((layer) => ('parts' in layer ? layer.parts : []))
    .filter(({ slot }) => slot === 'head')
    .map(({ partId }) => partId);

  expect(new Set(headIds).size).toBe(12);
});
