import type { Point } from '@/domain/shapes';

import type { Lighting } from '../drawing/drawing';
import { SLOT_WIDTH_CM } from './showroomLayout';
import type { ShowroomPalette, ShowroomShape } from './showroomPalettes';

type Role = keyof ShowroomPalette;

export const WINDOW_BOTTOM_CM = -94;
const WINDOW_RADIUS_CM = 60;
const FLOOR_TOP_CM = -20;
/** Beyond the top and bottom edges of every viewport. */
const OVERSCAN_CM = 900;
const PILLAR_X_CM = -SLOT_WIDTH_CM / 2;
/** Neighboring sections overlap, so that antialiasing leaves no seam between them. */
const HALF_SECTION_CM = SLOT_WIDTH_CM / 2 + 1;
const GARLAND_SAG_CM = 24;
const FLAG_ROLES: Role[] = ['coral', 'yellow', 'green', 'blue'];
/** The gaps between floorboards, which widen towards the viewer. */
const FLOOR_JOINTS_CM = [-6, 12, 120, 152, 190, 234];
const CARPET = { topCm: 34, heightCm: 64 };

/** A band on a higher `layer` is wider, so that it covers the antialiased ends of those below. */
function createBand(top: number, height: number, fill: Role, layer: number): ShowroomShape {
  const halfWidth = HALF_SECTION_CM + layer;
  return { type: 'rect', box: [-halfWidth, top, 2 * halfWidth, height], fill };
}

function createGear(center: Point, radius: number, fill: Role, hubFill: Role): ShowroomShape {
  const teeth = [0, 45, 90, 135].map((rotate): ShowroomShape => ({
    type: 'group',
    rotate,
    shapes: [{ type: 'rect', box: [-2.1, -10, 4.2, 20], radius: 1.2, fill }],
  }));
  return {
    type: 'group',
    translate: center,
    scale: [radius / 10, radius / 10],
    shapes: [
      ...teeth,
      { type: 'circle', center: [0, 0], radius: 7.6, fill },
      { type: 'circle', center: [0, 0], radius: 3.2, fill: hubFill },
    ],
  };
}

function createWall(windowTopCm: number): ShowroomShape[] {
  const radius = WINDOW_RADIUS_CM;
  const outline = `M${-HALF_SECTION_CM} ${-OVERSCAN_CM}H${HALF_SECTION_CM}V0H${-HALF_SECTION_CM}Z`;
  // Wound against `outline`, so that it cuts a hole in the wall.
  const opening =
    `M${-radius} ${WINDOW_BOTTOM_CM}H${radius}V${windowTopCm + radius}` +
    `A${radius} ${radius} 0 0 0 ${-radius} ${windowTopCm + radius}Z`;
  const ornamentY = (windowTopCm + radius + WINDOW_BOTTOM_CM) / 2;
  return [
    { type: 'path', d: outline + opening, fill: 'wall' },
    { type: 'path', d: opening, stroke: 'trim', strokeWidth: 8 },
    { type: 'rect', box: [-68, WINDOW_BOTTOM_CM + 3, 134, 7], radius: 3, fill: 'trimShadow' },
    { type: 'rect', box: [-70, WINDOW_BOTTOM_CM - 3, 140, 9], radius: 4, fill: 'trim' },
    createGear([PILLAR_X_CM - 3, ornamentY - 8], 14, 'wallOrnament', 'wall'),
    createGear([PILLAR_X_CM + 7, ornamentY + 13], 9.5, 'wallOrnament', 'wall'),
  ];
}

function createWainscot(): ShowroomShape[] {
  const panels = [-84, -24, 36].map((left): ShowroomShape => ({
    type: 'rect',
    box: [left, -59, 48, 26],
    radius: 5,
    fill: 'wainscotPanel',
  }));
  return [
    createBand(-70, 50, 'wainscot', 1),
    ...panels,
    createBand(-72, 6, 'trim', 2),
    createBand(FLOOR_TOP_CM - 6, 7, 'trim', 2),
  ];
}

function createFloor(): ShowroomShape[] {
  const { topCm, heightCm } = CARPET;
  return [
    createBand(FLOOR_TOP_CM, OVERSCAN_CM, 'floor', 1),
    createBand(FLOOR_TOP_CM, 3, 'floorJoint', 2),
    ...FLOOR_JOINTS_CM.map((top) => createBand(top, 1.2, 'floorJoint', 2)),
    createBand(topCm, heightCm, 'carpet', 2),
    createBand(topCm + 3.5, 1.5, 'carpetStripe', 3),
    createBand(topCm + heightCm - 6.5, 2, 'carpetStripe', 3),
    createBand(topCm + heightCm, 2.5, 'floorJoint', 2),
  ];
}

