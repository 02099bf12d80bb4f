import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { getColorScheme } from '@/domain/colorSchemes';
import { getBodyLayer } from '@/domain/drawOrder';
import {
  createPropShape,
  type Illustration,
  type PropLayer,
  type RobotLayer,
} from '@/domain/illustrations';
import { DEGREES_PER_RADIAN } from '@/domain/math';
import type { PartDef } from '@/domain/partDef';
import { computePose } from '@/domain/poses/computePose';
import { getBodyTransform, type Pose } from '@/domain/poses/pose';
import { buildRig } from '@/domain/poses/rig';
import { resolveShapes, type ResolvedGroup, type ResolvedShape } from '@/domain/resolveShapes';
import { buildPartSkeleton, buildSkeleton, getBodyIndex, type Skeleton } from '@/domain/skeleton';

type Transform = Partial<Pick<ResolvedGroup, 'translate' | 'rotate' | 'scale'>>;

function transformShapes(shapes: ResolvedShape[], transform: Transform): ResolvedShape[] {
  const { translate = [0, 0], rotate = 0, scale = [1, 1] } = transform;
  return [{ type: 'group', shapes, translate, rotate, scale, clipPath: null, animation: null }];
}

/** Converts the body's transform in `pose` to centimeters with y down. */
function attachToBody(shapes: ResolvedShape[], pose: Pose, bodyIndex: number, isMirrored = false) {
  const { x, y, angle } = getBodyTransform(pose, bodyIndex);
  return transformShapes(shapes, {
    translate: [x * CENTIMETERS_PER_METER, -y * CENTIMETERS_PER_METER],
    rotate: -angle * DEGREES_PER_RADIAN,
    scale: [isMirrored ? -1 : 1, 1],
  });
}

function resolveSkeleton(skeleton: Skeleton, pose: Pose, colorScheme: number): ResolvedShape[] {
  return [...skeleton.bodies.entries()]
    .sort(([, first], [, second]) => getBodyLayer(skeleton, first) - getBodyLayer(skeleton, second))
    .flatMap(([bodyIndex, { definition, partIndex, isMirrored }]) => {
      const { art } = getItem(skeleton.parts, partIndex).definition;
      const shapes = art[definition.art ?? definition.name] ?? [];
      const resolvedShapes = resolveShapes(shapes, getColorScheme(colorScheme));
      return attachToBody(resolvedShapes, pose, bodyIndex, isMirrored);
    });
}

export function resolvePart(part: PartDef, colorScheme: number): ResolvedShape[] {
  const skeleton = buildPartSkeleton(part);
  return resolveSkeleton(skeleton, computePose(buildRig(skeleton), {}), colorScheme);
}

function resolveProp(layer: PropLayer): ResolvedShape[] {
  return resolveShapes([createPropShape(layer)], getColorScheme(layer.colorScheme));
}

/** Moves the pupils. The manual's illustrations use no other channel of `expression`. */
function applyGaze(shapes: ResolvedShape[], expression: RobotLayer['expression']): ResolvedShape[] {
  const { gazeX = 0, gazeY = 0 } = expression;
  return shapes.map((shape) => {
    if (shape.type === 'path') {
      return shape;
    }
    if (shape.animation?.type !== 'gaze') {
      return { ...shape, shapes: applyGaze(shape.shapes, expression) };
    }
    const { distance } = shape.animation;
    const pupil = transformShapes(shape.shapes, {
      translate: [gazeX * distance, gazeY * distance],
    });
    return { ...shape, shapes: pupil };
  });
}

function resolveRobot(layer: RobotLayer): ResolvedShape[] {
  const { parts, colorScheme, attachments, translate, rotate, scale, mirrored } = layer;
  const skeleton = buildSkeleton(parts);
  const pose = computePose(buildRig(skeleton), layer.posture);
  const robotShapes = applyGaze(resolveSkeleton(skeleton, pose, colorScheme), layer.expression);
  const attachedShapes = skeleton.parts.flatMap((part) =>
    attachments
      .filter(({ slot }) => slot === part.slot)
      .flatMap((attachment) =>
        attachToBody(resolveProp(attachment), pose, getBodyIndex(part, attachment.body)),
      ),
  );
  return transformShapes([...robotShapes, ...attachedShapes], {
    translate,
    rotate,
    scale: [mirrored ? -scale : scale, scale],
  });
}

export function resolveIllustration(illustration: Illustration): ResolvedShape[] {
  return illustration.flatMap((layer) =>
    'prop' in layer ? resolveProp(layer) : resolveRobot(layer),
  );
}
