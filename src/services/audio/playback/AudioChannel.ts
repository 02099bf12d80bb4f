import type { VoiceId } from '@/domain/voices';

import type { EffectId } from '../effects';
import type { MusicId } from '../musicLoops';

export type AudioAssetId = EffectId | 'thrust' | VoiceId | MusicId;

export type ChannelSource =
  { kind: 'asset'; assetId: AudioAssetId } | { kind: 'file'; uri: string };

export type ChannelListener = {
  onPosition?: (positionMs: number) => void;
  onFinish?: () => void;
  onError: (error: unknown) => void;
};

/** One player, which plays one source at a time. */
export type AudioChannel = {
  /** Loads an asset ahead of `play`, which lowers its latency. */
  preload(assetId: AudioAssetId): void;
  /** Plays `source` from its start. The listener of the previous call receives nothing more. */
  play(source: ChannelSource, listener: ChannelListener): void;
  /** Continues a source that the operating system paused. Otherwise does nothing. */
  resume(): void;
  stop(): void;
  /** `volume` is a linear gain from 0 to 1. */
  setVolume(volume: number): void;
};

export type CreateAudioChannel = (options: { isLooping: boolean }) => AudioChannel;
