import type { SkCanvas } from '@shopify/react-native-skia';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createFillPaint } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import { rasterizeImage } from '@/rendering/rasterizeImage';

import { loadFont } from './loadFont';

export type GridCell = {
  label: string;
  /** Draws with the origin at the cell's upper left corner. */
  drawContent: (canvas: SkCanvas) => void;
};

type GridLayout = { columnCount: number; cellWidthPx: number; cellHeightPx: number };

const BACKGROUND_COLOR = '#FFF4E4';
const LABEL_COLOR = '#2D2245';
const LABEL_FONT_SIZE_PX = 14;
const LABEL_HEIGHT_PX = 22;

export function writeGridImage(
  graphics: Graphics,
  outputPath: string,
  cells: readonly GridCell[],
  { columnCount, cellWidthPx, cellHeightPx }: GridLayout,
): void {
  const { Skia } = graphics;
  const font = loadFont(graphics, '700Bold', LABEL_FONT_SIZE_PX);
  const labelPaint = createFillPaint(graphics, LABEL_COLOR);
  const rowHeightPx = cellHeightPx + LABEL_HEIGHT_PX;
  const heightPx = Math.ceil(cells.length / columnCount) * rowHeightPx;

  const image = rasterizeImage(graphics, columnCount * cellWidthPx, heightPx, (canvas) => {
    canvas.clear(Skia.Color(BACKGROUND_COLOR));
    cells.forEach(({ label, drawContent }, index) => {
      const rowIndex = Math.floor(index / columnCount);
      canvas.save();
      canvas.translate((index % columnCount) * cellWidthPx, rowIndex * rowHeightPx);
      canvas.drawText(label, 8, cellHeightPx + LABEL_FONT_SIZE_PX, labelPaint, font);
      const cellRect = Skia.XYWHRect(0, 0, cellWidthPx, cellHeightPx);
      canvas.clipRect(cellRect, graphics.ClipOp.Intersect, false);
      drawContent(canvas);
      canvas.restore();
    });
  });
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, image.encodeToBytes());
  console.log(outputPath);
}
