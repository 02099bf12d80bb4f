import { useMemo } from 'react';

import type { RobotDesign } from '@/domain/robotRules';
import type { PartSlot } from '@/domain/slots';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { createRobotModel } from '../scene/robotModel';
import type { WorkshopLayout } from '../scene/workshopLayout';
import { createWorkshopView, type WorkshopView } from '../scene/workshopView';
import type { RobotEditor } from './useRobotEditor';

export function useWorkshopView(
  { parts, colorScheme }: RobotDesign,
  { selectedSlot, refusal, pendingHint }: RobotEditor,
  layout: WorkshopLayout,
  traySlot: PartSlot,
): WorkshopView {
  const model = useMemo(
    () => createRobotModel(SKIA_GRAPHICS, parts, colorScheme),
    [colorScheme, parts],
  );

  return useMemo(
    () => ({
      ...createWorkshopView(model, layout, traySlot),
      pulsingSlots: refusal?.pulsingSlots ?? [],
      hintedSlot: pendingHint?.slot ?? null,
      selectedSlot,
    }),
    [layout, model, pendingHint, refusal, selectedSlot, traySlot],
  );
}
