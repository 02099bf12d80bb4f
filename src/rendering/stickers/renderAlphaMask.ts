import type { SkCanvas } from '@shopify/react-native-skia';

import type { Graphics } from '../graphics';
import { rasterizeImage } from '../rasterizeImage';
import type { AlphaMask } from './traceContours';

const BYTES_PER_PIXEL = 4;
/** The same in both native layouts, RGBA and BGRA. */
const ALPHA_BYTE_OFFSET = 3;

export function renderAlphaMask(
  graphics: Graphics,
  size: number,
  drawContent: (canvas: SkCanvas) => void,
): AlphaMask {
  const image = rasterizeImage(graphics, size, size, drawContent);
  const bytes = image.readPixels();
  image.dispose();
  if (bytes === null) {
    throw new Error(`cannot read the pixels of a ${size}x${size} px mask`);
  }
  const alphas: number[] = [];
  for (let offset = ALPHA_BYTE_OFFSET; offset < bytes.length; offset += BYTES_PER_PIXEL) {
    alphas.push(bytes[offset] ?? 0);
  }
  return { size, alphas };
}
