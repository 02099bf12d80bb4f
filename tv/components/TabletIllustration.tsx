import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { CHILD_COLORS } from '@/design-system';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { SPARKLE_PATH } from '@/rendering/dance/particles';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

const ASPECT_RATIO = 4 / 3;
const ROBOT_TO_HEIGHT_RATIO = 0.58;
const WAVING_POSTURE = { rightArmRaise: 0.75, rightArmBend: 1.2 };

type Props = { height: number };

/** A robot that waves from the screen of a tablet. */
export function TabletIllustration({ height }: Props) {
  const size = { width: height * ASPECT_RATIO, height };

  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Svg {...size} viewBox="-80 -60 160 120" style={StyleSheet.absoluteFill}>
        <Circle r={60} fill={CHILD_COLORS.backgroundStrong} />
        <G transform="rotate(-4)">
          <Rect x={-62} y={-45} width={124} height={90} rx={12} fill={CHILD_COLORS.text} />
          <Rect x={-54} y={-39} width={110} height={78} rx={7} fill={CHILD_COLORS.infoSoft} />
          <Path
            d="M-54 22Q-26 10 2 20T56 18V32a7 7 0 0 1 -7 7H-47a7 7 0 0 1 -7 -7Z"
            fill={CHILD_COLORS.success}
          />
          <Circle cx={40} cy={-24} r={7} fill={CHILD_COLORS.selected} />
          <Path
            d="M-43 -18a4 4 0 0 1 1 -8a6 6 0 0 1 11 -1a4.5 4.5 0 0 1 1 9Z"
            fill={CHILD_COLORS.surface}
          />
          <Circle cx={-58} r={1.4} fill={CHILD_COLORS.outline} />
        </G>
        <Path
          d={SPARKLE_PATH}
          transform="translate(71 -44) scale(0.8)"
          fill={CHILD_COLORS.primary}
        />
        <Path
          d={SPARKLE_PATH}
          transform="translate(-72 30) scale(0.7)"
          fill={CHILD_COLORS.selected}
        />
      </Svg>
      <RobotThumbnail
        parts={SAMPLE_BUILDS.walker}
        colorScheme={0}
        posture={WAVING_POSTURE}
        size={height * ROBOT_TO_HEIGHT_RATIO}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
