import { FULL_TURN_RAD } from '@/domain/math';

import { createEnvelope, easeInOut, type EnvelopeOptions } from './curves';
import { createNoiseSource } from './random';
import {
  applyEnvelope,
  applyFilter,
  mixLayers,
  renderSignal,
  SAMPLE_RATE_HZ,
  type Curve,
  type Signal,
} from './signal';

/** No partial is synthesised above this, so nothing aliases. Partials fade as they approach it. */
const BAND_LIMIT_HZ = 10_000;
const BAND_FADE_WIDTH_HZ = 3000;
/** Quadratic phase offsets keep the harmonics from peaking together, which saves headroom. */
const PHASE_DISPERSION_RAD = 0.3;

/** The amplitude of a harmonic. `harmonic` is 1 for the fundamental. */
export type Spectrum = (harmonic: number, frequencyHz: number, timeS: number) => number;

/** A constant spectrum, from the amplitudes of the first harmonics. */
export function createSpectrum(...amplitudes: number[]): Spectrum {
  return (harmonic) => amplitudes[harmonic - 1] ?? 0;
}

/** A sawtooth wave through a low-pass filter of 24 dB an octave. */
export function createSawtoothSpectrum(cutoffHz: Curve): Spectrum {
  return (harmonic, frequencyHz, timeS) =>
    1 / harmonic / (1 + (frequencyHz / cutoffHz(timeS)) ** 4);
}

/** A voice-like spectrum with a resonance at each formant frequency. */
export function createVowelSpectrum(formantsHz: readonly Curve[]): Spectrum {
  const halfBandwidthHz = 160;
  const gainBetweenFormants = 0.05;
  return (harmonic, frequencyHz, timeS) => {
    let gain = gainBetweenFormants / harmonic;
    for (const formantHz of formantsHz) {
      gain += 1 / (1 + ((frequencyHz - formantHz(timeS)) / halfBandwidthHz) ** 2);
    }
    return gain / harmonic;
  };
}

type ToneOptions = EnvelopeOptions & { pitchHz: Curve; spectrum?: Spectrum };

/** Additive synthesis. Without a `spectrum` the tone is a sine. */
export function renderTone(options: ToneOptions): Signal {
  const { pitchHz, spectrum = createSpectrum(1) } = options;
  let phase = 0;
  const tone = renderSignal(options.durationS, (timeS) => {
    const fundamentalHz = pitchHz(timeS);
    let sample = 0;
    for (let harmonic = 1; harmonic * fundamentalHz < BAND_LIMIT_HZ; harmonic++) {
      const frequencyHz = harmonic * fundamentalHz;
      const amplitude = spectrum(harmonic, frequencyHz, timeS);
      if (amplitude !== 0) {
        const bandGain = easeInOut((BAND_LIMIT_HZ - frequencyHz) / BAND_FADE_WIDTH_HZ);
        const phaseOffset = PHASE_DISPERSION_RAD * (harmonic - 1) * (harmonic - 1);
        sample += amplitude * bandGain * Math.sin(harmonic * phase + phaseOffset);
      }
    }
    phase += (FULL_TURN_RAD * fundamentalHz) / SAMPLE_RATE_HZ;
    return sample;
  });
  return applyEnvelope(tone, createEnvelope(options));
}

/** One resonance of a struck object. `ratio` is its frequency relative to the fundamental. */
type Mode = { ratio: number; gain: number; decayS: number };

/** After six time constants a mode has decayed by 52 dB. */
const AUDIBLE_TIME_CONSTANT_COUNT = 6;

/** Modal synthesis: a struck object as a sum of decaying sines. */
export function renderModes(fundamentalHz: number, modes: readonly Mode[]): Signal {
  return mixLayers(
    modes.map(({ ratio, gain, decayS }) => ({
      gain,
      signal: renderTone({
        pitchHz: () => fundamentalHz * ratio,
        durationS: decayS * AUDIBLE_TIME_CONSTANT_COUNT,
        attackS: 0.0015,
        decayS,
        releaseS: decayS,
      }),
    })),
  );
}

type NoiseOptions = EnvelopeOptions & { centerHz: number; q?: number };

/** A band of noise. It is filtered twice, because a single band-pass leaves audible hiss. */
export function renderNoise(options: NoiseOptions): Signal {
  const { durationS, centerHz, q } = options;
  const whiteNoise = renderSignal(durationS, createNoiseSource());
  const band = applyFilter(whiteNoise, 'bandPass', centerHz, q);
  return applyEnvelope(applyFilter(band, 'bandPass', centerHz, q), createEnvelope(options));
}
