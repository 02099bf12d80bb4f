import { getLocales } from 'expo-localization';

import { createHttpCloudApi } from './api/createHttpCloudApi';
import { createDeviceAudioPlayback } from './audio/createDeviceAudioPlayback';
import { createDeviceMicrophone } from './audio/createDeviceMicrophone';
import { createDeviceFileStore } from './files/createDeviceFileStore';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceIdGenerator } from './ids/deviceIdGenerator';
import { createDeviceNetworkMonitor } from './network/createDeviceNetworkMonitor';
import type { Services } from './Services';
import { createDeviceShareSheet } from './sharing/createDeviceShareSheet';
import { createDeviceStickerCapture } from './sharing/createDeviceStickerCapture';
import { createDeviceSpeech } from './speech/createDeviceSpeech';
import { deviceStorage } from './storage/deviceStorage';
import { deviceTokenStore } from './token/deviceTokenStore';
import { limitToInstallation } from './token/limitToInstallation';

export function createDeviceServices(apiUrl: string): Services {
  const fileStore = createDeviceFileStore('document');
  const audioPlayback = createDeviceAudioPlayback(fileStore);
  return {
    audioPlayback,
    cacheFileStore: createDeviceFileStore('cache'),
    cloudApi: createHttpCloudApi(apiUrl),
    fileStore,
    haptics: deviceHaptics,
    idGenerator: deviceIdGenerator,
    languageTags: getLocales().map((locale) => locale.languageTag),
    microphone: createDeviceMicrophone(audioPlayback),
    networkMonitor: createDeviceNetworkMonitor(),
    shareSheet: createDeviceShareSheet(),
    speech: createDeviceSpeech(),
    stickerCapture: createDeviceStickerCapture(),
    storage: deviceStorage,
    tokenStore: limitToInstallation(deviceTokenStore, fileStore),
  };
}
