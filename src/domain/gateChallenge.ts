import { getItem } from './arrays';

export const GATE_HOLD_DURATION_MS = 2000;
export const GATE_STEP_COUNT = 2;

const SHAPES = ['dot', 'square', 'triangle'] as const;
const SHAPE_COUNTS = [1, 2, 3, 4] as const;
const COLORS = ['red', 'yellow', 'green', 'blue'] as const;

export type GateCard = {
  shape: (typeof SHAPES)[number];
  shapeCount: (typeof SHAPE_COUNTS)[number];
  color: (typeof COLORS)[number];
};

export type GateStep = { cards: readonly GateCard[]; targetIndex: number };

/** The targets are independent and uniform, so any guess passes with probability 1/12² = 0.69%. */
export type GateChallenge = readonly GateStep[];

function shuffleItems<Item>(items: readonly Item[], nextRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: nextRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Each pair of `shape` and `shapeCount` occurs once, so `color` is never needed to find a card. */
function generateStep(nextRandom: () => number): GateStep {
  const cards = SHAPES.flatMap((shape) => {
    const colors = shuffleItems(COLORS, nextRandom);
    return SHAPE_COUNTS.map((shapeCount, index) => ({
      shape,
      shapeCount,
      color: getItem(colors, index),
    }));
  });
  return {
    cards: shuffleItems(cards, nextRandom),
    targetIndex: Math.floor(nextRandom() * cards.length),
  };
}

/** `nextRandom` returns a uniform value in [0, 1). */
export function generateGateChallenge(nextRandom: () => number): GateChallenge {
  return Array.from({ length: GATE_STEP_COUNT }, () => generateStep(nextRandom));
}

/** Returns `incomplete` until every step has an answer, also after a wrong one. */
export function evaluateGateAnswers(
  challenge: GateChallenge,
  cardIndexes: readonly number[],
): 'incomplete' | 'passed' | 'failed' {
  if (cardIndexes.length < challenge.length) {
    return 'incomplete';
  }
  const isCorrect = challenge.every((step, index) => step.targetIndex === cardIndexes[index]);
  return isCorrect ? 'passed' : 'failed';
}
