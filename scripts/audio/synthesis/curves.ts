import { FULL_TURN_RAD } from '@/domain/math';

import { type Curve } from './signal';

type Keyframe = readonly [timeS: number, value: number];

/** A half cosine from 0 to 1. Its slope is zero at both ends, so it adds no click. */
export function easeInOut(progress: number): number {
  return progress >= 1 ? 1 : 0.5 - 0.5 * Math.cos(Math.PI * Math.max(0, progress));
}

/** Eases from each keyframe to the next, and holds the last value. */
export function createCurve(...keyframes: [Keyframe, ...Keyframe[]]): Curve {
  return (timeS) => {
    let [previousTimeS, previousValue] = keyframes[0];
    for (const [nextTimeS, nextValue] of keyframes) {
      if (timeS < nextTimeS) {
        const progress = (timeS - previousTimeS) / (nextTimeS - previousTimeS);
        return previousValue + (nextValue - previousValue) * easeInOut(progress);
      }
      previousTimeS = nextTimeS;
      previousValue = nextValue;
    }
    return previousValue;
  };
}

export type EnvelopeOptions = {
  /** The whole length, including the release. */
  durationS: number;
  attackS?: number;
  /** The time constant of an exponential decay. Omit it for a sustained sound. */
  decayS?: number;
  releaseS?: number;
};

/** An amplitude envelope that is zero at 0 and at `durationS`. */
export function createEnvelope(options: EnvelopeOptions): Curve {
  const { durationS, attackS = 0.002, decayS = Infinity, releaseS = 0.02 } = options;
  return (timeS) =>
    easeInOut(timeS / attackS) *
    Math.exp(-timeS / decayS) *
    easeInOut((durationS - timeS) / releaseS);
}

/** Approaches `endValue` exponentially, with the time constant `glideS`. */
export function createGlide(startValue: number, endValue: number, glideS: number): Curve {
  return (timeS) => endValue + (startValue - endValue) * Math.exp(-timeS / glideS);
}

/** Varies `curve` by the fraction `depth`: vibrato on a pitch, tremolo on an amplitude. */
export function modulateCurve(curve: Curve, rateHz: number, depth: number): Curve {
  return (timeS) => curve(timeS) * (1 + depth * Math.sin(FULL_TURN_RAD * rateHz * timeS));
}
