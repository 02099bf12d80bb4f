import type { Graphics } from '../graphics';
import { renderAlphaMask } from './renderAlphaMask';

const SAMPLE_GRID_SIZE = 16;

/** Whether `pngBytes` fails to decode or is transparent at every point of a sample grid. */
export function isBlankPng(graphics: Graphics, pngBytes: Uint8Array): boolean {
  const { Skia } = graphics;
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
  if (image === null) {
    return true;
  }
  const { alphas } = renderAlphaMask(graphics, SAMPLE_GRID_SIZE, (canvas) => {
    canvas.scale(SAMPLE_GRID_SIZE / image.width(), SAMPLE_GRID_SIZE / image.height());
    canvas.drawImage(image, 0, 0);
  });
  image.dispose();
  return alphas.every((alpha) => alpha === 0);
}
