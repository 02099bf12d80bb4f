import type {
  AudioAssetId,
  AudioChannel,
  ChannelListener,
  ChannelSource,
} from '@/services/audio/playback/AudioChannel';
import { MS_PER_SECOND } from '@/services/audio/processing/pcm';

import { decodeAudio } from './decodeAudio';

/** The interval of expo-audio's status events. */
const POSITION_INTERVAL_MS = 500;

const buffersByAssetId = new Map<AudioAssetId, AudioBuffer>();
let sharedContext: AudioContext | null = null;

async function loadBuffer(source: ChannelSource) {
  if (source.kind === 'file') {
    return decodeAudio(source);
  }
  const buffer = buffersByAssetId.get(source.assetId) ?? (await decodeAudio(source));
  buffersByAssetId.set(source.assetId, buffer);
  return buffer;
}

function startBuffer(buffer: AudioBuffer, isLooping: boolean, listener: ChannelListener) {
  sharedContext ??= new AudioContext();
  const context = sharedContext;
  const sourceNode = new AudioBufferSourceNode(context, { buffer, loop: isLooping });
  const gainNode = new GainNode(context);
  const startTimeS = context.currentTime;
  const intervalId = setInterval(() => {
    listener.onPosition?.(((context.currentTime - startTimeS) % buffer.duration) * MS_PER_SECOND);
  }, POSITION_INTERVAL_MS);

  function stopBuffer() {
    clearInterval(intervalId);
    sourceNode.onended = null;
    sourceNode.stop();
  }

  sourceNode.onended = () => {
    stopBuffer();
    listener.onFinish?.();
  };
  sourceNode.connect(gainNode).connect(context.destination);
  sourceNode.start();
  return { gain: gainNode.gain, stopBuffer };
}

/**
 * Plays through Web Audio. expo-audio's web player discards the promise of `HTMLMediaElement.play`,
 * so every interrupted effect would be an unhandled rejection.
 */
export function createPreviewChannel({ isLooping }: { isLooping: boolean }): AudioChannel {
  let latestRequestId = 0;
  let playback: ReturnType<typeof startBuffer> | null = null;
  let currentVolume = 1;

  function stopPlayback() {
    latestRequestId += 1;
    playback?.stopBuffer();
    playback = null;
  }

  async function startPlayback(source: ChannelSource, listener: ChannelListener) {
    stopPlayback();
    const requestId = latestRequestId;
    const buffer = await loadBuffer(source);
    if (requestId !== latestRequestId) {
      return;
    }
    // A browser plays nothing before the first tap or key press.
    if (!navigator.userActivation.hasBeenActive) {
      listener.onFinish?.();
      return;
    }
    playback = startBuffer(buffer, isLooping, listener);
    playback.gain.value = currentVolume;
  }

  return {
    // An asset is decoded on its first use.
    preload() {},
    play(source, listener) {
      startPlayback(source, listener).catch(listener.onError);
    },
    // Nothing outside the page pauses a Web Audio source.
    resume() {},
    stop: stopPlayback,
    setVolume(volume) {
      currentVolume = volume;
      if (playback) {
        playback.gain.value = volume;
      }
    },
  };
}
