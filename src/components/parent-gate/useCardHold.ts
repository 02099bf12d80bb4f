import { useEffect, useEffectEvent, useState } from 'react';

import { GATE_HOLD_DURATION_MS } from '@/domain/gateChallenge';
import { useServices } from '@/services/ServicesContext';

/**
 * Times the hold of the card touched last, so several fingers still give one answer. It uses a
 * timer, because Reduce Motion can complete an animation at once.
 */
export function useCardHold(onComplete: (cardIndex: number) => void) {
  const { haptics } = useServices();
  const [heldIndex, setHeldIndex] = useState<number | null>(null);
  const completeHold = useEffectEvent(onComplete);

  useEffect(() => {
    if (heldIndex === null) {
      return;
    }
    const timeoutId = setTimeout(() => completeHold(heldIndex), GATE_HOLD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [heldIndex]);

  const startHold = (cardIndex: number) => {
    haptics.playPattern('press');
    setHeldIndex(cardIndex);
  };

  const endHold = (cardIndex: number) => {
    setHeldIndex((currentIndex) => (currentIndex === cardIndex ? null : currentIndex));
  };

  return { heldIndex, startHold, endHold };
}
