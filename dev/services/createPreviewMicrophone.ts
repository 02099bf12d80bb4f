import type { AudioPlayback } from '@/services/audio/AudioPlayback';
import { createCaptureBuffer } from '@/services/audio/createCaptureBuffer';
import type { CaptureResult, Microphone, MicrophonePermission } from '@/services/audio/Microphone';
import { getSampleCount, type PcmClip } from '@/services/audio/processing/pcm';

import type { PreviewQuery } from '../previewQuery';
import { decodeAudio } from './decodeAudio';

/** The duration of one buffer of a device stream. */
const CHUNK_MS = 100;
const PAUSE_BETWEEN_REPEATS_MS = 400;
const INTERRUPTION_DELAY_MS = 1500;

/** Returns the chunk at `chunkIndex` of `sample` repeated without end. */
function readChunk(sample: AudioBuffer, chunkIndex: number): PcmClip {
  const sampleRateHz = sample.sampleRate;
  const source = sample.getChannelData(0);
  const chunkLength = getSampleCount(CHUNK_MS, sampleRateHz);
  const repeatLength = source.length + getSampleCount(PAUSE_BETWEEN_REPEATS_MS, sampleRateHz);
  const samples = new Float32Array(chunkLength).map(
    (_, offset) => source[(chunkIndex * chunkLength + offset) % repeatLength] ?? 0,
  );
  return { samples, sampleRateHz };
}

/** Emits a giggle in real time. `fault` selects a refusal or a failed capture instead. */
export function createPreviewMicrophone(
  playback: AudioPlayback,
  fault: PreviewQuery['microphone'],
): Microphone {
  let permission: MicrophonePermission = fault === 'blocked' ? 'blocked' : 'undetermined';

  async function runCapture(
    onLevel: (level: number) => void,
    stopSignal: AbortSignal,
  ): Promise<CaptureResult> {
    const startMs = performance.now();
    const sample = await decodeAudio({ kind: 'asset', assetId: 'giggle' });
    if (fault === 'silent') {
      sample.getChannelData(0).fill(0);
    }
    const captureBuffer = createCaptureBuffer();
    for (let chunkIndex = 0; !stopSignal.aborted && !captureBuffer.isFull(); chunkIndex++) {
      const chunkEndMs = (chunkIndex + 1) * CHUNK_MS;
      await new Promise((resolve) => setTimeout(resolve, startMs + chunkEndMs - performance.now()));
      if (fault === 'interrupted' && chunkEndMs > INTERRUPTION_DELAY_MS) {
        return { status: 'interrupted' };
      }
      onLevel(captureBuffer.appendChunk(readChunk(sample, chunkIndex)));
    }
    return captureBuffer.getResult();
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = fault === 'denied' ? 'denied' : 'granted';
      }
      return permission;
    },
    // Stands in for an adult who turns the microphone on in the system settings.
    async openSettings() {
      permission = 'granted';
    },
    startCapture(onLevel) {
      const controller = new AbortController();
      playback.setSuspended(true);
      return {
        stop: () => controller.abort(),
        result: runCapture(onLevel, controller.signal).finally(() => playback.setSuspended(false)),
      };
    },
  };
}
