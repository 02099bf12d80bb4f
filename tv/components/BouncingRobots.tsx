import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Ellipse } from 'react-native-svg';

import { ProfileAvatar } from '@/components/ProfileAvatar';
import { CHILD_COLORS } from '@/design-system';
import { computeOscillation } from '@/rendering/poses/idleAnimation';

/**
 * Back to front. `centerX` and `size` are fractions of the illustration's height, and `shadowX` is
 * a percentage of `size`.
 */
const ROBOTS = [
  { avatarColor: 7, centerX: -0.58, size: 0.72, shadowX: 50, delayS: 0 },
  { avatarColor: 1, centerX: 0.54, size: 0.7, shadowX: 48, delayS: 0.6 },
  { avatarColor: 4, centerX: 0.03, size: 1, shadowX: 40, delayS: 0.3 },
];
const BOUNCE_PERIOD_S = 1.2;
const BOUNCE_TO_SIZE_RATIO = 0.05;

type Props = { height: number; timeS: SharedValue<number> };

/** Three robots that hop in turn. */
export function BouncingRobots({ height, timeS }: Props) {
  return (
    <View aria-hidden style={{ width: 2 * height, height }}>
      {ROBOTS.map((robot) => (
        <BouncingRobot key={robot.avatarColor} robot={robot} height={height} timeS={timeS} />
      ))}
    </View>
  );
}

function BouncingRobot({ robot, height, timeS }: Props & { robot: (typeof ROBOTS)[number] }) {
  const size = robot.size * height;
  const bounceStyle = useAnimatedStyle(() => {
    const lift = Math.max(0, computeOscillation(timeS.get() - robot.delayS, BOUNCE_PERIOD_S));
    return { transform: [{ translateY: -lift * size * BOUNCE_TO_SIZE_RATIO }] };
  });

  return (
    <View style={[styles.robot, { left: (1 + robot.centerX) * height - size / 2 }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Ellipse
          cx={robot.shadowX}
          cy={96}
          rx={26}
          ry={4}
          fill={CHILD_COLORS.text}
          opacity={0.12}
        />
      </Svg>
      <Animated.View style={bounceStyle}>
        <ProfileAvatar avatarColor={robot.avatarColor} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  robot: { position: 'absolute', bottom: 0 },
});
