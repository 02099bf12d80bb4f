import { useEffect, useState } from 'react';

/** Until then the second tap of a double tap lands on the same tile, not on a control below it. */
const CLOSE_DELAY_MS = 350;

/** The sheet that holds the sticker list in portrait. */
export function useListSheet() {
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');

  useEffect(() => {
    if (phase === 'closing') {
      const timeoutId = setTimeout(() => setPhase('closed'), CLOSE_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [phase]);

  return {
    isOpen: phase !== 'closed',
    openSheet: () => setPhase('open'),
    closeSheet: () => setPhase('closed'),
    closeSheetAfterDelay: () => setPhase(phase === 'closed' ? 'closed' : 'closing'),
  };
}
