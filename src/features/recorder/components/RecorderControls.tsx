import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, PrimaryButton, SPACING } from '@/design-system';

import type { Recorder } from '../hooks/useRecorder';
import { CaptureButton } from './CaptureButton';
import { FilterPicker } from './FilterPicker';
import { PermissionControls } from './PermissionControls';

type Props = { recorder: Recorder };

/** The content of the panel in each status. */
export function RecorderControls({ recorder }: Props) {
  const { status, capture } = recorder;

  switch (status) {
    case null:
      return null;
    case 'asking':
    case 'denied':
      return (
        <PermissionControls
          status={status}
          canRequestPermission={recorder.canRequestPermission}
          onRequestPermission={recorder.requestPermission}
          onOpenSettings={recorder.openSettings}
        />
      );
    case 'review':
      return <ReviewControls recorder={recorder} />;
    default:
      return (
        <CaptureButton
          isRecording={status === 'recording'}
          onStart={capture.startCapture}
          onStop={capture.stopCapture}
        />
      );
  }
}

function ReviewControls({ recorder: { capture, review, playSound, keepRecording } }: Props) {
  const { t } = useTranslation('recorder');

  return (
    <>
      <FilterPicker selectedFilter={review.filter} onSelect={review.playWithFilter} />
      <View style={styles.actions}>
        <IconButton
          icon={Mic}
          tone="primary"
          size="mainAction"
          accessibilityLabel={t('recordAgain')}
          isSilent
          onPress={capture.startCapture}
        />
        <IconButton
          icon={Play}
          tone="info"
          size="mainAction"
          accessibilityLabel={t('play')}
          isSilent
          onPress={playSound}
        />
        <PrimaryButton
          icon={Check}
          tone="success"
          label={t('keep')}
          isSilent
          onPress={keepRecording}
          style={styles.keepButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  keepButton: { flex: 1 },
});
