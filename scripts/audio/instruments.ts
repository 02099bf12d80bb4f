import { FULL_TURN_RAD } from '@/domain/math';

import { createGlide, easeInOut } from './synthesis/curves';
import {
  createSawtoothSpectrum,
  createSpectrum,
  renderModes,
  renderNoise,
  renderTone,
  type Spectrum,
} from './synthesis/oscillators';
import { mixLayers, type Signal } from './synthesis/signal';

/** Renders one note that is held for `heldS`. The signal includes the release that follows. */
export type Instrument = (pitchHz: number, heldS: number) => Signal;

/** A marimba bar is carved so that its overtones are 4 and 10 times the fundamental. */
export function renderMarimba(pitchHz: number): Signal {
  return renderModes(pitchHz, [
    { ratio: 1, gain: 1, decayS: 0.16 },
    { ratio: 4, gain: 0.3, decayS: 0.04 },
    { ratio: 10, gain: 0.08, decayS: 0.012 },
  ]);
}

/** A toy glockenspiel: the inharmonic modes of a free metal bar, plus a soft octave. */
export function renderBell(pitchHz: number): Signal {
  return renderModes(pitchHz, [
    { ratio: 1, gain: 1, decayS: 0.17 },
    { ratio: 2, gain: 0.15, decayS: 0.1 },
    { ratio: 2.76, gain: 0.12, decayS: 0.05 },
    { ratio: 5.4, gain: 0.05, decayS: 0.02 },
  ]);
}

export function renderSteelPan(pitchHz: number): Signal {
  return renderModes(pitchHz, [
    { ratio: 1, gain: 1, decayS: 0.26 },
    { ratio: 2, gain: 0.4, decayS: 0.2 },
    { ratio: 2.008, gain: 0.2, decayS: 0.22 },
    { ratio: 3, gain: 0.24, decayS: 0.1 },
    { ratio: 4.02, gain: 0.12, decayS: 0.05 },
    { ratio: 6.1, gain: 0.04, decayS: 0.02 },
  ]);
}

type StringOptions = {
  /** Where the string is plucked or struck, as a fraction of its length. */
  position: number;
  /** The exponent by which higher harmonics weaken. A lower value is brighter. */
  rolloff: number;
  /** The decay time constant of a harmonic at 1 kHz. Higher ones decay proportionally faster. */
  dampingS: number;
};

function createStringSpectrum({ position, rolloff, dampingS }: StringOptions): Spectrum {
  return (harmonic, frequencyHz, timeS) =>
    (Math.sin(Math.PI * harmonic * position) / harmonic ** rolloff) *
    Math.exp((-timeS / dampingS) * (frequencyHz / 1000));
}

/** Two slightly detuned strings, which beat as on an upright piano, and the hammer's noise. */
export function renderPiano(pitchHz: number, heldS: number): Signal {
  const renderString = (detuneRatio: number, decayS: number) =>
    renderTone({
      pitchHz: () => pitchHz * detuneRatio,
      spectrum: createStringSpectrum({ position: 1 / 8, rolloff: 1.7, dampingS: 0.6 }),
      durationS: heldS + 0.09,
      attackS: 0.003,
      decayS,
      releaseS: 0.11,
    });
  return mixLayers([
    { signal: renderString(0.999, 1.4), gain: 0.6 },
    { signal: renderString(1.0015, 0.22) },
    { signal: renderNoise({ centerHz: 700, durationS: 0.05, decayS: 0.01 }), gain: 0.5 },
  ]);
}

export function renderGuitar(pitchHz: number, heldS: number): Signal {
  const string = renderTone({
    // A plucked string starts slightly sharp, because the pluck raises its tension.
    pitchHz: createGlide(pitchHz * 1.006, pitchHz, 0.03),
    spectrum: createStringSpectrum({ position: 0.17, rolloff: 1.15, dampingS: 0.55 }),
    durationS: heldS + 0.06,
    decayS: 1.1,
    releaseS: 0.08,
  });
  const pick = renderNoise({ centerHz: 2400, durationS: 0.03, decayS: 0.005 });
  return mixLayers([{ signal: string }, { signal: pick, gain: 0.35 }]);
}

/** Rich in harmonics, which carry the bass line on a speaker that cannot play the fundamental. */
export function renderPluckedBass(pitchHz: number, heldS: number): Signal {
  return renderTone({
    pitchHz: () => pitchHz,
    spectrum: createStringSpectrum({ position: 0.11, rolloff: 1.4, dampingS: 0.16 }),
    durationS: heldS + 0.02,
    attackS: 0.006,
    decayS: 0.7,
    releaseS: 0.05,
  });
}

export function renderSynthBass(pitchHz: number, heldS: number): Signal {
  return renderTone({
    pitchHz: () => pitchHz,
    spectrum: createSawtoothSpectrum(createGlide(2000, 600, 0.08)),
    durationS: heldS + 0.01,
    attackS: 0.005,
    decayS: 0.5,
    releaseS: 0.04,
  });
}

export function renderOrgan(pitchHz: number, heldS: number): Signal {
  return renderTone({
    pitchHz: () => pitchHz,
    spectrum: createSpectrum(1, 0.7, 0.45, 0.2, 0, 0.1, 0, 0.05),
    durationS: heldS + 0.02,
    attackS: 0.006,
    decayS: 0.4,
    releaseS: 0.05,
  });
}

export function renderSynthLead(pitchHz: number, heldS: number): Signal {
  const sawtooth = createSawtoothSpectrum(createGlide(4200, 2200, 0.15));
  // The vibrato fades in, as a singer's does.
  const getVibrato = (timeS: number) =>
    0.007 * easeInOut(timeS / 0.45) * Math.sin(FULL_TURN_RAD * 5.5 * timeS);
  return renderTone({
    pitchHz: (timeS) => pitchHz * (1 + getVibrato(timeS)),
    // Weak even harmonics move the timbre towards the rounder square wave.
    spectrum: (harmonic, frequencyHz, timeS) =>
      sawtooth(harmonic, frequencyHz, timeS) * (harmonic % 2 === 0 ? 0.35 : 1),
    durationS: heldS + 0.02,
    attackS: 0.01,
    decayS: 1.4,
    releaseS: 0.08,
  });
}

export function renderSynthPluck(pitchHz: number): Signal {
  return renderTone({
    pitchHz: () => pitchHz,
    spectrum: createSawtoothSpectrum(createGlide(4500, 900, 0.04)),
    durationS: 0.25,
    attackS: 0.003,
    decayS: 0.07,
    releaseS: 0.08,
  });
}

export function renderSynthPad(pitchHz: number, heldS: number): Signal {
  const renderOscillator = (detuneRatio: number) =>
    renderTone({
      pitchHz: () => pitchHz * detuneRatio,
      spectrum: createSawtoothSpectrum(() => 1500),
      durationS: heldS + 0.15,
      attackS: 0.15,
      releaseS: 0.3,
    });
  return mixLayers([
    { signal: renderOscillator(1) },
    { signal: renderOscillator(0.996), gain: 0.4 },
    { signal: renderOscillator(1.005), gain: 0.4 },
  ]);
}
