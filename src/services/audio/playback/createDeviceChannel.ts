import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { MS_PER_SECOND } from '../processing/pcm';
import { AUDIO_ASSETS } from './audioAssets';
import type { AudioAssetId, AudioChannel, ChannelListener, ChannelSource } from './AudioChannel';

/**
 * Wraps one expo-audio player for the life of the process. State is read from status events,
 * because each property read blocks the JS thread on Android's main thread.
 */
export function createDeviceChannel({ isLooping }: { isLooping: boolean }): AudioChannel {
  // By default, a player that stops deactivates the iOS session, which would end a capture.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  player.loop = isLooping;
  let loadedAssetId: AudioAssetId | null = null;
  /** Identifies the latest `play` call. Null before the first one and after `stop`. */
  let request: { listener: ChannelListener } | null = null;
  let isPlaying = false;

  function handleStatus(status: AudioStatus) {
    isPlaying = status.playing;
    if (request === null) {
      // Returning to the foreground resumes a player even if it was stopped in the background.
      if (status.playing) {
        player.pause();
      }
    } else if (status.error) {
      loadedAssetId = null;
      request.listener.onError(new Error(status.error));
    } else if (status.didJustFinish) {
      request.listener.onFinish?.();
    } else if (status.playing && !status.isBuffering) {
      request.listener.onPosition?.(status.currentTime * MS_PER_SECOND);
    }
  }

  function loadSource(source: ChannelSource) {
    // On iOS, `replace` on a playing player schedules a `play` that a later `pause` cannot cancel.
    player.pause();
    player.replace(source.kind === 'asset' ? AUDIO_ASSETS[source.assetId] : { uri: source.uri });
    loadedAssetId = source.kind === 'asset' ? source.assetId : null;
  }

  async function startPlayback(source: ChannelSource, listener: ChannelListener) {
    const ownRequest = { listener };
    request = ownRequest;
    try {
      // A file is always loaded again, because its content can change under the same URI.
      if (source.kind === 'asset' && source.assetId === loadedAssetId) {
        // `play` does not rewind, and the default seek tolerance on iOS is unlimited.
        await player.seekTo(0, 0, 0);
      } else {
        loadSource(source);
      }
      if (request === ownRequest) {
        player.play();
      }
    } catch (error) {
      if (request === ownRequest) {
        listener.onError(error);
      }
    }
  }

  player.addListener('playbackStatusUpdate', handleStatus);

  return {
    preload: (assetId) => loadSource({ kind: 'asset', assetId }),
    play(source, listener) {
      void startPlayback(source, listener);
    },
    resume() {
      if (request === null || isPlaying) {
        return;
      }
      try {
        player.play();
      } catch (error) {
        request.listener.onError(error);
      }
    },
    stop() {
      if (request !== null) {
        request = null;
        player.pause();
      }
    },
    setVolume(volume) {
      player.volume = volume;
    },
  };
}
