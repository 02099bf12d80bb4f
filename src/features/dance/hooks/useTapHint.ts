import { useEffect, useState } from 'react';

export const HINT_DELAY_MS = 8000;
export const HINT_DURATION_MS = 4000;

/** Shows the hint once, unless `dismissHint` is called first. */
export function useTapHint() {
  const [phase, setPhase] = useState<'pending' | 'visible' | 'dismissed'>('pending');

  useEffect(() => {
    if (phase === 'dismissed') {
      return;
    }
    const timeoutId =
      phase === 'pending'
        ? setTimeout(() => setPhase('visible'), HINT_DELAY_MS)
        : setTimeout(() => setPhase('dismissed'), HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  return { isHintVisible: phase === 'visible', dismissHint: () => setPhase('dismissed') };
}
