import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Graphics } from './graphics';

/** Draws on a transparent raster surface, which needs no view and no GPU context. */
export function rasterizeImage(
  { Skia }: Graphics,
  widthPx: number,
  heightPx: number,
  drawContent: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (surface === null) {
    throw new Error(`cannot allocate a raster surface of ${widthPx}x${heightPx} px`);
  }
  drawContent(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
