import type { SkCanvas } from '@shopify/react-native-skia';

import type { Bounds } from '../../bounds';
import { getSpanSlope, getSurfaceY, type GroundSpan } from '../groundSpans';
import { drawParticle, type EffectArt } from './effectArt';

/** The shadow's radius on contact, as a fraction of the width of its caster. */
const RADIUS_TO_WIDTH_RATIO = 0.42;
const SHADOW_DEPTH_CM = 8;
/** The clearance at which the shadow has half of its size. */
const HALF_SIZE_CLEARANCE_CM = 110;

/** Draws half an ellipse below the surface of each span under `casterBounds`. */
export function drawContactShadow(
  canvas: SkCanvas,
  art: EffectArt,
  spans: readonly GroundSpan[],
  casterBounds: Bounds,
): void {
  'worklet';
  const x = (casterBounds.left + casterBounds.right) / 2;
  const fullRadiusCm = (casterBounds.right - casterBounds.left) * RADIUS_TO_WIDTH_RATIO;
  for (const span of spans) {
    if (span.right < x - fullRadiusCm || span.left > x + fullRadiusCm) {
      continue;
    }
    const clearanceCm = Math.max(0, getSurfaceY(span, x) - casterBounds.bottom);
    const surfaceRect = { x: 0, y: 0, width: span.right - span.left, height: SHADOW_DEPTH_CM };
    canvas.save();
    // A row-major matrix that maps the x axis onto the surface of the span.
    canvas.concat([1, 0, span.left, getSpanSlope(span), 1, span.leftY, 0, 0, 1]);
    canvas.clipRect(surfaceRect, art.intersectOperation, true);
    drawParticle(canvas, art.shadow, {
      x: x - span.left,
      y: 0,
      radiusCm: fullRadiusCm / (1 + clearanceCm / HALF_SIZE_CLEARANCE_CM),
      aspectRatio: SHADOW_DEPTH_CM / fullRadiusCm,
    });
    canvas.restore();
  }
}
