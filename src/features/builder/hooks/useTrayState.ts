import { useState } from 'react';

import { useWindowLayout } from '@/design-system';
import { MATCHING_SLOTS, PART_SLOTS, type PartSlot, type PlacementSlot } from '@/domain/slots';

export type TrayState = ReturnType<typeof useTrayState>;

/** The open tab, and whether the color schemes replace the tray on a phone. */
export function useTrayState(initialSlot: PartSlot) {
  const { isTablet } = useWindowLayout();
  const [slot, setSlot] = useState(initialSlot);
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);

  function openTab(partSlot: PartSlot) {
    setSlot(partSlot);
    setIsPaletteOpen(false);
  }

  function openTabForSocket(socketSlot: PlacementSlot) {
    openTab(PART_SLOTS.find((partSlot) => MATCHING_SLOTS[partSlot].includes(socketSlot)) ?? slot);
  }

  const togglePalette = () => setIsPaletteOpen((isOpen) => !isOpen);

  return {
    slot,
    isPaletteOpen: isPaletteOpen && !isTablet,
    openTab,
    openTabForSocket,
    togglePalette,
  };
}
