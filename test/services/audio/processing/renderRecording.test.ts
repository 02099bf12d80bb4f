import { SOUND_FILTERS, type SoundFilter } from '@/domain/records';
import { getDurationMs, measurePeak, type PcmClip } from '@/services/audio/processing/pcm';
import { renderRecording } from '@/services/audio/processing/renderRecording';

import {
  decodeWav,
  getSampleSteps,
  measureAmplitude,
  measureFrequencyHz,
} from '../../../support/audioAnalysis';
import { createTestTone } from '../../../support/createTestTone';

const sampleRateHz = 24_000;

function renderClip(clip: PcmClip, filter: SoundFilter) {
  return decodeWav(renderRecording(clip, filter).wavBytes);
}

test('none keeps the frequency and amplitude of a tone', () => {
  const tone = createTestTone({ frequencyHz: 440, amplitude: 0.5, sampleRateHz });

  const output = renderClip(tone, 'none');

  expect(measureAmplitude(output, 440)).toBeCloseTo(0.5);
});

describe.each([
  ['pitchUp', 3 / 2],
  ['pitchDown', 2 / 3],
] as const)('%s', (filter, expectedRatio) => {
  test.each([130, 300, 440, 1234])('shifts %d Hz by a fifth', (frequencyHz) => {
    const tone = createTestTone({ frequencyHz, durationMs: 3000, sampleRateHz });

    const output = renderClip(tone, filter);

    expect(measureFrequencyHz(output) / frequencyHz).toBeCloseTo(expectedRatio);
  });

  test('joins its segments without a click', () => {
    const tone = createTestTone({ frequencyHz: 233, sampleRateHz });
    const expectedMaxStep = measurePeak(getSampleSteps(tone.samples)) * expectedRatio;

    const output = renderClip(tone, filter);

    expect(measurePeak(getSampleSteps(output.samples))).toBeLessThan(expectedMaxStep * 1.05);
  });

  test('keeps a sound in the last 100 ms of a 5,000 ms recording', () => {
    const ending = createTestTone({ amplitude: 0.5, durationMs: 100, sampleRateHz }).samples;
    const clip = createTestTone({ amplitude: 0, durationMs: 5000, sampleRateHz });
    clip.samples.set(ending, clip.samples.length - ending.length);

    const output = renderClip(clip, filter);

    expect(measurePeak(output.samples.subarray(-ending.length))).toBeGreaterThan(0.45);
  });
});

describe('ring', () => {
  const tone = createTestTone({ frequencyHz: 1000, amplitude: 0.8, sampleRateHz });

  test.each([940, 1060])(
    'gives a 1,000 Hz tone a sideband of half its amplitude at %d Hz',
    (sidebandHz) => {
      const output = renderClip(tone, 'ring');

      expect(measureAmplitude(output, sidebandHz)).toBeCloseTo(0.4);
    },
  );

  test('suppresses the original frequency', () => {
    const output = renderClip(tone, 'ring');

    expect(measureAmplitude(output, 1000)).toBeLessThan(0.001);
  });
});

describe.each(SOUND_FILTERS)('the output of %s', (filter) => {
  test('does not clip for a square wave at the normalised peak', () => {
    const { samples } = createTestTone({ sampleRateHz });
    const squareWave = samples.map((sample) => (sample < 0 ? -0.89 : 0.89));

    const output = renderClip({ samples: squareWave, sampleRateHz }, filter);

    expect(measurePeak(output.samples)).toBeLessThanOrEqual(0.89);
  });

  test.each([
    [0, 0],
    [1, 1],
    [40, 40],
    [5000, 5000],
    [6000, 5000],
  ])('for %d ms of input lasts %d ms', (durationMs, expectedDurationMs) => {
    const recording = renderRecording(createTestTone({ durationMs, sampleRateHz }), filter);

    expect(recording.durationMs).toBe(expectedDurationMs);
    expect(getDurationMs(decodeWav(recording.wavBytes))).toBe(expectedDurationMs);
  });

  test('starts and ends at zero', () => {
    const clip = { samples: new Float32Array(sampleRateHz).fill(0.5), sampleRateHz };

    const { samples } = renderClip(clip, filter);

    expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
  });
});
