import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Robot } from '@/domain/records';
import { useRobotNameGenerator } from '@/hooks/useRobotNameGenerator';
import { useSaveFailureToast } from '@/hooks/useSaveFailureToast';
import { useSoundEffect } from '@/hooks/useSoundEffect';
import type { FileFailure } from '@/state/actions/commitWithFile';
import { useStores } from '@/state/StoresProvider';

type Callbacks = { onSaved: (copy: Robot) => void; onShowroomFull: () => void };

/** Returns a function that makes at most one copy for each visit, so a double tap makes one. */
export function useRobotDuplication(robotId: string, { onSaved, onShowroomFull }: Callbacks) {
  const { robots } = useStores();
  const generateRobotName = useRobotNameGenerator();
  const playEffect = useSoundEffect();
  const isLocked = useRef(false);
  const [failure, setFailure] = useState<FileFailure | null>(null);

  async function duplicateRobot() {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    const result = await robots.duplicateRobot(robotId, generateRobotName());
    isLocked.current = result.status === 'saved';
    setFailure(result.status === 'failed' ? result : null);
    playEffect(result.status === 'saved' ? 'saved' : 'refused');
    if (result.status === 'saved') {
      onSaved(result.robot);
    } else if (result.status === 'showroomFull') {
      onShowroomFull();
    }
  }

  useSaveFailureToast(failure, duplicateRobot);
  useFocusEffect(
    useCallback(() => {
      isLocked.current = false;
      return () => setFailure(null);
    }, []),
  );

  return duplicateRobot;
}
