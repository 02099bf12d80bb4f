import Bot from 'lucide-react-native/icons/bot';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Rat from 'lucide-react-native/icons/rat';
import Turtle from 'lucide-react-native/icons/turtle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  CHILD_COLORS,
  Icon,
  RADII,
  SPACING,
  TapTarget,
  useLabelVisibility,
  useWindowLayout,
  type IconComponent,
} from '@/design-system';
import { SOUND_FILTERS, type SoundFilter } from '@/domain/records';

const FILTER_ICONS: Record<SoundFilter, IconComponent> = {
  none: FaceSlightlySmiling,
  pitchUp: Rat,
  pitchDown: Turtle,
  ring: Bot,
};

/** The default stroke would close up the details of the animals. */
const ICON_STROKE_WIDTH = 2;

type Props = { selectedFilter: SoundFilter; onSelect: (filter: SoundFilter) => void };

/** One row of tiles, or two in the side panel. */
export function FilterPicker({ selectedFilter, onSelect }: Props) {
  const { t } = useTranslation('recorder');
  const { sizes, isLandscape } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  const iconSize = sizes.control - (hasLabels ? SPACING.md : SPACING.xs);
  const rowTileStyle = { flex: 1, minHeight: sizes.mainAction + sizes.gutter };

  return (
    <View
      role="radiogroup"
      aria-label={t('filterPicker')}
      style={[styles.tiles, isLandscape && styles.grid]}
    >
      {SOUND_FILTERS.map((filter) => (
        <TapTarget
          key={filter}
          role="radio"
          accessibilityLabel={t(`filters.${filter}`)}
          isChecked={filter === selectedFilter}
          isSilent
          onPress={() => onSelect(filter)}
          style={[
            styles.tile,
            isLandscape ? styles.gridTile : rowTileStyle,
            filter === selectedFilter && styles.selectedTile,
          ]}
        >
          <Icon
            icon={FILTER_ICONS[filter]}
            size={isLandscape ? sizes.largeControl : iconSize}
            strokeWidth={ICON_STROKE_WIDTH}
          />
          {hasLabels && (
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {t(`filters.${filter}`)}
            </AppText>
          )}
        </TapTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  grid: { flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: CHILD_COLORS.background,
    borderRadius: RADII.tile,
    backgroundColor: CHILD_COLORS.background,
  },
  gridTile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.xs, paddingVertical: SPACING.xl },
  selectedTile: { borderColor: CHILD_COLORS.text, backgroundColor: CHILD_COLORS.selected },
});
