import { runScript } from '../../../scripts/hermes/runScript';
import type { measureRandomPlay } from './randomPlay';

const MAX_ERROR_M = 0.05;

describe('under violent random drags, throws, gravity and wind', () => {
  let results: ReturnType<typeof measureRandomPlay>[];

  beforeAll(() => {
    // A bundle simulates many times faster than modules that Jest has transformed.
    results = JSON.parse(runScript('test/simulation/free-play/printRandomPlayResults.ts', 'node'));
  });

  test('every pose stays finite', () => {
    expect(results.filter(({ isFinite }) => !isFinite)).toEqual([]);
  });

  test('every build stays inside the world', () => {
    expect(results.filter(({ isInsideWorld }) => !isInsideWorld)).toEqual([]);
  });

  test('no joint opens by 5 cm', () => {
    expect(results.filter(({ jointGapM }) => jointGapM >= MAX_ERROR_M)).toEqual([]);
  });

  test('no body penetrates the terrain by 5 cm', () => {
    expect(results.filter(({ penetrationM }) => penetrationM >= MAX_ERROR_M)).toEqual([]);
  });
});
