import type { Shape } from '@/domain/shapes';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import type { Lighting } from '@/rendering/drawing/drawing';
import { recordDrawing } from '@/rendering/drawing/recordDrawing';
import { renderDrawing } from '@/rendering/drawing/renderDrawing';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { renderPixels } from '../../support/pixels';

const SIZE_PX = 64;
const CENTER_PX = SIZE_PX / 2;
const RADIUS_PX = 10;
const PALETTE = { light: '#FFFFFF' };
const GLOWING_DISC: Shape<'light'> = {
  type: 'circle',
  center: [CENTER_PX, CENTER_PX],
  radius: RADIUS_PX,
  fill: 'light',
  glow: true,
};

/** Returns the alpha of each pixel in the row through the center of the disc. */
function renderCenterRow(lighting: Lighting): number[] {
  const drawing = recordDrawing(SKIA_GRAPHICS, [GLOWING_DISC], PALETTE, lighting);
  const pixels = renderPixels(SIZE_PX, 1, (canvas) => {
    canvas.translate(0, -CENTER_PX);
    renderDrawing(canvas, drawing, STATIC_ART_STATE);
  });
  return Array.from(pixels, (pixel) => pixel % 256);
}

test.each([
  { lighting: 'day', hasHalo: false },
  { lighting: 'night', hasHalo: true },
] as const)('a glowing shape has a halo by $lighting: $hasHalo', ({ lighting, hasHalo }) => {
  const alphas = renderCenterRow(lighting);

  expect(alphas[CENTER_PX + RADIUS_PX + 3] !== 0).toBe(hasHalo);
});

test('a halo fades out before both edges of its image', () => {
  const visibleAlphas = renderCenterRow('night').filter((alpha) => alpha > 0);

  expect(visibleAlphas.at(0)).toBeLessThan(4);
  expect(visibleAlphas.at(-1)).toBeLessThan(4);
});

test('creates no more recorders than the shapes have levels of nesting', () => {
  const recorderSpy = jest.spyOn(SKIA_GRAPHICS.Skia, 'PictureRecorder');
  const group: Shape<'light'> = { type: 'group', shapes: [GLOWING_DISC] };

  recordDrawing(SKIA_GRAPHICS, [group, group, group, group], PALETTE);

  expect(recorderSpy.mock.calls.length).toBeLessThanOrEqual(2);
});
