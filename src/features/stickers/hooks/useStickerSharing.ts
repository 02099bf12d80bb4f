import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useParentApproval } from '@/components/parent-gate/useParentApproval';
import { useServices } from '@/services/ServicesContext';
import type { ShareAnchor } from '@/services/sharing/ShareSheet';

export type SharingStatus = 'idle' | 'preparing' | 'failed';

/** `writeStickerFile` runs only after the gate has been passed, and returns the file's URI. */
export function useStickerSharing(writeStickerFile: () => Promise<string>) {
  const { shareSheet, haptics } = useServices();
  const navigation = useNavigation();
  const requestParentApproval = useParentApproval();
  const [status, setStatus] = useState<SharingStatus>('idle');
  const anchorRef = useRef<ShareAnchor>(undefined);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isActiveRef = useRef(false);

  async function openShareSheet() {
    setStatus('preparing');
    const fileUri = await writeStickerFile();
    setStatus('idle');
    if (navigation.isFocused()) {
      await shareSheet.sharePng(fileUri, anchorRef.current);
    }
  }

  async function shareSticker() {
    if (isActiveRef.current) {
      return;
    }
    isActiveRef.current = true;
    setStatus('idle');
    try {
      if (await requestParentApproval()) {
        await openShareSheet();
      }
    } catch (error) {
      console.warn('Sharing a sticker failed', error);
      haptics.playPattern('warning');
      setStatus('failed');
    } finally {
      isActiveRef.current = false;
    }
  }

  return {
    status,
    shareSticker,
    /** True from a press of Send until the gate or the share sheet closes. */
    isActive: () => isActiveRef.current,
    clearFailure: () => setStatus('idle'),
    setAnchor(anchor: ShareAnchor) {
      anchorRef.current = anchor;
    },
  };
}
