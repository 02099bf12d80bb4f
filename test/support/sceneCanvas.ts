import { screen, within } from '@testing-library/react-native';

import { rasterizeImage } from '@/rendering/rasterizeImage';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { renderPixels } from './pixels';
import { PHONE_WINDOW_SIZE } from './userActions';

const PIXELS_PER_POINT = 0.2;

export function getSceneProps(screenTestId: string) {
  return within(screen.getByTestId(screenTestId)).UNSAFE_getByType(SceneCanvas).props;
}

/** Draws the current frame of a screen's scene with Skia and returns its RGBA bytes. */
export function readScenePixels(screenTestId: string): Buffer {
  const image = rasterizeImage(
    SKIA_GRAPHICS,
    PHONE_WINDOW_SIZE.width,
    PHONE_WINDOW_SIZE.height,
    getSceneProps(screenTestId).drawScene,
  );
  const bytes = Buffer.from(Uint8Array.from(image.readPixels() ?? []));
  image.dispose();
  return bytes;
}

/** Renders the band from `top` to `bottom` of the current frame of a screen's only scene. */
export function renderScenePixels(screenTestId: string, top: number, bottom: number): Uint32Array {
  const { drawScene } = getSceneProps(screenTestId);
  return renderPixels(
    Math.round(PHONE_WINDOW_SIZE.width * PIXELS_PER_POINT),
    Math.round((bottom - top) * PIXELS_PER_POINT),
    (canvas) => {
      canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
      canvas.translate(0, -top);
      drawScene(canvas);
    },
  );
}
