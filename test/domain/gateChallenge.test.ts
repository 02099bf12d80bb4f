import fc from 'fast-check';

import { evaluateGateAnswers, generateGateChallenge, type GateStep } from '@/domain/gateChallenge';
import { createSeededRandom } from '@/simulation/seededRandom';

const CARD_COUNT = 12;
const CARD_INDEXES = Array.from({ length: CARD_COUNT }, (_, index) => index);
const CHALLENGE = generateGateChallenge(createSeededRandom(1));

test('gives both steps twelve cards that differ in count or shape', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const challenge = generateGateChallenge(createSeededRandom(seed));

      const distinctCounts = challenge.map(
        ({ cards }) => new Set(cards.map((card) => `${card.shapeCount} ${card.shape}`)).size,
      );

      expect(distinctCounts).toEqual([CARD_COUNT, CARD_COUNT]);
    }),
    { seed: 1 },
  );
});

test('gives no result after the first answer, whichever card it is', () => {
  const results = CARD_INDEXES.map((cardIndex) => evaluateGateAnswers(CHALLENGE, [cardIndex]));

  expect(new Set(results)).toEqual(new Set(['incomplete']));
});

test('passes only the pair of targets among the 144 pairs of answers', () => {
  const pairs = CARD_INDEXES.flatMap((first) => CARD_INDEXES.map((second) => [first, second]));

  const passingPairs = pairs.filter((pair) => evaluateGateAnswers(CHALLENGE, pair) === 'passed');

  expect(passingPairs).toEqual([CHALLENGE.map((step) => step.targetIndex)]);
});

describe('guessing', () => {
  const ATTEMPT_COUNT = 20_000;
  const nextRandom = createSeededRandom(7);
  const challenges = Array.from({ length: ATTEMPT_COUNT }, () => generateGateChallenge(nextRandom));

  test.each<[strategy: string, chooseCard: (step: GateStep) => number]>([
    ['a random card', () => Math.floor(nextRandom() * CARD_COUNT)],
    ['the first card', () => 0],
    ['a blue card', ({ cards }) => cards.findIndex(({ color }) => color === 'blue')],
    ['a card of four', ({ cards }) => cards.findIndex(({ shapeCount }) => shapeCount === 4)],
  ])('%s passes fewer than 1 in 100 attempts', (_strategy, chooseCard) => {
    const passCount = challenges.filter(
      (challenge) => evaluateGateAnswers(challenge, challenge.map(chooseCard)) === 'passed',
    ).length;

    expect(passCount / ATTEMPT_COUNT).toBeLessThan(0.01);
  });
});
