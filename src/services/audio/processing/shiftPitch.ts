import { clampValue } from '@/domain/math';

import { getSampleCount, type PcmClip } from './pcm';
import { resampleByStep } from './resample';

/** Short enough to keep syllables intact, and long enough to hold several pitch periods. */
const SEGMENT_MS = 32;
const CROSSFADE_MS = 10;
/** One period of an 80 Hz voice, so that the search range always contains a matching phase. */
const SEARCH_RANGE_MS = 12.5;
/** The search tries every 6th offset and then refines the best. It compares every 5th sample. */
const COARSE_OFFSET_STEP = 6;
const COMPARISON_STEP = 5;

type SearchRange = { firstIndex: number; lastIndex: number; step: number };

/** Returns the index in `range` at which `samples` differs least from `reference`. */
function findBestMatch(samples: Float32Array, reference: number[], range: SearchRange): number {
  const { firstIndex, lastIndex, step } = range;
  const pointCount = reference.length;
  let bestIndex = firstIndex;
  let bestError = Infinity;
  for (let startIndex = firstIndex; startIndex <= lastIndex; startIndex += step) {
    let error = 0;
    for (let point = 0; point < pointCount && error < bestError; point++) {
      const sample = samples[startIndex + point * COMPARISON_STEP] ?? 0;
      const difference = sample - (reference[point] ?? 0);
      error += difference * difference;
    }
    if (error < bestError) {
      bestError = error;
      bestIndex = startIndex;
    }
  }
  return bestIndex;
}

/** Returns the index between the two bounds at which `samples` is in phase with `continuation`. */
function findAlignedIndex(
  samples: Float32Array,
  continuation: Float32Array,
  firstIndex: number,
  lastIndex: number,
): number {
  const reference: number[] = [];
  for (let index = 0; index < continuation.length; index += COMPARISON_STEP) {
    reference.push(continuation[index] ?? 0);
  }
  const step = COARSE_OFFSET_STEP;
  const coarseIndex = findBestMatch(samples, reference, { firstIndex, lastIndex, step });
  return findBestMatch(samples, reference, {
    firstIndex: Math.max(firstIndex, coarseIndex - step / 2),
    lastIndex: Math.min(lastIndex, coarseIndex + step / 2),
    step: 1,
  });
}

/**
 * Changes the length of `clip` to `outputCount` samples and keeps its pitch, by waveform-similarity
 * overlap-add (WSOLA): each output segment is copied from about the same relative position of the
 * input, moved to where it is in phase with the previous segment, and crossfaded with it.
 */
function stretchTime({ samples, sampleRateHz }: PcmClip, outputCount: number): Float32Array {
  const segmentLength = getSampleCount(SEGMENT_MS, sampleRateHz);
  const crossfadeLength = getSampleCount(CROSSFADE_MS, sampleRateHz);
  const searchLength = getSampleCount(SEARCH_RANGE_MS, sampleRateHz);
  const maxFirstIndex = samples.length - searchLength - segmentLength - crossfadeLength;
  const output = new Float32Array(outputCount);
  /** The input that follows the previous segment. */
  let continuation = samples.subarray(0, crossfadeLength);

  for (let outputIndex = 0; outputIndex < outputCount; outputIndex += segmentLength) {
    const nominalIndex = (outputIndex * samples.length) / outputCount;
    const centeredFirstIndex = Math.round(nominalIndex - searchLength / 2);
    const firstIndex = clampValue(centeredFirstIndex, 0, maxFirstIndex);
    const startIndex = findAlignedIndex(
      samples,
      continuation,
      firstIndex,
      firstIndex + searchLength,
    );
    const copyLength = Math.min(segmentLength, outputCount - outputIndex);
    const endIndex = startIndex + copyLength;
    output.set(samples.subarray(startIndex, endIndex), outputIndex);

    const blendLength = Math.min(crossfadeLength, copyLength);
    for (let offset = 0; offset < blendLength; offset++) {
      const outgoing = continuation[offset] ?? 0;
      const incoming = samples[startIndex + offset] ?? 0;
      output[outputIndex + offset] = outgoing + ((incoming - outgoing) * offset) / crossfadeLength;
    }
    continuation = samples.subarray(endIndex, endIndex + crossfadeLength);
  }
  return output;
}

/**
 * Multiplies every frequency by `pitchRatio` and keeps the duration. Resampling alone would
 * lengthen a lowered recording, and the duration limit would then cut off its last words.
 */
export function shiftPitch(clip: PcmClip, pitchRatio: number): Float32Array {
  const resampledClip = { ...clip, samples: resampleByStep(clip, pitchRatio) };
  return stretchTime(resampledClip, clip.samples.length);
}
