import type { Point, Shape } from '@/domain/shapes';
import type { Drawing } from '@/rendering/drawing/drawing';
import { recordDrawing } from '@/rendering/drawing/recordDrawing';
import type { Graphics } from '@/rendering/graphics';

import { METER_CENTER_Y } from './meterBars';
import { RECORDER_COLORS } from './recorderColors';

export type SymbolId = 'question' | 'exclamation' | 'soundWaves' | 'mutedMicrophone';

type SymbolShape = Shape<keyof typeof RECORDER_COLORS>;

const QUESTION_MARK: SymbolShape = {
  type: 'path',
  d: 'M-7-9C-7-19 8-19 8-9C8-3 0-3 0 4M0 13V13.1',
  stroke: 'violet',
  strokeWidth: 5.5,
};
const EXCLAMATION_MARK: SymbolShape = {
  type: 'path',
  d: 'M0-16V3M0 13V13.1',
  stroke: 'violet',
  strokeWidth: 6.5,
};

const SOUND_WAVES: SymbolShape = {
  type: 'group',
  animation: { type: 'oscillate', driver: 'time', rate: 1.2, translate: [2.5, 0] },
  shapes: [
    { type: 'path', d: 'M82 2Q87 12 82 22', stroke: 'teal', strokeWidth: 4.5 },
    { type: 'path', d: 'M91-6Q100 12 91 30', stroke: 'teal', strokeWidth: 4.5, opacity: 0.55 },
  ],
};

/** Lies on the middle of the flat meter. */
const MUTED_MICROPHONE: SymbolShape = {
  type: 'group',
  translate: [0, METER_CENTER_Y],
  shapes: [
    { type: 'circle', center: [0, 0], radius: 24, fill: 'white' },
    { type: 'rect', box: [-4.5, -13, 9, 16], radius: 4.5, fill: 'ink' },
    { type: 'path', d: 'M-9-2A9 9 0 0 0 9-2M0 7V12', stroke: 'ink', strokeWidth: 2.6 },
    { type: 'path', d: 'M-13-13L13 13', stroke: 'white', strokeWidth: 6.5 },
    { type: 'path', d: 'M-13.5-13.5L13.5 13.5', stroke: 'coral', strokeWidth: 3.5 },
    { type: 'circle', center: [0, 0], radius: 19.5, stroke: 'coral', strokeWidth: 3.5 },
  ],
};

/** Returns a large and a small copy of `mark` that bob at the upper right of the head. */
function createMarkPair(mark: SymbolShape): SymbolShape[] {
  const createCopy = (translate: Point, scale: number, rotate: number): SymbolShape => ({
    type: 'group',
    translate,
    rotate,
    scale: [scale, scale],
    animation: { type: 'oscillate', driver: 'time', rate: 0.5, translate: [0, 2.5], phase: scale },
    shapes: [mark],
  });
  return [createCopy([73, -66], 1.1, 12), createCopy([94, -44], 0.7, 30)];
}

export function recordSymbols(graphics: Graphics): Record<SymbolId, Drawing> {
  const recordShapes = (shapes: SymbolShape[]) => recordDrawing(graphics, shapes, RECORDER_COLORS);
  return {
    question: recordShapes(createMarkPair(QUESTION_MARK)),
    exclamation: recordShapes(createMarkPair(EXCLAMATION_MARK)),
    soundWaves: recordShapes([
      SOUND_WAVES,
      { type: 'group', scale: [-1, 1], shapes: [SOUND_WAVES] },
    ]),
    mutedMicrophone: recordShapes([MUTED_MICROPHONE]),
  };
}
