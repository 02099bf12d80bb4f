import { RADIANS_PER_DEGREE } from '@/domain/math';
import type { ResolvedGroup, ResolvedShape } from '@/domain/resolveShapes';
import type { Point } from '@/domain/shapes';

import { expandBounds, listCorners, rotatePoint } from '../bounds';
import type { Graphics } from '../graphics';
import { parsePath } from './paths';

function listPathCorners(graphics: Graphics, pathData: string, strokeWidth: number): Point[] {
  const { x, y, width, height } = parsePath(graphics, pathData).computeTightBounds();
  const bounds = { left: x, top: y, right: x + width, bottom: y + height };
  return listCorners(expandBounds(bounds, strokeWidth / 2));
}

function listGroupPoints(graphics: Graphics, group: ResolvedGroup): Point[] {
  if (group.animation?.type === 'exhaust') {
    return [];
  }
  const localPoints =
    group.clipPath === null
      ? listOutlinePoints(graphics, group.shapes)
      : listPathCorners(graphics, group.clipPath, 0);
  const angleRad = group.rotate * RADIANS_PER_DEGREE;
  return localPoints.map((point) => {
    const [x, y] = rotatePoint([point[0] * group.scale[0], point[1] * group.scale[1]], angleRad);
    return [x + group.translate[0], y + group.translate[1]];
  });
}

/** Returns points whose bounding box encloses `shapes` at rest. */
export function listOutlinePoints(graphics: Graphics, shapes: readonly ResolvedShape[]): Point[] {
  return shapes.flatMap((shape) =>
    shape.type === 'group'
      ? listGroupPoints(graphics, shape)
      : listPathCorners(graphics, shape.d, shape.stroke?.width ?? 0),
  );
}
