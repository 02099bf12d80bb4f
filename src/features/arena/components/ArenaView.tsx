import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader, ScreenLayout, useWindowLayout } from '@/design-system';
import type { ArenaId, Robot } from '@/domain/records';

import { getCountdownNumber } from '../arenaState';
import { useArenaAnnouncements } from '../hooks/useArenaAnnouncements';
import { useArenaTest } from '../hooks/useArenaTest';
import { useStage } from '../hooks/useStage';
import { ArenaCanvas } from './ArenaCanvas';
import { ArenaPanel } from './ArenaPanel';
import { Countdown } from './Countdown';
import { EarnedBadges } from './EarnedBadges';
import { FinishBanner } from './FinishBanner';
import { ProgressTrack } from './ProgressTrack';

type Props = {
  robot: Robot;
  initialArenaId: ArenaId;
  shouldStart: boolean;
  onBack: () => void;
  onSwapPart: (arenaId: ArenaId) => void;
};

export function ArenaView({ robot, initialArenaId, shouldStart, onBack, onSwapPart }: Props) {
  const { t } = useTranslation();
  const { isLandscape, sizes } = useWindowLayout();
  const { stage, onStageLayout } = useStage();
  const { state, scene, timeS, playback, progress, startTest, selectArena } = useArenaTest(
    robot,
    initialArenaId,
    shouldStart,
  );
  useArenaAnnouncements(state);
  const countdownNumber = getCountdownNumber(state);
  const isCelebrating = state.phase === 'result' && state.hasReachedFinish;

  return (
    <ScreenLayout
      testID="ArenaScreen"
      background={<ArenaCanvas scene={scene} playback={playback} timeS={timeS} stage={stage} />}
      panel={
        <ArenaPanel
          robot={robot}
          state={state}
          onSelectArena={selectArena}
          onStart={startTest}
          onSwapPart={() => onSwapPart(state.arenaId)}
        />
      }
    >
      <ScreenHeader
        back={{ label: t('back'), onPress: onBack }}
        // Balances the back button, so that the banner is centered.
        trailing={isCelebrating && <View style={{ width: sizes.control }} />}
      >
        {isCelebrating ? (
          <FinishBanner />
        ) : (
          <ProgressTrack
            robot={robot}
            progress={progress}
            hasReachedFinish={state.hasReachedFinish}
          />
        )}
      </ScreenHeader>
      <View testID="arena-stage" style={styles.stage} onLayout={onStageLayout}>
        {countdownNumber !== null && <Countdown value={countdownNumber} />}
        {state.phase === 'run' && !isLandscape && <EarnedBadges badgeIds={state.earnedBadgeIds} />}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
