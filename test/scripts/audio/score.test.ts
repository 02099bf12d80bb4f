import { applyPattern, parseBars } from '../../../scripts/audio/music/score';

test('a tie extends a note across a bar line', () => {
  const events = parseBars(['C5 . . . . . . E5', '- . . .'], ' ');

  expect(events).toEqual([
    { symbol: 'C5', startBeat: 0, endBeat: 0.5 },
    { symbol: 'E5', startBeat: 3.5, endBeat: 5 },
  ]);
});

test('a bar with a missing step is rejected', () => {
  expect(() => parseBars(['C5 . . . . . .'], ' ')).toThrow('has 7 steps');
});

test('a pattern selects the notes of each chord', () => {
  const bars = applyPattern(['C4+E4', 'G3+B3'], '1 2 * .');

  expect(bars).toEqual(['C4 E4 C4+E4 .', 'G3 B3 G3+B3 .']);
});
