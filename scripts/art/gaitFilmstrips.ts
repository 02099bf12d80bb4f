// Usage: npm run inspect:gait -- [--arena id] [--start step] [--interval steps] [partId,...]...
// Writes one row for each build: a light robot with the named parts, by default each legs part.
import type { SkCanvas } from '@shopify/react-native-skia';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import { getPart, listPartsForSlot } from '@/domain/partCatalog';
import { ARENA_IDS, type ArenaId } from '@/domain/records';
import { buildSkeleton } from '@/domain/skeleton';
import { createPlacements, MATCHING_SLOTS } from '@/domain/slots';
import { STEPS_PER_SECOND } from '@/physics';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import { createFillPaint } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import { drawRobot } from '@/rendering/robot/drawRobot';
import { recordRobotArt } from '@/rendering/robot/robotArt';
import { ARENAS } from '@/simulation/environment/arenas';
import { createTerrainPolygons } from '@/simulation/environment/terrainProfile';
import { runArenaTest } from '@/simulation/runArenaTest';

import { loadHeadlessGraphics } from './headlessGraphics';
import { writeGridImage, type GridCell } from './writeGridImage';

const FRAME_COUNT = 10;
const ROWS_PER_IMAGE = 5;
const LAYOUT = { columnCount: FRAME_COUNT, cellWidthPx: 160, cellHeightPx: 250 };
const PIXELS_PER_CM = 0.85;
const GROUND_Y_PX = 220;
const GROUND_COLOR = '#7CCB9A';
const LIGHT_ROBOT = { head: 'head-screen', torso: 'torso-egg' };

type FilmOptions = { arenaId: ArenaId; startStep: number; intervalSteps: number };

function drawTerrain(graphics: Graphics, canvas: SkCanvas, arenaId: ArenaId): void {
  const paint = createFillPaint(graphics, GROUND_COLOR);
  canvas.scale(CENTIMETERS_PER_METER, -CENTIMETERS_PER_METER);
  for (const { vertices } of createTerrainPolygons(ARENAS[arenaId].environment.terrain)) {
    canvas.drawPath(graphics.Skia.Path.Polygon([...vertices], true), paint);
  }
}

function createRow(
  graphics: Graphics,
  partIds: readonly string[],
  colorScheme: number,
  { arenaId, startStep, intervalSteps }: FilmOptions,
): GridCell[] {
  const slotEntries = partIds.map((partId) => [MATCHING_SLOTS[getPart(partId).slot][0], partId]);
  const parts = createPlacements({ ...LIGHT_ROBOT, ...Object.fromEntries(slotEntries) });
  const art = recordRobotArt(graphics, buildSkeleton(parts), colorScheme);
  const { frames, samples } = runArenaTest(parts, arenaId);

  return Array.from({ length: FRAME_COUNT }, (_, frameIndex) => {
    const stepIndex = startStep + frameIndex * intervalSteps;
    const { torsoX } = getItem(samples, stepIndex);
    return {
      label: `${(stepIndex / STEPS_PER_SECOND).toFixed(2)} s, ${torsoX.toFixed(2)} m`,
      drawContent: (canvas) => {
        canvas.translate(LAYOUT.cellWidthPx / 2, GROUND_Y_PX);
        canvas.scale(PIXELS_PER_CM, PIXELS_PER_CM);
        canvas.translate(-torsoX * CENTIMETERS_PER_METER, 0);
        drawRobot(canvas, art, getItem(frames, stepIndex), { ...STATIC_ART_STATE, travel: torsoX });
        drawTerrain(graphics, canvas, arenaId);
      },
    };
  });
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      arena: { type: 'string', default: 'flat' },
      start: { type: 'string', default: '180' },
      interval: { type: 'string', default: '6' },
    },
  });
  const options = {
    arenaId: z.enum(ARENA_IDS).parse(values.arena),
    startStep: Number(values.start),
    intervalSteps: Number(values.interval),
  };
  const builds =
    positionals.length > 0 ? positionals : listPartsForSlot('legs').map((part) => part.id);
  const graphics = await loadHeadlessGraphics();
  const rows = builds.map((build, index) =>
    createRow(graphics, build.split(','), index % COLOR_SCHEMES.length, options),
  );

  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += ROWS_PER_IMAGE) {
    const outputPath = `screenshots/filmstrips/${options.arenaId}-${rowIndex / ROWS_PER_IMAGE + 1}.png`;
    writeGridImage(
      graphics,
      outputPath,
      rows.slice(rowIndex, rowIndex + ROWS_PER_IMAGE).flat(),
      LAYOUT,
    );
  }
}

void main();
