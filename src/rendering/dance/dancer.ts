import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { NIGHT_COLORS } from '@/design-system/tokens/colors';
import { computePose } from '@/domain/poses/computePose';
import type { Robot } from '@/domain/records';
import { buildSkeleton } from '@/domain/skeleton';

import type { ArtState } from '../drawing/artState';
import { createFillPaint } from '../drawing/paths';
import type { Graphics } from '../graphics';
import { computeEyeOpenness } from '../poses/idleAnimation';
import { drawRobot } from '../robot/drawRobot';
import { recordRobotArt } from '../robot/robotArt';
import { computeArtBounds } from '../robot/robotBounds';
import type { DancePosture } from './dancePosture';
import { computeDancerPlacement, type DancerGeometry, type DanceSpace } from './dancerPlacement';
import { hasJointFor } from './missingJoints';
import { poseArms } from './moves/danceMove';

export type Dancer = DancerGeometry & { shadowWidthCm: number; shadowPaint: SkPaint };

// Room that the moves need around a robot with outstretched arms.
const TRAVEL_MARGIN_CM = 22;
const JUMP_MARGIN_CM = 34;
const MAX_SCALE = 1.7;

const SHADOW_OPACITY = 0.35;
const SHADOW_MARGIN_CM = 14;
const SHADOW_ASPECT_RATIO = 0.17;
/** The jump height at which the shadow has half of its size and an exhaust its full length. */
const HIGH_JUMP_M = 0.45;
const WIND_SPEED_MPS = 3;
const MOTOR_POWER = 0.4;

/** Records a robot at the largest scale at which it has room to dance in `space`. */
export function recordDancer(
  graphics: Graphics,
  { parts, colorScheme }: Pick<Robot, 'parts' | 'colorScheme'>,
  space: DanceSpace,
): Dancer {
  const art = recordRobotArt(graphics, buildSkeleton(parts), colorScheme);
  const pose = computePose(art.rig, poseArms('out'));
  const { left, top, right } = computeArtBounds(art.bodies, pose);
  const scale = Math.min(
    MAX_SCALE,
    space.heightCm / (JUMP_MARGIN_CM - top),
    (2 * space.radiusCm) / (right - left + TRAVEL_MARGIN_CM),
  );
  const baseBodies = art.bodies.filter(({ slot }) => slot === 'torso' || slot === 'legs');
  const baseBounds = computeArtBounds(baseBodies, pose);
  const shadowWidthCm = scale * (baseBounds.right - baseBounds.left + 2 * SHADOW_MARGIN_CM);
  const shadowPaint = createFillPaint(graphics, NIGHT_COLORS.surface, SHADOW_OPACITY);
  return {
    art,
    canCrouch: hasJointFor(art.rig, 'crouch'),
    space,
    scale,
    centerHeightCm: -top / 2,
    shadowWidthCm,
    shadowPaint,
  };
}

function computeArtState(posture: DancePosture, jumpFraction: number, timeS: number): ArtState {
  'worklet';
  const leanRad = (posture.bodyTilt ?? 0) + (posture.torsoLean ?? 0) + (posture.headTilt ?? 0);
  return {
    time: timeS,
    travel: (posture.offsetX ?? 0) * (1 - 2 * (posture.mirroring ?? 0)),
    wind: WIND_SPEED_MPS * timeS,
    motor: MOTOR_POWER * timeS,
    thrustLevel: jumpFraction,
    eyeOpenness: computeEyeOpenness(timeS) * (1 - (posture.eyeClosure ?? 0)),
    gazeX: Math.tanh(4 * leanRad),
    gazeY: -jumpFraction,
  };
}

/** Draws the robot and its shadow, in scene coordinates with the floor at the origin. */
export function drawDancer(
  canvas: SkCanvas,
  dancer: Dancer,
  posture: DancePosture,
  timeS: number,
): void {
  'worklet';
  const { pose, matrix, centerX } = computeDancerPlacement(dancer, posture);
  const jumpFraction = Math.max(0, posture.jumpHeight ?? 0) / HIGH_JUMP_M;
  const width = dancer.shadowWidthCm / (1 + jumpFraction);
  const height = SHADOW_ASPECT_RATIO * width;
  canvas.drawOval({ x: centerX - width / 2, y: -height / 2, width, height }, dancer.shadowPaint);

  canvas.save();
  canvas.concat(matrix);
  drawRobot(canvas, dancer.art, pose, computeArtState(posture, jumpFraction, timeS));
  canvas.restore();
}
