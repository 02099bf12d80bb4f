import { DEGREES_PER_RADIAN } from '@/domain/math';

import { HORIZON_Y, type DanceLayout } from '../danceLayout';
import { DISC_CENTER, getLightRole, type DanceShape, type DanceTheme } from '../danceTheme';
import { listIntegers } from '../listIntegers';
import {
  addReflection,
  oscillateShapes,
  rotateShapes,
  spinShapes,
  translateShapes,
} from '../shapeGroups';

const SUN_RAY: DanceShape = {
  type: 'path',
  d: 'M-6-82L0-91L6-82Z',
  fill: 'light1',
  stroke: 'light1',
  strokeWidth: 4,
};
const PALM_LEAF: DanceShape = {
  type: 'path',
  d: 'M0 0Q-22-24-52 2L-41-1L-38 4L-29-2L-25 4L-17-1L-13 4Z',
  fill: 'prop',
  shade: [0, -4],
};
const PENNANT_SPACING_CM = 17;
const BUNTING_SAG_CM = 20;

function createSun(): DanceShape {
  const rays = listIntegers(0, 15).map((index) => rotateShapes(22.5 * index, [SUN_RAY]));
  return translateShapes(DISC_CENTER, [
    oscillateShapes({ rate: 1, scale: [0.02, 0.02] }, [spinShapes(128, rays)]),
    { type: 'circle', center: [0, 0], radius: 75, fill: 'disc', shade: [7, -7] },
  ]);
}

function createPalm(): DanceShape {
  const leaves = [-28, 8, 48].map((angleDeg) => rotateShapes(angleDeg, [PALM_LEAF]));
  const trunkPath = 'M6 4Q16-90-8-160';
  return oscillateShapes({ rate: 0.25, rotate: 1.5 }, [
    { type: 'path', d: trunkPath, stroke: 'tile', strokeWidth: 10 },
    { type: 'path', d: trunkPath, stroke: 'dark', strokeWidth: 10, dash: [2, 9], opacity: 0.4 },
    translateShapes(
      [-8, -160],
      [
        oscillateShapes({ rate: 0.5, rotate: 6 }, addReflection(leaves)),
        { type: 'circle', center: [-5, 5], radius: 5.5, fill: 'dark' },
        { type: 'circle', center: [5, 6], radius: 5.5, fill: 'dark' },
      ],
    ),
  ]);
}

/** Hangs from the mirror ball's cord to the right edge of the window. */
function createBunting({ visibleBounds, mirrorBallY }: DanceLayout): DanceShape {
  const width = visibleBounds.right;
  const pennantCount = Math.round(width / PENNANT_SPACING_CM);
  const pennants = listIntegers(1, pennantCount - 1).map((index) => {
    const fraction = (index + 0.4) / pennantCount;
    const slope = (4 * BUNTING_SAG_CM * (1 - 2 * fraction)) / width;
    return translateShapes(
      [width * fraction, 4 * BUNTING_SAG_CM * fraction * (1 - fraction)],
      [
        rotateShapes(Math.atan(slope) * DEGREES_PER_RADIAN, [
          { type: 'path', d: 'M-6.5 0H6.5L0 14Z', fill: getLightRole(index) },
        ]),
      ],
    );
  });
  const cordPath = `M0 0Q${width / 2} ${2 * BUNTING_SAG_CM} ${width} 0`;
  return translateShapes(
    [0, mirrorBallY - 24],
    [{ type: 'path', d: cordPath, stroke: 'white', strokeWidth: 0.8, opacity: 0.6 }, ...pennants],
  );
}

export const CALYPSO_THEME: DanceTheme = {
  colors: {
    wallTop: '#3A1750',
    wallBottom: '#B23F6E',
    disc: '#FFC9A0',
    discShade: '#FBB08E',
    prop: '#35B592',
    propShade: '#1F8C7B',
    tile: '#6A2A68',
    dark: '#341442',
    light1: '#FF7062',
    light2: '#FFC956',
    light3: '#FF8FC0',
    light4: '#69E0B4',
  },
  createBackdropShapes: (layout) => [
    createSun(),
    ...addReflection([
      translateShapes([layout.space.radiusCm - 8, HORIZON_Y], [createPalm()]),
      createBunting(layout),
    ]),
  ],
  getTileBeat: (columnIndex, rowIndex) => columnIndex + rowIndex,
};
