import { encodeWav } from '@/services/audio/processing/encodeWav';

function encodeSamples(...samples: number[]) {
  return Buffer.from(encodeWav({ samples: new Float32Array(samples), sampleRateHz: 24_000 }));
}

test('writes the RIFF header of 16-bit mono PCM', () => {
  const file = encodeSamples(0, 0, 0);

  expect({
    riffId: file.toString('ascii', 0, 4),
    riffByteCount: file.readUInt32LE(4),
    formatIds: file.toString('ascii', 8, 16),
    formatByteCount: file.readUInt32LE(16),
    format: file.readUInt16LE(20),
    channelCount: file.readUInt16LE(22),
    sampleRateHz: file.readUInt32LE(24),
    bytesPerSecond: file.readUInt32LE(28),
    bytesPerFrame: file.readUInt16LE(32),
    bitsPerSample: file.readUInt16LE(34),
    dataId: file.toString('ascii', 36, 40),
    dataByteCount: file.readUInt32LE(40),
  }).toEqual({
    riffId: 'RIFF',
    riffByteCount: 42,
    formatIds: 'WAVEfmt ',
    formatByteCount: 16,
    format: 1,
    channelCount: 1,
    sampleRateHz: 24_000,
    bytesPerSecond: 48_000,
    bytesPerFrame: 2,
    bitsPerSample: 16,
    dataId: 'data',
    dataByteCount: 6,
  });
});

test.each([
  [0, 0],
  [0.5, 16_383],
  [-1, -32_767],
])('encodes the sample %d as the little-endian integer %d', (sample, expected) => {
  expect(encodeSamples(sample).readInt16LE(44)).toBe(expected);
});

test.each([
  [1.5, 32_767],
  [-1.5, -32_767],
])('clamps the sample %d instead of wrapping it', (sample, expected) => {
  expect(encodeSamples(sample).readInt16LE(44)).toBe(expected);
});
