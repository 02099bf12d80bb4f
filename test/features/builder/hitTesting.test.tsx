import type { Point } from '@/domain/shapes';
import { createPlacements, type PlacementSlot } from '@/domain/slots';
import { addPoints, projectPoint } from '@/features/builder/scene/geometry';
import { findPartAt } from '@/features/builder/scene/hitTesting';
import { createRobotModel, getMountPoint } from '@/features/builder/scene/robotModel';
import type { WorkshopView } from '@/features/builder/scene/workshopView';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

const PONY_BUILD = createPlacements({
  torso: 'torso-egg',
  armR: 'arm-claw',
  legs: 'legs-pony',
  back: 'back-butterfly',
  extra2: 'extra-antenna',
});

test.each<{ expectedSlot: PlacementSlot; offsetFromTorsoCm: Point }>([
  { expectedSlot: 'torso', offsetFromTorsoCm: [-15, 5] },
  { expectedSlot: 'extra2', offsetFromTorsoCm: [2, 0] },
  { expectedSlot: 'armR', offsetFromTorsoCm: [22, -3] },
  { expectedSlot: 'legs', offsetFromTorsoCm: [0, 34] },
])(
  'finds $expectedSlot inside the bounding box of legs that are drawn in front',
  ({ expectedSlot, offsetFromTorsoCm }) => {
    const model = createRobotModel(SKIA_GRAPHICS, PONY_BUILD, 0);
    const view: WorkshopView = {
      model,
      camera: { x: 200, y: 400, scale: 2 },
      markedSlots: [],
      pulsingSlots: [],
      hintedSlot: null,
      selectedSlot: null,
    };
    const point = addPoints(getMountPoint(model, 'torso', model.restPose), offsetFromTorsoCm);

    expect(findPartAt(view, projectPoint(view.camera, point))?.fromSlot).toBe(expectedSlot);
  },
);
