import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FocusGroup } from './FocusGroup';
import type { RowPositions } from './useRowPositions';

/** Covers the visible items on one side of the middle and those that a scroll is leaving. */
const MOUNTED_RADIUS = 4;

type Props = Pick<ViewProps, 'style'> & {
  itemCount: number;
  /** In points. */
  itemWidth: number;
  positions: RowPositions;
  renderItem: (index: number) => ReactNode;
};

/** A row as wide as the window that scrolls with the focus and mounts only the nearby items. */
export function FocusRow({ itemCount, itemWidth, positions, renderItem, style }: Props) {
  const { width } = useWindowDimensions();
  const { centerIndex, scrollPosition } = positions;
  const mountedIndexes = Array.from({ length: itemCount }, (_, index) => index).filter(
    (index) => Math.abs(index - centerIndex) <= MOUNTED_RADIUS,
  );
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (width - itemWidth) / 2 - scrollPosition.get() * itemWidth }],
  }));

  return (
    <FocusGroup isRow style={[styles.viewport, { width }, style]}>
      <Animated.View style={[styles.track, { width: itemCount * itemWidth }, scrollStyle]}>
        {mountedIndexes.map((index) => (
          <View key={index} style={[styles.item, { left: index * itemWidth, width: itemWidth }]}>
            {renderItem(index)}
          </View>
        ))}
      </Animated.View>
    </FocusGroup>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'center' },
  track: { flex: 1 },
  item: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
});
