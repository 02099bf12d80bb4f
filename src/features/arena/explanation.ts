import { getItem } from '@/domain/arrays';
import type { PartDef } from '@/domain/partDef';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { buildSkeleton, findPlacedPart } from '@/domain/skeleton';
import type { PartPlacement, PlacementSlot } from '@/domain/slots';
import type { Diagnosis, FailureCause } from '@/simulation/diagnosis/diagnoseRun';

/** `noLift` replaces `tooHeavyToLift` for a robot that could not fly at any weight. */
export type ExplanationId = FailureCause | 'noLift';

/** How a diagnosis is shown. `id` selects the sentence and the glyph. */
export type Explanation = {
  id: ExplanationId;
  diagnosis: Diagnosis;
  /** The responsible part, or an example of what the robot lacks while `isMissing`. */
  part: PartDef;
  isFlipped: boolean;
  isMissing: boolean;
};

function getPicturedPart(parts: readonly PartPlacement[], slot: PlacementSlot) {
  const matchingParts = buildSkeleton(parts).parts.filter((part) => part.slot === slot);
  const { definition, isFlipped } = getItem(matchingParts, 0);
  return { part: definition, isFlipped };
}

export function explainDiagnosis(
  parts: readonly PartPlacement[],
  diagnosis: Diagnosis,
): Explanation {
  const { cause, slot } = diagnosis;
  const hasLift = buildSkeleton(parts).parts.some(({ definition }) => definition.thrust > 0);
  if (cause === 'tooHeavyToLift' && !hasLift) {
    const liftingPart = getPicturedPart(SAMPLE_BUILDS.wheeled, 'back');
    return { ...liftingPart, id: 'noLift', diagnosis, isMissing: true };
  }
  const isMissing = cause === 'noLegs';
  const picturedPart = getPicturedPart(isMissing ? SAMPLE_BUILDS.walker : parts, slot);
  return { ...picturedPart, id: cause, diagnosis, isMissing };
}

/** Classifies what `change` does to the socket that it names. */
export function getChangeType(
  parts: readonly PartPlacement[],
  change: PartPlacement,
): 'add' | 'flip' | 'swap' {
  const oldPart = findPlacedPart(parts, change.slot);
  if (oldPart === undefined) {
    return 'add';
  }
  return oldPart.definition.id === change.partId ? 'flip' : 'swap';
}
