import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { getItem } from '@/domain/arrays';
import type { Point } from '@/domain/shapes';

import { createFillPaint } from '../drawing/paths';
import type { Graphics } from '../graphics';
import { renderAlphaMask } from './renderAlphaMask';
import { traceContours } from './traceContours';

// The cut is the line on which the blurred silhouette falls to a low alpha. It lies at an almost
// constant distance from the art, rounds its corners and bridges narrow gaps. It is drawn as a
// path, so one small mask serves every output size.

const MASK_SIZE_PX = 192;
const BLUR_SIGMA_PX = 2.7;
/** 5% of 255, about 1.65 σ from a straight edge. No 8-bit alpha equals it. */
const ALPHA_THRESHOLD = 12.5;
/** Makes translucent glass, and strings thinner than a mask pixel, count as solid. */
const SILHOUETTE_ALPHA_GAIN = 3;

/** The edge extends at most this fraction of the image's side beyond the content. */
export const MAX_EDGE_FRACTION = (2.2 * BLUR_SIGMA_PX) / MASK_SIZE_PX;

function createSilhouettePaint({ Skia, TileMode }: Graphics): SkPaint {
  const zeroRow = [0, 0, 0, 0, 0];
  const alphaRow = [0, 0, 0, SILHOUETTE_ALPHA_GAIN, 0];
  const colorFilter = Skia.ColorFilter.MakeMatrix([zeroRow, zeroRow, zeroRow, alphaRow].flat());
  const silhouette = Skia.ImageFilter.MakeColorFilter(colorFilter, null);
  const paint = Skia.Paint();
  paint.setImageFilter(
    Skia.ImageFilter.MakeBlur(BLUR_SIGMA_PX, BLUR_SIGMA_PX, TileMode.Decal, silhouette),
  );
  return paint;
}

/** Returns the midpoint of each side of a closed polygon, starting after its first vertex. */
function listMidpoints(polygon: readonly Point[]): Point[] {
  return polygon.map(([x, y], index) => {
    const [nextX, nextY] = getItem(polygon, (index + 1) % polygon.length);
    return [(x + nextX) / 2, (y + nextY) / 2];
  });
}

/** A quadratic B-spline. Averaging the vertices twice first removes the noise of 8-bit alpha. */
function createSmoothPath({ Skia }: Graphics, contour: readonly Point[]): SkPath {
  const controlPoints = listMidpoints(listMidpoints(contour));
  const endPoints = listMidpoints(controlPoints);
  const builder = Skia.PathBuilder.Make();
  builder.moveTo(...getItem(endPoints, endPoints.length - 1));
  controlPoints.forEach((point, index) => builder.quadTo(...point, ...getItem(endPoints, index)));
  return builder.build();
}

/** Draws the white backing of what `drawContent` draws in a square of `sizePx`. It has no holes. */
export function drawDieCutEdge(
  graphics: Graphics,
  canvas: SkCanvas,
  sizePx: number,
  drawContent: (canvas: SkCanvas) => void,
): void {
  const magnification = sizePx / MASK_SIZE_PX;
  const mask = renderAlphaMask(graphics, MASK_SIZE_PX, (maskCanvas) => {
    maskCanvas.saveLayer(createSilhouettePaint(graphics));
    maskCanvas.scale(1 / magnification, 1 / magnification);
    drawContent(maskCanvas);
    maskCanvas.restore();
  });

  const paint = createFillPaint(graphics, CHILD_COLORS.surface);
  canvas.save();
  canvas.scale(magnification, magnification);
  for (const contour of traceContours(mask, ALPHA_THRESHOLD)) {
    canvas.drawPath(createSmoothPath(graphics, contour), paint);
  }
  canvas.restore();
}
