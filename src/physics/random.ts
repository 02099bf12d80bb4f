// Lehmer generator with the MINSTD parameters: state ← state × 48271 mod (2³¹ − 1).
// The product stays below 2⁵³, so double arithmetic is exact.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Outputs discarded at creation, because small seeds give small first outputs. */
const DISCARDED_OUTPUT_COUNT = 3;

type RandomGenerator = { state: number };

function advanceState(generator: RandomGenerator): void {
  generator.state = (generator.state * MULTIPLIER) % MODULUS;
}

export function createRandomGenerator(seed: number): RandomGenerator {
  if (!Number.isSafeInteger(seed) || seed < 0) {
    throw new RangeError(`seed ${seed} is not a non-negative integer`);
  }
  const generator = { state: (seed % (MODULUS - 1)) + 1 };
  for (let index = 0; index < DISCARDED_OUTPUT_COUNT; index++) advanceState(generator);
  return generator;
}

/** Returns an integer in [0, upperBound). */
export function generateRandomInteger(generator: RandomGenerator, upperBound: number): number {
  advanceState(generator);
  return Math.floor((generator.state / MODULUS) * upperBound);
}
