import { useCallback } from 'react';
import { useDerivedValue, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '@/design-system';
import type { SlotPosture } from '@/rendering/showroom/drawShowroom';

/** Makes a robot crouch and lift its arms while a finger is on it. */
export function useTouchReaction() {
  const touchedSlot = useSharedValue(0);
  const intensity = useSharedValue(0);

  const slotPosture = useDerivedValue<SlotPosture | null>(() => {
    const level = intensity.get();
    return {
      slot: touchedSlot.get(),
      posture: { crouch: 0.5 * level, leftArmRaise: 0.6 * level, rightArmRaise: 0.6 * level },
    };
  });

  const handleTouchChange = useCallback(
    (slot: number, isTouched: boolean) => {
      touchedSlot.set(slot);
      intensity.set(isTouched ? withSpring(1, SPRINGS.stiff) : withSpring(0, SPRINGS.bouncy));
    },
    [intensity, touchedSlot],
  );

  return { slotPosture, handleTouchChange };
}
