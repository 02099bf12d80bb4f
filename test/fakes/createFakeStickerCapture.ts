import { Children, isValidElement, type ReactNode } from 'react';

import type { StickerCapture } from '@/services/sharing/StickerCapture';

import { createPauseControl } from './createPauseControl';

type CaptureFault = 'failed' | 'blank';

type FakeStickerCapture = StickerCapture & {
  /** `blank` resolves with a transparent image, as iOS can. `null` ends the fault. */
  setFault(fault: CaptureFault | null): void;
  /** Delays every capture until the returned function is called. */
  pause(): () => void;
};

const TRANSPARENT_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=';

/** Jest's `View` is a class component, so its ref exposes the props. */
function getChildImageBase64(view: unknown): string {
  const { children } = (view as { props: { children: ReactNode } }).props;
  for (const child of Children.toArray(children)) {
    if (isValidElement<{ source?: { uri: string } }>(child) && child.props.source) {
      return child.props.source.uri.replace('data:image/png;base64,', '');
    }
  }
  throw new Error('The captured view has no image');
}

/** Returns the PNG that the captured view displays, without its other children. */
export function createFakeStickerCapture(): FakeStickerCapture {
  let captureFault: CaptureFault | null = null;
  const { startPause, waitUntilResumed } = createPauseControl();

  return {
    async capturePng(view) {
      await waitUntilResumed();
      if (captureFault === 'failed') {
        throw new Error('The view cannot be captured');
      }
      const base64 = captureFault === 'blank' ? TRANSPARENT_PNG_BASE64 : getChildImageBase64(view);
      return new Uint8Array(Buffer.from(base64, 'base64'));
    },
    setFault(fault) {
      captureFault = fault;
    },
    pause: startPause,
  };
}
