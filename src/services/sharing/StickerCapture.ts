import type { View } from 'react-native';

export type StickerCapture = {
  /**
   * Returns a square `view` as a PNG of `sizePx`, transparent wherever the view draws nothing. The
   * view must not be collapsable, and must be laid out at `sizePx` to give a sharp image.
   */
  capturePng(view: View, sizePx: number): Promise<Uint8Array>;
};
