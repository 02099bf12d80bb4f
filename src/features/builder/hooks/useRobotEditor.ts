import { useState } from 'react';

import { generateRandomParts } from '@/domain/generateRandomParts';
import { getPart } from '@/domain/partCatalog';
import {
  findPlacement,
  findTapTarget,
  flipPart,
  movePart,
  placePart,
  removePart,
} from '@/domain/placementEdits';
import { isSamePlacement } from '@/domain/robotRules';
import { MATCHING_SLOTS, type PartPlacement, type PlacementSlot } from '@/domain/slots';
import { useDraftDesign } from '@/state/hooks';

import type { SaveRefusal } from '../saveRefusal';
import type { PartDrop } from '../scene/partDrag';
import { createTransition, EMPTY_TRANSITION, type SceneTransition } from '../scene/sceneTransition';
import { useBuilderFeedback, type FeedbackId } from './useBuilderFeedback';
import { useDraftHistory } from './useDraftHistory';

export type RobotEditor = ReturnType<typeof useRobotEditor>;

/**
 * Turns each action into an edit of the draft, a scene transition, a sound and a haptic. A tap on
 * the tile of `hintedPlacement` makes only that placement, so a double tap adds no second copy.
 */
export function useRobotEditor(robotId: string, hintedPlacement?: PartPlacement) {
  const { canUndo, applyEdit, undoEdit, getParts } = useDraftHistory(robotId);
  const playFeedback = useBuilderFeedback();
  const [transition, setTransition] = useState(EMPTY_TRANSITION);
  const [selectedSlot, setSelectedSlot] = useState<PlacementSlot | null>(null);
  const [refusal, setRefusal] = useState<SaveRefusal | null>(null);
  const isHintApplied = useDraftDesign(robotId).parts.some(
    (placement) => hintedPlacement && isSamePlacement(placement, hintedPlacement),
  );
  const pendingHint = isHintApplied ? undefined : hintedPlacement;

  function startTransition(feedbackId: FeedbackId, fields: Partial<SceneTransition>) {
    playFeedback(feedbackId);
    setTransition({ ...EMPTY_TRANSITION, ...fields });
    setSelectedSlot(null);
    setRefusal(null);
  }

  function setParts(
    parts: readonly PartPlacement[],
    feedbackId: FeedbackId,
    overrides: Partial<SceneTransition> = {},
  ) {
    startTransition(feedbackId, { ...createTransition(getParts(), parts), ...overrides });
    applyEdit({ parts });
  }

  function toggleSelection(slot: PlacementSlot) {
    setSelectedSlot((currentSlot) => (currentSlot === slot ? null : slot));
    setRefusal(null);
  }

  function tapTrayPart(partId: string) {
    const part = getPart(partId);
    const hintedSlot = partId === hintedPlacement?.partId ? hintedPlacement.slot : undefined;
    const slot = findTapTarget(getParts(), part);
    if (hintedSlot && pendingHint) {
      setParts(placePart(getParts(), pendingHint), 'snap', { changedSlots: [pendingHint.slot] });
    } else if (slot && !hintedSlot) {
      setParts(placePart(getParts(), { partId, slot, flipped: false }), 'snap');
    } else {
      playFeedback('press');
      toggleSelection(hintedSlot ?? MATCHING_SLOTS[part.slot][0]);
    }
  }

  function dropTrayPart({ outcome, placement, center, startPointer }: PartDrop) {
    if (outcome === 'snapped') {
      setParts(placePart(getParts(), placement), 'snap');
    } else {
      startTransition('remove', { returns: [{ placement, from: center, to: startPointer }] });
    }
  }

  function dropPlacedPart({ outcome, placement, center }: PartDrop, fromSlot: PlacementSlot) {
    const parts = getParts();
    // Another finger may have replaced the part during the drag.
    const isStale = findPlacement(parts, fromSlot)?.partId !== placement.partId;
    if (outcome === 'cancelled' || isStale) {
      startTransition('snap', {});
    } else if (outcome === 'missed') {
      setParts(removePart(parts, fromSlot), 'remove', { returns: [{ placement, from: center }] });
    } else {
      const movedParts = movePart(parts, fromSlot, placement.slot);
      setParts(movedParts, 'snap', createTransition(removePart(parts, fromSlot), movedParts));
    }
  }

  return {
    transition,
    selectedSlot,
    refusal,
    pendingHint,
    hintedTraySlot: pendingHint && getPart(pendingHint.partId).slot,
    isHintApplied,
    canUndo,
    tapTrayPart,
    toggleSelection,
    clearSelection: () => setSelectedSlot(null),

    dropPart(drop: PartDrop) {
      if (drop.fromSlot) {
        dropPlacedPart(drop, drop.fromSlot);
      } else {
        dropTrayPart(drop);
      }
    },

    flipSlot(slot: PlacementSlot) {
      setParts(flipPart(getParts(), slot), 'flip', { changedSlots: [slot] });
      setSelectedSlot(slot);
    },

    clearSlot(slot: PlacementSlot) {
      setParts(removePart(getParts(), slot), 'remove');
    },

    randomizeParts() {
      setParts(generateRandomParts(Math.random), 'snap');
    },

    setColorScheme(colorScheme: number) {
      startTransition('paint', { reaction: 'wiggle', changedSlots: ['torso'] });
      applyEdit({ colorScheme });
    },

    undoLastEdit() {
      const previousParts = getParts();
      undoEdit();
      startTransition('remove', createTransition(previousParts, getParts()));
    },

    showRefusal(saveRefusal: SaveRefusal) {
      startTransition('refused', { reaction: 'shrug' });
      setRefusal(saveRefusal);
    },
  };
}
