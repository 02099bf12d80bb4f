import type { AudioPlayback, RobotVoice } from '@/services/audio/AudioPlayback';
import type { EffectId } from '@/services/audio/effects';
import type { MusicId } from '@/services/audio/musicLoops';

/** What a listener would have heard: nothing is recorded while muted. */
type PlaybackState = {
  isMuted: boolean;
  playedEffectIds: EffectId[];
  playedVoices: RobotVoice[];
  isThrustActive: boolean;
  activeMusicId: MusicId | null;
};

export type FakeAudioPlayback = AudioPlayback & {
  state: PlaybackState;
  /** Ends the current voice, as reaching the end of its file does. */
  finishVoice(): void;
  emitMusicPosition(positionMs: number): void;
};

export function createFakeAudioPlayback(): FakeAudioPlayback {
  const state: PlaybackState = {
    isMuted: false,
    playedEffectIds: [],
    playedVoices: [],
    isThrustActive: false,
    activeMusicId: null,
  };
  let onVoiceEnd: (() => void) | undefined;
  let onMusicPosition: ((positionMs: number) => void) | undefined;

  function stopVoice() {
    const onEnd = onVoiceEnd;
    onVoiceEnd = undefined;
    onEnd?.();
  }

  function stopMusic() {
    state.activeMusicId = null;
    onMusicPosition = undefined;
  }

  function stopAll() {
    state.isThrustActive = false;
    stopMusic();
    stopVoice();
  }

  return {
    state,
    setMuted(isMuted) {
      state.isMuted = isMuted;
      if (isMuted) {
        stopAll();
      }
    },
    playEffect(effectId) {
      if (!state.isMuted) {
        state.playedEffectIds.push(effectId);
      }
    },
    setThrustActive(isActive) {
      state.isThrustActive = isActive && !state.isMuted;
    },
    playVoice(voice, onEnd) {
      stopVoice();
      if (state.isMuted) {
        onEnd?.();
        return;
      }
      state.playedVoices.push(voice);
      onVoiceEnd = onEnd;
    },
    stopVoice,
    startMusic(musicId, onPosition) {
      if (!state.isMuted) {
        state.activeMusicId = musicId;
        onMusicPosition = onPosition;
      }
    },
    stopMusic,
    stopAll,
    finishVoice: stopVoice,
    emitMusicPosition: (positionMs) => onMusicPosition?.(positionMs),
  };
}
