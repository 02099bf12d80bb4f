import { clampValue, FULL_TURN_RAD } from '@/domain/math';
import type { Posture } from '@/domain/poses/posture';

import type { ArtState } from '../drawing/artState';

const BREATH_PERIOD_S = 2.8;
const SWAY_PERIOD_S = 5.3;
/** The forearms, wings and head lag behind the torso. */
const LIMB_DELAY_S = 0.35;
const HEAD_DELAY_S = 0.6;
const BLINK_INTERVAL_S = 3.7;
const BLINK_DURATION_S = 0.2;
const GAZE_PERIOD_S = 7.1;
const IDLE_WIND_SPEED_MPS = 0.8;
const IDLE_MOTOR_POWER = 0.12;

/** Returns sin(2π × `timeS` / `periodS`). */
export function computeOscillation(timeS: number, periodS: number): number {
  'worklet';
  return Math.sin((FULL_TURN_RAD * timeS) / periodS);
}

/** Eyes are open at time 0 and blink at the end of each interval. */
export function computeEyeOpenness(timeS: number): number {
  'worklet';
  const remainingS = BLINK_INTERVAL_S - (timeS % BLINK_INTERVAL_S);
  return Math.min(1, Math.abs((2 * remainingS) / BLINK_DURATION_S - 1));
}

export function computeIdlePosture(timeS: number): Posture {
  'worklet';
  const breath = computeOscillation(timeS, BREATH_PERIOD_S);
  const delayedBreath = computeOscillation(timeS - LIMB_DELAY_S, BREATH_PERIOD_S);
  const sway = computeOscillation(timeS, SWAY_PERIOD_S);
  return {
    crouch: 0.07 + 0.07 * breath,
    torsoLean: 0.02 * sway,
    headTilt: 0.06 * computeOscillation(timeS - HEAD_DELAY_S, SWAY_PERIOD_S),
    leftArmRaise: 0.06 * breath,
    rightArmRaise: 0.06 * breath,
    leftArmBend: 0.1 * delayedBreath,
    rightArmBend: 0.1 * delayedBreath,
    wingLift: 0.09 * delayedBreath,
    sway: 0.07 * computeOscillation(timeS, SWAY_PERIOD_S / 2),
    waveAmplitude: 0.07,
    wavePhase: timeS / BREATH_PERIOD_S,
  };
}

export function computeIdleArtState(timeS: number): ArtState {
  'worklet';
  // Clipping the sine makes the pupils rest between quick movements.
  const gaze = clampValue(6 * computeOscillation(timeS, GAZE_PERIOD_S) + 3, -1, 1);
  return {
    time: timeS,
    travel: 0,
    wind: IDLE_WIND_SPEED_MPS * timeS,
    motor: IDLE_MOTOR_POWER * timeS,
    thrustLevel: 0,
    eyeOpenness: computeEyeOpenness(timeS),
    gazeX: 0.65 * gaze - 0.25,
    gazeY: 0,
  };
}
