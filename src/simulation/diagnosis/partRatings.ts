import { getItem, sumBy } from '@/domain/arrays';
import { CENTIMETERS_PER_METER, listSupportPoints } from '@/domain/colliders';
import type { Mechanism } from '@/domain/mechanisms';
import type { PartDef } from '@/domain/partDef';
import { buildPartSkeleton } from '@/domain/skeleton';
import { STEPS_PER_SECOND } from '@/physics';

import { computeRestPose } from '../assembly/restPose';

// Ratings only choose which changes to simulate. A part that is of no use rates 0 or less.

export type PartRating = (part: PartDef) => number;

/** The push of one square meter of sail in an arena's breeze, N. */
const SAIL_FORCE_PER_AREA = 4;
/** The speed gain of a turbine is its `gain` times this wind speed. */
const TYPICAL_WIND_SPEED_MPS = 3;
const MAX_SOLE_HEIGHT_M = 0.02;

function createMechanismRating(
  rateMechanism: (mechanism: Mechanism, part: PartDef) => number,
): PartRating {
  return (part) => sumBy(part.mechanisms, (mechanism) => rateMechanism(mechanism, part));
}

export const rateGapSensing = createMechanismRating(({ type }) => Number(type === 'gapSensor'));

export const rateStepSensing = createMechanismRating(({ type }) => Number(type === 'stepSensor'));

export const rateJumping = createMechanismRating(({ type }) =>
  Number(type === 'springHop' || type === 'leaping'),
);

export const rateBalance = createMechanismRating((mechanism) =>
  mechanism.type === 'uprightSpring' ? mechanism.maxTorque : 0,
);

export const rateTorqueGain = createMechanismRating((mechanism) => {
  if (mechanism.type === 'gearbox') {
    return 1 / mechanism.ratio - 1;
  }
  return mechanism.type === 'torqueBoost' ? mechanism.factor - 1 : 0;
});

export const rateSpeedGain = createMechanismRating((mechanism) => {
  if (mechanism.type === 'gearbox') {
    return mechanism.ratio - 1;
  }
  return mechanism.type === 'turbine' ? mechanism.gain * TYPICAL_WIND_SPEED_MPS : 0;
});

export const rateForwardForce = createMechanismRating((mechanism) => {
  if (mechanism.type === 'windSurface') {
    return mechanism.sailArea * SAIL_FORCE_PER_AREA;
  }
  return mechanism.type === 'forwardThrust' ? mechanism.force : 0;
});

/** The nominal speed of legs on flat ground, m/s. */
export const rateLegSpeed = createMechanismRating((mechanism, part) => {
  if (mechanism.type !== 'stepping') {
    return 'speed' in mechanism ? mechanism.speed : 0;
  }
  const { shin, foot } = getItem(mechanism.legs, 0);
  const links = part.bodies.filter(({ name }) => name === shin || name === foot);
  const legLengthM = sumBy(links, ({ position }) => position[1]) / CENTIMETERS_PER_METER;
  const stanceDurationS = (mechanism.dutyFactor * mechanism.periodSteps) / STEPS_PER_SECOND;
  return (mechanism.stride * legLengthM) / stanceDurationS;
});

/** The distance between the rearmost and the foremost ground contact of legs, m. */
export function rateStanceWidth(legs: PartDef): number {
  const soleXs = computeRestPose(buildPartSkeleton(legs), 0)
    .flatMap((body) => body.colliders.flatMap(listSupportPoints))
    .filter(({ y, radiusM }) => y - radiusM < MAX_SOLE_HEIGHT_M)
    .map(({ x }) => x);
  return Math.max(...soleXs) - Math.min(...soleXs);
}

/** Favors legs that are strong, wide and fast together. */
export function rateClimbing(legs: PartDef): number {
  const torques = legs.bodies.map(({ joint }) => ('maxTorque' in joint ? joint.maxTorque : 0));
  return Math.sqrt(Math.max(...torques)) * rateStanceWidth(legs) * rateLegSpeed(legs);
}
