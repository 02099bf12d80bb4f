import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import {
  AppText,
  Icon,
  PARENT_COLORS,
  RADII,
  SPACING,
  useScreenReaderAnnouncement,
  useWindowLayout,
} from '@/design-system';
import { getItem } from '@/domain/arrays';
import type { GateStep } from '@/domain/gateChallenge';

import { ChallengeCard } from './ChallengeCard';
import { formatCardLabel, formatInstruction } from './gateTexts';
import { useCardHold } from './useCardHold';

const ROW_COUNT = 4;
const MIN_ROW_HEIGHT = 64;
const MAX_ROW_HEIGHT = 112;
/** Window height in points kept for the insets, the header, the instruction and a failure message. */
const RESERVED_HEIGHT = 344;
const FAILURE_ICON_SIZE = 20;
const FAILURE_BACKGROUND_COLOR = '#FDEDEA';

type Props = { step: GateStep; failureMessage?: string; onAnswer: (cardIndex: number) => void };

export function ChallengeStep({ step, failureMessage, onAnswer }: Props) {
  const { t } = useTranslation('parent');
  const { height } = useWindowLayout();
  const { heldIndex, startHold, endHold } = useCardHold(onAnswer);
  const instruction = formatInstruction(t, getItem(step.cards, step.targetIndex));
  const announcement = failureMessage ? `${failureMessage} ${instruction}` : instruction;
  const rowHeight = clamp((height - RESERVED_HEIGHT) / ROW_COUNT, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);
  useScreenReaderAnnouncement(announcement);

  return (
    <View style={styles.step}>
      {failureMessage !== undefined && (
        <View style={styles.failure}>
          <Icon icon={CircleAlert} size={FAILURE_ICON_SIZE} color={PARENT_COLORS.danger} />
          <AppText variant="caption" color="danger" role="alert" style={styles.failureText}>
            {failureMessage}
          </AppText>
        </View>
      )}
      <AppText variant="heading" testID="gate-instruction" style={styles.instruction}>
        {instruction}
      </AppText>
      <View testID="gate-cards" style={styles.grid}>
        {step.cards.map((card, cardIndex) => (
          <View key={cardIndex} style={[styles.cell, { height: rowHeight }]}>
            <ChallengeCard
              card={card}
              accessibilityLabel={formatCardLabel(t, card)}
              isHeld={cardIndex === heldIndex}
              onHoldStart={() => startHold(cardIndex)}
              onHoldEnd={() => endHold(cardIndex)}
              onActivate={() => onAnswer(cardIndex)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.sm },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: FAILURE_BACKGROUND_COLOR,
  },
  failureText: { flex: 1 },
  instruction: { paddingHorizontal: SPACING.xxs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xxs },
  cell: { width: '33.3%', padding: SPACING.xxs },
});
