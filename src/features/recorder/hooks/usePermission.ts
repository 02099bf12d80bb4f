import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useParentApproval } from '@/components/parent-gate/useParentApproval';
import type { MicrophonePermission } from '@/services/audio/Microphone';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/state/StoresProvider';

function handlePermissionError(error: unknown): MicrophonePermission {
  console.warn('A microphone permission call failed', error);
  return 'denied';
}

/** `permission` is null until the first query has resolved. */
export function usePermission() {
  const { microphone } = useServices();
  const { flushWrites } = useStores();
  const requestParentApproval = useParentApproval();
  const [permission, setPermission] = useState<MicrophonePermission | null>(null);

  const applyResponse = useCallback((response: Promise<MicrophonePermission>) => {
    void response.catch(handlePermissionError).then(setPermission);
  }, []);

  useEffect(() => {
    applyResponse(microphone.getPermission());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        applyResponse(microphone.getPermission());
      }
    });
    return () => subscription.remove();
  }, [applyResponse, microphone]);

  async function openSettings() {
    // iOS terminates the app when the permission changes, so the draft must be stored first. A
    // failed write shows the app-wide "Couldn't save".
    if ((await requestParentApproval()) && (await flushWrites())) {
      applyResponse(microphone.openSettings().then(() => microphone.getPermission()));
    }
  }

  return {
    permission,
    requestPermission: () => applyResponse(microphone.requestPermission()),
    openSettings: () => void openSettings(),
  };
}
