import { getItem } from './arrays';
import { listPartsForSlot } from './partCatalog';
import { MATCHING_SLOTS, PART_SLOTS, type PartPlacement, type PlacementSlot } from './slots';

const FILL_PROBABILITIES: Record<PlacementSlot, number> = {
  head: 1,
  torso: 1,
  legs: 1,
  armL: 0.95,
  armR: 0.95,
  back: 0.6,
  extra1: 0.6,
  extra2: 0.25,
};

/** Returns a build that can be saved. `nextRandom` returns a uniform value in [0, 1). */
export function generateRandomParts(nextRandom: () => number): PartPlacement[] {
  return PART_SLOTS.flatMap((partSlot) => {
    const candidates = listPartsForSlot(partSlot);
    return MATCHING_SLOTS[partSlot]
      .filter((slot) => nextRandom() < FILL_PROBABILITIES[slot])
      .map((slot) => ({
        partId: getItem(candidates, Math.floor(nextRandom() * candidates.length)).id,
        slot,
        flipped: false,
      }));
  });
}
