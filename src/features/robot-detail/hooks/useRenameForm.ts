import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Robot } from '@/domain/records';
import { validateRobotName } from '@/domain/typedText';
import { useRobotNameGenerator } from '@/hooks/useRobotNameGenerator';
import { useSoundEffect } from '@/hooks/useSoundEffect';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { useStores } from '@/state/StoresProvider';

export function useRenameForm(robot: Robot, onClose: () => void) {
  const { t } = useTranslation('robotDetail');
  const { robots } = useStores();
  const generateRobotName = useRobotNameGenerator();
  const playEffect = useSoundEffect();
  // Null until an edit, so that an untouched field follows a rename on another device.
  const [editedText, setText] = useState<string | null>(null);
  const [refusalCount, setRefusalCount] = useState(0);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const text = editedText ?? robot.name;
  const validation = validateRobotName(text);
  useSpokenPrompt(t(isConfirmingClose ? 'rename.prompt' : 'rename.randomPrompt'), refusalCount);

  function getErrorMessage(): string | undefined {
    switch (validation.status) {
      case 'valid':
        return undefined;
      case 'empty':
        // Clearing the field is the usual first step of typing a name.
        return refusalCount > 0 ? t('rename.empty') : undefined;
      case 'tooLong':
        return t('rename.tooLong', { maxLength: validation.maxLength });
      case 'invalidCharacter':
        return t('rename.invalidCharacter', { character: validation.character });
    }
  }

  function submitName() {
    setIsConfirmingClose(false);
    if (validation.status === 'valid') {
      playEffect('saved');
      robots.renameRobot(robot.id, validation.value);
      onClose();
    } else {
      playEffect('refused');
      setRefusalCount(refusalCount + 1);
    }
  }

  function requestClose() {
    if (text === robot.name || validation.status === 'empty') {
      onClose();
    } else {
      setIsConfirmingClose(true);
    }
  }

  return {
    text,
    errorMessage: getErrorMessage(),
    isConfirmingClose,
    setText,
    randomizeName: () => setText(generateRobotName(text)),
    submitName,
    requestClose,
    resumeEditing: () => setIsConfirmingClose(false),
  };
}
