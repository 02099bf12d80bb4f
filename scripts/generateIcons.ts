import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { getPart } from '@/domain/partCatalog';
import { computeMountedPose } from '@/domain/poses/computePose';
import { buildPartSkeleton } from '@/domain/skeleton';
import { createFillPaint } from '@/rendering/drawing/paths';
import { rasterizeImage } from '@/rendering/rasterizeImage';
import { recordRobotArt } from '@/rendering/robot/robotArt';
import { drawFittedRobot } from '@/rendering/robot/robotBounds';

import { loadHeadlessGraphics } from './art/headlessGraphics';

const OUTPUT_DIRECTORY = 'assets/images';
const SIZE_PX = 1024;
const CENTER_PX = SIZE_PX / 2;
const PART_ID = 'head-screen';
const COLOR_SCHEME = 0;
const DISC_TO_PART_RATIO = 1.2;

/** `partScale` is the part's share of the width. Android masks all but the central 61%. */
const IMAGES = [
  { fileName: 'icon.png', backgroundColor: CHILD_COLORS.selected, partScale: 0.74 },
  { fileName: 'adaptive-icon.png', backgroundColor: 'transparent', partScale: 0.5 },
  { fileName: 'splash.png', backgroundColor: 'transparent', partScale: 0.78 },
];

async function main() {
  const graphics = await loadHeadlessGraphics();
  const art = recordRobotArt(graphics, buildPartSkeleton(getPart(PART_ID)), COLOR_SCHEME);
  const discPaint = createFillPaint(graphics, CHILD_COLORS.backgroundStrong);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  for (const { fileName, backgroundColor, partScale } of IMAGES) {
    const minPx = CENTER_PX * (1 - partScale);
    const maxPx = CENTER_PX * (1 + partScale);
    const frame = { left: minPx, top: minPx, right: maxPx, bottom: maxPx };
    const image = rasterizeImage(graphics, SIZE_PX, SIZE_PX, (canvas) => {
      canvas.clear(graphics.Skia.Color(backgroundColor));
      canvas.drawCircle(
        CENTER_PX,
        CENTER_PX,
        CENTER_PX * partScale * DISC_TO_PART_RATIO,
        discPaint,
      );
      drawFittedRobot(canvas, art, computeMountedPose(art.rig, {}), frame);
    });
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.encodeToBytes());
  }
}

void main();
