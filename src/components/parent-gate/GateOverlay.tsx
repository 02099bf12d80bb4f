import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ModalOverlay, SPACING, useWindowLayout } from '@/design-system';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { useServices } from '@/services/ServicesContext';

import { ChallengeStep } from './ChallengeStep';
import { GateHeader } from './GateHeader';
import { LockCountdown } from './LockCountdown';
import { useGateAttempt } from './useGateAttempt';
import { useLockCountdown } from './useLockCountdown';

const HAPTIC_PATTERNS = { incomplete: 'impact', failed: 'warning', passed: 'success' } as const;

type Props = { onPass: () => void; onClose: () => void };

export function GateOverlay({ onPass, onClose }: Props) {
  const { t } = useTranslation('parent');
  const { isTablet } = useWindowLayout();
  const { haptics } = useServices();
  const lockRemainingS = useLockCountdown();
  const { attemptIndex, stepIndex, step, stepLabel, failureMessage, submitAnswer } = useGateAttempt(
    (result) => {
      haptics.playPattern(HAPTIC_PATTERNS[result]);
      if (result === 'passed') {
        onPass();
      }
    },
  );
  useSpokenPrompt(t('gate.title'));

  const isLocked = lockRemainingS > 0;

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
            failureMessage={failureMessage}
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
