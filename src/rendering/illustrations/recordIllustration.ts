import {
  createPropShape,
  type Illustration,
  type PropLayer,
  type RobotLayer,
} from '@/domain/illustrations';
import type { Point } from '@/domain/shapes';
import { buildSkeleton, convertAngle, getBodyIndex, type Skeleton } from '@/domain/skeleton';

import { computeBounds, listCorners } from '../bounds';
import type { Graphics } from '../graphics';
import { recordRobotArt, recordShapes, type BodyArt } from '../robot/robotArt';
import { computeArtBounds } from '../robot/robotBounds';
import {
  computeRotatedPose,
  type IllustrationArt,
  type LayerArt,
  type RobotLayerArt,
} from './drawIllustration';

function recordProp(graphics: Graphics, layer: PropLayer) {
  return recordShapes(graphics, [createPropShape(layer)], layer.colorScheme, 'day');
}

/** An attachment is further art for an existing body, so it follows every pose. */
function recordAttachment(
  graphics: Graphics,
  skeleton: Skeleton,
  { slot, body, ...layer }: RobotLayer['attachments'][number],
): BodyArt {
  const part = skeleton.parts.find((candidate) => candidate.slot === slot);
  if (part === undefined) {
    throw new Error(`prop "${layer.prop}" is attached to the empty slot "${slot}"`);
  }
  const bodyIndex = getBodyIndex(part, body);
  return { ...recordProp(graphics, layer), bodyIndex, slot, isMirrored: false, slider: null };
}

function recordRobotLayer(graphics: Graphics, layer: RobotLayer): RobotLayerArt {
  const { posture, expression, translate, scale, mirrored } = layer;
  const skeleton = buildSkeleton(layer.parts);
  const { rig, bodies } = recordRobotArt(graphics, skeleton, layer.colorScheme);
  const attachments = layer.attachments.map((entry) => recordAttachment(graphics, skeleton, entry));
  return {
    type: 'robot',
    art: { rig, bodies: [...bodies, ...attachments] },
    posture,
    expression,
    translate,
    angleRad: convertAngle(layer.rotate, mirrored),
    scale: [mirrored ? -scale : scale, scale],
  };
}

function listLayerCorners(layer: LayerArt): Point[] {
  if (layer.type === 'prop') {
    return layer.corners;
  }
  const { art, posture, angleRad, translate, scale } = layer;
  const bounds = computeArtBounds(art.bodies, computeRotatedPose(art.rig, posture, angleRad));
  return listCorners(bounds).map(([x, y]) => [
    translate[0] + scale[0] * x,
    translate[1] + scale[1] * y,
  ]);
}

export function recordIllustration(
  graphics: Graphics,
  illustration: Illustration,
): IllustrationArt {
  const layers = illustration.map((layer): LayerArt =>
    'prop' in layer
      ? { type: 'prop', ...recordProp(graphics, layer) }
      : recordRobotLayer(graphics, layer),
  );
  return { layers, bounds: computeBounds(layers.flatMap(listLayerCorners)) };
}
