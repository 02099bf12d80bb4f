import type { Services } from '@/services/Services';

import { createFakeAudioPlayback } from './createFakeAudioPlayback';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeMicrophone } from './createFakeMicrophone';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeSpeech } from './createFakeSpeech';
import { createFakeStickerCapture } from './createFakeStickerCapture';
import { createFakeStoreServices } from './createFakeStoreServices';

export type FakeServices = ReturnType<typeof createDefaultFakes>;

function createDefaultFakes() {
  return {
    ...createFakeStoreServices(),
    audioPlayback: createFakeAudioPlayback(),
    cacheFileStore: createFakeFileStore(),
    haptics: createFakeHaptics(),
    languageTags: ['en-GB'],
    microphone: createFakeMicrophone(),
    shareSheet: createFakeShareSheet(),
    speech: createFakeSpeech(),
    stickerCapture: createFakeStickerCapture(),
  } satisfies Services;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultFakes(), ...overrides };
}
