/** Mono audio, with samples from -1 to 1. */
export type PcmClip = { samples: Float32Array; sampleRateHz: number };

export const MS_PER_SECOND = 1000;

export function getSampleCount(durationMs: number, sampleRateHz: number): number {
  return Math.floor((durationMs * sampleRateHz) / MS_PER_SECOND);
}

export function getDurationMs({ samples, sampleRateHz }: PcmClip): number {
  return (samples.length * MS_PER_SECOND) / sampleRateHz;
}

export function truncateClip({ samples, sampleRateHz }: PcmClip, maxDurationMs: number): PcmClip {
  return {
    samples: samples.subarray(0, getSampleCount(maxDurationMs, sampleRateHz)),
    sampleRateHz,
  };
}

export function measurePeak(samples: Float32Array): number {
  // Sample loops read `length` once and avoid `Math` calls, which are slow without a JIT.
  const sampleCount = samples.length;
  let peak = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index] ?? 0;
    const magnitude = sample < 0 ? -sample : sample;
    if (magnitude > peak) {
      peak = magnitude;
    }
  }
  return peak;
}

/** The RMS level in dB relative to full scale, without any DC offset. Silence is -Infinity. */
export function measureRmsDb(samples: Float32Array): number {
  const sampleCount = samples.length;
  let sum = 0;
  let sumOfSquares = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index] ?? 0;
    sum += sample;
    sumOfSquares += sample * sample;
  }
  const mean = sum / sampleCount;
  const variance = sumOfSquares / sampleCount - mean * mean;
  return variance > 0 ? 10 * Math.log10(variance) : -Infinity;
}

export function applyGain(samples: Float32Array, gain: number): Float32Array {
  const sampleCount = samples.length;
  const output = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    output[index] = (samples[index] ?? 0) * gain;
  }
  return output;
}

/** Ramps both ends to zero, so that playback starts and ends without a click. */
export function fadeEdges(samples: Float32Array, fadeSampleCount: number): Float32Array {
  const output = new Float32Array(samples.length);
  output.set(samples);
  const rampSampleCount = Math.min(fadeSampleCount, Math.floor(samples.length / 2));
  for (let index = 0; index < rampSampleCount; index++) {
    const gain = index / rampSampleCount;
    const mirroredIndex = samples.length - 1 - index;
    output[index] = (samples[index] ?? 0) * gain;
    output[mirroredIndex] = (samples[mirroredIndex] ?? 0) * gain;
  }
  return output;
}
