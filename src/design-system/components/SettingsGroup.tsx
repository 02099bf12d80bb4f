import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { PARENT_COLORS } from '../tokens/colors';
import { RADII, SPACING } from '../tokens/dimensions';
import { ROW_LABEL_OFFSET } from './SettingsRow';

type Props = { title?: string; footer?: string; children: ReactNode };

export function SettingsGroup({ title, footer, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="caption" color="textSubtle" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </View>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="caption" color="textSubtle" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xxs },
  title: { paddingHorizontal: SPACING.xs, textTransform: 'uppercase' },
  card: {
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: PARENT_COLORS.border,
    backgroundColor: PARENT_COLORS.surface,
  },
  separator: { height: 1, marginLeft: ROW_LABEL_OFFSET, backgroundColor: PARENT_COLORS.border },
  footer: { paddingHorizontal: SPACING.xs },
});
