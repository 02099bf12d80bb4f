import { findPart, getPart } from '@/domain/partCatalog';
import { subtractPlacements } from '@/domain/placementEdits';
import type { Point } from '@/domain/shapes';
import type { PartPlacement, PlacementSlot } from '@/domain/slots';

import { computeBuildThrustToWeight } from '../buildThrustToWeight';
import { selectReaction, type Reaction } from './reactions';

/** A part that flies to the tray. By default it flies from its socket to the tab of its slot. */
type PartReturn = { placement: PartPlacement; from?: Point; to?: Point };

/** The animation that follows one action. */
export type SceneTransition = {
  reaction: Reaction | null;
  /** Their parts pop and sparkle. */
  changedSlots: readonly PlacementSlot[];
  returns: readonly PartReturn[];
};

export const EMPTY_TRANSITION: SceneTransition = { reaction: null, changedSlots: [], returns: [] };

function isKnownPart({ partId }: PartPlacement): boolean {
  return findPart(partId) !== undefined;
}

export function createTransition(
  previousParts: readonly PartPlacement[],
  parts: readonly PartPlacement[],
): SceneTransition {
  const addedParts = subtractPlacements(parts, previousParts).filter(isKnownPart);
  const removedParts = subtractPlacements(previousParts, parts).filter(isKnownPart);

  function selectEditReaction(): Reaction {
    const [addedPart] = addedParts;
    if (!addedPart) {
      return removedParts.length > 0 ? 'shrug' : 'wiggle';
    }
    if (addedParts.length > 1) {
      return 'cheer';
    }
    const { canFly } = computeBuildThrustToWeight(parts);
    return selectReaction(getPart(addedPart.partId), addedPart.slot, canFly);
  }

  return {
    reaction: selectEditReaction(),
    changedSlots: addedParts.map(({ slot }) => slot),
    returns: removedParts.map((placement) => ({ placement })),
  };
}
