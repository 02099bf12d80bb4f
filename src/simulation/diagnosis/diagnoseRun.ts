import { getItem, maxBy, sumBy } from '@/domain/arrays';
import { PLACEHOLDER_TORSO } from '@/domain/placeholderTorso';
import { buildSkeleton, type Skeleton, type SkeletonPart } from '@/domain/skeleton';
import type { PartPlacement, PlacementSlot } from '@/domain/slots';
import { EARTH_GRAVITY_MPS2 } from '@/domain/thrustToWeight';
import { STEPS_PER_SECOND } from '@/physics';

import { ARENAS } from '../environment/arenas';
import type { TerrainProfile } from '../environment/terrainProfile';
import type { ArenaRun } from '../runArenaTest';
import type { ContactSample, StepSample } from '../stepSample';
import { computeMassOffsetX, listCarriedMasses, type PartMass } from './massDistribution';

export const FAILURE_CAUSES = [
  'topHeavy',
  'lopsided',
  'legsTooWeak',
  'feetSlipping',
  'stoppedByStep',
  'fellInGap',
  'tooHeavyToLift',
  'noLegs',
  'goingBackwards',
  'tooSlow',
] as const;
export type FailureCause = (typeof FAILURE_CAUSES)[number];

/** `slot` holds the responsible part. It is empty only for `noLegs`. */
export type Diagnosis = { cause: FailureCause; slot: PlacementSlot };

/** The last steps of a run, over which speed, slip and motor load are averaged. */
const FINAL_PHASE_STEP_COUNT = 3 * STEPS_PER_SECOND;
const MIN_BACKWARD_DISTANCE_M = 0.3;
const MAX_STALLED_SPEED_MPS = 0.15;
/** How far a toe or a wheel's rim extends from its contact point. */
const FOOT_REACH_M = 0.275;
/** Long enough for every foot of a gait to touch the ground. */
const LAST_CONTACT_STEP_COUNT = STEPS_PER_SECOND / 2;
const MIN_LOPSIDED_OFFSET_M = 0.06;
const MIN_TOP_HEAVY_MASS_KG = 4;
const MIN_TOP_HEAVY_TORSO_MASS_KG = 7;
const MIN_SLIP_SPEED_MPS = 0.1;
const MIN_OVERLOADED_MOTOR_LOAD = 0.7;

function isNearGap(terrain: TerrainProfile, x: number): boolean {
  return terrain.some(
    ({ isGap, startX, endX }) => isGap && x > startX - FOOT_REACH_M && x < endX + FOOT_REACH_M,
  );
}

function isNearStep(terrain: TerrainProfile, x: number): boolean {
  return terrain.slice(1).some((segment, index) => {
    const previous = getItem(terrain, index);
    const isStep = !previous.isGap && segment.startY > previous.endY;
    return isStep && Math.abs(x - segment.startX) < FOOT_REACH_M;
  });
}

function listFootContacts({ contacts }: StepSample): ContactSample[] {
  return contacts.filter(({ slot }) => slot === 'legs');
}

/** Returns the x of each foot contact in the last steps that had one. */
function listLastFootXs(samples: readonly StepSample[]): number[] {
  const contactsByStep = samples.map(listFootContacts).filter((contacts) => contacts.length > 0);
  return contactsByStep
    .slice(-LAST_CONTACT_STEP_COUNT)
    .flat()
    .map(({ pointX }) => pointX);
}

/** Returns the mean speed of the feet over the ground, weighted by the load on them. */
function measureSlipSpeed(samples: readonly StepSample[]): number {
  const contacts = samples.flatMap(listFootContacts);
  const loadN = sumBy(contacts, ({ forceY }) => Math.abs(forceY));
  const weightedSlip = sumBy(contacts, ({ forceY, slipSpeedMps }) =>
    Math.abs(forceY * slipSpeedMps),
  );
  return loadN === 0 ? 0 : weightedSlip / loadN;
}

/** The placeholder of an unknown torso ranks last, because it has no picture or name to show. */
function getNetWeightN({ definition }: SkeletonPart): number {
  return definition === PLACEHOLDER_TORSO
    ? -Infinity
    : definition.mass * EARTH_GRAVITY_MPS2 - definition.thrust;
}

function diagnoseFlight({ parts }: Skeleton, run: ArenaRun): Diagnosis | undefined {
  if (run.outcome.flew) {
    return { cause: 'tooSlow', slot: maxBy(parts, (part) => part.definition.thrust).slot };
  }
  if (ARENAS[run.arenaId].isFlightRequired || run.legsGait === 'fly') {
    return { cause: 'tooHeavyToLift', slot: maxBy(parts, getNetWeightN).slot };
  }
  return undefined;
}

function getForwardThrustN({ definition }: SkeletonPart): number {
  return sumBy(definition.mechanisms, (mechanism) =>
    mechanism.type === 'forwardThrust' ? mechanism.force : 0,
  );
}

/** Legs that only carry a sail roll downwind whichever way they face. */
function isDrivenLegs({ slot, definition }: SkeletonPart): boolean {
  return slot === 'legs' && definition.mechanisms.every(({ type }) => type !== 'windSurface');
}

