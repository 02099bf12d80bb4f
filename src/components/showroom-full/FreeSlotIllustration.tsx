import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { CHILD_COLORS, Icon, IconBadge, SPACING, useWindowLayout } from '@/design-system';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

const PEDESTAL_ASPECT_RATIO = 100 / 46;
/** Distance from the top of the pedestal's image to the middle of its top face, per unit of width. */
const PEDESTAL_OVERLAP = 0.12;

/** Three steps that free a slot: tap a robot, delete it, build a new one. */
export function FreeSlotIllustration() {
  const { sizes } = useWindowLayout();
  const stepWidth = sizes.mainAction + SPACING.xs;

  return (
    <View style={styles.row}>
      <Pedestal width={stepWidth}>
        <RobotThumbnail parts={SAMPLE_BUILDS.walker} colorScheme={4} size={sizes.trayTile} />
        <View style={styles.pointer}>
          <IconBadge icon={Pointer} tone="selected" diameter={sizes.icon + SPACING.sm} />
        </View>
      </Pedestal>
      <Icon icon={ChevronRight} size={SPACING.lg} color={CHILD_COLORS.textSubtle} />
      <IconBadge icon={Trash2} tone="surface" diameter={sizes.control} />
      <Icon icon={ChevronRight} size={SPACING.lg} color={CHILD_COLORS.textSubtle} />
      <Pedestal width={stepWidth}>
        <View style={[styles.row, { height: sizes.trayTile }]}>
          <IconBadge icon={Plus} tone="primary" diameter={sizes.control} />
        </View>
      </Pedestal>
    </View>
  );
}

function Pedestal({ width, children }: { width: number; children: ReactNode }) {
  return (
    <View style={[styles.pedestal, { width }]}>
      <Svg width={width} height={width / PEDESTAL_ASPECT_RATIO} viewBox="0 0 100 46">
        <Path d="M0 11V35A50 11 0 0 0 100 35V11Z" fill={CHILD_COLORS.border} />
        <Ellipse cx={50} cy={11} rx={50} ry={11} fill={CHILD_COLORS.surface} />
      </Svg>
      <View style={{ marginBottom: -PEDESTAL_OVERLAP * width }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
  // Reversed, so that the content is above the pedestal and also drawn in front of it.
  pedestal: { flexDirection: 'column-reverse', alignItems: 'center' },
  pointer: { position: 'absolute', right: 0, bottom: SPACING.xs },
});
