import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { ProfileAvatar } from '@/components/ProfileAvatar';
import { CHILD_COLORS } from '@/design-system';

const ART_WIDTH = 280;
const ART_HEIGHT = 176;
const ROBOT_SIZE = 84;
const PEDESTAL_TOP = 124;

const EXHIBITS = [
  { avatarColor: 4, centerX: 58 },
  { avatarColor: 5, centerX: 140 },
  { avatarColor: 7, centerX: 222 },
];

/** A TV set that shows the Showroom. */
export function TvIllustration() {
  return (
    <View aria-hidden>
      <Svg width={ART_WIDTH} height={ART_HEIGHT}>
        <Path
          d="M126 156h28l4 12h26a4 4 0 0 1 0 8H96a4 4 0 0 1 0-8h26z"
          fill={CHILD_COLORS.textSubtle}
        />
        <Rect width={ART_WIDTH} height={160} rx={16} fill={CHILD_COLORS.text} />
        <Rect x={8} y={8} width={264} height={144} rx={9} fill={CHILD_COLORS.backgroundStrong} />
        <Path d="M8 116h264v27a9 9 0 0 1-9 9H17a9 9 0 0 1-9-9z" fill={CHILD_COLORS.border} />
        {EXHIBITS.map(({ centerX }) => (
          <G key={centerX} transform={`translate(${centerX} 0)`}>
            <Path
              d="M-28 96V46a28 28 0 0 1 56 0v50z"
              fill={CHILD_COLORS.infoSoft}
              stroke={CHILD_COLORS.surface}
              strokeWidth={4}
            />
            <Path d="M-30 124v16a30 6 0 0 0 60 0v-16z" fill={CHILD_COLORS.background} />
            <Ellipse cy={PEDESTAL_TOP} rx={30} ry={6} fill={CHILD_COLORS.surface} />
          </G>
        ))}
        <Circle cx={232} cy={36} r={6} fill={CHILD_COLORS.selected} />
      </Svg>
      {EXHIBITS.map(({ avatarColor, centerX }) => (
        <View key={centerX} style={[styles.robot, { left: centerX - ROBOT_SIZE / 2 }]}>
          <ProfileAvatar avatarColor={avatarColor} size={ROBOT_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  robot: { position: 'absolute', top: PEDESTAL_TOP - ROBOT_SIZE },
});
