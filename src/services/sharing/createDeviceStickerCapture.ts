import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { StickerCapture } from './StickerCapture';

function convertBase64ToBytes(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}

async function captureView(view: View, sizePx: number): Promise<Uint8Array> {
  // view-shot reads `width` and `height` as points on iOS and as pixels on Android.
  const size = Platform.OS === 'ios' ? sizePx / PixelRatio.get() : sizePx;
  // The default result is a temporary file, which would outlive a deleted robot.
  const options = { format: 'png', result: 'base64', width: size, height: size } as const;
  return convertBase64ToBytes(await captureRef(view, options));
}

export function createDeviceStickerCapture(): StickerCapture {
  let previousCapture: Promise<unknown> = Promise.resolve();

  return {
    capturePng(view, sizePx) {
      // Captures run in sequence, because on Android they all encode into one static buffer.
      const capture = previousCapture.then(() => captureView(view, sizePx));
      previousCapture = Promise.allSettled([capture]);
      return capture;
    },
  };
}
