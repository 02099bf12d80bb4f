import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, useThemeColors, useWindowLayout, type IconComponent } from '@/design-system';
import { useSyncMeta } from '@/state/hooks';
import type { SyncStatus } from '@/state/sync/syncMeta';

/** Smaller and lighter than the icon of a button, so that it does not invite a tap. */
const ICON_SCALE = 0.85;
const STROKE_WIDTH = 2;

const STATUS_ICONS: Record<SyncStatus, IconComponent> = {
  idle: CloudCheck,
  pending: CloudOff,
  syncing: CloudSync,
  error: CloudAlert,
};

type Props = Pick<ViewProps, 'style'> & { profileId: string };

/** Shows the profile's sync status. Touches pass through it. */
export function CloudStatusIcon({ profileId, style }: Props) {
  const { t } = useTranslation('account');
  const { status } = useSyncMeta(profileId);
  const { sizes } = useWindowLayout();
  const colors = useThemeColors();

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t(`status.${status}`)}
      style={[styles.icon, style]}
    >
      <Icon
        icon={STATUS_ICONS[status]}
        size={sizes.icon * ICON_SCALE}
        strokeWidth={STROKE_WIDTH}
        color={colors.textSubtle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', pointerEvents: 'none' },
});
