import { findPlacement } from '@/domain/placementEdits';
import { COMPLETING_SLOTS } from '@/domain/robotRules';
import type { PartPlacement, PartSlot, PlacementSlot } from '@/domain/slots';

export type SaveRefusal = {
  reason: 'needsTorso' | 'needsSecondPart';
  pulsingSlots: readonly PlacementSlot[];
  /** The tab that offers a missing part. */
  traySlot: PartSlot;
};

/** Explains why `parts` cannot be saved. Each call returns a new object, so the prompt repeats. */
export function createSaveRefusal(parts: readonly PartPlacement[]): SaveRefusal {
  return findPlacement(parts, 'torso')
    ? { reason: 'needsSecondPart', pulsingSlots: ['torso', ...COMPLETING_SLOTS], traySlot: 'legs' }
    : { reason: 'needsTorso', pulsingSlots: ['torso'], traySlot: 'torso' };
}
