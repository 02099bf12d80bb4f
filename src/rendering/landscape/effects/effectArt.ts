import type { ClipOp, SkCanvas } from '@shopify/react-native-skia';

import { STATIC_ART_STATE } from '../../drawing/artState';
import type { Drawing } from '../../drawing/drawing';
import { recordDrawing } from '../../drawing/recordDrawing';
import { renderDrawing } from '../../drawing/renderDrawing';
import type { Graphics } from '../../graphics';
import type { LandscapePalette, LandscapeShape } from '../palette';
import { createCircle, createRect, createRoundedPath, createStroke } from '../shapes/primitives';

/** Every particle is recorded about its origin with this radius. */
export const PARTICLE_RADIUS_CM = 10;

const CONFETTI_ROLES = ['coral', 'yellow', 'mint', 'blueShade', 'violet', 'pink'] as const;
const STAR_PATH = 'M0-9L2.6-3.4L8.6-2.8L4.2 1.5L5.3 7.4L0 4.5L-5.3 7.4L-4.2 1.5L-8.6-2.8L-2.6-3.4Z';

export type EffectArt = {
  puff: Drawing;
  airStreak: Drawing;
  star: Drawing;
  shadow: Drawing;
  confetti: Drawing[];
  /** A worklet cannot read the enumeration from `Graphics`. */
  intersectOperation: ClipOp;
};

export function recordEffectArt(graphics: Graphics, palette: LandscapePalette): EffectArt {
  const recordShapes = (...shapes: LandscapeShape[]) => recordDrawing(graphics, shapes, palette);
  return {
    puff: recordShapes(
      createCircle(0, -1, 8, 'dust'),
      createCircle(-7, 2, 5.5, 'dust'),
      createCircle(7, 2.5, 5, 'dust'),
    ),
    airStreak: recordShapes({ ...createStroke('M0-10V10', 'white', 2.6), opacity: 0.9 }),
    star: recordShapes(
      createRoundedPath(STAR_PATH, 'white', 2.6),
      createRoundedPath(STAR_PATH, 'yellow', 1),
    ),
    shadow: recordShapes({ ...createCircle(0, 0, PARTICLE_RADIUS_CM, 'ink'), opacity: 0.2 }),
    confetti: CONFETTI_ROLES.map((color) => recordShapes(createRect([-10, -6, 20, 12], color, 3))),
    intersectOperation: graphics.ClipOp.Intersect,
  };
}

type ParticleTransform = {
  x: number;
  y: number;
  radiusCm: number;
  angleDeg?: number;
  /** Height as a fraction of the recorded height. */
  aspectRatio?: number;
};

export function drawParticle(
  canvas: SkCanvas,
  drawing: Drawing,
  transform: ParticleTransform,
): void {
  'worklet';
  const scale = transform.radiusCm / PARTICLE_RADIUS_CM;
  canvas.save();
  canvas.translate(transform.x, transform.y);
  canvas.rotate(transform.angleDeg ?? 0, 0, 0);
  canvas.scale(scale, scale * (transform.aspectRatio ?? 1));
  renderDrawing(canvas, drawing, STATIC_ART_STATE);
  canvas.restore();
}
