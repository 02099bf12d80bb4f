import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SkCanvas } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';

import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { getAvatarParts } from '@/domain/avatars';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createFillPaint } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import { rasterizeImage } from '@/rendering/rasterizeImage';
import { drawShowroom } from '@/rendering/showroom/drawShowroom';
import { recordBackdrop } from '@/rendering/showroom/recordBackdrop';
import { recordExhibits } from '@/rendering/showroom/recordExhibits';
import { computeShowroomLayout } from '@/rendering/showroom/showroomLayout';

import { drawMascot, MASCOT_FRAME_SIZE } from './art/drawMascot';
import { loadHeadlessGraphics } from './art/headlessGraphics';
import { loadFont } from './art/loadFont';

const OUTPUT_DIRECTORY = 'assets/images/tv';
/** Each image is drawn at this height and scaled to its size. */
const DRAWING_HEIGHT = 400;
/** Apple requires opaque images, so they are written without an alpha channel. */
const PNG_COLOR_TYPE_RGB = 2;

const APP_NAME = 'Boltlings';
const MASCOT = { centerY: 158, frameSize: 270 };
const WORDMARK = { bandTop: 284, fontSize: 72, baselineY: 360 };

const TOP_SHELF_ROBOTS = [6, 3, 5, 0, 7, 2, 4].map((colorScheme, showroomSlot) => ({
  parts: colorScheme === 0 ? SAMPLE_BUILDS.walker : getAvatarParts(colorScheme),
  colorScheme,
  showroomSlot,
}));
const TOP_SHELF_CENTER_SLOT = 3;

function drawLogo(canvas: SkCanvas, graphics: Graphics, width: number): void {
  const { Skia } = graphics;
  const centerX = width / 2;
  const mascotScale = MASCOT.frameSize / MASCOT_FRAME_SIZE;
  canvas.clear(Skia.Color(CHILD_COLORS.selected));
  canvas.save();
  canvas.translate(centerX, MASCOT.centerY);
  canvas.scale(mascotScale, mascotScale);
  drawMascot(canvas, graphics);
  canvas.restore();
  canvas.drawRect(
    Skia.XYWHRect(0, WORDMARK.bandTop, width, DRAWING_HEIGHT),
    createFillPaint(graphics, CHILD_COLORS.text),
  );

  const font = loadFont(graphics, '800ExtraBold', WORDMARK.fontSize);
  const textX = centerX - font.getTextWidth(APP_NAME) / 2;
  canvas.drawText(
    APP_NAME,
    textX,
    WORDMARK.baselineY,
    createFillPaint(graphics, CHILD_COLORS.background),
    font,
  );
}

function drawTopShelf(canvas: SkCanvas, graphics: Graphics, width: number): void {
  const layout = computeShowroomLayout({ width, top: 0, bottom: DRAWING_HEIGHT });
  const slot = TOP_SHELF_CENTER_SLOT;
  const art = {
    backdrop: recordBackdrop(graphics, layout, 'day'),
    exhibits: recordExhibits(graphics, TOP_SHELF_ROBOTS, {
      layout,
      centerSlot: slot,
      lighting: 'day',
    }),
  };
  drawShowroom(canvas, art, {
    layout,
    pedestalCount: TOP_SHELF_ROBOTS.length,
    placeholderSlot: null,
    scrollPosition: slot,
    spotlightPosition: slot,
    slotPosture: { slot, posture: { rightArmRaise: 0.75, rightArmBend: 1.2 } },
    timeS: 0,
  });
}

const IMAGES = [
  { name: 'android-banner', widthPx: 640, heightPx: 360, drawImage: drawLogo },
  { name: 'icon', widthPx: 1280, heightPx: 768, drawImage: drawLogo },
  { name: 'icon-small', widthPx: 400, heightPx: 240, drawImage: drawLogo },
  { name: 'icon-small-2x', widthPx: 800, heightPx: 480, drawImage: drawLogo },
  { name: 'top-shelf', widthPx: 1920, heightPx: 720, drawImage: drawTopShelf },
  { name: 'top-shelf-2x', widthPx: 3840, heightPx: 1440, drawImage: drawTopShelf },
  { name: 'top-shelf-wide', widthPx: 2320, heightPx: 720, drawImage: drawTopShelf },
  { name: 'top-shelf-wide-2x', widthPx: 4640, heightPx: 1440, drawImage: drawTopShelf },
];

async function main() {
  const graphics = await loadHeadlessGraphics();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  for (const { name, widthPx, heightPx, drawImage } of IMAGES) {
    const scale = heightPx / DRAWING_HEIGHT;
    const image = rasterizeImage(graphics, widthPx, heightPx, (canvas) => {
      canvas.scale(scale, scale);
      drawImage(canvas, graphics, widthPx / scale);
    });
    const png = PNG.sync.read(Buffer.from(image.encodeToBytes()));
    const bytes = PNG.sync.write(png, { colorType: PNG_COLOR_TYPE_RGB });
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), bytes);
  }
}

void main();
