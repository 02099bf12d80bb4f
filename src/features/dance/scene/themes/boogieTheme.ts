import { HORIZON_Y, type DanceLayout } from '../danceLayout';
import { DISC_CENTER, type DanceShape, type DanceTheme } from '../danceTheme';
import { listIntegers } from '../listIntegers';
import {
  addReflection,
  oscillateShapes,
  rotateShapes,
  spinShapes,
  translateShapes,
} from '../shapeGroups';

const WHITE_KEY_COUNT = 42;
const WHITE_KEYS_PER_OCTAVE = 7;
/** The white keys of an octave that a black key follows. */
const SHARP_INDICES = [0, 1, 3, 4, 5];
const WHITE_KEY: DanceShape = { type: 'path', d: 'M-5.3-77L-6.5-93H6.5L5.3-77Z', fill: 'white' };
const BLACK_KEY: DanceShape = {
  type: 'rect',
  box: [-3.6, -94, 7.2, 10.5],
  radius: 1.5,
  fill: 'dark',
};
const CURTAIN_FOLD_WIDTH_CM = 15;

function createKeyboardRing(): DanceShape {
  const keyAngleDeg = 360 / WHITE_KEY_COUNT;
  const indices = listIntegers(0, WHITE_KEY_COUNT - 1);
  const whiteKeys = indices.map((index) => rotateShapes(keyAngleDeg * index, [WHITE_KEY]));
  const blackKeys = indices
    .filter((index) => SHARP_INDICES.includes(index % WHITE_KEYS_PER_OCTAVE))
    .map((index) => rotateShapes(keyAngleDeg * (index + 0.5), [BLACK_KEY]));
  return translateShapes(DISC_CENTER, [
    oscillateShapes({ rate: 1, scale: [0.008, 0.008] }, [
      {
        type: 'circle',
        center: [0, 0],
        radius: 95,
        fill: 'dark',
        stroke: 'light2',
        strokeWidth: 2,
      },
      spinShapes(192, [...whiteKeys, ...blackKeys]),
      { type: 'circle', center: [0, 0], radius: 76, fill: 'disc', shade: [7, -7] },
    ]),
  ]);
}

/** Extends from the right edge of the dance space to that of the window. */
function createCurtain({ space, visibleBounds }: DanceLayout): DanceShape[] {
  const { top, right } = visibleBounds;
  const lastFoldIndex = Math.ceil((right - space.radiusCm) / CURTAIN_FOLD_WIDTH_CM) + 3;
  return listIntegers(0, lastFoldIndex).map((index) => {
    const x = space.radiusCm + index * CURTAIN_FOLD_WIDTH_CM;
    return {
      type: 'path',
      d: `M${x - 34} ${top}Q${x - 30} -170 ${x} -120L${x - 8} ${HORIZON_Y}H${x + 60}V${top}Z`,
      fill: index % 2 === 0 ? 'prop' : 'propShade',
    };
  });
}

export const BOOGIE_THEME: DanceTheme = {
  colors: {
    wallTop: '#271E4B',
    wallBottom: '#54409A',
    disc: '#D3C4FB',
    discShade: '#BCA9F2',
    prop: '#A8356F',
    propShade: '#862A63',
    tile: '#4A3C84',
    dark: '#231A47',
    light1: '#6EC0FF',
    light2: '#FFC956',
    light3: '#FF82B8',
    light4: '#69E0B4',
  },
  createBackdropShapes: (layout) => [...addReflection(createCurtain(layout)), createKeyboardRing()],
  getTileBeat: (columnIndex, rowIndex) => columnIndex + 2 * rowIndex,
};
