import type { Shape } from '@/domain/shapes';

import type { Drawing } from '../drawing/drawing';
import { recordDrawing } from '../drawing/recordDrawing';
import type { Graphics } from '../graphics';

type Role = 'pedestalTop' | 'pedestalSide' | 'pedestalShade' | 'pedestalRim' | 'shadow';

type PedestalSize = { radiusCm: number; heightCm: number };

/** The vertical radius of the ellipse as which the top face appears. */
export const PEDESTAL_DEPTH_CM = 13;
export const PEDESTAL_RIM_HEIGHT_CM = 5;
/** Width of the shaded strip at the left edge of the side. */
export const PEDESTAL_SHADE_WIDTH_CM = 22;

/** Records a cylinder whose top face is centered on the origin. */
export function recordPedestal(
  graphics: Graphics,
  { radiusCm, heightCm }: PedestalSize,
  palette: Record<Role, string>,
): Drawing {
  const depth = PEDESTAL_DEPTH_CM;
  const formatSide = (radius: number, height: number) =>
    `M${-radius} 0V${height}A${radius} ${depth} 0 0 0 ${radius} ${height}V0Z`;
  const sideRadius = radiusCm - 2;
  const shadeRight = PEDESTAL_SHADE_WIDTH_CM - radiusCm;
  const shadeBottom = heightCm + depth * Math.sqrt(1 - (shadeRight / sideRadius) ** 2);
  const shade = `M${-sideRadius} 0V${heightCm}A${sideRadius} ${depth} 0 0 0 ${shadeRight} ${shadeBottom}V0Z`;

  const shapes: Shape<Role>[] = [
    {
      type: 'ellipse',
      center: [-3, heightCm + 4],
      radii: [radiusCm + 8, depth + 1],
      fill: 'shadow',
      opacity: 0.2,
    },
    { type: 'path', d: formatSide(sideRadius, heightCm), fill: 'pedestalSide' },
    { type: 'path', d: shade, fill: 'pedestalShade' },
    { type: 'path', d: formatSide(sideRadius, PEDESTAL_RIM_HEIGHT_CM + 2), fill: 'pedestalShade' },
    { type: 'path', d: formatSide(radiusCm, PEDESTAL_RIM_HEIGHT_CM), fill: 'pedestalRim' },
    { type: 'ellipse', center: [0, 0], radii: [radiusCm, depth], fill: 'pedestalTop' },
  ];
  return recordDrawing(graphics, shapes, palette);
}
