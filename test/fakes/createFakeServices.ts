import type { Services } from '@/services/Services';

import { createFakeAudioPlayback } from './createFakeAudioPlayback';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeIdGenerator } from './createFakeIdGenerator';
import { createFakeMicrophone } from './createFakeMicrophone';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeSpeech } from './createFakeSpeech';
import { createFakeStickerCapture } from './createFakeStickerCapture';
import { createFakeStorage } from './createFakeStorage';

export type FakeServices = ReturnType<typeof createDefaultFakes>;

function createDefaultFakes() {
  return {
    audioPlayback: createFakeAudioPlayback(),
    cacheFileStore: createFakeFileStore(),
    fileStore: createFakeFileStore(),
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    languageTags: ['en-GB'],
    microphone: createFakeMicrophone(),
    shareSheet: createFakeShareSheet(),
    speech: createFakeSpeech(),
    stickerCapture: createFakeStickerCapture(),
    storage: createFakeStorage(),
  } satisfies Services;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultFakes(), ...overrides };
}
