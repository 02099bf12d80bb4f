import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { computeNoise } from '@/rendering/landscape/curves';
import type { GroundSpan } from '@/rendering/landscape/groundSpans';
import { BACKDROP_PERIOD_CM, type LandscapeTheme } from '@/rendering/landscape/landscapeTheme';
import type { LandscapeShape } from '@/rendering/landscape/palette';
import { createHill, createPlain, createSun } from '@/rendering/landscape/shapes/backdropShapes';
import {
  BURIED_COG,
  createScallopedSurface,
  GRASS_TUFT,
  PEBBLE,
  PEBBLE_CLUSTER,
} from '@/rendering/landscape/shapes/groundShapes';
import {
  addShade,
  addSway,
  createCircle,
  createEllipse,
  createPath,
  createRoundedPath,
  createStroke,
  groupShapes,
  placeShapes,
} from '@/rendering/landscape/shapes/primitives';
import { PLAYGROUND_COLORS } from '@/rendering/landscape/themes/playgroundColors';
import type { GravityId } from '@/simulation/free-play/conditions';
import { getZoneIdAt, type ZoneId } from '@/simulation/free-play/playground';

import { LEAF, SPARKLE } from '../scenery/sceneryShapes';

const STAR_COUNT = 90;

const STARS = Array.from({ length: STAR_COUNT }, (_, index) => {
  const x = ((index + computeNoise(index, 1)) / STAR_COUNT - 0.5) * BACKDROP_PERIOD_CM;
  const star = index % 4 === 0 ? SPARKLE : createCircle(0, 0, 1.7, 'white');
  return placeShapes(
    [star],
    x,
    100 - 720 * computeNoise(index, 2),
    0.6 + 0.5 * computeNoise(index, 3),
  );
});

const EARTH = [
  { ...createCircle(0, 0, 42, 'sun'), opacity: 0.16 },
  addShade(createCircle(0, 0, 32, 'blue'), 7),
  createRoundedPath('M-17-19L-2-24L2-14L-7-7L-6 3L-19-5Z', 'mint', 3),
  createRoundedPath('M10-1L24-5L24 8L13 22L7 11Z', 'mint', 3),
];

const GIANT_PLANET: LandscapeShape = {
  type: 'group',
  rotate: -16,
  shapes: [
    createStroke('M-112 0A112 24 0 0 1 112 0', 'sun', 11),
    addShade(createCircle(0, 0, 66, 'yellow'), 13),
    {
      ...createStroke('M-48-34Q0-24 48-34M-58-10Q0 2 58-10M-40 42Q0 50 40 42', 'coral', 8),
      opacity: 0.45,
    },
    createStroke('M-112 0A112 24 0 0 0 112 0', 'sun', 11),
  ],
};

const SKY_SHAPES: Record<GravityId, LandscapeShape> = {
  moon: groupShapes([...STARS, placeShapes(EARTH, 108, -310)]),
  earth: createSun(108, -310, 26),
  heavy: placeShapes([GIANT_PLANET], 78, -330),
};

/** Mountains and trees grow taller where gravity is weaker. */
const HEIGHT_SCALES: Record<GravityId, number> = { moon: 1.25, earth: 1, heavy: 0.62 };

const MOUNTAIN = [
  createPath('M-150 0L-16-156Q0-172 16-156L150 0Z', 'farShade'),
  createPath(
    'M-42-126L-16-156Q0-172 16-156L42-126Q28-112 15-126Q0-108-15-126Q-28-112-42-126Z',
    'farDetail',
  ),
];

const POPLAR = [
  addSway(
    [
      addShade(createEllipse([0, -52], [16, 36], 'plant'), 5),
      createStroke('M0 0V-52M0-30L7-39', 'trunk', 3.2),
    ],
    3,
  ),
];

const CRATER = groupShapes([
  createEllipse([0, 0], [13, 5], 'surface'),
  createEllipse([0, -2], [8, 1.8], 'surfaceShade'),
]);

const BARE_ZONE_IDS: ZoneId[] = ['fan', 'ice', 'trampoline'];

export function getSpanZoneId({ left, right }: GroundSpan): ZoneId {
  return getZoneIdAt((left + right) / 2 / CENTIMETERS_PER_METER);
}

export function createTheme(gravityId: GravityId): LandscapeTheme {
  const placeStretchedShapes = (
    shapes: LandscapeShape[],
    x: number,
    y: number,
    scale: number,
  ): LandscapeShape => ({
    type: 'group',
    shapes,
    translate: [x, y],
    scale: [scale, scale * HEIGHT_SCALES[gravityId]],
  });

  return {
    colors: PLAYGROUND_COLORS[gravityId],
    sun: SKY_SHAPES[gravityId],
    farShapes: [
      placeStretchedShapes(MOUNTAIN, -330, -30, 0.85),
      placeStretchedShapes(MOUNTAIN, -125, -30, 1),
      placeStretchedShapes(MOUNTAIN, 95, -30, 0.8),
      placeStretchedShapes(MOUNTAIN, 310, -30, 1.05),
      createHill(-230, 380, 100, 'far'),
      createHill(40, 360, 92, 'far'),
      createHill(380, 380, 104, 'far'),
      createPlain(50, 'far'),
    ],
    nearShapes: [
      createHill(-170, 420, 78, 'nearShade'),
      createHill(240, 440, 84, 'nearShade'),
      createHill(-400, 360, 56, 'near'),
      createHill(40, 400, 54, 'near'),
      createPlain(26, 'near'),
      placeStretchedShapes(POPLAR, -370, -34, 0.9),
      placeStretchedShapes(POPLAR, -335, -26, 0.7),
      placeStretchedShapes(POPLAR, -215, -56, 0.8),
      placeStretchedShapes(POPLAR, 108, -36, 0.75),
      placeStretchedShapes(POPLAR, 290, -60, 0.7),
      placeStretchedShapes(POPLAR, 325, -44, 0.95),
    ],
    windParticle: placeShapes([LEAF], 0, 0, 0.8),
    surfaceProps: [gravityId === 'moon' ? CRATER : GRASS_TUFT],
    buriedProps: [PEBBLE, PEBBLE_CLUSTER, BURIED_COG, PEBBLE, PEBBLE_CLUSTER],
    createSurface: (span) => createScallopedSurface(span, { widthCm: 22, heightCm: 7 }),
    isBare: (span) => BARE_ZONE_IDS.includes(getSpanZoneId(span)),
  };
}
