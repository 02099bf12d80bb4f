import { modulateCurve } from './synthesis/curves';
import { createSawtoothSpectrum, renderTone } from './synthesis/oscillators';
import { createNoiseSource } from './synthesis/random';
import {
  applyEnvelope,
  applyFilter,
  countSamples,
  mixLayers,
  mixSequence,
  renderSignal,
  type Signal,
} from './synthesis/signal';

/** Every frequency below completes a whole number of cycles in this period. */
const PERIOD_S = 4;
const MOTOR_HZ = 131;
const MOTOR_DRIFT_HZ = 0.75;
const FLUTTER_HZ = 17;

/** Moving air over a small motor, neutral enough for a rocket, a rotor or wings. */
export function renderThrustLoop(): Signal {
  // Three periods are rendered. The middle one has no attack, release or filter transient.
  const noisePeriod = renderSignal(PERIOD_S, createNoiseSource());
  const noise = mixSequence([noisePeriod, noisePeriod, noisePeriod], PERIOD_S);
  const air = applyFilter(applyFilter(noise, 'bandPass', 750), 'lowPass', 1900);
  const motor = renderTone({
    pitchHz: modulateCurve(() => MOTOR_HZ, MOTOR_DRIFT_HZ, 0.015),
    spectrum: createSawtoothSpectrum(() => 900),
    durationS: 3 * PERIOD_S,
  });
  const mix = mixLayers([{ signal: air }, { signal: motor, gain: 0.14 }]);
  const flutter = modulateCurve(() => 1, FLUTTER_HZ, 0.3);
  return applyEnvelope(mix, flutter).slice(countSamples(PERIOD_S), countSamples(2 * PERIOD_S));
}
