import { addPostures } from '@/domain/poses/addPostures';
import type { Posture } from '@/domain/poses/posture';

/** Adds channels that move the whole robot, so that one without joints dances too. */
export type DancePosture = Posture & {
  /** Clockwise radians about the feet. */
  bodyTilt?: number;
  /** Clockwise radians about the center. */
  somersault?: number;
  /** Relative change of height; the width changes inversely. */
  stretch?: number;
  /** 0 faces right, 0.5 is edge-on and 1 faces left. Mirrors every channel except `offsetX`. */
  mirroring?: number;
  /** 1 closes the eyes. */
  eyeClosure?: number;
};

const REDUCED_MOTION_GAIN = 0.45;

function scalePosture(posture: DancePosture, gain: number): DancePosture {
  'worklet';
  const scaledPosture: DancePosture = {};
  // `Object.keys` widens the key type to string.
  for (const channel of Object.keys(posture) as (keyof DancePosture)[]) {
    scaledPosture[channel] = gain * (posture[channel] ?? 0);
  }
  return scaledPosture;
}

export function blendPostures(
  from: DancePosture,
  to: DancePosture,
  fraction: number,
): DancePosture {
  'worklet';
  const fromPhase = from.wavePhase ?? 0;
  const phaseChange = (to.wavePhase ?? 0) - fromPhase;
  return {
    ...addPostures(scalePosture(from, 1 - fraction), scalePosture(to, fraction)),
    // Passing through whole cycles would shake the tentacles.
    wavePhase: fromPhase + fraction * (phaseChange - Math.round(phaseChange)),
  };
}

/** Returns a smaller version of `posture` that does not travel, jump or turn. */
export function reducePostureMotion(posture: DancePosture): DancePosture {
  'worklet';
  const stationaryChannels = { offsetX: 0, jumpHeight: 0, somersault: 0, mirroring: 0 };
  return { ...scalePosture(posture, REDUCED_MOTION_GAIN), ...stationaryChannels };
}
