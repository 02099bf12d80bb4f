import { useState } from 'react';

import { getItem } from '@/domain/arrays';
import {
  evaluateGateAnswers,
  generateGateChallenge,
  type GateChallenge,
} from '@/domain/gateChallenge';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/state/StoresProvider';

type Attempt = { attemptIndex: number; challenge: GateChallenge; cardIndexes: readonly number[] };

function createAttempt(attemptIndex: number): Attempt {
  return { attemptIndex, challenge: generateGateChallenge(Math.random), cardIndexes: [] };
}

/** Collects one answer for each step, records the result, and starts over after a failure. */
export function useGateAttempt(onPass: () => void) {
  const { gate } = useStores();
  const { haptics } = useServices();
  const [attempt, setAttempt] = useState(() => createAttempt(0));
  const stepIndex = attempt.cardIndexes.length;

  const submitAnswer = (cardIndex: number) => {
    const cardIndexes = [...attempt.cardIndexes, cardIndex];
    switch (evaluateGateAnswers(attempt.challenge, cardIndexes)) {
      case 'incomplete':
        haptics.playPattern('impact');
        setAttempt({ ...attempt, cardIndexes });
        break;
      case 'failed':
        haptics.playPattern('warning');
        gate.recordFailure();
        setAttempt(createAttempt(attempt.attemptIndex + 1));
        break;
      case 'passed':
        haptics.playPattern('success');
        gate.recordPass();
        onPass();
        break;
    }
  };

  return {
    attemptIndex: attempt.attemptIndex,
    stepIndex,
    step: getItem(attempt.challenge, stepIndex),
    submitAnswer,
  };
}
