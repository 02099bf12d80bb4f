import Feather from 'lucide-react-native/icons/feather';
import Footprints from 'lucide-react-native/icons/footprints';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import {
  AppText,
  CHILD_COLORS,
  Icon,
  RADII,
  SPACING,
  useLabelVisibility,
  useWindowLayout,
  type IconComponent,
} from '@/design-system';

import { FORCE_TYPES, type ForceType } from '../playback/forceTracks';
import { CENTER_MARKER_PATH, CENTER_MARKER_RADIUS_CM, FORCE_COLORS } from '../scene/forceOverlay';

/** Weight and lift have the icons of `ThrustToWeightIndicator`. `angleDeg` is the usual direction. */
const FORCE_SYMBOLS: Record<ForceType, { icon: IconComponent; angleDeg: number }> = {
  weight: { icon: Weight, angleDeg: 90 },
  lift: { icon: Feather, angleDeg: -90 },
  wind: { icon: Wind, angleDeg: 0 },
  ground: { icon: Footprints, angleDeg: -90 },
};

const VIEW_BOX = '-10 -10 20 20';
const ARROW_PATH = 'M9 0L1 6.4V2.6H-8.6V-2.6H1V-6.4Z';
const OUTLINE_PROPS = {
  stroke: CHILD_COLORS.text,
  strokeWidth: 1.5,
  strokeLinejoin: 'round',
} as const;

type EntryProps = { entryId: ForceType | 'centerOfMass'; children: ReactNode };

function LegendEntry({ entryId, children }: EntryProps) {
  const { t } = useTranslation('arena');
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t(`replay.legend.${entryId}.description`)}
      style={styles.entry}
    >
      <View style={[styles.picture, { height: sizes.control - SPACING.sm }]}>{children}</View>
      {hasLabels && (
        <AppText variant="caption" color="textSubtle" numberOfLines={1} adjustsFontSizeToFit>
          {t(`replay.legend.${entryId}.name`)}
        </AppText>
      )}
    </View>
  );
}

export function ForceLegend() {
  const size = useWindowLayout().sizes.icon;

  return (
    <View style={styles.row}>
      <LegendEntry entryId="centerOfMass">
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle r={CENTER_MARKER_RADIUS_CM} fill={CHILD_COLORS.surface} {...OUTLINE_PROPS} />
          <Path d={CENTER_MARKER_PATH} fill={CHILD_COLORS.text} />
        </Svg>
      </LegendEntry>
      {FORCE_TYPES.map((forceType) => (
        <LegendEntry key={forceType} entryId={forceType}>
          <Icon icon={FORCE_SYMBOLS[forceType].icon} size={size - SPACING.xxs} />
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <Path
              d={ARROW_PATH}
              transform={`rotate(${FORCE_SYMBOLS[forceType].angleDeg})`}
              fill={FORCE_COLORS[forceType]}
              {...OUTLINE_PROPS}
            />
          </Svg>
        </LegendEntry>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xxs },
  entry: { flex: 1, alignItems: 'center', gap: 2 },
  picture: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.group,
    backgroundColor: CHILD_COLORS.background,
  },
});
