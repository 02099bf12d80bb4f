import { applyBiquad, type Biquad } from '@/services/audio/processing/biquad';
import { applyGain, measureRmsDb } from '@/services/audio/processing/pcm';

import { applyFilter, countSamples, padSignal, SAMPLE_RATE_HZ, type Signal } from './signal';

// The K-weighting filter and the momentary window of ITU-R BS.1770.
const SHELF_FREQUENCY_HZ = 1682;
const SHELF_GAIN_DB = 4;
const HIGH_PASS_FREQUENCY_HZ = 38;
const HIGH_PASS_Q = 0.5;
const CALIBRATION_DB = -0.691;
const WINDOW_S = 0.4;
const WINDOW_STEP_S = 0.1;

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** The bilinear transform of H(s) = (gain·s² + √(2·gain)·s + 1) / (s² + √2·s + 1). */
function designHighShelf(): Biquad {
  const k = Math.tan((Math.PI * SHELF_FREQUENCY_HZ) / SAMPLE_RATE_HZ);
  const gain = convertDbToGain(SHELF_GAIN_DB);
  const a0 = 1 + Math.SQRT2 * k + k * k;
  return {
    b0: (gain + Math.sqrt(2 * gain) * k + k * k) / a0,
    b1: (2 * (k * k - gain)) / a0,
    b2: (gain - Math.sqrt(2 * gain) * k + k * k) / a0,
    a1: (2 * (k * k - 1)) / a0,
    a2: (1 - Math.SQRT2 * k + k * k) / a0,
  };
}

/**
 * The maximum momentary loudness: that of the loudest 400 ms. Unlike integrated loudness it is
 * defined for a short effect, so one scale serves effects, voices and music.
 */
export function measureLoudnessLufs(signal: Signal): number {
  const windowLength = countSamples(WINDOW_S);
  const shelved = applyBiquad(padSignal(signal, WINDOW_S), designHighShelf());
  const weighted = applyFilter(shelved, 'highPass', HIGH_PASS_FREQUENCY_HZ, HIGH_PASS_Q);
  let maxLevelDb = -Infinity;
  for (let index = 0; index < signal.length; index += countSamples(WINDOW_STEP_S)) {
    maxLevelDb = Math.max(maxLevelDb, measureRmsDb(weighted.subarray(index, index + windowLength)));
  }
  return maxLevelDb + CALIBRATION_DB;
}

export function normalizeLoudness(signal: Signal, targetLufs: number): Signal {
  return applyGain(signal, convertDbToGain(targetLufs - measureLoudnessLufs(signal)));
}
