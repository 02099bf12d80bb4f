import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { getCurrentTimestamp, getRemainingMs, type Timestamp } from '@/domain/timestamps';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Lengths in a view box of 100 units that is centered on the origin.
const RADIUS = 45;
const STROKE_WIDTH = 6;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** The arc starts at the top and runs counterclockwise, so that its end recedes clockwise. */
const ARC_TRANSFORM = 'scale(-1 1) rotate(-90)';

type Props = {
  durationMs: number;
  /** Without one, the countdown starts on mount. */
  deadline?: Timestamp | null;
  color: string;
  trackColor: string;
};

/** Fills its parent and empties over time. It conveys a deadline, so it ignores Reduce Motion. */
export function CountdownRing({ durationMs, deadline, color, trackColor }: Props) {
  const remainingFraction = useSharedValue(1);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.get()),
  }));

  useEffect(() => {
    const remainingMs = deadline
      ? getRemainingMs(deadline, durationMs, getCurrentTimestamp())
      : durationMs;
    remainingFraction.set(remainingMs / durationMs);
    remainingFraction.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [deadline, durationMs, remainingFraction]);

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-50 -50 100 100" style={styles.ring}>
      <G transform={ARC_TRANSFORM} fill="none" strokeWidth={STROKE_WIDTH}>
        <Circle r={RADIUS} stroke={trackColor} />
        <AnimatedCircle
          r={RADIUS}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none' },
});
