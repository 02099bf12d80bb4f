import { MAX_SOUND_DURATION_MS } from '@/domain/records';

import type { CaptureResult } from './Microphone';
import { getSampleCount, measureRmsDb, type PcmClip } from './processing/pcm';

/**
 * A capture whose loudest chunk is below this RMS level holds only room noise. It is low because
 * iOS captures without input gain.
 */
const SILENCE_THRESHOLD_DB = -60;
/** The level scale ends at the loudest chunk so far, and at least here, so noise cannot fill it. */
const MIN_LEVEL_CEILING_DB = -36;
const LEVEL_RANGE_DB = MIN_LEVEL_CEILING_DB - SILENCE_THRESHOLD_DB;

type CaptureBuffer = {
  /** Stores as much of `chunk` as fits, and returns its level from 0 to 1. */
  appendChunk(chunk: PcmClip): number;
  isFull(): boolean;
  getResult(): CaptureResult;
};

/** Accumulates up to `MAX_SOUND_DURATION_MS` of input, at the sample rate of the first chunk. */
export function createCaptureBuffer(): CaptureBuffer {
  let storage: PcmClip | null = null;
  let sampleCount = 0;
  let loudestDb = -Infinity;

  return {
    appendChunk({ samples, sampleRateHz }) {
      storage ??= {
        samples: new Float32Array(getSampleCount(MAX_SOUND_DURATION_MS, sampleRateHz)),
        sampleRateHz,
      };
      const acceptedSamples = samples.subarray(0, storage.samples.length - sampleCount);
      storage.samples.set(acceptedSamples, sampleCount);
      sampleCount += acceptedSamples.length;

      const chunkDb = measureRmsDb(acceptedSamples);
      loudestDb = Math.max(loudestDb, chunkDb);
      const ceilingDb = Math.max(loudestDb, MIN_LEVEL_CEILING_DB);
      return Math.max(0, 1 - (ceilingDb - chunkDb) / LEVEL_RANGE_DB);
    },
    isFull: () => sampleCount === storage?.samples.length,
    getResult() {
      if (storage === null || loudestDb < SILENCE_THRESHOLD_DB) {
        return { status: 'nothingHeard' };
      }
      const samples = storage.samples.subarray(0, sampleCount);
      return { status: 'captured', clip: { samples, sampleRateHz: storage.sampleRateHz } };
    },
  };
}
