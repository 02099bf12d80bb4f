import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { findPlacement } from '@/domain/placementEdits';
import { useRobotNameGenerator } from '@/hooks/useRobotNameGenerator';
import type { ScreenProps } from '@/navigation/routes';
import { useHasUnsavedChanges } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

import type { RefusalReason } from '../saveRefusal';
import { useBuilderFeedback } from './useBuilderFeedback';

/** Save, Back and the keep-or-discard question. */
export function useBuilderExit(
  { navigation, route }: ScreenProps<'Builder'>,
  robotId: string,
  onRefusal: (reason: RefusalReason) => void,
) {
  const { drafts } = useStores();
  const generateRobotName = useRobotNameGenerator();
  const playFeedback = useBuilderFeedback();
  const [pendingBackAction, setPendingBackAction] = useState<NavigationAction | null>(null);

  // Only going back asks. Any other removal, such as the one after a save, loses no draft.
  usePreventRemove(useHasUnsavedChanges(robotId), ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      setPendingBackAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  /** The second tap of a double tap arrives after the screen has left the stack. */
  function requireFocus(runAction: () => void) {
    return () => {
      if (navigation.isFocused()) {
        runAction();
      }
    };
  }

  function saveDraft(handleRefusal: (reason: RefusalReason) => void) {
    const { status } = drafts.saveDraft(robotId, generateRobotName());
    if (status === 'saved') {
      playFeedback('saved');
      // Without a Detail screen in the stack, `popTo` replaces this screen with one.
      navigation.popTo('RobotDetail', { robotId, arenaId: route.params.arenaId });
    } else if (status === 'showroomFull') {
      handleRefusal('showroomFull');
    } else {
      const hasTorso = findPlacement(drafts.getDesign(robotId).parts, 'torso') !== undefined;
      handleRefusal(hasTorso ? 'needsSecondPart' : 'needsTorso');
    }
  }

  function resumeBackAction() {
    if (pendingBackAction) {
      navigation.dispatch(pendingBackAction);
    }
  }

  return {
    isDialogOpen: pendingBackAction !== null,
    closeDialog: () => setPendingBackAction(null),
    goBack: requireFocus(navigation.goBack),
    saveRobot: requireFocus(() => saveDraft(onRefusal)),
    keepChanges: requireFocus(() => saveDraft(resumeBackAction)),
    discardChanges: requireFocus(() => {
      drafts.discardDraft(robotId);
      playFeedback('remove');
      resumeBackAction();
    }),
  };
}
