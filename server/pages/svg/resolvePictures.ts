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
import { resolveShapes, type ResolvedGroup, type ResolvedShape } from '@/domain/resolveShapes';
import { buildSkeleton, getBodyIndex, type Skeleton, type SkeletonBody } from '@/domain/skeleton';

import { estimateBounds } from './estimateBounds';

type Transform = Partial<Pick<ResolvedGroup, 'translate' | 'rotate' | 'scale'>>;

function transformShapes(shapes: ResolvedShape[], transform: Transform): ResolvedShape[] {
  const { translate = [0, 0], rotate = 0, scale = [1, 1] } = transform;
  return [{ type: 'group', shapes, translate, rotate, scale, clipPath: null, animation: null }];
}

/** Applies the rest pose of `body` and its ancestors, converted to centimeters with y down. */
function applyRestPose(
  skeleton: Skeleton,
  { offset, restAngleRad, parentIndex }: SkeletonBody,
  shapes: ResolvedShape[],
): ResolvedShape[] {
  const shapesInParent = transformShapes(shapes, {
    translate: [offset.x * CENTIMETERS_PER_METER, -offset.y * CENTIMETERS_PER_METER],
    rotate: (-restAngleRad * 180) / Math.PI,
  });
  const parent = skeleton.bodies[parentIndex];
  return parent ? applyRestPose(skeleton, parent, shapesInParent) : shapesInParent;
}

function attachToBody(skeleton: Skeleton, body: SkeletonBody, shapes: ResolvedShape[]) {
  const localShapes = body.isMirrored ? transformShapes(shapes, { scale: [-1, 1] }) : shapes;
  return applyRestPose(skeleton, body, localShapes);
}

/** Returns the art of a robot or a part in its rest pose. */
export function resolveSkeleton(skeleton: Skeleton, colorScheme: number): ResolvedShape[] {
  return skeleton.bodies
    .toSorted((first, second) => getBodyLayer(skeleton, first) - getBodyLayer(skeleton, second))
    .flatMap((body) => {
      const { art } = getItem(skeleton.parts, body.partIndex).definition;
      const shapes = art[body.definition.art ?? body.definition.name] ?? [];
      return attachToBody(skeleton, body, resolveShapes(shapes, getColorScheme(colorScheme)));
    });
}

function resolveProp(layer: PropLayer): ResolvedShape[] {
  return resolveShapes([createPropShape(layer)], getColorScheme(layer.colorScheme));
}

/** A robot stands on its legs, or sits on its torso when it has none. */
function estimateGroundYCm({ parts, colorScheme }: RobotLayer): number {
  const supportingParts = parts.filter(({ slot }) => slot === 'torso' || slot === 'legs');
  return estimateBounds(resolveSkeleton(buildSkeleton(supportingParts), colorScheme)).y.max;
}

/** Ignores `posture` and `expression`, which only the app's renderer can apply. */
function resolveRobot(layer: RobotLayer): ResolvedShape[] {
  const { parts, colorScheme, attachments, translate, rotate, scale, mirrored } = layer;
  const skeleton = buildSkeleton(parts);
  const robotShapes = resolveSkeleton(skeleton, colorScheme);
  const attachedShapes = skeleton.parts.flatMap((part) =>
    attachments
      .filter(({ slot }) => slot === part.slot)
      .flatMap((attachment) => {
        const body = getItem(skeleton.bodies, getBodyIndex(part, attachment.body));
        return attachToBody(skeleton, body, resolveProp(attachment));
      }),
  );
  const groundedShapes = transformShapes([...robotShapes, ...attachedShapes], {
    translate: [0, -estimateGroundYCm(layer)],
  });
  return transformShapes(groundedShapes, {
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
