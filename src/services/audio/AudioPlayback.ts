import type { VoiceId } from '@/domain/voices';

import type { EffectId } from './effects';
import type { MusicId } from './musicLoops';

export type RobotVoice = {
  /** Plays when `recordingPath` is null, or when its file is missing or unreadable. */
  defaultVoiceId: VoiceId;
  /** The `FileStore` path of a WAV file. */
  recordingPath: string | null;
};

/** Plays the app's sounds. No method throws: a sound that cannot play is logged and skipped. */
export type AudioPlayback = {
  /** Muting stops every sound, and no sound starts while muted. */
  setMuted(isMuted: boolean): void;
  /** Silences playback as muting does, independently of it. `Microphone` sets it while capturing. */
  setSuspended(isSuspended: boolean): void;
  /** Different effects overlap. Repeating an effect restarts it. */
  playEffect(effectId: EffectId): void;
  /** Starts or stops the looping thrust effect. Repeating the current value does nothing. */
  setThrustActive(isActive: boolean): void;
  /**
   * Replaces the voice that is playing. `onEnd` is called once, when the voice finishes, is
   * replaced, is stopped or cannot play.
   */
  playVoice(voice: RobotVoice, onEnd?: () => void): void;
  stopVoice(): void;
  /**
   * Loops `musicId` from its first beat. `onPosition` receives the position within the loop about
   * twice a second while it plays, and never while muted: use it to correct a clock, not as one.
   */
  startMusic(musicId: MusicId, onPosition?: (positionMs: number) => void): void;
  stopMusic(): void;
};
