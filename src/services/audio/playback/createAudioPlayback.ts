import type { FileStore } from '../../files/FileStore';
import type { AudioPlayback } from '../AudioPlayback';
import type { EffectId } from '../effects';
import type { AudioAssetId, AudioChannel, CreateAudioChannel } from './AudioChannel';
import { createEffectPool } from './createEffectPool';
import { createVoicePlayer } from './createVoicePlayer';
import { logPlaybackError } from './logPlaybackError';

/** A player that is rewound more often than this may never get as far as making a sound. */
const MIN_EFFECT_INTERVAL_MS = 70;
/** The music's gain while a voice plays, so that a quiet recording is heard over it. */
const DUCKED_MUSIC_VOLUME = 0.4;

export function createAudioPlayback(
  createChannel: CreateAudioChannel,
  fileStore: FileStore,
): AudioPlayback {
  const effectPool = createEffectPool(createChannel);
  const voicePlayer = createVoicePlayer(createChannel({ isLooping: false }), fileStore);
  const thrustChannel = createChannel({ isLooping: true });
  const musicChannel = createChannel({ isLooping: true });
  const lastStartMsByEffect = new Map<EffectId, number>();
  const state = { isMuted: false, isSuspended: false, isThrustActive: false };

  const isSilent = () => state.isMuted || state.isSuspended;

  function playAsset(
    channel: AudioChannel,
    assetId: AudioAssetId,
    onPosition?: (positionMs: number) => void,
  ) {
    const onError = (error: unknown) => logPlaybackError(assetId, error);
    channel.play({ kind: 'asset', assetId }, { onPosition, onError });
  }

  function stopAllIfSilent() {
    if (isSilent()) {
      state.isThrustActive = false;
      thrustChannel.stop();
      musicChannel.stop();
      effectPool.stopAll();
      voicePlayer.stop();
    }
  }

  return {
    setMuted(isMuted) {
      state.isMuted = isMuted;
      stopAllIfSilent();
    },
    setSuspended(isSuspended) {
      state.isSuspended = isSuspended;
      stopAllIfSilent();
    },
    playEffect(effectId) {
      const nowMs = performance.now();
      const elapsedMs = nowMs - (lastStartMsByEffect.get(effectId) ?? -Infinity);
      if (isSilent() || elapsedMs < MIN_EFFECT_INTERVAL_MS) {
        return;
      }
      lastStartMsByEffect.set(effectId, nowMs);
      playAsset(effectPool.acquireChannel(effectId), effectId);
      // Music stays paused after a call or the removal of headphones, until the next action.
      musicChannel.resume();
    },
    setThrustActive(isActive) {
      if (isSilent() || isActive === state.isThrustActive) {
        return;
      }
      state.isThrustActive = isActive;
      if (isActive) {
        playAsset(thrustChannel, 'thrust');
      } else {
        thrustChannel.stop();
      }
    },
    playVoice(voice, onEnd) {
      if (isSilent()) {
        onEnd?.();
        return;
      }
      // Ending the previous voice restores the volume, so it must precede the ducking.
      voicePlayer.stop();
      musicChannel.setVolume(DUCKED_MUSIC_VOLUME);
      musicChannel.resume();
      voicePlayer.play(voice, () => {
        musicChannel.setVolume(1);
        onEnd?.();
      });
    },
    stopVoice: voicePlayer.stop,
    startMusic(musicId, onPosition) {
      if (!isSilent()) {
        playAsset(musicChannel, musicId, onPosition);
      }
    },
    stopMusic: musicChannel.stop,
  };
}
