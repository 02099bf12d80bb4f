import type { SkCanvas } from '@shopify/react-native-skia';

import type { Bounds } from '../bounds';
import type { ArtState } from '../drawing/artState';
import { BACKDROP_PERIOD_CM } from './landscapeTheme';
import type { BackdropLayer, Landscape } from './recordLandscape';
import { drawSprites } from './sprites';

/** What a camera sees, in scene coordinates. */
export type LandscapeView = {
  visibleBounds: Bounds;
  /** The point that the backdrop follows: the camera's center line and its ground level. */
  anchorX: number;
  anchorY: number;
};

/** A backdrop sprite may extend this far beyond the edge of its period. */
const MAX_OVERHANG_CM = 180;

function drawSky(canvas: SkCanvas, landscape: Landscape, view: LandscapeView): void {
  'worklet';
  const { top } = view.visibleBounds;
  canvas.save();
  canvas.translate(0, top);
  canvas.scale(1, view.anchorY - top);
  canvas.drawPaint(landscape.skyPaint);
  canvas.restore();
}

function drawLayer(
  canvas: SkCanvas,
  layer: BackdropLayer,
  view: LandscapeView,
  state: ArtState,
): void {
  'worklet';
  const { visibleBounds, anchorX, anchorY } = view;
  const offsetX = anchorX * (1 - layer.parallax) + state.wind * layer.windDrift;
  const offsetY = anchorY * (1 - layer.parallax);
  const extentCm = BACKDROP_PERIOD_CM / 2 + MAX_OVERHANG_CM;
  const firstIndex = Math.ceil((visibleBounds.left - extentCm - offsetX) / BACKDROP_PERIOD_CM);
  const lastIndex = Math.floor((visibleBounds.right + extentCm - offsetX) / BACKDROP_PERIOD_CM);
  for (let tileIndex = firstIndex; tileIndex <= lastIndex; tileIndex++) {
    const tileX = offsetX + tileIndex * BACKDROP_PERIOD_CM;
    drawSprites(canvas, layer.sprites, visibleBounds, state, tileX, offsetY);
  }
}

/**
 * Draws everything that lies behind a robot, on a canvas in scene coordinates. `state.wind` drives
 * the breeze and the props. Draw `landscape.foreground` with `drawSprites` after the robot.
 */
export function drawLandscape(
  canvas: SkCanvas,
  landscape: Landscape,
  view: LandscapeView,
  state: ArtState,
): void {
  'worklet';
  drawSky(canvas, landscape, view);
  for (const layer of landscape.layers) {
    drawLayer(canvas, layer, view, state);
  }
  drawSprites(canvas, landscape.ground, view.visibleBounds, state);
}
