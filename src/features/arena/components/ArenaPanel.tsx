import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, BottomPanel, MAX_CONTENT_WIDTH, SPACING, useWindowLayout } from '@/design-system';
import type { ArenaId, Robot } from '@/domain/records';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

import type { ArenaState } from '../arenaState';
import { ArenaActions } from './ArenaActions';
import { ArenaPicker } from './ArenaPicker';
import { BadgeRow } from './BadgeRow';
import { DistancePill } from './DistancePill';
import { SlideUpView } from './SlideUpView';

/** The pill is centered in a box of this height, which fits it at the largest text size. */
const PILL_BOX_HEIGHT = 88;
/** About the height of the result's rows, so that the panel's top edge starts where it was. */
const RESULT_SLIDE_DISTANCE = 200;

type Props = {
  robot: Robot;
  state: ArenaState;
  onSelectArena: (arenaId: ArenaId) => void;
  onStart: () => void;
  onSwapPart: () => void;
};

/**
 * The picker is at the bottom in every phase, so a second tap on a button that has just
 * disappeared cannot select another arena.
 */
export function ArenaPanel({ robot, state, onSelectArena, ...actionProps }: Props) {
  const { isLandscape, sizes } = useWindowLayout();
  const { arenaId, phase, outcome, earnedBadgeIds, hasReachedFinish } = state;

  const distancePill = outcome && (
    <DistancePill distanceM={outcome.distanceM} hasReachedFinish={hasReachedFinish} />
  );
  const badgeRow = <BadgeRow litBadgeIds={earnedBadgeIds} />;
  const actions = <ArenaActions phase={phase} {...actionProps} />;
  const picker = <ArenaPicker selectedId={arenaId} onSelect={onSelectArena} />;

  if (isLandscape) {
    return (
      <BottomPanel contentStyle={styles.panel}>
        <ScrollView contentContainerStyle={[styles.rows, styles.sideRows]}>
          {distancePill ?? (
            <View style={styles.robotCard}>
              <RobotThumbnail
                parts={robot.parts}
                colorScheme={robot.colorScheme}
                size={sizes.trayTile}
              />
              <AppText variant="heading" numberOfLines={1}>
                {robot.name}
              </AppText>
            </View>
          )}
          {badgeRow}
          <View style={{ minHeight: sizes.mainAction }}>{actions}</View>
        </ScrollView>
        <View style={styles.picker}>{picker}</View>
      </BottomPanel>
    );
  }

  const isResult = phase === 'result';
  return (
    <SlideUpView key={String(isResult)} distance={isResult ? RESULT_SLIDE_DISTANCE : 0}>
      <BottomPanel contentStyle={styles.panel}>
        <View style={styles.pillBox}>{distancePill}</View>
        <View
          style={[
            styles.rows,
            phase === 'ready' && styles.readyRows,
            isResult && styles.resultRows,
          ]}
        >
          {isResult && badgeRow}
          {actions}
        </View>
        <View style={styles.picker}>{picker}</View>
      </BottomPanel>
    </SlideUpView>
  );
}

const styles = StyleSheet.create({
  // The padding is inside the views that clip, so that they do not cut the buttons' shadows.
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 0,
    paddingTop: 0,
    paddingHorizontal: 0,
  },
  rows: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  readyRows: { paddingTop: SPACING.md },
  resultRows: { paddingTop: SPACING.xl },
  sideRows: { flexGrow: 1, justifyContent: 'space-evenly' },
  robotCard: { alignItems: 'center', gap: SPACING.xxs },
  picker: { paddingHorizontal: SPACING.md },
  pillBox: {
    position: 'absolute',
    top: -PILL_BOX_HEIGHT / 2,
    left: 0,
    right: 0,
    height: PILL_BOX_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
