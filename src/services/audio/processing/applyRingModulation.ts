import type { PcmClip } from './pcm';

/** Multiplies `clip` by a sine, which replaces each frequency f with f ± `carrierHz`. */
export function applyRingModulation(
  { samples, sampleRateHz }: PcmClip,
  carrierHz: number,
): Float32Array {
  const sampleCount = samples.length;
  const output = new Float32Array(sampleCount);
  // sin((n+1)·ω) = 2·cos(ω)·sin(n·ω) - sin((n-1)·ω) saves a `Math.sin` call for each sample.
  const angleStep = (2 * Math.PI * carrierHz) / sampleRateHz;
  const coefficient = 2 * Math.cos(angleStep);
  let previousCarrier = -Math.sin(angleStep);
  let carrier = 0;
  for (let index = 0; index < sampleCount; index++) {
    output[index] = (samples[index] ?? 0) * carrier;
    const nextCarrier = coefficient * carrier - previousCarrier;
    previousCarrier = carrier;
    carrier = nextCarrier;
  }
  return output;
}
