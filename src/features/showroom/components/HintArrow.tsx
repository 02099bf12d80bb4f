import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { CHILD_COLORS, useWindowLayout } from '@/design-system';
import { useSceneClock } from '@/hooks/useSceneClock';
import { computeOscillation } from '@/rendering/poses/idleAnimation';

const ARROW_PATH = 'M36 8H64V48H84L50 90L16 48H36Z';
const BOUNCE_PERIOD_S = 1.1;
const BOUNCE_AMPLITUDE = 8;

type Props = { accessibilityLabel: string };

/** Bounces above the right end of its parent and points at it. */
export function HintArrow({ accessibilityLabel }: Props) {
  const size = useWindowLayout().sizes.mainAction;
  const timeS = useSceneClock(!useReducedMotion());
  const bounceStyle = useAnimatedStyle(() => {
    const offset = BOUNCE_AMPLITUDE * (computeOscillation(timeS.get(), BOUNCE_PERIOD_S) - 1);
    return { transform: [{ rotate: '20deg' }, { translateY: offset }] };
  });

  return (
    <Animated.View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={[styles.arrow, bounceStyle]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={ARROW_PATH}
          fill={CHILD_COLORS.selected}
          stroke={CHILD_COLORS.text}
          strokeWidth={6}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', right: '6%', bottom: '100%', pointerEvents: 'none' },
});
