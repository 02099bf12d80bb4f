import type { SkCanvas } from '@shopify/react-native-skia';

import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import type { Bounds } from '@/rendering/bounds';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import { recordPicture } from '@/rendering/drawing/recordDrawing';
import { drawLandscape } from '@/rendering/landscape/drawLandscape';
import { drawContactShadow } from '@/rendering/landscape/effects/contactShadow';
import { recordEffectArt } from '@/rendering/landscape/effects/effectArt';
import { drawFlag, recordFlag } from '@/rendering/landscape/flag';
import { COMMON_COLORS } from '@/rendering/landscape/palette';
import { recordLandscape, type Landscape } from '@/rendering/landscape/recordLandscape';
import { createCircle } from '@/rendering/landscape/shapes/primitives';
import { ARENA_THEMES } from '@/rendering/landscape/themes/arenaThemes';
import { CANYON_THEME } from '@/rendering/landscape/themes/canyon';
import { MEADOW_THEME } from '@/rendering/landscape/themes/meadow';
import { PARK_THEME } from '@/rendering/landscape/themes/park';
import { SNOW_THEME } from '@/rendering/landscape/themes/snow';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { buildTerrainProfile } from '@/simulation/environment/terrainProfile';

import {
  countColorPixels,
  countDifferentPixels,
  parsePixel,
  renderPixels,
} from '../../support/pixels';

const LEVEL_TERRAIN = buildTerrainProfile(-5, [{ lengthM: 25 }]);
const MEADOW = recordLandscape(SKIA_GRAPHICS, MEADOW_THEME, LEVEL_TERRAIN);

const isOpaque = (pixel: number) => (pixel & 0xff) === 0xff;

/** Draws at one pixel per centimeter. */
function drawView(canvas: SkCanvas, landscape: Landscape, visibleBounds: Bounds, anchorY = 0) {
  const anchorX = (visibleBounds.left + visibleBounds.right) / 2;
  canvas.translate(-visibleBounds.left, -visibleBounds.top);
  drawLandscape(canvas, landscape, { visibleBounds, anchorX, anchorY }, STATIC_ART_STATE);
}

function renderView(landscape: Landscape, bounds: Bounds, anchorY = 0) {
  return renderPixels(bounds.right - bounds.left, bounds.bottom - bounds.top, (canvas) =>
    drawView(canvas, landscape, bounds, anchorY),
  );
}

function removeSky(landscape: Landscape): Landscape {
  const skyPaint = SKIA_GRAPHICS.Skia.Paint();
  skyPaint.setAlphaf(0);
  return { ...landscape, skyPaint };
}

function measureColorDistance(first: number, second: number): number {
  const getDifference = (shift: number) => ((first >>> shift) & 0xff) - ((second >>> shift) & 0xff);
  return Math.hypot(getDifference(24), getDifference(16), getDifference(8));
}

describe.each(Object.entries(ARENA_THEMES))('the theme of the %s arena', (_, theme) => {
  const landscape = recordLandscape(SKIA_GRAPHICS, theme, LEVEL_TERRAIN);

  test('has a backdrop that differs from the main color of every robot', () => {
    const minColorDistance = 60;
    const pixels = renderView(landscape, { left: -150, top: -480, right: 750, bottom: 0 });
    const sampledPixels = pixels.filter((_, index) => index % 53 === 0);

    const similarFractions = COLOR_SCHEMES.map(({ primary }) => {
      const isSimilar = (pixel: number) =>
        measureColorDistance(pixel, parsePixel(primary)) < minColorDistance;
      return sampledPixels.filter(isSimilar).length / sampledPixels.length;
    });

    expect(Math.max(...similarFractions)).toBeLessThan(0.01);
  });

  test.each([0, -250])('shows no sky below the horizon with the camera at y = %d', (anchorY) => {
    const bounds = { left: -900, top: -10, right: 2400, bottom: 30 };

    const pixels = renderView(removeSky(landscape), bounds, anchorY);

    expect(pixels.every(isOpaque)).toBe(true);
  });
});

test.each([
  { feature: 'a hill', theme: MEADOW_THEME, section: { riseM: 0.8 }, expectedHeightCm: 40 },
  { feature: 'a block step', theme: PARK_THEME, section: { stepM: 0.33 }, expectedHeightCm: 33 },
  { feature: 'a trestle ramp', theme: SNOW_THEME, section: { riseM: 0.9 }, expectedHeightCm: 45 },
  { feature: 'a hollow', theme: CANYON_THEME, section: { stepM: -0.3 }, expectedHeightCm: -30 },
])('draws $feature at the height of the terrain', ({ theme, section, expectedHeightCm }) => {
  const terrain = buildTerrainProfile(-1, [
    { lengthM: 2 },
    { lengthM: 2, ...section },
    { lengthM: 2 },
  ]);
  // A prop below the surface leaves the outline of the ground bare.
  const surfaceProps = [createCircle(0, 20, 1, 'soil')];
  const landscape = {
    ...removeSky(recordLandscape(SKIA_GRAPHICS, { ...theme, surfaceProps }, terrain)),
    layers: [],
  };

  const column = renderView(landscape, { left: 200, top: -100, right: 201, bottom: 100 });

  expect(Math.abs(100 - column.findIndex(isOpaque) - expectedHeightCm)).toBeLessThanOrEqual(1);
});

test.each([
  { end: 'left', left: -550 },
  { end: 'right', left: 2000 },
])('draws a bumper beyond the $end end of the terrain', ({ left }) => {
  const pixels = renderView(MEADOW, { left, top: -50, right: left + 50, bottom: 0 });

  expect(countColorPixels(pixels, COMMON_COLORS.yellow)).toBeGreaterThan(pixels.length / 2);
});

test('draws no more pictures for a view when the terrain is four times as long', () => {
  const [shortCount, longCount] = [12, 48].map((lengthM) => {
    const terrain = buildTerrainProfile(-6, [{ lengthM }]);
    const drawPicture = jest.fn();
    recordPicture(SKIA_GRAPHICS, (canvas) => {
      jest.spyOn(canvas, 'drawPicture').mockImplementation(drawPicture);
      drawView(canvas, recordLandscape(SKIA_GRAPHICS, MEADOW_THEME, terrain), {
        left: -150,
        top: -480,
        right: 150,
        bottom: 170,
      });
    });
    return drawPicture.mock.calls.length;
  });

  expect(shortCount).toBeGreaterThan(0);
  expect(longCount).toBe(shortCount);
});

test('shrinks the contact shadow as its caster rises', () => {
  const art = recordEffectArt(SKIA_GRAPHICS, MEADOW.palette);
  const measureShadowArea = (bottom: number) =>
    renderPixels(200, 20, (canvas) =>
      drawContactShadow(canvas, art, MEADOW.spans, {
        left: 50,
        top: bottom - 100,
        right: 150,
        bottom,
      }),
    ).filter((pixel) => pixel !== 0).length;

  expect(measureShadowArea(-100)).toBeLessThan(measureShadowArea(0) / 2);
  expect(measureShadowArea(-100)).toBeGreaterThan(0);
});

test('waves the flag as air passes', () => {
  const flag = recordFlag(SKIA_GRAPHICS, MEADOW.palette, { x: 10, baseY: 100, heightCm: 85 });
  const bounds = { left: 0, top: 0, right: 100, bottom: 100 };
  const renderFlag = (wind: number) =>
    renderPixels(100, 100, (canvas) =>
      drawFlag(canvas, flag, bounds, { ...STATIC_ART_STATE, wind }),
    );

  expect(countDifferentPixels(renderFlag(0), renderFlag(1))).toBeGreaterThan(200);
});
