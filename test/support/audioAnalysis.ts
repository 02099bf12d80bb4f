import type { PcmClip } from '@/services/audio/processing/pcm';

const WAV_SAMPLE_RATE_OFFSET = 24;
const WAV_DATA_OFFSET = 44;
const INT16_MAX = 32_767;

// Reading a global inside Jest's sandbox is slow, and these run once for each sample.
const { cos, sin } = Math;

export function decodeWav(bytes: Uint8Array): PcmClip {
  const { buffer } = new Uint8Array(bytes);
  const integerSamples = new Float32Array(new Int16Array(buffer, WAV_DATA_OFFSET));
  return {
    samples: integerSamples.map((sample) => sample / INT16_MAX),
    sampleRateHz: new DataView(buffer).getUint32(WAV_SAMPLE_RATE_OFFSET, true),
  };
}

/** The amplitude of the sinusoid at `frequencyHz`: one bin of a Fourier transform. */
export function measureAmplitude({ samples, sampleRateHz }: PcmClip, frequencyHz: number): number {
  const angleStepRad = (2 * Math.PI * frequencyHz) / sampleRateHz;
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    real += sample * cos(angleStepRad * index);
    imaginary += sample * sin(angleStepRad * index);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** The frequency of a pure tone, from its rising zero crossings. */
export function measureFrequencyHz({ samples, sampleRateHz }: PcmClip): number {
  const crossings = samples.filter((sample, index) => sample > 0 && (samples[index - 1] ?? 0) <= 0);
  return (crossings.length * sampleRateHz) / samples.length;
}

/** The difference between each sample and the next. A click is an unusually large one. */
export function getSampleSteps(samples: Float32Array): Float32Array {
  return samples.slice(1).map((sample, index) => sample - (samples[index] ?? 0));
}
