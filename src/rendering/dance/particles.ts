import type { SkCanvas } from '@shopify/react-native-skia';

import { getItem } from '@/domain/arrays';
import { FULL_TURN_RAD } from '@/domain/math';
import type { Shape } from '@/domain/shapes';

import type { Drawing } from '../drawing/drawing';
import { recordDrawing } from '../drawing/recordDrawing';
import type { Graphics } from '../graphics';
import { computeNoise } from '../landscape/curves';
import { drawParticle } from '../landscape/effects/effectArt';
import { computeArc } from './choreography';
import { TAKEOFF_PROGRESS } from './specialMoves';

export type ParticleArt = { notes: Drawing[]; sparkles: Drawing[] };

export const SPARKLE_PATH = 'M0-10Q1.6-1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6-10 0Q-1.6-1.6 0-10Z';

const NOTE_PATHS = [
  'M0-11Q3-7 8-6V-2Q4-3 2.4-4.4V6A4.6 4.2 0 1 1 0 2.3Z',
  'M-5-8L10-11V4A4 3.7 0 1 1 7.6 0.6V-6L-2.6-4V7A4 3.7 0 1 1-5 3.6Z',
];

/** One note leaves a speaker on each beat, so this is also the lifetime of a note in beats. */
const NOTE_COUNT = 4;
const NOTE_START_Y = -68;
const NOTE_RISE_CM = 100;
const NOTE_RADIUS_CM = 8;

const BURST_SPARKLE_COUNT = 18;
const BURST_RADIUS_CM = 125;
const BURST_CENTER_Y = -106;

/** `colors` has one entry for each of the `NOTE_COUNT` notes. */
export function recordParticleArt(
  graphics: Graphics,
  colors: readonly string[],
  outlineColor: string,
): ParticleArt {
  const recordInEachColor = (paths: string[]) =>
    colors.map((color, index) => {
      const d = getItem(paths, index % paths.length);
      const shapes: Shape<'color' | 'outlineColor'>[] = [
        { type: 'path', d, stroke: 'outlineColor', strokeWidth: 2.4, opacity: 0.55 },
        { type: 'path', d, fill: 'color' },
      ];
      return recordDrawing(graphics, shapes, { color, outlineColor });
    });
  return { notes: recordInEachColor(NOTE_PATHS), sparkles: recordInEachColor([SPARKLE_PATH]) };
}

/** Draws notes that rise from the speakers at ±`speakerX`. */
export function drawNotes(
  canvas: SkCanvas,
  art: ParticleArt,
  speakerX: number,
  beat: number,
): void {
  'worklet';
  for (let index = 0; index < NOTE_COUNT; index++) {
    const ageFraction = ((beat + index) / NOTE_COUNT) % 1;
    const swing = Math.sin(FULL_TURN_RAD * ageFraction + index);
    drawParticle(canvas, getItem(art.notes, index), {
      x: (index % 2 === 0 ? -speakerX : speakerX) + 6 * swing,
      y: NOTE_START_Y - NOTE_RISE_CM * ageFraction,
      radiusCm: NOTE_RADIUS_CM * Math.min(1, 2 * computeArc(ageFraction, 0, 1)),
      angleDeg: 14 * swing,
    });
  }
}

/** Draws the sparkles that a special move throws outwards from its takeoff. */
export function drawSparkleBurst(canvas: SkCanvas, art: ParticleArt, moveProgress: number): void {
  'worklet';
  const remainingFraction = (1 - moveProgress) / (1 - TAKEOFF_PROGRESS);
  if (remainingFraction <= 0 || remainingFraction >= 1) {
    return;
  }
  const radiusCm = BURST_RADIUS_CM * (1 - remainingFraction ** 4);
  for (let index = 0; index < BURST_SPARKLE_COUNT; index++) {
    const angleRad = (FULL_TURN_RAD * index) / BURST_SPARKLE_COUNT;
    const distanceCm = radiusCm * (0.65 + 0.35 * computeNoise(index, 1));
    drawParticle(canvas, getItem(art.sparkles, index % art.sparkles.length), {
      x: distanceCm * Math.cos(angleRad),
      y: BURST_CENTER_Y + distanceCm * Math.sin(angleRad),
      radiusCm: (8 + 7 * computeNoise(index, 2)) * Math.sqrt(remainingFraction),
      angleDeg: 180 * remainingFraction,
    });
  }
}
