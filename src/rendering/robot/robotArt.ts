import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { getColorScheme } from '@/domain/colorSchemes';
import { getBodyLayer } from '@/domain/drawOrder';
import { buildRig, type Rig } from '@/domain/poses/rig';
import { resolveShapes } from '@/domain/resolveShapes';
import type { Point, Shape } from '@/domain/shapes';
import type { Skeleton, SkeletonBody } from '@/domain/skeleton';
import type { PlacementSlot } from '@/domain/slots';

import { computeBounds, listCorners } from '../bounds';
import type { Drawing, Lighting } from '../drawing/drawing';
import { listOutlinePoints } from '../drawing/listOutlinePoints';
import { recordDrawing } from '../drawing/recordDrawing';
import type { Graphics } from '../graphics';

type RecordedShapes = {
  drawing: Drawing;
  /** Corners of the drawing's bounding box, in its own coordinates. */
  corners: Point[];
};

export type BodyArt = RecordedShapes & {
  bodyIndex: number;
  slot: PlacementSlot;
  isMirrored: boolean;
  /** The child on a slider joint, whose travel drives `compress` animations. */
  slider: { bodyIndex: number; restDistanceCm: number } | null;
};

/** Everything that a worklet needs to pose and draw a skeleton. `bodies` are in draw order. */
export type RobotArt = { rig: Rig; bodies: BodyArt[] };

/** Bounded by the catalog: one entry per piece of art, color scheme and lighting. */
const recordedShapesCache = new Map<string, RecordedShapes>();

export function recordShapes(
  graphics: Graphics,
  shapes: readonly Shape[],
  colorSchemeIndex: number,
  lighting: Lighting,
): RecordedShapes {
  const colorScheme = getColorScheme(colorSchemeIndex);
  const outlinePoints = listOutlinePoints(graphics, resolveShapes(shapes, colorScheme));
  return {
    drawing: recordDrawing(graphics, shapes, colorScheme, lighting),
    corners: outlinePoints.length === 0 ? [] : listCorners(computeBounds(outlinePoints)),
  };
}

function findSlider(skeleton: Skeleton, parentIndex: number): BodyArt['slider'] {
  const bodyIndex = skeleton.bodies.findIndex(
    (body) => body.parentIndex === parentIndex && body.definition.joint.type === 'slider',
  );
  const offset = skeleton.bodies[bodyIndex]?.offset;
  return offset
    ? { bodyIndex, restDistanceCm: Math.hypot(offset.x, offset.y) * CENTIMETERS_PER_METER }
    : null;
}

export function recordRobotArt(
  graphics: Graphics,
  skeleton: Skeleton,
  colorSchemeIndex: number,
  lighting: Lighting = 'day',
): RobotArt {
  const getRecordedShapes = (body: SkeletonBody): RecordedShapes => {
    const part = getItem(skeleton.parts, body.partIndex).definition;
    const artName = body.definition.art ?? body.definition.name;
    const shapes = part.art[artName];
    if (shapes === undefined) {
      throw new Error(`part "${part.id}" has no art "${artName}"`);
    }
    const cacheKey = `${part.id}/${artName}/${colorSchemeIndex}/${lighting}`;
    const recordedShapes =
      recordedShapesCache.get(cacheKey) ??
      recordShapes(graphics, shapes, colorSchemeIndex, lighting);
    recordedShapesCache.set(cacheKey, recordedShapes);
    return recordedShapes;
  };
  const getLayer = ({ bodyIndex }: BodyArt) =>
    getBodyLayer(skeleton, getItem(skeleton.bodies, bodyIndex));

  const bodies = skeleton.bodies.map((body, bodyIndex) => ({
    ...getRecordedShapes(body),
    bodyIndex,
    slot: getItem(skeleton.parts, body.partIndex).slot,
    isMirrored: body.isMirrored,
    slider: findSlider(skeleton, bodyIndex),
  }));
  bodies.sort((a, b) => getLayer(a) - getLayer(b) || a.bodyIndex - b.bodyIndex);
  return { rig: buildRig(skeleton), bodies };
}
