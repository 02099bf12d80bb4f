import type { DancePosture } from '@/rendering/dance/dancePosture';

/** Returns values from `start` up to, but excluding, `end`. */
export function listSamples(start: number, end: number, step: number): number[] {
  return Array.from(
    { length: Math.ceil((end - start) / step) },
    (_, index) => start + index * step,
  );
}

/** Returns the largest difference in any channel. */
export function measurePostureDistance(first: DancePosture, second: DancePosture): number {
  // `Object.keys` widens the key type to string.
  const channels = Object.keys({ ...first, ...second }) as (keyof DancePosture)[];
  return Math.max(
    ...channels.map((channel) => Math.abs((first[channel] ?? 0) - (second[channel] ?? 0))),
  );
}
