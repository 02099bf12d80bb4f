import { renderSynthBass, renderSynthLead, renderSynthPad, renderSynthPluck } from '../instruments';
import { renderClap, renderCymbal, renderKick } from '../percussion';
import { applyPattern, repeatBars, type Score } from './score';

const VERSE = ['Am', 'F', 'C', 'G', 'Am', 'F', 'C', 'G'] as const;
const CHORUS = ['F', 'G', 'C', 'Am', 'F', 'G', 'C', 'G'] as const;
const PROGRESSION = [...VERSE, ...CHORUS];
const VOICINGS = { Am: 'A3+C4+E4+A4', F: 'A3+C4+F4+A4', C: 'G3+C4+E4+G4', G: 'G3+B3+D4+G4' };
/** Root and octave. */
const BASS_NOTES = { Am: 'A2+A3', F: 'F2+F3', C: 'C3+C4', G: 'G2+G3' };

const CHORDS = PROGRESSION.map((chordName) => VOICINGS[chordName]);
const BASS_CHORDS = PROGRESSION.map((chordName) => BASS_NOTES[chordName]);

/** Space disco for synthesisers: a verse in A minor and a chorus in C major. */
export const ROCKET_SCORE: Score = {
  swing: 1 / 2,
  melody: {
    instrument: renderSynthLead,
    levelDb: 0,
    bars: [
      'A4 - - C5 - - E5 -',
      'F5 - - E5 - - C5 -',
      'E5 - - G5 - - E5 -',
      'D5 - - - - - . .',
      'A4 - - C5 - - E5 -',
      'F5 - - G5 - - A5 -',
      'G5 - - E5 - - C5 -',
      'D5 - - - . B4 D5 G5',
      'A5 - A5 - G5 F5 - .',
      'G5 - G5 - F5 D5 - .',
      'E5 - G5 - C6 - B5 -',
      'A5 - - - - - . .',
      'A5 - A5 - G5 F5 - .',
      'G5 - F5 - E5 - D5 -',
      'C5 - - - - - E5 -',
      'D5 - - - B4 - G4 .',
    ],
  },
  bass: {
    instrument: renderSynthBass,
    levelDb: -4,
    bars: applyPattern(BASS_CHORDS, '1 2 1 2 1 2 1 2'),
  },
  chords: [
    { instrument: renderSynthPad, levelDb: -9, bars: applyPattern(CHORDS, '* - - -') },
    {
      instrument: renderSynthPluck,
      levelDb: -8,
      bars: applyPattern(CHORDS, '2 3 4 2 3 4 2 3 4 2 3 4 2 3 4 3'),
    },
  ],
  drums: [
    { renderHit: renderKick, levelDb: -4, bars: ['XXXX'] },
    { renderHit: renderClap, levelDb: -8, bars: [...repeatBars(['.X.X'], 7), '....X.....x.X.xX'] },
    { renderHit: () => renderCymbal(0.06), levelDb: -16, bars: ['.X.X.X.X'] },
    { renderHit: () => renderCymbal(0.014), levelDb: -23, bars: ['Xx.xXx.xXx.xXx.x'] },
  ],
};
