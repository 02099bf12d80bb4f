import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { RobotDesign } from '@/domain/robotRules';
import type { Bounds, ViewTransform } from '@/rendering/bounds';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import type { Drawing } from '@/rendering/drawing/drawing';
import { createFillPaint } from '@/rendering/drawing/paths';
import { renderDrawing } from '@/rendering/drawing/renderDrawing';
import type { Graphics } from '@/rendering/graphics';

import type { PortraitExpression } from './expressions';
import {
  computeLoudness,
  createMeterPaints,
  drawMeterBars,
  MAX_BAR_RADIUS,
  METER_CENTER_Y,
  type MeterFrame,
  type MeterPaints,
} from './meterBars';
import { drawPortrait, recordPortrait, type Portrait } from './portrait';
import { RECORDER_COLORS } from './recorderColors';
import { recordSymbols, type SymbolId } from './symbols';

type RecorderScene = {
  portrait: Portrait;
  symbols: Record<SymbolId, Drawing>;
  meterPaints: MeterPaints;
  ringPaint: SkPaint;
};

type RecorderFrame = {
  /** Maps scene coordinates to the window. */
  view: ViewTransform;
  expression: PortraitExpression;
  meter: MeterFrame;
  timeS: number;
  /** Advances only during a capture. */
  ringTimeS: number;
  isMotionReduced: boolean;
};

const BOTTOM_MARGIN = 10;

/** The area that must stay visible. The origin is the center of the portrait, and y points down. */
export const SCENE_BOUNDS: Bounds = {
  left: -116,
  top: -94,
  right: 116,
  bottom: METER_CENTER_Y + MAX_BAR_RADIUS + BOTTOM_MARGIN,
};

const RING_COUNT = 4;
const RING_LIFETIME_S = 3;
const MIN_RING_RADIUS = 44;
const RING_GROWTH = 100;
const RING_OPACITY = 0.36;

export function recordRecorderScene(
  graphics: Graphics,
  design: Pick<RobotDesign, 'parts' | 'colorScheme'>,
): RecorderScene {
  return {
    portrait: recordPortrait(graphics, design),
    symbols: recordSymbols(graphics),
    meterPaints: createMeterPaints(graphics),
    ringPaint: createFillPaint(graphics, RECORDER_COLORS.white),
  };
}

function drawRings(canvas: SkCanvas, paint: SkPaint, timeS: number, loudness: number): void {
  'worklet';
  for (let index = 0; index < RING_COUNT; index++) {
    const ageFraction = (timeS / RING_LIFETIME_S + index / RING_COUNT) % 1;
    const radius = (MIN_RING_RADIUS + RING_GROWTH * ageFraction) * (1 + 0.1 * loudness);
    paint.setAlphaf(RING_OPACITY * Math.min(1, 1.4 * Math.sin(Math.PI * ageFraction)));
    canvas.drawCircle(0, 0, radius, paint);
  }
}

export function drawRecorderScene(
  canvas: SkCanvas,
  scene: RecorderScene,
  { view, expression, meter, timeS, ringTimeS, isMotionReduced }: RecorderFrame,
): void {
  'worklet';
  const loudness = isMotionReduced ? 0 : computeLoudness(meter, timeS);
  canvas.save();
  canvas.translate(view.x, view.y);
  canvas.scale(view.scale, view.scale);
  drawRings(canvas, scene.ringPaint, ringTimeS, loudness);
  drawPortrait(canvas, scene.portrait, { expression, loudness, timeS });
  drawMeterBars(canvas, scene.meterPaints, meter, timeS);
  for (const symbolId of expression.symbolIds) {
    renderDrawing(canvas, scene.symbols[symbolId], { ...STATIC_ART_STATE, time: timeS });
  }
  canvas.restore();
}
