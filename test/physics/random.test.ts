import { createRandomGenerator, generateRandomInteger } from '@/physics';

function generateSequence(seed: number, length: number, upperBound: number): number[] {
  const generator = createRandomGenerator(seed);
  return Array.from({ length }, () => generateRandomInteger(generator, upperBound));
}

test('the same seed repeats the sequence', () => {
  expect(generateSequence(7, 20, 1000)).toEqual(generateSequence(7, 20, 1000));
});

test('another seed gives another sequence', () => {
  expect(generateSequence(7, 20, 1000)).not.toEqual(generateSequence(8, 20, 1000));
});

test('the outputs are exactly the integers below upperBound', () => {
  expect(new Set(generateSequence(0, 200, 4))).toEqual(new Set([0, 1, 2, 3]));
});

test.each([-1, 0.5, NaN])('the seed %d is rejected', (seed) => {
  expect(() => createRandomGenerator(seed)).toThrow('is not a non-negative integer');
});
