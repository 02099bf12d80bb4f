import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { getItem } from '@/domain/arrays';
import { createStrokePaint } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import { computeOscillation } from '@/rendering/poses/idleAnimation';

import { METER_BAR_COUNT, CENTER_BAR_INDEX } from '../meterLevels';
import { RECORDER_COLORS } from './recorderColors';

export type MeterFrame = {
  /** `voice` is a stored sound, whose levels are not known. */
  source: 'input' | 'waveform' | 'voice';
  barLevels: readonly number[];
  playedFraction: number;
};

export type MeterPaints = { played: SkPaint; unplayed: SkPaint };

export const METER_CENTER_Y = 116;
export const MAX_BAR_RADIUS = 22;

const BAR_WIDTH = 6;
const BAR_SPACING = 9.6;
/** A silent bar is a dot. */
const MIN_BAR_RADIUS = 0.5;
const RIPPLE_PERIOD_S = 0.36;
const RIPPLE_DELAY_PER_BAR_S = 0.06;

export function createMeterPaints(graphics: Graphics): MeterPaints {
  return {
    played: createStrokePaint(graphics, RECORDER_COLORS.teal, BAR_WIDTH),
    unplayed: createStrokePaint(graphics, RECORDER_COLORS.white, BAR_WIDTH),
  };
}

function computeBarLevel(meter: MeterFrame, barIndex: number, timeS: number): number {
  'worklet';
  if (meter.source !== 'voice') {
    return getItem(meter.barLevels, barIndex);
  }
  const distance = Math.abs(barIndex - CENTER_BAR_INDEX);
  const ripple = computeOscillation(timeS - RIPPLE_DELAY_PER_BAR_S * distance, RIPPLE_PERIOD_S);
  return (0.55 + 0.35 * ripple) * (1 - distance / (CENTER_BAR_INDEX + 1));
}

/** Returns the level of what is being heard or played at this moment, from 0 to 1. */
export function computeLoudness(meter: MeterFrame, timeS: number): number {
  'worklet';
  if (meter.source !== 'waveform') {
    return computeBarLevel(meter, CENTER_BAR_INDEX, timeS);
  }
  // The position runs from one bar before the first to one after the last, where the level is 0.
  const position = meter.playedFraction * (METER_BAR_COUNT + 1) - 1;
  const barIndex = Math.floor(position);
  const level = meter.barLevels[barIndex] ?? 0;
  const nextLevel = meter.barLevels[barIndex + 1] ?? 0;
  return level + (nextLevel - level) * (position - barIndex);
}

export function drawMeterBars(
  canvas: SkCanvas,
  paints: MeterPaints,
  meter: MeterFrame,
  timeS: number,
): void {
  'worklet';
  for (let barIndex = 0; barIndex < METER_BAR_COUNT; barIndex++) {
    const x = (barIndex - CENTER_BAR_INDEX) * BAR_SPACING;
    const level = computeBarLevel(meter, barIndex, timeS);
    const radius = Math.max(MIN_BAR_RADIUS, (MAX_BAR_RADIUS - BAR_WIDTH / 2) * level);
    const paint =
      barIndex < meter.playedFraction * METER_BAR_COUNT ? paints.played : paints.unplayed;
    canvas.drawLine(x, METER_CENTER_Y - radius, x, METER_CENTER_Y + radius, paint);
  }
}
