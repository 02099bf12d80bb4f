import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomPanel, SPACING } from '@/design-system';

import type { ArenaState } from '../arenaState';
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
  state: ArenaState;
  /** Replaces all other content. */
  replayControls: ReactNode;
  /** The rows below the badges. */
  children: ReactNode;
};

/** The panel in portrait. It grows to show the distance and the badges of a result. */
export function ArenaBottomPanel({ state, replayControls, children }: Props) {
  const isResult = state.phase === 'result';

  if (replayControls) {
    return <BottomPanel contentStyle={styles.content}>{replayControls}</BottomPanel>;
  }
  return (
    <SlideUpView key={String(isResult)} distance={isResult ? RESULT_SLIDE_DISTANCE : 0}>
      <BottomPanel contentStyle={[styles.content, isResult && styles.resultContent]}>
        {isResult && (
          <>
            <View style={styles.pillBox}>
              <DistancePill state={state} />
            </View>
            <BadgeRow litBadgeIds={state.earnedBadgeIds} />
          </>
        )}
        {children}
      </BottomPanel>
    </SlideUpView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    // Leaves 56 points for each of the picker's tiles in a window of 360.
    paddingHorizontal: SPACING.sm,
  },
  resultContent: { paddingTop: SPACING.xl },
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
