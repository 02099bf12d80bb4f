// Usage: arenaFilmstrips.ts [--times 0,1.5,...] [--scale 0.6] [--output path] [build:arena]...
// Writes one row of Test Arena frames for each pair. Times are seconds from the start of the run.
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import { ARENA_IDS } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createTimelineTask } from '@/features/arena/playback/timeline';
import { recordArenaScene } from '@/features/arena/scene/arenaScene';
import { drawArena } from '@/features/arena/scene/drawArena';
import type { Graphics } from '@/rendering/graphics';
import { completeTask } from '@/simulation/task';

import { loadHeadlessGraphics } from './headlessGraphics';
import { writeGridImage, type GridCell } from './writeGridImage';

const DEFAULT_PAIRS = ['runner:flat', 'hopper:stairs', 'walker:gap', 'tracked:ramp', 'flyer:sky'];
/** The part of a 390 by 844 point phone that is above the panel during a run. */
const VIEWPORT = { width: 390, height: 720, stage: { left: 0, top: 119, right: 390, bottom: 720 } };

function createRow(
  graphics: Graphics,
  pair: string,
  colorScheme: number,
  timesS: number[],
  scale: number,
): GridCell[] {
  const [buildName, arenaName] = pair.split(':');
  const arenaId = z.enum(ARENA_IDS).parse(arenaName);
  const parts = Object.entries(SAMPLE_BUILDS).find(([name]) => name === buildName)?.[1];
  if (parts === undefined) {
    throw new RangeError(`build "${buildName}" is not among ${Object.keys(SAMPLE_BUILDS).join()}`);
  }
  const scene = recordArenaScene(graphics, { parts, colorScheme }, arenaId);
  const timeline = completeTask(createTimelineTask(scene, parts, arenaId));
  return timesS.map((timeS) => ({
    label: `${pair} ${timeS} s`,
    drawContent: (canvas) => {
      canvas.scale(scale, scale);
      drawArena(canvas, scene, { timeline, startTimeS: 0 }, VIEWPORT, timeS);
    },
  }));
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      times: { type: 'string', default: '0,1.5,3,4.5,6,7,8.5,9.9,11.2' },
      scale: { type: 'string', default: '0.55' },
      output: { type: 'string', default: 'screenshots/filmstrips/arenas.png' },
    },
  });
  const timesS = values.times.split(',').map(Number);
  const scale = Number(values.scale);
  const graphics = await loadHeadlessGraphics();
  const cells = (positionals.length > 0 ? positionals : DEFAULT_PAIRS).flatMap((pair, index) =>
    createRow(graphics, pair, index % COLOR_SCHEMES.length, timesS, scale),
  );
  writeGridImage(graphics, values.output, cells, {
    // A single time gives one row of all the pairs.
    columnCount: timesS.length > 1 ? timesS.length : cells.length,
    cellWidthPx: Math.round(VIEWPORT.width * scale),
    cellHeightPx: Math.round(VIEWPORT.height * scale),
  });
}

void main();
