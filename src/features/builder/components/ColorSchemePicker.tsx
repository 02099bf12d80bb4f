import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { CHILD_COLORS, RADII, SHADOWS, SPACING, TapTarget, useWindowLayout } from '@/design-system';
import { COLOR_SCHEME_IDS, getColorScheme } from '@/domain/colorSchemes';

const GRID_COLUMN_COUNT = 5;
const GRID_MAX_WIDTH = 380;

type Props = {
  /** Two rows that fill the panel, or one row in a pill of its own. */
  variant: 'grid' | 'strip';
  colorScheme: number;
  onSelect: (colorScheme: number) => void;
};

export function ColorSchemePicker({ variant, colorScheme, onSelect }: Props) {
  const { t } = useTranslation('builder');
  const { sizes } = useWindowLayout();
  const swatchStyle = variant === 'grid' ? styles.gridSwatch : { width: sizes.control };

  return (
    <View role="radiogroup" aria-label={t('colors')} style={[styles.picker, styles[variant]]}>
      {COLOR_SCHEME_IDS.map((id, index) => {
        const { primary, secondary, accent } = getColorScheme(index);
        return (
          <TapTarget
            key={id}
            role="radio"
            accessibilityLabel={t(`colorSchemes.${id}`)}
            isChecked={index === colorScheme}
            isSilent
            onPress={() => onSelect(index)}
            style={[styles.swatch, swatchStyle]}
          >
            <Svg width="100%" height="100%" viewBox="-38 -38 76 76">
              <Circle r={30} fill={primary} />
              <Path d="M29.8 -3.4A30 30 0 0 1 -17.3 24.5Z" fill={secondary} />
              <Circle cx={4.5} cy={8} r={7} fill={accent} />
              {index === colorScheme && (
                <Circle r={35.5} fill="none" stroke={CHILD_COLORS.text} strokeWidth={4} />
              )}
            </Svg>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: {
    flex: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    width: '100%',
    maxWidth: GRID_MAX_WIDTH,
    paddingHorizontal: SPACING.xs,
  },
  strip: {
    maxWidth: '96%',
    marginBottom: SPACING.md,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  swatch: { flexShrink: 1, aspectRatio: 1 },
  // Slightly less than an equal share, so that rounding cannot wrap the last swatch of a row.
  gridSwatch: { width: `${99 / GRID_COLUMN_COUNT}%` },
});
