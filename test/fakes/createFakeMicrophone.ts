import type { CaptureResult, Microphone, MicrophonePermission } from '@/services/audio/Microphone';

import { createTestTone } from '../support/createTestTone';

type MicrophoneState = {
  permission: MicrophonePermission;
  /** The adult's answer to the next system prompt. */
  promptResponse: MicrophonePermission;
  /** What a capture yields when it is stopped. */
  captureResult: CaptureResult;
  isCapturing: boolean;
  promptCount: number;
  openSettingsCount: number;
};

type FakeMicrophone = Microphone & {
  state: MicrophoneState;
  emitLevel(level: number): void;
  /** Ends the capture without `stop`, as the duration limit or an interruption does. */
  endCapture(result?: CaptureResult): void;
};

export function createFakeMicrophone(overrides: Partial<MicrophoneState> = {}): FakeMicrophone {
  const state: MicrophoneState = {
    permission: 'granted',
    promptResponse: 'granted',
    captureResult: { status: 'captured', clip: createTestTone({ durationMs: 200 }) },
    isCapturing: false,
    promptCount: 0,
    openSettingsCount: 0,
    ...overrides,
  };
  let capture: { onLevel(level: number): void; resolve(result: CaptureResult): void } | null = null;

  function endCapture(result = state.captureResult) {
    state.isCapturing = false;
    capture?.resolve(result);
    capture = null;
  }

  return {
    state,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined' || state.permission === 'denied') {
        state.promptCount += 1;
        state.permission = state.promptResponse;
      }
      return state.permission;
    },
    async openSettings() {
      state.openSettingsCount += 1;
    },
    startCapture(onLevel) {
      state.isCapturing = true;
      const result = new Promise<CaptureResult>((resolve) => {
        capture = { onLevel, resolve };
      });
      if (state.permission !== 'granted') {
        endCapture({ status: 'interrupted' });
      }
      return { stop: () => endCapture(), result };
    },
    emitLevel: (level) => capture?.onLevel(level),
    endCapture,
  };
}
