import type { Posture } from '@/rendering/poses/posture';

import { getModelSocket, type RobotModel } from './robotModel';

// Elevations are angles from straight down to the center of the arm's art.
const HANGING_ELEVATION_RAD = 0.45;
const UPRIGHT_ELEVATION_RAD = 1.9;
const MIN_MOBILITY = 0.25;

function computeMobility(model: RobotModel, slot: 'armL' | 'armR'): number {
  'worklet';
  const center = getModelSocket(model, slot).dragSource?.sprites[0]?.center;
  const elevationRad = center ? Math.atan2(Math.abs(center[0]), center[1]) : 0;
  const mobility =
    (UPRIGHT_ELEVATION_RAD - elevationRad) / (UPRIGHT_ELEVATION_RAD - HANGING_ELEVATION_RAD);
  return Math.max(MIN_MOBILITY, Math.min(1, mobility));
}

/** Reduces the motion of an arm that already points upwards, which would otherwise hit the face. */
export function limitArmMotion(model: RobotModel, posture: Posture): Posture {
  'worklet';
  const leftMobility = computeMobility(model, 'armL');
  const rightMobility = computeMobility(model, 'armR');
  return {
    ...posture,
    leftArmRaise: leftMobility * (posture.leftArmRaise ?? 0),
    leftArmBend: leftMobility * (posture.leftArmBend ?? 0),
    rightArmRaise: rightMobility * (posture.rightArmRaise ?? 0),
    rightArmBend: rightMobility * (posture.rightArmBend ?? 0),
  };
}
