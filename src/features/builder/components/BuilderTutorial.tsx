import { TutorialPointer } from '@/components/tutorial/TutorialPointer';
import { useWindowLayout } from '@/design-system';
import type { PartPlacement } from '@/domain/slots';
import type { Bounds } from '@/rendering/bounds';

import type { TrayState } from '../hooks/useTrayState';
import type { TrayLayout } from '../trayLayout';
import { getTutorialStep } from '../tutorialStep';

type Props = {
  parts: readonly PartPlacement[];
  stage: Bounds;
  tray: TrayLayout;
  trayState: TrayState;
};

/** Render it in the screen's overlay, because the tray would clip a pointer inside it. */
export function BuilderTutorial({ parts, stage, tray, trayState }: Props) {
  const { sizes } = useWindowLayout();
  const traySlot = trayState.isPaletteOpen ? null : trayState.slot;
  const { stepId, target } = getTutorialStep(parts, traySlot, { stage, tray, sizes });

  return <TutorialPointer stepId={stepId} left={target[0]} top={target[1]} />;
}
