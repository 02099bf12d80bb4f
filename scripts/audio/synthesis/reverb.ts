import { measureRmsDb } from '@/services/audio/processing/pcm';

import { convertDbToGain } from './loudness';
import { applyFilter, countSamples, mixLayers, padSignal, type Signal } from './signal';

/** No delay is a simple multiple of another, so their echoes and resonances rarely coincide. */
const COMB_DELAYS_S = [0.0233, 0.0269, 0.0293, 0.0317, 0.0349, 0.0379, 0.0409, 0.0439];
const ALL_PASS_DELAYS_S = [0.0113, 0.0071, 0.0043, 0.0017];
const ALL_PASS_GAIN = 0.6;
/** The decay of the tail over `durationS`. */
const DECAY_DB = -60;
/** These keep the bass clear and the tail soft. */
const HIGH_PASS_CUTOFF_HZ = 300;
const LOW_PASS_CUTOFF_HZ = 3500;

/** y[n] = x[n] + feedbackGain·y[n - delay] */
function applyComb(signal: Signal, delayS: number, feedbackGain: number): Signal {
  const delayLength = countSamples(delayS);
  const output = signal.slice();
  for (let index = delayLength; index < output.length; index++) {
    output[index] = (signal[index] ?? 0) + feedbackGain * (output[index - delayLength] ?? 0);
  }
  return output;
}

/** Multiplies the echoes without changing the spectrum. */
function applyAllPass(signal: Signal, delayS: number): Signal {
  const combed = applyComb(signal, delayS, ALL_PASS_GAIN);
  return mixLayers([
    { signal: combed, gain: -ALL_PASS_GAIN },
    { signal: combed, startS: delayS },
  ]);
}

type ReverbOptions = {
  durationS: number;
  /** The level of the reverberation relative to the dry signal. */
  wetLevelDb: number;
};

/** A Schroeder reverberator: parallel comb filters, then all-pass filters in series. */
export function addReverb(signal: Signal, { durationS, wetLevelDb }: ReverbOptions): Signal {
  const drySignal = padSignal(signal, durationS);
  const echoes = COMB_DELAYS_S.map((delayS) => ({
    signal: applyComb(drySignal, delayS, convertDbToGain((DECAY_DB * delayS) / durationS)),
    startS: delayS,
  }));
  const diffused = ALL_PASS_DELAYS_S.reduce(applyAllPass, mixLayers(echoes));
  const highPassed = applyFilter(diffused, 'highPass', HIGH_PASS_CUTOFF_HZ);
  const wetSignal = applyFilter(highPassed, 'lowPass', LOW_PASS_CUTOFF_HZ);
  const gain = convertDbToGain(measureRmsDb(drySignal) + wetLevelDb - measureRmsDb(wetSignal));
  return mixLayers([{ signal: drySignal }, { signal: wetSignal, gain }]);
}
