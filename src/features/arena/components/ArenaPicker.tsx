import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

import { ArenaPictogram } from './ArenaPictogram';

const RING_WIDTH = 3;
const RING_GAP = 2;

type Props = { selectedId: ArenaId; onSelect: (arenaId: ArenaId) => void };

/** One row of tiles, or two in the side panel. Only a tablet has room for their names. */
export function ArenaPicker({ selectedId, onSelect }: Props) {
  const { t } = useTranslation('arena');
  const { isTablet, isLandscape } = useWindowLayout();
  const hasLabels = useLabelVisibility() && isTablet;

  return (
    <View
      role="radiogroup"
      aria-label={t('arenaPicker')}
      style={[styles.row, isLandscape && styles.grid]}
    >
      {ARENA_IDS.map((arenaId) => {
        const isSelected = arenaId === selectedId;
        return (
          <TapTarget
            key={arenaId}
            role="radio"
            accessibilityLabel={t(`arenas.${arenaId}`)}
            isChecked={isSelected}
            onPress={() => onSelect(arenaId)}
            style={isLandscape ? styles.gridTile : styles.rowTile}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.picture}>
                <ArenaPictogram arenaId={arenaId} />
              </View>
            </View>
            {hasLabels && (
              <AppText
                variant={isSelected ? 'label' : 'caption'}
                color={isSelected ? 'text' : 'textSubtle'}
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`arenas.${arenaId}`)}
              </AppText>
            )}
          </TapTarget>
        );
      })}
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
