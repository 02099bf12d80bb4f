import { ARENA_IDS } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { getColorScheme } from '@/domain/colorSchemes';
import type { Playback } from '@/features/arena/playback/timeline';
import { recordArenaScene, type ArenaScene } from '@/features/arena/scene/arenaScene';
import { drawArena } from '@/features/arena/scene/drawArena';
import { COMMON_COLORS } from '@/rendering/landscape/palette';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { countColorPixels, countDifferentPixels, renderPixels } from '../../support/pixels';
import { createTestPlayback, PHONE_VIEWPORT } from './createTestPlayback';

const { walker, flyer } = SAMPLE_BUILDS;
const WALKER_DESIGN = { parts: walker, colorScheme: 0 };
const { width, height } = PHONE_VIEWPORT;

function renderFrame(scene: ArenaScene, playback: Playback | null, timeS: number) {
  return renderPixels(width, height, (canvas) =>
    drawArena(canvas, scene, playback, PHONE_VIEWPORT, timeS),
  );
}

test.each(ARENA_IDS)('shows the robot at the start of the %s arena', (arenaId) => {
  const pixels = renderFrame(recordArenaScene(SKIA_GRAPHICS, WALKER_DESIGN, arenaId), null, 0);

  expect(countColorPixels(pixels, getColorScheme(0).primary)).toBeGreaterThan(1000);
});

test('gives each arena its own sky and ground colors', () => {
  const frames = ARENA_IDS.map((arenaId) =>
    renderFrame(recordArenaScene(SKIA_GRAPHICS, WALKER_DESIGN, arenaId), null, 0),
  );

  const cornerColors = frames.flatMap((pixels) => [pixels[0], pixels[pixels.length - 1]]);

  expect(new Set(cornerColors).size).toBe(2 * ARENA_IDS.length);
});

test('draws the same frame for a time, whichever frames were drawn before', () => {
  const { scene, playback } = createTestPlayback(flyer, 'gap');
  const expectedPixels = renderFrame(scene, playback, 5);

  renderFrame(scene, playback, 12);
  renderFrame(scene, playback, 1);

  expect(countDifferentPixels(renderFrame(scene, playback, 5), expectedPixels)).toBe(0);
});

test.each([
  { isMotionReduced: false, hasConfetti: true },
  { isMotionReduced: true, hasConfetti: false },
])(
  'has confetti after the flag: $hasConfetti when isMotionReduced is $isMotionReduced',
  ({ isMotionReduced, hasConfetti }) => {
    const { scene, playback, timeline } = createTestPlayback(flyer, 'gap', isMotionReduced);

    const pixels = renderFrame(scene, playback, (timeline.finishTimeS ?? NaN) + 0.5);

    // Nothing else in this arena is violet.
    expect(countColorPixels(pixels, COMMON_COLORS.violet) > 0).toBe(hasConfetti);
  },
);

test('animates the scene before the run', () => {
  const scene = recordArenaScene(SKIA_GRAPHICS, WALKER_DESIGN, 'flat');

  expect(
    countDifferentPixels(renderFrame(scene, null, 0), renderFrame(scene, null, 1)),
  ).toBeGreaterThan(1000);
});

describe('under Reduce Motion', () => {
  const { scene, playback } = createTestPlayback(flyer, 'gap', true);

  test('the scene is still before the run', () => {
    expect(countDifferentPixels(renderFrame(scene, null, 0), renderFrame(scene, null, 1))).toBe(0);
  });

  test('the scene is still after the run', () => {
    expect(
      countDifferentPixels(renderFrame(scene, playback, 12), renderFrame(scene, playback, 13)),
    ).toBe(0);
  });
});
