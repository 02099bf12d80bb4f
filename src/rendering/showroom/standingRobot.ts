import type { SkCanvas } from '@shopify/react-native-skia';

import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { addPostures } from '@/domain/poses/addPostures';
import { computePose } from '@/domain/poses/computePose';
import type { Posture } from '@/domain/poses/posture';
import type { Robot } from '@/domain/records';
import type { Shape } from '@/domain/shapes';
import { buildSkeleton } from '@/domain/skeleton';

import type { Drawing, Lighting } from '../drawing/drawing';
import { recordDrawing } from '../drawing/recordDrawing';
import { renderDrawing } from '../drawing/renderDrawing';
import type { Graphics } from '../graphics';
import { computeIdleArtState, computeIdlePosture } from '../poses/idleAnimation';
import { drawRobot } from '../robot/drawRobot';
import { recordRobotArt, type RobotArt } from '../robot/robotArt';
import { computeArtBounds } from '../robot/robotBounds';

/** The space above a pedestal. `baseRadiusCm` bounds the legs and the torso. */
export type RobotSpace = {
  radiusCm: number;
  baseRadiusCm: number;
  heightCm: number;
  maxScale: number;
};

export type StandingRobot = { art: RobotArt; scale: number; shadow: Drawing };

const SHADOW_DEPTH_CM = 5;

/** Records a robot with its contact shadow, at the largest scale that fits in `space`. */
export function recordStandingRobot(
  graphics: Graphics,
  { parts, colorScheme }: Pick<Robot, 'parts' | 'colorScheme'>,
  space: RobotSpace,
  lighting: Lighting,
): StandingRobot {
  const art = recordRobotArt(graphics, buildSkeleton(parts), colorScheme, lighting);
  const pose = computePose(art.rig, {});
  const bounds = computeArtBounds(art.bodies, pose);
  const baseBodies = art.bodies.filter(({ slot }) => slot === 'legs' || slot === 'torso');
  const base = computeArtBounds(baseBodies, pose);
  const scale = Math.min(
    space.maxScale,
    space.heightCm / -bounds.top,
    space.radiusCm / Math.max(-bounds.left, bounds.right),
    space.baseRadiusCm / Math.max(-base.left, base.right),
  );
  const shadowShape: Shape<'text'> = {
    type: 'ellipse',
    center: [(base.left + base.right) / 2, 0],
    radii: [(base.right - base.left) / 2, SHADOW_DEPTH_CM / scale],
    fill: 'text',
    opacity: 0.13,
  };
  return { art, scale, shadow: recordDrawing(graphics, [shadowShape], CHILD_COLORS) };
}

/** Draws the robot idling at the origin, with `addedPosture` on top of the idle motion. */
export function drawStandingRobot(
  canvas: SkCanvas,
  { art, scale, shadow }: StandingRobot,
  timeS: number,
  addedPosture: Posture,
): void {
  'worklet';
  const artState = computeIdleArtState(timeS);
  const pose = computePose(art.rig, addPostures(computeIdlePosture(timeS), addedPosture));
  canvas.save();
  canvas.scale(scale, scale);
  renderDrawing(canvas, shadow, artState);
  drawRobot(canvas, art, pose, artState);
  canvas.restore();
}
