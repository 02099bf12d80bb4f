import { MAX_SOUND_DURATION_MS, type SoundFilter } from '@/domain/records';

import { applyRingModulation } from './applyRingModulation';
import { encodeWav } from './encodeWav';
import { normalizePeak } from './normalizePeak';
import { fadeEdges, getDurationMs, getSampleCount, truncateClip, type PcmClip } from './pcm';
import { shiftPitch } from './shiftPitch';

/** A perfect fifth up and down: unmistakable, and the words stay intelligible. */
const PITCH_UP_RATIO = 3 / 2;
const PITCH_DOWN_RATIO = 2 / 3;
const RING_CARRIER_HZ = 60;
const EDGE_FADE_MS = 8;

const FILTERS: Record<SoundFilter, (clip: PcmClip) => Float32Array> = {
  none: (clip) => clip.samples,
  // Only this filter can raise the peak, by the overshoot of its anti-aliasing stage.
  pitchUp: (clip) => normalizePeak(shiftPitch(clip, PITCH_UP_RATIO), 1),
  pitchDown: (clip) => shiftPitch(clip, PITCH_DOWN_RATIO),
  ring: (clip) => applyRingModulation(clip, RING_CARRIER_HZ),
};

type RenderedRecording = {
  wavBytes: Uint8Array<ArrayBuffer>;
  /** An integer of at most `MAX_SOUND_DURATION_MS`. */
  durationMs: number;
};

/** Applies `filter` to the result of `prepareRecording` and encodes the file to store. */
export function renderRecording(preparedClip: PcmClip, filter: SoundFilter): RenderedRecording {
  const { sampleRateHz } = preparedClip;
  const filtered = FILTERS[filter](truncateClip(preparedClip, MAX_SOUND_DURATION_MS));
  const samples = fadeEdges(filtered, getSampleCount(EDGE_FADE_MS, sampleRateHz));
  const clip = { samples, sampleRateHz };
  return { wavBytes: encodeWav(clip), durationMs: Math.ceil(getDurationMs(clip)) };
}
