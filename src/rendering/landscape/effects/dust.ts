import type { SkCanvas } from '@shopify/react-native-skia';

import type { Bounds } from '../../bounds';
import { computeNoise, computeSmoothRamp } from '../curves';
import { getSurfaceY, type GroundSpan } from '../groundSpans';
import { drawParticle, type EffectArt } from './effectArt';

/** A puff that appears at (`x`, `y`) and moves sideways by `driftCm` while it lasts. */
type Puff = { x: number; y: number; radiusCm: number; driftCm: number };

export type DustPuff = Puff & { timeS: number };

export const PUFF_DURATION_S = 0.65;

/** `age` runs from 0 to 1. The puff swells quickly, rises and shrinks away. */
function drawPuff(canvas: SkCanvas, art: EffectArt, puff: Puff, age: number): void {
  'worklet';
  const easedAge = Math.sqrt(age);
  drawParticle(canvas, art.puff, {
    x: puff.x + puff.driftCm * easedAge,
    y: puff.y - puff.radiusCm * (0.3 + 1.1 * age),
    radiusCm: puff.radiusCm * Math.sin(Math.PI * easedAge),
    angleDeg: puff.driftCm * age,
  });
}

export function drawDust(
  canvas: SkCanvas,
  art: EffectArt,
  puffs: readonly DustPuff[],
  timeS: number,
): void {
  'worklet';
  for (const puff of puffs) {
    const age = (timeS - puff.timeS) / PUFF_DURATION_S;
    if (age > 0 && age < 1) {
      drawPuff(canvas, art, puff, age);
    }
  }
}

const DOWNWASH_PARTICLE_COUNT = 8;
const DOWNWASH_CYCLES_PER_SECOND = 1.9;
const DOWNWASH_LENGTH_CM = 85;
/** Above this clearance the downwash raises no dust. */
const MAX_DUST_CLEARANCE_CM = 170;

/** Air that streams down from `sourceBounds`. `strength` is from 0 to 1. */
type Downwash = { sourceBounds: Bounds; strength: number; timeS: number };

export function drawDownwash(
  canvas: SkCanvas,
  art: EffectArt,
  spans: readonly GroundSpan[],
  { sourceBounds, strength, timeS }: Downwash,
): void {
  'worklet';
  const { left, right, bottom } = sourceBounds;
  const x = (left + right) / 2;
  const span = spans.find((candidate) => x < candidate.right);
  if (strength === 0 || span === undefined) {
    return;
  }
  const groundY = getSurfaceY(span, x);
  const dustStrength = strength * computeSmoothRamp(groundY - bottom, MAX_DUST_CLEARANCE_CM, 0);

  for (let index = 0; index < DOWNWASH_PARTICLE_COUNT; index++) {
    const age = (timeS * DOWNWASH_CYCLES_PER_SECOND + computeNoise(index, 1)) % 1;
    // From -1 at the left edge of the stream to 1 at its right edge.
    const lateralPosition = (2 * index) / (DOWNWASH_PARTICLE_COUNT - 1) - 1;
    const y = bottom + DOWNWASH_LENGTH_CM * (age - 0.45);
    drawParticle(canvas, art.airStreak, {
      x: x + lateralPosition * (right - left) * (0.24 + 0.1 * age),
      y,
      radiusCm: 13 * strength * Math.sin(Math.PI * age) * computeSmoothRamp(groundY - y, 0, 25),
      angleDeg: -12 * lateralPosition,
    });
    if (dustStrength > 0) {
      const driftCm = 50 * (lateralPosition + Math.sign(lateralPosition));
      drawPuff(canvas, art, { x, y: groundY, radiusCm: 15 * dustStrength, driftCm }, age);
    }
  }
}
