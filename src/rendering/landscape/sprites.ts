import type { SkCanvas } from '@shopify/react-native-skia';

import { resolveShapes } from '@/domain/resolveShapes';

import { computeBounds, expandBounds, type Bounds } from '../bounds';
import type { ArtState } from '../drawing/artState';
import type { Drawing } from '../drawing/drawing';
import { listOutlinePoints } from '../drawing/listOutlinePoints';
import { recordDrawing } from '../drawing/recordDrawing';
import { renderDrawing } from '../drawing/renderDrawing';
import type { Graphics } from '../graphics';
import type { LandscapePalette, LandscapeShape } from './palette';

/** A drawing at (`x`, `y`). `bounds` are relative to that position. */
export type Sprite = { drawing: Drawing; bounds: Bounds; x: number; y: number };

/** No animation moves a shape further than this outside its bounds at rest. */
const ANIMATION_MARGIN_CM = 24;

export function recordSprite(
  graphics: Graphics,
  shape: LandscapeShape,
  palette: LandscapePalette,
): Sprite {
  const outlinePoints = listOutlinePoints(graphics, resolveShapes([shape], palette));
  return {
    drawing: recordDrawing(graphics, [shape], palette),
    bounds: expandBounds(computeBounds(outlinePoints), ANIMATION_MARGIN_CM),
    x: 0,
    y: 0,
  };
}

/** Draws the `sprites` that intersect `visibleBounds` after a shift by (`offsetX`, `offsetY`). */
export function drawSprites(
  canvas: SkCanvas,
  sprites: readonly Sprite[],
  visibleBounds: Bounds,
  state: ArtState,
  offsetX = 0,
  offsetY = 0,
): void {
  'worklet';
  for (const sprite of sprites) {
    const x = sprite.x + offsetX;
    const y = sprite.y + offsetY;
    const { bounds } = sprite;
    if (
      x + bounds.right > visibleBounds.left &&
      x + bounds.left < visibleBounds.right &&
      y + bounds.bottom > visibleBounds.top &&
      y + bounds.top < visibleBounds.bottom
    ) {
      canvas.save();
      canvas.translate(x, y);
      renderDrawing(canvas, sprite.drawing, state);
      canvas.restore();
    }
  }
}
