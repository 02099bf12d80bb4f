import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProfileAvatar } from '@/components/ProfileAvatar';
import { CHILD_COLORS, RADII, SHADOWS, TapTarget, useWindowLayout } from '@/design-system';
import type { Profile } from '@/domain/records';

const AVATAR_SCALE = 0.72;

type Props = { profile: Profile; onPress: () => void };

export function ProfileButton({ profile, onPress }: Props) {
  const { t } = useTranslation('showroom');
  const size = useWindowLayout().sizes.control;

  return (
    <TapTarget
      accessibilityLabel={t('profiles.open')}
      accessibilityHint={profile.nickname}
      onPress={onPress}
      style={[styles.button, { width: size, height: size }]}
    >
      <ProfileAvatar avatarColor={profile.avatarColor} variant="head" size={size * AVATAR_SCALE} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
});
