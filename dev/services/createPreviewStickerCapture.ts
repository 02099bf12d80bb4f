import type { StickerCapture } from '@/services/sharing/StickerCapture';

import type { PreviewQuery } from '../previewQuery';

/** Paints backgrounds, images and one-line texts from their untransformed layout. */
function paintElement(context: OffscreenCanvasRenderingContext2D, element: HTMLElement): void {
  const { offsetWidth: width, offsetHeight: height } = element;
  const style = getComputedStyle(element);
  context.fillStyle = style.backgroundColor;
  context.beginPath();
  context.roundRect(0, 0, width, height, parseFloat(style.borderTopLeftRadius));
  context.fill();

  if (element instanceof HTMLImageElement) {
    context.drawImage(element, 0, 0, width, height);
  } else if (element.childElementCount === 0) {
    context.fillStyle = style.color;
    context.font = style.font;
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    context.fillText(element.innerText, width / 2, height / 2, width);
  }

  for (const child of element.querySelectorAll<HTMLElement>(':scope > *')) {
    context.save();
    context.translate(child.offsetLeft, child.offsetTop);
    paintElement(context, child);
    context.restore();
  }
}

/** view-shot's own web implementation paints a white background. */
export function createPreviewStickerCapture(fault: PreviewQuery['capture']): StickerCapture {
  return {
    async capturePng(view, sizePx) {
      if (fault === 'pending') {
        return new Promise(() => {});
      }
      if (fault === 'failed' || !(view instanceof HTMLElement)) {
        throw new Error('The view cannot be captured');
      }
      const canvas = new OffscreenCanvas(sizePx, sizePx);
      const context = canvas.getContext('2d');
      if (context === null) {
        throw new Error('The canvas has no 2D context');
      }
      context.scale(sizePx / view.offsetWidth, sizePx / view.offsetHeight);
      paintElement(context, view);
      const blob = await canvas.convertToBlob({ type: 'image/png' });
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}
