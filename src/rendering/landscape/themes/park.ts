import type { LandscapeTheme } from '../landscapeTheme';
import type { LandscapeRole, LandscapeShape } from '../palette';
import { createHill, createPlain, createSun } from '../shapes/backdropShapes';
import {
  BURIED_COG,
  createScallopedSurface,
  GRASS_TUFT,
  PEBBLE,
  PEBBLE_CLUSTER,
} from '../shapes/groundShapes';
import { createBlockStairs } from '../shapes/obstacleShapes';
import {
  addSpin,
  addSway,
  createCircle,
  createEllipse,
  createPath,
  createRoundedPath,
  createStroke,
  placeShapes,
  repeatRadially,
} from '../shapes/primitives';

const FLOOR_HEIGHT_CM = 20;

function createHouse(x: number, floorCount: number, fill: LandscapeRole): LandscapeShape {
  const top = -floorCount * FLOOR_HEIGHT_CM;
  const windows = Array.from(
    { length: floorCount },
    (_, index) => `M-10 ${top + 12 + index * FLOOR_HEIGHT_CM}v4m20-4v4`,
  );
  const roofHeight = floorCount % 2 === 0 ? 20 : 0;
  const walls = createRoundedPath(`M-22 0V${top}L0 ${top - roofHeight}L22 ${top}V0Z`, fill, 3);
  return placeShapes([walls, createStroke(windows.join(''), 'farDetail', 7)], x, 0);
}

const FERRIS_WHEEL_SPOKE = [
  createStroke('M0 0V-54', 'farShade', 1.8),
  createCircle(0, -54, 8, 'accent'),
  createCircle(0, -54, 3.6, 'farDetail'),
];

const FERRIS_WHEEL: LandscapeShape[] = [
  { type: 'circle', center: [0, 0], radius: 54, stroke: 'farShade', strokeWidth: 3 },
  { type: 'circle', center: [0, 0], radius: 32, stroke: 'farShade', strokeWidth: 1.8 },
  addSpin(repeatRadially(FERRIS_WHEEL_SPOKE, 10), 0.008),
  createStroke('M-36 130L0 0L36 130', 'farShade', 5),
  createCircle(0, 0, 7, 'farDetail'),
];

const BLOSSOM_TREE = [
  addSway(
    [
      createCircle(-20, -58, 19, 'plantShade'),
      createCircle(18, -56, 18, 'plantShade'),
      createCircle(-8, -78, 22, 'plant'),
      createCircle(17, -70, 20, 'plant'),
      createCircle(-2, -60, 18, 'plant'),
      createStroke('M0 0V-56M0-36L12-52M0-44L-11-58', 'trunk', 4.5),
      createStroke('M-16-82h.1M2-90h.1M22-76h.1M-27-60h.1M8-72h.1M27-58h.1', 'white', 4),
    ],
    1.6,
  ),
];

const HEDGE = [
  createCircle(-24, -12, 20, 'nearShade'),
  createCircle(2, -20, 25, 'nearShade'),
  createCircle(28, -10, 19, 'nearShade'),
];

const LAMP_POST = [
  createStroke('M0 0V-72M-4 0H4M-5-72H5', 'trunk', 3),
  createCircle(0, -81, 8, 'white'),
];

const BENCH = [
  createStroke('M-16 0V-24M16 0V-24', 'trunk', 2.6),
  createStroke('M-21-23H21M-21-17H21M-23-10H23', 'white', 4),
];

const KITE = [
  addSway(
    [
      { ...createStroke('M0 0Q50-90 62-210', 'white', 1), opacity: 0.8 },
      createStroke('M56-190Q62-174 76-178T98-168', 'white', 1.4),
      createStroke('M68-178h.1M84-179h.1M98-168h.1', 'pink', 5),
      createPath('M68-234L82-212L56-190L48-220Z', 'yellow'),
      createPath('M68-234L64-216L82-212ZM48-220L64-216L56-190Z', 'coral'),
    ],
    2,
  ),
];

function createTulip(color: LandscapeRole, phase: number): LandscapeShape {
  const stem = createStroke('M0 2V-14M0-2Q-5-4-5-9', 'surfaceShade', 1.6);
  return addSway(
    [stem, createRoundedPath('M-4-22L-2-19L0-22L2-19L4-22C6-11-6-11-4-22Z', color, 0.6)],
    8,
    phase,
  );
}

export const PARK_THEME: LandscapeTheme = {
  colors: {
    skyTop: '#84DDDD',
    skyMiddle: '#C6F1E6',
    skyHorizon: '#FFF9DF',
    sun: '#FFF3B0',
    cloud: '#FFFFFF',
    cloudShade: '#DDF5EE',
    far: '#CFE6E6',
    farShade: '#B7D9E0',
    farDetail: '#F3FBF3',
    near: '#DDF2BC',
    nearShade: '#BCE5B0',
    plant: '#FFD9E4',
    plantShade: '#FAC3D6',
    trunk: '#BFA5A8',
    accent: '#FBC9C0',
    accentShade: '#F0B0AA',
    surface: '#93D467',
    surfaceShade: '#6DB652',
    soil: '#C99672',
    soilShade: '#BA8563',
    pebble: '#E2B994',
    dust: '#FFFFFF',
  },
  sun: createSun(-92, -318, 22),
  farShapes: [
    createHouse(-400, 7, 'farShade'),
    createHouse(-290, 8, 'farShade'),
    createHouse(-170, 7, 'farShade'),
    createHouse(-90, 8, 'farShade'),
    createHouse(225, 8, 'farShade'),
    createHouse(340, 7, 'farShade'),
    placeShapes(FERRIS_WHEEL, 84, -152),
    createHouse(-345, 6, 'far'),
    createHouse(-235, 5, 'far'),
    createHouse(-128, 6, 'far'),
    createHouse(-48, 5, 'far'),
    createHouse(0, 4, 'far'),
    createHouse(182, 5, 'far'),
    createHouse(280, 6, 'far'),
    createHouse(410, 4, 'far'),
    createPlain(58, 'far'),
  ],
  nearShapes: [
    placeShapes(KITE, -30, -50, 1.2),
    ...[-390, -240, -70, 40, 215, 330].map((x) => placeShapes(HEDGE, x, -32)),
    createHill(-200, 420, 52, 'near'),
    createHill(170, 440, 58, 'near'),
    createPlain(34, 'near'),
    placeShapes(BLOSSOM_TREE, -310, -24),
    placeShapes(LAMP_POST, -200, -24),
    placeShapes(BLOSSOM_TREE, -128, -20, 1.1),
    placeShapes(BENCH, 78, -34, 0.9),
    placeShapes(BLOSSOM_TREE, 180, -42, 1.05),
    placeShapes(LAMP_POST, 255, -42),
    placeShapes(BLOSSOM_TREE, 350, -26, 1.2),
  ],
  windParticle: createEllipse([0, 0], [4.6, 2.8], 'pink'),
  surfaceProps: [createTulip('coral', 0), GRASS_TUFT, createTulip('yellow', 0.5), GRASS_TUFT],
  buriedProps: [PEBBLE_CLUSTER, PEBBLE, BURIED_COG, PEBBLE],
  createSurface: (span) => createScallopedSurface(span, { widthCm: 13, heightCm: 5 }),
  createStructure: createBlockStairs,
};
