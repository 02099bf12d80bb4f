import { traceContours, type AlphaMask } from '@/rendering/stickers/traceContours';

/** `#` is an alpha of 100. */
function parseMask(...rows: string[]): AlphaMask {
  const alphas = [...rows.join('')].map((character) => (character === '#' ? 100 : 0));
  return { size: rows.length, alphas };
}

test('interpolates a closed contour between pixel centers', () => {
  const [contour] = traceContours(parseMask('...', '.#.', '...'), 25);

  expect(contour).toEqual([
    [0.75, 1.5],
    [1.5, 2.25],
    [2.25, 1.5],
    [1.5, 0.75],
    [0.75, 1.5],
  ]);
});

test.each([
  { name: 'an empty mask', rows: ['...', '...', '...'], expectedCount: 0 },
  { name: 'a block', rows: ['....', '.##.', '.##.', '....'], expectedCount: 1 },
  { name: 'diagonal pixels', rows: ['....', '.#..', '..#.', '....'], expectedCount: 2 },
  { name: 'a ring', rows: ['.....', '.###.', '.#.#.', '.###.', '.....'], expectedCount: 2 },
])('finds $expectedCount contours in $name', ({ rows, expectedCount }) => {
  expect(traceContours(parseMask(...rows), 50)).toHaveLength(expectedCount);
});
