import { applyAntiAliasFilter } from './biquad';
import type { PcmClip } from './pcm';

/**
 * Reads `clip` in steps of `readStep` samples, with linear interpolation. At the original sample
 * rate the result is `readStep` times as high in pitch and `1 / readStep` times as long.
 */
export function resampleByStep(clip: PcmClip, readStep: number): Float32Array {
  const input = applyAntiAliasFilter(clip, readStep);
  const sampleCount = Math.round(input.length / readStep);
  const output = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const position = index * readStep;
    // `| 0` is `Math.floor` for a non-negative position, without the cost of a call.
    const inputIndex = position | 0;
    const current = input[inputIndex] ?? 0;
    const next = input[inputIndex + 1] ?? current;
    output[index] = current + (next - current) * (position - inputIndex);
  }
  return output;
}
