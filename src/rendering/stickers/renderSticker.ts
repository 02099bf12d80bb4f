import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Robot, StickerPose } from '@/domain/records';
import { getStockIllustration, type StockStickerId } from '@/domain/stockStickers';

import { expandBounds, fitBounds } from '../bounds';
import type { Graphics } from '../graphics';
import { drawIllustration } from '../illustrations/drawIllustration';
import { recordIllustration } from '../illustrations/recordIllustration';
import { rasterizeImage } from '../rasterizeImage';
import { drawDieCutEdge, MAX_EDGE_FRACTION } from './dieCutEdge';
import { createPoseIllustration } from './poseIllustration';

/** The side of a sticker that is sent. */
export const STICKER_SIZE_PX = 1024;

/** Transparent space beyond the edge. It also covers art that an animation's phase displaces. */
const PADDING_FRACTION = 0.02;

export type StickerSubject =
  | { type: 'robot'; robot: Pick<Robot, 'parts' | 'colorScheme'>; pose: StickerPose }
  | { type: 'stock'; stockId: StockStickerId };

/** Returns a transparent square image of `subject` with a white die-cut edge. */
export function renderSticker(
  graphics: Graphics,
  subject: StickerSubject,
  sizePx: number,
): SkImage {
  const illustration =
    subject.type === 'stock'
      ? getStockIllustration(subject.stockId)
      : createPoseIllustration(graphics, subject.robot, subject.pose);
  const art = recordIllustration(graphics, illustration);
  const imageBounds = { left: 0, top: 0, right: sizePx, bottom: sizePx };
  const marginPx = sizePx * (MAX_EDGE_FRACTION + PADDING_FRACTION);
  const view = fitBounds(art.bounds, expandBounds(imageBounds, -marginPx));
  const drawContent = (canvas: SkCanvas) => drawIllustration(canvas, art, view, null);

  return rasterizeImage(graphics, sizePx, sizePx, (canvas) => {
    drawDieCutEdge(graphics, canvas, sizePx, drawContent);
    drawContent(canvas);
  });
}
