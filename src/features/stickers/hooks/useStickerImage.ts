import { useEffect, useEffectEvent, useState } from 'react';

import { convertToDataUri } from '@/rendering/convertToDataUri';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { renderSticker, type StickerSubject } from '@/rendering/stickers/renderSticker';

export type StickerImage =
  { status: 'drawing' } | { status: 'drawn'; uri: string } | { status: 'failed' };

/** Bounded by the stock pack: one entry for each of its stickers and sizes. */
const stockImageCache = new Map<string, StickerImage>();

/** Omits the fields of a robot that are not drawn, so that a sync of those keeps the image. */
function getImageKey(subject: StickerSubject, sizePx: number): string {
  return subject.type === 'stock'
    ? JSON.stringify([subject.stockId, sizePx])
    : JSON.stringify([subject.robot.parts, subject.robot.colorScheme, subject.pose, sizePx]);
}

function drawImage(subject: StickerSubject, sizePx: number): StickerImage {
  try {
    const uri = convertToDataUri(renderSticker(SKIA_GRAPHICS, subject, sizePx));
    return { status: 'drawn', uri };
  } catch (error) {
    console.warn(`Drawing a ${subject.type} sticker of ${sizePx} px failed`, error);
    return { status: 'failed' };
  }
}

/** Draws `subject` from a timer, so that a tap or a screen transition is displayed first. */
export function useStickerImage(subject: StickerSubject, sizePx: number) {
  const imageKey = getImageKey(subject, sizePx);
  const [result, setResult] = useState<{ imageKey: string; image: StickerImage } | null>(null);
  const image = result?.imageKey === imageKey ? result.image : stockImageCache.get(imageKey);
  const isDrawing = image === undefined;

  const updateImage = useEffectEvent(() => {
    const newImage = drawImage(subject, sizePx);
    if (subject.type === 'stock' && newImage.status === 'drawn') {
      stockImageCache.set(imageKey, newImage);
    }
    setResult({ imageKey, image: newImage });
  });

  useEffect(() => {
    if (isDrawing) {
      const timeoutId = setTimeout(() => updateImage(), 0);
      return () => clearTimeout(timeoutId);
    }
  }, [imageKey, isDrawing]);

  return {
    image: image ?? ({ status: 'drawing' } as const),
    reportLoadError: () => setResult({ imageKey, image: { status: 'failed' } }),
    redrawImage: () => setResult(null),
  };
}
