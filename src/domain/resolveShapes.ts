import type {
  Geometry,
  GroupShape,
  PaintedShape,
  Point,
  PresetShape,
  Shape,
  ShapeAnimation,
} from './shapes';

/** An SVG path with hex colors, which any vector backend can draw. */
export type ResolvedPath = {
  type: 'path';
  d: string;
  fillColor: string | null;
  shade: { color: string; offset: Point } | null;
  stroke: { color: string; width: number; dash: Point | null } | null;
  opacity: number;
  isGlowing: boolean;
};

export type ResolvedGroup = {
  type: 'group';
  shapes: ResolvedShape[];
  translate: Point;
  rotate: number;
  scale: Point;
  clipPath: string | null;
  animation: ShapeAnimation | null;
};

export type ResolvedShape = ResolvedPath | ResolvedGroup;

type Palette = Readonly<Partial<Record<string, string>>>;

function formatEllipsePath([x, y]: Point, [radiusX, radiusY]: Point): string {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

function formatPath(geometry: Geometry): string {
  switch (geometry.type) {
    case 'path':
      return geometry.d;
    case 'circle':
      return formatEllipsePath(geometry.center, [geometry.radius, geometry.radius]);
    case 'ellipse':
      return formatEllipsePath(geometry.center, geometry.radii);
    case 'rect': {
      const [left, top, width, height] = geometry.box;
      const right = left + width;
      const bottom = top + height;
      const radius = Math.min(geometry.radius ?? 0, width / 2, height / 2);
      const arc = `A${radius} ${radius} 0 0 1`;
      return (
        `M${left + radius} ${top}H${right - radius}${arc} ${right} ${top + radius}` +
        `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
        `H${left + radius}${arc} ${left} ${bottom - radius}` +
        `V${top + radius}${arc} ${left + radius} ${top}Z`
      );
    }
  }
}

function expandPin({ center, radius }: PresetShape): Shape[] {
  return [
    { type: 'circle', center, radius, fill: 'dark' },
    { type: 'circle', center, radius: radius * 0.52, fill: 'metal' },
    { type: 'circle', center, radius: radius * 0.2, fill: 'dark' },
  ];
}

function expandEye({ center, radius }: PresetShape): Shape[] {
  // The shapes describe an eye of radius 10, which the outer group scales to `radius`.
  const pupil: Shape = {
    type: 'group',
    animation: { type: 'gaze', distance: 2.6 },
    shapes: [
      { type: 'circle', center: [1.2, 0], radius: 5.6, fill: 'darkShade' },
      { type: 'circle', center: [3.2, -2.5], radius: 1.8, fill: 'highlight' },
    ],
  };
  return [
    {
      type: 'group',
      translate: center,
      scale: [radius / 10, radius / 10],
      animation: { type: 'blink' },
      shapes: [
        { type: 'circle', center: [0, 0], radius: 10, fill: 'highlight', glow: true },
        pupil,
      ],
    },
  ];
}

function getColor(palette: Palette, role: string): string {
  const color = palette[role];
  if (color === undefined) {
    throw new Error(`palette has no color for role "${role}"`);
  }
  return color;
}

function resolvePath(shape: PaintedShape<string>, palette: Palette): ResolvedPath {
  const { fill, shade, stroke, strokeWidth = 1, dash = null } = shape;
  return {
    type: 'path',
    d: formatPath(shape),
    fillColor: fill ? getColor(palette, fill) : null,
    shade: shade ? { color: getColor(palette, `${fill}Shade`), offset: shade } : null,
    stroke: stroke ? { color: getColor(palette, stroke), width: strokeWidth, dash } : null,
    opacity: shape.opacity ?? 1,
    isGlowing: shape.glow ?? false,
  };
}

function resolveGroup(group: GroupShape<string>, palette: Palette): ResolvedGroup {
  return {
    type: 'group',
    shapes: group.shapes.flatMap((shape) => resolveShape(shape, palette)),
    translate: group.translate ?? [0, 0],
    rotate: group.rotate ?? 0,
    scale: group.scale ?? [1, 1],
    clipPath: group.clip ? formatPath(group.clip) : null,
    animation: group.animation ?? null,
  };
}

function resolveShape(shape: Shape<string>, palette: Palette): ResolvedShape[] {
  switch (shape.type) {
    case 'pin':
      return expandPin(shape).flatMap((child) => resolveShape(child, palette));
    case 'eye':
      return expandEye(shape).flatMap((child) => resolveShape(child, palette));
    case 'group':
      return [resolveGroup(shape, palette)];
    default:
      return [resolvePath(shape, palette)];
  }
}

/** Expands presets, converts geometry to SVG paths and replaces each color role with its value. */
export function resolveShapes<Role extends string>(
  shapes: readonly Shape<NoInfer<Role>>[],
  palette: Readonly<Record<Role, string>>,
): ResolvedShape[] {
  return shapes.flatMap((shape) => resolveShape(shape, palette));
}
