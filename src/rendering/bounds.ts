import type { Point } from '@/domain/shapes';

/** An axis-aligned rectangle, y down. */
export type Bounds = { left: number; top: number; right: number; bottom: number };

/** Maps a point p to (x, y) + scale × p. */
export type ViewTransform = { x: number; y: number; scale: number };

export function computeBounds(points: readonly Point[]): Bounds {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

export function listCorners({ left, top, right, bottom }: Bounds): Point[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

/** A negative `margin` shrinks the bounds. */
export function expandBounds({ left, top, right, bottom }: Bounds, margin: number): Bounds {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function rotatePoint([x, y]: Point, clockwiseAngleRad: number): Point {
  const cosine = Math.cos(clockwiseAngleRad);
  const sine = Math.sin(clockwiseAngleRad);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Returns the transform that centers `content` in `frame` at the largest scale that fits. */
export function fitBounds(content: Bounds, frame: Bounds, maxScale = Infinity): ViewTransform {
  const scale = Math.min(
    maxScale,
    (frame.right - frame.left) / (content.right - content.left),
    (frame.bottom - frame.top) / (content.bottom - content.top),
  );
  return {
    x: (frame.left + frame.right - scale * (content.left + content.right)) / 2,
    y: (frame.top + frame.bottom - scale * (content.top + content.bottom)) / 2,
    scale,
  };
}
