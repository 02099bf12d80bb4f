import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CHILD_COLORS, Icon, RADII, SPACING } from '@/design-system';

import { FocusCard } from '../focus/FocusCard';
import { FocusGroup } from '../focus/FocusGroup';
import { createScaledStyles, useTvScale } from '../layout/tvScale';

const DIGIT_ROWS = ['123', '456', '789'];
/** No digit is more than two presses from it. */
const INITIAL_DIGIT = '5';
const ICON_SIZE = 30;

type Props = { onDigit: (digit: string) => void; onDelete: () => void; onSubmit: () => void };

export function CodeKeypad({ onDigit, onDelete, onSubmit }: Props) {
  const { t } = useTranslation(['tv', 'account']);
  const styles = useStyles();
  const iconSize = ICON_SIZE * useTvScale();
  const keyProps = { style: styles.key, focusedColor: CHILD_COLORS.selected };

  const renderDigitKey = (digit: string) => (
    <FocusCard
      key={digit}
      accessibilityLabel={digit}
      isPreferred={digit === INITIAL_DIGIT}
      onPress={() => onDigit(digit)}
      {...keyProps}
    >
      <AppText variant="title">{digit}</AppText>
    </FocusCard>
  );

  return (
    <FocusGroup style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <FocusCard accessibilityLabel={t('signIn.deleteDigit')} onPress={onDelete} {...keyProps}>
          <Icon icon={Delete} size={iconSize} />
        </FocusCard>
        {renderDigitKey('0')}
        <FocusCard
          accessibilityLabel={t('account:signIn.code.submit')}
          onPress={onSubmit}
          {...keyProps}
        >
          <Icon icon={Check} size={iconSize} />
        </FocusCard>
      </View>
    </FocusGroup>
  );
}

const useStyles = createScaledStyles({
  keypad: {
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card + SPACING.sm,
    backgroundColor: CHILD_COLORS.backgroundStrong,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  key: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
