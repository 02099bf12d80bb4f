import { measureLoudnessLufs } from '../../../scripts/audio/synthesis/loudness';
import { renderTone } from '../../../scripts/audio/synthesis/oscillators';
import { getPitchHz } from '../../../scripts/audio/synthesis/pitch';
import { SAMPLE_RATE_HZ, wrapLoop } from '../../../scripts/audio/synthesis/signal';
import { measureAmplitude } from '../../support/audioAnalysis';
import { createTestTone } from '../../support/createTestTone';

test('a full-scale 997 Hz sine measures -3.01 LUFS, the reference of BS.1770', () => {
  const tone = createTestTone({ frequencyHz: 997, amplitude: 1, sampleRateHz: SAMPLE_RATE_HZ });

  expect(Math.abs(measureLoudnessLufs(tone.samples) + 3.01)).toBeLessThan(0.1);
});

test.each([
  ['A4', 440],
  ['C4', 261.63],
  ['F#5', 739.99],
  ['Bb2', 116.54],
])('the note %s is %d Hz', (noteName, expectedHz) => {
  expect(getPitchHz(noteName)).toBeCloseTo(expectedHz);
});

test('a harmonic above the Nyquist frequency leaves no alias', () => {
  const samples = renderTone({ pitchHz: () => 7000, spectrum: () => 1, durationS: 0.1 });

  const aliasHz = SAMPLE_RATE_HZ - 2 * 7000;
  expect(measureAmplitude({ samples, sampleRateHz: SAMPLE_RATE_HZ }, aliasHz)).toBeLessThan(1e-4);
});

test('wrapLoop adds the tail to the start', () => {
  const loop = wrapLoop(new Float32Array([1, 2, 3, 10, 20]), 3 / SAMPLE_RATE_HZ);

  expect([...loop]).toEqual([11, 22, 3]);
});
