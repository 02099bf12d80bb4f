import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import type { Point } from '@/domain/shapes';
import { createFillPaint, parsePath } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import { computeSmoothRamp } from '@/rendering/landscape/curves';
import { BEATS_PER_BAR } from '@/services/audio/musicLoops';

/** A polygon that lights on `beat` and again in every bar. */
export type Light = { corners: Point[]; color: string; beat: number };

/** The lights of one color and one beat of the bar, which take one draw call. */
export type LightGroup = { path: SkPath; paint: SkPaint; beat: number };

const ATTACK_BEATS = 0.15;
const DECAY_START_BEATS = 1.5;
const DECAY_END_BEATS = 2;

function wrapToBar(beat: number): number {
  'worklet';
  return beat - BEATS_PER_BAR * Math.floor(beat / BEATS_PER_BAR);
}

export function formatLightOutlines(lights: readonly Light[]): string {
  return lights.map(({ corners }) => `M${corners.join('L')}Z`).join('');
}

export function groupLights(graphics: Graphics, lights: readonly Light[]): LightGroup[] {
  const groups = new Map<string, { color: string; beat: number; members: Light[] }>();
  for (const light of lights) {
    const key = `${light.color}/${wrapToBar(light.beat)}`;
    const group = groups.get(key) ?? { color: light.color, beat: light.beat, members: [] };
    group.members.push(light);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ color, beat, members }) => ({
    path: parsePath(graphics, formatLightOutlines(members)),
    paint: createFillPaint(graphics, color),
    beat,
  }));
}

/** A group reaches full brightness exactly on its beat. */
export function drawLightGroups(
  canvas: SkCanvas,
  groups: readonly LightGroup[],
  beat: number,
): void {
  'worklet';
  for (const group of groups) {
    const ageBeats = wrapToBar(beat - group.beat + ATTACK_BEATS);
    const brightness =
      computeSmoothRamp(ageBeats, 0, ATTACK_BEATS) -
      computeSmoothRamp(ageBeats, DECAY_START_BEATS, DECAY_END_BEATS);
    if (brightness > 0) {
      group.paint.setAlphaf(brightness);
      canvas.drawPath(group.path, group.paint);
    }
  }
}
