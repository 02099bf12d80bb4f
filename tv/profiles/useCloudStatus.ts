import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useCloudState, useSyncState } from '@/state/hooks';

export function useCloudStatus() {
  const { isOnline, failure } = useSyncState();
  const { lastSyncedAt } = useCloudState();
  const failureMessage = useFailureMessage(isOnline ? failure : 'network');

  return {
    failureMessage,
    /** True until the first run has an outcome, so that a poll never replaces a message. */
    isLoading: lastSyncedAt === null && failureMessage === undefined,
  };
}
