import type { SkCanvas } from '@shopify/react-native-skia';

import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { DEGREES_PER_RADIAN } from '@/domain/math';
import { getBodyTransform, type Pose } from '@/domain/poses/pose';

import type { ArtState } from '../drawing/artState';
import { renderDrawing } from '../drawing/renderDrawing';
import type { BodyArt, RobotArt } from './robotArt';

// These functions draw in scene coordinates: centimeters, y down. The pose position (x, y) in
// meters appears at (100 x, -100 y).

function computeCompressionCm({ bodyIndex, slider }: BodyArt, pose: Pose): number {
  'worklet';
  if (slider === null) {
    return 0;
  }
  const parent = getBodyTransform(pose, bodyIndex);
  const child = getBodyTransform(pose, slider.bodyIndex);
  const distanceM = Math.hypot(child.x - parent.x, child.y - parent.y);
  return slider.restDistanceCm - distanceM * CENTIMETERS_PER_METER;
}

export function drawBody(canvas: SkCanvas, body: BodyArt, pose: Pose, state: ArtState): void {
  'worklet';
  const { x, y, angle } = getBodyTransform(pose, body.bodyIndex);
  canvas.save();
  canvas.translate(x * CENTIMETERS_PER_METER, -y * CENTIMETERS_PER_METER);
  canvas.rotate(-angle * DEGREES_PER_RADIAN, 0, 0);
  canvas.scale(body.isMirrored ? -1 : 1, 1);
  // Negating the travel keeps mirrored treads rolling in the direction of motion.
  const bodyState = body.isMirrored ? { ...state, travel: -state.travel } : state;
  renderDrawing(canvas, body.drawing, bodyState, computeCompressionCm(body, pose));
  canvas.restore();
}

export function drawRobot(canvas: SkCanvas, art: RobotArt, pose: Pose, state: ArtState): void {
  'worklet';
  for (const body of art.bodies) {
    drawBody(canvas, body, pose, state);
  }
}
