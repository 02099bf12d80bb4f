import { getItem, sumBy } from '@/domain/arrays';
import { buildSkeleton, type Skeleton } from '@/domain/skeleton';
import type { PartPlacement, PlacementSlot } from '@/domain/slots';
import { STEPS_PER_SECOND } from '@/physics';

import { ARENAS } from '../environment/arenas';
import type { TerrainProfile } from '../environment/terrainProfile';
import type { ArenaRun } from '../runArenaTest';
import type { StepSample } from '../stepSample';
import { computeMassOffsetX, findLargestContributor, listCarriedMasses } from './massDistribution';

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

/** The end of a run that shows how the robot was getting on. */
const FINAL_PHASE_STEP_COUNT = 3 * STEPS_PER_SECOND;
const MIN_BACKWARD_DISTANCE_M = 0.3;
const MAX_STALLED_SPEED_MPS = 0.15;
/** How far feet and wheels extend from the torso's center. */
const FOOT_REACH_M = 0.55;
const MIN_LOPSIDED_OFFSET_M = 0.06;
const MIN_TOP_HEAVY_MASS_KG = 4;
const MIN_TOP_HEAVY_TORSO_MASS_KG = 7;
const MIN_SLIP_SPEED_MPS = 0.1;
const MIN_OVERLOADED_MOTOR_LOAD = 0.7;

export function hasRunFailed({ outcome, hasReachedFinish }: ArenaRun): boolean {
  return outcome.tipped || !hasReachedFinish;
}

function isNearGap(terrain: TerrainProfile, x: number): boolean {
  const reachM = FOOT_REACH_M / 2;
  return terrain.some(
    ({ isGap, startX, endX }) => isGap && x > startX - reachM && x < endX + reachM,
  );
}

function isNearStep(terrain: TerrainProfile, x: number): boolean {
  return terrain.slice(1).some((segment, index) => {
    const previous = getItem(terrain, index);
    const isStep = !previous.isGap && segment.startY > previous.endY;
    return isStep && Math.abs(x - segment.startX) < FOOT_REACH_M;
  });
}

/** Returns the mean speed of the feet over the ground, weighted by the load on them. */
function measureSlipSpeed(samples: readonly StepSample[]): number {
  const contacts = samples
    .flatMap((sample) => sample.contacts)
    .filter(({ slot }) => slot === 'legs');
  const loadN = sumBy(contacts, ({ forceY }) => Math.abs(forceY));
  const weightedSlip = sumBy(contacts, ({ forceY, slipSpeedMps }) =>
    Math.abs(forceY * slipSpeedMps),
  );
  return loadN === 0 ? 0 : weightedSlip / loadN;
}

function diagnoseFlight(skeleton: Skeleton, run: ArenaRun): Diagnosis | undefined {
  const { parts } = skeleton;
  if (run.outcome.flew) {
    const rankedParts = [...parts].sort((a, b) => b.definition.thrust - a.definition.thrust);
    return { cause: 'tooSlow', slot: getItem(rankedParts, 0).slot };
  }
  if (ARENAS[run.arenaId].isFlightRequired || run.legsGait === 'fly') {
    const rankedParts = [...parts].sort((a, b) => b.definition.mass - a.definition.mass);
    const heaviestPart = rankedParts.find((part) => part.definition.thrust === 0);
    return { cause: 'tooHeavyToLift', slot: heaviestPart?.slot ?? 'torso' };
  }
  return undefined;
}

function diagnoseReversal({ parts }: Skeleton, { samples }: ArenaRun): Diagnosis | undefined {
  const lastBalancedX = samples.filter((sample) => !sample.hasLostBalance).pop()?.torsoX ?? 0;
  const reversedPart = parts.find(
    ({ isFlipped, slot, definition }) =>
      isFlipped &&
      (slot === 'legs' || definition.mechanisms.some(({ type }) => type === 'forwardThrust')),
  );
  return reversedPart && lastBalancedX < -MIN_BACKWARD_DISTANCE_M
    ? { cause: 'goingBackwards', slot: reversedPart.slot }
    : undefined;
}

function diagnoseFall(skeleton: Skeleton): Diagnosis {
  const masses = listCarriedMasses(skeleton);
  const offsetX = computeMassOffsetX(masses);
  if (Math.abs(offsetX) >= MIN_LOPSIDED_OFFSET_M) {
    const { slot } = findLargestContributor(masses, ({ mass, x }) => mass * x * offsetX);
    return { cause: 'lopsided', slot };
  }
  // A part's share of the inertia about the feet, m y², weights height above mass.
  const { slot, mass } = findLargestContributor(masses, (part) => part.mass * part.y * part.y);
  const minMassKg = slot === 'torso' ? MIN_TOP_HEAVY_TORSO_MASS_KG : MIN_TOP_HEAVY_MASS_KG;
  return mass >= minMassKg ? { cause: 'topHeavy', slot } : { cause: 'legsTooWeak', slot: 'legs' };
}

function diagnoseGroundRun(skeleton: Skeleton, { arenaId, samples, outcome }: ArenaRun): Diagnosis {
  const { terrain } = ARENAS[arenaId].environment;
  const finalPhase = samples.slice(-FINAL_PHASE_STEP_COUNT);
  const lastSample = getItem(samples, samples.length - 1);
  const finalDistanceM = lastSample.torsoX - getItem(finalPhase, 0).torsoX;
  const finalSpeedMps = (finalDistanceM * STEPS_PER_SECOND) / FINAL_PHASE_STEP_COUNT;
  const hasFallen = outcome.tipped || lastSample.hasLostBalance;
  const hasStopped = hasFallen || finalSpeedMps < MAX_STALLED_SPEED_MPS;
  // The torso of a falling robot travels on, so its feet tell where the robot stopped.
  const fallIndex = samples.findIndex((sample) => sample.hasLostBalance);
  const footContacts = samples
    .slice(0, hasFallen ? fallIndex : samples.length)
    .flatMap((sample) => sample.contacts)
    .filter(({ slot }) => slot === 'legs');
  const stopX = footContacts.pop()?.pointX ?? 0;

  if (hasStopped && isNearGap(terrain, stopX)) {
    return { cause: 'fellInGap', slot: 'legs' };
  }
  const fallDiagnosis = hasFallen ? diagnoseFall(skeleton) : undefined;
  if (hasStopped && isNearStep(terrain, stopX) && (fallDiagnosis?.slot ?? 'legs') === 'legs') {
    return { cause: 'stoppedByStep', slot: 'legs' };
  }
  if (fallDiagnosis) {
    return fallDiagnosis;
  }
  if (measureSlipSpeed(finalPhase) > Math.max(MIN_SLIP_SPEED_MPS, finalSpeedMps)) {
    return { cause: 'feetSlipping', slot: 'legs' };
  }
  const motorLoad = sumBy(finalPhase, (sample) => sample.legMotorLoad) / finalPhase.length;
  const isOverloaded = hasStopped || motorLoad >= MIN_OVERLOADED_MOTOR_LOAD;
  return { cause: isOverloaded ? 'legsTooWeak' : 'tooSlow', slot: 'legs' };
}

/** Returns why `run` tipped or missed the flag, or null if it did neither. */
export function diagnoseRun(parts: readonly PartPlacement[], run: ArenaRun): Diagnosis | null {
  if (!hasRunFailed(run)) {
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
