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
  const [text, setText] = useState(robot.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const validation = validateRobotName(text);
  useSpokenPrompt(isConfirmingClose ? t('rename.prompt') : null);

  function getErrorMessage(): string | undefined {
    switch (validation.status) {
      case 'valid':
        return undefined;
      case 'empty':
        // Clearing the field is the usual first step of typing a name.
        return hasSubmitted ? t('rename.empty') : undefined;
      case 'tooLong':
        return t('rename.tooLong', { maxLength: validation.maxLength });
      case 'invalidCharacter':
        return t('rename.invalidCharacter', { character: validation.character });
    }
  }

  function submitName() {
    setHasSubmitted(true);
    setIsConfirmingClose(false);
    playEffect(validation.status === 'valid' ? 'saved' : 'refused');
    if (validation.status === 'valid') {
      robots.renameRobot(robot.id, validation.value);
      onClose();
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
