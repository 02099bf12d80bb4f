import { getItem } from '@/domain/arrays';
import { RADIANS_PER_DEGREE } from '@/domain/math';
import type { ResolvedGroup, ResolvedShape } from '@/domain/resolveShapes';
import type { Point } from '@/domain/shapes';

const COMMAND_PATTERN = /[mlhvcsqtaz][^mlhvcsqtaz]*/gi;
const NUMBER_PATTERN = /-?\d*\.?\d+(e-?\d+)?/g;
/** The other commands take two parameters. */
const PARAMETER_COUNTS: Partial<Record<string, number>> = { h: 1, v: 1, c: 6, s: 4, q: 4, a: 7 };

/** Splits path data into segments. A command with repeated parameters gives several. */
function parseSegments(pathData: string) {
  return (pathData.match(COMMAND_PATTERN) ?? []).flatMap((command) => {
    const type = command.charAt(0).toLowerCase();
    const numbers = (command.match(NUMBER_PATTERN) ?? []).map(Number);
    const parameterCount = PARAMETER_COUNTS[type] ?? 2;
    return Array.from({ length: Math.max(1, numbers.length / parameterCount) }, (_, index) => ({
      type: type === 'm' && index > 0 ? 'l' : type,
      isRelative: command.startsWith(type),
      parameters: numbers.slice(index * parameterCount, (index + 1) * parameterCount),
    }));
  });
}

/** Dividing by the radii gives a unit circle, where the height of an arc is 1 ± √(1 − (chord/2)²). */
function computeArcMidpoint(start: Point, end: Point, parameters: number[]): Point {
  const [radiusX, radiusY, , isLargeArc, isClockwise] = parameters;
  if (!radiusX || !radiusY) {
    return end;
  }
  const chordX = (end[0] - start[0]) / radiusX;
  const chordY = (end[1] - start[1]) / radiusY;
  const chordLength = Math.hypot(chordX, chordY);
  const centerDistance = Math.sqrt(Math.max(0, 1 - (chordLength / 2) ** 2));
  const height = isLargeArc ? 1 + centerDistance : 1 - centerDistance;
  const normalAngleRad = Math.atan2(chordY, chordX) + (isClockwise ? -Math.PI : Math.PI) / 2;
  return [
    (start[0] + end[0]) / 2 + height * radiusX * Math.cos(normalAngleRad),
    (start[1] + end[1]) / 2 + height * radiusY * Math.sin(normalAngleRad),
  ];
}

/** Returns the end points, the control points of curves and the midpoints of arcs. */
function listPathPoints(pathData: string): Point[] {
  const points: Point[] = [];
  let subpathStart: Point = [0, 0];
  for (const { type, isRelative, parameters } of parseSegments(pathData)) {
    const current: Point = points.at(-1) ?? [0, 0];
    const [originX, originY] = isRelative ? current : [0, 0];
    const readPoint = (index: number): Point => [
      originX + getItem(parameters, index),
      originY + getItem(parameters, index + 1),
    ];
    switch (type) {
      case 'm':
        subpathStart = readPoint(0);
        points.push(subpathStart);
        break;
      case 'z':
        points.push(subpathStart);
        break;
      case 'h':
        points.push([originX + getItem(parameters, 0), current[1]]);
        break;
      case 'v':
        points.push([current[0], originY + getItem(parameters, 0)]);
        break;
      case 'a': {
        const end = readPoint(parameters.length - 2);
        points.push(computeArcMidpoint(current, end, parameters), end);
        break;
      }
      default:
        for (let index = 0; index < parameters.length; index += 2) {
          points.push(readPoint(index));
        }
    }
  }
  return points;
}

/** Exhaust shows only under thrust. */
export function isVisibleAtRest(shape: ResolvedShape): boolean {
  return shape.type === 'path' || shape.animation?.type !== 'exhaust';
}

function listGroupPoints({ shapes, clipPath, translate, rotate, scale }: ResolvedGroup): Point[] {
  const angleRad = rotate * RADIANS_PER_DEGREE;
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const localPoints = clipPath === null ? listOutlinePoints(shapes) : listPathPoints(clipPath);
  return localPoints.map(([x, y]) => [
    translate[0] + x * scale[0] * cosine - y * scale[1] * sine,
    translate[1] + x * scale[0] * sine + y * scale[1] * cosine,
  ]);
}

function listOutlinePoints(shapes: readonly ResolvedShape[]): Point[] {
  return shapes.filter(isVisibleAtRest).flatMap((shape) => {
    if (shape.type === 'group') {
      return listGroupPoints(shape);
    }
    const radius = (shape.stroke?.width ?? 0) / 2;
    return listPathPoints(shape.d).flatMap(([x, y]): Point[] => [
      [x - radius, y],
      [x + radius, y],
      [x, y - radius],
      [x, y + radius],
    ]);
  });
}

/** An estimate from the path data, because the server has no Skia to measure with. */
export function estimateBounds(shapes: readonly ResolvedShape[]) {
  const points = listOutlinePoints(shapes);
  const measureAxis = (axis: 0 | 1) => {
    const coordinates = points.map((point) => point[axis]);
    return { min: Math.min(...coordinates), max: Math.max(...coordinates) };
  };
  return { x: measureAxis(0), y: measureAxis(1) };
}
