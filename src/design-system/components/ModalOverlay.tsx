import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { useThemeColors } from '../theme/ThemeScope';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../tokens/dimensions';
import { SPRINGS } from '../tokens/motion';
import { SHADOWS } from '../tokens/shadows';
import { useModalRegistration } from './OverlayHost';

const CARD_MAX_WIDTH = { phone: 400, tablet: 520 };
const CARD_START_SCALE = 0.85;

type Props = {
  /** A centered card, or a sheet attached to the bottom edge. */
  variant?: 'card' | 'sheet';
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
};

/**
 * A modal surface above a scrim, open while mounted. Render it in the `overlay` slot of
 * `ScreenLayout` or `OverlayHost`. The scrim ignores touches, so a resting palm closes nothing.
 */
export function ModalOverlay({ variant = 'card', onClose, children }: Props) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { height, isTablet } = useWindowLayout();
  const isCard = variant === 'card';
  const progress = useSharedValue(0);
  useModalRegistration();
  useAndroidBackButton(onClose);

  useEffect(() => {
    progress.set(withSpring(1, isCard ? SPRINGS.bouncy : SPRINGS.stiff));
  }, [isCard, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: Math.min(progress.get(), 1) }));
  const entranceStyle = useAnimatedStyle(() => ({
    transform: isCard
      ? [{ scale: interpolate(progress.get(), [0, 1], [CARD_START_SCALE, 1]) }]
      : [{ translateY: height * Math.max(1 - progress.get(), 0) }],
  }));

  const safeAreaStyle = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: isCard ? insets.bottom : 0,
  };
  const shapeStyle = isCard
    ? [styles.card, { maxWidth: CARD_MAX_WIDTH[isTablet ? 'tablet' : 'phone'] }]
    : [styles.sheet, { paddingBottom: insets.bottom }];

  return (
    <View style={StyleSheet.absoluteFill} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, isCard ? styles.cardArea : styles.sheetArea, safeAreaStyle]}>
          <Animated.View
            style={[
              styles.surface,
              shapeStyle,
              { backgroundColor: colors.background },
              entranceStyle,
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cardArea: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  sheetArea: { justifyContent: 'flex-end', paddingTop: SPACING.xs },
  surface: { flexShrink: 1, alignSelf: 'center', width: '100%', boxShadow: SHADOWS.floating },
  card: { borderRadius: RADII.card },
  sheet: {
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
});
