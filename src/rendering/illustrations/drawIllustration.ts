import type { SkCanvas } from '@shopify/react-native-skia';

import { addPostures } from '@/domain/poses/addPostures';
import { computePose } from '@/domain/poses/computePose';
import type { Pose } from '@/domain/poses/pose';
import type { Posture } from '@/domain/poses/posture';
import type { Rig } from '@/domain/poses/rig';
import type { Point } from '@/domain/shapes';

import type { Bounds, ViewTransform } from '../bounds';
import { STATIC_ART_STATE, type ArtState } from '../drawing/artState';
import type { Drawing } from '../drawing/drawing';
import { renderDrawing } from '../drawing/renderDrawing';
import { computeIdleArtState, computeIdlePosture } from '../poses/idleAnimation';
import { transformPose } from '../poses/poseGeometry';
import { drawRobot } from '../robot/drawRobot';
import type { RobotArt } from '../robot/robotArt';

export type RobotLayerArt = {
  type: 'robot';
  art: RobotArt;
  posture: Posture;
  expression: Partial<ArtState>;
  translate: Point;
  /** Counterclockwise, applied before `scale`. */
  angleRad: number;
  scale: Point;
};

export type LayerArt = RobotLayerArt | { type: 'prop'; drawing: Drawing; corners: Point[] };

/** Plain data and Skia objects, which a worklet can capture. `bounds` encloses the still picture. */
export type IllustrationArt = { layers: LayerArt[]; bounds: Bounds };

/** Rotates the pose itself, because the bounds of a rotated canvas would be less tight. */
export function computeRotatedPose(rig: Rig, posture: Posture, angleRad: number): Pose {
  'worklet';
  return transformPose(rig, computePose(rig, posture), { x: 0, y: 0, angle: angleRad });
}

function drawLayer(canvas: SkCanvas, layer: LayerArt, timeS: number | null): void {
  'worklet';
  const artState = timeS === null ? STATIC_ART_STATE : computeIdleArtState(timeS);
  if (layer.type === 'prop') {
    renderDrawing(canvas, layer.drawing, artState);
    return;
  }
  const posture = addPostures(layer.posture, timeS === null ? {} : computeIdlePosture(timeS));
  const pose = computeRotatedPose(layer.art.rig, posture, layer.angleRad);
  canvas.save();
  canvas.translate(layer.translate[0], layer.translate[1]);
  canvas.scale(layer.scale[0], layer.scale[1]);
  drawRobot(canvas, layer.art, pose, { ...artState, ...layer.expression });
  canvas.restore();
}

/** With a `timeS` the robots breathe and blink and the props move; null draws the still picture. */
export function drawIllustration(
  canvas: SkCanvas,
  { layers }: IllustrationArt,
  view: ViewTransform,
  timeS: number | null,
): void {
  'worklet';
  canvas.save();
  canvas.translate(view.x, view.y);
  canvas.scale(view.scale, view.scale);
  layers.forEach((layer, layerIndex) => {
    // An offset of one second for each layer keeps two robots from moving in unison.
    drawLayer(canvas, layer, timeS === null ? null : timeS + layerIndex);
  });
  canvas.restore();
}
