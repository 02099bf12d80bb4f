import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, PARENT_COLORS, RADII, SPACING, TapTarget } from '@/design-system';

const CHECK_ICON_SIZE = 12;
const CHECK_STROKE_WIDTH = 4;
const PRESSED_SCALE = 0.96;

type Props = Pick<ViewProps, 'style' | 'accessibilityHint'> & {
  accessibilityLabel: string;
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
};

/** One choice of a radio group. A border and a check mark identify the checked one. */
export function RadioOption({ style, children, ...tapProps }: Props) {
  return (
    <TapTarget
      role="radio"
      pressedScale={PRESSED_SCALE}
      style={[styles.option, style, tapProps.isChecked && styles.checkedOption]}
      {...tapProps}
    >
      {children}
      {tapProps.isChecked && (
        <View style={styles.checkMark}>
          <Icon
            icon={Check}
            size={CHECK_ICON_SIZE}
            strokeWidth={CHECK_STROKE_WIDTH}
            color={PARENT_COLORS.onPrimary}
          />
        </View>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 2, borderRadius: RADII.group, borderColor: 'transparent' },
  checkedOption: { borderColor: PARENT_COLORS.primary },
  checkMark: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: PARENT_COLORS.primary,
  },
});
