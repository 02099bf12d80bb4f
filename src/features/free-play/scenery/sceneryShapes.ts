import type { LandscapeShape } from '@/rendering/landscape/palette';
import {
  addShade,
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
} from '@/rendering/landscape/shapes/primitives';

export const LEAF = groupShapes([
  createPath('M-9 0Q0-9 9 0Q0 9-9 0Z', 'accent'),
  createStroke('M-11 0H4', 'accentShade', 1.4),
]);

const APPLE = [
  createStroke('M0-5L1.5-9', 'woodShade', 1.8),
  addShade(createCircle(0, 0, 6.5, 'coral'), 2),
  { ...createCircle(2.4, -2.2, 1.5, 'white'), opacity: 0.8 },
];

export const TREE_TRUNK = [
  createStroke('M-4-92Q-30-117-80-114', 'woodShade', 6),
  addShade(createPath('M-14 4Q-6-50-8-150H8Q6-50 15 4Z', 'wood'), 5),
  createEllipse([2, -62], [3.5, 6], 'woodShade'),
];

export const TREE_CROWN = [
  addSway(
    [
      createCircle(-40, -44, 36, 'accentShade'),
      createCircle(44, -34, 37, 'accentShade'),
      createCircle(2, -26, 36, 'accentShade'),
      createCircle(-33, -53, 31, 'accent'),
      createCircle(48, -42, 32, 'accent'),
      createCircle(8, -72, 44, 'accent'),
      createCircle(8, -38, 33, 'accent'),
      createStroke('M-14-84q5 6 10 0M26-56q5 6 10 0M-20-38q5 6 10 0', 'accentShade', 2.6),
      placeShapes(APPLE, -38, -56),
      placeShapes(APPLE, 22, -88),
      placeShapes(APPLE, 8, -34),
      placeShapes(APPLE, 56, -38),
    ],
    1.5,
  ),
];

export const FLOWER_STEM = [
  createStroke('M0 3Q-3-16 0-36', 'surfaceShade', 3),
  createPath('M-1-8Q2-21 13-20Q11-8-1-8Z', 'surfaceShade'),
];

export const PETAL = createEllipse([0, 0], [5, 6.5], 'pinkShade');

export const FLOWER_HEAD = [
  ...repeatRadially([placeShapes([PETAL], 0, -8)], 6),
  addShade(createCircle(0, 0, 5.5, 'yellow'), 1.5),
];

export const MUSHROOM = [
  addShade(createRect([-6, -20, 12, 23], 'white', 5), 3),
  addShade(createPath('M-20-19C-20-44 20-44 20-19Q20-14 0-14T-20-19Z', 'coral'), 4),
  createCircle(-8, -24, 3.2, 'white'),
  createCircle(3, -31, 3, 'white'),
  createCircle(12, -22, 2.5, 'white'),
];

function createFace(eyeOffset: number): LandscapeShape[] {
  const eyes = [-eyeOffset, eyeOffset].map((x) => createEllipse([x, 0], [2, 2.6], 'ink'));
  return [
    { type: 'group', shapes: eyes, animation: { type: 'blink' } },
    createEllipse([-eyeOffset - 4, 5], [3, 2], 'pink'),
    createEllipse([eyeOffset + 4, 5], [3, 2], 'pink'),
    createStroke('M-3 4Q0 7.5 3 4', 'ink', 1.5),
  ];
}

export const RAIN_CLOUD = [
  createRect([-54, -26, 108, 31], 'whiteShade', 15.5),
  createRect([-53, -30, 108, 30], 'white', 15),
  createCircle(-15, -31, 25, 'white'),
  createCircle(20, -28, 19, 'white'),
  placeShapes(createFace(8), 0, -20, 1.35),
];

export const RAINBOW = (['coral', 'yellow', 'mint', 'violet'] as const).map((color, index) => {
  const radius = 84 - 7.5 * index;
  return createStroke(`M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0`, color, 8);
});

export const RAINDROP = createPath('M0-7Q4-1 4 2A4 4 0 0 1-4 2Q-4-1 0-7Z', 'blueShade');

/** The wing beats `rate` times in a reaction, whose progress is the `motor` driver. */
const BIRD_WING: LandscapeShape = {
  type: 'group',
  translate: [-1, -14],
  animation: { type: 'oscillate', driver: 'motor', rate: 16, rotate: -60 },
  shapes: [createPath('M-2-2Q8-7 16 0Q6 9-2-2Z', 'blueShade')],
};

/** Faces left. */
export const BIRD = [
  createStroke('M-3 0V-5M3 0V-5', 'yellowShade', 1.8),
  createRoundedPath('M8-12L20-21L19-11Z', 'blueShade', 1.2),
  createRoundedPath('M-14-23L-20-20.5L-14-18Z', 'yellowShade', 0.8),
  createEllipse([0, -13], [12, 10], 'blue'),
  createCircle(-7, -21, 8, 'blue'),
  createEllipse([-5, -10], [6, 5.5], 'white'),
  createCircle(-9, -22.5, 1.7, 'ink'),
  BIRD_WING,
];

export const FEATHER = createPath('M-6 0Q0-5 6 0Q0 3-6 0Z', 'blue');

export const MOLE = [
  addShade(createRect([-14, -44, 28, 44], 'violet', 14), 4),
  placeShapes(createFace(5), 1, -32),
  createCircle(-13, -17, 4.5, 'pink'),
  createCircle(14, -17, 4.5, 'pink'),
];

export const MOLEHILL = [
  createPath('M-28 3Q-22-14-10-12Q0-15 10-12Q22-14 28 3Z', 'soil'),
  createStroke('M-12-4h.1M2-7h.1M14-2h.1', 'pebble', 3.6),
];

export const SNOWMAN = [
  createStroke('M-18-32L-36-46M-30-41L-38-39M18-32L36-46M30-41V-50', 'woodShade', 2.6),
  addShade(createCircle(0, -21, 24, 'white'), 6),
  addShade(createCircle(0, -56, 17, 'white'), 4),
  createStroke('M-13-42Q0-36 13-42M8-39L12-27', 'coral', 6),
  createStroke('M1-25h.1M1-14h.1', 'ink', 4),
  placeShapes(createFace(5.5), 2, -58),
  createRoundedPath('M2-57.5L14-55L2-54.5Z', 'yellowShade', 0.8),
];

export const SNOWMAN_HAT = [
  createRect([-10, -10, 20, 18], 'ink', 3),
  createRect([-10, 1, 20, 5], 'mint'),
  createRect([-16, 5, 32, 5], 'ink', 2.5),
];

export const SPARKLE = createPath('M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z', 'yellow');
