import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { computePose } from '@/domain/poses/computePose';
import { composeTransform, getBodyTransform, type Pose } from '@/domain/poses/pose';
import type { Rig } from '@/domain/poses/rig';
import type { Point } from '@/domain/shapes';
import {
  buildSkeleton,
  findPlacedPart,
  getSocket,
  type Skeleton,
  type Socket,
} from '@/domain/skeleton';
import {
  MATCHING_SLOTS,
  PLACEMENT_SLOTS,
  type PartPlacement,
  type PartSlot,
  type PlacementSlot,
} from '@/domain/slots';
import { computeBounds, expandBounds, type Bounds } from '@/rendering/bounds';
import type { Graphics } from '@/rendering/graphics';
import { recordRobotArt, type BodyArt, type RobotArt } from '@/rendering/robot/robotArt';
import { computeArtBounds } from '@/rendering/robot/robotBounds';

import { addPoints } from './geometry';
import { createDragSource, type DragSource } from './partSprite';

type ModelSocket = Socket & {
  slot: PlacementSlot;
  /** From the mount point to the center of the marker, in centimeters. */
  markerOffset: Point;
  /** Null while the socket is empty. */
  dragSource: DragSource | null;
};

/** The robot on the turntable, as plain data that worklets draw and hit-test. */
export type RobotModel = RobotArt & {
  /** In the order of `PLACEMENT_SLOTS`. */
  sockets: ModelSocket[];
  hoverHeightM: number;
  restPose: Pose;
  /** Drawn while the torso is being dragged. */
  placeholderTorso: BodyArt;
};

/** A robot without legs hovers, so that its legs socket stays reachable. */
const HOVER_HEIGHT_M = 0.46;

/** Each marker lies where its part will be, because several mount points coincide. */
const MARKER_OFFSETS: Record<PlacementSlot, Point> = {
  head: [0, -13],
  torso: [0, 0],
  armL: [-11, 0],
  armR: [11, 0],
  legs: [0, 13],
  back: [-38, -36],
  extra1: [0, -10],
  extra2: [0, 0],
};
/** These keep an extra's marker off the marker of the missing head or torso. */
const HEADLESS_EXTRA_OFFSET: Point = [0, -38];
const TORSOLESS_EXTRA_OFFSET: Point = [13, 14];
const MARKER_RADIUS_CM = 10;

function getMarkerOffset(parts: readonly PartPlacement[], slot: PlacementSlot): Point {
  if (slot === 'extra1' && !findPlacedPart(parts, 'head')) {
    return HEADLESS_EXTRA_OFFSET;
  }
  if (slot === 'extra2' && !findPlacedPart(parts, 'torso')) {
    return TORSOLESS_EXTRA_OFFSET;
  }
  return MARKER_OFFSETS[slot];
}

/** Lets only `baseSlot` touch the ground, so that a long arm does not raise the robot. */
function restrictSupport(rig: Rig, skeleton: Skeleton, baseSlot: PlacementSlot): Rig {
  const bodies = rig.bodies.map((body, bodyIndex) => {
    const { slot } = getItem(skeleton.parts, getItem(skeleton.bodies, bodyIndex).partIndex);
    return slot === baseSlot ? body : { ...body, supportPoints: [] };
  });
  return { ...rig, bodies };
}

export function createRobotModel(
  graphics: Graphics,
  parts: readonly PartPlacement[],
  colorScheme: number,
): RobotModel {
  const skeleton = buildSkeleton(parts);
  const art = recordRobotArt(graphics, skeleton, colorScheme);
  const hasLegs = findPlacedPart(parts, 'legs') !== undefined;
  const rig = restrictSupport(art.rig, skeleton, hasLegs ? 'legs' : 'torso');
  const hoverHeightM = hasLegs ? 0 : HOVER_HEIGHT_M;

  const sockets = PLACEMENT_SLOTS.map((slot): ModelSocket => {
    const part = findPlacedPart(parts, slot);
    const placement = part && { partId: part.definition.id, slot, flipped: part.isFlipped };
    return {
      ...getSocket(skeleton, slot),
      slot,
      markerOffset: getMarkerOffset(parts, slot),
      dragSource: placement ? createDragSource(graphics, placement, colorScheme) : null,
    };
  });

  return {
    rig,
    bodies: art.bodies.filter((body) => body.corners.length > 0),
    sockets,
    hoverHeightM,
    restPose: computePose(rig, { jumpHeight: hoverHeightM }),
    placeholderTorso: getItem(recordRobotArt(graphics, buildSkeleton([]), colorScheme).bodies, 0),
  };
}

export function getModelSocket(model: RobotModel, slot: PlacementSlot): ModelSocket {
  'worklet';
  return getItem(model.sockets, PLACEMENT_SLOTS.indexOf(slot));
}

/** Returns scene centimeters. */
export function getMountPoint(model: RobotModel, slot: PlacementSlot, pose: Pose): Point {
  'worklet';
  const { bodyIndex, offset } = getModelSocket(model, slot);
  const { x, y } = composeTransform(getBodyTransform(pose, bodyIndex), offset.x, offset.y, 0);
  return [x * CENTIMETERS_PER_METER, -y * CENTIMETERS_PER_METER];
}

/** Returns scene centimeters. */
export function getMarkerPoint(model: RobotModel, slot: PlacementSlot, pose: Pose): Point {
  'worklet';
  return addPoints(getMountPoint(model, slot, pose), getModelSocket(model, slot).markerOffset);
}

/** Returns the bounds (cm) of the part in `slot`, or of its marker when it is empty. */
export function computeSlotBounds(model: RobotModel, slot: PlacementSlot): Bounds {
  const bodies = model.bodies.filter((body) => body.slot === slot);
  return bodies.length > 0
    ? computeArtBounds(bodies, model.restPose)
    : expandBounds(computeBounds([getMarkerPoint(model, slot, model.restPose)]), MARKER_RADIUS_CM);
}

function listEmptySlots(model: RobotModel): PlacementSlot[] {
  return model.sockets.filter((socket) => !socket.dragSource).map((socket) => socket.slot);
}

/** Returns the bounds (cm) of every body and every empty socket. */
export function listContentBounds(model: RobotModel): Bounds[] {
  return [
    ...model.bodies.map((body) => computeArtBounds([body], model.restPose)),
    ...listEmptySlots(model).map((slot) => computeSlotBounds(model, slot)),
  ];
}

/**
 * Returns the empty slots that show a marker. A marker that would cover the torso or float in the
 * air appears only while the tray shows its parts.
 */
export function listMarkedSlots(model: RobotModel, traySlot: PartSlot): PlacementSlot[] {
  const emptySlots = listEmptySlots(model);
  const isHiddenByDefault = (slot: PlacementSlot) =>
    slot === 'back' || slot === 'extra2' || (slot === 'extra1' && emptySlots.includes('head'));
  return emptySlots.filter(
    (slot) => !isHiddenByDefault(slot) || MATCHING_SLOTS[traySlot].includes(slot),
  );
}
