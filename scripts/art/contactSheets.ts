// Usage: npm run inspect:catalog -- [filter] [seed]
// Writes the sheets whose name contains `filter`: one for each slot, and one of random robots.
import path from 'node:path';

import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import { generateRandomParts } from '@/domain/generateRandomParts';
import { listPartsForSlot } from '@/domain/partCatalog';
import { computeMountedPose } from '@/domain/poses/computePose';
import { buildPartSkeleton, buildSkeleton, type Skeleton } from '@/domain/skeleton';
import { PART_SLOTS } from '@/domain/slots';
import type { Graphics } from '@/rendering/graphics';
import { recordRobotArt } from '@/rendering/robot/robotArt';
import { drawFittedRobot } from '@/rendering/robot/robotBounds';
import { createSeededRandom } from '@/simulation/seededRandom';

import { loadHeadlessGraphics } from './headlessGraphics';
import { writeGridImage } from './writeGridImage';

const OUTPUT_DIRECTORY = 'screenshots/parts';
const RANDOM_ROBOT_COUNT = 48;
const CELL_SIZE_PX = 250;
const CELL_MARGIN_PX = 10;

type Entry = { label: string; skeleton: Skeleton };

function writeSheet(graphics: Graphics, name: string, entries: Entry[], columnCount: number): void {
  const farEdgePx = CELL_SIZE_PX - CELL_MARGIN_PX;
  const frame = { left: CELL_MARGIN_PX, top: CELL_MARGIN_PX, right: farEdgePx, bottom: farEdgePx };
  writeGridImage(
    graphics,
    path.join(OUTPUT_DIRECTORY, `${name}.png`),
    entries.map(({ label, skeleton }, index) => ({
      label,
      drawContent: (canvas) => {
        const art = recordRobotArt(graphics, skeleton, index % COLOR_SCHEMES.length);
        drawFittedRobot(canvas, art, computeMountedPose(art.rig, {}), frame);
      },
    })),
    { columnCount, cellWidthPx: CELL_SIZE_PX, cellHeightPx: CELL_SIZE_PX },
  );
}

async function main(): Promise<void> {
  const [filter = '', seed = '1'] = process.argv.slice(2);
  const graphics = await loadHeadlessGraphics();
  const nextRandom = createSeededRandom(Number(seed));

  const slotSheets = PART_SLOTS.map((slot) => ({
    name: `sheet-${slot}`,
    columnCount: 6,
    entries: listPartsForSlot(slot).map((part) => ({
      label: part.id,
      skeleton: buildPartSkeleton(part),
    })),
  }));
  const randomSheet = {
    name: 'sheet-random-robots',
    columnCount: 8,
    entries: Array.from({ length: RANDOM_ROBOT_COUNT }, (_, index) => ({
      label: String(index + 1),
      skeleton: buildSkeleton(generateRandomParts(nextRandom)),
    })),
  };

  for (const { name, entries, columnCount } of [...slotSheets, randomSheet]) {
    if (name.includes(filter)) {
      writeSheet(graphics, name, entries, columnCount);
    }
  }
}

void main();
