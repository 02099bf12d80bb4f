import { getItem, sumBy } from '@/domain/arrays';
import { clampValue } from '@/domain/math';
import { STEPS_PER_SECOND } from '@/physics';

/**
 * A value at regular times from 0. A typed array reaches the UI thread as one copy of its bytes.
 */
export type Track = { values: Float32Array; samplesPerSecond: number };

export function createTrack(values: readonly number[], samplesPerSecond: number): Track {
  return { values: new Float32Array(values), samplesPerSecond };
}

/** `values` has one entry for each simulation step. */
export function createStepTrack(values: readonly number[]): Track {
  return createTrack(values, STEPS_PER_SECOND);
}

/** Interpolates linearly, and holds the first and last values outside the track. */
export function sampleTrack({ values, samplesPerSecond }: Track, timeS: number): number {
  'worklet';
  const position = clampValue(timeS * samplesPerSecond, 0, values.length - 1);
  const from = values[Math.floor(position)] ?? 0;
  const to = values[Math.ceil(position)] ?? 0;
  return from + (to - from) * (position % 1);
}

/** Returns the values within `radius` of `index`, repeating the first and last beyond the ends. */
export function getWindow(values: readonly number[], index: number, radius: number): number[] {
  return Array.from({ length: 2 * radius + 1 }, (_, offset) =>
    getItem(values, clampValue(index - radius + offset, 0, values.length - 1)),
  );
}

/** A centered moving average, which adds no lag. */
export function smoothValues(values: readonly number[], radius: number): number[] {
  return values.map(
    (_, index) => sumBy(getWindow(values, index, radius), Number) / (2 * radius + 1),
  );
}
