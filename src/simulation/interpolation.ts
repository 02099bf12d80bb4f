export function interpolateLinearly(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Maps [0, 1] to [0, 1] with zero slope at both ends. */
export function applySmoothStep(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

export function getFractionalPart(value: number): number {
  return value - Math.floor(value);
}
