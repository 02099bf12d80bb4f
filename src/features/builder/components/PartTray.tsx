import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
// On Android a plain list stops scrolling while any other finger holds an active gesture.
import { FlatList } from 'react-native-gesture-handler';

import { listPartsForSlot } from '@/domain/partCatalog';
import type { PartPlacement, PartSlot } from '@/domain/slots';

import type { DragController } from '../hooks/useDragController';
import { getCenteringScrollIndex, type TrayLayout } from '../trayLayout';
import { PartTile } from './PartTile';

/** Mounting a tile rasterizes its thumbnail, so only one viewport on each side is mounted. */
const MOUNTED_VIEWPORT_COUNT = 3;
const TILES_PER_BATCH = 2;

type Props = {
  slot: PartSlot;
  /** Its tile is highlighted, and in view when the tray mounts. */
  hintedPartId?: string;
  placements: readonly PartPlacement[];
  colorScheme: number;
  tray: TrayLayout;
  dragController: DragController;
  onPress: (partId: string) => void;
};

export function PartTray({ slot, hintedPartId, placements, ...tileProps }: Props) {
  const { isVertical, padding, gap, tileLength, tilesPerLine, visibleLineCount } = tileProps.tray;
  const parts = useMemo(() => listPartsForSlot(slot), [slot]);
  const [initialScrollIndex] = useState(() => {
    const hintedIndex = parts.findIndex(({ id }) => id === hintedPartId);
    return hintedIndex === -1
      ? 0
      : getCenteringScrollIndex(tileProps.tray, hintedIndex, parts.length);
  });
  const length = tileLength + gap;
  const paddingStyle = isVertical
    ? { paddingTop: padding, paddingBottom: padding - gap }
    : { paddingLeft: padding, paddingRight: padding - gap };

  return (
    <FlatList
      testID="part-tray"
      data={parts}
      renderItem={({ item: part }) => (
        <PartTile
          part={part}
          isInUse={placements.some(({ partId }) => partId === part.id)}
          isHinted={part.id === hintedPartId}
          {...tileProps}
        />
      )}
      horizontal={!isVertical}
      numColumns={tilesPerLine}
      getItemLayout={(_parts, index) => ({ index, length, offset: padding + index * length })}
      initialScrollIndex={initialScrollIndex}
      initialNumToRender={visibleLineCount}
      maxToRenderPerBatch={TILES_PER_BATCH}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={paddingStyle}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
