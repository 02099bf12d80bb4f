import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, BottomPanel, SPACING, useWindowLayout } from '@/design-system';
import type { ArenaId, Robot } from '@/domain/records';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

import type { ArenaState } from '../arenaState';
import { ArenaActions } from './ArenaActions';
import { ArenaPicker } from './ArenaPicker';
import { BadgeRow } from './BadgeRow';
import { DistancePill } from './DistancePill';
import { SlideUpView } from './SlideUpView';

/** Fits the labels of the picker's six tiles on a tablet. */
const MAX_PANEL_WIDTH = 740;
/** The pill is centered in a box of this height, which fits it at the largest text size. */
const PILL_BOX_HEIGHT = 88;
/** About the height of the result's rows, so that the panel's top edge starts where it was. */
const RESULT_SLIDE_DISTANCE = 200;

type Props = {
  robot: Robot;
  state: ArenaState;
  /** These two are shown only in portrait. */
  explanationCard: ReactNode;
  replayControls: ReactNode;
  /** Shows either the explanation or the picker, according to `state.isPickerRequested`. */
  isCompact: boolean;
  isSwapHighlighted: boolean;
  onSelectArena: (arenaId: ArenaId) => void;
  onOpenFreePlay: () => void;
  onStart: () => void;
  onSwapPart: () => void;
};

/**
 * The picker is at the bottom in every phase, so a second tap on a button that has just
 * disappeared cannot select another arena. A compact panel, which hides it, slides it back in.
 */
export function ArenaPanel({
  robot,
  state,
  explanationCard,
  replayControls,
  isCompact,
  onSelectArena,
  onOpenFreePlay,
  ...actionProps
}: Props) {
  const { isLandscape, sizes } = useWindowLayout();
  const { arenaId, phase, outcome, earnedBadgeIds, hasReachedFinish } = state;

  const distancePill = outcome && (
    <DistancePill
      distanceM={outcome.distanceM}
      previousDistanceM={state.recording?.previousDistanceM ?? null}
      hasReachedFinish={hasReachedFinish}
    />
  );
  const badgeRow = <BadgeRow litBadgeIds={earnedBadgeIds} />;
  const actions = <ArenaActions phase={phase} {...actionProps} />;
  const picker = (
    <ArenaPicker selectedId={arenaId} onSelect={onSelectArena} onOpenFreePlay={onOpenFreePlay} />
  );

  if (isLandscape) {
    return (
      <BottomPanel contentStyle={[styles.content, styles.unpadded]}>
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
          {actions}
        </ScrollView>
        <View style={styles.picker}>{picker}</View>
      </BottomPanel>
    );
  }

  if (replayControls) {
    return <BottomPanel contentStyle={styles.content}>{replayControls}</BottomPanel>;
  }

  const isResult = phase === 'result';
  const hasPicker = !isCompact || !explanationCard || state.isPickerRequested;
  return (
    <SlideUpView
      key={String(isResult)}
      distance={isResult || isCompact ? RESULT_SLIDE_DISTANCE : 0}
    >
      <BottomPanel contentStyle={[styles.content, styles.unpadded]}>
        <View style={styles.pillBox}>{distancePill}</View>
        <View
          style={[
            styles.rows,
            phase === 'ready' && styles.readyRows,
            isResult && styles.resultRows,
            !hasPicker && styles.lastRows,
          ]}
        >
          {isResult && badgeRow}
          {(!isCompact || !hasPicker) && explanationCard}
          {actions}
        </View>
        {hasPicker && <View style={styles.picker}>{picker}</View>}
      </BottomPanel>
    </SlideUpView>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_PANEL_WIDTH },
  // The padding is inside the views that clip, so that they do not cut the buttons' shadows.
  unpadded: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  rows: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  // `zIndex` keeps the tutorial's pointer above the picker.
  readyRows: { paddingTop: SPACING.md, zIndex: 1 },
  lastRows: { paddingBottom: 0 },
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
