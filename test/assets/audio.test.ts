import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from '@/domain/arrays';
import { VOICE_IDS } from '@/domain/voices';
import { EFFECT_IDS } from '@/services/audio/effects';
import { getLoopDurationMs, MUSIC_IDS, MUSIC_LOOPS } from '@/services/audio/musicLoops';
import { encodeWav } from '@/services/audio/processing/encodeWav';
import { getDurationMs, measurePeak, measureRmsDb } from '@/services/audio/processing/pcm';

import { renderEffectAsset } from '../../scripts/audio/renderAssets';
import { convertDbToGain, measureLoudnessLufs } from '../../scripts/audio/synthesis/loudness';
import {
  applyFilter,
  countSamples,
  SAMPLE_RATE_HZ,
  wrapLoop,
} from '../../scripts/audio/synthesis/signal';
import { decodeWav, getSampleSteps } from '../support/audioAnalysis';

const EFFECT_NAMES = EFFECT_IDS.map((effectId) => `effects/${effectId}`);
const VOICE_NAMES = VOICE_IDS.map((voiceId) => `voices/${voiceId}`);
const MUSIC_NAMES = MUSIC_IDS.map((musicId) => `music/${musicId}`);
const ONE_SHOT_NAMES = [...EFFECT_NAMES, ...VOICE_NAMES];
const LOOP_NAMES = ['effects/thrust', ...MUSIC_NAMES];
const ASSET_NAMES = [...ONE_SHOT_NAMES, ...LOOP_NAMES];

/** A phone speaker reproduces little below this frequency. */
const PHONE_SPEAKER_CUTOFF_HZ = 400;

function readAsset(assetName: string) {
  return readFileSync(path.join(__dirname, '../../assets/audio', `${assetName}.wav`));
}

function readSamples(assetName: string) {
  return decodeWav(readAsset(assetName)).samples;
}

test('all sounds together take less than 6 MB', () => {
  expect(sumBy(ASSET_NAMES, (assetName) => readAsset(assetName).length)).toBeLessThan(6_000_000);
});

test('the generator reproduces a committed effect that contains noise', () => {
  const bytes = encodeWav({ samples: renderEffectAsset('stepLeft'), sampleRateHz: SAMPLE_RATE_HZ });

  expect(readAsset('effects/stepLeft').equals(bytes)).toBe(true);
});

test.each(ASSET_NAMES)('%s peaks below -1 dBFS', (assetName) => {
  expect(measurePeak(readSamples(assetName))).toBeLessThan(convertDbToGain(-1));
});

test.each(ASSET_NAMES)('%s loses less than 6 dB on a phone speaker', (assetName) => {
  const samples = readSamples(assetName);

  const reproduced = applyFilter(samples, 'highPass', PHONE_SPEAKER_CUTOFF_HZ);

  expect(measureLoudnessLufs(samples) - measureLoudnessLufs(reproduced)).toBeLessThan(6);
});

test.each([...EFFECT_NAMES, 'effects/thrust'])('%s is between -30 and -15 LUFS', (assetName) => {
  const loudnessLufs = measureLoudnessLufs(readSamples(assetName));

  expect(loudnessLufs).toBeGreaterThan(-30);
  expect(loudnessLufs).toBeLessThan(-15);
});

test.each(VOICE_NAMES)('%s is at -16 LUFS', (assetName) => {
  expect(measureLoudnessLufs(readSamples(assetName))).toBeCloseTo(-16, 1);
});

test.each(MUSIC_NAMES)('%s is at -17 LUFS', (assetName) => {
  expect(measureLoudnessLufs(readSamples(assetName))).toBeCloseTo(-17, 1);
});

test.each(ONE_SHOT_NAMES)('%s starts and ends at zero', (assetName) => {
  const samples = readSamples(assetName);

  expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
});

test.each(LOOP_NAMES)('%s steps no further at its seam than in the preceding 5 ms', (assetName) => {
  const samples = readSamples(assetName);
  const ending = samples.subarray(-countSamples(0.005));

  const seamStep = Math.abs((samples.at(0) ?? NaN) - (samples.at(-1) ?? NaN));

  expect(seamStep).toBeLessThanOrEqual(measurePeak(getSampleSteps(ending)));
});

test.each(LOOP_NAMES)('%s has no silence on either side of its seam', (assetName) => {
  const samples = readSamples(assetName);
  const edgeLength = countSamples(0.02);

  expect(measureRmsDb(samples.subarray(-edgeLength))).toBeGreaterThan(-55);
  expect(measureRmsDb(samples.subarray(0, edgeLength))).toBeGreaterThan(-55);
});

test.each(MUSIC_IDS)('music/%s lasts exactly its declared bars', (musicId) => {
  const clip = decodeWav(readAsset(`music/${musicId}`));

  expect(getDurationMs(clip)).toBeCloseTo(getLoopDurationMs(musicId), 6);
});

test.each(MUSIC_IDS)('music/%s doubles in power on the beats of its declared tempo', (musicId) => {
  const power = readSamples(`music/${musicId}`).map((sample) => sample * sample);
  const edgeLength = countSamples(0.04);

  const powerOverOneBeat = [...wrapLoop(power, 60 / MUSIC_LOOPS[musicId].beatsPerMinute)];

  const energyAfterBeat = sumBy(powerOverOneBeat.slice(0, edgeLength), Number);
  const energyBeforeBeat = sumBy(powerOverOneBeat.slice(-edgeLength), Number);
  expect(energyAfterBeat).toBeGreaterThan(2 * energyBeforeBeat);
});
