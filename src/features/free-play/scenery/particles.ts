import type { SkCanvas } from '@shopify/react-native-skia';

import type { Drawing } from '@/rendering/drawing/drawing';
import { computeNoise } from '@/rendering/landscape/curves';
import { drawParticle, PARTICLE_RADIUS_CM } from '@/rendering/landscape/effects/effectArt';

/** Distances are in centimeters, y down. */
export type Emitter = {
  count: number;
  /** Particles start at `startY`, within `spread` of x = 0. */
  startY: number;
  spread: number;
  /** Radial travel, which decelerates. */
  burst: number;
  /** Vertical travel, which accelerates. */
  fall: number;
  /** The fraction of the effect during which particles start. */
  stagger: number;
  maxTurnCount: number;
};

export const DEFAULT_EMITTER: Emitter = {
  count: 7,
  startY: 0,
  spread: 0,
  burst: 0,
  fall: 0,
  stagger: 0,
  maxTurnCount: 1,
};

/** A particle grows during the first fraction of its life, and shrinks during the second. */
const FADE_IN_FRACTION = 0.05;
const FADE_OUT_FRACTION = 0.15;
/** Horizontal travel in a full wind, as a fraction of the vertical travel. */
const WIND_DRIFT = 0.6;

/** `progress` runs from 0 to 1, and `windLevel` from -1 to 1. */
export function drawParticles(
  canvas: SkCanvas,
  drawing: Drawing,
  { count, startY, spread, burst, fall, stagger, maxTurnCount }: Emitter,
  progress: number,
  windLevel: number,
): void {
  'worklet';
  for (let index = 0; index < count; index++) {
    const age = (progress - (stagger * index) / count) / (1 - stagger);
    if (age <= 0 || age >= 1) {
      continue;
    }
    const angleRad = (2 * Math.PI * index) / count;
    const burstDistance = burst * Math.sqrt(age) * (0.7 + 0.3 * computeNoise(index, 1));
    const fallDistance = (fall * age * (1 + age)) / 2;
    const startX = spread * (2 * computeNoise(index, 2) - 1);
    const drift = WIND_DRIFT * windLevel * Math.abs(fallDistance);
    const scale = Math.min(1, age / FADE_IN_FRACTION, (1 - age) / FADE_OUT_FRACTION);
    drawParticle(canvas, drawing, {
      x: startX + burstDistance * Math.cos(angleRad) + drift,
      y: startY + burstDistance * Math.sin(angleRad) + fallDistance,
      radiusCm: PARTICLE_RADIUS_CM * scale,
      angleDeg: 360 * maxTurnCount * age * (2 * computeNoise(index, 3) - 1),
    });
  }
}
