import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  PARENT_COLORS,
  SPACING,
  useScreenReaderAnnouncement,
} from '@/design-system';

const ICON_SIZE = 24;
const ICON_STROKE_WIDTH = 2;

const VARIANTS = {
  error: { icon: CircleAlert, iconColor: PARENT_COLORS.danger, textColor: 'danger' },
  success: { icon: CircleCheck, iconColor: PARENT_COLORS.primary, textColor: 'text' },
  offline: { icon: WifiOff, iconColor: PARENT_COLORS.textSubtle, textColor: 'textSubtle' },
} as const;

type Props = { variant: keyof typeof VARIANTS; message: string };

/** A row of a `SettingsGroup` that reports an outcome. Screen readers announce it. */
export function NoticeRow({ variant, message }: Props) {
  const { icon, iconColor, textColor } = VARIANTS[variant];
  useScreenReaderAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon icon={icon} size={ICON_SIZE} strokeWidth={ICON_STROKE_WIDTH} color={iconColor} />
      <AppText variant="caption" color={textColor} role="alert" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  message: { flex: 1 },
});
