import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { VOICE_IDS } from '@/domain/voices';
import { EFFECT_IDS } from '@/services/audio/effects';
import { MUSIC_IDS } from '@/services/audio/musicLoops';
import { encodeWav } from '@/services/audio/processing/encodeWav';
import { measurePeak } from '@/services/audio/processing/pcm';

import {
  renderEffectAsset,
  renderMusicAsset,
  renderThrustAsset,
  renderVoiceAsset,
} from './renderAssets';
import { SAMPLE_RATE_HZ, type Signal } from './synthesis/signal';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/audio');

function writeAsset(assetName: string, samples: Signal) {
  const filePath = path.join(OUTPUT_DIRECTORY, `${assetName}.wav`);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, encodeWav({ samples, sampleRateHz: SAMPLE_RATE_HZ }));

  const durationS = samples.length / SAMPLE_RATE_HZ;
  const peakDb = 20 * Math.log10(measurePeak(samples));
  console.log(`${assetName}: ${durationS.toFixed(2)} s, peak ${peakDb.toFixed(1)} dBFS`);
}

EFFECT_IDS.forEach((effectId) => writeAsset(`effects/${effectId}`, renderEffectAsset(effectId)));
writeAsset('effects/thrust', renderThrustAsset());
VOICE_IDS.forEach((voiceId) => writeAsset(`voices/${voiceId}`, renderVoiceAsset(voiceId)));
MUSIC_IDS.forEach((musicId) => writeAsset(`music/${musicId}`, renderMusicAsset(musicId)));
