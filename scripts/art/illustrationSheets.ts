// Usage: npm run inspect:illustrations -- [filter]
// Writes the sheets whose name contains `filter`.
import path from 'node:path';

import { generateRandomParts } from '@/domain/generateRandomParts';
import type { Illustration } from '@/domain/illustrations';
import {
  getCoverIllustration,
  getExperimentIllustration,
  getPageIllustration,
  MANUAL_PAGES,
} from '@/domain/manual';
import { PART_CATEGORIES } from '@/domain/partDef';
import { STICKER_POSES } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { STOCK_STICKER_IDS } from '@/domain/stockStickers';
import { expandBounds, fitBounds } from '@/rendering/bounds';
import type { Graphics } from '@/rendering/graphics';
import { drawIllustration } from '@/rendering/illustrations/drawIllustration';
import { recordIllustration } from '@/rendering/illustrations/recordIllustration';
import { renderSticker, type StickerSubject } from '@/rendering/stickers/renderSticker';
import { createSeededRandom } from '@/simulation/seededRandom';

import { loadHeadlessGraphics } from './headlessGraphics';
import { writeGridImage, type GridCell } from './writeGridImage';

const OUTPUT_DIRECTORY = 'screenshots/illustrations';
const CELL_SIZE_PX = 400;
const CELL_MARGIN_PX = 16;
const STICKER_BACKGROUND_COLOR = '#9CCBF5';

function createStickerCell(graphics: Graphics, label: string, subject: StickerSubject): GridCell {
  return {
    label,
    drawContent(canvas) {
      canvas.drawColor(graphics.Skia.Color(STICKER_BACKGROUND_COLOR));
      canvas.drawImage(renderSticker(graphics, subject, CELL_SIZE_PX), 0, 0);
    },
  };
}

function listStockCells(graphics: Graphics): GridCell[] {
  return STOCK_STICKER_IDS.map((stockId) =>
    createStickerCell(graphics, stockId, { type: 'stock', stockId }),
  );
}

function listPoseCells(graphics: Graphics): GridCell[] {
  const nextRandom = createSeededRandom(1);
  const { walker, tentacled, wheeled, flyer } = SAMPLE_BUILDS;
  const builds = [
    walker,
    tentacled,
    wheeled.filter(({ slot }) => slot === 'torso' || slot === 'legs'),
    flyer.filter(({ slot }) => slot !== 'armR'),
    ...Array.from({ length: 4 }, () => generateRandomParts(nextRandom)),
  ];
  return builds.flatMap((parts, colorScheme) =>
    STICKER_POSES.map((pose) =>
      createStickerCell(graphics, pose, { type: 'robot', robot: { parts, colorScheme }, pose }),
    ),
  );
}

function listManualCells(graphics: Graphics): GridCell[] {
  const cellBounds = { left: 0, top: 0, right: CELL_SIZE_PX, bottom: CELL_SIZE_PX };
  const frame = expandBounds(cellBounds, -CELL_MARGIN_PX);
  const createCell = (label: string, illustration: Illustration): GridCell => ({
    label,
    drawContent(canvas) {
      const art = recordIllustration(graphics, illustration);
      drawIllustration(canvas, art, fitBounds(art.bounds, frame), null);
    },
  });
  return [
    createCell('cover', getCoverIllustration()),
    ...MANUAL_PAGES.flatMap((page) =>
      page.type === 'part' ? [] : [createCell(page.id, getPageIllustration(page))],
    ),
    ...PART_CATEGORIES.map((category) => createCell(category, getExperimentIllustration(category))),
  ];
}

const SHEETS = [
  { name: 'stock', columnCount: 4, listCells: listStockCells },
  { name: 'poses', columnCount: 6, listCells: listPoseCells },
  { name: 'manual', columnCount: 6, listCells: listManualCells },
];

async function main(): Promise<void> {
  const [filter = ''] = process.argv.slice(2);
  const graphics = await loadHeadlessGraphics();
  for (const { name, columnCount, listCells } of SHEETS) {
    if (name.includes(filter)) {
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      const layout = { columnCount, cellWidthPx: CELL_SIZE_PX, cellHeightPx: CELL_SIZE_PX };
      writeGridImage(graphics, outputPath, listCells(graphics), layout);
    }
  }
}

void main();
