import { computeMountedPose } from '@/domain/poses/computePose';
import type { Posture } from '@/domain/poses/posture';
import type { Skeleton } from '@/domain/skeleton';

import { convertToDataUri } from '../convertToDataUri';
import type { Graphics } from '../graphics';
import { rasterizeImage } from '../rasterizeImage';
import { recordRobotArt } from './robotArt';
import { drawFittedRobot } from './robotBounds';

/** A thumbnail spans at least this length, so that a small part is not magnified out of style. */
const MIN_SPAN_CM = 38;
/** About 6 MB of PNG data. */
const MAX_CACHE_ENTRY_COUNT = 300;

/** Iteration order is least recently used first. */
const thumbnailCache = new Map<string, string>();

type ThumbnailOptions = {
  skeleton: Skeleton;
  colorScheme: number;
  posture: Posture;
  sizePx: number;
};

function renderThumbnailUri(graphics: Graphics, options: ThumbnailOptions): string {
  const { skeleton, colorScheme, posture, sizePx } = options;
  const art = recordRobotArt(graphics, skeleton, colorScheme);
  const pose = computeMountedPose(art.rig, posture);
  const frame = { left: 1, top: 1, right: sizePx - 1, bottom: sizePx - 1 };
  const image = rasterizeImage(graphics, sizePx, sizePx, (canvas) =>
    drawFittedRobot(canvas, art, pose, frame, sizePx / MIN_SPAN_CM),
  );
  return convertToDataUri(image);
}

/** Returns a square transparent PNG of a robot or a part as a data URI. */
export function getThumbnailUri(graphics: Graphics, options: ThumbnailOptions): string {
  const partKeys = options.skeleton.parts.map(({ definition, slot, isFlipped }) => [
    definition.id,
    slot,
    isFlipped,
  ]);
  const cacheKey = JSON.stringify({ ...options, skeleton: partKeys });
  const uri = thumbnailCache.get(cacheKey) ?? renderThumbnailUri(graphics, options);

  thumbnailCache.delete(cacheKey);
  thumbnailCache.set(cacheKey, uri);
  const [oldestKey] = thumbnailCache.keys();
  if (thumbnailCache.size > MAX_CACHE_ENTRY_COUNT && oldestKey !== undefined) {
    thumbnailCache.delete(oldestKey);
  }
  return uri;
}
