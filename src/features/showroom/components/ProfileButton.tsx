import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProfileAvatar } from '@/components/ProfileAvatar';
import { AppText, CHILD_COLORS, ChipButton, SPACING, useWindowLayout } from '@/design-system';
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
  const spacingStyle = {
    gap: hasLargeText ? SPACING.xs : SPACING.xxs,
    paddingLeft: SPACING.xs,
    paddingRight: hasLargeText ? sizes.gutter : SPACING.sm,
  };

  return (
    <ChipButton
      accessibilityLabel={t('profiles.open')}
      accessibilityHint={nickname}
      onPress={onPress}
      style={spacingStyle}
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
    </ChipButton>
  );
}

const styles = StyleSheet.create({
  nickname: { flexShrink: 1, color: CHILD_COLORS.text },
});
