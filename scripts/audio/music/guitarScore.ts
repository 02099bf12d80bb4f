import { renderBell, renderGuitar, renderPluckedBass } from '../instruments';
import { renderClap, renderCymbal, renderKick, renderSnare } from '../percussion';
import { applyPattern, repeatBars, type Score } from './score';

const FIRST_PHRASE = ['G', 'G', 'C', 'G', 'Em', 'C', 'D', 'D'] as const;
const SECOND_PHRASE = ['G', 'G', 'C', 'Am', 'G', 'D', 'G', 'D'] as const;
const PROGRESSION = [...FIRST_PHRASE, ...SECOND_PHRASE];
const VOICINGS = {
  G: 'G3+B3+D4+G4',
  C: 'G3+C4+E4+G4',
  D: 'D3+A3+D4+F#4',
  Em: 'G3+B3+E4+G4',
  Am: 'A3+C4+E4+A4',
};
/** Root and fifth. */
const BASS_NOTES = { G: 'G2+D3', C: 'C3+G2', D: 'D3+A2', Em: 'E2+B2', Am: 'A2+E3' };

const CHORDS = PROGRESSION.map((chordName) => VOICINGS[chordName]);
const BASS_CHORDS = PROGRESSION.map((chordName) => BASS_NOTES[chordName]);
const REST_BAR = '. . . .';

/** Surf rock in G major for lead and strummed guitars. A glockenspiel answers the long notes. */
export const GUITAR_SCORE: Score = {
  swing: 1 / 2,
  melody: {
    instrument: renderGuitar,
    levelDb: 0,
    bars: [
      'B4 - D5 - D5 - B4 D5',
      '- - G5 - D5 - - .',
      'E5 - E5 - G5 - E5 D5',
      '- - - - - . B4 A4',
      'G4 - B4 - E5 - D5 B4',
      'C5 - E5 - G5 - E5 -',
      'F#5 - E5 - D5 - B4 A4',
      '- - - - - . G4 A4',
      'B4 - D5 - D5 - B4 D5',
      '- - G5 - D5 - - .',
      'E5 - E5 - G5 - E5 A5',
      '- - - - - . G5 E5',
      'D5 - G5 - D5 - B4 -',
      'A4 - D5 - C5 - A4 -',
      'G4 - - - - - - .',
      '. . D4 E4 F#4 - A4 -',
    ],
  },
  bass: {
    instrument: renderPluckedBass,
    levelDb: -5,
    bars: applyPattern(BASS_CHORDS, '1 - . 1 2 - 2 .'),
  },
  chords: [
    {
      instrument: renderGuitar,
      levelDb: -6,
      strumS: 0.009,
      bars: applyPattern(CHORDS, '* - * * - * * *'),
    },
    {
      instrument: renderBell,
      levelDb: -7,
      bars: [
        ...repeatBars([REST_BAR], 3),
        '. G5 B5 D6 G6 . . .',
        ...repeatBars([REST_BAR], 3),
        '. F#6 D6 A5 D6 . . .',
        ...repeatBars([REST_BAR], 3),
        '. A5 C6 E6 A6 . . .',
        ...repeatBars([REST_BAR], 2),
        '. . G6 D6 B5 D6 G5 .',
        REST_BAR,
      ],
    },
  ],
  drums: [
    { renderHit: renderKick, levelDb: -8, bars: ['X...X...', 'X...Xx..'] },
    {
      renderHit: renderSnare,
      levelDb: -8,
      bars: [...repeatBars(['..XX..X.'], 7), '....X.X.xxX.XxXx'],
    },
    { renderHit: renderClap, levelDb: -15, bars: ['..XX..X.'] },
    { renderHit: () => renderCymbal(0.03), levelDb: -19, bars: ['XxXxXxXx'] },
  ],
};
