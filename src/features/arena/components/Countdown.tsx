import { StyleSheet, View } from 'react-native';

import { ScaleInView } from '@/components/ScaleInView';
import { AppText, CHILD_COLORS, RADII, SHADOWS, SPACING, useWindowLayout } from '@/design-system';
import { getItem } from '@/domain/arrays';

/** The colors of a traffic light, for the numbers 1, 2 and 3. */
const DISC_COLORS = [CHILD_COLORS.success, CHILD_COLORS.selected, CHILD_COLORS.primary];
const DIAMETER_TO_CONTROL_RATIO = 2.4;
const FONT_TO_DIAMETER_RATIO = 0.58;

type Props = { value: number };

export function Countdown({ value }: Props) {
  const diameter = useWindowLayout().sizes.control * DIAMETER_TO_CONTROL_RATIO;
  const backgroundColor = getItem(DISC_COLORS, value - 1);

  return (
    <View style={styles.container}>
      <ScaleInView
        key={value}
        style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}
      >
        <AppText
          variant="display"
          role="timer"
          allowFontScaling={false}
          style={{ fontSize: diameter * FONT_TO_DIAMETER_RATIO }}
        >
          {value}
        </AppText>
      </ScaleInView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: '5%', left: 0, right: 0, alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: SPACING.xs,
    borderColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
});
