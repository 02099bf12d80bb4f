import type { SkCanvas } from '@shopify/react-native-skia';

import type { Bounds } from '@/rendering/bounds';
import type { ArtState } from '@/rendering/drawing/artState';
import { renderDrawing } from '@/rendering/drawing/renderDrawing';

import type { Frame } from '../session/frame';
import { applyMotion } from './motions';
import { drawParticles } from './particles';
import type { SceneryArt } from './sceneryArt';
import { SCENERY_ITEMS } from './sceneryItems';
import { getReactionProgress } from './sceneryState';

/** No art or particle is farther than this from its item. */
const CULLING_RADIUS_CM = 190;
/** Under Reduce Motion, an effect shows this one moment for its whole duration. */
const STILL_PROGRESS = 0.4;
const SPARKLE_DURATION_S = 0.45;

type SceneryScene = { scenery: SceneryArt; isMotionReduced: boolean };

export function drawScenery(
  canvas: SkCanvas,
  { scenery, isMotionReduced }: SceneryScene,
  frame: Frame,
  { left, right }: Bounds,
  artState: ArtState,
): void {
  'worklet';
  const { windLevel } = frame.drivers;
  for (const item of SCENERY_ITEMS) {
    if (item.x < left - CULLING_RADIUS_CM || item.x > right + CULLING_RADIUS_CM) {
      continue;
    }
    const { layers, particles } = scenery.kinds[item.kind];
    const elapsedFraction = getReactionProgress(frame.scenery, item, frame.timeS);
    const isReacting = elapsedFraction < 1;
    const progress = isReacting && isMotionReduced ? STILL_PROGRESS : elapsedFraction;

    canvas.save();
    canvas.translate(item.x, item.y);
    if (isReacting) {
      drawParticles(canvas, particles.drawing, particles.emitter, progress, windLevel);
    }
    for (const { drawing, motion, y } of layers) {
      canvas.save();
      canvas.translate(0, y);
      applyMotion(canvas, motion, progress, windLevel);
      renderDrawing(canvas, drawing, { ...artState, motor: progress });
      canvas.restore();
    }
    canvas.restore();
  }
}

export function drawSparkles(
  canvas: SkCanvas,
  { scenery: { sparkle }, isMotionReduced }: SceneryScene,
  frame: Frame,
): void {
  'worklet';
  for (const { point, timeS } of frame.scenery.sparkles) {
    const elapsedFraction = (frame.timeS - timeS) / SPARKLE_DURATION_S;
    if (elapsedFraction < 1) {
      const progress = isMotionReduced ? STILL_PROGRESS : elapsedFraction;
      canvas.save();
      canvas.translate(point[0], point[1]);
      drawParticles(canvas, sparkle.drawing, sparkle.emitter, progress, 0);
      canvas.restore();
    }
  }
}
