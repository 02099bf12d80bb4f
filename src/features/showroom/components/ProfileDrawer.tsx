import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OverlayHeader } from '@/components/OverlayHeader';
import { getAvatarBackgroundColor, ProfileAvatar } from '@/components/ProfileAvatar';
import {
  AppText,
  CHILD_COLORS,
  IconBadge,
  PrimaryButton,
  RADII,
  SHADOWS,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';
import type { Profile } from '@/domain/records';
import { useActiveProfile, useProfiles } from '@/state/hooks';

import { SideDrawer } from './SideDrawer';

type Props = {
  onSelectProfile: (profileId: string) => void;
  onOpenPicker: () => void;
  onClose: () => void;
};

export function ProfileDrawer({ onSelectProfile, onOpenPicker, onClose }: Props) {
  const { t } = useTranslation('showroom');
  const { sizes } = useWindowLayout();
  const profiles = useProfiles();
  const activeProfileId = useActiveProfile()?.id;

  return (
    <SideDrawer onClose={onClose}>
      <OverlayHeader title={t('profiles.title')} icon={UsersRound} onClose={onClose} />
      <ScrollView contentContainerStyle={[styles.list, { padding: sizes.gutter }]}>
        {profiles.map((profile) => (
          <ProfileOption
            key={profile.id}
            profile={profile}
            isSelected={profile.id === activeProfileId}
            onPress={() => onSelectProfile(profile.id)}
          />
        ))}
      </ScrollView>
      <PrimaryButton
        icon={House}
        tone="infoSoft"
        label={t('profiles.picker')}
        onPress={onOpenPicker}
        style={{ margin: sizes.gutter }}
      />
    </SideDrawer>
  );
}

type OptionProps = { profile: Profile; isSelected: boolean; onPress: () => void };

function ProfileOption({ profile: { nickname, avatarColor }, ...tapProps }: OptionProps) {
  const { sizes } = useWindowLayout();

  return (
    <TapTarget
      accessibilityLabel={nickname}
      pressedScale={0.96}
      style={styles.option}
      {...tapProps}
    >
      <View style={[styles.avatar, { backgroundColor: getAvatarBackgroundColor(avatarColor) }]}>
        <ProfileAvatar avatarColor={avatarColor} size={sizes.mainAction} />
      </View>
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.nickname}>
        {nickname}
      </AppText>
      {tapProps.isSelected && <IconBadge icon={Check} tone="success" diameter={sizes.icon} />}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  avatar: { padding: SPACING.xxs, borderRadius: RADII.group },
  nickname: { flex: 1 },
});
