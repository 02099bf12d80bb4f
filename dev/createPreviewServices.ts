import { createAudioPlayback } from '@/services/audio/playback/createAudioPlayback';
import { deviceIdGenerator } from '@/services/ids/deviceIdGenerator';
import type { Services } from '@/services/Services';
import { createDeviceSpeech } from '@/services/speech/createDeviceSpeech';
import { deviceStorage } from '@/services/storage/deviceStorage';

import type { PreviewQuery } from './previewQuery';
import { createPreviewChannel } from './services/createPreviewChannel';
import { createPreviewFileStore } from './services/createPreviewFileStore';
import { createPreviewMicrophone } from './services/createPreviewMicrophone';
import { createPreviewStickerCapture } from './services/createPreviewStickerCapture';
import { createPreviewTokenStore } from './services/createPreviewTokenStore';
import { previewCloudApi } from './services/previewCloudApi';
import { previewNetworkMonitor } from './services/previewNetworkMonitor';
import { previewShareSheet } from './services/previewShareSheet';

/** The device services that have a web implementation, and stand-ins for the others. */
export async function createPreviewServices(query: PreviewQuery): Promise<Services> {
  const fileStore = await createPreviewFileStore('phone-files');
  const audioPlayback = createAudioPlayback(createPreviewChannel, fileStore);
  return {
    audioPlayback,
    cacheFileStore: await createPreviewFileStore('phone-cache'),
    cloudApi: previewCloudApi,
    fileStore,
    // Chromium logs an error for a vibration that starts before the first completed tap.
    haptics: { playPattern() {} },
    idGenerator: deviceIdGenerator,
    languageTags: navigator.languages,
    microphone: createPreviewMicrophone(audioPlayback, query.microphone),
    networkMonitor: previewNetworkMonitor,
    shareSheet: previewShareSheet,
    speech: createDeviceSpeech(),
    stickerCapture: createPreviewStickerCapture(query.capture),
    storage: deviceStorage,
    tokenStore: createPreviewTokenStore('phone-credentials'),
  };
}
