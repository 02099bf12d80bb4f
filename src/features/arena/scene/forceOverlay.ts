import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { DEGREES_PER_RADIAN } from '@/domain/math';
import type { Point } from '@/domain/shapes';
import { createFillPaint, createStrokePaint, parsePath } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';

import type { ForceTracks, ForceType, VectorTrack } from '../playback/forceTracks';
import { sampleTrack } from '../playback/tracks';

export const FORCE_COLORS: Record<ForceType, string> = {
  weight: '#F2453D',
  lift: '#2E9BFF',
  wind: '#2FD99B',
  ground: '#FFD21F',
};

export const CENTER_MARKER_RADIUS_CM = 8;
/** The two dark quadrants of the symbol for a center of mass. */
export const CENTER_MARKER_PATH = 'M0 0V-8A8 8 0 0 1 8 0ZM0 0V8A8 8 0 0 1 -8 0Z';

const LENGTH_CM_PER_ROOT_NEWTON = 5;
/** Only an impact reaches this length. */
const MAX_LENGTH_CM = 110;
const MIN_VISIBLE_LENGTH_CM = 3;
/** A shorter arrow shrinks as a whole, so that it keeps a shaft. */
const FULL_WIDTH_LENGTH_CM = 15;
const SHAFT_WIDTH_CM = 7;
const OUTLINE_WIDTH_CM = 1.6;
const HEAD_LENGTH_CM = 12;
/** The tip is at the origin. */
const HEAD_PATH = `M0 0L-${HEAD_LENGTH_CM} 9.5V-9.5Z`;
const DIMMING_OPACITY = 0.3;

export type ForceOverlayArt = {
  /** Lightens the scene, so that an arrow stands out on a robot of its own color. */
  dimmingPaint: SkPaint;
  arrowPaints: Record<ForceType, SkPaint>;
  outlinePaint: SkPaint;
  lightPaint: SkPaint;
  darkPaint: SkPaint;
  headPath: SkPath;
  centerMarkerPath: SkPath;
};

export function createForceOverlayArt(graphics: Graphics): ForceOverlayArt {
  const { surface, text } = CHILD_COLORS;
  return {
    dimmingPaint: createFillPaint(graphics, surface, DIMMING_OPACITY),
    arrowPaints: {
      weight: createFillPaint(graphics, FORCE_COLORS.weight),
      lift: createFillPaint(graphics, FORCE_COLORS.lift),
      wind: createFillPaint(graphics, FORCE_COLORS.wind),
      ground: createFillPaint(graphics, FORCE_COLORS.ground),
    },
    // The fill covers the inner half of the stroke.
    outlinePaint: createStrokePaint(graphics, text, 2 * OUTLINE_WIDTH_CM),
    lightPaint: createFillPaint(graphics, surface),
    darkPaint: createFillPaint(graphics, text),
    headPath: parsePath(graphics, HEAD_PATH),
    centerMarkerPath: parsePath(graphics, CENTER_MARKER_PATH),
  };
}

/**
 * The one scale of every force on every robot. It is a square root, because the wind is about a
 * hundredth of the weight and would be invisible on a linear scale.
 */
function computeArrowLengthCm(forceN: number): number {
  'worklet';
  return Math.min(MAX_LENGTH_CM, LENGTH_CM_PER_ROOT_NEWTON * Math.sqrt(forceN));
}

/** A ground force ends at `point`. Any other starts at the rim of the marker around `point`. */
function drawArrow(
  canvas: SkCanvas,
  art: ForceOverlayArt,
  forceType: ForceType,
  point: Point,
  force: Point,
): void {
  'worklet';
  const lengthCm = computeArrowLengthCm(Math.hypot(force[0], force[1]));
  if (lengthCm < MIN_VISIBLE_LENGTH_CM) {
    return;
  }
  const scale = Math.min(1, lengthCm / FULL_WIDTH_LENGTH_CM);
  const shaft = {
    x: -lengthCm / scale,
    y: -SHAFT_WIDTH_CM / 2,
    width: lengthCm / scale - HEAD_LENGTH_CM / 2,
    height: SHAFT_WIDTH_CM,
  };
  const rimRadiusCm = CENTER_MARKER_RADIUS_CM + OUTLINE_WIDTH_CM;

  canvas.save();
  canvas.translate(point[0], point[1]);
  canvas.rotate(Math.atan2(force[1], force[0]) * DEGREES_PER_RADIAN, 0, 0);
  canvas.translate(forceType === 'ground' ? 0 : rimRadiusCm + lengthCm, 0);
  canvas.scale(scale, scale);
  for (const paint of [art.outlinePaint, art.arrowPaints[forceType]]) {
    canvas.drawRect(shaft, paint);
    canvas.drawPath(art.headPath, paint);
  }
  canvas.restore();
}

function sampleVector({ x, y }: VectorTrack, runTimeS: number): Point {
  'worklet';
  return [sampleTrack(x, runTimeS), sampleTrack(y, runTimeS)];
}

/** Draws the center of mass and the forces on the robot, in scene coordinates. */
export function drawForceOverlay(
  canvas: SkCanvas,
  art: ForceOverlayArt,
  forces: ForceTracks,
  runTimeS: number,
): void {
  'worklet';
  canvas.drawPaint(art.dimmingPaint);
  for (const { point, force } of forces.contacts) {
    drawArrow(canvas, art, 'ground', sampleVector(point, runTimeS), sampleVector(force, runTimeS));
  }
  const center = sampleVector(forces.centerOfMass, runTimeS);
  drawArrow(canvas, art, 'weight', center, [0, forces.weightN]);
  drawArrow(canvas, art, 'lift', center, sampleVector(forces.lift, runTimeS));
  drawArrow(canvas, art, 'wind', center, sampleVector(forces.wind, runTimeS));

  canvas.save();
  canvas.translate(center[0], center[1]);
  canvas.drawCircle(0, 0, CENTER_MARKER_RADIUS_CM, art.outlinePaint);
  canvas.drawCircle(0, 0, CENTER_MARKER_RADIUS_CM, art.lightPaint);
  canvas.drawPath(art.centerMarkerPath, art.darkPaint);
  canvas.restore();
}
