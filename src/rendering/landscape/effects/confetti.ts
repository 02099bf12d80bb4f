import type { SkCanvas } from '@shopify/react-native-skia';

import { getItem } from '@/domain/arrays';

import type { Bounds } from '../../bounds';
import { computeNoise, computeSmoothRamp } from '../curves';
import { drawParticle, type EffectArt } from './effectArt';

const PIECE_COUNT = 54;
const PIECE_RADIUS_CM = 5;
const FLUTTER_DISTANCE_CM = 7;
const SHRINK_DURATION_S = 0.5;

const BURST_DURATION_S = 2.6;
const BURST_RADIUS_CM = 150;
/** Air drag stops the outward motion with this time constant. */
const BURST_TIME_CONSTANT_S = 0.25;
const BURST_FALL_SPEED_CM_PER_S = 75;

const SHOWER_DURATION_S = 4.5;
const SHOWER_MAX_DELAY_S = 1.8;
const SHOWER_FALL_SPEED_CM_PER_S = 130;

type Piece = { index: number; x: number; y: number; ageS: number; durationS: number };

function drawPiece(
  canvas: SkCanvas,
  art: EffectArt,
  { index, x, y, ageS, durationS }: Piece,
): void {
  'worklet';
  const phaseRad = index + ageS * (5 + 5 * computeNoise(index, 3));
  drawParticle(canvas, getItem(art.confetti, index % art.confetti.length), {
    x: x + FLUTTER_DISTANCE_CM * Math.sin(phaseRad / 2),
    y,
    radiusCm: PIECE_RADIUS_CM * computeSmoothRamp(durationS - ageS, 0, SHRINK_DURATION_S),
    angleDeg: 25 * phaseRad,
    aspectRatio: Math.cos(phaseRad),
  });
}

/** Confetti thrown upwards from (`x`, `y`), `ageS` seconds ago. */
export function drawConfettiBurst(
  canvas: SkCanvas,
  art: EffectArt,
  x: number,
  y: number,
  ageS: number,
): void {
  'worklet';
  if (ageS <= 0 || ageS >= BURST_DURATION_S) {
    return;
  }
  const radiusCm = BURST_RADIUS_CM * (1 - Math.exp(-ageS / BURST_TIME_CONSTANT_S));
  for (let index = 0; index < PIECE_COUNT; index++) {
    const angleRad = Math.PI * (1.2 * computeNoise(index, 1) - 0.1);
    const distanceCm = radiusCm * Math.sqrt(computeNoise(index, 2));
    drawPiece(canvas, art, {
      index,
      x: x + distanceCm * Math.cos(angleRad),
      y: y - distanceCm * Math.sin(angleRad) + BURST_FALL_SPEED_CM_PER_S * ageS,
      ageS,
      durationS: BURST_DURATION_S,
    });
  }
}

/** Confetti that began to fall from the top of `visibleBounds`, `ageS` seconds ago. */
export function drawConfettiShower(
  canvas: SkCanvas,
  art: EffectArt,
  visibleBounds: Bounds,
  ageS: number,
): void {
  'worklet';
  if (ageS <= 0 || ageS >= SHOWER_DURATION_S) {
    return;
  }
  const { left, right, top } = visibleBounds;
  for (let index = 0; index < PIECE_COUNT; index++) {
    const fallDurationS = ageS - SHOWER_MAX_DELAY_S * computeNoise(index, 1);
    const speed = SHOWER_FALL_SPEED_CM_PER_S * (0.7 + 0.6 * computeNoise(index, 2));
    drawPiece(canvas, art, {
      index,
      x: left + ((right - left) * index) / PIECE_COUNT,
      y: top - PIECE_RADIUS_CM + speed * fallDurationS,
      ageS,
      durationS: SHOWER_DURATION_S,
    });
  }
}
