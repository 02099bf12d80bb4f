import { listPartsForSlot, PART_CATALOG } from '@/domain/partCatalog';
import type { PartDef } from '@/domain/partDef';
import { placePart } from '@/domain/placementEdits';
import { isSamePlacement } from '@/domain/robotRules';
import { buildSkeleton, findPlacedPart } from '@/domain/skeleton';
import { MATCHING_SLOTS, type PartPlacement, type PlacementSlot } from '@/domain/slots';
import { computeThrustToWeight } from '@/domain/thrustToWeight';

import type { Diagnosis, FailureCause } from './diagnoseRun';
import {
  rateBalance,
  rateClimbing,
  rateForwardForce,
  rateGapSensing,
  rateJumping,
  rateLegSpeed,
  rateSpeedGain,
  rateStanceWidth,
  rateStepSensing,
  rateTorqueGain,
  type PartRating,
} from './partRatings';

const MAX_CANDIDATE_COUNT = 12;
const LIGHTER_PART_COUNT = 2;

type Parts = readonly PartPlacement[];

/** Proposes single-part changes, most promising first. `slot` holds the responsible part. */
type Strategy = (parts: Parts, slot: PlacementSlot) => PartPlacement[];

function rankParts(candidates: readonly PartDef[], ratePart: PartRating): PartDef[] {
  return candidates
    .map((part) => ({ part, rating: ratePart(part) }))
    .filter(({ rating }) => rating > 0)
    .sort((a, b) => b.rating - a.rating)
    .map(({ part }) => part);
}

function isSlotEmpty(parts: Parts, slot: PlacementSlot): boolean {
  return findPlacedPart(parts, slot) === undefined;
}

/** Uses an empty socket if there is one. */
function createChange(parts: Parts, part: PartDef): PartPlacement {
  const slots = MATCHING_SLOTS[part.slot];
  const slot = slots.find((candidate) => isSlotEmpty(parts, candidate)) ?? slots[0];
  return { partId: part.id, slot, flipped: false };
}

function createLegsStrategy(rateLegs: PartRating, count: number): Strategy {
  return (parts) =>
    rankParts(listPartsForSlot('legs'), rateLegs)
      .slice(0, count)
      .map((legs) => createChange(parts, legs));
}

/** Prefers adding a part to replacing one. */
function createAccessoryStrategy(ratePart: PartRating, count: number): Strategy {
  return (parts) => {
    const accessories = PART_CATALOG.filter(({ slot }) => slot !== 'legs');
    const changes = rankParts(accessories, ratePart).map((part) => createChange(parts, part));
    return [
      ...changes.filter(({ slot }) => isSlotEmpty(parts, slot)),
      ...changes.filter(({ slot }) => !isSlotEmpty(parts, slot)),
    ].slice(0, count);
  };
}

const proposeLighterPart: Strategy = (parts, slot) => {
  const candidates = PART_CATALOG.filter((part) => MATCHING_SLOTS[part.slot].includes(slot));
  return rankParts(candidates, (part) => 1 / part.mass)
    .slice(0, LIGHTER_PART_COUNT)
    .map((part) => ({ partId: part.id, slot, flipped: false }));
};

const proposeUnflipping: Strategy = (parts, slot) =>
  parts.filter((part) => part.slot === slot).map((part) => ({ ...part, flipped: false }));

const proposeFlight: Strategy = (parts) =>
  rankParts(PART_CATALOG, (part) => rateForwardForce(part) + 1 / part.mass)
    .map((part) => createChange(parts, part))
    .filter((change) => {
      const changedParts = buildSkeleton(placePart(parts, change)).parts;
      return computeThrustToWeight(changedParts.map((part) => part.definition)).canFly;
    });

const proposeClimbingLegs = createLegsStrategy(rateClimbing, 5);
const proposeFastLegs = createLegsStrategy(rateLegSpeed, 4);

const BALANCE_STRATEGIES = [
  proposeLighterPart,
  createAccessoryStrategy(rateBalance, 2),
  createLegsStrategy(rateStanceWidth, 1),
  proposeClimbingLegs,
];

/** Changes that address the cause directly come before those that replace the legs. */
const STRATEGIES: Record<FailureCause, readonly Strategy[]> = {
  topHeavy: BALANCE_STRATEGIES,
  lopsided: BALANCE_STRATEGIES,
  legsTooWeak: [createAccessoryStrategy(rateTorqueGain, 2), proposeClimbingLegs, proposeFastLegs],
  feetSlipping: [proposeClimbingLegs, proposeFastLegs],
  stoppedByStep: [
    createAccessoryStrategy(rateStepSensing, 1),
    proposeClimbingLegs,
    createLegsStrategy(rateJumping, 3),
  ],
  fellInGap: [
    createAccessoryStrategy(rateGapSensing, 2),
    createLegsStrategy(rateJumping, 3),
    createAccessoryStrategy(rateForwardForce, 3),
    createLegsStrategy(rateLegSpeed, 2),
  ],
  tooHeavyToLift: [],
  noLegs: [proposeClimbingLegs, createLegsStrategy(rateJumping, 3)],
  goingBackwards: [proposeUnflipping, proposeClimbingLegs],
  tooSlow: [
    createAccessoryStrategy(rateSpeedGain, 2),
    createAccessoryStrategy(rateForwardForce, 3),
    proposeFastLegs,
    proposeClimbingLegs,
  ],
};

export function listCandidateChanges(parts: Parts, { cause, slot }: Diagnosis): PartPlacement[] {
  // Flying avoids every obstacle, so it is the fallback for any cause.
  return [...STRATEGIES[cause], proposeFlight, proposeFastLegs]
    .flatMap((proposeChanges) => proposeChanges(parts, slot))
    .filter((change, index, changes) =>
      [...parts, ...changes.slice(0, index)].every((other) => !isSamePlacement(change, other)),
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}
