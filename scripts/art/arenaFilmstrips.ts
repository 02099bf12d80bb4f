// Usage: npm run inspect:arena -- [--times 0,1.5,...] [--scale 0.6] [--output path] [--forces]
//   [build:arena[:previousBuild]]...
// Writes one row of Test Arena frames for each pair. Times are seconds from the start of the run.
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import { ARENA_IDS } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { recordArenaScene } from '@/features/arena/scene/arenaScene';
import { drawArena } from '@/features/arena/scene/drawArena';
import { createRecordingTask } from '@/features/arena/testRecording';
import type { Graphics } from '@/rendering/graphics';
import { completeTask } from '@/simulation/task';

import { loadHeadlessGraphics } from './headlessGraphics';
import { writeGridImage, type GridCell } from './writeGridImage';

const DEFAULT_PAIRS = ['runner:flat', 'hopper:stairs', 'walker:gap', 'tracked:ramp', 'flyer:sky'];
/** The part of a 390 by 844 point phone that is above the panel during a run. */
const VIEWPORT = { width: 390, height: 720, stage: { left: 0, top: 119, right: 390, bottom: 720 } };

function getSampleBuild(buildName: string | undefined) {
  const parts = Object.entries(SAMPLE_BUILDS).find(([name]) => name === buildName)?.[1];
  if (parts === undefined) {
    throw new RangeError(`build "${buildName}" is not among ${Object.keys(SAMPLE_BUILDS).join()}`);
  }
  return parts;
}

type RowOptions = { timesS: number[]; scale: number; hasForceOverlay: boolean };

function createRow(
  graphics: Graphics,
  pair: string,
  colorScheme: number,
  { timesS, scale, hasForceOverlay }: RowOptions,
): GridCell[] {
  const [buildName, arenaName, previousBuildName] = pair.split(':');
  const arenaId = z.enum(ARENA_IDS).parse(arenaName);
  const previousParts = previousBuildName ? getSampleBuild(previousBuildName) : undefined;
  const design = { parts: getSampleBuild(buildName), colorScheme, previousParts };
  const scene = recordArenaScene(graphics, design, arenaId);
  const { timeline } = completeTask(createRecordingTask(scene, design, arenaId));
  return timesS.map((timeS) => ({
    label: `${pair} ${timeS} s`,
    drawContent: (canvas) => {
      canvas.scale(scale, scale);
      drawArena(canvas, scene, { timeline, startTimeS: 0 }, VIEWPORT, timeS, hasForceOverlay);
    },
  }));
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      times: { type: 'string', default: '0,1.5,3,4.5,6,7,8.5,9.9,11.2' },
      scale: { type: 'string', default: '0.55' },
      forces: { type: 'boolean', default: false },
      output: { type: 'string', default: 'screenshots/filmstrips/arenas.png' },
    },
  });
  const timesS = values.times.split(',').map(Number);
  const scale = Number(values.scale);
  const graphics = await loadHeadlessGraphics();
  const pairs = positionals.length > 0 ? positionals : DEFAULT_PAIRS;
  const cells = pairs.flatMap((pair, index) =>
    createRow(graphics, pair, index % COLOR_SCHEMES.length, {
      timesS,
      scale,
      hasForceOverlay: values.forces,
    }),
  );
  writeGridImage(graphics, values.output, cells, {
    // A single time gives one row of all the pairs.
    columnCount: timesS.length > 1 ? timesS.length : cells.length,
    cellWidthPx: Math.round(VIEWPORT.width * scale),
    cellHeightPx: Math.round(VIEWPORT.height * scale),
  });
}

void main();
