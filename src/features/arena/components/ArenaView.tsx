import { StyleSheet, View } from 'react-native';

import {
  CHILD_COLORS,
  MAX_CONTENT_WIDTH,
  RADII,
  ScreenLayout,
  SHADOWS,
  SPACING,
  useWindowLayout,
} from '@/design-system';
import type { RouteParams } from '@/navigation/routes';

import {
  getCountdownNumber,
  getVisibleExplanation,
  getVisibleHintSearch,
  isSearchFinished,
} from '../arenaState';
import { useArenaAnnouncements } from '../hooks/useArenaAnnouncements';
import { useArenaTest, type ArenaTestOptions } from '../hooks/useArenaTest';
import { useStage } from '../hooks/useStage';
import { ArenaActions } from './ArenaActions';
import { ArenaBottomPanel } from './ArenaBottomPanel';
import { ArenaCanvas } from './ArenaCanvas';
import { ArenaHeader } from './ArenaHeader';
import { ArenaPicker } from './ArenaPicker';
import { ArenaSidePanel } from './ArenaSidePanel';
import { Countdown } from './Countdown';
import { EarnedBadges } from './EarnedBadges';
import { ExplanationCard } from './ExplanationCard';
import { ReplayControls } from './ReplayControls';

/** In a shorter portrait window, the explanation above the scene picker would hide the robot. */
const MIN_FULL_PANEL_WINDOW_HEIGHT = 1000;

type Props = ArenaTestOptions & {
  onBack: () => void;
  onSwapPart: (params: RouteParams['Builder']) => void;
  onOpenFreePlay: () => void;
};

export function ArenaView({ onBack, onSwapPart, onOpenFreePlay, ...options }: Props) {
  const { height, isLandscape } = useWindowLayout();
  const { stage, handleStageLayout } = useStage();
  const test = useArenaTest(options);
  const { state, design } = test;
  useArenaAnnouncements(state, design.parts);
  const countdownNumber = getCountdownNumber(state);
  const explanation = getVisibleExplanation(state);
  const hintSearch = getVisibleHintSearch(state);
  const isCompact = !isLandscape && height < MIN_FULL_PANEL_WINDOW_HEIGHT;
  const hasPickerButton = isCompact && explanation !== null && state.replay === null;

  function openBuilder() {
    const hintedPlacement = hintSearch?.status === 'found' ? hintSearch.hint.change : undefined;
    const traySlot = explanation?.part.slot;
    onSwapPart({ robotId: design.id, arenaId: state.arenaId, traySlot, hintedPlacement });
  }

  const explanationCard = explanation && (
    <ExplanationCard
      design={design}
      explanation={explanation}
      hintSearch={hintSearch}
      onRequestHint={test.requestHint}
      onSwapPart={openBuilder}
    />
  );
  const replayControls = state.replay && state.recording && (
    <ReplayControls
      run={state.recording.run}
      replay={state.replay}
      timeS={test.replayTimeS}
      onPlay={test.playReplay}
      onPause={test.pauseReplay}
      onClose={test.closeReplay}
    />
  );
  const actions = (
    <ArenaActions
      phase={state.phase}
      isSwapHighlighted={isSearchFinished(hintSearch)}
      onStart={test.startTest}
      onSwapPart={openBuilder}
    />
  );
  const picker = (
    <ArenaPicker
      selectedId={state.arenaId}
      onSelect={test.selectArena}
      onOpenFreePlay={onOpenFreePlay}
    />
  );
  const panel = isLandscape ? (
    <ArenaSidePanel robot={options.robot} state={state} actions={actions} picker={picker} />
  ) : (
    <ArenaBottomPanel state={state} replayControls={replayControls}>
      {!(hasPickerButton && state.isPickerRequested) && explanationCard}
      {actions}
      {(!hasPickerButton || state.isPickerRequested) && picker}
    </ArenaBottomPanel>
  );

  return (
    <ScreenLayout
      testID="ArenaScreen"
      background={
        <ArenaCanvas
          scene={test.scene}
          playback={test.playback}
          timeS={test.timeS}
          stage={stage}
          hasForceOverlay={state.replay !== null}
        />
      }
      panel={panel}
    >
      <ArenaHeader test={test} hasPickerButton={hasPickerButton} onBack={onBack} />
      <View
        testID="arena-stage"
        style={[styles.stage, state.replay && styles.replayStage]}
        onLayout={handleStageLayout}
      >
        {countdownNumber !== null && <Countdown value={countdownNumber} />}
        {state.phase === 'run' && !isLandscape && <EarnedBadges badgeIds={state.earnedBadgeIds} />}
      </View>
      {isLandscape && (replayControls ?? explanationCard) && (
        <View style={styles.floatingCard}>{replayControls ?? explanationCard}</View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // Raises the ground, so that the arrows below it are not covered.
  replayStage: { marginBottom: SPACING.lg },
  floatingCard: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginBottom: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
});
