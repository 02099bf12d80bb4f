import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { CHILD_COLORS, useWindowLayout } from '@/design-system';
import { useSceneClock } from '@/hooks/useSceneClock';
import { computeOscillation } from '@/rendering/poses/idleAnimation';

// The fingertip is at the origin of the view box.
const VIEW_BOX_SIZE = 92;
const VIEW_BOX_MARGIN = 16;
const SIZE_TO_CONTROL_RATIO = 1.5;
const HAND_PATH =
  'M-6 6a6 6 0 0 1 12 0v17a5.5 5.5 0 0 1 10.5 1.5a5.2 5.2 0 0 1 9.8 2.5a4.8 4.8 0 0 1 8.7 3v12c0 7-3 11-6 15H1c-4-5-10-11-17-20a5.5 5.5 0 0 1 8-7.3l2 2.3z';
const FINGER_LINES_PATH = 'M6 23v9M16.5 24.5v8M26.3 27v6.5M-6 32v6';
const TAP_LINES_PATH = 'M0-6v-6M-9-2l-4.5-4.5M9-2l4.5-4.5';

const TAP_PERIOD_S = 1.1;
/** Points that the hand draws back between two taps. */
const TAP_DISTANCE = 12;

/** Taps the upper left corner of its parent, or rests on it under Reduce Motion. */
export function PointingHand({ accessibilityLabel }: { accessibilityLabel: string }) {
  const size = useWindowLayout().sizes.control * SIZE_TO_CONTROL_RATIO;
  const offset = (-size * VIEW_BOX_MARGIN) / VIEW_BOX_SIZE;
  const timeS = useSceneClock(!useReducedMotion());
  const tapStyle = useAnimatedStyle(() => {
    const distance = TAP_DISTANCE * Math.max(0, computeOscillation(timeS.get(), TAP_PERIOD_S));
    return { transform: [{ translateX: distance }, { translateY: distance }] };
  });

  return (
    <Animated.View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={[
        { position: 'absolute', left: offset, top: offset, width: size, height: size },
        tapStyle,
      ]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`-${VIEW_BOX_MARGIN} -${VIEW_BOX_MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <G
          transform="rotate(-38)"
          stroke={CHILD_COLORS.text}
          strokeWidth={3.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={TAP_LINES_PATH} stroke={CHILD_COLORS.surface} strokeWidth={6.4} />
          <Path d={TAP_LINES_PATH} />
          <Path d={HAND_PATH} fill={CHILD_COLORS.surface} />
          <Path d={FINGER_LINES_PATH} strokeWidth={2.6} />
          <Rect x={-2} y={55} width={34} height={12} rx={5} fill={CHILD_COLORS.selected} />
          <Circle cx={23} cy={61} r={2} stroke="none" fill={CHILD_COLORS.text} />
        </G>
      </Svg>
    </Animated.View>
  );
}
