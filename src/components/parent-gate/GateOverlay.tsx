import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ModalOverlay, SPACING, useWindowLayout } from '@/design-system';
import { MAX_GATE_FAILURES } from '@/domain/gateLock';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { useGateState } from '@/state/hooks';

import { ChallengeStep } from './ChallengeStep';
import { GateHeader } from './GateHeader';
import { LockCountdown } from './LockCountdown';
import { useGateAttempt } from './useGateAttempt';
import { useLockCountdown } from './useLockCountdown';

type Props = { onPass: () => void; onClose: () => void };

export function GateOverlay({ onPass, onClose }: Props) {
  const { t } = useTranslation('parent');
  const { isTablet } = useWindowLayout();
  const { failures } = useGateState();
  const lockRemainingS = useLockCountdown();
  const { attemptIndex, stepIndex, step, submitAnswer } = useGateAttempt(onPass);
  useSpokenPrompt(t('gate.title'));

  const isLocked = lockRemainingS > 0;
  const stepLabel = t(stepIndex === 0 ? 'gate.firstStep' : 'gate.secondStep');
  // A lock resets `failures`, so the first attempt after it shows no message.
  const hasJustFailed = attemptIndex > 0 && stepIndex === 0 && failures > 0;
  const isLastAttempt = failures === MAX_GATE_FAILURES - 1;
  const failureMessage = t(isLastAttempt ? 'gate.failure.lastAttempt' : 'gate.failure.retry');

  return (
    <ModalOverlay variant={isTablet ? 'card' : 'sheet'} onClose={onClose}>
      <GateHeader status={isLocked ? t('gate.lock.status') : stepLabel} onClose={onClose} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isLocked ? (
          <LockCountdown remainingS={lockRemainingS} />
        ) : (
          // The key discards a hold in progress, so that it cannot answer the next step too.
          <ChallengeStep
            key={`${attemptIndex}/${stepIndex}`}
            step={step}
            failureMessage={hasJustFailed ? failureMessage : undefined}
            onAnswer={submitAnswer}
          />
        )}
      </ScrollView>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
