import type { Point } from '@/domain/shapes';

import { getSurfaceY, splitSpan, type GroundSpan } from '../groundSpans';
import type { LandscapeRole, LandscapeShape } from '../palette';
import {
  createCircle,
  createEllipse,
  createPath,
  createPolygon,
  createRect,
  createStroke,
  FILL_DEPTH_CM,
  groupShapes,
  repeatRadially,
  SEAM_OVERLAP_CM,
} from './primitives';

const STRATUM_DEPTHS_CM = [50, 102, 165];
const STRATUM_THICKNESS_CM = 17;
const STRATUM_SAMPLE_WIDTH_CM = 12;

export const PEBBLE = createEllipse([0, 0], [7.5, 4.5], 'pebble');

export const PEBBLE_CLUSTER = groupShapes([
  createEllipse([-4, 0], [5, 3.4], 'pebble'),
  createCircle(6, 3, 2.3, 'pebble'),
]);

export const BURIED_COG = groupShapes([
  ...repeatRadially([createRect([-2.2, -9.5, 4.4, 19], 'pebble', 1.2)], 3),
  createCircle(0, 0, 6.6, 'pebble'),
  createCircle(0, 0, 2.7, 'soilShade'),
]);

export const GRASS_TUFT = createStroke('M-3 1Q-4-5-7-8M0 1V-11M3 1Q4-4 7-7', 'surface', 2.6);

/** Fills the band between two depths below the surface of `span`. */
export function createBand(
  { left, right, leftY, rightY }: GroundSpan,
  topDepthCm: number,
  bottomDepthCm: number,
  fill: LandscapeRole,
): LandscapeShape {
  const corners: Point[] = [
    [left - SEAM_OVERLAP_CM, leftY + topDepthCm],
    [right + SEAM_OVERLAP_CM, rightY + topDepthCm],
    [right + SEAM_OVERLAP_CM, rightY + bottomDepthCm],
    [left - SEAM_OVERLAP_CM, leftY + bottomDepthCm],
  ];
  return createPolygon(corners, fill);
}

export function createSoil(span: GroundSpan): LandscapeShape {
  // Starts below the surface, so that no soil shows through the antialiased edge of the turf.
  return createBand(span, 1, FILL_DEPTH_CM, 'soil');
}

/** Wavy bands whose edges depend only on x, so they continue across spans. */
export function createStrata(span: GroundSpan): LandscapeShape[] {
  const xs = [
    span.left - SEAM_OVERLAP_CM,
    ...splitSpan(span, STRATUM_SAMPLE_WIDTH_CM).map(({ right }) => right + SEAM_OVERLAP_CM),
  ];
  const listEdgePoints = (depthCm: number) =>
    xs.map((x): Point => {
      const y = depthCm + 4 * Math.sin(x / 47 + depthCm / 14) + 2.5 * Math.sin(x / 83 + depthCm);
      return [x, Math.max(y, getSurfaceY(span, x))];
    });
  return STRATUM_DEPTHS_CM.map((depthCm) => {
    const lowerEdge = listEdgePoints(depthCm + STRATUM_THICKNESS_CM).reverse();
    return createPolygon([...listEdgePoints(depthCm), ...lowerEdge], 'soilShade');
  });
}

type ScallopSize = { widthCm: number; heightCm: number };

function createScallops(
  span: GroundSpan,
  depthCm: number,
  { widthCm, heightCm }: ScallopSize,
  fill: LandscapeRole,
): LandscapeShape {
  const arcs = splitSpan(span, widthCm).map(
    ({ left, right, rightY }) =>
      `A${(right - left) / 2} ${heightCm} 0 0 0 ${right} ${rightY + depthCm}`,
  );
  const start = `M${span.left} ${span.leftY + 1}V${span.leftY + depthCm}`;
  return createPath(`${start}${arcs.join('')}V${span.rightY + 1}Z`, fill);
}

const TURF_DEPTH_CM = 12;
const TURF_SHADOW_CM = 3.5;

/** A layer of turf, sand or snow whose lower edge hangs in scallops. */
export function createScallopedSurface(span: GroundSpan, size: ScallopSize): LandscapeShape[] {
  return [
    createScallops(span, TURF_DEPTH_CM + TURF_SHADOW_CM, size, 'surfaceShade'),
    createScallops(span, TURF_DEPTH_CM, size, 'surface'),
    createBand(span, 0, TURF_DEPTH_CM, 'surface'),
  ];
}
