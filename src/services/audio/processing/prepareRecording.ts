import { MAX_SOUND_DURATION_MS } from '@/domain/records';

import { applyBiquad, BUTTERWORTH_Q, designBiquad } from './biquad';
import { normalizePeak } from './normalizePeak';
import { fadeEdges, getSampleCount, measurePeak, truncateClip, type PcmClip } from './pcm';
import { resampleByStep } from './resample';

const RECORDING_SAMPLE_RATE_HZ = 24_000;
/** Removes DC offset and handling noise, which would use up the headroom. */
const HIGH_PASS_CUTOFF_HZ = 80;
/** Without this fade, a DC offset would enter the high-pass filter as a step and leave a click. */
const INPUT_FADE_MS = 20;
/** 36 dB: enough for iOS, which captures without input gain, without making noise loud. */
const MAX_GAIN = 63;
/** Samples 30 dB or more below the peak count as silence. */
const SILENCE_TO_PEAK_RATIO = 0.03;
/** Retained on both sides of the sound, for quiet consonants and decays. */
const SILENCE_MARGIN_MS = 150;

/** Removes leading and trailing silence, so that a tapped robot answers at once. */
function trimSilence(samples: Float32Array): Float32Array {
  const threshold = measurePeak(samples) * SILENCE_TO_PEAK_RATIO;
  const isSilent = (index: number) => Math.abs(samples[index] ?? 0) < threshold;
  let startIndex = 0;
  let endIndex = samples.length;
  while (startIndex < endIndex && isSilent(startIndex)) {
    startIndex++;
  }
  while (endIndex > startIndex && isSilent(endIndex - 1)) {
    endIndex--;
  }
  const marginLength = getSampleCount(SILENCE_MARGIN_MS, RECORDING_SAMPLE_RATE_HZ);
  return samples.subarray(Math.max(0, startIndex - marginLength), endIndex + marginLength);
}

/** Turns a capture at any sample rate into the input of `renderRecording`. Run it once a capture. */
export function prepareRecording(capturedClip: PcmClip): PcmClip {
  const sampleRateHz = RECORDING_SAMPLE_RATE_HZ;
  const clip = truncateClip(capturedClip, MAX_SOUND_DURATION_MS);
  const resampled = resampleByStep(clip, clip.sampleRateHz / sampleRateHz);
  const faded = fadeEdges(resampled, getSampleCount(INPUT_FADE_MS, sampleRateHz));
  const highPass = designBiquad('highPass', HIGH_PASS_CUTOFF_HZ, BUTTERWORTH_Q, sampleRateHz);
  const trimmed = trimSilence(applyBiquad(faded, highPass));
  return { samples: normalizePeak(trimmed, MAX_GAIN), sampleRateHz };
}
