import type { LandscapeTheme } from '../landscapeTheme';
import { createHill, createPlain, createSun } from '../shapes/backdropShapes';
import { createScallopedSurface, PEBBLE, PEBBLE_CLUSTER } from '../shapes/groundShapes';
import {
  addShade,
  addSpin,
  createCircle,
  createEllipse,
  createPath,
  createRoundedPath,
  createStroke,
  groupShapes,
  placeShapes,
  repeatRadially,
} from '../shapes/primitives';

const MESA = [
  createRoundedPath('M-110 0L-52-92H52L110 0Z', 'far', 4),
  createRoundedPath('M-50-90L-44-156H42L50-90Z', 'far', 6),
  createRoundedPath('M-110 0L-52-92L-46-158H-28L-30-92L-56 0Z', 'farShade', 4),
  createStroke('M-14-140H30M-4-124H42M-16-98H12M24-98H44M0-76H54', 'farDetail', 4),
];

const ROCK_ARCH = [
  createRoundedPath(
    'M-78 0L-60-72L-52-116L-22-134L34-130L56-108L62-66L80 0H40L34-72Q28-104-2-102T-34-66L-42 0Z',
    'farShade',
    4,
  ),
  createStroke('M-20-121H16M42-88H50M-54-62H-44', 'far', 4),
];

const SAGUARO = [
  createStroke('M0-26H-10Q-18-26-18-34V-48M0-38H10Q18-38 18-46V-60', 'plantShade', 10),
  createStroke('M0-4V-74', 'plant', 15),
  createStroke('M-2-8V-72', 'plantShade', 1.4),
  createStroke('M3-20v-5M3-40v-5M3-60v-5', 'farDetail', 1.4),
  createCircle(3, -82, 4, 'accent'),
];

const WIND_PUMP = [
  createStroke('M-13 0L0-84L13 0M-10-18H10L-7-42H7L-4-62H4M0-84H24', 'trunk', 2),
  createRoundedPath('M20-84L32-91V-77Z', 'accent', 1),
  placeShapes([addSpin(repeatRadially([createPath('M0 0L-4-20H4Z', 'white')], 8), 0.14)], 0, -84),
  createCircle(0, -84, 3, 'trunk'),
];

const BARREL_CACTUS = groupShapes([
  addShade(createEllipse([0, -7], [8, 10], 'mint'), 2.5),
  createStroke('M0-15V0M4-13Q6-7 4 0', 'mintShade', 1),
  createStroke('M-2.4-18h.1M2.4-18h.1M0-20h.1', 'pink', 4),
]);

const ROCKS = groupShapes([
  createEllipse([0, -1], [10, 7], 'soil'),
  createEllipse([10, 0], [6, 4], 'pebble'),
]);

const DRY_GRASS = createStroke('M-2 1L-8-9M0 1L-2-13M1 1L4-12M3 1L9-7', 'surfaceShade', 1.6);

const BONE = groupShapes([
  createStroke('M-8 2L8-2', 'farDetail', 3.6),
  createStroke('M-10 .4h.1M-9 4.4h.1M9-4.4h.1M10-.4h.1', 'farDetail', 5),
]);

const AMMONITE = createStroke(
  'M0 0C2-2 4 1 2 3C-2 6-6 1-4-3C-1-9 8-6 8 1C8 6 4 9 0 9',
  'farDetail',
  2.2,
);

export const CANYON_THEME: LandscapeTheme = {
  colors: {
    skyTop: '#FFC978',
    skyMiddle: '#FFE6B0',
    skyHorizon: '#FFF7E2',
    sun: '#FFFDF2',
    cloud: '#FFF8E8',
    cloudShade: '#FFE9C4',
    far: '#F9D2B4',
    farShade: '#F2BEA4',
    farDetail: '#FDE8D0',
    near: '#FEEBC6',
    nearShade: '#FADDB0',
    plant: '#ABD9AE',
    plantShade: '#92C9A0',
    trunk: '#D3A488',
    accent: '#F9AFA6',
    accentShade: '#EB978F',
    surface: '#F9C978',
    surfaceShade: '#C9694A',
    soil: '#E58B5E',
    soilShade: '#D47650',
    pebble: '#F2AC7E',
    dust: '#FFFFFF',
  },
  sun: createSun(60, -285, 32),
  farShapes: [
    placeShapes(MESA, -360, -30, 0.55),
    placeShapes(MESA, -160, -10, 1.05),
    placeShapes(ROCK_ARCH, 44, -24, 0.9),
    placeShapes(MESA, 185, -20, 1.05),
    placeShapes(ROCK_ARCH, 370, -24, 0.75),
    createPlain(58, 'far'),
  ],
  nearShapes: [
    createHill(-150, 380, 66, 'nearShade'),
    createHill(250, 400, 70, 'nearShade'),
    createHill(-390, 340, 50, 'near'),
    createHill(50, 360, 46, 'near'),
    createPlain(24, 'near'),
    placeShapes(SAGUARO, -330, -22, 0.9),
    placeShapes(SAGUARO, -120, -14),
    placeShapes(SAGUARO, 62, -36, 0.5),
    placeShapes(SAGUARO, 152, -14, 1.1),
    placeShapes(WIND_PUMP, 262, -58),
    placeShapes(SAGUARO, 370, -18, 0.8),
  ],
  windParticle: createStroke('M-4 0h.1M3-3h.1M2 4h.1', 'pebble', 2.6),
  surfaceProps: [DRY_GRASS, ROCKS, BARREL_CACTUS],
  buriedProps: [PEBBLE, BONE, PEBBLE_CLUSTER, AMMONITE, PEBBLE_CLUSTER],
  createSurface: (span) => createScallopedSurface(span, { widthCm: 42, heightCm: 4 }),
};
