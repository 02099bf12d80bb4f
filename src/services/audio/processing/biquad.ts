import type { PcmClip } from './pcm';

export type BiquadType = 'lowPass' | 'highPass' | 'bandPass';

/** Coefficients of y[n] = b0·x[n] + b1·x[n-1] + b2·x[n-2] - a1·y[n-1] - a2·y[n-2]. */
export type Biquad = { b0: number; b1: number; b2: number; a1: number; a2: number };

/** The quality factor of a second-order section whose pass band is flat. */
export const BUTTERWORTH_Q = Math.SQRT1_2;
/** The three sections of a sixth-order Butterworth filter: Q = 1 / (2·cos θ), θ = 15°, 45°, 75°. */
const SIXTH_ORDER_Q_VALUES = [0.5176, BUTTERWORTH_Q, 1.9319];

/** The bilinear transform of the analogue prototype. A band-pass has unit gain at its centre. */
export function designBiquad(
  type: BiquadType,
  frequencyHz: number,
  q: number,
  sampleRateHz: number,
): Biquad {
  const angle = (2 * Math.PI * frequencyHz) / sampleRateHz;
  const cosine = Math.cos(angle);
  const alpha = Math.sin(angle) / (2 * q);
  const a0 = 1 + alpha;
  const a1 = (-2 * cosine) / a0;
  const a2 = (1 - alpha) / a0;
  switch (type) {
    case 'lowPass': {
      const b0 = (1 - cosine) / (2 * a0);
      return { b0, b1: 2 * b0, b2: b0, a1, a2 };
    }
    case 'highPass': {
      const b0 = (1 + cosine) / (2 * a0);
      return { b0, b1: -2 * b0, b2: b0, a1, a2 };
    }
    case 'bandPass':
      return { b0: alpha / a0, b1: 0, b2: -alpha / a0, a1, a2 };
  }
}

/** Transposed direct form II. */
export function applyBiquad(samples: Float32Array, { b0, b1, b2, a1, a2 }: Biquad): Float32Array {
  const sampleCount = samples.length;
  const output = new Float32Array(sampleCount);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < sampleCount; index++) {
    const input = samples[index] ?? 0;
    const filtered = b0 * input + state1;
    state1 = b1 * input - a1 * filtered + state2;
    state2 = b2 * input - a2 * filtered;
    output[index] = filtered;
  }
  return output;
}

/** The cutoff as a fraction of the highest frequency that survives, leaving room for the slope. */
const ANTI_ALIAS_CUTOFF_RATIO = 0.75;

/** Removes the frequencies that would alias when `clip` is read `readStep` samples at a time. */
export function applyAntiAliasFilter(clip: PcmClip, readStep: number): Float32Array {
  if (readStep <= 1) {
    return clip.samples;
  }
  const cutoffHz = (ANTI_ALIAS_CUTOFF_RATIO * clip.sampleRateHz) / (2 * readStep);
  return SIXTH_ORDER_Q_VALUES.reduce(
    (samples, q) => applyBiquad(samples, designBiquad('lowPass', cutoffHz, q, clip.sampleRateHz)),
    clip.samples,
  );
}
