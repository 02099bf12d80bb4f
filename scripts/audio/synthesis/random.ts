import { createRandomGenerator, generateRandomInteger } from '@/physics';

const SEED = 1;
const VALUE_COUNT = 2 ** 24;

/** Returns a generator of values from -1 to 1. Every generator yields the same sequence. */
export function createNoiseSource(): () => number {
  const generator = createRandomGenerator(SEED);
  return () => (2 * generateRandomInteger(generator, VALUE_COUNT)) / VALUE_COUNT - 1;
}
