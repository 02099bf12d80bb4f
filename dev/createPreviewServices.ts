import { deviceIdGenerator } from '@/services/ids/deviceIdGenerator';
import type { Services } from '@/services/Services';
import { createDeviceSpeech } from '@/services/speech/createDeviceSpeech';
import { deviceStorage } from '@/services/storage/deviceStorage';

import { createFakeAudioPlayback } from '../test/fakes/createFakeAudioPlayback';
import { createFakeFileStore } from '../test/fakes/createFakeFileStore';

/** The device services that have a web implementation, and stand-ins for the others. */
export function createPreviewServices(): Services {
  const fileStore = createFakeFileStore();
  const audioPlayback = createFakeAudioPlayback();
  return {
    audioPlayback,
    fileStore,
    // Chromium logs an error for a vibration that starts before the first completed tap.
    haptics: { playPattern() {} },
    idGenerator: deviceIdGenerator,
    languageTags: navigator.languages,
    speech: createDeviceSpeech(),
    storage: deviceStorage,
  };
}
