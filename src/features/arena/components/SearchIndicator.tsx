import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { CHILD_COLORS, RADII, SPACING } from '@/design-system';
import { useSceneClock } from '@/hooks/useSceneClock';
import { computeOscillation } from '@/rendering/poses/idleAnimation';

const DOT_COLORS = [CHILD_COLORS.primary, CHILD_COLORS.selected, CHILD_COLORS.success];
const BOUNCE_PERIOD_S = 0.9;
const BOUNCE_HEIGHT = 10;
const STAGGER_DELAY_S = 0.14;

type DotProps = { timeS: SharedValue<number>; delayS: number; color: string };

function BouncingDot({ timeS, delayS, color }: DotProps) {
  const bounceStyle = useAnimatedStyle(() => {
    const height = Math.max(0, computeOscillation(timeS.get() - delayS, BOUNCE_PERIOD_S));
    return { transform: [{ translateY: -BOUNCE_HEIGHT * height }] };
  });

  return <Animated.View style={[styles.dot, { backgroundColor: color }, bounceStyle]} />;
}

export function SearchIndicator() {
  const timeS = useSceneClock(!useReducedMotion());

  return (
    <View style={styles.row}>
      {DOT_COLORS.map((color, index) => (
        <BouncingDot key={color} timeS={timeS} delayS={index * STAGGER_DELAY_S} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingLeft: SPACING.xs },
  dot: { width: SPACING.md, height: SPACING.md, borderRadius: RADII.pill },
});
