import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardShapes } from '@/components/parent-gate/CardShapes';
import { formatCardLabel, getGrammaticalNumber } from '@/components/parent-gate/gateTexts';
import { useGateAttempt } from '@/components/parent-gate/useGateAttempt';
import {
  AppText,
  PARENT_COLORS,
  RADII,
  SPACING,
  useScreenReaderAnnouncement,
} from '@/design-system';
import { getItem } from '@/domain/arrays';

import { InlineError } from '../components/InlineError';
import { FocusCard } from '../focus/FocusCard';
import { FocusGroup } from '../focus/FocusGroup';
import { createScaledStyles } from '../layout/tvScale';

type Props = {
  /** Why the action behind the gate failed. */
  actionErrorMessage: string | undefined;
  onPass: () => void;
};

/** The parent gate's two steps, with a press of the remote in place of the hold. */
export function RemoteChallenge({ actionErrorMessage, onPass }: Props) {
  const { t } = useTranslation('tv');
  const { t: translateParentText } = useTranslation('parent');
  const styles = useStyles();
  const { step, stepLabel, failureMessage, submitAnswer } = useGateAttempt((result) => {
    if (result === 'passed') {
      onPass();
    }
  });
  const targetCard = getItem(step.cards, step.targetIndex);
  const instruction = t(`signOut.instruction.${getGrammaticalNumber(targetCard)}`, {
    card: formatCardLabel(translateParentText, targetCard),
  });
  const errorMessage = failureMessage ?? actionErrorMessage;
  useScreenReaderAnnouncement(`${stepLabel}. ${instruction}`);

  return (
    <FocusGroup style={styles.challenge}>
      <View style={styles.texts}>
        <AppText variant="label" color="textSubtle">
          {stepLabel}
        </AppText>
        <AppText variant="heading" testID="gate-instruction" style={styles.instruction}>
          {instruction}
        </AppText>
      </View>
      <View testID="gate-cards" style={styles.grid}>
        {step.cards.map((card, cardIndex) => (
          <View key={cardIndex} style={styles.cell}>
            <FocusCard
              accessibilityLabel={formatCardLabel(translateParentText, card)}
              focusedColor={PARENT_COLORS.infoSoft}
              isPreferred={cardIndex === 0}
              onPress={() => submitAnswer(cardIndex)}
              style={styles.card}
            >
              <CardShapes card={card} />
            </FocusCard>
          </View>
        ))}
      </View>
      <View style={[styles.texts, styles.feedback]}>
        {errorMessage !== undefined && <InlineError message={errorMessage} />}
      </View>
    </FocusGroup>
  );
}

const useStyles = createScaledStyles({
  challenge: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  texts: { paddingHorizontal: SPACING.xs },
  instruction: { fontSize: 26 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '24.9%', padding: SPACING.xs },
  card: { height: 96, borderRadius: RADII.chip },
  feedback: { minHeight: 42 },
});
