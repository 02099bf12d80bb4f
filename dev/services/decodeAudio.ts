import { Asset } from 'expo-asset';

import { AUDIO_ASSETS } from '@/services/audio/playback/audioAssets';
import type { ChannelSource } from '@/services/audio/playback/AudioChannel';

/** The rate at which a phone plays and captures. */
const DECODED_SAMPLE_RATE_HZ = 48_000;

export async function decodeAudio(source: ChannelSource): Promise<AudioBuffer> {
  const uri =
    source.kind === 'file' ? source.uri : Asset.fromModule(AUDIO_ASSETS[source.assetId]).uri;
  const response = await fetch(uri);
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: DECODED_SAMPLE_RATE_HZ });
  return decoder.decodeAudioData(await response.arrayBuffer());
}
