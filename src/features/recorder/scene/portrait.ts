import type { SkCanvas } from '@shopify/react-native-skia';

import { getAvatarParts } from '@/domain/avatars';
import { addPostures } from '@/domain/poses/addPostures';
import { computeMountedPose } from '@/domain/poses/computePose';
import type { RobotDesign } from '@/domain/robotRules';
import { buildSkeleton, findPlacedPart } from '@/domain/skeleton';
import type { PartPlacement } from '@/domain/slots';
import { fitBounds, type Bounds, type ViewTransform } from '@/rendering/bounds';
import type { Graphics } from '@/rendering/graphics';
import {
  computeIdleArtState,
  computeIdlePosture,
  computeOscillation,
} from '@/rendering/poses/idleAnimation';
import { drawRobot } from '@/rendering/robot/drawRobot';
import { recordRobotArt, type RobotArt } from '@/rendering/robot/robotArt';
import { computeArtBounds } from '@/rendering/robot/robotBounds';

import type { PortraitExpression } from './expressions';

export type Portrait = { art: RobotArt; view: ViewTransform };

type Appearance = Pick<RobotDesign, 'parts' | 'colorScheme'>;
type PortraitFrame = { expression: PortraitExpression; loudness: number; timeS: number };

const PORTRAIT_BOUNDS: Bounds = { left: -66, top: -76, right: 66, bottom: 76 };
const VIBRATION_PERIOD_S = 0.4;

/** The avatar of the same color stands in for a draft without parts. */
export function getPortraitParts({ parts, colorScheme }: Appearance): readonly PartPlacement[] {
  return parts.length > 0 ? parts : getAvatarParts(colorScheme);
}

/** Shows the head and what it wears, or the whole of a robot without a head. */
export function recordPortrait(graphics: Graphics, design: Appearance): Portrait {
  const parts = getPortraitParts(design);
  const { rig, bodies: allBodies } = recordRobotArt(
    graphics,
    buildSkeleton(parts),
    design.colorScheme,
  );
  const bodies = findPlacedPart(parts, 'head')
    ? allBodies.filter(({ slot }) => slot === 'head' || slot === 'extra1')
    : allBodies;
  const bounds = computeArtBounds(bodies, computeMountedPose(rig, {}));
  return { art: { rig, bodies }, view: fitBounds(bounds, PORTRAIT_BOUNDS) };
}

/** Draws the robot about the origin. It swells and vibrates with `loudness`, from 0 to 1. */
export function drawPortrait(
  canvas: SkCanvas,
  { art, view }: Portrait,
  { expression, loudness, timeS }: PortraitFrame,
): void {
  'worklet';
  const vibration = loudness * computeOscillation(timeS, VIBRATION_PERIOD_S);
  const posture = addPostures(computeIdlePosture(timeS), {
    headTilt: 0.03 * vibration,
    sway: 0.22 * vibration,
    leftArmRaise: 0.4 * loudness,
    rightArmRaise: 0.4 * loudness,
    wingLift: 0.3 * loudness,
  });
  const idleState = computeIdleArtState(timeS);
  const eyeOpenness = idleState.eyeOpenness * expression.eyeOpenness;

  canvas.save();
  canvas.rotate(expression.tiltDeg, 0, 0);
  canvas.scale(1 + 0.03 * loudness, 1 + 0.09 * loudness);
  canvas.translate(view.x, view.y);
  canvas.scale(view.scale, view.scale);
  drawRobot(canvas, art, computeMountedPose(art.rig, posture), {
    ...idleState,
    eyeOpenness,
    gazeY: expression.gazeY,
  });
  canvas.restore();
}
