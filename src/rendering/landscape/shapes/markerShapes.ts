import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';

import { getSurfaceY, type GroundSpan } from '../groundSpans';
import type { LandscapeShape } from '../palette';
import { createRect, createRoundedPath, createStroke, placeShapes } from './primitives';

/** Strokes in a centered box of 8 by 12 units, so that a scene needs no font. */
const DIGIT_PATHS = [
  'M0-6C5-6 5 6 0 6C-5 6-5-6 0-6Z',
  'M-2.5-3.8L1-6V6',
  'M-3.4-4C-2-7.2 3.6-6.6 3.3-2.6C3.1-.4-1 2.8-3.4 6H3.6',
  'M-3.2-4.8C0-7.4 3.4-5.6 3.1-3C2.9-1.2 1.2-.3-.6-.3C5-.5 4.8 6.1-.2 6.1Q-2.2 6.1-3.5 4.9',
  'M2 6V-6L-4 2.8H4.2',
  'M3-6H-2.4L-3-.6C1-2.8 3.7-.4 3.6 2.2C3.4 6.4-1 6.9-3.4 4.8',
  'M2.8-5.4C-1.6-7.4-3.7-3.6-3.7 1.2C-3.7 7.6 3.7 7.2 3.7 2.3C3.7-2.2-2.6-2.4-3.6 1.6',
  'M-3.6-6H3.6L-1.4 6',
  'M0-.5C-4.4-.5-4.4-6 0-6S4.4-.5 0-.5C-5-.5-5 6 0 6S5-.5 0-.5Z',
  'M-2.8 5.4C1.6 7.4 3.7 3.6 3.7-1.2C3.7-7.6-3.7-7.2-3.7-2.3C-3.7 2.2 2.6 2.4 3.6-1.6',
];
const DIGIT_ADVANCE_CM = 10;
/** On raised ground a tag hangs lower, so that it hides no edge of a step or ramp. */
const RAISED_GROUND_OFFSET_CM = 14;

/** A numbered tag that points up at its origin. */
function createDistanceTag(distanceM: number): LandscapeShape[] {
  const digits = [...String(distanceM)].map(Number);
  const width = 14 + digits.length * DIGIT_ADVANCE_CM;
  return [
    { ...createRect([-width / 2, 12.5, width, 22], 'ink', 8), opacity: 0.16 },
    createRoundedPath('M0 5L5 11H-5Z', 'white', 1),
    createRect([-width / 2, 10, width, 22], 'white', 8),
    ...digits.map((digit, index) => {
      const x = (index - (digits.length - 1) / 2) * DIGIT_ADVANCE_CM;
      return placeShapes([createStroke(getItem(DIGIT_PATHS, digit), 'ink', 2.7)], x, 21, 0.9);
    }),
  ];
}

/** One tag for each whole meter from the start, except over a gap. */
export function createDistanceMarks(spans: readonly GroundSpan[]): LandscapeShape[] {
  const markCount = Math.ceil(getItem(spans, spans.length - 1).right / CENTIMETERS_PER_METER);
  return Array.from({ length: markCount }).flatMap((_, distanceM) => {
    const x = distanceM * CENTIMETERS_PER_METER;
    const span = spans.find(({ right }) => x < right);
    if (span === undefined || span.isGap) {
      return [];
    }
    const surfaceY = getSurfaceY(span, x);
    const y = surfaceY < 0 ? Math.min(0, surfaceY + RAISED_GROUND_OFFSET_CM) : surfaceY;
    return [placeShapes(createDistanceTag(distanceM), x, y)];
  });
}
