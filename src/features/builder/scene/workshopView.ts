import type { PlacementSlot } from '@/domain/slots';
import type { ViewTransform } from '@/rendering/bounds';

import type { RobotModel } from './robotModel';

/** What the workshop shows between two actions. Drawing and hit testing both read it. */
export type WorkshopView = {
  model: RobotModel;
  /** The camera at the end of its easing. */
  camera: ViewTransform;
  /** Empty slots that show a dashed marker. */
  markedSlots: readonly PlacementSlot[];
  /** Slots that a refused save points at. */
  pulsingSlots: readonly PlacementSlot[];
  /** Its part is outlined and drawn in front of the others. */
  selectedSlot: PlacementSlot | null;
};
