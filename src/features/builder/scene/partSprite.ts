import type { SkCanvas } from '@shopify/react-native-skia';

import { getPart } from '@/domain/partCatalog';
import { computeMountedPose } from '@/domain/poses/computePose';
import type { Pose } from '@/domain/poses/pose';
import type { Point } from '@/domain/shapes';
import { buildPartSkeleton } from '@/domain/skeleton';
import { MATCHING_SLOTS, type PartPlacement, type PlacementSlot } from '@/domain/slots';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import type { Graphics } from '@/rendering/graphics';
import { drawRobot } from '@/rendering/robot/drawRobot';
import { recordRobotArt, type RobotArt } from '@/rendering/robot/robotArt';
import { computeArtBounds } from '@/rendering/robot/robotBounds';

/** A detached part, oriented as it would be in `placement`. */
export type PartSprite = {
  placement: PartPlacement;
  art: RobotArt;
  pose: Pose;
  /** The center of the art, in centimeters from the mount point. */
  center: Point;
};

export type DragSource = {
  /** Null for a part in the tray. */
  fromSlot: PlacementSlot | null;
  /** One for each matching slot. */
  sprites: PartSprite[];
};

export function createPartSprite(
  graphics: Graphics,
  placement: PartPlacement,
  colorScheme: number,
): PartSprite {
  const skeleton = buildPartSkeleton(getPart(placement.partId), placement.slot, placement.flipped);
  const art = recordRobotArt(graphics, skeleton, colorScheme);
  const pose = computeMountedPose(art.rig, {});
  const { left, top, right, bottom } = computeArtBounds(art.bodies, pose);
  return { placement, art, pose, center: [(left + right) / 2, (top + bottom) / 2] };
}

export function createDragSource(
  graphics: Graphics,
  origin: Omit<PartPlacement, 'slot'> & { slot: PlacementSlot | null },
  colorScheme: number,
): DragSource {
  const sprites = MATCHING_SLOTS[getPart(origin.partId).slot].map((slot) =>
    createPartSprite(graphics, { ...origin, slot }, colorScheme),
  );
  return { fromSlot: origin.slot, sprites };
}

/** `center` is in window points and `scale` in points per centimeter. */
export function drawPartSprite(
  canvas: SkCanvas,
  sprite: PartSprite,
  center: Point,
  scale: number,
  angleDeg = 0,
): void {
  'worklet';
  canvas.save();
  canvas.translate(center[0], center[1]);
  canvas.rotate(angleDeg, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-sprite.center[0], -sprite.center[1]);
  drawRobot(canvas, sprite.art, sprite.pose, STATIC_ART_STATE);
  canvas.restore();
}
