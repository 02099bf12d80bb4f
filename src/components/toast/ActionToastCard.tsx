import { StyleSheet, View } from 'react-native';

import {
  AppText,
  CHILD_COLORS,
  IconBadge,
  IconButton,
  RADII,
  SHADOWS,
  SPACING,
  useLabelVisibility,
  useScreenReaderAnnouncement,
  useWindowLayout,
} from '@/design-system';

import type { ActionToast } from './actionToast';

/** Smaller than a control, so that the badge does not look like a second button. */
const BADGE_SCALE = 0.75;

export function ActionToastCard({ icon, tone, message, isMessageRequired, action }: ActionToast) {
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  useScreenReaderAnnouncement(message);

  return (
    <View style={styles.card}>
      <View accessible role="alert" accessibilityLabel={message} style={styles.notice}>
        <IconBadge icon={icon} tone={tone} diameter={sizes.control * BADGE_SCALE} />
        {(hasLabels || isMessageRequired) && (
          <AppText variant="bodyStrong" color="surface" style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      <IconButton
        icon={action.icon}
        tone="success"
        accessibilityLabel={action.label}
        onPress={action.onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    gap: SPACING.md,
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADII.pill,
    // The border separates the dark card from the night background.
    borderWidth: 3,
    borderColor: CHILD_COLORS.surface,
    backgroundColor: CHILD_COLORS.text,
    boxShadow: SHADOWS.floating,
  },
  notice: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flexShrink: 1 },
});
