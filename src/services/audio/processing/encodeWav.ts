import type { PcmClip } from './pcm';

const HEADER_BYTE_COUNT = 44;
/** A chunk starts with a four-character id and a 32-bit size, which that size excludes. */
const CHUNK_PREFIX_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const INTEGER_PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BITS_PER_SAMPLE = 16;
const BYTES_PER_SAMPLE = 2;
const INT16_MAX = 32_767;

function writeHeader(view: DataView, sampleRateHz: number) {
  function writeAscii(byteOffset: number, text: string) {
    for (let index = 0; index < text.length; index++) {
      view.setUint8(byteOffset + index, text.charCodeAt(index));
    }
  }

  const isLittleEndian = true;
  writeAscii(0, 'RIFF');
  view.setUint32(4, view.byteLength - CHUNK_PREFIX_BYTE_COUNT, isLittleEndian);
  writeAscii(8, 'WAVE');
  writeAscii(12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, isLittleEndian);
  view.setUint16(20, INTEGER_PCM_FORMAT, isLittleEndian);
  view.setUint16(22, CHANNEL_COUNT, isLittleEndian);
  view.setUint32(24, sampleRateHz, isLittleEndian);
  view.setUint32(28, sampleRateHz * CHANNEL_COUNT * BYTES_PER_SAMPLE, isLittleEndian);
  view.setUint16(32, CHANNEL_COUNT * BYTES_PER_SAMPLE, isLittleEndian);
  view.setUint16(34, BITS_PER_SAMPLE, isLittleEndian);
  writeAscii(36, 'data');
  view.setUint32(40, view.byteLength - HEADER_BYTE_COUNT, isLittleEndian);
}

/** Encodes `clip` as a 16-bit mono WAV file. A sample beyond ±1 is clamped. */
export function encodeWav({ samples, sampleRateHz }: PcmClip): Uint8Array<ArrayBuffer> {
  const sampleCount = samples.length;
  const buffer = new ArrayBuffer(HEADER_BYTE_COUNT + sampleCount * BYTES_PER_SAMPLE);
  writeHeader(new DataView(buffer), sampleRateHz);
  // `Int16Array` uses the processor's byte order, which is little-endian on every target.
  const encodedSamples = new Int16Array(buffer, HEADER_BYTE_COUNT, sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    let sample = samples[index] ?? 0;
    if (sample > 1) {
      sample = 1;
    } else if (sample < -1) {
      sample = -1;
    }
    encodedSamples[index] = sample * INT16_MAX;
  }
  return new Uint8Array(buffer);
}
