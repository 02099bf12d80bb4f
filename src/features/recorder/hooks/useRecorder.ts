import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRobotVoice } from '@/hooks/useRobotVoice';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import type { ScreenProps } from '@/navigation/routes';
import { useDraftDesign } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { getRecorderStatus } from '../recorderStatus';
import { useCapture } from './useCapture';
import { useCurrentVoice } from './useCurrentVoice';
import { useMeter } from './useMeter';
import { usePermission } from './usePermission';
import { useReview } from './useReview';

export type DialogName = 'leave' | 'reset';
export type Recorder = ReturnType<typeof useRecorder>;

export function useRecorder({ navigation, route }: ScreenProps<'Recorder'>) {
  const { robotId } = route.params;
  const { t } = useTranslation('recorder');
  const { sounds } = useStores();
  const design = useDraftDesign(robotId);
  const voice = useRobotVoice(design);
  const [dialogName, setDialogName] = useState<DialogName | null>(null);

  const { permission, requestPermission, openSettings } = usePermission();
  const meter = useMeter();
  const capture = useCapture(meter);
  const currentVoice = useCurrentVoice(voice);
  const status = permission && getRecorderStatus(permission, capture.status);

  /** Leaves without asking. A second call, from a double tap, does nothing. */
  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.pop();
    }
  }

  const review = useReview({
    robotId,
    clip: capture.clip,
    defaultVoiceId: voice.defaultVoiceId,
    meter,
    onSaved: closeScreen,
  });

  // Android's back button dispatches GO_BACK, and `closeScreen` dispatches POP.
  usePreventRemove(status === 'review', ({ data: { action } }) =>
    action.type === 'GO_BACK' ? setDialogName('leave') : navigation.dispatch(action),
  );

  function getSpokenPrompt() {
    const hasOtherAudio = currentVoice.isPlaying || review.hasFailure || dialogName !== null;
    if (status === null || status === 'recording' || hasOtherAudio) {
      return null;
    }
    return status !== 'review' || review.isAwaitingFirstInput ? t(`prompts.${status}`) : null;
  }
  useSpokenPrompt(getSpokenPrompt());

  return {
    /** Null until the permission is known. */
    status,
    design,
    meter,
    capture,
    review,
    currentVoice,
    dialogName,
    setDialogName,
    canRequestPermission: permission !== 'blocked',
    requestPermission,
    openSettings,
    closeScreen,
    goBack: () => (status === 'review' ? setDialogName('leave') : closeScreen()),
    /** Plays the audio under review, or else the robot's current sound. */
    playSound: () =>
      status === 'review' ? review.playWithFilter(review.filter) : currentVoice.playCurrentVoice(),
    keepRecording() {
      setDialogName(null);
      void review.saveRecording();
    },
    restoreDefaultVoice() {
      setDialogName(null);
      currentVoice.playDefaultVoice();
      sounds.removeRecording(robotId);
    },
  };
}
