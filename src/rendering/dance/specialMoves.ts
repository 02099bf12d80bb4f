import { FULL_TURN_RAD } from '@/domain/math';
import { addPostures } from '@/domain/poses/addPostures';

import { computeSmoothRamp } from '../landscape/curves';
import { computeArc } from './choreography';
import { blendPostures, type DancePosture } from './dancePosture';

export const SPECIAL_MOVE_IDS = ['backflip', 'spin', 'wobble'] as const;
type SpecialMoveId = (typeof SPECIAL_MOVE_IDS)[number];

export const SPECIAL_MOVE_DURATION_S = 1.5;

// Fractions of the duration.
export const TAKEOFF_PROGRESS = 0.14;
const LANDING_PROGRESS = 0.7;
const RECOVERY_PROGRESS = 0.88;

/** `flightProgress` runs from 0 at the takeoff to 1 at the landing. */
function computeFlightPosture(moveId: SpecialMoveId, flightProgress: number): DancePosture {
  'worklet';
  const height = computeArc(flightProgress, 0, 1);
  const rotationFraction = computeSmoothRamp(flightProgress, 0, 1);
  switch (moveId) {
    case 'backflip':
      return {
        // A finished turn is 0, so that the blend back into the dance does not unwind it.
        somersault: -FULL_TURN_RAD * (rotationFraction % 1),
        crouch: 1.2 * height,
        stretch: -0.1 * height,
        leftArmRaise: -1.4 * height,
        rightArmRaise: -1.4 * height,
        sway: 0.4 * height,
      };
    case 'spin':
      return {
        mirroring: (1 - Math.cos(FULL_TURN_RAD * rotationFraction)) / 2,
        leftLegLift: 1.3 * height,
        stretch: 0.08 * height,
      };
    case 'wobble': {
      const swing = height * Math.sin(2.5 * FULL_TURN_RAD * flightProgress);
      return {
        bodyTilt: -0.15 * swing,
        torsoLean: 0.4 * swing,
        headTilt: -0.3 * swing,
        leftArmRaise: 0.8 * (swing - height),
        rightArmRaise: -0.8 * (swing + height),
        leftLegLift: 0.7 * (height + swing),
        rightLegLift: 0.7 * (height - swing),
        sway: -0.5 * swing,
        eyeClosure: height,
      };
    }
  }
}

/** Replaces `dancePosture` with a jump, and equals it where `progress` is 0 or 1. */
export function applySpecialMove(
  dancePosture: DancePosture,
  moveId: SpecialMoveId,
  progress: number,
): DancePosture {
  'worklet';
  const flightProgress = (progress - TAKEOFF_PROGRESS) / (LANDING_PROGRESS - TAKEOFF_PROGRESS);
  const compression =
    computeArc(progress, 0, TAKEOFF_PROGRESS) +
    computeArc(progress, LANDING_PROGRESS, RECOVERY_PROGRESS);
  const jumpPosture: DancePosture = {
    jumpHeight: 0.25 * computeArc(flightProgress, 0, 1),
    crouch: compression,
    stretch: -0.16 * compression,
    leftArmRaise: 2 - compression,
    rightArmRaise: 2 - compression,
    wingLift: 0.4 - 0.7 * compression,
    wavePhase: dancePosture.wavePhase,
    waveAmplitude: dancePosture.waveAmplitude,
  };
  const specialPosture = addPostures(jumpPosture, computeFlightPosture(moveId, flightProgress));
  const weight =
    computeSmoothRamp(progress, 0, TAKEOFF_PROGRESS) -
    computeSmoothRamp(progress, LANDING_PROGRESS, 1);
  return blendPostures(dancePosture, specialPosture, weight);
}
