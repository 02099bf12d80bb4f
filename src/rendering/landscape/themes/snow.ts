import type { LandscapeTheme } from '../landscapeTheme';
import { createHill, createPlain, createSun } from '../shapes/backdropShapes';
import { createScallopedSurface, PEBBLE_CLUSTER } from '../shapes/groundShapes';
import { createTrestle } from '../shapes/obstacleShapes';
import {
  addBobbing,
  addShade,
  createCircle,
  createEllipse,
  createPath,
  createRect,
  createRoundedPath,
  createStroke,
  groupShapes,
  placeShapes,
} from '../shapes/primitives';

const MOUNTAIN = [
  createPath('M-150 0L-8-194Q0-204 8-194L150 0Z', 'far'),
  createPath('M-150 0L-8-194Q-4-199 0-199L-34 0Z', 'farShade'),
  createPath('M-43-146L-8-194Q0-204 8-194L43-146L24-154L12-136L-6-154L-24-138L-30-152Z', 'white'),
  createPath('M-43-146L-8-194Q-4-199 0-199L-8-152L-24-138L-30-152Z', 'farDetail'),
];

const PINE = [
  createStroke('M0 0V-16', 'trunk', 6),
  createRoundedPath('M-24-14L0-50L24-14Z', 'plantShade', 2.5),
  createRoundedPath('M-19-36L0-68L19-36Z', 'plant', 2.5),
  createRoundedPath('M-12-60L0-82L12-60L5-63L0-58L-5-63Z', 'white', 2.5),
];

const CABIN = [
  addBobbing([createCircle(19, -62, 4, 'white'), createCircle(27, -72, 5.5, 'white')], 3),
  createRect([11, -53, 9, 20], 'accentShade', 1.5),
  createPath('M-25 0V-26L0-46L25-26V0Z', 'accent'),
  createStroke('M-24-8H24M-24-16H24M-24-24H24', 'accentShade', 1.2),
  createStroke('M-30-24L0-48L30-24', 'white', 7),
  createRect([-7, -26, 14, 14], 'sun', 3),
];

const SNOWMAN = [
  createStroke('M-9-26L-21-34M9-26L21-35', 'trunk', 1.8),
  addShade(createCircle(0, -12, 15, 'white'), 3),
  addShade(createCircle(0, -34, 10.5, 'white'), 2),
  createStroke('M-8-26Q0-22 8-26L13-19', 'accent', 3.6),
  createStroke('M-2-37h.1M4-37h.1M2-15h.1M2-8h.1', 'trunk', 2.4),
  createPath('M1-34.5L11-32L1-31Z', 'yellowShade'),
  createPath('M-9-41C-8-53 8-53 9-41Z', 'accent'),
];

const SNOWDRIFT = groupShapes([
  createEllipse([0, 1], [15, 7], 'surface'),
  createEllipse([14, 1], [9, 4], 'surface'),
]);

const BERRY_TWIG = groupShapes([
  createStroke('M0 1V-14M0-5L-6-12M0-8L6-15', 'woodShade', 1.4),
  createStroke('M0-16h.1M-7-13h.1M7-16h.1', 'coral', 4.2),
]);

const ICE_CRYSTAL = createRoundedPath('M0-8L2-2L8 0L2 2L0 8L-2 2L-8 0L-2-2Z', 'pebble', 0.6);

const FROZEN_FISH = groupShapes([
  createRoundedPath('M10 0Q2-9-6 0Q2 9 10 0ZM-6 0L-11-4V4Z', 'pebble', 0.8),
  createCircle(5, -0.8, 1, 'soilShade'),
]);

export const SNOW_THEME: LandscapeTheme = {
  colors: {
    skyTop: '#93B4FA',
    skyMiddle: '#C3D7FF',
    skyHorizon: '#F1EEFF',
    sun: '#FFF4CC',
    cloud: '#FFFFFF',
    cloudShade: '#DFE7FF',
    far: '#CBD2F7',
    farShade: '#BAC2F0',
    farDetail: '#E6EAFD',
    near: '#DCEAFC',
    nearShade: '#CFE0F9',
    plant: '#AEE2D8',
    plantShade: '#98D3CE',
    trunk: '#A79BBE',
    accent: '#F2B3AE',
    accentShade: '#DF9C9E',
    surface: '#FAFDFF',
    surfaceShade: '#79B4E6',
    soil: '#A2D4F5',
    soilShade: '#8FC6F0',
    pebble: '#D9F0FF',
    dust: '#FFFFFF',
  },
  sun: createSun(-78, -322, 21),
  farShapes: [
    placeShapes(MOUNTAIN, -330, -20, 1.05),
    placeShapes(MOUNTAIN, -135, -20, 0.85),
    placeShapes(MOUNTAIN, 215, -20, 0.9),
    placeShapes(MOUNTAIN, 72, -20, 1.22),
    placeShapes(MOUNTAIN, 400, -20, 0.8),
    createPlain(50, 'far'),
  ],
  nearShapes: [
    placeShapes(CABIN, 250, -100),
    createHill(-170, 400, 80, 'nearShade'),
    createHill(240, 460, 104, 'nearShade'),
    createHill(-400, 340, 66, 'near'),
    createHill(90, 400, 66, 'near'),
    createPlain(28, 'near'),
    placeShapes(PINE, -340, -40),
    placeShapes(PINE, -165, -56, 0.7),
    placeShapes(PINE, -118, -16, 1.15),
    placeShapes(SNOWMAN, 78, -50, 0.9),
    placeShapes(PINE, 138, -66, 0.7),
    placeShapes(PINE, 172, -46, 1.1),
    placeShapes(PINE, 330, -70, 0.85),
    placeShapes(PINE, 395, -44, 1.15),
  ],
  windParticle: createStroke('M0-4.5V4.5M-3.9-2.2L3.9 2.2M-3.9 2.2L3.9-2.2', 'white', 1.5),
  surfaceProps: [SNOWDRIFT, BERRY_TWIG, SNOWDRIFT],
  buriedProps: [ICE_CRYSTAL, PEBBLE_CLUSTER, FROZEN_FISH, ICE_CRYSTAL, PEBBLE_CLUSTER],
  createSurface: (span) => createScallopedSurface(span, { widthCm: 30, heightCm: 8 }),
  createStructure: createTrestle,
};
