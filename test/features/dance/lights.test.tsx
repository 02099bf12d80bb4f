import { getItem } from '@/domain/arrays';
import { computeDanceLayout } from '@/features/dance/scene/danceLayout';
import { recordDanceScene } from '@/features/dance/scene/danceScene';
import { drawRoom } from '@/features/dance/scene/roomArt';
import { MAX_SLEW_RATIO } from '@/rendering/dance/beatClock';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { MUSIC_IDS, MUSIC_LOOPS, type MusicId } from '@/services/audio/musicLoops';

import { listSamples } from '../../rendering/dance/sampling';
import { DANCE_BUILDS } from '../../support/danceBuilds';
import { countDifferentPixels, renderPixels } from '../../support/pixels';

const WINDOW = { width: 390, height: 840 };
const LAYOUT = computeDanceLayout(WINDOW, { left: 0, top: 119, right: 390, bottom: 690 });
const POINTS_PER_PIXEL = 15;
const FRAME_DURATION_S = 1 / 30;
/** WCAG counts a pair of opposing changes of this much relative luminance as a flash. */
const FLASH_LUMINANCE_CHANGE = 0.1;

const { rooms } = recordDanceScene(
  SKIA_GRAPHICS,
  { parts: DANCE_BUILDS.legless, colorScheme: 0 },
  LAYOUT,
);

function renderRoom(musicId: MusicId, beat: number): Uint32Array {
  return renderPixels(
    WINDOW.width / POINTS_PER_PIXEL,
    WINDOW.height / POINTS_PER_PIXEL,
    (canvas) => {
      canvas.scale(1 / POINTS_PER_PIXEL, 1 / POINTS_PER_PIXEL);
      canvas.translate(LAYOUT.view.x, LAYOUT.view.y);
      canvas.scale(LAYOUT.view.scale, LAYOUT.view.scale);
      drawRoom(canvas, rooms[musicId], LAYOUT, beat);
    },
  );
}

function computeLuminance(pixel: number): number {
  const getChannel = (shift: number) => (((pixel >>> shift) & 0xff) / 255) ** 2.2;
  return 0.2126 * getChannel(24) + 0.7152 * getChannel(16) + 0.0722 * getChannel(8);
}

function countFlashes(luminances: number[]): number {
  let extreme = getItem(luminances, 0);
  let direction = 0;
  let changeCount = 0;
  for (const luminance of luminances) {
    const change = luminance - extreme;
    if (Math.sign(change) === direction) {
      extreme = luminance;
    } else if (Math.abs(change) >= FLASH_LUMINANCE_CHANGE) {
      extreme = luminance;
      direction = Math.sign(change);
      changeCount += 1;
    }
  }
  return changeCount / 2;
}

test('the flash counter finds four flashes in four pulses', () => {
  expect(countFlashes([0, 0.2, 0, 0.2, 0.3, 0, 0.05, 0, 0.2, 0, 0.2, 0])).toBe(4);
});

describe.each(MUSIC_IDS)('the %s room', (musicId) => {
  test('flashes at most three times a second anywhere, even while the clock catches up', () => {
    const beatsPerSecond = ((1 + MAX_SLEW_RATIO) * MUSIC_LOOPS[musicId].beatsPerMinute) / 60;
    const frames = listSamples(0, 1, FRAME_DURATION_S).map((timeS) => [
      ...renderRoom(musicId, timeS * beatsPerSecond),
    ]);

    const flashCounts = getItem(frames, 0).map((_, pixelIndex) =>
      countFlashes(frames.map((pixels) => computeLuminance(getItem(pixels, pixelIndex)))),
    );

    expect(Math.max(...flashCounts)).toBeLessThanOrEqual(3);
  });

  test('changes at least a fifth of the floor from one beat to the next', () => {
    const renderFloor = (beat: number) => {
      const pixels = renderRoom(musicId, beat);
      return pixels.slice(Math.floor((pixels.length * LAYOUT.view.y) / WINDOW.height));
    };
    const floorPixels = renderFloor(1);

    const changedCount = countDifferentPixels(floorPixels, renderFloor(2));

    expect(changedCount / floorPixels.length).toBeGreaterThanOrEqual(0.2);
  });
});

test('each loop has its own wall color', () => {
  const cornerPixels = MUSIC_IDS.map((musicId) => renderRoom(musicId, 0)[0]);

  expect(new Set(cornerPixels).size).toBe(MUSIC_IDS.length);
});
