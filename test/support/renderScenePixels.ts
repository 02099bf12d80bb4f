import { screen, within } from '@testing-library/react-native';

import { SceneCanvas } from '@/rendering/SceneCanvas';

import { renderPixels } from './pixels';

const PIXELS_PER_POINT = 0.2;
const WINDOW_WIDTH = 390;

/** Renders the band from `top` to `bottom` of the current frame of a screen's only scene. */
export function renderScenePixels(screenTestId: string, top: number, bottom: number): Uint32Array {
  const { drawScene } = within(screen.getByTestId(screenTestId)).UNSAFE_getByType(
    SceneCanvas,
  ).props;
  return renderPixels(
    Math.round(WINDOW_WIDTH * PIXELS_PER_POINT),
    Math.round((bottom - top) * PIXELS_PER_POINT),
    (canvas) => {
      canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
      canvas.translate(0, -top);
      drawScene(canvas);
    },
  );
}
