import { getDurationMs, measurePeak, type PcmClip } from '@/services/audio/processing/pcm';
import { prepareRecording } from '@/services/audio/processing/prepareRecording';

import { measureAmplitude } from '../../../support/audioAnalysis';
import { createTestTone } from '../../../support/createTestTone';

function addToClip(clip: PcmClip, getOffset: (index: number) => number): PcmClip {
  return { ...clip, samples: clip.samples.map((sample, index) => sample + getOffset(index)) };
}

describe.each([48_000, 44_100, 22_050, 16_000, 8000])('a capture at %d Hz', (sampleRateHz) => {
  test('becomes 24 kHz at the same pitch', () => {
    const prepared = prepareRecording(createTestTone({ frequencyHz: 440, sampleRateHz }));

    expect(prepared.sampleRateHz).toBe(24_000);
    expect(measureAmplitude(prepared, 440)).toBeGreaterThan(0.85);
  });

  test('is limited to 5,000 ms', () => {
    const prepared = prepareRecording(createTestTone({ durationMs: 5300, sampleRateHz }));

    expect(getDurationMs(prepared)).toBe(5000);
  });
});

test('keeps the alias of a 16 kHz component 40 dB below the voice', () => {
  const highTone = createTestTone({ frequencyHz: 16_000 });
  const clip = addToClip(
    createTestTone({ frequencyHz: 440 }),
    (index) => highTone.samples[index] ?? 0,
  );

  const prepared = prepareRecording(clip);

  expect(measureAmplitude(prepared, 8000)).toBeLessThan(measureAmplitude(prepared, 440) / 100);
});

test.each([0.02, 1])('normalises a peak of %d to -1 dB', (amplitude) => {
  const prepared = prepareRecording(createTestTone({ amplitude }));

  expect(measurePeak(prepared.samples)).toBeCloseTo(0.89);
});

test('amplifies a very quiet capture by only 36 dB', () => {
  const prepared = prepareRecording(createTestTone({ amplitude: 0.001 }));

  expect(measurePeak(prepared.samples)).toBeCloseTo(0.063, 3);
});

test('leaves digital silence silent', () => {
  const prepared = prepareRecording(createTestTone({ amplitude: 0 }));

  expect(prepared.samples.every((sample) => sample === 0)).toBe(true);
});

test('brings a quiet voice to full level despite a larger DC offset', () => {
  const clip = addToClip(createTestTone({ frequencyHz: 440, amplitude: 0.02 }), () => 0.05);

  const prepared = prepareRecording(clip);

  expect(measureAmplitude(prepared, 440)).toBeGreaterThan(0.75);
});

test('trims the silence on each side of the sound to about 150 ms', () => {
  const clip = createTestTone({ amplitude: 0, durationMs: 5000 });
  clip.samples.set(createTestTone({ durationMs: 1000 }).samples, 2 * clip.sampleRateHz);

  const prepared = prepareRecording(clip);

  expect(getDurationMs(prepared)).toBeGreaterThan(1295);
  expect(getDurationMs(prepared)).toBeLessThan(1320);
});
