import { applyGain, measurePeak } from './pcm';

/** -1 dB relative to full scale, which leaves room for the player's own resampling. */
const TARGET_PEAK = 0.89;

/** Scales `samples` to `TARGET_PEAK`, but by no more than `maxGain`. */
export function normalizePeak(samples: Float32Array, maxGain: number): Float32Array {
  const gain = Math.min(maxGain, TARGET_PEAK / measurePeak(samples));
  return gain === 1 ? samples : applyGain(samples, gain);
}
