import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Ellipse } from 'react-native-svg';

import { CHILD_COLORS, RADII } from '@/design-system';
import { getColorScheme } from '@/domain/colorSchemes';
import { mixColors } from '@/rendering/mixColors';
import { computeOscillation } from '@/rendering/poses/idleAnimation';

import { getAvatarBackgroundColor, ProfileAvatar } from './ProfileAvatar';

const ROBOT_TO_HEIGHT_RATIO = 0.86;
const GROUND_TINT_FRACTION = 0.22;
const SWAY_PERIOD_S = 4.2;
const SWAY_AMPLITUDE_RAD = 0.025;
const STRETCH_AMPLITUDE = 0.012;

type Props = {
  avatarColor: number;
  width: number;
  /** Defaults to `width`. */
  height?: number;
  borderRadius?: number;
  /** Sways the robot. It stands still without a clock. */
  timeS?: SharedValue<number>;
};

/** An avatar that stands in a panel of its own tint. */
export function AvatarPortrait(props: Props) {
  const { avatarColor, width, height = width, borderRadius = RADII.tile, timeS } = props;
  const backgroundColor = getAvatarBackgroundColor(avatarColor);
  const { primary } = getColorScheme(avatarColor);
  const groundColor = mixColors(backgroundColor, primary, GROUND_TINT_FRACTION);
  const swayStyle = useAnimatedStyle(() => {
    // Adding `avatarColor` puts neighboring portraits out of phase.
    const localTimeS = timeS ? timeS.get() + avatarColor : 0;
    const angleRad = SWAY_AMPLITUDE_RAD * computeOscillation(localTimeS, SWAY_PERIOD_S);
    const stretch = STRETCH_AMPLITUDE * computeOscillation(localTimeS, SWAY_PERIOD_S / 2);
    return { transform: [{ rotate: `${angleRad}rad` }, { scaleY: 1 + stretch }] };
  });

  return (
    <View style={[styles.portrait, { width, height, borderRadius, backgroundColor }]}>
      <Svg
        width={width}
        height={height}
        viewBox="0 0 100 100"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={50} cy={47} r={37} fill={CHILD_COLORS.surface} opacity={0.45} />
        <Ellipse cx={50} cy={108} rx={85} ry={27} fill={groundColor} />
      </Svg>
      <Animated.View style={[styles.robot, swayStyle]}>
        <ProfileAvatar avatarColor={avatarColor} size={height * ROBOT_TO_HEIGHT_RATIO} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  robot: { transformOrigin: 'bottom' },
});
