import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../tokens/dimensions';

type Props = { children: ReactNode };

/** A scrolling column for forms and settings. Its parent must reach the bottom of the window. */
export function ScrollContent({ children }: Props) {
  const paddingBottom = SPACING.md + useSafeAreaInsets().bottom;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.lg,
    padding: SPACING.md,
  },
});
