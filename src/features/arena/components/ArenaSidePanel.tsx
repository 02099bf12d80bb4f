import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, BottomPanel, SPACING, useWindowLayout } from '@/design-system';
import type { Robot } from '@/domain/records';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

import type { ArenaState } from '../arenaState';
import { BadgeRow } from './BadgeRow';
import { DistancePill } from './DistancePill';

type Props = { robot: Robot; state: ArenaState; actions: ReactNode; picker: ReactNode };

/** The panel in landscape. It shows the badges in every phase. */
export function ArenaSidePanel({ robot, state, actions, picker }: Props) {
  const { sizes } = useWindowLayout();
  const { parts, colorScheme, name } = robot;

  return (
    <BottomPanel contentStyle={styles.content}>
      <ScrollView contentContainerStyle={styles.rows}>
        {state.phase === 'result' ? (
          <DistancePill state={state} />
        ) : (
          <View style={styles.robotCard}>
            <RobotThumbnail parts={parts} colorScheme={colorScheme} size={sizes.trayTile} />
            <AppText variant="heading" numberOfLines={1}>
              {name}
            </AppText>
          </View>
        )}
        <BadgeRow litBadgeIds={state.earnedBadgeIds} />
        {actions}
      </ScrollView>
      <View style={styles.picker}>{picker}</View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  // The padding is inside the scroll view, so that it does not clip the buttons' shadows.
  content: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  rows: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  robotCard: { alignItems: 'center', gap: SPACING.xxs },
  picker: { paddingHorizontal: SPACING.md },
});
