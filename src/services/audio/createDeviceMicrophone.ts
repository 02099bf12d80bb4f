import {
  AudioModule,
  getRecordingPermissionsAsync,
  PermissionStatus,
  requestRecordingPermissionsAsync,
  type AudioStreamBuffer,
  type PermissionResponse,
} from 'expo-audio';
import { AppState, Linking } from 'react-native';

import { applyPlaybackMode } from './applyPlaybackMode';
import type { AudioPlayback } from './AudioPlayback';
import { createCaptureBuffer } from './createCaptureBuffer';
import type { Capture, CaptureResult, Microphone, MicrophonePermission } from './Microphone';
import type { PcmClip } from './processing/pcm';

/** float32 is the only encoding that iOS delivers on every path; buffers do not name theirs. */
const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };
/** A stream reports no interruption, such as a phone call: its buffers just stop arriving. */
const CAPTURE_TIMEOUT_MS = 7000;

type EndReason = 'completed' | 'interrupted';

/** The first call of `end` decides the reason. */
function createEndSignal() {
  let hasEnded = false;
  let resolveReason: (reason: EndReason) => void;
  const reason = new Promise<EndReason>((resolve) => {
    resolveReason = resolve;
  });
  return {
    reason,
    hasEnded: () => hasEnded,
    end(endReason: EndReason) {
      hasEnded = true;
      resolveReason(endReason);
    },
  };
}

type EndSignal = ReturnType<typeof createEndSignal>;

function parsePermission({ status, canAskAgain }: PermissionResponse): MicrophonePermission {
  if (status === PermissionStatus.GRANTED) {
    return 'granted';
  }
  if (status === PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

/**
 * A mono stream delivers several channels only when iOS falls back to the hardware format. That
 * format is planar, not interleaved, so the first channel is the start of the buffer.
 */
function readFirstChannel({ data, channels, sampleRate }: AudioStreamBuffer): PcmClip {
  const frameCount = Math.floor(data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels);
  return { samples: new Float32Array(data, 0, frameCount), sampleRateHz: sampleRate };
}

async function readStream(
  endSignal: EndSignal,
  onLevel: (level: number) => void,
): Promise<CaptureResult> {
  const captureBuffer = createCaptureBuffer();
  // Not `AudioRecorder`: Android's writes no PCM, and iOS's restarts itself in the foreground.
  const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
  const bufferSubscription = stream.addListener('audioStreamBuffer', (buffer) => {
    // Android's last buffer after a stop can contain bytes that were never recorded.
    if (endSignal.hasEnded()) {
      return;
    }
    onLevel(captureBuffer.appendChunk(readFirstChannel(buffer)));
    if (captureBuffer.isFull()) {
      endSignal.end('completed');
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') {
      endSignal.end('interrupted');
    }
  });
  const timeoutId = setTimeout(() => endSignal.end('interrupted'), CAPTURE_TIMEOUT_MS);

  try {
    // `stop` does nothing until `start` has completed, so even an early end waits for it.
    await stream.start();
    const reason = await endSignal.reason;
    return reason === 'completed' ? captureBuffer.getResult() : { status: 'interrupted' };
  } finally {
    clearTimeout(timeoutId);
    stream.stop();
    appStateSubscription.remove();
    bufferSubscription.remove();
    stream.release();
  }
}

/** tvOS has no capture API, so nothing that the TV app imports may import this module. */
export function createDeviceMicrophone(playback: AudioPlayback): Microphone {
  let latestCapture: Capture | null = null;

  async function runCapture(
    endSignal: EndSignal,
    onLevel: (level: number) => void,
    previousCapture: Capture | null,
  ): Promise<CaptureResult> {
    // The previous capture's cleanup would reconfigure the session under a running stream.
    previousCapture?.stop();
    await previousCapture?.result;
    playback.setSuspended(true);
    try {
      return await readStream(endSignal, onLevel);
    } catch (error) {
      console.warn('AudioStream capture failed', error);
      return { status: 'interrupted' };
    } finally {
      // iOS leaves the session in the `record` category, in which nothing plays.
      await applyPlaybackMode();
      playback.setSuspended(false);
    }
  }

  return {
    getPermission: async () => parsePermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => parsePermission(await requestRecordingPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    startCapture(onLevel) {
      const endSignal = createEndSignal();
      const result = runCapture(endSignal, onLevel, latestCapture);
      latestCapture = { stop: () => endSignal.end('completed'), result };
      return latestCapture;
    },
  };
}
