import { getItem } from '@/domain/arrays';
import type { Point } from '@/domain/shapes';

/** The alpha channel of a square image, in row order. */
export type AlphaMask = { size: number; alphas: readonly number[] };

/** Two adjacent pixels between which the alpha passes the threshold. */
type Crossing = { outsideIndex: number; insideIndex: number };

function formatKey({ outsideIndex, insideIndex }: Crossing): string {
  return `${outsideIndex}/${insideIndex}`;
}

/**
 * Marching squares. A clockwise walk around a cell of four pixels enters the shape at one crossing
 * and leaves it at another, which is the entry of the adjacent cell. Returns each entry's exit.
 */
function linkCrossings({ size, alphas }: AlphaMask, threshold: number): Map<string, Crossing> {
  const insideFlags = alphas.map((alpha) => alpha > threshold);
  const exitsByEntry = new Map<string, Crossing>();

  function linkCell(cornerIndices: readonly number[]) {
    const getCorner = (offset: number) => getItem(cornerIndices, offset % cornerIndices.length);
    cornerIndices.forEach((outsideIndex, offset) => {
      const insideIndex = getCorner(offset + 1);
      if (!insideFlags[outsideIndex] && insideFlags[insideIndex]) {
        let exitOffset = offset + 2;
        while (insideFlags[getCorner(exitOffset)]) {
          exitOffset++;
        }
        exitsByEntry.set(formatKey({ outsideIndex, insideIndex }), {
          outsideIndex: getCorner(exitOffset),
          insideIndex: getCorner(exitOffset - 1),
        });
      }
    });
  }

  for (let y = 0; y < size - 1; y++) {
    for (let x = 0; x < size - 1; x++) {
      const upperIndex = y * size + x;
      const lowerIndex = upperIndex + size;
      const isInside = insideFlags[upperIndex];
      const isUniform =
        isInside === insideFlags[upperIndex + 1] &&
        isInside === insideFlags[lowerIndex] &&
        isInside === insideFlags[lowerIndex + 1];
      if (!isUniform) {
        linkCell([upperIndex, upperIndex + 1, lowerIndex + 1, lowerIndex]);
      }
    }
  }
  return exitsByEntry;
}

/** Interpolates linearly between the centers of the crossing's pixels. */
function locateCrossing(
  { size, alphas }: AlphaMask,
  threshold: number,
  { outsideIndex, insideIndex }: Crossing,
): Point {
  const outsideAlpha = getItem(alphas, outsideIndex);
  const fraction = (threshold - outsideAlpha) / (getItem(alphas, insideIndex) - outsideAlpha);
  const interpolateCenters = (from: number, to: number) => from + (to - from) * fraction + 0.5;
  return [
    interpolateCenters(outsideIndex % size, insideIndex % size),
    interpolateCenters(Math.floor(outsideIndex / size), Math.floor(insideIndex / size)),
  ];
}

/**
 * Returns the lines on which the alpha equals `threshold`. Each ends at its first point, provided
 * that the mask's border is below `threshold`.
 */
export function traceContours(mask: AlphaMask, threshold: number): Point[][] {
  const exitsByEntry = linkCrossings(mask, threshold);
  const contours: Point[][] = [];
  // The iterator skips the links that tracing an earlier contour has deleted.
  for (const firstCrossing of exitsByEntry.values()) {
    const contour: Point[] = [];
    let crossing: Crossing | undefined = firstCrossing;
    while (crossing) {
      const key = formatKey(crossing);
      contour.push(locateCrossing(mask, threshold, crossing));
      crossing = exitsByEntry.get(key);
      exitsByEntry.delete(key);
    }
    contours.push(contour);
  }
  return contours;
}
