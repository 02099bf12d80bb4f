import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText, CHILD_COLORS, SPACING, useWindowLayout } from '@/design-system';

const SYMBOL_SIZE = { phone: 26, tablet: 34 };

type Props = {
  label: string;
  valueText: string;
  accessibilityLabel: string;
  icon: LucideIcon;
  color: string;
  /** A fraction fills part of the last symbol, and 0 shows one empty symbol. */
  symbolCount: number;
};

/** A pictogram chart that a child can count. */
export function QuantityRow({ icon: Glyph, color, symbolCount, ...texts }: Props) {
  const { isTablet, sizes } = useWindowLayout();
  const size = SYMBOL_SIZE[isTablet ? 'tablet' : 'phone'];
  const fillFractions = Array.from({ length: Math.max(1, Math.ceil(symbolCount)) }, (_, index) =>
    Math.min(1, symbolCount - index),
  );

  return (
    <View accessible role="img" accessibilityLabel={texts.accessibilityLabel} style={styles.row}>
      <View style={{ minWidth: sizes.mainAction + SPACING.xs }}>
        <AppText variant="label" color="textSubtle">
          {texts.label}
        </AppText>
        <AppText variant="bodyStrong">{texts.valueText}</AppText>
      </View>
      <View style={styles.symbols}>
        {fillFractions.map((fraction, index) => (
          <View key={index} style={{ width: size, height: size }}>
            {fraction < 1 && <Glyph size={size} color={CHILD_COLORS.outline} opacity={0.5} />}
            <View testID="symbol-fill" style={[styles.fill, { width: `${100 * fraction}%` }]}>
              <Glyph size={size} color={CHILD_COLORS.text} fill={color} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  symbols: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  fill: { position: 'absolute', overflow: 'hidden' },
});
