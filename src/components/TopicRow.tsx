import { StyleSheet, View } from 'react-native';

import { AppText, Icon, PARENT_COLORS, SPACING, type IconComponent } from '@/design-system';

const ICON_SIZE = 24;
const ICON_STROKE_WIDTH = 2;

type Props = { icon: IconComponent; title: string; body: string };

/** A row of a `SettingsGroup` that explains one topic. */
export function TopicRow({ icon, title, body }: Props) {
  return (
    <View accessible style={styles.topic}>
      <Icon
        icon={icon}
        size={ICON_SIZE}
        strokeWidth={ICON_STROKE_WIDTH}
        color={PARENT_COLORS.primary}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSubtle">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
