import { computeNoise } from '../curves';
import { BACKDROP_PERIOD_CM } from '../landscapeTheme';
import type { LandscapeRole, LandscapeShape } from '../palette';
import {
  addBobbing,
  addSpin,
  createCircle,
  createPath,
  createRect,
  createStroke,
  FILL_DEPTH_CM,
  groupShapes,
  placeShapes,
  SEAM_OVERLAP_CM,
} from './primitives';

export const CLOUD: LandscapeShape[] = [
  createRect([-42, -18, 84, 21], 'cloudShade', 10.5),
  createRect([-42, -21, 84, 21], 'cloud', 10.5),
  createCircle(-12, -22, 18, 'cloud'),
  createCircle(15, -19, 14, 'cloud'),
];

export const CLOUD_SHAPES: LandscapeShape[] = [
  placeShapes(CLOUD, -380, -275, 0.8),
  placeShapes(CLOUD, -290, -430, 1.1),
  placeShapes(CLOUD, -210, -560, 0.9),
  placeShapes(CLOUD, -95, -275, 1),
  placeShapes(CLOUD, -20, -385, 0.6),
  placeShapes(CLOUD, 70, -520, 1.1),
  placeShapes(CLOUD, 95, -228, 0.65),
  placeShapes(CLOUD, 215, -345, 1),
  placeShapes(CLOUD, 330, -245, 0.7),
  placeShapes(CLOUD, 380, -480, 0.8),
];

export function createSun(x: number, y: number, radius: number): LandscapeShape {
  return groupShapes([
    { ...createCircle(x, y, radius * 1.85, 'sun'), opacity: 0.16 },
    { ...createCircle(x, y, radius * 1.4, 'sun'), opacity: 0.3 },
    createCircle(x, y, radius, 'sun'),
  ]);
}

/** A dome on y = 0. Large shapes are convex, which Skia fills on the GPU without a mask. */
export function createHill(
  x: number,
  width: number,
  height: number,
  fill: LandscapeRole,
): LandscapeShape {
  // A cubic whose two control points are at height h peaks at 0.75 h.
  const controlY = -height / 0.75;
  const controlPoints = `${x - width / 5} ${controlY} ${x + width / 5} ${controlY}`;
  return createPath(`M${x - width / 2} 0C${controlPoints} ${x + width / 2} 0Z`, fill);
}

/** Fills one period of a backdrop layer from `height` downwards. */
export function createPlain(height: number, fill: LandscapeRole): LandscapeShape {
  const width = BACKDROP_PERIOD_CM + 2 * SEAM_OVERLAP_CM;
  return createRect([-width / 2, -height, width, FILL_DEPTH_CM], fill);
}

const WIND_STREAK: LandscapeShape[] = [
  { ...createStroke('M-34 0H16C30 0 30-16 20-16C14-16 12-10 16-8', 'white', 2.2), opacity: 0.8 },
  { ...createStroke('M-16 8H22', 'white', 2.2), opacity: 0.55 },
];

const WIND_STREAK_COUNT = 11;
const WIND_PARTICLE_COUNT = 30;
const MIN_WIND_HEIGHT_CM = 35;
const WIND_HEIGHT_RANGE_CM = 480;
/** Multiples of the golden ratio, modulo 1, cover an interval evenly without a visible pattern. */
const GOLDEN_RATIO = 1.618;

function scatterInAir(
  count: number,
  createShape: (phase: number) => LandscapeShape,
): LandscapeShape[] {
  return Array.from({ length: count }, (_, index) => {
    const x = ((index + computeNoise(index, 1)) / count - 0.5) * BACKDROP_PERIOD_CM;
    const height = MIN_WIND_HEIGHT_CM + ((index * GOLDEN_RATIO) % 1) * WIND_HEIGHT_RANGE_CM;
    const scale = 0.7 + 0.45 * computeNoise(index, 2);
    return placeShapes([createShape(computeNoise(index, 3))], x, -height, scale);
  });
}

export function createWindStreaks(): LandscapeShape[] {
  return scatterInAir(WIND_STREAK_COUNT, (phase) => addBobbing(WIND_STREAK, 6, phase));
}

export function createWindParticles(particle: LandscapeShape): LandscapeShape[] {
  return scatterInAir(WIND_PARTICLE_COUNT, (phase) =>
    addBobbing([addSpin([particle], 0.15, phase)], 16, phase),
  );
}
