import type { SkCanvas, SkPicture, SkPictureRecorder } from '@shopify/react-native-skia';

import { resolveShapes, type ResolvedGroup, type ResolvedShape } from '@/domain/resolveShapes';
import type { Shape } from '@/domain/shapes';

import type { Graphics } from '../graphics';
import { STATIC_ART_STATE } from './artState';
import type { Drawing, DrawingGroup, Lighting } from './drawing';
import { drawResolvedPath, parsePath } from './paths';
import { renderDrawing } from './renderDrawing';

/** The default cull rectangle of a picture excludes negative coordinates. */
const CULL_RECT = { x: -1e5, y: -1e5, width: 2e5, height: 2e5 };

/**
 * A new recorder reports 1 MB to Hermes, so every few would force a garbage collection, and a scene
 * has hundreds of pictures. A recording inside another takes a second recorder.
 */
const idleRecorders: SkPictureRecorder[] = [];

export function recordPicture(
  { Skia }: Graphics,
  drawContent: (canvas: SkCanvas) => void,
): SkPicture {
  const recorder = idleRecorders.pop() ?? Skia.PictureRecorder();
  drawContent(recorder.beginRecording(CULL_RECT));
  const picture = recorder.finishRecordingAsPicture();
  idleRecorders.push(recorder);
  return picture;
}

function hasAnimation(shape: ResolvedShape): boolean {
  return shape.type === 'group' && (shape.animation !== null || shape.shapes.some(hasAnimation));
}

function recordGroup(graphics: Graphics, group: ResolvedGroup, lighting: Lighting): DrawingGroup {
  const { shapes, clipPath, ...transform } = group;
  const operation = graphics.ClipOp.Intersect;
  return {
    ...transform,
    clip: clipPath === null ? null : { path: parsePath(graphics, clipPath), operation },
    children: recordResolvedShapes(graphics, shapes, lighting),
  };
}

function recordStaticShapes(
  graphics: Graphics,
  shapes: readonly ResolvedShape[],
  lighting: Lighting,
): Drawing {
  if (shapes.length === 0) {
    return [];
  }
  const picture = recordPicture(graphics, (canvas) => {
    for (const shape of shapes) {
      if (shape.type === 'path') {
        drawResolvedPath(graphics, canvas, shape, lighting);
      } else {
        renderDrawing(canvas, [recordGroup(graphics, shape, lighting)], STATIC_ART_STATE);
      }
    }
  });
  return [{ type: 'picture', picture }];
}

function recordResolvedShapes(
  graphics: Graphics,
  shapes: readonly ResolvedShape[],
  lighting: Lighting,
): Drawing {
  const drawing: Drawing = [];
  let staticShapes: ResolvedShape[] = [];
  for (const shape of shapes) {
    if (shape.type === 'group' && hasAnimation(shape)) {
      drawing.push(...recordStaticShapes(graphics, staticShapes, lighting));
      drawing.push(recordGroup(graphics, shape, lighting));
      staticShapes = [];
    } else {
      staticShapes.push(shape);
    }
  }
  return [...drawing, ...recordStaticShapes(graphics, staticShapes, lighting)];
}

/** Records `shapes` once on the JS thread, for `renderDrawing` to replay in every frame. */
export function recordDrawing<Role extends string>(
  graphics: Graphics,
  shapes: readonly Shape<NoInfer<Role>>[],
  palette: Readonly<Record<Role, string>>,
  lighting: Lighting = 'day',
): Drawing {
  return recordResolvedShapes(graphics, resolveShapes(shapes, palette), lighting);
}
