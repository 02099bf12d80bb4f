import { PHONE_SIZES, TABLET_SIZES } from '@/design-system/tokens/dimensions';
import { getItem } from '@/domain/arrays';
import { getPart, PART_CATALOG } from '@/domain/partCatalog';
import { placePart } from '@/domain/placementEdits';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { Point } from '@/domain/shapes';
import { MATCHING_SLOTS, type PartPlacement } from '@/domain/slots';
import { animateRobot } from '@/features/builder/scene/animateRobot';
import { addPoints, computeDistance, projectPoint } from '@/features/builder/scene/geometry';
import { advanceDrag, createDrag, getAttachedCenter } from '@/features/builder/scene/partDrag';
import { createDragSource } from '@/features/builder/scene/partSprite';
import { selectReaction } from '@/features/builder/scene/reactions';
import {
  computeSlotBounds,
  createRobotModel,
  listContentBounds,
} from '@/features/builder/scene/robotModel';
import {
  computeWorkshopLayout,
  type WorkshopLayout,
} from '@/features/builder/scene/workshopLayout';
import { createWorkshopView } from '@/features/builder/scene/workshopView';
import { listCorners } from '@/rendering/bounds';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { createTestPlacement } from '../../support/recordFactories';

const { walker } = SAMPLE_BUILDS;
const SMALL_PHONE_LAYOUT = computeWorkshopLayout(
  { width: 360, height: 640, sizes: PHONE_SIZES },
  { left: 0, top: 96, right: 360, bottom: 420 },
);
const TABLET_LAYOUT = computeWorkshopLayout(
  { width: 1180, height: 820, sizes: TABLET_SIZES },
  { left: 0, top: 132, right: 770, bottom: 700 },
);

function createView(parts: readonly PartPlacement[], layout = SMALL_PHONE_LAYOUT) {
  return createWorkshopView(createRobotModel(SKIA_GRAPHICS, parts, 0), layout, 'head');
}

describe('the camera', () => {
  function isObstructed([x, y]: Point, { stage, buttonColumn }: WorkshopLayout): boolean {
    const sideMargin = y < stage.top + buttonColumn.height ? buttonColumn.width : 0;
    return y < stage.top || x < stage.left + sideMargin || x > stage.right - sideMargin;
  }

  test.each([
    ['small phone', SMALL_PHONE_LAYOUT],
    ['tablet', TABLET_LAYOUT],
  ])('keeps every part clear of the edges and buttons of a %s', (_device, layout) => {
    const obstructedParts = PART_CATALOG.filter(({ id, slot }) => {
      const parts = placePart(walker, createTestPlacement(MATCHING_SLOTS[slot][0], id));
      const { model, camera } = createView(parts, layout);
      const corners = listContentBounds(model).flatMap(listCorners);
      return corners.some((corner) => isObstructed(projectPoint(camera, corner), layout));
    });

    expect(obstructedParts.map(({ id }) => id)).toEqual([]);
  });

  test('does not zoom when the first small part is added', () => {
    const { camera } = createView([createTestPlacement('torso', 'torso-egg')]);

    expect(camera).toEqual(createView([]).camera);
  });
});

test('a robot without legs has its legs socket above the turntable', () => {
  const { model } = createView([createTestPlacement('torso', 'torso-boiler')]);

  expect(computeSlotBounds(model, 'legs').bottom).toBeLessThan(-10);
});

describe('the attraction of a socket', () => {
  /** Returns the distance at which a head is drawn when the finger holds it at `heldDistance`. */
  function computeDrawnDistance(heldDistance: number): number {
    const view = createView([]);
    const source = createDragSource(
      SKIA_GRAPHICS,
      { partId: 'head-screen', slot: null, flipped: false },
      0,
    );
    const attachedCenter = getAttachedCenter(view, getItem(source.sprites, 0));
    const drag = createDrag(view, 'test', source, [0, 600]);
    const pointer = addPoints(attachedCenter, [heldDistance, -drag.grabOffset[1]]);
    return computeDistance(advanceDrag(view, drag, pointer).center, attachedCenter);
  }

  test('leaves a distant part at the finger', () => {
    expect(computeDrawnDistance(120)).toBeCloseTo(120);
  });

  test('pulls an approaching part ahead of the finger', () => {
    expect(computeDrawnDistance(45)).toBeLessThan(35);
  });

  test('holds a close part in place', () => {
    expect(computeDrawnDistance(15)).toBeCloseTo(0);
  });
});

describe('the robot', () => {
  const IDLE_INPUT = { timeS: 1, reaction: null, progress: 1, gazeTarget: null };

  test.each([
    ['arm-claw', 'armL', false, 'waveLeft'],
    ['arm-claw', 'armR', false, 'waveRight'],
    ['head-screen', 'head', false, 'nod'],
    ['head-anvil', 'head', false, 'sag'],
    ['back-wings', 'back', false, 'flap'],
    ['back-wings', 'back', true, 'fly'],
    ['legs-piston', 'legs', false, 'stamp'],
    ['legs-spring', 'legs', false, 'hop'],
    ['legs-kart', 'legs', false, 'roll'],
  ] as const)('given %s in %s with canFly %s reacts with %s', (partId, slot, canFly, expected) => {
    expect(selectReaction(getPart(partId), slot, canFly)).toBe(expected);
  });

  test.each([0, 1])('is in its idle pose at progress %d of a reaction', (progress) => {
    const { model } = createView(walker);

    const { pose } = animateRobot(model, { ...IDLE_INPUT, reaction: 'cheer', progress });

    expect(pose).toEqual(animateRobot(model, IDLE_INPUT).pose);
  });

  test.each([-1, 1])('looks at a part that is dragged below it on side %d', (side) => {
    const { model } = createView(walker);

    const { artState } = animateRobot(model, { ...IDLE_INPUT, gazeTarget: [side * 80, 0] });

    expect([Math.sign(artState.gazeX), Math.sign(artState.gazeY)]).toEqual([side, 1]);
  });
});
