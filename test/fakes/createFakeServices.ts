import type { Services } from '@/services/Services';

import { createFakeAudioPlayback } from './createFakeAudioPlayback';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeIdGenerator } from './createFakeIdGenerator';
import { createFakeMicrophone } from './createFakeMicrophone';
import { createFakeSpeech } from './createFakeSpeech';
import { createFakeStorage } from './createFakeStorage';

export type FakeServices = ReturnType<typeof createDefaultFakes>;

function createDefaultFakes() {
  return {
    audioPlayback: createFakeAudioPlayback(),
    fileStore: createFakeFileStore(),
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    languageTags: ['en-GB'],
    microphone: createFakeMicrophone(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
  } satisfies Services;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultFakes(), ...overrides };
}
