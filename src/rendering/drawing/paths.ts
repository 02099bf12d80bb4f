import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import type { ResolvedPath } from '@/domain/resolveShapes';
import type { Point } from '@/domain/shapes';

import type { Graphics } from '../graphics';
import { mixColors } from '../mixColors';
import { drawHalo } from './drawHalo';
import type { Lighting } from './drawing';

const NIGHT_TINT_COLOR = '#17103A';
const NIGHT_TINT_FRACTION = 0.32;

export function parsePath({ Skia }: Graphics, pathData: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (path === null) {
    throw new Error(`invalid SVG path data "${pathData}"`);
  }
  return path;
}

export function createFillPaint({ Skia }: Graphics, color: string, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

export function createStrokePaint(
  graphics: Graphics,
  color: string,
  width: number,
  opacity = 1,
): SkPaint {
  const paint = createFillPaint(graphics, color, opacity);
  paint.setStyle(graphics.PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(graphics.StrokeCap.Round);
  paint.setStrokeJoin(graphics.StrokeJoin.Round);
  return paint;
}

/** Subtracts a shifted copy from `path`. A clip would give the same pixels at a cost per frame. */
function createCrescent({ Skia, PathOp }: Graphics, path: SkPath, [x, y]: Point): SkPath | null {
  const litPath = Skia.PathBuilder.MakeFromPath(path).offset(x, y).build();
  return Skia.Path.MakeFromOp(path, litPath, PathOp.Difference);
}

export function drawResolvedPath(
  graphics: Graphics,
  canvas: SkCanvas,
  { d, fillColor, shade, stroke, opacity, isGlowing }: ResolvedPath,
  lighting: Lighting,
): void {
  const isNight = lighting === 'night';
  const applyLighting = (color: string) =>
    isNight && !isGlowing ? mixColors(color, NIGHT_TINT_COLOR, NIGHT_TINT_FRACTION) : color;
  const drawPath = (path: SkPath, paint: SkPaint) => {
    canvas.drawPath(path, paint);
    if (isNight && isGlowing) {
      drawHalo(graphics, canvas, path, paint);
    }
    paint.dispose();
  };

  const path = parsePath(graphics, d);
  if (fillColor) {
    drawPath(path, createFillPaint(graphics, applyLighting(fillColor), opacity));
  }
  const crescent = shade && createCrescent(graphics, path, shade.offset);
  if (crescent) {
    drawPath(crescent, createFillPaint(graphics, applyLighting(shade.color), opacity));
  }
  if (stroke) {
    const paint = createStrokePaint(graphics, applyLighting(stroke.color), stroke.width, opacity);
    if (stroke.dash) {
      paint.setStrokeCap(graphics.StrokeCap.Butt);
      paint.setPathEffect(graphics.Skia.PathEffect.MakeDash(stroke.dash, 0));
    }
    drawPath(path, paint);
  }
}
