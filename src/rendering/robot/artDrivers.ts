// These functions derive the inputs of a robot's animated art from one step of its simulation.
import { listSupportPoints } from '@/domain/colliders';
import { clampValue } from '@/domain/math';
import { getBodyTransform, type Pose } from '@/domain/poses/pose';
import type { Skeleton } from '@/domain/skeleton';

import { STATIC_ART_STATE } from '../drawing/artState';
import { computeOscillation } from '../poses/idleAnimation';

/** A level takes at least 1/6 s to go from 0 to 1, or back. */
const MAX_LEVEL_CHANGE_PER_STEP = 0.1;
const EYE_ROLL_PERIOD_S = 0.8;

export function approachLevel(level: number, targetLevel: number): number {
  return clampValue(
    targetLevel,
    level - MAX_LEVEL_CHANGE_PER_STEP,
    level + MAX_LEVEL_CHANGE_PER_STEP,
  );
}

/** From 0 to 1 (thrust equals weight). Balloons lift without moving air, so they give 0. */
export function computeDownwashLevel(skeleton: Skeleton, thrustN: number, weightN: number): number {
  const isPowered = skeleton.parts.some((part) => part.definition.gait === 'fly');
  return isPowered ? Math.min(1, thrustN / weightN) : 0;
}

/** Follows a wheel's rim where there is one, so that treads keep turning while they slip. */
export function computeTravelM(skeleton: Skeleton, pose: Pose): number {
  const wheelIndex = skeleton.bodies.findIndex((body) => body.definition.joint.type === 'wheel');
  const wheel = skeleton.bodies[wheelIndex];
  if (wheel === undefined) {
    return getBodyTransform(pose, 0).x;
  }
  const radiusM = Math.max(
    ...wheel.colliders.flatMap(listSupportPoints).map((point) => point.radiusM),
  );
  const angleRad =
    getBodyTransform(pose, wheelIndex).angle - getBodyTransform(pose, wheel.parentIndex).angle;
  return (wheel.restAngleRad - angleRad) * radiusM;
}

/** The eyes look ahead at a `tippedLevel` of 0, and roll at 1. */
export function computeTippedGaze(tippedLevel: number, timeS: number) {
  'worklet';
  const eyeRollX = computeOscillation(timeS + EYE_ROLL_PERIOD_S / 4, EYE_ROLL_PERIOD_S);
  return {
    gazeX: (1 - tippedLevel) * STATIC_ART_STATE.gazeX + tippedLevel * eyeRollX,
    gazeY: tippedLevel * computeOscillation(timeS, EYE_ROLL_PERIOD_S),
  };
}
