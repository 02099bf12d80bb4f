import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsRow, SPACING, type IconComponent } from '@/design-system';
import { getItem } from '@/domain/arrays';
import { AVATAR_COLORS } from '@/domain/avatars';
import type { Profile } from '@/domain/records';
import { useRobotCount } from '@/state/hooks';

import { getAvatarBackgroundColor, ProfileAvatar } from './ProfileAvatar';

/** With its padding, the head covers the icon box of `SettingsRow`. */
const HEAD_SIZE = 30;
const HEAD_PADDING = 3;

function createAvatarIcon(avatarColor: number): IconComponent {
  return function AvatarIcon() {
    return (
      <View style={[styles.icon, { backgroundColor: getAvatarBackgroundColor(avatarColor) }]}>
        <ProfileAvatar variant="head" avatarColor={avatarColor} size={HEAD_SIZE} />
      </View>
    );
  };
}

const AVATAR_ICONS = AVATAR_COLORS.map(createAvatarIcon);

type Props = { profile: Profile; onPress?: () => void };

export function ProfileRow({ profile, onPress }: Props) {
  const { t } = useTranslation('parent');
  const robotCount = useRobotCount(profile.id);

  return (
    <SettingsRow
      icon={getItem(AVATAR_ICONS, profile.avatarColor)}
      label={profile.nickname}
      value={robotCount === 1 ? t('profiles.oneRobot') : t('profiles.robotCount', { robotCount })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  icon: { padding: HEAD_PADDING, borderRadius: SPACING.xs },
});
