import { useCloudState, useProfiles, useSyncState } from '@/state/hooks';

type RestoreStatus = 'restoring' | 'restored' | 'nothingFound' | 'failed';

/** A restore is an ordinary run on a device that has no profiles. */
export function useRestoreStatus(): RestoreStatus {
  const { isRunning, isOnline, failure } = useSyncState();
  const { lastSyncedAt } = useCloudState();
  const hasProfiles = useProfiles().length > 0;

  if (isRunning) {
    return 'restoring';
  }
  if (failure !== null || lastSyncedAt === null) {
    return 'failed';
  }
  if (hasProfiles) {
    return 'restored';
  }
  return isOnline ? 'nothingFound' : 'failed';
}
