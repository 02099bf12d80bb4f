import { HORIZON_Y, type DanceLayout } from '../danceLayout';
import { DISC_CENTER, type DanceShape, type DanceTheme, type LightRole } from '../danceTheme';
import { addReflection, oscillateShapes, rotateShapes, translateShapes } from '../shapeGroups';

const WAVELENGTH_CM = 40;
const WAVE_PATH = `c12 0 14-15 28-14c-7 4-3 14 ${WAVELENGTH_CM - 28} 14`;
const SURFBOARD_PATH = 'M-9 0C-19-50-17-104 0-132C17-104 19-50 9 0Z';

function createMoon(): DanceShape {
  return translateShapes(DISC_CENTER, [
    oscillateShapes({ rate: 1, scale: [0.02, 0.02] }, [
      { type: 'circle', center: [0, 0], radius: 104, fill: 'disc', opacity: 0.1 },
      { type: 'circle', center: [0, 0], radius: 90, fill: 'disc', opacity: 0.18 },
    ]),
    { type: 'circle', center: [0, 0], radius: 76, fill: 'disc', shade: [7, -7] },
  ]);
}

/** `travelCm` is the amplitude of the sideways motion; its sign sets the direction on beat 0. */
function createWaves(
  { visibleBounds }: DanceLayout,
  heightCm: number,
  fill: 'prop' | 'propShade',
  travelCm: number,
): DanceShape {
  const left = visibleBounds.left - WAVELENGTH_CM - heightCm;
  const waveCount = Math.ceil((visibleBounds.right - left) / WAVELENGTH_CM) + 1;
  const crestPath = `M${left} ${HORIZON_Y - heightCm}${WAVE_PATH.repeat(waveCount)}`;
  return oscillateShapes({ rate: 0.25, translate: [travelCm, 2] }, [
    { type: 'path', d: `${crestPath}V0H${left}Z`, fill },
    { type: 'path', d: crestPath, stroke: 'white', strokeWidth: 1.6, opacity: 0.75 },
  ]);
}

function createSurfboard(x: number, angleDeg: number, fill: LightRole): DanceShape {
  const stripes: DanceShape = {
    type: 'group',
    clip: { type: 'path', d: SURFBOARD_PATH },
    shapes: [{ type: 'path', d: 'M-20-92L20-104M-20-81L20-93', stroke: 'white', strokeWidth: 5 }],
  };
  return translateShapes(
    [x, HORIZON_Y + 4],
    [
      rotateShapes(angleDeg, [
        oscillateShapes({ rate: 0.5, rotate: 2 }, [
          { type: 'path', d: SURFBOARD_PATH, fill },
          stripes,
        ]),
      ]),
    ],
  );
}

export const SURF_THEME: DanceTheme = {
  colors: {
    wallTop: '#0E2A4D',
    wallBottom: '#12808C',
    disc: '#C4F5E4',
    discShade: '#A0E6D5',
    prop: '#3CB9C9',
    propShade: '#2394B5',
    tile: '#175B78',
    dark: '#0C2744',
    light1: '#69E0B4',
    light2: '#FFE08A',
    light3: '#6ED8FF',
    light4: '#FF8F80',
  },
  createBackdropShapes: (layout) => [
    createMoon(),
    createWaves(layout, 34, 'prop', 9),
    createWaves(layout, 14, 'propShade', -9),
    ...addReflection([
      createSurfboard(layout.space.radiusCm + 18, 12, 'light2'),
      createSurfboard(layout.space.radiusCm - 14, -2, 'light4'),
    ]),
  ],
  getTileBeat: (columnIndex, rowIndex) => rowIndex + 2 * Math.abs(columnIndex % 2),
};
