import type { SkCanvas } from '@shopify/react-native-skia';

import { CHILD_COLORS } from '@/design-system/tokens/colors';
import { computeMountedPose } from '@/domain/poses/computePose';
import type { Posture } from '@/domain/poses/posture';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { buildSkeleton } from '@/domain/skeleton';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import { createFillPaint } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import { drawRobot } from '@/rendering/robot/drawRobot';
import { recordRobotArt } from '@/rendering/robot/robotArt';

/** In centimeters, like the other lengths: the side of the square that frames the upper body. */
export const MASCOT_FRAME_SIZE = 124;

const TORSO_POSITION = { x: -9, y: 41 };
const WAVING_POSTURE: Posture = {
  torsoLean: -0.04,
  headTilt: -0.1,
  leftArmRaise: 0.15,
  rightArmRaise: 1.66,
  rightArmBend: 1.1,
};
const GEAR = { radius: 46, toothCount: 10, toothWidth: 17, toothRadius: 57, cornerRadius: 5 };

function drawGear(canvas: SkCanvas, graphics: Graphics): void {
  const { Skia } = graphics;
  const { radius, toothCount, toothWidth, toothRadius, cornerRadius } = GEAR;
  const paint = createFillPaint(graphics, CHILD_COLORS.background);
  const toothRect = Skia.XYWHRect(-toothWidth / 2, 0, toothWidth, toothRadius);
  canvas.drawCircle(0, 0, radius, paint);
  for (let toothIndex = 0; toothIndex < toothCount; toothIndex += 1) {
    canvas.drawRRect(Skia.RRectXY(toothRect, cornerRadius, cornerRadius), paint);
    canvas.rotate(360 / toothCount, 0, 0);
  }
}

/** Draws a waving robot before a gear centered on the origin. Its legs extend below the frame. */
export function drawMascot(canvas: SkCanvas, graphics: Graphics): void {
  const art = recordRobotArt(graphics, buildSkeleton(SAMPLE_BUILDS.walker), 0);
  canvas.save();
  drawGear(canvas, graphics);
  canvas.translate(TORSO_POSITION.x, TORSO_POSITION.y);
  drawRobot(canvas, art, computeMountedPose(art.rig, WAVING_POSTURE), STATIC_ART_STATE);
  canvas.restore();
}
