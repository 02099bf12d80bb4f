import { Image, PixelRatio } from 'react-native';

import type { Illustration } from '@/domain/illustrations';
import { expandBounds, fitBounds } from '@/rendering/bounds';
import { convertToDataUri } from '@/rendering/convertToDataUri';
import { drawIllustration } from '@/rendering/illustrations/drawIllustration';
import { recordIllustration } from '@/rendering/illustrations/recordIllustration';
import { rasterizeImage } from '@/rendering/rasterizeImage';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

/** Bounded by the manual: one entry for each illustration at each of a few fixed sizes. */
const uriCache = new Map<string, string>();

function renderUri(illustration: Illustration, widthPx: number, heightPx: number): string {
  const art = recordIllustration(SKIA_GRAPHICS, illustration);
  const frame = expandBounds({ left: 0, top: 0, right: widthPx, bottom: heightPx }, -1);
  return convertToDataUri(
    rasterizeImage(SKIA_GRAPHICS, widthPx, heightPx, (canvas) =>
      drawIllustration(canvas, art, fitBounds(art.bounds, frame), null),
    ),
  );
}

function getUri(illustration: Illustration, widthPx: number, heightPx: number): string {
  const cacheKey = JSON.stringify([illustration, widthPx, heightPx]);
  const uri = uriCache.get(cacheKey) ?? renderUri(illustration, widthPx, heightPx);
  uriCache.set(cacheKey, uri);
  return uri;
}

type Props = { illustration: Illustration; width: number; height: number };

/** A still illustration. It is an ordinary image, so a screen may show any number. */
export function IllustrationImage({ illustration, width, height }: Props) {
  const uri = getUri(
    illustration,
    PixelRatio.getPixelSizeForLayoutSize(width),
    PixelRatio.getPixelSizeForLayoutSize(height),
  );
  return <Image source={{ uri }} fadeDuration={0} style={{ width, height }} />;
}
