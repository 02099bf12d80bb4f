import { useSyncState } from '@/state/hooks';

export function useSessionStatus(): 'signedOut' | 'expired' | 'signedIn' {
  const { credentials, failure } = useSyncState();
  if (credentials === null) {
    return 'signedOut';
  }
  return failure === 'unauthorized' ? 'expired' : 'signedIn';
}
