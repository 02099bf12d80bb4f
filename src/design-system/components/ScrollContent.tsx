import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../tokens/dimensions';

type Props = { children: ReactNode };

/** A scrolling column for forms and settings that stays above the keyboard. A direct child of `ScreenLayout`. */
export function ScrollContent({ children }: Props) {
  const insets = useSafeAreaInsets();

  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding. The
    // offset is the window position of the parent, to which this view's layout is relative.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={styles.fill}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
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
