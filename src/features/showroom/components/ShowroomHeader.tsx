import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CloudStatusIcon } from '@/components/CloudStatusIcon';
import { IconButton, ScreenHeader, SPACING, useWindowLayout } from '@/design-system';
import type { Profile } from '@/domain/records';

import { LightingSwitch } from './LightingSwitch';
import { ProfileButton } from './ProfileButton';

type Props = {
  profile: Profile;
  hasOverview: boolean;
  onOpenProfiles: () => void;
  onOpenOverview: () => void;
};

/** A phone's row has no room for the cloud icon, which then stands below it, as on Robot Detail. */
export function ShowroomHeader({ profile, hasOverview, onOpenProfiles, onOpenOverview }: Props) {
  const { t } = useTranslation('showroom');
  const { sizes, isTablet } = useWindowLayout();

  const trailing = (
    <>
      {hasOverview && (
        <IconButton
          icon={LayoutGrid}
          accessibilityLabel={t('allRobots')}
          onPress={onOpenOverview}
        />
      )}
      <LightingSwitch />
    </>
  );

  return (
    <>
      <ScreenHeader trailing={trailing}>
        <View style={styles.profile}>
          <ProfileButton profile={profile} onPress={onOpenProfiles} />
          {isTablet && <CloudStatusIcon profileId={profile.id} />}
        </View>
      </ScreenHeader>
      {!isTablet && (
        <CloudStatusIcon
          profileId={profile.id}
          style={{ width: sizes.control, marginLeft: sizes.gutter }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  profile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
});
