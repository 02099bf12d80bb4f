import {
  isFootstep,
  MIN_FOOTSTEP_INTERVAL_STEPS,
  type Impact,
} from '@/rendering/landscape/effects/contactEvents';
import { hasFallen, isCarried, type FreePlay } from '@/simulation/free-play/freePlay';
import { getZoneIdAt } from '@/simulation/free-play/playground';

import type { SceneryKind } from '../scenery/sceneryItems';

/** An event that has a sound or a vibration. */
export type Cue =
  | 'stepLeft'
  | 'stepRight'
  | 'hop'
  | 'landing'
  | 'tumble'
  | 'pickUp'
  | 'throw'
  | 'toss'
  | 'standUp'
  | 'sparkle'
  | SceneryKind;

/** A slower take-off is part of a running stride. */
const MIN_HOP_SPEED_MPS = 1.2;
const MIN_HARD_LANDING_SPEED_MPS = 3.5;

/** Returns a function to call after each step, with that step's impact. It lists the step's cues. */
export function createMotionCueDetector(freePlay: FreePlay): (impact: Impact | null) => Cue[] {
  const { state } = freePlay;
  let wasFallen = false;
  let footstepCount = 0;
  let lastFootstepIndex = -Infinity;

  function detectImpactCue(impact: Impact): Cue | null {
    if (getZoneIdAt(state.centerOfMass.x) === 'trampoline') {
      return null;
    }
    if (impact.fallSpeedMps >= MIN_HARD_LANDING_SPEED_MPS) {
      return 'landing';
    }
    const isDue = impact.stepIndex - lastFootstepIndex >= MIN_FOOTSTEP_INTERVAL_STEPS;
    if (!isDue || state.hasLostBalance || !isFootstep(state.robot.skeleton, impact)) {
      return null;
    }
    lastFootstepIndex = impact.stepIndex;
    footstepCount += 1;
    return footstepCount % 2 === 1 ? 'stepLeft' : 'stepRight';
  }

  return (impact) => {
    // A bounce can begin and end within one step, which leaves the robot airborne throughout.
    const hasBounced = freePlay.lastBounce?.stepIndex === state.stepIndex;
    const hasJumped =
      state.airborneStepCount === 1 &&
      state.centerOfMass.velocityY >= MIN_HOP_SPEED_MPS &&
      !isCarried(freePlay);
    const hasTumbled = hasFallen(freePlay) && !wasFallen;
    wasFallen = hasFallen(freePlay);
    const cues: (Cue | null)[] = [
      impact && detectImpactCue(impact),
      hasBounced || hasJumped ? 'hop' : null,
      hasTumbled ? 'tumble' : null,
    ];
    return cues.filter((cue) => cue !== null);
  };
}
