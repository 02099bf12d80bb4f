import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRobotNameGenerator } from '@/hooks/useRobotNameGenerator';
import type { ScreenProps } from '@/navigation/routes';
import { useHasUnsavedChanges, useIsRobotRemoved, useRobot } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import { createSaveRefusal, type SaveRefusal } from '../saveRefusal';
import { useBuilderFeedback } from './useBuilderFeedback';

/** Save, Back and the keep-or-discard question. */
export function useBuilderExit(
  { navigation, route }: ScreenProps<'Builder'>,
  robotId: string,
  onRefusal: (refusal: SaveRefusal) => void,
) {
  const { drafts } = useStores();
  const savedRobot = useRobot(robotId);
  const generateRobotName = useRobotNameGenerator();
  const playFeedback = useBuilderFeedback();
  const [pendingBackAction, setPendingBackAction] = useState<NavigationAction | null>(null);
  const [isShowroomFullDialogOpen, setIsShowroomFullDialogOpen] = useState(false);
  const isRobotRemoved = useIsRobotRemoved(robotId);

  useEffect(() => {
    // Another device deleted the robot or its profile. This also closes the Recorder.
    if (isRobotRemoved) {
      navigation.popTo('Showroom', {});
    }
  }, [isRobotRemoved, navigation]);

  // Only going back asks. Any other removal, such as the one after a save, loses no draft.
  usePreventRemove(useHasUnsavedChanges(robotId), ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      setPendingBackAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  /** Opens the Detail screen on success. A refusal keeps the draft. */
  function saveDraft() {
    const { status } = drafts.saveDraft(robotId, generateRobotName());
    if (status === 'saved') {
      playFeedback('saved');
      const { arenaId, previousParts } = route.params;
      const testedParts = savedRobot?.lastTest ? savedRobot.parts : previousParts;
      // Without a Detail screen in the stack, `popTo` replaces this screen with one.
      navigation.popTo('RobotDetail', { robotId, arenaId, previousParts: testedParts });
    }
    return status;
  }

  function resumeBackAction() {
    if (pendingBackAction) {
      navigation.dispatch(pendingBackAction);
    }
  }

  function saveRobot() {
    const status = saveDraft();
    if (status === 'incomplete') {
      onRefusal(createSaveRefusal(drafts.getDesign(robotId).parts));
    } else if (status === 'showroomFull') {
      playFeedback('refused');
      setIsShowroomFullDialogOpen(true);
    }
  }

  function keepChanges() {
    if (saveDraft() !== 'saved') {
      resumeBackAction();
    }
  }

  function discardChanges() {
    drafts.discardDraft(robotId);
    playFeedback('remove');
    resumeBackAction();
  }

  function closeDialog() {
    setPendingBackAction(null);
    setIsShowroomFullDialogOpen(false);
  }

  return {
    isUnsavedChangesDialogOpen: pendingBackAction !== null,
    isShowroomFullDialogOpen,
    closeDialog,
    saveRobot,
    keepChanges,
    discardChanges,
  };
}
