import { computeNoise } from '@/rendering/landscape/curves';

import { HORIZON_Y, type DanceLayout } from '../danceLayout';
import { DISC_CENTER, type DanceShape, type DanceTheme } from '../danceTheme';
import { listIntegers } from '../listIntegers';
import { oscillateShapes, rotateShapes, translateShapes } from '../shapeGroups';

const STAR_COUNT = 70;

const ROCKET: DanceShape[] = [
  translateShapes(
    [0, 10],
    [
      oscillateShapes({ rate: 1, scale: [0, 0.3] }, [
        { type: 'path', d: 'M-4 0Q-5 8 0 15Q5 8 4 0Z', fill: 'light4' },
      ]),
    ],
  ),
  { type: 'path', d: 'M-6 0Q-13 6-11 15L0 7L11 15Q13 6 6 0Z', fill: 'light3' },
  { type: 'path', d: 'M-5 11Q-11-7 0-19Q11-7 5 11Z', fill: 'white' },
  {
    type: 'circle',
    center: [0, -4],
    radius: 3.2,
    fill: 'light1',
    stroke: 'tile',
    strokeWidth: 1.2,
  },
];

const MOON: DanceShape[] = [
  { type: 'circle', center: [0, 0], radius: 12, fill: 'prop', shade: [3, -2] },
  { type: 'circle', center: [4, -4], radius: 2.6, fill: 'propShade' },
  { type: 'circle', center: [-1, 4], radius: 1.8, fill: 'propShade' },
];

function createStars({ visibleBounds: { left, top, right } }: DanceLayout): DanceShape[] {
  return listIntegers(1, STAR_COUNT).map((index) => ({
    type: 'circle',
    center: [
      left + ((right - left) * index) / STAR_COUNT,
      top + (HORIZON_Y - top) * computeNoise(index, 1),
    ],
    radius: 0.4 + 0.8 * computeNoise(index, 2),
    fill: 'white',
    opacity: 0.7,
  }));
}

function createPlanet(): DanceShape {
  const outline = { type: 'circle', center: [0, 0], radius: 74 } satisfies DanceShape;
  const bandsPath = 'M-80-48Q0-26 80-48M-80-20Q0 2 80-20M-80 40Q0 62 80 40';
  const ringStyle = { stroke: 'prop', strokeWidth: 7 } as const;
  return translateShapes(DISC_CENTER, [
    oscillateShapes({ rate: 1, scale: [0.02, 0.02] }, [
      { ...outline, radius: 86, fill: 'disc', opacity: 0.16 },
    ]),
    oscillateShapes({ rate: 0.125, rotate: 4 }, [
      rotateShapes(-18, [
        { type: 'path', d: 'M-108 0A108 24 0 0 1 108 0', ...ringStyle },
        { ...outline, fill: 'disc', shade: [7, -7] },
        {
          type: 'group',
          clip: outline,
          shapes: [{ type: 'path', d: bandsPath, stroke: 'discShade', strokeWidth: 9 }],
        },
        { type: 'path', d: 'M-108 0A108 24 0 0 0 108 0', ...ringStyle },
      ]),
    ]),
  ]);
}

export const DISCO_THEME: DanceTheme = {
  colors: {
    wallTop: '#12143F',
    wallBottom: '#2F45A8',
    disc: '#B4D6FF',
    discShade: '#9BBFF7',
    prop: '#D9A6F7',
    propShade: '#B27FE0',
    tile: '#2C3688',
    dark: '#131645',
    light1: '#6EC0FF',
    light2: '#B195F5',
    light3: '#FF82D0',
    light4: '#FFE08A',
  },
  createBackdropShapes: (layout) => [
    ...createStars(layout),
    createPlanet(),
    translateShapes(
      [24 - layout.space.radiusCm, -190],
      [oscillateShapes({ rate: 0.125, translate: [0, 4] }, MOON)],
    ),
    translateShapes(
      [layout.space.radiusCm - 28, -208],
      [rotateShapes(35, [oscillateShapes({ rate: 0.25, translate: [0, 5] }, ROCKET)])],
    ),
  ],
  getTileBeat: (columnIndex, rowIndex) => Math.abs(columnIndex) + Math.abs(rowIndex - 1),
};
