import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import { CHILD_COLORS, Icon, RADII, useWindowLayout } from '@/design-system';
import { UNDO_DURATION_MS } from '@/domain/robotRules';
import type { Timestamp } from '@/domain/timestamps';

import { CountdownRing } from '../CountdownRing';

type Props = { purgeAt: Timestamp };

/** The time until a deleted robot releases its slot. */
export function FreeSlotCountdown({ purgeAt }: Props) {
  const { sizes } = useWindowLayout();
  const diameter = 2 * sizes.largeControl;

  return (
    <View style={[styles.dial, { width: diameter, height: diameter }]}>
      <CountdownRing
        durationMs={UNDO_DURATION_MS}
        deadline={purgeAt}
        color={CHILD_COLORS.primary}
        trackColor={CHILD_COLORS.surfaceMuted}
      />
      <Icon icon={Hourglass} size={sizes.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
  },
});
