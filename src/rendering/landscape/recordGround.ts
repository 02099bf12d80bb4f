import { getItem } from '@/domain/arrays';

import { computeNoise } from './curves';
import { CHUNK_WIDTH_CM, getSurfaceY, levelSpans, splitSpan, type GroundSpan } from './groundSpans';
import type { LandscapeTheme } from './landscapeTheme';
import type { LandscapeShape } from './palette';
import { createSoil, createStrata } from './shapes/groundShapes';
import { createBumper, createGapWall } from './shapes/obstacleShapes';
import { groupShapes } from './shapes/primitives';
import type { Sprite } from './sprites';

/** Ground drawn beyond each bumper: more than half of the widest view. */
const OVERSCAN_CM = 900;

type Scatter = { spacingCm: number; minDepthCm: number; depthRangeCm: number };

const SURFACE_SCATTER: Scatter = { spacingCm: 62, minDepthCm: 0, depthRangeCm: 0 };
const BURIED_SCATTERS: Scatter[] = [
  { spacingCm: 58, minDepthCm: 46, depthRangeCm: 40 },
  { spacingCm: 110, minDepthCm: 100, depthRangeCm: 60 },
];

/** Cycles through `props`, with one at a random position in each cell of the ground. */
function scatterProps(
  props: readonly Sprite[],
  spans: readonly GroundSpan[],
  scatter: Scatter,
): Sprite[] {
  return spans
    .flatMap((span) => splitSpan(span, scatter.spacingCm))
    .map((cell, index) => {
      // The middle half of the cell keeps a prop clear of its neighbors and of any edge.
      const x = cell.left + (cell.right - cell.left) * (0.25 + 0.5 * computeNoise(index, 1));
      const depthCm = scatter.minDepthCm + scatter.depthRangeCm * computeNoise(index, 2);
      return { ...getItem(props, index % props.length), x, y: getSurfaceY(cell, x) + depthCm };
    });
}

function createLevelSpan(left: number, y: number): GroundSpan {
  return { left, right: left + OVERSCAN_CM, leftY: y, rightY: y, isGap: false };
}

function createGapWalls(spans: readonly GroundSpan[]): LandscapeShape[] {
  return spans.flatMap((span, index) =>
    span.isGap ? [createGapWall(span, getItem(spans, index - 1).rightY)] : [],
  );
}

/** Returns the sprites of the terrain, its props and its end bumpers, in draw order. */
export function recordGround(
  theme: LandscapeTheme,
  terrainSpans: readonly GroundSpan[],
  recordSprites: (shapes: readonly LandscapeShape[]) => Sprite[],
): Sprite[] {
  const { left, leftY } = getItem(terrainSpans, 0);
  const { right, rightY } = getItem(terrainSpans, terrainSpans.length - 1);
  const spans = [
    createLevelSpan(left - OVERSCAN_CM, leftY),
    ...terrainSpans,
    createLevelSpan(right, rightY),
  ];
  const soilSpans = theme.createStructure ? levelSpans(spans) : spans;
  const chunks = soilSpans.flatMap((span) => splitSpan(span, CHUNK_WIDTH_CM));
  const surfaceChunks = chunks.filter((chunk) => !chunk.isGap && !theme.isBare?.(chunk));
  const buriedProps = recordSprites(theme.buriedProps);

  return [
    ...scatterProps(recordSprites(theme.surfaceProps), surfaceChunks, SURFACE_SCATTER),
    ...recordSprites([
      ...createGapWalls(spans),
      createBumper(left, leftY, -1),
      createBumper(right, rightY, 1),
      ...(theme.createStructure?.(spans) ?? []),
      ...soilSpans.map(createSoil),
      ...chunks.map((chunk) => groupShapes(createStrata(chunk))),
      ...surfaceChunks.map((chunk) => groupShapes(theme.createSurface(chunk))),
    ]),
    ...BURIED_SCATTERS.flatMap((scatter) => scatterProps(buriedProps, chunks, scatter)),
  ];
}
