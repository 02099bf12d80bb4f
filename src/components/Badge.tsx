import Bird from 'lucide-react-native/icons/bird';
import Footprints from 'lucide-react-native/icons/footprints';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CHILD_COLORS, Icon, type IconComponent } from '@/design-system';
import type { BadgeId } from '@/domain/badges';

import { TippedRobotIcon } from './TippedRobotIcon';

export const BADGE_COLORS: Record<BadgeId, string> = {
  walked: CHILD_COLORS.success,
  ran: CHILD_COLORS.selected,
  hopped: '#FFA8CB',
  flew: CHILD_COLORS.info,
  tipped: '#FFB39E',
};

export const BADGE_ICONS: Record<BadgeId, IconComponent> = {
  walked: Footprints,
  ran: Zap,
  hopped: Rabbit,
  flew: Bird,
  tipped: TippedRobotIcon,
};

// Lengths in a view box of 100 units that is centered on the origin.
const VIEW_BOX = '-50 -50 100 100';
const DISC_RADII = { disc: 50, rosette: 42 };
const SCALLOP_COUNT = 12;
const SCALLOP_RADIUS = 11.6;

/** Icon size as a fraction of the badge's diameter. */
const ICON_SCALES = { disc: 0.6, rosette: 0.5 };
const ICON_STROKE_WIDTH = 2.25;

function formatRosettePath(): string {
  const vertices = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index + 0.5)) / SCALLOP_COUNT;
    const coordinates = [Math.cos(angleRad), Math.sin(angleRad)];
    return coordinates.map((value) => (value * DISC_RADII.rosette).toFixed(2)).join(' ');
  });
  return `M${vertices.join(`A${SCALLOP_RADIUS} ${SCALLOP_RADIUS} 0 0 1 `)}Z`;
}

const ROSETTE_PATH = formatRosettePath();

type Props = {
  badgeId: BadgeId;
  /** Diameter in points. */
  size: number;
  isLit?: boolean;
  /** A `rosette` has a scalloped edge while it is lit. Below about 40 points use a `disc`. */
  shape?: 'disc' | 'rosette';
};

export function Badge({ badgeId, size, isLit = true, shape = 'disc' }: Props) {
  const { t } = useTranslation('arena');
  const name = t(`badges.${badgeId}`);
  const fillColor = isLit ? BADGE_COLORS[badgeId] : CHILD_COLORS.surfaceMuted;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={isLit ? name : t('unlitBadge', { name })}
      style={[styles.badge, { width: size, height: size }]}
    >
      <Svg viewBox={VIEW_BOX} width={size} height={size} style={styles.background}>
        {isLit && shape === 'rosette' ? (
          <Path d={ROSETTE_PATH} fill={fillColor} />
        ) : (
          <Circle r={DISC_RADII[shape]} fill={fillColor} />
        )}
      </Svg>
      <Icon
        icon={BADGE_ICONS[badgeId]}
        size={size * ICON_SCALES[shape]}
        color={isLit ? CHILD_COLORS.text : CHILD_COLORS.outline}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  background: { position: 'absolute' },
});
