import type { SkCanvas } from '@shopify/react-native-skia';

import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { composeTransform, getBodyTransform, type Pose } from '@/domain/poses/pose';
import type { Socket } from '@/domain/skeleton';

import { drawParticle, type EffectArt } from './effectArt';

const STAR_COUNT = 4;
const STAR_RADIUS_CM = 7.5;
const ORBIT_RADIUS_X_CM = 29;
const ORBIT_RADIUS_Y_CM = 9;
const ORBIT_PERIOD_S = 1.7;
/** Above the middle of the head. */
const ORBIT_HEIGHT_CM = 46;

/** Returns a position in scene coordinates. The socket is the one on top of the head. */
export function getOrbitCenter(pose: Pose, { bodyIndex, offset }: Socket) {
  'worklet';
  const head = composeTransform(getBodyTransform(pose, bodyIndex), offset.x / 2, offset.y / 2, 0);
  return {
    x: head.x * CENTIMETERS_PER_METER,
    y: -head.y * CENTIMETERS_PER_METER - ORBIT_HEIGHT_CM,
  };
}

/** (`x`, `y`) is the center of the orbit. `scale` is from 0 (hidden) to 1. */
type Orbit = { x: number; y: number; scale: number; timeS: number };

export function drawOrbitingStars(
  canvas: SkCanvas,
  art: EffectArt,
  { x, y, scale, timeS }: Orbit,
): void {
  'worklet';
  if (scale === 0) {
    return;
  }
  for (let index = 0; index < STAR_COUNT; index++) {
    const turnCount = timeS / ORBIT_PERIOD_S + (index + 0.3) / STAR_COUNT;
    // 1 at the point of the orbit that is nearest to the viewer, and -1 at the farthest.
    const depth = Math.sin(2 * Math.PI * turnCount);
    drawParticle(canvas, art.star, {
      x: x + scale * ORBIT_RADIUS_X_CM * Math.cos(2 * Math.PI * turnCount),
      y: y + scale * ORBIT_RADIUS_Y_CM * depth,
      radiusCm: scale * STAR_RADIUS_CM * (1 + 0.25 * depth),
      angleDeg: 360 * turnCount,
    });
  }
}
