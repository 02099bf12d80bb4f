import { z } from 'zod';

/** Values of `PartDef.slot`, in tray order. */
export const PART_SLOTS = ['head', 'torso', 'arm', 'legs', 'back', 'extra'] as const;
export type PartSlot = (typeof PART_SLOTS)[number];

/** Values of `PartPlacement.slot`: the sockets of a robot. */
export const PLACEMENT_SLOTS = [
  'head',
  'torso',
  'armL',
  'armR',
  'legs',
  'back',
  'extra1',
  'extra2',
] as const;
export type PlacementSlot = (typeof PLACEMENT_SLOTS)[number];

/** The sockets that accept a part, in the order in which they are filled. */
export const MATCHING_SLOTS: Record<PartSlot, readonly [PlacementSlot, ...PlacementSlot[]]> = {
  head: ['head'],
  torso: ['torso'],
  arm: ['armR', 'armL'],
  legs: ['legs'],
  back: ['back'],
  extra: ['extra1', 'extra2'],
};

const MAX_PART_ID_LENGTH = 64;

export const partPlacementSchema = z.object({
  // Any id is valid, because a record may come from a version with a larger catalog.
  partId: z.string().min(1).max(MAX_PART_ID_LENGTH),
  slot: z.enum(PLACEMENT_SLOTS),
  flipped: z.boolean(),
});
export type PartPlacement = z.infer<typeof partPlacementSchema>;

/** Returns unflipped placements for a map of slots to part ids. */
export function createPlacements(partIds: Partial<Record<PlacementSlot, string>>): PartPlacement[] {
  return PLACEMENT_SLOTS.flatMap((slot) => {
    const partId = partIds[slot];
    return partId === undefined ? [] : [{ partId, slot, flipped: false }];
  });
}
