import { getItem } from '@/domain/arrays';
import type { Point } from '@/domain/shapes';
import { computeNoise } from '@/rendering/landscape/curves';

import { HORIZON_Y, type DanceLayout } from './danceLayout';
import { getLightRole, LIGHT_ROLES, type DanceTheme } from './danceTheme';
import type { Light } from './lightGroups';
import { listIntegers } from './listIntegers';

const VANISHING_POINT_Y = -130;
/** The width of a tile at y = 0. */
const TILE_WIDTH_CM = 36;
/** Rows grow towards the viewer. The last edge is below the bottom of any window. */
const ROW_EDGE_YS = [HORIZON_Y, -10, 9, 34, 68, 116, 190, 320];

function projectCorner(columnPosition: number, y: number): Point {
  return [columnPosition * TILE_WIDTH_CM * (1 - y / VANISHING_POINT_Y), y];
}

export function listFloorTiles({ visibleBounds }: DanceLayout, theme: DanceTheme): Light[] {
  const halfWidthCm = Math.max(-visibleBounds.left, visibleBounds.right);
  const farEdgeYs = ROW_EDGE_YS.slice(0, -1).filter((y) => y < visibleBounds.bottom);
  return farEdgeYs.flatMap((farY, rowIndex) => {
    const nearY = getItem(ROW_EDGE_YS, rowIndex + 1);
    const lastColumnIndex = Math.round(halfWidthCm / projectCorner(1, farY)[0]);
    return listIntegers(-lastColumnIndex, lastColumnIndex).map((columnIndex) => {
      const colorIndex = Math.floor(LIGHT_ROLES.length * computeNoise(columnIndex, rowIndex));
      return {
        corners: [
          projectCorner(columnIndex - 0.5, farY),
          projectCorner(columnIndex + 0.5, farY),
          projectCorner(columnIndex + 0.5, nearY),
          projectCorner(columnIndex - 0.5, nearY),
        ],
        color: theme.colors[getLightRole(colorIndex)],
        beat: theme.getTileBeat(columnIndex, rowIndex),
      };
    });
  });
}
