import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CHILD_COLORS, RADII, SPACING } from '@/design-system';
import { SIGN_IN_CODE_LENGTH } from '@/domain/signIn';

import { createScaledStyles } from '../layout/tvScale';

type Props = { code: string; hasError: boolean };

/** One box for each digit. A bar marks the box that the next key fills. */
export function CodeDigits({ code, hasError }: Props) {
  const { t } = useTranslation('account');
  const styles = useStyles();

  return (
    <View
      accessible
      accessibilityLabel={t('signIn.code.label')}
      aria-valuetext={[...code].join(' ')}
      style={styles.row}
    >
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
        <View key={index} style={[styles.box, hasError && styles.invalidBox]}>
          <AppText variant="display">{code[index]}</AppText>
          {index === code.length && <View style={styles.caret} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
  box: {
    width: 68,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.chip,
    borderColor: CHILD_COLORS.border,
    backgroundColor: CHILD_COLORS.surface,
  },
  invalidBox: { borderColor: CHILD_COLORS.danger },
  caret: {
    position: 'absolute',
    bottom: SPACING.md,
    width: 28,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.primary,
  },
});
