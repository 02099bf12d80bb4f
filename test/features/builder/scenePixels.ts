import { act, screen } from '@testing-library/react-native';

import type { Point } from '@/domain/shapes';
import { DetachedPartsLayer } from '@/features/builder/components/DetachedPartsLayer';
import { WorkshopScene } from '@/features/builder/components/WorkshopScene';
import { computeBounds, expandBounds, type Bounds } from '@/rendering/bounds';
import { rasterizeImage } from '@/rendering/rasterizeImage';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

const LAYERS = { workshop: WorkshopScene, detachedParts: DetachedPartsLayer };
const WINDOW_BOUNDS: Bounds = { left: 0, top: 0, right: 390, bottom: 844 };
const BYTES_PER_PIXEL = 4;

type LayerName = keyof typeof LAYERS;

export function getDrawFunction(layerName: LayerName) {
  return screen.UNSAFE_root.findByType(LAYERS[layerName]).findByType(SceneCanvas).props.drawScene;
}

export function createSquareBounds(center: Point, halfSize: number): Bounds {
  return expandBounds(computeBounds([center]), halfSize);
}

/** Draws the current frame with Skia and returns each visible pixel of `bounds` as `#RRGGBB`. */
export function readColors(layerName: LayerName, bounds = WINDOW_BOUNDS): string[] {
  const width = Math.round(bounds.right - bounds.left);
  const height = Math.round(bounds.bottom - bounds.top);
  const image = rasterizeImage(SKIA_GRAPHICS, width, height, (canvas) => {
    canvas.translate(-bounds.left, -bounds.top);
    getDrawFunction(layerName)(canvas);
  });
  const bytes = Buffer.from(Uint8Array.from(image.readPixels() ?? []));
  image.dispose();

  const colors: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_PIXEL) {
    if (bytes.readUInt8(offset + 3) > 0) {
      colors.push(`#${bytes.toString('hex', offset, offset + 3).toUpperCase()}`);
    }
  }
  return colors;
}

/** Requires fake timers. */
export function advanceAnimations(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
