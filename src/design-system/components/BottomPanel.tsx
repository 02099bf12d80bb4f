import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { useThemeColors } from '../theme/ThemeScope';
import { RADII, SPACING } from '../tokens/dimensions';
import { SHADOWS } from '../tokens/shadows';

const SIDE_PANEL_WIDTH = 410;

type Props = Pick<ViewProps, 'children' | 'onLayout'> & {
  /** Overrides the default padding and gap of the content. */
  contentStyle?: ViewProps['style'];
};

/** The `panel` of a `ScreenLayout`: as tall as its content, or a full-height side panel in landscape. */
export function BottomPanel({ children, onLayout, contentStyle }: Props) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    paddingTop: isLandscape ? insets.top : 0,
    paddingLeft: isLandscape ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  // The bottom inset already separates the content from the window edge.
  const paddingBottom = Math.max(SPACING.md - insets.bottom, SPACING.xxs);

  return (
    <View
      testID="panel"
      onLayout={onLayout}
      style={[isLandscape ? styles.side : styles.bottom, surfaceStyle]}
    >
      <View style={[styles.content, { paddingBottom }, isLandscape && styles.fill, contentStyle]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: SHADOWS.panel,
  },
  side: {
    width: SIDE_PANEL_WIDTH,
    maxWidth: '50%',
    borderTopLeftRadius: RADII.card,
    borderBottomLeftRadius: RADII.card,
    boxShadow: SHADOWS.panel,
  },
  content: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  fill: { flex: 1 },
});
