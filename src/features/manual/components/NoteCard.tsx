import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RADII, SPACING } from '@/design-system';

type Props = {
  pictogram: ReactNode;
  heading: string;
  text: string;
  /** Without it the note has no card and no padding. */
  backgroundColor?: string;
};

/** A short paragraph beside a pictogram. A screen reader reads it as one element. */
export function NoteCard({ pictogram, heading, text, backgroundColor }: Props) {
  return (
    <View
      accessible
      style={[styles.note, backgroundColor !== undefined && [styles.card, { backgroundColor }]]}
    >
      <View aria-hidden>{pictogram}</View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{heading}</AppText>
        <AppText>{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  card: { padding: SPACING.sm, borderRadius: RADII.tile },
  texts: { flex: 1 },
});
