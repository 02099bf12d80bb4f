import { getItem } from '@/domain/arrays';
import { getColorScheme } from '@/domain/colorSchemes';
import { generateRandomParts } from '@/domain/generateRandomParts';
import { computePose } from '@/domain/poses/computePose';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createPlacements } from '@/domain/slots';
import type { Lighting } from '@/rendering/drawing/drawing';
import { rasterizeImage } from '@/rendering/rasterizeImage';
import { computeArtBounds } from '@/rendering/robot/robotBounds';
import { drawShowroom } from '@/rendering/showroom/drawShowroom';
import { recordBackdrop } from '@/rendering/showroom/recordBackdrop';
import { recordExhibits, type ShowroomRobot } from '@/rendering/showroom/recordExhibits';
import {
  computeShowroomLayout,
  MAX_ROBOT_HEIGHT_CM,
  SLOT_WIDTH_CM,
} from '@/rendering/showroom/showroomLayout';
import { drawStandingRobot } from '@/rendering/showroom/standingRobot';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { createSeededRandom } from '@/simulation/seededRandom';

import { createTestRobots, MINIMAL_PARTS } from '../../support/recordFactories';

jest.mock('@/rendering/showroom/standingRobot', () => {
  const module = jest.requireActual('@/rendering/showroom/standingRobot');
  return { ...module, drawStandingRobot: jest.fn(module.drawStandingRobot) };
});

const ROBOTS = createTestRobots(60, { parts: SAMPLE_BUILDS.walker });
const PHONE_LAYOUT = computeLayout(390, 844);

function computeLayout(width: number, height: number) {
  return computeShowroomLayout({ width, top: 0.15 * height, bottom: 0.85 * height });
}

/** Returns each pixel of a frame around slot 30 as `#RRGGBBAA`. */
function renderColors(lighting: Lighting, width = 390, height = 844): string[] {
  const layout = computeLayout(width, height);
  const art = {
    backdrop: recordBackdrop(SKIA_GRAPHICS, layout, lighting),
    exhibits: recordExhibits(SKIA_GRAPHICS, ROBOTS, { layout, centerSlot: 30, lighting }),
  };
  const image = rasterizeImage(SKIA_GRAPHICS, width, height, (canvas) =>
    drawShowroom(canvas, art, {
      layout,
      pedestalCount: ROBOTS.length,
      placeholderSlot: null,
      scrollPosition: 30,
      spotlightPosition: 30,
      slotPosture: null,
      timeS: 0,
    }),
  );
  const hex = Buffer.from(Uint8Array.from(image.readPixels() ?? [])).toString('hex');
  image.dispose();
  return (hex.toUpperCase().match(/.{8}/g) ?? []).map((color) => `#${color}`);
}

function countPixels(colors: string[], opaqueColor: string): number {
  return colors.filter((color) => color === `${opaqueColor}FF`).length;
}

function measureFittedRobot(parts: ShowroomRobot['parts']) {
  const options = { layout: PHONE_LAYOUT, centerSlot: 0, lighting: 'day' } as const;
  const exhibits = recordExhibits(SKIA_GRAPHICS, createTestRobots(1, { parts }), options);
  const { art, scale } = getItem(exhibits, 0).robot;
  const { left, top, right } = computeArtBounds(art.bodies, computePose(art.rig, {}));
  return { heightCm: -top * scale, radiusCm: Math.max(-left, right) * scale };
}

beforeEach(() => jest.mocked(drawStandingRobot).mockClear());

test('keeps the eyes at full brightness at night', () => {
  expect(countPixels(renderColors('night'), getColorScheme(0).glow)).toBeGreaterThan(100);
});

test('dims the paint at night', () => {
  const { primary } = getColorScheme(0);

  const dayPixelCount = countPixels(renderColors('day'), primary);
  const nightPixelCount = countPixels(renderColors('night'), primary);

  // The magnet's spark has the same color and glows.
  expect(nightPixelCount).toBeLessThan(dayPixelCount / 50);
});

test('keeps the dark hip of a robot distinct from the night wall beside it', () => {
  const { width, originY, scale } = PHONE_LAYOUT;
  const hipIndex = Math.round(originY - 57 * scale) * width + width / 2;

  const colors = renderColors('night');

  const getGreenChannel = (index: number) => parseInt(getItem(colors, index).slice(3, 5), 16);
  const wallIndex = hipIndex - Math.round(28 * scale);
  expect(getGreenChannel(wallIndex)).toBeGreaterThan(1.5 * getGreenChannel(hipIndex));
});

test.each([
  [360, 640],
  [820, 1180],
  [960, 540],
])('leaves no gap in a viewport of %d by %d points', (width, height) => {
  const translucentColors = renderColors('day', width, height).filter(
    (color) => !color.endsWith('FF'),
  );

  expect(translucentColors.length).toBe(0);
});

test('records only the robots near the viewport', () => {
  const options = { layout: PHONE_LAYOUT, centerSlot: 30, lighting: 'day' } as const;

  const exhibits = recordExhibits(SKIA_GRAPHICS, ROBOTS, options);

  expect(exhibits.map((exhibit) => exhibit.slot)).toEqual([28, 29, 30, 31, 32]);
});

test('draws only the three visible robots of 60', () => {
  renderColors('day');

  expect(drawStandingRobot).toHaveBeenCalledTimes(3);
});

test('animates neighbors at least a second apart', () => {
  renderColors('day');

  const timesS = jest.mocked(drawStandingRobot).mock.calls.map(([, , timeS]) => timeS);
  expect(Math.abs(getItem(timesS, 0) - getItem(timesS, 1))).toBeGreaterThan(1);
  expect(Math.abs(getItem(timesS, 1) - getItem(timesS, 2))).toBeGreaterThan(1);
});

test('fits any build into its slot', () => {
  const nextRandom = createSeededRandom(3);

  const sizes = Array.from({ length: 200 }, () =>
    measureFittedRobot(generateRandomParts(nextRandom)),
  );

  expect(Math.max(...sizes.map((size) => size.heightCm))).toBeLessThan(MAX_ROBOT_HEIGHT_CM);
  expect(Math.max(...sizes.map((size) => size.radiusCm))).toBeLessThan(SLOT_WIDTH_CM / 2);
});

test('enlarges a build of two parts to more than half the available height', () => {
  const parts = createPlacements({ torso: 'torso-egg', head: 'head-dome' });

  expect(measureFittedRobot(parts).heightCm).toBeGreaterThan(MAX_ROBOT_HEIGHT_CM / 2);
});

test('gives a finite size to a robot whose parts this version lacks', () => {
  expect(measureFittedRobot(MINIMAL_PARTS).heightCm).toBeGreaterThan(0);
});
