import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ScaleInView } from '@/components/ScaleInView';
import { CHILD_COLORS, RADII, SHADOWS, SPACING, useWindowLayout } from '@/design-system';
import type { BadgeId } from '@/domain/badges';

const RIM_WIDTH = 3;

type Props = { badgeIds: readonly BadgeId[] };

/** The badges of the current run, in a column below the back button. */
export function EarnedBadges({ badgeIds }: Props) {
  const { sizes } = useWindowLayout();

  return (
    <View style={[styles.column, { marginLeft: sizes.gutter }]}>
      {badgeIds.map((badgeId) => (
        <ScaleInView key={badgeId} style={styles.rim}>
          <Badge badgeId={badgeId} size={sizes.control - 2 * RIM_WIDTH} />
        </ScaleInView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start', gap: SPACING.xs, marginTop: SPACING.xs },
  rim: {
    padding: RIM_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
});
