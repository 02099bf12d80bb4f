import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent, SPACING, useWindowLayout } from '@/design-system';

type Props = { firstColumn: ReactNode; secondColumn: ReactNode };

/** The content of a parent screen: side by side on a tablet in landscape, and stacked elsewhere. */
export function TwoColumnContent({ firstColumn, secondColumn }: Props) {
  const { isTablet, isLandscape } = useWindowLayout();

  if (isTablet && isLandscape) {
    return (
      <View style={styles.row}>
        <ScrollContent>{firstColumn}</ScrollContent>
        <ScrollContent>{secondColumn}</ScrollContent>
      </View>
    );
  }
  return (
    <ScrollContent>
      {firstColumn}
      {secondColumn}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', paddingHorizontal: SPACING.sm },
});
