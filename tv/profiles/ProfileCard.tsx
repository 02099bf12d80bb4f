import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';

import { AvatarPortrait } from '@/components/AvatarPortrait';
import { AppText, CHILD_COLORS, RADII, SPACING } from '@/design-system';
import type { Profile } from '@/domain/records';
import { useRobotCount } from '@/state/hooks';

import { FocusCard } from '../focus/FocusCard';
import type { FocusTargetProps } from '../focus/FocusTarget';
import { createScaledStyles, useTvScale } from '../layout/tvScale';

const PORTRAIT_SIZE = { width: 160, height: 178 };

function getRobotCountKey(robotCount: number) {
  if (robotCount === 0) {
    return 'noRobots';
  }
  return robotCount === 1 ? 'oneRobot' : 'manyRobots';
}

type Props = Omit<FocusTargetProps, 'accessibilityLabel'> & {
  profile: Profile;
  timeS: SharedValue<number>;
};

export function ProfileCard({ profile, timeS, ...targetProps }: Props) {
  const { t } = useTranslation('tv');
  const styles = useStyles();
  const scale = useTvScale();
  const robotCount = useRobotCount(profile.id);
  const robotCountText = t(`profiles.${getRobotCountKey(robotCount)}`, { robotCount });

  return (
    <FocusCard
      accessibilityLabel={profile.nickname}
      accessibilityHint={robotCountText}
      focusedColor={CHILD_COLORS.selected}
      style={styles.card}
      {...targetProps}
    >
      <AvatarPortrait
        avatarColor={profile.avatarColor}
        width={PORTRAIT_SIZE.width * scale}
        height={PORTRAIT_SIZE.height * scale}
        borderRadius={RADII.tile * scale}
        timeS={timeS}
      />
      <AppText
        variant="heading"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.nickname}
      >
        {profile.nickname}
      </AppText>
      <AppText variant="caption" color="textSubtle" isCentered numberOfLines={1}>
        {robotCountText}
      </AppText>
    </FocusCard>
  );
}

const useStyles = createScaledStyles({
  card: {
    width: PORTRAIT_SIZE.width + 2 * SPACING.xs,
    padding: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.card,
  },
  nickname: { marginTop: SPACING.xs },
});
