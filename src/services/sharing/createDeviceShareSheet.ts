import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from './ShareSheet';

export function createDeviceShareSheet(): ShareSheet {
  let isOpen = false;

  return {
    async sharePng(fileUri, anchor) {
      // A concurrent call rejects on Android and can crash an iPad.
      if (isOpen) {
        return;
      }
      isOpen = true;
      try {
        await shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png', anchor });
      } finally {
        isOpen = false;
      }
    },
  };
}
