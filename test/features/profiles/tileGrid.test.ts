import fc from 'fast-check';

import { computeTileGrid, splitIntoRows } from '@/features/profiles/tileGrid';

const tileCountArbitrary = fc.integer({ min: 2, max: 40 });
const areaArbitrary = fc.record({
  width: fc.integer({ min: 320, max: 1400 }),
  height: fc.integer({ min: 300, max: 1200 }),
  gap: fc.constantFrom(16, 28),
});

test('puts four tiles in two rows on a phone', () => {
  const grid = computeTileGrid(4, { width: 390, height: 575, gap: 16 });

  expect(grid).toMatchObject({ rowCount: 2, columnCount: 2, tileSize: { width: 171 } });
});

test.each([
  { order: 'row by row when it fits', tiles: 'abcd', expectedRows: ['ab', 'cd'] },
  { order: 'column by column when it scrolls', tiles: 'abcde', expectedRows: ['ace', 'bd'] },
])('fills the grid $order', ({ tiles, expectedRows }) => {
  const grid = computeTileGrid(tiles.length, { width: 390, height: 575, gap: 16 });

  const rows = splitIntoRows([...tiles], grid);

  expect(rows.map((row) => row.join(''))).toEqual(expectedRows);
});

test('has a cell for every tile within the height of the area', () => {
  fc.assert(
    fc.property(tileCountArbitrary, areaArbitrary, (tileCount, area) => {
      const { rowCount, columnCount, tileSize } = computeTileGrid(tileCount, area);

      expect(rowCount * columnCount).toBeGreaterThanOrEqual(tileCount);
      expect(area.gap + rowCount * (tileSize.height + area.gap)).toBeLessThanOrEqual(area.height);
    }),
    { seed: 1 },
  );
});

test('shows part of the next column when the grid scrolls', () => {
  fc.assert(
    fc.property(areaArbitrary, (area) => {
      const { tileSize } = computeTileGrid(100, area);

      const visibleWidth = (area.width - area.gap) % (tileSize.width + area.gap);

      expect(visibleWidth / tileSize.width).toBeGreaterThan(0.25);
      expect(visibleWidth / tileSize.width).toBeLessThan(0.85);
    }),
    { seed: 1 },
  );
});
