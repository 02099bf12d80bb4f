import type { AudioPlayback, RobotVoice } from '@/services/audio/AudioPlayback';
import type { EffectId } from '@/services/audio/effects';
import type { MusicId } from '@/services/audio/musicLoops';

/** What a listener would have heard: nothing is recorded while muted or suspended. */
type PlaybackState = {
  isMuted: boolean;
  isSuspended: boolean;
  playedEffectIds: EffectId[];
  playedVoices: RobotVoice[];
  isThrustActive: boolean;
  activeMusicId: MusicId | null;
};

type FakeAudioPlayback = AudioPlayback & {
  state: PlaybackState;
  /** Ends the current voice, as reaching the end of its file does. */
  finishVoice(): void;
  emitMusicPosition(positionMs: number): void;
};

export function createFakeAudioPlayback(): FakeAudioPlayback {
  const state: PlaybackState = {
    isMuted: false,
    isSuspended: false,
    playedEffectIds: [],
    playedVoices: [],
    isThrustActive: false,
    activeMusicId: null,
  };
  let onVoiceEnd: (() => void) | undefined;
  let onMusicPosition: ((positionMs: number) => void) | undefined;

  const isSilent = () => state.isMuted || state.isSuspended;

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
    setSuspended(isSuspended) {
      state.isSuspended = isSuspended;
      if (isSuspended) {
        stopAll();
      }
    },
    playEffect(effectId) {
      if (!isSilent()) {
        state.playedEffectIds.push(effectId);
      }
    },
    setThrustActive(isActive) {
      state.isThrustActive = isActive && !isSilent();
    },
    playVoice(voice, onEnd) {
      stopVoice();
      if (isSilent()) {
        onEnd?.();
        return;
      }
      state.playedVoices.push(voice);
      onVoiceEnd = onEnd;
    },
    stopVoice,
    startMusic(musicId, onPosition) {
      if (!isSilent()) {
        state.activeMusicId = musicId;
        onMusicPosition = onPosition;
      }
    },
    stopMusic,
    finishVoice: stopVoice,
    emitMusicPosition: (positionMs) => onMusicPosition?.(positionMs),
  };
}
