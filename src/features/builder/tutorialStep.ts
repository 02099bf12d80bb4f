import type { TutorialStepId } from '@/components/tutorial/TutorialPointer';
import type { PHONE_SIZES } from '@/design-system/tokens/dimensions';
import { findPlacement } from '@/domain/placementEdits';
import type { Point } from '@/domain/shapes';
import type { PartPlacement, PartSlot } from '@/domain/slots';
import type { Bounds } from '@/rendering/bounds';

import { BUTTON_GAP } from './scene/workshopLayout';
import { getFirstTileCenter, getTabCenter, type TrayLayout } from './trayLayout';

/** `target` is in window points. */
type TutorialStep = { stepId: TutorialStepId; target: Point };

type Layout = { stage: Bounds; tray: TrayLayout; sizes: typeof PHONE_SIZES };

const PART_STEPS = [
  { slot: 'torso', tabStepId: 'openTorso', tileStepId: 'pickTorso' },
  { slot: 'legs', tabStepId: 'openLegs', tileStepId: 'pickLegs' },
  { slot: 'head', tabStepId: 'openHead', tileStepId: 'pickHead' },
] as const;

/**
 * Returns the next tap towards a first robot. `traySlot` is null while the colors hide the tray.
 */
export function getTutorialStep(
  parts: readonly PartPlacement[],
  traySlot: PartSlot | null,
  { stage, tray, sizes }: Layout,
): TutorialStep {
  // The hand extends to the right, so it aims at the left half of the buttons at the right edge.
  const buttonX = stage.right - sizes.gutter - 0.75 * sizes.largeControl;
  const partStep = PART_STEPS.find(({ slot }) => !findPlacement(parts, slot));
  if (!partStep) {
    return { stepId: 'save', target: [buttonX, stage.top - sizes.largeControl / 3] };
  }
  if (traySlot === null) {
    return { stepId: 'closeColors', target: [buttonX, stage.top + BUTTON_GAP + sizes.control / 2] };
  }
  return traySlot === partStep.slot
    ? { stepId: partStep.tileStepId, target: getFirstTileCenter(tray) }
    : { stepId: partStep.tabStepId, target: getTabCenter(tray, partStep.slot) };
}
