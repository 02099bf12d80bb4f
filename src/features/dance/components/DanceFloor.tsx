import { useKeepAwake } from 'expo-keep-awake';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CloudStatusIcon } from '@/components/CloudStatusIcon';
import {
  BottomPanel,
  HintCallout,
  Icon,
  NIGHT_COLORS,
  RADII,
  ScreenHeader,
  ScreenLayout,
  SHADOWS,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';
import type { Robot } from '@/domain/records';
import { useRobotVoice } from '@/hooks/useRobotVoice';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { useStageBounds } from '@/hooks/useStageBounds';
import { MUSIC_IDS, type MusicId } from '@/services/audio/musicLoops';

import { useDance } from '../hooks/useDance';
import { useTapHint } from '../hooks/useTapHint';
import { DanceCanvas } from './DanceCanvas';
import { MusicPicker } from './MusicPicker';

const SIDE_COLUMN_WIDTH = 180;

type Props = { robot: Robot; onBack: () => void };

export function DanceFloor({ robot, onBack }: Props) {
  const { t } = useTranslation(['dance', 'common']);
  const { isLandscape } = useWindowLayout();
  const { stageBounds, onStageLayout } = useStageBounds();
  const [musicId, setMusicId] = useState<MusicId>(MUSIC_IDS[0]);
  const { timeS, timeline, playSpecialMove } = useDance(musicId, useRobotVoice(robot));
  const { isHintVisible, dismissHint } = useTapHint();
  useSpokenPrompt(isHintVisible ? t('tapHint') : null);
  // Without the option, releasing the lock rejects once Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function handleRobotPress() {
    dismissHint();
    playSpecialMove();
  }

  const musicPicker = <MusicPicker selectedId={musicId} onSelect={setMusicId} />;

  return (
    <ScreenLayout
      testID="DanceScreen"
      theme="night"
      background={
        stageBounds && (
          <DanceCanvas robot={robot} stageBounds={stageBounds} timeline={timeline} timeS={timeS} />
        )
      }
      panel={!isLandscape && <BottomPanel>{musicPicker}</BottomPanel>}
    >
      <ScreenHeader
        back={{ label: t('common:back'), onPress: onBack }}
        leading={<CloudStatusIcon profileId={robot.profileId} />}
      />
      <View
        testID="dance-stage"
        onLayout={onStageLayout}
        style={[styles.stage, isLandscape && styles.landscapeStage]}
      >
        <TapTarget
          accessibilityLabel={t('dancingRobot', { name: robot.name })}
          accessibilityHint={t('dancingRobotHint')}
          isSilent
          pressedScale={1}
          onPress={handleRobotPress}
          style={StyleSheet.absoluteFill}
        />
        {isHintVisible && (
          <HintCallout message={t('tapHint')} pictogram={<Icon icon={Pointer} />} tailEdge="top" />
        )}
      </View>
      {isLandscape && (
        <View style={styles.sideColumn}>
          <View style={styles.sidePanel}>{musicPicker}</View>
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', paddingBottom: SPACING.xs },
  // The left margin keeps the robot in the middle of the window.
  landscapeStage: { marginHorizontal: SIDE_COLUMN_WIDTH },
  sideColumn: {
    position: 'absolute',
    right: 0,
    width: SIDE_COLUMN_WIDTH,
    height: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  sidePanel: {
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: NIGHT_COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
});
