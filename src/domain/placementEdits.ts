import type { PartDef } from './partDef';
import { findPlacedPart } from './skeleton';
import { MATCHING_SLOTS, type PartPlacement, type PlacementSlot } from './slots';

// An edit touches only the slots that it names, so a placement with an unknown `partId` survives.
// Placements are ordered from the oldest to the newest, which `findTapTarget` relies on.

type Placements = readonly PartPlacement[];

export function findPlacement(parts: Placements, slot: PlacementSlot): PartPlacement | undefined {
  return parts.find((placement) => placement.slot === slot);
}

export function removePart(parts: Placements, slot: PlacementSlot): Placements {
  return parts.filter((placement) => placement.slot !== slot);
}

/** Replaces the placement in `placement.slot`, if there is one. */
export function placePart(parts: Placements, placement: PartPlacement): Placements {
  return [...removePart(parts, placement.slot), placement];
}

/** Empties `fromSlot` and replaces the placement in `toSlot`. */
export function movePart(
  parts: Placements,
  fromSlot: PlacementSlot,
  toSlot: PlacementSlot,
): Placements {
  const placement = findPlacement(parts, fromSlot);
  return placement ? placePart(removePart(parts, fromSlot), { ...placement, slot: toSlot }) : parts;
}

export function flipPart(parts: Placements, slot: PlacementSlot): Placements {
  return parts.map((placement) =>
    placement.slot === slot ? { ...placement, flipped: !placement.flipped } : placement,
  );
}

/**
 * Returns the slot that a tap on `part` fills: the first empty matching slot, then one with an
 * unknown part, then the one with the oldest other part, so that successive taps alternate.
 * Returns undefined when `part` already fills every matching slot.
 */
export function findTapTarget(parts: Placements, part: PartDef): PlacementSlot | undefined {
  const slots = MATCHING_SLOTS[part.slot];
  return (
    slots.find((slot) => !findPlacement(parts, slot)) ??
    slots.find((slot) => !findPlacedPart(parts, slot)) ??
    parts.find(({ slot, partId }) => slots.includes(slot) && partId !== part.id)?.slot
  );
}

/** Returns the placements of `parts` whose slot is empty or has another part in `otherParts`. */
export function subtractPlacements(parts: Placements, otherParts: Placements): Placements {
  return parts.filter(({ slot, partId }) => findPlacement(otherParts, slot)?.partId !== partId);
}
