import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, SPACING } from '@/design-system';

type Props = { illustration: ReactNode; headline: string; summary?: string };

/** The centered top of a parent screen. */
export function PageIntroduction({ illustration, headline, summary }: Props) {
  return (
    <View style={styles.introduction}>
      {illustration}
      <AppText variant="heading" role="heading" isCentered style={styles.headline}>
        {headline}
      </AppText>
      {summary !== undefined && (
        <AppText color="textSubtle" isCentered style={styles.summary}>
          {summary}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.xs },
  headline: { marginTop: SPACING.xxs },
  summary: { alignSelf: 'stretch' },
});
