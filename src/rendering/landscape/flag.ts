import type { SkCanvas } from '@shopify/react-native-skia';

import { getItem } from '@/domain/arrays';

import type { Bounds } from '../bounds';
import type { ArtState } from '../drawing/artState';
import type { Drawing } from '../drawing/drawing';
import { recordDrawing } from '../drawing/recordDrawing';
import { renderDrawing } from '../drawing/renderDrawing';
import type { Graphics } from '../graphics';
import type { LandscapePalette, LandscapeShape } from './palette';
import { addShade, createCircle, createRect, createStroke } from './shapes/primitives';

/** A checkered flag. (`x`, `topY`) is the top of its pole. */
export type Flag = { x: number; topY: number; pole: Drawing; clothColumns: Drawing[] };

const SQUARE_SIZE_CM = 11;
const ROW_COUNT = 4;
const COLUMN_COUNT = 6;
/** Hides the antialiasing seam between columns. */
const COLUMN_OVERLAP_CM = 0.4;
/** The wave grows from the pole to this amplitude at the free edge. */
const WAVE_AMPLITUDE_CM = 6;
const WAVE_RAD_PER_COLUMN = 0.95;
const WAVE_RAD_PER_WIND_METER = 2.2;

function createClothColumn(columnIndex: number): LandscapeShape[] {
  const width = SQUARE_SIZE_CM + COLUMN_OVERLAP_CM;
  const darkSquares = Array.from({ length: ROW_COUNT / 2 }, (_, index) => {
    const top = (2 * index + (columnIndex % 2)) * SQUARE_SIZE_CM;
    return createRect([0, top, width, SQUARE_SIZE_CM], 'ink');
  });
  return [createRect([0, 0, width, ROW_COUNT * SQUARE_SIZE_CM], 'white'), ...darkSquares];
}

function createPole(heightCm: number): LandscapeShape[] {
  const shaft = `M0 0V${heightCm - 3}`;
  return [
    createStroke(shaft, 'white', 5.5),
    { ...createStroke(shaft, 'coral', 5.5), dash: [14, 14] },
    addShade(createCircle(0, -5, 7, 'yellow'), 2),
    createRect([-11, heightCm - 7, 22, 8], 'ink', 3.5),
  ];
}

export function recordFlag(
  graphics: Graphics,
  palette: LandscapePalette,
  { x, baseY, heightCm }: { x: number; baseY: number; heightCm: number },
): Flag {
  return {
    x,
    topY: baseY - heightCm,
    pole: recordDrawing(graphics, createPole(heightCm), palette),
    clothColumns: Array.from({ length: COLUMN_COUNT }, (_, columnIndex) =>
      recordDrawing(graphics, createClothColumn(columnIndex), palette),
    ),
  };
}

function computeWaveOffset(edgeIndex: number, windM: number): number {
  'worklet';
  const phaseRad = edgeIndex * WAVE_RAD_PER_COLUMN - windM * WAVE_RAD_PER_WIND_METER;
  return WAVE_AMPLITUDE_CM * Math.sqrt(edgeIndex / COLUMN_COUNT) * Math.sin(phaseRad);
}

export function drawFlag(
  canvas: SkCanvas,
  flag: Flag,
  visibleBounds: Bounds,
  state: ArtState,
): void {
  'worklet';
  const extentCm = (COLUMN_COUNT + 1) * SQUARE_SIZE_CM;
  if (flag.x + extentCm < visibleBounds.left || flag.x - extentCm > visibleBounds.right) {
    return;
  }
  canvas.save();
  canvas.translate(flag.x, flag.topY);
  for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex++) {
    const leftY = computeWaveOffset(columnIndex, state.wind);
    const slope = (computeWaveOffset(columnIndex + 1, state.wind) - leftY) / SQUARE_SIZE_CM;
    canvas.save();
    // A row-major matrix that shears the column vertically and moves it into position.
    canvas.concat([1, 0, columnIndex * SQUARE_SIZE_CM, slope, 1, leftY + 4, 0, 0, 1]);
    renderDrawing(canvas, getItem(flag.clothColumns, columnIndex), state);
    canvas.restore();
  }
  renderDrawing(canvas, flag.pole, state);
  canvas.restore();
}
