import { useState, type RefObject } from 'react';

import type { Robot, StickerPose } from '@/domain/records';
import type { StockStickerId } from '@/domain/stockStickers';
import { STICKER_SIZE_PX, type StickerSubject } from '@/rendering/stickers/renderSticker';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/state/StoresProvider';

import type { StickerViewHandle } from '../components/StickerView';
import { useStickerImage } from './useStickerImage';
import { useStickerSharing, type SharingStatus } from './useStickerSharing';

/** A `stockId` takes precedence; the other fields are retained for the return to the robot. */
export type StickerSelection = {
  pose: StickerPose;
  hasNameBanner: boolean;
  stockId: StockStickerId | null;
};

const INITIAL_SELECTION: StickerSelection = { pose: 'wave', hasNameBanner: false, stockId: null };

export function useStickerMaker(robot: Robot, viewRef: RefObject<StickerViewHandle | null>) {
  const { cacheFileStore, fileStore } = useServices();
  const { stickers } = useStores();
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const { pose, hasNameBanner, stockId } = selection;
  const subject: StickerSubject =
    stockId === null ? { type: 'robot', robot, pose } : { type: 'stock', stockId };
  const { image, reportLoadError, redrawImage } = useStickerImage(subject, STICKER_SIZE_PX);

  async function writeStickerFile(): Promise<string> {
    if (viewRef.current === null) {
      throw new Error('The sticker view is not mounted');
    }
    const pngBytes = await viewRef.current.capturePng();
    if (stockId !== null) {
      const path = `stickers/${stockId}.png`;
      await cacheFileStore.writeBytes(path, pngBytes);
      return cacheFileStore.resolveUri(path);
    }
    const result = await stickers.saveSticker(robot, pose, pngBytes, hasNameBanner);
    if (result.status === 'failed') {
      throw result.error;
    }
    return fileStore.resolveUri(result.sticker.imagePath);
  }

  const sharing = useStickerSharing(writeStickerFile);
  const status: SharingStatus = image.status === 'failed' ? 'failed' : sharing.status;

  return {
    selection,
    image,
    status,
    reportLoadError,
    setShareAnchor: sharing.setAnchor,
    /** Ignored while sending, because the captured image must match the selection at the press. */
    updateSelection(changes: Partial<StickerSelection>) {
      if (!sharing.isActive()) {
        sharing.clearFailure();
        setSelection((previous) => ({ ...previous, ...changes }));
      }
    },
    /** Draws the image again if that failed, and otherwise shares it. */
    runMainAction() {
      if (image.status === 'failed') {
        sharing.clearFailure();
        redrawImage();
      } else {
        void sharing.shareSticker();
      }
    },
  };
}
