import { getItem } from '@/domain/arrays';

import { CHUNK_WIDTH_CM, splitSpan, type GroundSpan } from '../groundSpans';
import type { LandscapeShape } from '../palette';
import { createBand } from './groundShapes';
import {
  addShade,
  createCircle,
  createPath,
  createRect,
  createStroke,
  groupShapes,
  placeShapes,
} from './primitives';

const TOY_COLORS = ['yellow', 'coral', 'blue', 'violet'] as const;

function getToyColor(index: number) {
  return getItem(TOY_COLORS, index % TOY_COLORS.length);
}

const BLOCK_WIDTH_CM = 40;

function createBlockRow(span: GroundSpan, heightCm: number, rowIndex: number): LandscapeShape {
  const color = getToyColor(rowIndex);
  const { left, right, leftY: top } = span;
  const blocks = splitSpan(span, BLOCK_WIDTH_CM);
  const joints = blocks.map((block) => `M${block.right - 0.6} ${top + 0.6}v${heightCm - 1.2}`);
  const highlights = blocks.map((block) => `M${block.left + 5} ${top + 2.6}h11m4 0h1`);
  return groupShapes([
    createRect([left, top, right - left, heightCm + 0.5], `${color}Shade`, 1.5),
    createRect([left, top, right - left, heightCm * 0.78], color, 1.5),
    createStroke(joints.join(''), `${color}Shade`, 1.2),
    { ...createStroke(highlights.join(''), 'white', 1.5), opacity: 0.55 },
  ]);
}

/** One row of toy blocks for each upward step. A row ends where the terrain drops below it. */
export function createBlockStairs(spans: readonly GroundSpan[]): LandscapeShape[] {
  const terrainRight = getItem(spans, spans.length - 1).right;
  const rows = spans.flatMap((span, index) => {
    const heightCm = Math.min(0, spans[index - 1]?.rightY ?? 0) - span.leftY;
    const right = spans.slice(index).find(({ leftY }) => leftY > span.leftY)?.left ?? terrainRight;
    return heightCm > 0 ? [{ span: { ...span, right }, heightCm }] : [];
  });
  return rows.flatMap(({ span, heightCm }, rowIndex) =>
    splitSpan(span, CHUNK_WIDTH_CM).map((chunk) => createBlockRow(chunk, heightCm, rowIndex)),
  );
}

const TRESTLE_BAY_WIDTH_CM = 50;
const PLANK_WIDTH_CM = 17;
const DECK_THICKNESS_CM = 9;

function createTrestleChunk(span: GroundSpan): LandscapeShape {
  const bays = splitSpan(span, TRESTLE_BAY_WIDTH_CM);
  const braces = bays.map(
    ({ left, right, leftY, rightY }) =>
      `M${left + 2} ${leftY + DECK_THICKNESS_CM}L${right - 3} 3M${left + 2} 3L${right - 3} ${rightY + DECK_THICKNESS_CM}`,
  );
  const posts = bays.map(({ right, rightY }) => `M${right - 2} ${rightY + DECK_THICKNESS_CM}V4`);
  const nails = splitSpan(span, PLANK_WIDTH_CM).map(
    ({ left, right, leftY, rightY }) => `M${(left + right) / 2} ${(leftY + rightY) / 2 + 4.5}h.1`,
  );
  return groupShapes([
    createStroke(braces.join(''), 'woodShade', 3),
    createStroke(posts.join(''), 'wood', 7),
    createBand(span, 1, DECK_THICKNESS_CM + 3, 'coralShade'),
    createBand(span, 0, DECK_THICKNESS_CM, 'coral'),
    createStroke(nails.join(''), 'white', 2.6),
  ]);
}

/** A painted deck on wooden posts and cross braces, wherever the terrain is above y = 0. */
export function createTrestle(spans: readonly GroundSpan[]): LandscapeShape[] {
  return spans
    .filter(({ leftY, rightY }) => Math.min(leftY, rightY) < 0)
    .flatMap((span) => splitSpan(span, CHUNK_WIDTH_CM))
    .map(createTrestleChunk);
}

const CUSHION_WIDTH_CM = 30;
const CUSHION_PATH =
  'M-14-9Q0-13 14-9Q17-10 16-6Q18 0 16 6Q17 10 14 9Q0 12-14 9Q-17 10-16 6Q-18 0-16-6Q-17-10-14-9Z';

/** The far wall of a gap, from `rimY` down to its floor. */
export function createGapWall({ left, right, leftY }: GroundSpan, rimY: number): LandscapeShape {
  const createLayer = (top: number, fill: 'soilShade' | 'ink') =>
    createRect([left, top, right - left, leftY - top + 2], fill);
  const depthCm = leftY - rimY;
  return groupShapes([
    createLayer(rimY + 0.08 * depthCm, 'soilShade'),
    ...[0.08, 0.35, 0.62].map((fraction) => ({
      ...createLayer(rimY + fraction * depthCm, 'ink'),
      opacity: 0.14,
    })),
  ]);
}

/** Cushions whose centers are on the floor of a gap, so that a robot sinks into them. */
export function createCushions(gap: GroundSpan): LandscapeShape[] {
  return splitSpan(gap, CUSHION_WIDTH_CM).map(({ left, right, leftY }, index) => {
    const color = index % 2 === 0 ? 'blue' : 'pink';
    const cushion = [
      addShade(createPath(CUSHION_PATH, color), 3),
      createStroke('M-6-3L6 3M-6 3L6-3', `${color}Shade`, 1.1),
      createCircle(0, 0, 2.2, 'white'),
    ];
    return placeShapes(cushion, (left + right) / 2, leftY - 3, (right - left) / CUSHION_WIDTH_CM);
  });
}

const BUMPER_PAD_SIZE_CM = 56;
const BUMPER_PAD_COUNT = 14;

/** A tower of soft pads beside `edgeX`. `side` is -1 at the left end of a terrain and 1 at the right. */
export function createBumper(edgeX: number, groundY: number, side: -1 | 1): LandscapeShape {
  const size = BUMPER_PAD_SIZE_CM;
  const pads = Array.from({ length: BUMPER_PAD_COUNT }, (_, index) => {
    const color = getToyColor(index);
    const top = -(index + 1) * size;
    return [
      createRect([-size / 2, top, size, size + 1], `${color}Shade`, 15),
      createRect([-size / 2 + 6, top, size - 6, size - 5], color, 15),
      createCircle(2, top + size / 2 - 2, 5, 'white'),
    ];
  });
  return placeShapes(pads.flat(), edgeX + (side * size) / 2, groundY);
}
