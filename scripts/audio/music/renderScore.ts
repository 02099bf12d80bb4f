import { getLoopDurationMs, MUSIC_LOOPS, type MusicId } from '@/services/audio/musicLoops';
import { MS_PER_SECOND } from '@/services/audio/processing/pcm';

import type { Instrument } from '../instruments';
import { normalizeLoudness } from '../synthesis/loudness';
import { getPitchHz } from '../synthesis/pitch';
import { createNoiseSource } from '../synthesis/random';
import { addReverb } from '../synthesis/reverb';
import {
  applyFilter,
  countSamples,
  mixLayers,
  mixSequence,
  wrapLoop,
  type Layer,
  type Signal,
} from '../synthesis/signal';
import { parseBars, repeatBars, type DrumTrack, type PitchedTrack, type Score } from './score';

const SECONDS_PER_MINUTE = 60;
const SOFT_HIT_GAIN = 0.45;
/** Each note's gain varies by up to this fraction, so that repeated notes are not identical. */
const GAIN_VARIATION = 0.1;
const MUSIC_REVERB = { durationS: 1, wetLevelDb: -15 };
/** Lower frequencies use headroom without being heard on a small speaker. */
const HIGH_PASS_CUTOFF_HZ = 70;

type Timing = { beatsPerMinute: number; barCount: number; swing: number };

function getBeatTimeS(beat: number, { beatsPerMinute, swing }: Timing): number {
  const fraction = beat % 1;
  // The delay is zero on a beat and greatest halfway between two.
  const swingDelay = (2 * swing - 1) * Math.min(fraction, 1 - fraction);
  return ((beat + swingDelay) * SECONDS_PER_MINUTE) / beatsPerMinute;
}

function fillLoop(bars: readonly string[], { barCount }: Timing): string[] {
  if (barCount % bars.length !== 0) {
    throw new RangeError(`bars.length ${bars.length} does not divide barCount ${barCount}`);
  }
  return repeatBars(bars, barCount / bars.length);
}

function mixTrack(layers: Layer[], levelDb: number): Signal {
  const getNoise = createNoiseSource();
  const variedLayers = layers.map(({ gain = 1, ...layer }) => ({
    ...layer,
    gain: gain * (1 + GAIN_VARIATION * getNoise()),
  }));
  return normalizeLoudness(mixLayers(variedLayers), levelDb);
}

/** Additive synthesis is slow, and a track has few distinct notes. */
function memoizeInstrument(instrument: Instrument): Instrument {
  const notesByKey = new Map<string, Signal>();
  return (pitchHz, heldS) => {
    const key = `${pitchHz} ${countSamples(heldS)}`;
    const note = notesByKey.get(key) ?? instrument(pitchHz, heldS);
    notesByKey.set(key, note);
    return note;
  };
}

function renderPitchedTrack(track: PitchedTrack, timing: Timing): Signal {
  const renderNote = memoizeInstrument(track.instrument);
  const layers = parseBars(fillLoop(track.bars, timing), ' ').map((event) => {
    const startS = getBeatTimeS(event.startBeat, timing);
    const heldS = getBeatTimeS(event.endBeat, timing) - startS;
    const notes = event.symbol.split('+').map((name) => renderNote(getPitchHz(name), heldS));
    return { signal: mixSequence(notes, track.strumS ?? 0), startS };
  });
  return mixTrack(layers, track.levelDb);
}

function renderDrumTrack(track: DrumTrack, timing: Timing): Signal {
  const signal = track.renderHit();
  const layers = parseBars(fillLoop(track.bars, timing), '').map(({ symbol, startBeat }) => ({
    signal,
    startS: getBeatTimeS(startBeat, timing),
    gain: symbol === 'X' ? 1 : SOFT_HIT_GAIN,
  }));
  return mixTrack(layers, track.levelDb);
}

/** Renders one seamless period of `score`, starting on its first beat. */
export function renderScore(musicId: MusicId, score: Score): Signal {
  const timing = { ...MUSIC_LOOPS[musicId], swing: score.swing };
  const pitchedTracks = [score.melody, score.bass, ...score.chords];
  const mix = mixLayers([
    ...pitchedTracks.map((track) => ({ signal: renderPitchedTrack(track, timing) })),
    ...score.drums.map((track) => ({ signal: renderDrumTrack(track, timing) })),
  ]);
  const filtered = applyFilter(addReverb(mix, MUSIC_REVERB), 'highPass', HIGH_PASS_CUTOFF_HZ);
  return wrapLoop(filtered, getLoopDurationMs(musicId) / MS_PER_SECOND);
}
