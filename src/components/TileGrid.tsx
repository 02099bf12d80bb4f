import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/design-system';

type Props = { columnCount: number; children: ReactNode };

/** Lays out a fixed list of tiles in columns of equal width. */
export function TileGrid({ columnCount, children }: Props) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        // Rounding down keeps the sum of a row's widths from exceeding 100%, which would wrap it.
        <View style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xxs },
  cell: { padding: SPACING.xxs },
});
