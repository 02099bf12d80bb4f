import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { rasterizeImage } from '@/rendering/rasterizeImage';

import { drawMascot, MASCOT_FRAME_SIZE } from './art/drawMascot';
import { loadHeadlessGraphics } from './art/headlessGraphics';

const OUTPUT_DIRECTORY = 'assets/images';
const SIZE_PX = 1024;
const CENTER_PX = SIZE_PX / 2;

/** `frameScale` is the mascot's share of the width. Android shows only the central two thirds. */
const IMAGES = [
  { fileName: 'icon.png', frameScale: 1, cornerRadiusPx: 0 },
  { fileName: 'adaptive-icon.png', frameScale: 0.62, cornerRadiusPx: 0 },
  { fileName: 'monochrome-icon.png', frameScale: 0.62, cornerRadiusPx: 0, isMonochrome: true },
  { fileName: 'splash.png', frameScale: 0.92, cornerRadiusPx: CENTER_PX },
];

/**
 * Android tints the alpha of a themed icon. This color matrix sets alpha = 3.2 - 0.9 red - 3 green, which
 * removes the yellow background and the pale gear.
 */
const MONOCHROME_MATRIX = [...new Array<number>(15).fill(0), -0.9, -3, 0, 0, 3.2];

async function main() {
  const graphics = await loadHeadlessGraphics();
  const { Skia, ClipOp } = graphics;
  const imageRect = Skia.XYWHRect(0, 0, SIZE_PX, SIZE_PX);
  const monochromePaint = Skia.Paint();
  monochromePaint.setColorFilter(Skia.ColorFilter.MakeMatrix(MONOCHROME_MATRIX));
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  for (const { fileName, frameScale, cornerRadiusPx, isMonochrome } of IMAGES) {
    const scale = (frameScale * SIZE_PX) / MASCOT_FRAME_SIZE;
    const outline = Skia.RRectXY(imageRect, cornerRadiusPx, cornerRadiusPx);
    const image = rasterizeImage(graphics, SIZE_PX, SIZE_PX, (canvas) => {
      canvas.clipRRect(outline, ClipOp.Intersect, true);
      canvas.saveLayer(isMonochrome ? monochromePaint : undefined);
      canvas.drawColor(Skia.Color(CHILD_COLORS.selected));
      canvas.translate(CENTER_PX, CENTER_PX);
      canvas.scale(scale, scale);
      drawMascot(canvas, graphics);
      canvas.restore();
    });
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.encodeToBytes());
  }
}

void main();
