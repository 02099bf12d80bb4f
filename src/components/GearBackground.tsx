import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { CHILD_COLORS, useWindowLayout } from '@/design-system';

const TOOTH_ANGLES_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** The center is a fraction of the window, and `diameter` a fraction of its shorter side. */
const GEARS = [
  { centerX: 0.02, centerY: 0.21, diameter: 0.33, speedDegPerS: 8 },
  { centerX: 0.96, centerY: 0.92, diameter: 0.46, speedDegPerS: -6 },
];

type Props = { timeS: SharedValue<number> };

export function GearBackground({ timeS }: Props) {
  return GEARS.map((gear) => <RotatingGear key={gear.centerY} timeS={timeS} {...gear} />);
}

type GearProps = Props & (typeof GEARS)[number];

function RotatingGear({ timeS, centerX, centerY, diameter, speedDegPerS }: GearProps) {
  const { width, height } = useWindowLayout();
  const size = diameter * Math.min(width, height);
  const position = { left: centerX * width - size / 2, top: centerY * height - size / 2 };
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${speedDegPerS * timeS.get()}deg` }],
  }));

  return (
    <Animated.View style={[styles.gear, position, rotationStyle]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
        <G fill={CHILD_COLORS.backgroundStrong}>
          {TOOTH_ANGLES_DEG.map((angleDeg) => (
            <Rect
              key={angleDeg}
              x={-8}
              y={-49}
              width={16}
              height={20}
              rx={4}
              transform={`rotate(${angleDeg})`}
            />
          ))}
          <Circle r={39} />
        </G>
        <Circle r={15} fill={CHILD_COLORS.background} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  gear: { position: 'absolute' },
});
