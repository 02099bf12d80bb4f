import { array, assert, integer, property, tuple } from 'fast-check';

import { createColumnIndex, queryColumnIndex } from '@/physics/columnIndex';

const extentArbitrary = tuple(integer({ min: -100, max: 100 }), integer({ min: 0, max: 80 })).map(
  ([start, length]) => ({ minX: start / 10, maxX: (start + length) / 10 }),
);

test('a query returns each overlapping item exactly once', () => {
  const queryProperty = property(
    array(extentArbitrary),
    extentArbitrary,
    (items, { minX, maxX }) => {
      const results = queryColumnIndex(createColumnIndex(items), minX, maxX);

      const overlappingItems = items.filter((item) => item.minX <= maxX && item.maxX >= minX);
      for (const item of overlappingItems) {
        expect(results.filter((result) => result === item)).toHaveLength(1);
      }
    },
  );

  assert(queryProperty, { seed: 1, numRuns: 300 });
});
