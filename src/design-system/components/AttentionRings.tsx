import { use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { ScreenFocusContext } from '../theme/ScreenContexts';
import { useThemeColors } from '../theme/ThemeScope';
import { RADII } from '../tokens/dimensions';
import { DURATIONS_MS } from '../tokens/motion';

/** Distance in points that a ring travels outwards from the parent's edge. */
const RING_SPREAD = 20;
const RING_START_OPACITY = 0.55;
/** Fractions of a cycle. Neither is zero, so both rings are visible when the animation is off. */
const RING_PHASES = [0.25, 0.75];

type Props = { color?: string; borderRadius?: number };

/**
 * Rings that expand from the bounds of the parent view; static under Reduce Motion.
 * Render it before the control that it highlights, inside a wrapper of the control's size.
 */
export function AttentionRings({ color, borderRadius = RADII.pill }: Props) {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const isScreenFocused = use(ScreenFocusContext);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const cycleProgress = useSharedValue(0);
  const isMeasured = size.width > 0 && size.height > 0;

  useEffect(() => {
    if (isMotionReduced || !isMeasured || !isScreenFocused) {
      return;
    }
    const timing = { duration: DURATIONS_MS.attentionCycle, easing: Easing.linear };
    cycleProgress.set(0);
    cycleProgress.set(withRepeat(withTiming(1, timing), -1));
    return () => cancelAnimation(cycleProgress);
  }, [cycleProgress, isMeasured, isMotionReduced, isScreenFocused]);

  return (
    <View
      testID="attention-rings"
      style={styles.fill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {isMeasured &&
        RING_PHASES.map((phase) => (
          <ExpandingRing
            key={phase}
            cycleProgress={cycleProgress}
            phase={phase}
            width={size.width}
            height={size.height}
            color={color ?? colors.primary}
            borderRadius={borderRadius}
          />
        ))}
    </View>
  );
}

type RingProps = Required<Props> & {
  cycleProgress: SharedValue<number>;
  phase: number;
  width: number;
  height: number;
};

function ExpandingRing({ cycleProgress, phase, width, height, color, borderRadius }: RingProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const progress = (cycleProgress.get() + phase) % 1;
    const growth = 2 * RING_SPREAD * progress;
    return {
      opacity: RING_START_OPACITY * (1 - progress),
      transform: [{ scaleX: 1 + growth / width }, { scaleY: 1 + growth / height }],
    };
  });

  return (
    <Animated.View style={[styles.fill, { backgroundColor: color, borderRadius }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
