import { CHILD_COLORS } from '@/design-system/tokens/colors';
import type { Point, Shape } from '@/domain/shapes';
import type { Drawing } from '@/rendering/drawing/drawing';
import { createFillPaint } from '@/rendering/drawing/paths';
import { recordDrawing, recordPicture } from '@/rendering/drawing/recordDrawing';
import type { Graphics } from '@/rendering/graphics';

import type { WorkshopLayout } from './workshopLayout';

const PALETTE = {
  wall: CHILD_COLORS.background,
  dot: '#F6DDB6',
  gear: '#FAE2BE',
  spotlight: '#FFFBF3',
  skirting: '#FFE9CB',
  floor: '#F4C795',
  floorSeam: '#EBB880',
};

type BackdropShape = Shape<keyof typeof PALETTE>;

// Lengths are in points on a phone.
const DOT_SPACING = 30;
const DOT_RADIUS = 2;
const SKIRTING_HEIGHT = 10;
const FLOORBOARD_WIDTH = 84;
/** The floorboards converge on a point this far above the floor. */
const VANISHING_POINT_HEIGHT = 190;
const GEAR_TOOTH_PITCH = 30;
const GEAR_TEETH_PER_SECOND = 0.22;

/** All gears share one tooth pitch and tooth rate, so that neighbors mesh. */
function createGear(center: Point, toothCount: number, direction: 1 | -1): BackdropShape {
  const radius = (toothCount * GEAR_TOOTH_PITCH) / (2 * Math.PI);
  const teeth = Array.from({ length: toothCount }, (_, toothIndex): BackdropShape => ({
    type: 'group',
    rotate: (360 * toothIndex) / toothCount,
    shapes: [{ type: 'rect', box: [-7.5, -radius - 10, 15, 18], radius: 4, fill: 'gear' }],
  }));
  const rate = (direction * GEAR_TEETH_PER_SECOND) / toothCount;
  return {
    type: 'group',
    translate: center,
    animation: { type: 'spin', driver: 'time', rate },
    shapes: [
      ...teeth,
      { type: 'circle', center: [0, 0], radius, fill: 'gear' },
      { type: 'circle', center: [0, 0], radius: 0.38 * radius, fill: 'wall' },
    ],
  };
}

function listGears({ stage, origin, artScale }: WorkshopLayout): BackdropShape[] {
  const scale: Point = [artScale, artScale];
  return [
    {
      type: 'group',
      translate: [stage.left, origin[1]],
      scale,
      shapes: [createGear([16, -44], 8, 1), createGear([16, -121], 5, -1)],
    },
    {
      type: 'group',
      translate: [stage.right, origin[1]],
      scale,
      shapes: [createGear([-12, -84], 7, -1)],
    },
  ];
}

function createSpotlight({ stage, origin }: WorkshopLayout): BackdropShape {
  const radius = Math.min(0.41 * (stage.right - stage.left), 0.47 * (origin[1] - stage.top));
  const center: Point = [origin[0], origin[1] - 1.08 * radius];
  return { type: 'circle', center, radius, fill: 'spotlight' };
}

function listFloorShapes({ width, height, origin, artScale }: WorkshopLayout): BackdropShape[] {
  const [centerX, top] = origin;
  const boardWidth = FLOORBOARD_WIDTH * artScale;
  const skirtingHeight = SKIRTING_HEIGHT * artScale;
  const spread = 1 + (height - top) / (VANISHING_POINT_HEIGHT * artScale);
  const seamsPerSide = Math.ceil(centerX / boardWidth);
  const seamPaths = Array.from({ length: 2 * seamsPerSide }, (_, seamIndex) => {
    const offsetX = (seamIndex - seamsPerSide + 0.5) * boardWidth;
    return `M${centerX + offsetX} ${top + 1}L${centerX + offsetX * spread} ${height}`;
  });
  return [
    { type: 'rect', box: [0, top, width, height - top], fill: 'floor' },
    { type: 'path', d: seamPaths.join(''), stroke: 'floorSeam', strokeWidth: 2 },
    { type: 'rect', box: [0, top - skirtingHeight, width, skirtingHeight], fill: 'skirting' },
  ];
}

function recordDots(graphics: Graphics, { width, origin, artScale }: WorkshopLayout) {
  const paint = createFillPaint(graphics, PALETTE.dot);
  const spacing = DOT_SPACING * artScale;
  return recordPicture(graphics, (canvas) => {
    for (let y = spacing / 2; y < origin[1]; y += spacing) {
      for (let x = origin[0] % spacing; x < width; x += spacing) {
        canvas.drawCircle(x, y, DOT_RADIUS * artScale, paint);
      }
    }
  });
}

/** Records the wall and the floor in window points. The screen supplies the wall's color. */
export function recordBackdrop(graphics: Graphics, layout: WorkshopLayout): Drawing {
  const shapes = [createSpotlight(layout), ...listGears(layout), ...listFloorShapes(layout)];
  return [
    { type: 'picture', picture: recordDots(graphics, layout) },
    ...recordDrawing(graphics, shapes, PALETTE),
  ];
}
