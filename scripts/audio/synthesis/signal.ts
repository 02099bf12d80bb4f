import {
  applyBiquad,
  BUTTERWORTH_Q,
  designBiquad,
  type BiquadType,
} from '@/services/audio/processing/biquad';

/** Covers the range of a phone speaker at half the size of 48 kHz, and divides it evenly. */
export const SAMPLE_RATE_HZ = 24_000;

/** Mono samples at `SAMPLE_RATE_HZ`. */
export type Signal = Float32Array;
/** A value that changes with the time since the start of a sound. */
export type Curve = (timeS: number) => number;
export type Layer = { signal: Signal; startS?: number; gain?: number };

export function countSamples(durationS: number): number {
  return Math.round(durationS * SAMPLE_RATE_HZ);
}

/** Calls `getSample` once for each sample, in order. */
export function renderSignal(durationS: number, getSample: Curve): Signal {
  return new Float32Array(countSamples(durationS)).map((_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
}

/** Appends `durationS` of silence. */
export function padSignal(signal: Signal, durationS: number): Signal {
  const output = new Float32Array(signal.length + countSamples(durationS));
  output.set(signal);
  return output;
}

export function applyEnvelope(signal: Signal, envelope: Curve): Signal {
  return signal.map((sample, index) => sample * envelope(index / SAMPLE_RATE_HZ));
}

export function applyFilter(
  signal: Signal,
  type: BiquadType,
  frequencyHz: number,
  q = BUTTERWORTH_Q,
): Signal {
  return applyBiquad(signal, designBiquad(type, frequencyHz, q, SAMPLE_RATE_HZ));
}

export function mixLayers(layers: readonly Layer[]): Signal {
  const endIndexes = layers.map(({ signal, startS = 0 }) => countSamples(startS) + signal.length);
  const output = new Float32Array(Math.max(...endIndexes));
  for (const { signal, startS = 0, gain = 1 } of layers) {
    const startIndex = countSamples(startS);
    for (let index = 0; index < signal.length; index++) {
      output[startIndex + index] = (output[startIndex + index] ?? 0) + (signal[index] ?? 0) * gain;
    }
  }
  return output;
}

/** Starts each signal `intervalS` after the previous one. */
export function mixSequence(signals: readonly Signal[], intervalS: number): Signal {
  return mixLayers(signals.map((signal, index) => ({ signal, startS: index * intervalS })));
}

/** Adds whatever sounds after `durationS` to the start, so that the result repeats seamlessly. */
export function wrapLoop(signal: Signal, durationS: number): Signal {
  const output = new Float32Array(countSamples(durationS));
  signal.forEach((sample, index) => {
    const wrappedIndex = index % output.length;
    output[wrappedIndex] = (output[wrappedIndex] ?? 0) + sample;
  });
  return output;
}
