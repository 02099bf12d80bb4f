import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { TapTarget } from '../primitives/TapTarget';
import { useThemeColors, useThemeId } from '../theme/ThemeScope';
import { PARENT_CONTROL_SIZE, PHONE_SIZES, SPACING } from '../tokens/dimensions';
import { IconButton } from './IconButton';

type BackAction = { label: string; onPress: () => void };

type Props = {
  back?: BackAction;
  /** Controls at the left edge, after the back button. */
  leading?: ReactNode;
  /** A left-aligned heading, for parent screens. */
  title?: string;
  /** Controls at the right edge. */
  trailing?: ReactNode;
  /** Centered in the space between the leading and trailing controls. */
  children?: ReactNode;
};

export function ScreenHeader({ back, leading, title, trailing, children }: Props) {
  const { sizes, isTablet } = useWindowLayout();
  const rowStyle = {
    minHeight: sizes.largeControl,
    marginTop: isTablet ? SPACING.lg : SPACING.xs,
    paddingHorizontal: sizes.gutter,
  };

  return (
    <View style={[styles.row, rowStyle]}>
      {back && <BackButton {...back} />}
      {leading}
      <View style={styles.center}>
        {title !== undefined && (
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

function BackButton({ label, onPress }: BackAction) {
  const colors = useThemeColors();

  if (useThemeId() !== 'parent') {
    return <IconButton icon={ChevronLeft} accessibilityLabel={label} onPress={onPress} />;
  }
  return (
    <TapTarget accessibilityLabel={label} onPress={onPress} style={styles.parentBackButton}>
      <Icon icon={ChevronLeft} size={PHONE_SIZES.icon} color={colors.textSubtle} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  parentBackButton: {
    width: PARENT_CONTROL_SIZE,
    height: PARENT_CONTROL_SIZE,
    marginHorizontal: -SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
