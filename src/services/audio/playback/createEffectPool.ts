import type { EffectId } from '../effects';
import type { AudioChannel, CreateAudioChannel } from './AudioChannel';

/**
 * One channel is created for each of these, the effects that answer a touch. With the voice,
 * thrust and music channels the app holds eight native players; Android fails at about forty.
 */
const PRELOADED_EFFECT_IDS: readonly EffectId[] = ['paint', 'remove', 'snap', 'pickUp', 'press'];

type PoolEntry = { channel: AudioChannel; effectId: EffectId; lastUseIndex: number };

type EffectPool = {
  /** Returns the channel that holds `effectId`, or else the least recently used one. */
  acquireChannel(effectId: EffectId): AudioChannel;
  stopAll(): void;
};

export function createEffectPool(createChannel: CreateAudioChannel): EffectPool {
  let useCount = 0;
  const entries = PRELOADED_EFFECT_IDS.map((effectId): PoolEntry => {
    const channel = createChannel({ isLooping: false });
    channel.preload(effectId);
    return { channel, effectId, lastUseIndex: 0 };
  });

  function findLeastRecentlyUsed() {
    return entries.reduce((oldest, entry) =>
      entry.lastUseIndex < oldest.lastUseIndex ? entry : oldest,
    );
  }

  return {
    acquireChannel(effectId) {
      const entry = entries.find((entry) => entry.effectId === effectId) ?? findLeastRecentlyUsed();
      useCount += 1;
      entry.lastUseIndex = useCount;
      entry.effectId = effectId;
      return entry.channel;
    },
    stopAll() {
      entries.forEach(({ channel }) => channel.stop());
    },
  };
}
