// Math.sin, cos, atan2 and acos round differently on Hermes and V8. These versions use only
// operations that IEEE 754 defines exactly, so they return the same bits on every engine.
import { clampValue } from './math';

const HALF_PI = Math.PI / 2;
const TWO_PI = Math.PI * 2;

/** Terms of the arctangent series; the first omitted term is below 1e-17 at tan(π/16). */
const ARCTANGENT_TERM_COUNT = 11;

export function sin(angleRad: number): number {
  let x = angleRad - TWO_PI * Math.floor(angleRad / TWO_PI + 0.5);
  if (x > HALF_PI) x = Math.PI - x;
  else if (x < -HALF_PI) x = -Math.PI - x;

  // sin x = x (1 − x²/(2·3) (1 − x²/(4·5) (1 − …))). The error is below 5e-14 for |x| ≤ π/2.
  const square = x * x;
  let series = 1 - square / (16 * 17);
  series = 1 - (square / (14 * 15)) * series;
  series = 1 - (square / (12 * 13)) * series;
  series = 1 - (square / (10 * 11)) * series;
  series = 1 - (square / (8 * 9)) * series;
  series = 1 - (square / (6 * 7)) * series;
  series = 1 - (square / (4 * 5)) * series;
  return x * (1 - (square / (2 * 3)) * series);
}

export function cos(angleRad: number): number {
  // cos x = 1 − 2 sin²(x/2), which is exactly 1 at x = 0.
  const halfAngleSine = sin(angleRad / 2);
  return 1 - 2 * halfAngleSine * halfAngleSine;
}

/** tan(θ/2) = tan θ / (1 + √(1 + tan² θ)) */
function computeHalfAngleTangent(tangent: number): number {
  return tangent / (1 + Math.sqrt(1 + tangent * tangent));
}

/** Requires |tangent| ≤ 1. Evaluates x − x³/3 + x⁵/5 − … at a quarter of the angle. */
function atan(tangent: number): number {
  const x = computeHalfAngleTangent(computeHalfAngleTangent(tangent));
  let series = 0;
  for (let termIndex = ARCTANGENT_TERM_COUNT - 1; termIndex >= 0; termIndex--) {
    series = 1 / (2 * termIndex + 1) - x * x * series;
  }
  return 4 * x * series;
}

/** Returns the angle of (x, y) in [−π, π], and 0 for the zero vector. */
export function atan2(y: number, x: number): number {
  if (x === 0 && y === 0) return 0;
  if (Math.abs(y) > Math.abs(x)) return (y > 0 ? HALF_PI : -HALF_PI) - atan(x / y);
  if (x > 0) return atan(y / x);
  return atan(y / x) + (y >= 0 ? Math.PI : -Math.PI);
}

/** Clamps `cosine` to [−1, 1], so rounding in the caller cannot produce NaN. */
export function acos(cosine: number): number {
  const x = clampValue(cosine, -1, 1);
  return atan2(Math.sqrt((1 - x) * (1 + x)), x);
}
