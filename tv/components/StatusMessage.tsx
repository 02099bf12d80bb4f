import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, SPACING } from '@/design-system';

import { createScaledStyles } from '../layout/tvScale';

type Props = { illustration: ReactNode; title: string; message: string; children?: ReactNode };

/** Fills a screen that has no content. `children` appear below the message. */
export function StatusMessage({ illustration, title, message, children }: Props) {
  const styles = useStyles();

  return (
    <View style={styles.column}>
      {illustration}
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSubtle" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createScaledStyles({
  column: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.xs },
  message: { maxWidth: 640, marginBottom: SPACING.sm },
});
