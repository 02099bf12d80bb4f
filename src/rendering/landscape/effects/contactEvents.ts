import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import type { Skeleton } from '@/domain/skeleton';
import { STEPS_PER_SECOND } from '@/physics';
import type { ContactSample, StepSample } from '@/simulation/stepSample';

import type { DustPuff } from './dust';

export type Impact = {
  stepIndex: number;
  contact: ContactSample;
  /** Downward speed of the whole robot just before the impact. */
  fallSpeedMps: number;
};

/** A shorter interruption of a contact is chatter. */
const MIN_SEPARATION_STEP_COUNT = 7;
/** Limits the events of a robot with many feet. */
const MIN_IMPACT_INTERVAL_STEPS = 5;
/** Limits the rate of footstep sounds. */
export const MIN_FOOTSTEP_INTERVAL_STEPS = 11;

const MIN_LANDING_SPEED_MPS = 0.8;
const FOOTSTEP_PUFF = { radiusCm: 7.5, driftCm: 20 };
const LANDING_PUFF = { radiusCm: 12, driftCm: 34 };

const MIN_ROLLING_SPEED_MPS = 0.25;
const ROLLING_PUFF_INTERVAL_STEPS = 10;

function isWheelContact(skeleton: Skeleton, { bodyIndex }: ContactSample): boolean {
  return getItem(skeleton.bodies, bodyIndex).definition.joint.type === 'wheel';
}

export function isFootstep(skeleton: Skeleton, { contact }: Impact): boolean {
  return contact.slot === 'legs' && !isWheelContact(skeleton, contact);
}

/** Returns a function that takes each step's sample in order and reports a new terrain contact. */
export function createImpactDetector(): (sample: StepSample, stepIndex: number) => Impact | null {
  const lastContactStepIndices = new Map<number, number>();
  let lastImpactStepIndex = 0;
  let fallSpeedMps = 0;

  return ({ contacts, centerOfMass }, stepIndex) => {
    let impact: Impact | null = null;
    for (const contact of contacts) {
      const separationStepCount = stepIndex - (lastContactStepIndices.get(contact.bodyIndex) ?? 0);
      if (
        separationStepCount >= MIN_SEPARATION_STEP_COUNT &&
        stepIndex - lastImpactStepIndex >= MIN_IMPACT_INTERVAL_STEPS
      ) {
        impact = { stepIndex, contact, fallSpeedMps };
        lastImpactStepIndex = stepIndex;
      }
      lastContactStepIndices.set(contact.bodyIndex, stepIndex);
    }
    fallSpeedMps = -centerOfMass.velocityY;
    return impact;
  };
}

export function listImpacts(samples: readonly StepSample[]): Impact[] {
  return samples.map(createImpactDetector()).filter((impact) => impact !== null);
}

function createPuff(
  stepIndex: number,
  { pointX, pointY }: ContactSample,
  { radiusCm, driftCm }: typeof FOOTSTEP_PUFF,
  direction: number,
): DustPuff {
  return {
    timeS: stepIndex / STEPS_PER_SECOND,
    x: pointX * CENTIMETERS_PER_METER,
    y: -pointY * CENTIMETERS_PER_METER,
    radiusCm,
    driftCm: driftCm * direction,
  };
}

/** A landing raises dust on both sides; a footstep or a rolling wheel raises it behind. */
export function listStepPuffs(
  skeleton: Skeleton,
  { contacts, centerOfMass }: StepSample,
  stepIndex: number,
  impact: Impact | null,
): DustPuff[] {
  const rearDirection = centerOfMass.velocityX < 0 ? 1 : -1;
  const puffs: DustPuff[] = [];
  if (impact && impact.fallSpeedMps >= MIN_LANDING_SPEED_MPS) {
    puffs.push(...[-1, 1].map((side) => createPuff(stepIndex, impact.contact, LANDING_PUFF, side)));
  } else if (impact) {
    puffs.push(createPuff(stepIndex, impact.contact, FOOTSTEP_PUFF, rearDirection));
  }
  const isRolling = Math.abs(centerOfMass.velocityX) >= MIN_ROLLING_SPEED_MPS;
  if (isRolling && stepIndex % ROLLING_PUFF_INTERVAL_STEPS === 0) {
    const [rearContact] = contacts
      .filter((contact) => isWheelContact(skeleton, contact))
      .sort((first, second) => rearDirection * (second.pointX - first.pointX));
    if (rearContact) {
      puffs.push(createPuff(stepIndex, rearContact, FOOTSTEP_PUFF, rearDirection));
    }
  }
  return puffs;
}

export function listDustPuffs(
  skeleton: Skeleton,
  samples: readonly StepSample[],
  impacts: readonly Impact[],
): DustPuff[] {
  const impactsByStep = new Map(impacts.map((impact) => [impact.stepIndex, impact]));
  return samples.flatMap((sample, stepIndex) =>
    listStepPuffs(skeleton, sample, stepIndex, impactsByStep.get(stepIndex) ?? null),
  );
}
