import { Skia, type SkImage } from '@shopify/react-native-skia';
import { fireEventAsync, screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { passParentGate } from './parentGate';
import { readPixels } from './pixels';
import { pressButton } from './userActions';

/** Jest's `Image` never loads by itself. */
export async function loadStickerImage(): Promise<void> {
  await fireEventAsync(await screen.findByTestId('sticker-image'), 'load');
}

export async function sendSticker(): Promise<void> {
  await loadStickerImage();
  await pressButton('Send');
  await passParentGate();
}

/** Returns the content of the file that the share sheet received last. */
export function readSharedBytes({ shareSheet, ...services }: FakeServices): Promise<Uint8Array> {
  const uri = shareSheet.sharedUris.at(-1);
  for (const store of [services.fileStore, services.cacheFileStore]) {
    const path = store.listPaths().find((candidate) => store.resolveUri(candidate) === uri);
    if (path !== undefined) {
      return store.readBytes(path);
    }
  }
  throw new Error(`No file exists at the shared URI "${uri}"`);
}

export function decodePng(bytes: Uint8Array): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (image === null) {
    throw new Error(`${bytes.length} bytes do not decode as an image`);
  }
  return image;
}

export function getAlpha(pixel: number): number {
  return pixel & 0xff;
}

/** Counts the pixels that are not transparent in the outer rows and columns of a square image. */
export function countVisibleBorderPixels(image: SkImage): number {
  const size = image.width();
  const pixels = readPixels(image);
  return Array.from({ length: size })
    .flatMap((_, index) => [index, size * index, size * (index + 1) - 1, size * (size - 1) + index])
    .filter((pixelIndex) => getAlpha(pixels[pixelIndex] ?? 0) > 0).length;
}
