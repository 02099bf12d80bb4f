import { StyleSheet, View } from 'react-native';

import { AppText, PARENT_COLORS, RADII, SPACING, TapTarget } from '@/design-system';

const INDICATOR_DIAMETER = 24;
const PRESSED_SCALE = 0.975;

type Props = { label: string; isChecked: boolean; onPress: () => void };

export function RadioRow({ label, isChecked, onPress }: Props) {
  return (
    <TapTarget
      role="radio"
      accessibilityLabel={label}
      isChecked={isChecked}
      onPress={onPress}
      pressedScale={PRESSED_SCALE}
      style={styles.row}
    >
      <View style={[styles.indicator, isChecked && styles.checkedIndicator]} />
      <AppText style={styles.label}>{label}</AppText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  indicator: {
    width: INDICATOR_DIAMETER,
    height: INDICATOR_DIAMETER,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: PARENT_COLORS.outline,
  },
  checkedIndicator: { borderWidth: 7, borderColor: PARENT_COLORS.primary },
  label: { flex: 1 },
});
