import type { GroundSpan } from '../groundSpans';
import type { LandscapeTheme } from '../landscapeTheme';
import type { LandscapeRole, LandscapeShape } from '../palette';
import { CLOUD, createPlain, createSun } from '../shapes/backdropShapes';
import { createBand, createScallopedSurface } from '../shapes/groundShapes';
import {
  addBobbing,
  createCircle,
  createPath,
  createRect,
  createRoundedPath,
  createStroke,
  groupShapes,
  placeShapes,
} from '../shapes/primitives';

function createCloudBank(x: number, y: number, scale: number, fill: LandscapeRole): LandscapeShape {
  const puffs = [
    createCircle(-62, 8, 30, fill),
    createCircle(-22, -4, 38, fill),
    createCircle(26, 4, 32, fill),
    createCircle(64, 12, 26, fill),
  ];
  return placeShapes(puffs, x, y, scale);
}

function createHotAirBalloon(color: 'accent' | 'plant', phase: number): LandscapeShape[] {
  const shapes = [
    createStroke('M-7-16L-5-6M7-16L5-6', 'trunk', 1),
    createRect([-6, -7, 12, 9], 'trunk', 2.5),
    createPath('M-7-16C-44-48-24-76 0-76S44-48 7-16Z', color),
    createPath('M-4-16C-24-48-14-76 0-76S24-48 4-16Z', 'farDetail'),
    createPath('M-1.5-16C-9-48-5-76 0-76S9-48 1.5-16Z', color),
    createStroke('M-7-16H7', `${color}Shade`, 3),
  ];
  return [addBobbing(shapes, 5, phase)];
}

const BIRDS = [
  createStroke(
    'M-8-2Q-3-5 0 0Q3-5 8-2M14 10Q18 8 20 12Q22 8 26 10M-22 14Q-18 12-16 16Q-14 12-10 14',
    'trunk',
    1.4,
  ),
];

const SPARKLE_PATH = 'M0-5L1.3-1.3L5 0L1.3 1.3L0 5L-1.3 1.3L-5 0L-1.3-1.3Z';

const RUNWAY_LIGHT = groupShapes([
  createStroke('M0 1V-9', 'violet', 2),
  { ...createCircle(0, -12, 7, 'yellow'), opacity: 0.3 },
  createCircle(0, -12, 3.8, 'yellow'),
]);

const RAINBOW_COLORS = ['coral', 'yellow', 'mint', 'blue', 'violet'] as const;
const RAINBOW_STRIPE_CM = 4;

/** A rainbow that lies on a bed of cloud. */
function createRainbowRunway(span: GroundSpan): LandscapeShape[] {
  const bedDepthCm = (RAINBOW_COLORS.length - 1) * RAINBOW_STRIPE_CM;
  const bed = { ...span, leftY: span.leftY + bedDepthCm, rightY: span.rightY + bedDepthCm };
  return [
    ...createScallopedSurface(bed, { widthCm: 36, heightCm: 14 }),
    ...RAINBOW_COLORS.map((color, index) =>
      createBand(span, index * RAINBOW_STRIPE_CM, (index + 1.1) * RAINBOW_STRIPE_CM, color),
    ),
  ];
}

export const SUNSET_THEME: LandscapeTheme = {
  colors: {
    skyTop: '#BBA9F2',
    skyMiddle: '#FBD0DE',
    skyHorizon: '#FFE6B8',
    sun: '#FFF6D2',
    cloud: '#FFF3F2',
    cloudShade: '#F6D3E6',
    far: '#FCD6CE',
    farShade: '#F6C4D0',
    farDetail: '#FFF6EA',
    near: '#FFEFE8',
    nearShade: '#FDE1E0',
    plant: '#9ED8DE',
    plantShade: '#83C2CF',
    trunk: '#B592BC',
    accent: '#F9A6AE',
    accentShade: '#E88E9F',
    surface: '#FFFFFF',
    surfaceShade: '#C4AEEE',
    soil: '#D9C8F7',
    soilShade: '#CFBCF3',
    pebble: '#F6EEFF',
    dust: '#FFFFFF',
  },
  sun: createSun(72, -122, 44),
  farShapes: [
    placeShapes(createHotAirBalloon('plant', 0.3), -105, -300, 0.6),
    placeShapes(createHotAirBalloon('accent', 0.7), 235, -190, 0.55),
    placeShapes(BIRDS, 20, -215),
    ...[-380, -140, 200].map((x) => createCloudBank(x, -78, 1.2, 'farShade')),
    ...[-270, -40, 110, 350].map((x) => createCloudBank(x, -62, 1, 'far')),
    createPlain(60, 'far'),
  ],
  nearShapes: [
    placeShapes(createHotAirBalloon('accent', 0), -230, -190, 0.95),
    placeShapes(createHotAirBalloon('plant', 0.5), 400, -110, 0.9),
    ...[-330, -90, 170, 380].map((x) => createCloudBank(x, -34, 0.95, 'nearShade')),
    ...[-420, -210, 40, 270].map((x) => createCloudBank(x, -16, 0.9, 'near')),
    createPlain(16, 'near'),
  ],
  windParticle: createRoundedPath(SPARKLE_PATH, 'white', 0.4),
  surfaceProps: [RUNWAY_LIGHT],
  buriedProps: [
    createRoundedPath(SPARKLE_PATH, 'pebble', 0.8),
    placeShapes(CLOUD, 0, 6, 0.36),
    createCircle(0, 0, 2.4, 'pebble'),
  ],
  createSurface: createRainbowRunway,
};
