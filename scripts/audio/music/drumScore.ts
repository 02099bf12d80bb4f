import { renderOrgan, renderPluckedBass, renderSteelPan } from '../instruments';
import { renderKick, renderShaker, renderSnare, renderTom, renderWoodBlock } from '../percussion';
import { getPitchHz } from '../synthesis/pitch';
import { applyPattern, repeatBars, type Score } from './score';

const PROGRESSION = ['F', 'Dm', 'Gm', 'C', 'F', 'Dm', 'C', 'F'] as const;
const VOICINGS = { F: 'C4+F4+A4', Dm: 'D4+F4+A4', Gm: 'D4+G4+Bb4', C: 'C4+E4+G4' };
/** Root, fifth and octave. */
const BASS_NOTES = { F: 'F2+C3+F3', Dm: 'D2+A2+D3', Gm: 'G2+D3+G3', C: 'C3+G2+C3' };

const CHORDS = PROGRESSION.map((chordName) => VOICINGS[chordName]);
const BASS_CHORDS = PROGRESSION.map((chordName) => BASS_NOTES[chordName]);

/** A calypso in F major for steel pan and hand drums. The last bar is a drum fill. */
export const DRUM_SCORE: Score = {
  swing: 1 / 2,
  melody: {
    instrument: renderSteelPan,
    levelDb: 0,
    bars: [
      'C5 . . C5 . . A4 . C5 . D5 . C5 . . .',
      'F5 . . F5 . . D5 . A4 . . . . . . .',
      'Bb4 . . Bb4 . . G4 . Bb4 . C5 . D5 . . .',
      'E5 . . D5 . . C5 . G4 . . . . . A4 Bb4',
      'C5 . . C5 . . A4 . C5 . D5 . C5 . . .',
      'F5 . . G5 . . A5 . F5 . . . . . D5 .',
      'G5 . . F5 . . E5 . C5 . . D5 . . E5 .',
      'F5 . . . . . . . . . . . . . . .',
    ],
  },
  bass: {
    instrument: renderPluckedBass,
    levelDb: -4,
    bars: applyPattern(BASS_CHORDS, '1 - . 3 - . 2 - 1 - - . 2 - 3 .'),
  },
  chords: [
    {
      instrument: renderOrgan,
      levelDb: -8,
      strumS: 0.003,
      bars: applyPattern(CHORDS, '. . * . . . * . . . * * . . * .'),
    },
  ],
  drums: [
    { renderHit: renderKick, levelDb: -7, bars: ['X...x...X...x...'] },
    {
      renderHit: renderSnare,
      levelDb: -11,
      bars: [...repeatBars(['....X..x....X...'], 7), '....X.........xx'],
    },
    { renderHit: renderShaker, levelDb: -18, bars: ['x.Xxx.Xxx.Xxx.Xx'] },
    {
      renderHit: () => renderWoodBlock(getPitchHz('F6')),
      levelDb: -17,
      bars: ['X.....X.....X...', '....X...X.......'],
    },
    {
      renderHit: () => renderTom(getPitchHz('F4')),
      levelDb: -5,
      bars: [...repeatBars(['..x.......xx....'], 7), '...xX.XxX.......'],
    },
    {
      renderHit: () => renderTom(getPitchHz('C4')),
      levelDb: -5,
      bars: [...repeatBars(['......x......xx.'], 7), '..........XxX.X.'],
    },
  ],
};
