import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CHILD_COLORS,
  RADII,
  SHADOWS,
  SPRINGS,
  useAndroidBackButton,
  useModalRegistration,
  useWindowLayout,
} from '@/design-system';

const CONTENT_WIDTHS = { phone: 304, tablet: 420 };

type Props = { onClose: () => void; children: ReactNode };

/** A modal panel at the left edge, open while mounted in the `overlay` slot of `ScreenLayout`. */
export function SideDrawer({ onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const width = insets.left + CONTENT_WIDTHS[useWindowLayout().isTablet ? 'tablet' : 'phone'];
  const progress = useSharedValue(0);
  useModalRegistration();
  useAndroidBackButton(onClose);

  useEffect(() => {
    progress.set(withSpring(1, SPRINGS.stiff));
  }, [progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: Math.min(progress.get(), 1) }));
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width * Math.min(progress.get() - 1, 0) }],
  }));
  const safeAreaStyle = {
    width,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: insets.bottom,
  };
  // Keeps the gesture's default time limit, so that a resting palm does not close the drawer.
  const scrimTap = Gesture.Tap().withTestId('drawer-scrim').runOnJS(true).onStart(onClose);

  return (
    <View style={StyleSheet.absoluteFill} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <GestureDetector gesture={scrimTap}>
        <Animated.View style={[styles.scrim, scrimStyle]} />
      </GestureDetector>
      <Animated.View style={[styles.panel, safeAreaStyle, entranceStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: CHILD_COLORS.scrim },
  panel: {
    flex: 1,
    borderTopRightRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    backgroundColor: CHILD_COLORS.background,
    boxShadow: SHADOWS.floating,
  },
});
