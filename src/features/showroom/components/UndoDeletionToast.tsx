import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showActionToast } from '@/components/toast/actionToast';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import { useDeletions, useShowroomRobots } from '@/state/hooks';
import { useStores } from '@/state/StoresProvider';

/** Offers to undo the active profile's latest deletion, on any screen, until its robot is purged. */
export function UndoDeletionToast() {
  const { t } = useTranslation('showroom');
  const { robots } = useStores();
  const robotId = useDeletions().at(-1)?.robotId;
  const name = useShowroomRobots().find((robot) => robot.id === robotId)?.name;
  useSpokenPrompt(robotId ? t('undo.prompt') : null, robotId);

  useEffect(() => {
    if (robotId === undefined) {
      return;
    }
    return showActionToast({
      icon: Trash2,
      tone: 'primary',
      message: t('undo.message', { name }),
      action: { icon: Undo2, label: t('undo.action'), onPress: () => robots.undoDeletion(robotId) },
    });
  }, [name, robotId, robots, t]);

  return null;
}