/** Hangs from the top of the previous section's window to the top of this one's. */
function createGarland(windowTopCm: number, lighting: Lighting): ShowroomShape[] {
  const getPoint = (fraction: number): Point => [
    (fraction - 1) * SLOT_WIDTH_CM,
    windowTopCm + 4 * GARLAND_SAG_CM * fraction * (1 - fraction),
  ];
  const flags = FLAG_ROLES.map((fill, index): ShowroomShape => {
    const fraction = 0.32 + 0.12 * index;
    return {
      type: 'group',
      translate: getPoint(fraction),
      rotate: 60 * (0.5 - fraction),
      shapes: [{ type: 'path', d: 'M-6 1H6L0 14Z', fill, stroke: fill, strokeWidth: 2 }],
    };
  });
  const haloRadii = lighting === 'night' ? [5, 8] : [];
  const bulbs = [0.26, 0.38, 0.5, 0.62, 0.74].map((fraction): ShowroomShape => ({
    type: 'group',
    translate: getPoint(fraction),
    shapes: [2.5, ...haloRadii].map((radius, index) => ({
      type: 'circle',
      center: [0, 2.5],
      radius,
      fill: 'bulb',
      opacity: index === 0 ? 1 : 0.14,
    })),
  }));
  const cord = `M${-SLOT_WIDTH_CM} ${windowTopCm}q${-PILLAR_X_CM} ${2 * GARLAND_SAG_CM} ${SLOT_WIDTH_CM} 0`;
  return [
    { type: 'path', d: cord, stroke: 'cord', strokeWidth: 1.2 },
    ...flags,
    ...bulbs,
    { type: 'circle', center: [0, windowTopCm], radius: 2.6, fill: 'cord' },
  ];
}

/** One slot's wall, window and floor. It overlaps the section on its left, so draw that first. */
export function createSectionShapes(windowTopCm: number, lighting: Lighting): ShowroomShape[] {
  return [
    ...createWall(windowTopCm),
    ...createWainscot(),
    ...createFloor(),
    ...createGarland(windowTopCm, lighting),
  ];
}

/** A potted plant with gears for flowers, which marks each end of the row of pedestals. */
export const PLANT_SHAPES: ShowroomShape[] = [
  { type: 'ellipse', center: [-2, 22], radii: [25, 6], fill: 'shadow', opacity: 0.18 },
  {
    type: 'path',
    d: 'M0 -12Q-5 -50 3 -84M0 -12Q2 -38 19 -52M0 -12Q-5 -36 -17 -58',
    stroke: 'foliageShade',
    strokeWidth: 3,
  },
  { type: 'path', d: 'M0 -14Q-24 -14 -28 -38Q-4 -38 0 -14Z', fill: 'foliage' },
  { type: 'path', d: 'M1 -13Q8 -34 29 -31Q24 -12 1 -13Z', fill: 'foliage' },
  createGear([3, -88], 15, 'coral', 'bulb'),
  createGear([21, -55], 10, 'blue', 'bulb'),
  createGear([-18, -61], 11, 'yellow', 'bulb'),
  { type: 'path', d: 'M-18 -8H18L14 20Q0 26 -14 20Z', fill: 'coral' },
  { type: 'path', d: 'M-18 -8H18L17 -1H-9L-7 22.3L-14 20Z', fill: 'shadow', opacity: 0.16 },
  { type: 'rect', box: [-21, -15, 42, 10], radius: 4, fill: 'coral' },
];

const PLACEHOLDER_BOXES: [number, number, number, number][] = [
  [-25, -156, 50, 40],
  [-29, -110, 58, 56],
  [-50, -104, 15, 44],
  [35, -104, 15, 44],
  [-23, -48, 19, 47],
  [4, -48, 19, 47],
];

/** The dashed outline of a robot, on the pedestal that the next new robot takes. */
export const PLACEHOLDER_SHAPES: ShowroomShape[] = [
  ...PLACEHOLDER_BOXES.flatMap((box): ShowroomShape[] => [
    { type: 'rect', box, radius: 11, fill: 'placeholderFill', opacity: 0.6 },
    { type: 'rect', box, radius: 11, stroke: 'placeholderStroke', strokeWidth: 2, dash: [6, 4.5] },
  ]),
  { type: 'path', d: 'M-10 -82H10M0 -92V-72', stroke: 'placeholderStroke', strokeWidth: 4 },
];