function diagnoseReversal({ parts }: Skeleton, run: ArenaRun): Diagnosis | undefined {
  const { flew } = run.outcome;
  const lastBalancedX = run.samples.filter((sample) => !sample.hasLostBalance).pop()?.torsoX ?? 0;
  // The wind can carry a flying robot slowly forwards against its own thruster.
  if (!flew && lastBalancedX >= -MIN_BACKWARD_DISTANCE_M) {
    return undefined;
  }

  const flippedParts = parts.filter((part) => part.isFlipped);
  if (!flew && flippedParts.some(isDrivenLegs)) {
    return { cause: 'goingBackwards', slot: 'legs' };
  }
  const thrusters = flippedParts.filter((part) => getForwardThrustN(part) > 0);
  return thrusters.length > 0
    ? { cause: 'goingBackwards', slot: maxBy(thrusters, getForwardThrustN).slot }
    : undefined;
}

function diagnoseImbalance(masses: readonly PartMass[]): Diagnosis | undefined {
  const offsetX = computeMassOffsetX(masses);
  return Math.abs(offsetX) >= MIN_LOPSIDED_OFFSET_M
    ? { cause: 'lopsided', slot: maxBy(masses, ({ mass, x }) => mass * x * offsetX).slot }
    : undefined;
}

function diagnoseTopHeaviness(masses: readonly PartMass[]): Diagnosis | undefined {
  // A part's share of the inertia about the feet, m y², weights height above mass.
  const { slot, mass } = maxBy(masses, (part) => part.mass * part.y * part.y);
  const minMassKg = slot === 'torso' ? MIN_TOP_HEAVY_TORSO_MASS_KG : MIN_TOP_HEAVY_MASS_KG;
  return mass >= minMassKg ? { cause: 'topHeavy', slot } : undefined;
}

function diagnoseGroundRun(skeleton: Skeleton, { arenaId, samples, outcome }: ArenaRun): Diagnosis {
  const { terrain } = ARENAS[arenaId].environment;
  const finalPhase = samples.slice(-FINAL_PHASE_STEP_COUNT);
  const lastSample = getItem(samples, samples.length - 1);
  // Only distance beyond the previous maximum counts, because a robot can oscillate at an obstacle.
  const earlierXs = samples.slice(0, -FINAL_PHASE_STEP_COUNT).map(({ torsoX }) => torsoX);
  const finalDistanceM = lastSample.torsoX - Math.max(...earlierXs);
  const finalSpeedMps = (finalDistanceM * STEPS_PER_SECOND) / FINAL_PHASE_STEP_COUNT;
  const hasFallen = outcome.tipped || lastSample.hasLostBalance;
  const hasStopped = hasFallen || finalSpeedMps < MAX_STALLED_SPEED_MPS;
  // The torso of a falling robot travels on, so its feet tell where the robot stopped.
  const fallIndex = samples.findIndex((sample) => sample.hasLostBalance);
  const footXs = listLastFootXs(hasFallen ? samples.slice(0, fallIndex) : samples);
  if (hasStopped && footXs.some((x) => isNearGap(terrain, x))) {
    return { cause: 'fellInGap', slot: 'legs' };
  }

  // An off-center load also makes a hopper or a tentacle walker drift backwards without a fall.
  const hasDrifted = lastSample.torsoX < -MIN_BACKWARD_DISTANCE_M;
  const masses = listCarriedMasses(skeleton);
  const massDiagnosis = diagnoseImbalance(masses) ?? diagnoseTopHeaviness(masses);
  if (massDiagnosis && (hasFallen || hasDrifted)) {
    return massDiagnosis;
  }
  if (hasStopped && footXs.some((x) => isNearStep(terrain, x))) {
    return { cause: 'stoppedByStep', slot: 'legs' };
  }
  if (!hasFallen && measureSlipSpeed(finalPhase) > Math.max(MIN_SLIP_SPEED_MPS, finalSpeedMps)) {
    return { cause: 'feetSlipping', slot: 'legs' };
  }
  const motorLoad = sumBy(finalPhase, (sample) => sample.legMotorLoad) / finalPhase.length;
  const isOverloaded = hasStopped || motorLoad >= MIN_OVERLOADED_MOTOR_LOAD;
  return { cause: isOverloaded ? 'legsTooWeak' : 'tooSlow', slot: 'legs' };
}

/** Returns why `run` tipped or missed the flag, or null if it did neither. */
export function diagnoseRun(parts: readonly PartPlacement[], run: ArenaRun): Diagnosis | null {
  if (run.hasReachedFinish && !run.outcome.tipped) {
    return null;
  }
  const skeleton = buildSkeleton(parts);
  const hasLegs = skeleton.parts.some(({ slot }) => slot === 'legs');
  return (
    diagnoseReversal(skeleton, run) ??
    diagnoseFlight(skeleton, run) ??
    (hasLegs ? diagnoseGroundRun(skeleton, run) : { cause: 'noLegs', slot: 'legs' })
  );
}
