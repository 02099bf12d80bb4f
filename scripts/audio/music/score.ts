import { BEATS_PER_BAR } from '@/services/audio/musicLoops';

import type { Instrument } from '../instruments';
import type { Signal } from '../synthesis/signal';

/**
 * A bar is a string of equally long steps, separated by spaces. A step is a note (`C5`), a chord
 * (`C4+E4+G4`), a tie that extends the previous step (`-`) or a rest (`.`).
 */
export type PitchedTrack = {
  instrument: Instrument;
  bars: string[];
  /** Loudness relative to the melody. */
  levelDb: number;
  /** The delay between the notes of a chord. */
  strumS?: number;
};

/** A bar has one character for each step: an accent (`X`), a soft hit (`x`) or a rest (`.`). */
export type DrumTrack = { renderHit: () => Signal; bars: string[]; levelDb: number };

/** A track with fewer bars than the loop repeats them. */
export type Score = {
  /** Where the second eighth note falls within a beat: 1/2 is straight, 2/3 a triplet swing. */
  swing: number;
  melody: PitchedTrack;
  bass: PitchedTrack;
  chords: PitchedTrack[];
  drums: DrumTrack[];
};

type ScoreEvent = { symbol: string; startBeat: number; endBeat: number };

/** Returns an event for each step that is neither a rest nor a tie. */
export function parseBars(bars: readonly string[], stepSeparator: string): ScoreEvent[] {
  const events: ScoreEvent[] = [];
  bars.forEach((bar, barIndex) => {
    const symbols = bar.split(stepSeparator);
    if (symbols.length % BEATS_PER_BAR !== 0) {
      throw new SyntaxError(`bar "${bar}" has ${symbols.length} steps for ${BEATS_PER_BAR} beats`);
    }
    const beatsPerStep = BEATS_PER_BAR / symbols.length;
    symbols.forEach((symbol, stepIndex) => {
      const startBeat = barIndex * BEATS_PER_BAR + stepIndex * beatsPerStep;
      const endBeat = startBeat + beatsPerStep;
      const previousEvent = events.at(-1);
      if (symbol === '-' && previousEvent) {
        previousEvent.endBeat = endBeat;
      } else if (symbol !== '.') {
        events.push({ symbol, startBeat, endBeat });
      }
    });
  });
  return events;
}

/** Returns a bar for each chord. In `pattern`, `*` is the whole chord and a digit its nth note. */
export function applyPattern(chords: readonly string[], pattern: string): string[] {
  return chords.map((chord) =>
    pattern
      .replace(/\d/g, (digit) => chord.split('+')[Number(digit) - 1] ?? digit)
      .replaceAll('*', chord),
  );
}

export function repeatBars(bars: readonly string[], repeatCount: number): string[] {
  return Array.from({ length: repeatCount }, () => bars).flat();
}
