import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton, SPACING, useAndroidBackButton } from '@/design-system';
import { getItem } from '@/domain/arrays';
import { truncateDistanceM } from '@/domain/truncateDistanceM';
import { STEPS_PER_SECOND } from '@/physics';
import type { ArenaRun } from '@/simulation/runArenaTest';

import type { ReplayState } from '../arenaState';
import { ForceLegend } from './ForceLegend';
import { ReplayScrubber } from './ReplayScrubber';

type Props = {
  run: ArenaRun;
  replay: ReplayState;
  timeS: SharedValue<number>;
  onPlay: () => void;
  onPause: (timeS: number) => void;
  onClose: () => void;
};

export function ReplayControls({ run, replay, timeS, onPlay, onPause, onClose }: Props) {
  const { t } = useTranslation('arena');
  const isPlaying = replay.status === 'playing';
  useAndroidBackButton(onClose);

  function describeFrame(frameTimeS: number): string {
    const stepIndex = Math.min(Math.round(frameTimeS * STEPS_PER_SECOND), run.samples.length - 1);
    const { torsoX, isTippedOver } = getItem(run.samples, stepIndex);
    const distanceM = truncateDistanceM(Math.max(0, torsoX));
    const position = t('replay.position', { timeS: frameTimeS, distanceM });
    return isTippedOver ? `${position} ${t('summary.tipped')}` : position;
  }

  return (
    <View style={styles.rows}>
      <ForceLegend />
      <View style={styles.transport}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          tone="primary"
          size="mainAction"
          accessibilityLabel={t(isPlaying ? 'replay.pause' : 'replay.play')}
          onPress={isPlaying ? () => onPause(timeS.get()) : onPlay}
        />
        <ReplayScrubber
          timeS={timeS}
          valueText={isPlaying ? t('replay.playing') : describeFrame(replay.timeS)}
          onSeek={onPause}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
  transport: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
