import { useSyncExternalStore } from 'react';

import { getLockRemainingMs } from '@/domain/gateLock';
import { getCurrentTimestamp } from '@/domain/timestamps';
import { useGateState } from '@/state/hooks';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the seconds until the gate unlocks, rounded up, or 0 while it is unlocked. */
export function useLockCountdown(): number {
  const gate = useGateState();
  return useSyncExternalStore(subscribeToClock, () =>
    Math.ceil(getLockRemainingMs(gate, getCurrentTimestamp()) / 1000),
  );
}
