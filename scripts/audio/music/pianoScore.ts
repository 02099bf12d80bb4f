import { renderPiano, renderPluckedBass } from '../instruments';
import { renderCymbal, renderKick, renderSnare } from '../percussion';
import { applyPattern, repeatBars, type Score } from './score';

const PROGRESSION = [
  'C6',
  'C6',
  'C6',
  'C7',
  'F6',
  'F7',
  'C6',
  'C6',
  'G7',
  'F7',
  'C6',
  'G7',
] as const;
const VOICINGS = {
  C6: 'A3+C4+E4',
  C7: 'Bb3+C4+E4',
  F6: 'A3+D4+F4',
  F7: 'A3+C4+Eb4',
  G7: 'B3+D4+F4',
};
/** A walking line of four notes for each chord. */
const BASS_NOTES = {
  C6: 'C3+E3+G3+G2',
  C7: 'C3+Bb2+G2+E2',
  F6: 'F2+A2+C3+D3',
  F7: 'F3+Eb3+C3+A2',
  G7: 'G2+B2+D3+B2',
};

const CHORDS = PROGRESSION.map((chordName) => VOICINGS[chordName]);
const BASS_CHORDS = PROGRESSION.map((chordName) => BASS_NOTES[chordName]);

/** A swung twelve-bar boogie in C major for piano, walking bass and ride cymbal. */
export const PIANO_SCORE: Score = {
  swing: 0.64,
  melody: {
    instrument: renderPiano,
    levelDb: 0,
    bars: [
      'G4 A4 C5 . E5 - C5 .',
      'D#5 E5 C5 A4 C5 - - .',
      'G4 A4 C5 . E5 - C5 E5',
      'G5 - E5 C5 Bb4 - - .',
      'A4 C5 D5 . F5 - D5 .',
      'Eb5 D5 C5 A4 C5 - - .',
      'G4 A4 C5 . E5 - C5 .',
      'D#5 E5 C5 A4 C5 - E5 F5',
      'G5 . G5 F5 D5 - B4 .',
      'F5 . F5 Eb5 C5 - A4 .',
      'G4 A4 C5 E5 D5 C5 - -',
      '. . G5 F5 D5 B4 A4 .',
    ],
  },
  bass: { instrument: renderPluckedBass, levelDb: -5, bars: applyPattern(BASS_CHORDS, '1 2 3 4') },
  chords: [
    {
      instrument: renderPiano,
      levelDb: -6,
      strumS: 0.004,
      bars: applyPattern(CHORDS, '* - . * . . * .'),
    },
  ],
  drums: [
    { renderHit: renderKick, levelDb: -10, bars: ['X...X...', 'X...X..x'] },
    { renderHit: renderSnare, levelDb: -11, bars: [...repeatBars(['..X...X.'], 3), '..X..xXx'] },
    { renderHit: () => renderCymbal(0.11), levelDb: -18, bars: ['X.XxX.Xx'] },
  ],
};
