import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FreePlayPictogram } from '@/components/FreePlayPictogram';
import { ArenaPictogram } from '@/components/ArenaPictogram';
import {
  AppText,
  CHILD_COLORS,
  RADII,
  SPACING,
  TapTarget,
  useLabelVisibility,
  useWindowLayout,
} from '@/design-system';
import { ARENA_IDS, type ArenaId } from '@/domain/records';

const RING_WIDTH = 3;
const RING_GAP = 2;

type TileProps = {
  label: string;
  /** Absent for a tile that opens a screen instead of selecting a scene. */
  isSelected?: boolean;
  onPress: () => void;
  children: ReactNode;
};

/** Only a tablet has room for the label. */
function PickerTile({ label, isSelected, onPress, children }: TileProps) {
  const { isTablet, isLandscape } = useWindowLayout();
  const hasLabel = useLabelVisibility() && isTablet;

  return (
    <TapTarget
      role={isSelected === undefined ? 'button' : 'radio'}
      accessibilityLabel={label}
      isChecked={isSelected}
      onPress={onPress}
      style={isLandscape ? styles.gridTile : styles.rowTile}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.picture}>{children}</View>
      </View>
      {hasLabel && (
        <AppText
          variant={isSelected ? 'label' : 'caption'}
          color={isSelected ? 'text' : 'textSubtle'}
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      )}
    </TapTarget>
  );
}

type Props = { selectedId: ArenaId; onSelect: (arenaId: ArenaId) => void; onOpenFreePlay: () => void };

/** The five scenes and free play: one row of tiles, or two in the side panel. */
export function ArenaPicker({ selectedId, onSelect, onOpenFreePlay }: Props) {
  const { t } = useTranslation('arena');
  const { isLandscape } = useWindowLayout();

  return (
    <View
      role="radiogroup"
      aria-label={t('arenaPicker')}
      style={[styles.row, isLandscape && styles.grid]}
    >
      {ARENA_IDS.map((arenaId) => (
        <PickerTile
          key={arenaId}
          label={t(`arenas.${arenaId}`)}
          isSelected={arenaId === selectedId}
          onPress={() => onSelect(arenaId)}
        >
          <ArenaPictogram arenaId={arenaId} />
        </PickerTile>
      ))}
      <PickerTile label={t('freePlay')} onPress={onOpenFreePlay}>
        <FreePlayPictogram />
      </PickerTile>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the pictures, not their rings, with the controls above.
  row: { flexDirection: 'row', marginHorizontal: -(RING_WIDTH + RING_GAP) },
  grid: { flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  rowTile: { flex: 1 },
  gridTile: { width: '30%' },
  ring: {
    aspectRatio: 1,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.tile,
  },
  selectedRing: { borderColor: CHILD_COLORS.text },
  picture: {
    position: 'absolute',
    inset: RING_GAP,
    overflow: 'hidden',
    borderRadius: RADII.tile - RING_WIDTH - RING_GAP,
  },
});
