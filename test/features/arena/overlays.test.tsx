import { getColorScheme } from '@/domain/colorSchemes';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { Playback } from '@/features/arena/playback/timeline';
import type { ArenaScene } from '@/features/arena/scene/arenaScene';
import { drawArena } from '@/features/arena/scene/drawArena';
import { FORCE_COLORS } from '@/features/arena/scene/forceOverlay';

import { findWorkletViolations } from '../../support/findWorkletViolations';
import { countColorPixels, countDifferentPixels, renderPixels } from '../../support/pixels';
import { createDesignPlayback, createTestPlayback, PHONE_VIEWPORT } from './createTestPlayback';

const { walker, runner, flyer, tracked, topHeavy } = SAMPLE_BUILDS;

function renderFrame(
  scene: ArenaScene,
  playback: Playback | null,
  timeS: number,
  hasForceOverlay = false,
) {
  return renderPixels(PHONE_VIEWPORT.width, PHONE_VIEWPORT.height, (canvas) =>
    drawArena(canvas, scene, playback, PHONE_VIEWPORT, timeS, hasForceOverlay),
  );
}

function listVisibleForces(pixels: Uint32Array): string[] {
  return Object.entries(FORCE_COLORS)
    .filter(([, color]) => countColorPixels(pixels, color) > 0)
    .map(([forceType]) => forceType);
}

describe('the force overlay', () => {
  test.each([
    { name: 'walker', parts: walker, expectedForces: ['weight', 'wind', 'ground'] },
    { name: 'sailing robot', parts: tracked, expectedForces: ['weight', 'wind', 'ground'] },
    { name: 'flyer', parts: flyer, expectedForces: ['weight', 'lift', 'wind'] },
  ])('shows $expectedForces on a $name', ({ parts, expectedForces }) => {
    const { scene, playback } = createTestPlayback(parts, 'sky');

    expect(listVisibleForces(renderFrame(scene, playback, 5, true))).toEqual(expectedForces);
  });

  test('draws equal arrows for the lift and the weight of a cruising flyer', () => {
    const { scene, playback } = createTestPlayback(flyer, 'sky');

    const pixels = renderFrame(scene, playback, 9, true);

    const areaRatio =
      countColorPixels(pixels, FORCE_COLORS.lift) / countColorPixels(pixels, FORCE_COLORS.weight);
    expect(Math.abs(areaRatio - 1)).toBeLessThan(0.1);
  });

  test('is absent from a run', () => {
    const { scene, playback } = createTestPlayback(walker, 'flat');

    expect(listVisibleForces(renderFrame(scene, playback, 5))).toEqual([]);
  });
});

describe('the previous robot', () => {
  const design = { parts: runner, previousParts: topHeavy, colorScheme: 0 };
  const { scene, playback } = createDesignPlayback(design, 'flat');
  const sceneWithoutOverlay = { ...scene, previousRunOverlay: null };

  test.each([
    { moment: 'before the run', framePlayback: null, timeS: 0 },
    { moment: 'when it tips over', framePlayback: playback, timeS: 2.5 },
  ])('is in view $moment', ({ framePlayback, timeS }) => {
    const pixels = renderFrame(scene, framePlayback, timeS);

    const basePixels = renderFrame(sceneWithoutOverlay, framePlayback, timeS);
    expect(countDifferentPixels(pixels, basePixels)).toBeGreaterThan(2000);
  });

  test('is translucent', () => {
    const { primary } = getColorScheme(design.colorScheme);

    const opaquePixelCount = countColorPixels(renderFrame(scene, null, 0), primary);

    expect(opaquePixelCount).toBe(
      countColorPixels(renderFrame(sceneWithoutOverlay, null, 0), primary),
    );
  });

  test('adds only plain data and Skia objects to what the UI thread receives', () => {
    expect(findWorkletViolations({ drawArena, scene, playback })).toEqual([]);
  });
});
