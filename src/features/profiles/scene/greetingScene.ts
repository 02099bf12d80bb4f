import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { CHILD_COLORS } from '@/design-system';
import { getAvatarParts } from '@/domain/avatars';
import { COLOR_SCHEME_IDS, type ColorSchemeId } from '@/domain/colorSchemes';
import { computePose } from '@/domain/poses/computePose';
import type { Posture } from '@/domain/poses/posture';
import { buildSkeleton } from '@/domain/skeleton';
import type { ViewTransform } from '@/rendering/bounds';
import { createFillPaint } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import {
  computeIdleArtState,
  computeIdlePosture,
  computeOscillation,
} from '@/rendering/poses/idleAnimation';
import { drawRobot } from '@/rendering/robot/drawRobot';
import { recordRobotArt, type RobotArt } from '@/rendering/robot/robotArt';

/** `xCm` and `yCm` (y down) are relative to the feet of the front robot. */
type RobotLayout = {
  avatarId: ColorSchemeId;
  xCm: number;
  yCm: number;
  scale: number;
  timeOffsetS: number;
  isFlying?: boolean;
};

/** In draw order. */
const ROBOT_LAYOUTS: readonly RobotLayout[] = [
  { avatarId: 'blueberry', xCm: 88, yCm: -148, scale: 0.46, timeOffsetS: 0.6, isFlying: true },
  { avatarId: 'moonRock', xCm: -205, yCm: -14, scale: 0.6, timeOffsetS: 4.4 },
  { avatarId: 'pickle', xCm: 205, yCm: -14, scale: 0.6, timeOffsetS: 1.1 },
  { avatarId: 'bubblegum', xCm: -88, yCm: -12, scale: 0.64, timeOffsetS: 3.3 },
  { avatarId: 'bumblebee', xCm: 84, yCm: -12, scale: 0.6, timeOffsetS: 2.2 },
  { avatarId: 'lagoon', xCm: 0, yCm: 0, scale: 1, timeOffsetS: 0 },
];

/** The part of the scene that is visible in every window. */
const MIN_WIDTH_CM = 290;
const MIN_HEIGHT_CM = 244;
const BOTTOM_MARGIN_CM = 10;
const ROBOT_HALF_WIDTH_CM = 85;

const SHADOW_RECT_CM = { x: -50, y: -8, width: 100, height: 15 };
const SHADOW_OPACITY = 0.12;
const GROUND_COLOR = '#F8D5A5';
const GROUND_RADIUS_CM = 1600;
const HORIZON_Y_CM = -42;
const GREETING_PERIOD_S = 5.5;
const WAVE_PERIOD_S = 0.7;
const HOVER_PERIOD_S = 2.1;

type GreetingScene = {
  view: ViewTransform;
  robots: (RobotLayout & { art: RobotArt })[];
  groundPaint: SkPaint;
  shadowPaint: SkPaint;
};

/** Stands as many robots as fit on the bottom edge of `frame`. The ground extends beyond it. */
export function createGreetingScene(
  graphics: Graphics,
  frame: { x: number; y: number; width: number; height: number },
): GreetingScene {
  const scale = Math.min(frame.width / MIN_WIDTH_CM, frame.height / MIN_HEIGHT_CM);
  const halfWidthCm = frame.width / scale / 2;
  const visibleLayouts = ROBOT_LAYOUTS.filter(
    (layout) => Math.abs(layout.xCm) + ROBOT_HALF_WIDTH_CM * layout.scale <= halfWidthCm,
  );
  return {
    view: {
      x: frame.x + frame.width / 2,
      y: frame.y + frame.height - BOTTOM_MARGIN_CM * scale,
      scale,
    },
    robots: visibleLayouts.map((layout) => {
      const avatarColor = COLOR_SCHEME_IDS.indexOf(layout.avatarId);
      const skeleton = buildSkeleton(getAvatarParts(avatarColor));
      return { ...layout, art: recordRobotArt(graphics, skeleton, avatarColor) };
    }),
    groundPaint: createFillPaint(graphics, GROUND_COLOR),
    shadowPaint: createFillPaint(graphics, CHILD_COLORS.text, SHADOW_OPACITY),
  };
}

/** Waves the right arm, and lowers it briefly once in each greeting period. */
function computeGreetingPosture(timeS: number): Posture {
  'worklet';
  const armLift = (1 + Math.tanh(3 * computeOscillation(timeS, GREETING_PERIOD_S) + 2.5)) / 2;
  return {
    ...computeIdlePosture(timeS),
    rightArmRaise: armLift,
    rightArmBend: armLift * (1.15 + 0.35 * computeOscillation(timeS, WAVE_PERIOD_S)),
  };
}

function computeHoverPosture(timeS: number): Posture {
  'worklet';
  return {
    jumpHeight: 0.12 * computeOscillation(timeS, HOVER_PERIOD_S),
    wingLift: 0.4 * computeOscillation(timeS, WAVE_PERIOD_S),
  };
}

export function drawGreetingScene(canvas: SkCanvas, scene: GreetingScene, timeS: number): void {
  'worklet';
  canvas.translate(scene.view.x, scene.view.y);
  canvas.scale(scene.view.scale, scene.view.scale);
  canvas.drawCircle(0, HORIZON_Y_CM + GROUND_RADIUS_CM, GROUND_RADIUS_CM, scene.groundPaint);
  for (const { art, xCm, yCm, scale, timeOffsetS, isFlying } of scene.robots) {
    const computePosture = isFlying ? computeHoverPosture : computeGreetingPosture;
    const pose = computePose(art.rig, computePosture(timeS + timeOffsetS));
    canvas.save();
    canvas.translate(xCm, yCm);
    canvas.scale(scale, scale);
    if (!isFlying) {
      canvas.drawOval(SHADOW_RECT_CM, scene.shadowPaint);
    }
    drawRobot(canvas, art, pose, computeIdleArtState(timeS + timeOffsetS));
    canvas.restore();
  }
}
