import { AlphaType, ColorType, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { rasterizeImage } from '@/rendering/rasterizeImage';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

/** Returns the pixels in row order, each as 0xRRGGBBAA. */
export function readPixels(image: SkImage): Uint32Array {
  const { width, height } = image.getImageInfo();
  const bytes = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (bytes === null) {
    throw new Error(`cannot read the pixels of a ${width}x${height} image`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return new Uint32Array(width * height).map((_, index) => view.getUint32(4 * index));
}

export function renderPixels(
  width: number,
  height: number,
  drawContent: (canvas: SkCanvas) => void,
): Uint32Array {
  const image = rasterizeImage(SKIA_GRAPHICS, width, height, drawContent);
  const pixels = readPixels(image);
  image.dispose();
  return pixels;
}

/** Converts `#RRGGBB` to an opaque pixel. */
export function parsePixel(color: string): number {
  return parseInt(`${color.slice(1)}FF`, 16);
}

export function countColorPixels(pixels: Uint32Array, color: string): number {
  const expectedPixel = parsePixel(color);
  return pixels.filter((pixel) => pixel === expectedPixel).length;
}

export function countDifferentPixels(first: Uint32Array, second: Uint32Array): number {
  return first.filter((pixel, index) => pixel !== second[index]).length;
}
