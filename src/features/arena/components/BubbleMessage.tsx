import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, SPACING, useLabelVisibility } from '@/design-system';

type Props = { picture: ReactNode; message: string };

/** A picture with its sentence, or the picture alone while labels are hidden. */
export function BubbleMessage({ picture, message }: Props) {
  const hasLabels = useLabelVisibility();

  return (
    <View style={styles.row}>
      {picture}
      {hasLabels && (
        <AppText variant="bodyStrong" numberOfLines={3} adjustsFontSizeToFit style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  message: { flexShrink: 1 },
});
