import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import type { Graphics } from '../graphics';
import { rasterizeImage } from '../rasterizeImage';

const BLUR_SIGMA = 3.2;
/** A Gaussian blur is invisible beyond three standard deviations. */
const BLUR_EXTENT = 3 * BLUR_SIGMA;

/**
 * Draws a blurred copy of `path`, as an image with one pixel per unit. A recorded blur would run
 * again in every frame, because Skia caches no blur of a rotated shape. Modifies `paint`.
 */
export function drawHalo(graphics: Graphics, canvas: SkCanvas, path: SkPath, paint: SkPaint): void {
  const { Skia, BlurStyle, FilterMode, MipmapMode } = graphics;
  const { x, y, width, height } = path.computeTightBounds();
  const margin = BLUR_EXTENT + paint.getStrokeWidth() / 2;
  const widthPx = Math.ceil(width + 2 * margin);
  const heightPx = Math.ceil(height + 2 * margin);

  paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, BLUR_SIGMA, true));
  const image = rasterizeImage(graphics, widthPx, heightPx, (haloCanvas) => {
    haloCanvas.translate(margin - x, margin - y);
    haloCanvas.drawPath(path, paint);
  });
  canvas.drawImageOptions(image, x - margin, y - margin, FilterMode.Linear, MipmapMode.None);
  image.dispose();
}
