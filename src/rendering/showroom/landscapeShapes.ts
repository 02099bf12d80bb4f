import type { Point } from '@/domain/shapes';

import type { ShowroomShape } from './showroomPalettes';

// The view through the windows. A layer repeats every `LANDSCAPE_TILE_WIDTH_CM`. Hills stand on
// y = 0, and sky objects hang below y = 0.

export const LANDSCAPE_TILE_WIDTH_CM = 540;

const SUN_CENTER: Point = [24, 40];
const HALO_RADIUS_CM = 25;
const STAR_COUNT = 54;
const TWINKLING_STAR_COUNT = 14;
/** Steps of the R2 low-discrepancy sequence, which spreads points evenly without a visible grid. */
const STAR_STEPS: Point = [0.7548776662, 0.569840291];

export const SUN_SHAPES: ShowroomShape[] = [
  { type: 'circle', center: SUN_CENTER, radius: HALO_RADIUS_CM, fill: 'cloud', opacity: 0.2 },
  { type: 'circle', center: SUN_CENTER, radius: 19.5, fill: 'cloud', opacity: 0.35 },
  { type: 'circle', center: SUN_CENTER, radius: 14, fill: 'sun' },
];

export const MOON_SHAPES: ShowroomShape[] = [
  { type: 'circle', center: SUN_CENTER, radius: HALO_RADIUS_CM, fill: 'light', opacity: 0.07 },
  { type: 'circle', center: SUN_CENTER, radius: 20, fill: 'light', opacity: 0.09 },
  { type: 'path', d: 'M25 26A14 14 0 1 0 37.2 44.6A11.5 11.5 0 0 1 25 26Z', fill: 'sun' },
];

export function createStarShapes(skyHeightCm: number): ShowroomShape[] {
  const centers = Array.from({ length: STAR_COUNT }, (_, index): Point => [
    ((index * STAR_STEPS[0]) % 1) * LANDSCAPE_TILE_WIDTH_CM,
    ((index * STAR_STEPS[1]) % 1) * skyHeightCm,
  ]).filter(([x, y]) => Math.hypot(x - SUN_CENTER[0], y - SUN_CENTER[1]) > HALO_RADIUS_CM);
  return centers.map((center, index): ShowroomShape => {
    if (index >= TWINKLING_STAR_COUNT) {
      return { type: 'circle', center, radius: 0.7 + 0.3 * (index % 3), fill: 'sun', opacity: 0.8 };
    }
    const phase = center[0];
    return {
      type: 'group',
      translate: center,
      animation: { type: 'oscillate', driver: 'time', rate: 0.4, phase, scale: [0.3, 0.3] },
      shapes: [{ type: 'path', d: 'M0 -5Q1 -1 5 0Q1 1 0 5Q-1 1 -5 0Q-1 -1 0 -5Z', fill: 'sun' }],
    };
  });
}

function createCloud(translate: Point, scale: number): ShowroomShape {
  const d = 'M-16 8A7 7 0 0 1 -14 -6A11 11 0 0 1 6 -7A8 8 0 0 1 17 -3A5.5 5.5 0 0 1 18 8Z';
  const shapes: ShowroomShape[] = [{ type: 'path', d, fill: 'cloud' }];
  return { type: 'group', translate, scale: [scale, scale], shapes };
}

export const CLOUD_SHAPES: ShowroomShape[] = [
  createCloud([60, 96], 0.6),
  createCloud([165, 48], 0.9),
  createCloud([270, 82], 0.7),
  createCloud([375, 56], 1.05),
  createCloud([512, 62], 1),
];

export const FAR_HILL_SHAPES: ShowroomShape[] = [
  {
    type: 'path',
    d: 'M0 0V-58C50 -58 70 -34 120 -34S190 -66 250 -66S330 -36 400 -36S490 -58 541 -58V0Z',
    fill: 'farHill',
  },
];

function createTree([x, y]: Point, radius: number): ShowroomShape[] {
  return [
    { type: 'rect', box: [x - 1, y - radius, 2, radius + 2], fill: 'foliageShade' },
    { type: 'circle', center: [x, y - 1.5 * radius], radius, fill: 'foliage', shade: [2, -1.5] },
  ];
}

const WINDMILL: ShowroomShape = {
  type: 'group',
  translate: [222, -34],
  shapes: [
    { type: 'path', d: 'M-7 2L-4 -22H4L7 2Z', fill: 'building' },
    { type: 'path', d: 'M-5.5 -21Q0 -32 5.5 -21Z', fill: 'coral' },
    { type: 'rect', box: [-1.8, -6, 3.6, 6], radius: 1.8, fill: 'sun' },
    {
      type: 'group',
      translate: [0, -22],
      animation: { type: 'spin', driver: 'time', rate: 0.1, phase: 0.1 },
      shapes: [{ type: 'path', d: 'M0 0V-16H5ZM0 0H16V5ZM0 0V16H-5ZM0 0H-16V-5Z', fill: 'coral' }],
    },
  ],
};

export const NEAR_HILL_SHAPES: ShowroomShape[] = [
  WINDMILL,
  {
    type: 'path',
    d: 'M0 0V-20C20 -20 30 -32 60 -32S110 -16 140 -16S190 -36 225 -36S290 -18 330 -18S400 -38 450 -38S510 -20 541 -20V0Z',
    fill: 'nearHill',
  },
  ...createTree([44, -27], 7),
  ...createTree([128, -13], 8),
  ...createTree([143, -11], 5.5),
  ...createTree([318, -15], 7.5),
  ...createTree([405, -28], 6),
  ...createTree([496, -26], 8),
];
