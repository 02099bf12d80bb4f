import { getLocales } from 'expo-localization';

import { createDeviceAudioPlayback } from './audio/createDeviceAudioPlayback';
import { createDeviceMicrophone } from './audio/createDeviceMicrophone';
import { createDeviceFileStore } from './files/createDeviceFileStore';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceIdGenerator } from './ids/deviceIdGenerator';
import type { Services } from './Services';
import { createDeviceShareSheet } from './sharing/createDeviceShareSheet';
import { createDeviceStickerCapture } from './sharing/createDeviceStickerCapture';
import { createDeviceSpeech } from './speech/createDeviceSpeech';
import { deviceStorage } from './storage/deviceStorage';

export function createDeviceServices(): Services {
  const fileStore = createDeviceFileStore('document');
  const audioPlayback = createDeviceAudioPlayback(fileStore);
  return {
    audioPlayback,
    cacheFileStore: createDeviceFileStore('cache'),
    fileStore,
    haptics: deviceHaptics,
    idGenerator: deviceIdGenerator,
    languageTags: getLocales().map((locale) => locale.languageTag),
    microphone: createDeviceMicrophone(audioPlayback),
    shareSheet: createDeviceShareSheet(),
    speech: createDeviceSpeech(),
    stickerCapture: createDeviceStickerCapture(),
    storage: deviceStorage,
  };
}
