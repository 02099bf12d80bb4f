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
import {
  addShade,
  addSpin,
  addSway,
  createCircle,
  createEllipse,
  createPath,
  createRect,
  createRoundedPath,
  createStroke,
  groupShapes,
  placeShapes,
  repeatRadially,
} from '../shapes/primitives';

const WINDMILL_SAIL = [
  createRect([0, -36, 10, 27], 'white', 2),
  createStroke('M0 0V-36', 'farShade', 2),
];

const WINDMILL = [
  createRoundedPath('M-14 0L-8-44H8L14 0Z', 'farDetail', 2),
  createPath('M-12-44C-11-60 11-60 12-44Z', 'accent'),
  createRect([-4, -16, 8, 16], 'farShade', 4),
  placeShapes([addSpin(repeatRadially(WINDMILL_SAIL, 4), 0.05, 0.11)], 0, -46),
  createCircle(0, -46, 3, 'accentShade'),
];

const TREE = [
  addSway(
    [
      addShade(createEllipse([0, -62], [23, 33], 'plant'), 6),
      createStroke('M0 0V-62M0-44L10-54M0-54L-8-62', 'trunk', 4),
    ],
    2,
  ),
];

const BARN = [
  createPath('M-26 0V-26L-17-42L0-49L17-42L26-26V0Z', 'accent'),
  createStroke('M-29-23L-18-43L0-50L18-43L29-23', 'white', 3.5),
  createRect([-10, -22, 20, 22], 'accentShade'),
  createStroke('M-10 0V-22H10V0L-10-22M-10 0L10-22', 'white', 1.6),
  createCircle(0, -34, 4, 'white'),
];

const FENCE = [
  createStroke('M-40 0V-20M-20 0V-20M0 0V-20M20 0V-20M40 0V-20', 'farDetail', 4),
  createStroke('M-46-15H46M-46-7H46', 'farDetail', 2.4),
];

const SHEEP = [
  createStroke('M-5 0V-6M5 0V-6', 'trunk', 2.2),
  createEllipse([0, -10], [11, 6.5], 'white'),
  createCircle(-4, -14, 5, 'white'),
  createCircle(3, -14.5, 5, 'white'),
  createEllipse([11, -12], [4.4, 3.4], 'trunk'),
];

function createFlower(petalColor: LandscapeRole, phase: number): LandscapeShape {
  const blossom = [
    ...repeatRadially([createCircle(0, -3.6, 2.7, petalColor)], 5),
    createCircle(0, 0, 2.3, 'yellow'),
  ];
  const stem = createStroke('M0 2V-16M0-4Q4-5 5-9', 'surfaceShade', 1.6);
  return addSway([stem, placeShapes(blossom, 0, -18)], 9, phase);
}

const MUSHROOM = groupShapes([
  createRect([-2.2, -8, 4.4, 10], 'white', 2),
  createPath('M-8-6C-8-17 8-17 8-6Z', 'coral'),
  createStroke('M-3.5-9h.1M1-11.5h.1M4.5-8.5h.1', 'white', 2.2),
]);

export const MEADOW_THEME: LandscapeTheme = {
  colors: {
    skyTop: '#86CBFF',
    skyMiddle: '#BFE4FF',
    skyHorizon: '#EAF7FF',
    sun: '#FFDE7A',
    cloud: '#FFFFFF',
    cloudShade: '#DDEFFF',
    far: '#C4E5F0',
    farShade: '#B2D8EE',
    farDetail: '#F6FCF8',
    near: '#C3EFCF',
    nearShade: '#A9E6C4',
    plant: '#8CDBB4',
    plantShade: '#74CCA6',
    trunk: '#5DB596',
    accent: '#F9B9AC',
    accentShade: '#EBA096',
    surface: '#5CCB98',
    surfaceShade: '#3FAE82',
    soil: '#EBB47F',
    soilShade: '#E0A36E',
    pebble: '#F7D2A6',
    dust: '#FFFBF0',
  },
  sun: createSun(88, -292, 24),
  farShapes: [
    createHill(-330, 380, 150, 'farShade'),
    createHill(-70, 340, 168, 'farShade'),
    createHill(290, 360, 160, 'farShade'),
    placeShapes(WINDMILL, 92, -116, 0.95),
    createHill(-200, 360, 118, 'far'),
    createHill(90, 380, 122, 'far'),
    createHill(420, 340, 108, 'far'),
    createPlain(50, 'far'),
  ],
  nearShapes: [
    placeShapes(BARN, 262, -76),
    createHill(-130, 400, 84, 'nearShade'),
    createHill(260, 420, 80, 'nearShade'),
    createHill(-380, 360, 60, 'near'),
    createHill(70, 380, 58, 'near'),
    createPlain(26, 'near'),
    placeShapes(TREE, -330, -36, 0.9),
    placeShapes(SHEEP, -250, -22),
    placeShapes(TREE, -185, -48, 0.7),
    placeShapes(TREE, -122, -16, 1.05),
    placeShapes(SHEEP, 70, -38, 0.9),
    placeShapes(SHEEP, 104, -30, 0.7),
    placeShapes(TREE, 168, -14, 1.1),
    placeShapes(FENCE, 250, -12),
    placeShapes(TREE, 345, -44, 0.7),
    placeShapes(TREE, 395, -16, 1),
  ],
  windParticle: createPath('M-6 0Q0-6 6 0Q0 6-6 0Z', 'surface'),
  surfaceProps: [
    GRASS_TUFT,
    createFlower('white', 0),
    GRASS_TUFT,
    MUSHROOM,
    createFlower('pink', 0.4),
  ],
  buriedProps: [PEBBLE, PEBBLE_CLUSTER, PEBBLE, BURIED_COG, PEBBLE_CLUSTER],
  createSurface: (span) => createScallopedSurface(span, { widthCm: 18, heightCm: 6 }),
};
