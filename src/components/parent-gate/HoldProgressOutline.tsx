import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { PARENT_COLORS } from '@/design-system';
import { GATE_HOLD_DURATION_MS } from '@/domain/gateChallenge';

const STROKE_WIDTH = 5;
/** The outline reports elapsed time, so it also runs under Reduce Motion. */
const TIMING = {
  duration: GATE_HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

const AnimatedRect = Animated.createAnimatedComponent(Rect);

type Props = { borderRadius: number };

/** Traces the edge of its parent once after mounting. It only displays: `useCardHold` times. */
export function HoldProgressOutline({ borderRadius }: Props) {
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const progress = useSharedValue(0);
  const width = layout.width - STROKE_WIDTH;
  const height = layout.height - STROKE_WIDTH;
  const radius = borderRadius - STROKE_WIDTH / 2;
  // Each rounded corner replaces two straight lengths of `radius` with a quarter circle.
  const perimeter = 2 * (width + height) - 8 * radius + 2 * Math.PI * radius;
  const dashProps = useAnimatedProps(() => ({
    strokeDashoffset: perimeter * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(1, TIMING));
  }, [progress]);

  return (
    <View
      testID="hold-progress"
      style={styles.fill}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <Svg width={layout.width} height={layout.height}>
          <AnimatedRect
            x={STROKE_WIDTH / 2}
            y={STROKE_WIDTH / 2}
            width={width}
            height={height}
            rx={radius}
            fill="none"
            stroke={PARENT_COLORS.primary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[perimeter, perimeter]}
            animatedProps={dashProps}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
