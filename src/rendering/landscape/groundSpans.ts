import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import type { TerrainProfile } from '@/simulation/environment/terrainProfile';

/** A straight piece of terrain in scene coordinates. */
export type GroundSpan = {
  left: number;
  right: number;
  leftY: number;
  rightY: number;
  isGap: boolean;
};

/** About the width of a phone's view, so that two or three chunks of ground are visible. */
export const CHUNK_WIDTH_CM = 300;

export function convertTerrain(terrain: TerrainProfile): GroundSpan[] {
  return terrain.map(({ startX, endX, startY, endY, isGap }) => ({
    left: startX * CENTIMETERS_PER_METER,
    right: endX * CENTIMETERS_PER_METER,
    leftY: -startY * CENTIMETERS_PER_METER,
    rightY: -endY * CENTIMETERS_PER_METER,
    isGap,
  }));
}

export function getSpanSlope({ left, right, leftY, rightY }: GroundSpan): number {
  'worklet';
  return (rightY - leftY) / (right - left);
}

export function getSurfaceY(span: GroundSpan, x: number): number {
  'worklet';
  return span.leftY + (x - span.left) * getSpanSlope(span);
}

/** Divides `span` into equal pieces whose width is as close to `targetWidthCm` as possible. */
export function splitSpan(span: GroundSpan, targetWidthCm: number): GroundSpan[] {
  const pieceCount = Math.max(1, Math.round((span.right - span.left) / targetWidthCm));
  const widthCm = (span.right - span.left) / pieceCount;
  return Array.from({ length: pieceCount }, (_, index) => {
    const left = span.left + index * widthCm;
    const right = left + widthCm;
    return {
      ...span,
      left,
      right,
      leftY: getSurfaceY(span, left),
      rightY: getSurfaceY(span, right),
    };
  });
}

/** Lowers everything above y = 0 to that level, and merges the neighbors that become level. */
export function levelSpans(spans: readonly GroundSpan[]): GroundSpan[] {
  const isLevel = (span: GroundSpan) => span.leftY === 0 && span.rightY === 0;
  const leveledSpans: GroundSpan[] = [];
  for (const span of spans) {
    const leveled = { ...span, leftY: Math.max(0, span.leftY), rightY: Math.max(0, span.rightY) };
    const previous = leveledSpans[leveledSpans.length - 1];
    if (previous && isLevel(previous) && isLevel(leveled)) {
      previous.right = leveled.right;
    } else {
      leveledSpans.push(leveled);
    }
  }
  return leveledSpans;
}
