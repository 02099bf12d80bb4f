import { createCaptureBuffer } from '@/services/audio/createCaptureBuffer';

import { createTestTone } from '../../support/createTestTone';

const ROOM_NOISE_AMPLITUDE = 0.0005;

function createChunk(amplitude: number) {
  return createTestTone({ amplitude, durationMs: 100 });
}

test('joins the chunks in order', () => {
  const buffer = createCaptureBuffer();

  buffer.appendChunk({ samples: new Float32Array([0.5, -0.5]), sampleRateHz: 8000 });
  buffer.appendChunk({ samples: new Float32Array([0.25]), sampleRateHz: 8000 });

  expect(buffer.getResult()).toEqual({
    status: 'captured',
    clip: { samples: new Float32Array([0.5, -0.5, 0.25]), sampleRateHz: 8000 },
  });
});

test('discards input beyond 5,000 ms', () => {
  const buffer = createCaptureBuffer();

  buffer.appendChunk(createTestTone({ durationMs: 5050, sampleRateHz: 8000 }));

  expect(buffer.getResult()).toHaveProperty('clip.samples.length', 40_000);
});

test.each([
  ['no input', []],
  ['room noise', [createChunk(ROOM_NOISE_AMPLITUDE)]],
  ['a DC offset', [{ samples: new Float32Array(4800).fill(0.1), sampleRateHz: 48_000 }]],
])('reports nothingHeard for %s', (_, chunks) => {
  const buffer = createCaptureBuffer();

  chunks.forEach(buffer.appendChunk);

  expect(buffer.getResult()).toEqual({ status: 'nothingHeard' });
});

test('accepts one short sound at -50 dB, as from a microphone without input gain', () => {
  const buffer = createCaptureBuffer();

  [0, 0.0045, 0].map(createChunk).forEach(buffer.appendChunk);

  expect(buffer.getResult().status).toBe('captured');
});

test.each([0, ROOM_NOISE_AMPLITUDE])('reports level 0 for the amplitude %d', (amplitude) => {
  expect(createCaptureBuffer().appendChunk(createChunk(amplitude))).toBe(0);
});

test.each([0.03, 0.9])('scales the level to a loudest amplitude of %d', (loudestAmplitude) => {
  const buffer = createCaptureBuffer();

  const levels = [loudestAmplitude, loudestAmplitude / 4].map(createChunk).map(buffer.appendChunk);

  expect(levels).toEqual([1, expect.closeTo(0.5)]);
});
