import type { PartSlot, PlacementSlot } from '@/domain/slots';
import type { ViewTransform } from '@/rendering/bounds';

import { listContentBounds, listMarkedSlots, type RobotModel } from './robotModel';
import { fitCamera, type WorkshopLayout } from './workshopLayout';

/** What the workshop shows between two actions. Drawing and hit testing both read it. */
export type WorkshopView = {
  model: RobotModel;
  /** The camera at the end of its easing. */
  camera: ViewTransform;
  /** Empty slots that show a dashed marker. */
  markedSlots: readonly PlacementSlot[];
  /** Slots that a refused save points at. */
  pulsingSlots: readonly PlacementSlot[];
  /** The socket that a hint from the Test Arena changes. */
  hintedSlot: PlacementSlot | null;
  /** Its part is outlined and drawn in front of the others. */
  selectedSlot: PlacementSlot | null;
};

/** Returns a view without a selection, a hint or a refused save. `traySlot` is the open tab. */
export function createWorkshopView(
  model: RobotModel,
  layout: WorkshopLayout,
  traySlot: PartSlot,
): WorkshopView {
  return {
    model,
    camera: fitCamera(listContentBounds(model), layout),
    markedSlots: listMarkedSlots(model, traySlot),
    pulsingSlots: [],
    hintedSlot: null,
    selectedSlot: null,
  };
}
