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

import { CHILD_COLORS } from '@/design-system';
import { getUndoRemainingMs, UNDO_DURATION_MS } from '@/domain/robotRules';
import { getCurrentTimestamp, type Timestamp } from '@/domain/timestamps';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Lengths in a view box of 100 units that is centered on the origin.
const RADIUS = 44;
const STROKE_WIDTH = 6;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

type Props = { purgeAt: Timestamp; size: number };

/** An arc that shrinks until `purgeAt`. It conveys a deadline, so Reduce Motion does not stop it. */
export function CountdownRing({ purgeAt, size }: Props) {
  const remainingFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.get()),
  }));

  useEffect(() => {
    const duration = getUndoRemainingMs(purgeAt, getCurrentTimestamp());
    remainingFraction.set(duration / UNDO_DURATION_MS);
    remainingFraction.set(
      withTiming(0, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [purgeAt, remainingFraction]);

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" style={styles.ring}>
      <G transform="rotate(-90)" fill="none" strokeWidth={STROKE_WIDTH}>
        <Circle r={RADIUS} stroke={CHILD_COLORS.surfaceMuted} />
        <AnimatedCircle
          r={RADIUS}
          stroke={CHILD_COLORS.primary}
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
