import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProfileAvatar } from '@/components/ProfileAvatar';
import {
  AppText,
  CHILD_COLORS,
  RADII,
  SHADOWS,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';
import type { Profile } from '@/domain/records';
import { countCodePoints } from '@/domain/typedText';

const AVATAR_SCALE = 0.72;
/** On a phone, a nickname with more code points uses a smaller text variant. */
const MAX_SHORT_NICKNAME_LENGTH = 7;

type Props = { profile: Profile; onPress: () => void };

export function ProfileButton({ profile: { nickname, avatarColor }, onPress }: Props) {
  const { t } = useTranslation('showroom');
  const { sizes, isTablet } = useWindowLayout();
  const hasLargeText = isTablet || countCodePoints(nickname) <= MAX_SHORT_NICKNAME_LENGTH;
  const pillStyle = {
    height: sizes.control,
    gap: hasLargeText ? SPACING.xs : SPACING.xxs,
    paddingRight: hasLargeText ? sizes.gutter : SPACING.sm,
  };

  return (
    <TapTarget
      accessibilityLabel={t('profiles.open')}
      accessibilityHint={nickname}
      onPress={onPress}
      style={[styles.pill, pillStyle]}
    >
      <ProfileAvatar avatarColor={avatarColor} variant="head" size={sizes.control * AVATAR_SCALE} />
      <AppText
        variant={hasLargeText ? 'bodyStrong' : 'label'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.nickname}
      >
        {nickname}
      </AppText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  nickname: { flexShrink: 1, color: CHILD_COLORS.text },
});
