import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { AppText } from '../primitives/AppText';
import { useLabelVisibility } from '../theme/LabelVisibilityContext';
import { ThemeScope } from '../theme/ThemeScope';
import { CHILD_COLORS } from '../tokens/colors';
import { RADII, SPACING } from '../tokens/dimensions';
import { SPRINGS } from '../tokens/motion';
import { SHADOWS } from '../tokens/shadows';

const TAIL_SIZE = 18;
/** Less than half of the tail protrudes, so that its rounded side corners stay hidden. */
const TAIL_OFFSET = -7;
const START_SCALE = 0.7;

type Props = Pick<ViewProps, 'style'> & {
  /** The accessibility label, also displayed while labels are visible. */
  message: string;
  /** Carries the meaning alone while labels are hidden. */
  pictogram: ReactNode;
  /** The edge from which the tail points at the subject. */
  tailEdge?: 'top' | 'bottom';
};

/** A speech bubble. It lets touches through to the views behind it. */
export function HintCallout({ message, pictogram, tailEdge = 'bottom', style }: Props) {
  const hasLabels = useLabelVisibility();
  const scale = useSharedValue(START_SCALE);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, SPRINGS.bouncy));
  }, [scale]);

  return (
    <Animated.View
      accessible
      accessibilityLabel={message}
      aria-live="polite"
      style={[styles.bubble, style, entranceStyle]}
    >
      <View style={[styles.tailRow, { [tailEdge]: TAIL_OFFSET }]}>
        <View style={styles.tail} />
      </View>
      <ThemeScope theme="child">
        {pictogram}
        {hasLabels && (
          <AppText variant="bodyStrong" style={styles.message}>
            {message}
          </AppText>
        )}
      </ThemeScope>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '90%',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
    pointerEvents: 'none',
  },
  tailRow: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  tail: {
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: SPACING.xxs,
    backgroundColor: CHILD_COLORS.surface,
    transform: [{ rotate: '45deg' }],
  },
  message: { flexShrink: 1 },
});
