import { clampValue } from '@/domain/math';

/** Rises from 0 at `start` to 1 at `end` with zero slope at both, and is constant outside. */
export function computeSmoothRamp(value: number, start: number, end: number): number {
  'worklet';
  const fraction = clampValue((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** A stateless hash to [0, 1), so that a particle's properties need no storage. */
export function computeNoise(index: number, channel: number): number {
  'worklet';
  const value = Math.sin(index * 12.9898 + channel * 78.233) * 43758.5453;
  return value - Math.floor(value);
}
