// The origin of each shape is the middle of its zone, at ground level.
import type { LandscapeRole, LandscapeShape } from '@/rendering/landscape/palette';
import {
  addShade,
  createCircle,
  createEllipse,
  createPath,
  createRect,
  createRoundedPath,
  createStroke,
  placeShapes,
  repeatRadially,
} from '@/rendering/landscape/shapes/primitives';

function formatBasinPath(radius: number, depth: number, cornerSize: number): string {
  const floorRadius = radius - cornerSize;
  const wallDepth = depth - cornerSize;
  return `M${-radius} 0V${wallDepth}Q${-radius} ${depth} ${-floorRadius} ${depth}H${floorRadius}Q${radius} ${depth} ${radius} ${wallDepth}V0Z`;
}

function createPit(radius: number, depth: number): LandscapeShape[] {
  const path = formatBasinPath(radius, depth, 16);
  return [createPath(path, 'soilShade'), { ...createPath(path, 'ink'), opacity: 0.28 }];
}

export const TRAMPOLINE_DEPTH_CM = 52;

const COIL_SPRING = [
  createStroke('M9 14L-9 19M9 24L-9 29M9 34L-9 39', 'yellowShade', 4),
  createStroke('M-9 9L9 14M-9 19L9 24M-9 29L9 34M-9 39L9 44', 'yellow', 4),
  createRect([-14, 45, 28, 7], 'blue', 3),
];

export function createTrampolinePit(radius: number): LandscapeShape[] {
  return createPit(radius, TRAMPOLINE_DEPTH_CM);
}

export function createTrampoline(radius: number): LandscapeShape[] {
  const rim = { type: 'ellipse', center: [0, 0], radii: [radius - 5, 9] } satisfies LandscapeShape;
  return [
    ...[-0.62, 0, 0.62].map((fraction) => placeShapes(COIL_SPRING, fraction * radius, 0)),
    { ...rim, center: [0, 4], stroke: 'coralShade', strokeWidth: 8 },
    { ...rim, fill: 'ink', stroke: 'coral', strokeWidth: 7 },
    { ...rim, stroke: 'white', strokeWidth: 7, dash: [11, 21] },
    { type: 'ellipse', center: [0, 0], radii: [22, 2.4], stroke: 'violet', strokeWidth: 1.5 },
  ];
}

const FAN_ROTOR: LandscapeShape = {
  type: 'group',
  animation: { type: 'spin', driver: 'time', rate: 2.2 },
  shapes: repeatRadially([createPath('M0 0C-13-8-9-22 1-22C9-22 8-9 0 0Z', 'white')], 4),
};

function createRibbon(x: number, color: LandscapeRole, phase: number): LandscapeShape {
  return {
    type: 'group',
    translate: [x, 0],
    animation: { type: 'rotor', driver: 'time', rate: 3, phase },
    shapes: [createStroke('M0 0Q-7-8 0-16T0-32', color, 3.6)],
  };
}

export function createFan(radius: number): LandscapeShape[] {
  const slots = [-3, -2, -1, 0, 1, 2, 3].map((index) => `M${(index * radius) / 4} 2v4`);
  return [
    ...createPit(radius, 74),
    createRoundedPath(`M${8 - radius} 8H${radius - 8}L24 48H-24Z`, 'blueShade', 2),
    createRect([-22, 66, 44, 8], 'blueShade', 4),
    addShade(createCircle(0, 40, 30, 'blue'), 3),
    createCircle(0, 40, 24.5, 'ink'),
    placeShapes([FAN_ROTOR], 0, 40),
    createCircle(0, 40, 5, 'coral'),
    createRibbon(-0.62 * radius, 'coral', 0),
    createRibbon(0, 'violet', 0.35),
    createRibbon(0.62 * radius, 'mintShade', 0.6),
    createRect([-radius - 2, 0, 2 * radius + 4, 12], 'yellowShade', 5),
    createRect([-radius - 2, -1, 2 * radius + 4, 10], 'yellow', 5),
    createStroke(slots.join(''), 'ink', 3.4),
  ];
}

const AIR_COLUMN_LAYER_COUNT = 6;

/** Translucent layers of different heights, so that the column fades as the air slows. */
export function createAirColumn(radius: number, height: number): LandscapeShape[] {
  return Array.from({ length: AIR_COLUMN_LAYER_COUNT }, (_, index) => {
    const top = (-height * (index + 1)) / AIR_COLUMN_LAYER_COUNT;
    const path = `M${-radius} 0V${top + 24}Q0 ${top - 24} ${radius} ${top + 24}V0Z`;
    return { ...createPath(path, 'white'), opacity: 0.11 };
  });
}

export const AIR_CHEVRON = createStroke('M-9 4L0-4L9 4', 'blue', 3.6);

function createFish(x: number, y: number, color: LandscapeRole, phase: number): LandscapeShape {
  return {
    type: 'group',
    translate: [x, y],
    animation: { type: 'oscillate', driver: 'time', rate: 0.25, translate: [9, 2], phase },
    shapes: [
      createRoundedPath('M-7 0L-15-5V5Z', color, 1),
      createEllipse([0, 0], [10, 6.5], color),
      createCircle(5, -1.5, 1.4, 'ink'),
    ],
  };
}

export function createFrozenPond(radius: number): LandscapeShape[] {
  const icicles = [-0.8, -0.55, -0.15, 0.2, 0.45, 0.8].map(
    (fraction, index) =>
      `M${fraction * radius - 5} 14l5 ${index % 2 === 0 ? 12 : 8}L${fraction * radius + 5} 14Z`,
  );
  const glints = [-0.7, -0.1, 0.55].map((fraction) => `M${fraction * radius} 11l7-7m3 7l7-7`);
  return [
    createPath(formatBasinPath(radius, 64, 46), 'blueShade'),
    createPath(formatBasinPath(radius - 6, 48, 38), 'blue'),
    createFish(-0.35 * radius, 38, 'yellow', 0),
    createFish(0.35 * radius, 44, 'coral', 0.4),
    createRoundedPath(icicles.join(''), 'white', 0.8),
    createRect([-radius - 2, 0, 2 * radius + 4, 15], 'white', 4),
    { ...createRect([-radius - 2, 2.5, 2 * radius + 4, 12.5], 'blue', 4), opacity: 0.38 },
    createStroke(glints.join(''), 'white', 2.4),
    ...[-radius - 4, radius + 4].map((x) => addShade(createEllipse([x, 4], [15, 9], 'white'), 3)),
  ];
}
