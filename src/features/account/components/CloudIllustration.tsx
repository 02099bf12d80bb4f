import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { ProfileAvatar } from '@/components/ProfileAvatar';
import {
  CHILD_COLORS,
  IconBadge,
  RADII,
  SPACING,
  type IconComponent,
  type Tone,
} from '@/design-system';

const ART_WIDTH = 328;
const ART_HEIGHT = 148;
const ROBOT_SIZE = 96;
const BADGE_DIAMETER = 64;
const MAX_ROBOT_COUNT = 3;
const DEFAULT_AVATAR_COLORS = [4, 5, 7];

type Props = {
  /** The avatars that stand on the cloud. */
  avatarColors?: readonly number[];
  /** Displayed in place of the avatars. */
  badge?: { icon: IconComponent; tone: Tone };
};

export function CloudIllustration({ avatarColors = DEFAULT_AVATAR_COLORS, badge }: Props) {
  return (
    <View aria-hidden style={styles.sky}>
      <Svg width={ART_WIDTH} height={ART_HEIGHT}>
        <Circle cx={292} cy={32} r={16} fill={CHILD_COLORS.selected} />
        <G fill={CHILD_COLORS.surface}>
          <Path d="M20 46a8 8 0 0 1 1-16 12 12 0 0 1 23-2 9 9 0 0 1 1 18z" opacity={0.75} />
          <Path d="M283 56a6 6 0 0 1 1-12 9 9 0 0 1 17-2 7 7 0 0 1 1 14z" />
          <Circle cx={96} cy={98} r={30} />
          <Circle cx={156} cy={82} r={48} />
          <Circle cx={222} cy={94} r={36} />
          <Rect x={36} y={94} width={256} height={42} rx={21} />
        </G>
      </Svg>
      <View style={styles.figures}>
        {badge ? (
          <IconBadge {...badge} diameter={BADGE_DIAMETER} />
        ) : (
          avatarColors.slice(0, MAX_ROBOT_COUNT).map((avatarColor, index) => (
            <View key={index} style={styles.robot}>
              <ProfileAvatar avatarColor={avatarColor} size={ROBOT_SIZE} />
            </View>
          ))
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    alignSelf: 'stretch',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: CHILD_COLORS.infoSoft,
  },
  figures: { position: 'absolute', bottom: SPACING.lg, flexDirection: 'row' },
  robot: { marginHorizontal: -SPACING.xs },
});
