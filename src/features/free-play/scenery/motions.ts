import type { SkCanvas } from '@shopify/react-native-skia';

import { computeSmoothRamp } from '@/rendering/landscape/curves';

export type LayerMotion =
  'still' | 'shake' | 'squash' | 'pop' | 'appear' | 'emerge' | 'toss' | 'fly';

const WIND_LEAN_DEG = 9;

/** An oscillation of `cycleCount` cycles that has decayed to 0 when `progress` is 1. */
function computeDampedSine(progress: number, cycleCount: number): number {
  'worklet';
  return Math.sin(2 * Math.PI * cycleCount * progress) * (1 - progress) ** 2;
}

/** Rises quickly from 0 to 1, holds, and returns to 0. */
function computeEnvelope(progress: number): number {
  'worklet';
  return computeSmoothRamp(progress, 0, 0.1) * computeSmoothRamp(progress, 1, 0.88);
}

/** Transforms `canvas` for a layer at `progress` of its reaction. Distances are in centimeters. */
export function applyMotion(
  canvas: SkCanvas,
  motion: LayerMotion,
  progress: number,
  windLevel: number,
): void {
  'worklet';
  switch (motion) {
    case 'shake':
      canvas.rotate(WIND_LEAN_DEG * windLevel + 11 * computeDampedSine(progress, 8), 0, 0);
      break;
    case 'squash': {
      const strain = 0.3 * computeDampedSine(progress, 5);
      canvas.scale(1 + strain, 1 - strain);
      break;
    }
    case 'pop': {
      const regrowth = computeSmoothRamp(progress, 0.55, 1);
      const scale = progress < 0.06 ? 1 + 10 * progress : regrowth;
      canvas.rotate(120 * regrowth, 0, 0);
      canvas.scale(scale, scale);
      break;
    }
    case 'appear':
      canvas.scale(computeEnvelope(progress), computeEnvelope(progress));
      break;
    case 'emerge': {
      const scale = 0.55 + 0.65 * computeEnvelope(progress);
      canvas.rotate(16 * computeDampedSine(progress, 4), 0, 0);
      canvas.scale(scale, scale);
      break;
    }
    case 'toss':
      canvas.translate(0, -300 * progress * (1 - progress));
      canvas.rotate(360 * progress, 0, 0);
      break;
    case 'fly': {
      const angleRad = 2 * Math.PI * progress;
      canvas.translate(-110 * Math.sin(angleRad), -170 * Math.sin(angleRad / 2));
      canvas.scale(Math.cos(angleRad) < 0 ? -1 : 1, 1);
      break;
    }
    case 'still':
  }
}
