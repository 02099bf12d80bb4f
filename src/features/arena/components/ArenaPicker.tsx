import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArenaPictogram } from '@/components/ArenaPictogram';
import { FreePlayPictogram } from '@/components/FreePlayPictogram';
import { SPACING, useLabelVisibility, useWindowLayout } from '@/design-system';
import { ARENA_IDS, type ArenaId } from '@/domain/records';

import { ArenaPickerTile } from './ArenaPickerTile';

/** In a shorter side panel, two rows of tiles would hide the buttons above them. */
const MIN_GRID_WINDOW_HEIGHT = 760;

type Props = {
  selectedId: ArenaId;
  onSelect: (arenaId: ArenaId) => void;
  onOpenFreePlay: () => void;
};

/** The five scenes and free play: one row of tiles, or two in a tall side panel. */
export function ArenaPicker({ selectedId, onSelect, onOpenFreePlay }: Props) {
  const { t } = useTranslation('arena');
  const { height, isTablet, isLandscape } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  const isGrid = isLandscape && height >= MIN_GRID_WINDOW_HEIGHT;
  const hasLargeTiles = isLandscape ? isGrid : isTablet;
  const padding = (hasLargeTiles ? SPACING.sm : SPACING.xxs) / 2;
  const tileProps = {
    isLabelVisible: hasLabels && hasLargeTiles,
    style: [isGrid ? styles.gridTile : styles.rowTile, { padding }],
  };

  return (
    <View
      role="radiogroup"
      aria-label={t('arenaPicker')}
      // The margin aligns the pictures, not their touch areas, with the controls above.
      style={[styles.row, isGrid && styles.grid, { margin: -padding }]}
    >
      {ARENA_IDS.map((arenaId) => (
        <ArenaPickerTile
          key={arenaId}
          label={t(`arenas.${arenaId}`)}
          isSelected={arenaId === selectedId}
          onPress={() => onSelect(arenaId)}
          {...tileProps}
        >
          <ArenaPictogram arenaId={arenaId} />
        </ArenaPickerTile>
      ))}
      <ArenaPickerTile label={t('freePlay')} onPress={onOpenFreePlay} {...tileProps}>
        <FreePlayPictogram />
      </ArenaPickerTile>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grid: { flexWrap: 'wrap' },
  rowTile: { flex: 1, gap: SPACING.xxs },
  gridTile: { width: '33.3%', gap: SPACING.xxs },
});
