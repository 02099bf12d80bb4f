import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttentionRings, CHILD_COLORS, RADII, SPACING, TapTarget } from '@/design-system';
import { COLOR_SCHEME_IDS } from '@/domain/colorSchemes';
import { PART_SLOTS, type PartSlot } from '@/domain/slots';

import type { TrayLayout } from '../trayLayout';
import { SlotPictogram } from './SlotPictogram';

const GRAY_COLOR_SCHEME = COLOR_SCHEME_IDS.indexOf('moonRock');

type Props = {
  tray: TrayLayout;
  activeSlot: PartSlot;
  /** Surrounded by `AttentionRings`. */
  highlightedSlot?: PartSlot;
  colorScheme: number;
  onSelect: (slot: PartSlot) => void;
};

export function SlotTabs({ tray, activeSlot, highlightedSlot, colorScheme, onSelect }: Props) {
  const { t } = useTranslation('builder');
  const { isVertical, tabThickness, padding } = tray;
  const listStyle = isVertical
    ? { width: tabThickness, paddingVertical: padding }
    : [styles.row, { height: tabThickness, paddingHorizontal: padding }];

  return (
    <View role="tablist" style={listStyle}>
      {PART_SLOTS.map((slot) => (
        <View key={slot} style={styles.cell}>
          {slot === highlightedSlot && <AttentionRings borderRadius={RADII.chip} />}
          <TapTarget
            role="tab"
            accessibilityLabel={t(`tabs.${slot}`)}
            isSelected={slot === activeSlot}
            onPress={() => onSelect(slot)}
            style={[styles.tab, slot === activeSlot && styles.activeTab]}
          >
            <SlotPictogram
              slot={slot}
              colorScheme={slot === activeSlot ? colorScheme : GRAY_COLOR_SCHEME}
              size={tabThickness - (isVertical ? SPACING.lg : SPACING.sm)}
            />
          </TapTarget>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.chip },
  activeTab: { backgroundColor: CHILD_COLORS.selected },
});
