import { COMPLETING_SLOTS } from '@/domain/robotRules';
import type { PartSlot, PlacementSlot } from '@/domain/slots';

export type RefusalReason = 'needsTorso' | 'needsSecondPart' | 'showroomFull';

/** Each refused save creates a new object, so that its prompt repeats. */
export type SaveRefusal = { reason: RefusalReason };

type RefusalHint = { pulsingSlots: readonly PlacementSlot[]; traySlot: PartSlot | null };

export const REFUSAL_HINTS: Record<RefusalReason, RefusalHint> = {
  needsTorso: { pulsingSlots: ['torso'], traySlot: 'torso' },
  needsSecondPart: { pulsingSlots: ['torso', ...COMPLETING_SLOTS], traySlot: 'legs' },
  showroomFull: { pulsingSlots: [], traySlot: null },
};
