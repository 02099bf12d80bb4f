import Trash2 from 'lucide-react-native/icons/trash-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomPanel,
  CHILD_COLORS,
  IconButton,
  MAX_CONTENT_WIDTH,
  PressGuardContext,
  ScreenHeader,
  ScreenLayout,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';
import { useStageBounds } from '@/hooks/useStageBounds';
import type { ScreenProps } from '@/navigation/routes';

import { KeepRecordingDialog } from '../components/KeepRecordingDialog';
import { RecorderCanvas } from '../components/RecorderCanvas';
import { RecorderControls } from '../components/RecorderControls';
import { StatusCallout } from '../components/StatusCallout';
import { useRecorder } from '../hooks/useRecorder';

export function RecorderScreen(screenProps: ScreenProps<'Recorder'>) {
  const { t } = useTranslation(['recorder', 'common']);
  const { sizes } = useWindowLayout();
  const { stageBounds, onStageLayout } = useStageBounds();
  const recorder = useRecorder(screenProps);
  const { status, design, currentVoice, dialogName, setDialogName } = recorder;
  const closeDialog = () => setDialogName(null);
  const canPressScreen = use(PressGuardContext);
  const canPressControls = () => canPressScreen() && recorder.capture.canPress();
  // Every status reserves the same heights, so that the robot stays where it is.
  const calloutStyle = { minHeight: sizes.control + SPACING.lg };
  const controlsStyle = { gap: sizes.gutter, minHeight: 2 * (sizes.mainAction + sizes.gutter) };

  const background = (
    <View style={styles.background}>
      {stageBounds && status && (
        <RecorderCanvas
          design={design}
          status={status}
          meter={recorder.meter}
          isVoicePlaying={currentVoice.isPlaying}
          stageBounds={stageBounds}
        />
      )}
    </View>
  );

  const panel = (
    <BottomPanel contentStyle={styles.panelContent}>
      <View style={[styles.controls, controlsStyle]}>
        <PressGuardContext value={canPressControls}>
          <RecorderControls recorder={recorder} />
        </PressGuardContext>
      </View>
    </BottomPanel>
  );

  const overlay = dialogName && (
    <KeepRecordingDialog
      name={dialogName}
      design={design}
      onKeep={dialogName === 'leave' ? recorder.keepRecording : closeDialog}
      onDiscard={dialogName === 'leave' ? recorder.closeScreen : recorder.restoreDefaultVoice}
      onClose={closeDialog}
    />
  );

  const currentVoiceButtons = status !== 'recording' && status !== 'review' && (
    <>
      {design.soundId !== null && (
        <IconButton
          icon={Trash2}
          accessibilityLabel={t('useDefaultSound')}
          onPress={() => setDialogName('reset')}
        />
      )}
      <IconButton
        icon={Volume2}
        accessibilityLabel={t('playCurrentSound')}
        isSilent
        onPress={recorder.playSound}
      />
    </>
  );

  return (
    <ScreenLayout testID="RecorderScreen" background={background} panel={panel} overlay={overlay}>
      <ScreenHeader
        back={{ label: t('common:back'), onPress: recorder.goBack }}
        trailing={currentVoiceButtons}
      />
      <View style={[styles.callout, calloutStyle]}>
        {/* The "Couldn't save" toast takes this position. */}
        {status && !recorder.review.hasFailure && <StatusCallout status={status} />}
      </View>
      <View testID="recorder-stage" onLayout={onStageLayout} style={styles.stage}>
        {status !== 'recording' && (
          <TapTarget
            accessibilityLabel={t('robot')}
            isSilent
            pressedScale={1}
            onPress={recorder.playSound}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: CHILD_COLORS.successSoft },
  callout: { justifyContent: 'flex-end' },
  stage: { flex: 1 },
  panelContent: { alignItems: 'center', justifyContent: 'center' },
  controls: { justifyContent: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
