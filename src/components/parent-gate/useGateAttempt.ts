import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getItem } from '@/domain/arrays';
import {
  evaluateGateAnswers,
  generateGateChallenge,
  type GateChallenge,
} from '@/domain/gateChallenge';
import { MAX_GATE_FAILURES } from '@/domain/gateLock';
import { useGateState } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

type Attempt = { attemptIndex: number; challenge: GateChallenge; cardIndexes: readonly number[] };

function createAttempt(attemptIndex: number): Attempt {
  return { attemptIndex, challenge: generateGateChallenge(Math.random), cardIndexes: [] };
}

/** Collects one answer for each step, records the result, and starts over after a failure. */
export function useGateAttempt(onResult: (result: ReturnType<typeof evaluateGateAnswers>) => void) {
  const { t } = useTranslation('parent');
  const { gate } = useStores();
  const { failures } = useGateState();
  const [attempt, setAttempt] = useState(() => createAttempt(0));
  const stepIndex = attempt.cardIndexes.length;
  // A lock resets `failures`, so the first attempt after it shows no message.
  const hasJustFailed = attempt.attemptIndex > 0 && stepIndex === 0 && failures > 0;
  const isLastAttempt = failures === MAX_GATE_FAILURES - 1;
  const failureMessage = t(isLastAttempt ? 'gate.failure.lastAttempt' : 'gate.failure.retry');

  const submitAnswer = (cardIndex: number) => {
    const cardIndexes = [...attempt.cardIndexes, cardIndex];
    const result = evaluateGateAnswers(attempt.challenge, cardIndexes);
    switch (result) {
      case 'incomplete':
        setAttempt({ ...attempt, cardIndexes });
        break;
      case 'failed':
        gate.recordFailure();
        setAttempt(createAttempt(attempt.attemptIndex + 1));
        break;
      case 'passed':
        gate.recordPass();
        break;
    }
    onResult(result);
  };

  return {
    attemptIndex: attempt.attemptIndex,
    stepIndex,
    step: getItem(attempt.challenge, stepIndex),
    stepLabel: t(stepIndex === 0 ? 'gate.firstStep' : 'gate.secondStep'),
    failureMessage: hasJustFailed ? failureMessage : undefined,
    submitAnswer,
  };
}
