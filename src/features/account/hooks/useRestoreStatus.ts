import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useProfiles, useSyncState } from '@/state/hooks';
import type { SyncState } from '@/state/sync/syncStore';

export type RestoreStatus = 'restoring' | 'restored' | 'nothingFound' | 'failed';

function getRestoreStatus(sync: SyncState, hasProfiles: boolean): RestoreStatus {
  if (sync.isRunning) {
    return 'restoring';
  }
  if (sync.failure !== null) {
    return 'failed';
  }
  if (hasProfiles) {
    return 'restored';
  }
  return sync.isOnline ? 'nothingFound' : 'failed';
}

/** A restore is an ordinary run on a device that has no profiles. */
export function useRestoreStatus() {
  const syncState = useSyncState();
  const status = getRestoreStatus(syncState, useProfiles().length > 0);
  return { status, failureMessage: useFailureMessage(syncState.failure ?? 'network') };
}
