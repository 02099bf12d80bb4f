import { createRandomGenerator, generateRandomInteger } from '@/physics';

const FRACTION_RESOLUTION = 1_000_000;

/** Returns a deterministic source of uniform values in [0, 1). */
export function createSeededRandom(seed: number): () => number {
  const generator = createRandomGenerator(seed);
  return () => generateRandomInteger(generator, FRACTION_RESOLUTION) / FRACTION_RESOLUTION;
}
