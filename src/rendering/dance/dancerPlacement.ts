import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { clampValue } from '@/domain/math';
import { computePose } from '@/domain/poses/computePose';
import { composeTransform, getBodyTransform, type Pose } from '@/domain/poses/pose';

import type { Bounds, ViewTransform } from '../bounds';
import type { RobotArt } from '../robot/robotArt';
import type { DancePosture } from './dancePosture';
import { mapLegMotionToBody } from './missingJoints';

/** The room on each side of the origin and above it, in scene coordinates. */
export type DanceSpace = { radiusCm: number; heightCm: number };

export type DancerGeometry = {
  art: RobotArt;
  canCrouch: boolean;
  space: DanceSpace;
  scale: number;
  /** The pivot of a somersault, before `scale`. */
  centerHeightCm: number;
};

type DancerPlacement = {
  pose: Pose;
  /** A row-major 3 × 3 matrix from the drawing of `pose` to scene coordinates. */
  matrix: number[];
  /** The middle of the robot in scene coordinates. */
  centerX: number;
};

/** Maps (x, y) to (xx × x + xy × y, yx × x + yy × y), with y down. */
type LinearMap = { xx: number; xy: number; yx: number; yy: number };

/** Gives an edge-on robot a thickness. */
const MIN_WIDTH_SCALE = 0.3;

/** Stretches, then rotates clockwise, then scales x by `facing`. */
function createLinearMap(stretch: number, angleRad: number, facing: number): LinearMap {
  'worklet';
  const scaleY = 1 + stretch;
  const scaleX = 1 / Math.sqrt(scaleY);
  const widthScale = (facing < 0 ? -1 : 1) * Math.max(MIN_WIDTH_SCALE, Math.abs(facing));
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return {
    xx: widthScale * cosine * scaleX,
    xy: -widthScale * sine * scaleY,
    yx: sine * scaleX,
    yy: cosine * scaleY,
  };
}

/** Returns how far the colliders reach below the origin after `map`. */
function measureDepthCm({ rig }: RobotArt, pose: Pose, map: LinearMap): number {
  'worklet';
  const radiusScale = Math.hypot(map.yx, map.yy);
  let depthM = -Infinity;
  for (let bodyIndex = 0; bodyIndex < rig.bodies.length; bodyIndex++) {
    const body = getBodyTransform(pose, bodyIndex);
    for (const point of getItem(rig.bodies, bodyIndex).supportPoints) {
      const { x, y } = composeTransform(body, point.x, point.y, 0);
      depthM = Math.max(depthM, map.yx * x - map.yy * y + radiusScale * point.radiusM);
    }
  }
  return depthM * CENTIMETERS_PER_METER;
}

/** Returns the left, top and right edges of the art after `map`. */
function measureExtent({ bodies }: RobotArt, pose: Pose, map: LinearMap): Omit<Bounds, 'bottom'> {
  'worklet';
  const extent = { left: Infinity, top: Infinity, right: -Infinity };
  for (const { bodyIndex, corners, isMirrored } of bodies) {
    const body = getBodyTransform(pose, bodyIndex);
    const sceneTransform = {
      x: body.x * CENTIMETERS_PER_METER,
      y: -body.y * CENTIMETERS_PER_METER,
      angle: -body.angle,
    };
    for (const corner of corners) {
      const cornerX = isMirrored ? -corner[0] : corner[0];
      const { x, y } = composeTransform(sceneTransform, cornerX, corner[1], 0);
      const mappedX = map.xx * x + map.xy * y;
      extent.left = Math.min(extent.left, mappedX);
      extent.right = Math.max(extent.right, mappedX);
      extent.top = Math.min(extent.top, map.yx * x + map.yy * y);
    }
  }
  return extent;
}

/** Shifts a robot that would leave its space back into it, and shrinks one that cannot fit. */
function confineToSpace(
  { art, space, scale: preferredScale }: DancerGeometry,
  pose: Pose,
  map: LinearMap,
  offset: { x: number; y: number },
): ViewTransform {
  'worklet';
  const { left, top, right } = measureExtent(art, pose, map);
  const scale = Math.min(
    preferredScale,
    (2 * space.radiusCm) / (right - left),
    space.heightCm / -(top + offset.y),
  );
  const minX = -space.radiusCm - scale * left;
  const maxX = space.radiusCm - scale * right;
  return { x: clampValue(scale * offset.x, minX, maxX), y: scale * offset.y, scale };
}

/** Poses a robot and applies the whole-body channels, above the floor and inside its space. */
export function computeDancerPlacement(
  dancer: DancerGeometry,
  dancePosture: DancePosture,
): DancerPlacement {
  'worklet';
  const { art, centerHeightCm } = dancer;
  const posture = dancer.canCrouch ? dancePosture : mapLegMotionToBody(dancePosture);
  const { offsetX = 0, jumpHeight = 0, bodyTilt = 0, somersault = 0, stretch = 0 } = posture;
  const facing = 1 - 2 * (posture.mirroring ?? 0);
  // The pose travels in the robot's own direction, which turns its wheels the right way.
  const travelM = facing * offsetX;
  const pose = computePose(art.rig, { ...posture, offsetX: travelM, jumpHeight: 0 });

  const standingMap = createLinearMap(stretch, bodyTilt, facing);
  const map = createLinearMap(stretch, bodyTilt + somersault, facing);
  const center = { x: travelM * CENTIMETERS_PER_METER, y: -centerHeightCm };
  const liftCm =
    measureDepthCm(art, pose, standingMap) + Math.max(0, jumpHeight) * CENTIMETERS_PER_METER;
  // A somersault leaves the center where `standingMap` puts it.
  const targetX = offsetX * CENTIMETERS_PER_METER + standingMap.xy * center.y;
  const targetY = standingMap.yx * center.x + standingMap.yy * center.y - liftCm;
  const mappedCenterX = map.xx * center.x + map.xy * center.y;
  const offsetY = targetY - (map.yx * center.x + map.yy * center.y);
  const maxOffsetY = somersault === 0 ? offsetY : -measureDepthCm(art, pose, map);
  const offset = { x: targetX - mappedCenterX, y: Math.min(offsetY, maxOffsetY) };

  const { x, y, scale } = confineToSpace(dancer, pose, map, offset);
  const matrix = [scale * map.xx, scale * map.xy, x, scale * map.yx, scale * map.yy, y, 0, 0, 1];
  return { pose, matrix, centerX: x + scale * mappedCenterX };
}
