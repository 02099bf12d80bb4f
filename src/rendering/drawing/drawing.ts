import type { ClipOp, SkPath, SkPicture } from '@shopify/react-native-skia';

import type { Point, ShapeAnimation } from '@/domain/shapes';

export type DrawingGroup = {
  type: 'group';
  translate: Point;
  rotate: number;
  scale: Point;
  clip: { path: SkPath; operation: ClipOp } | null;
  animation: ShapeAnimation | null;
  children: Drawing;
};

/**
 * Recorded shapes: one picture for each run of static shapes, and a group around each animation.
 * It holds only plain data and Skia objects, so a worklet can capture it.
 */
export type Drawing = (DrawingGroup | { type: 'picture'; picture: SkPicture })[];

export type Lighting = 'day' | 'night';
