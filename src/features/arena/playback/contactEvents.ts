import { getItem } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import type { Skeleton } from '@/domain/skeleton';
import { STEPS_PER_SECOND } from '@/physics';
import type { DustPuff } from '@/rendering/landscape/effects/dust';
import type { ContactSample, StepSample } from '@/simulation/stepSample';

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

const MIN_LANDING_SPEED_MPS = 0.8;
const FOOTSTEP_PUFF = { radiusCm: 7.5, driftCm: 20 };
const LANDING_PUFF = { radiusCm: 12, driftCm: 34 };

const MIN_ROLLING_SPEED_MPS = 0.25;
const ROLLING_PUFF_INTERVAL_STEPS = 10;

export function isWheelContact(skeleton: Skeleton, { bodyIndex }: ContactSample): boolean {
  return getItem(skeleton.bodies, bodyIndex).definition.joint.type === 'wheel';
}

/** Returns the moments at which a body meets the terrain. */
export function listImpacts(samples: readonly StepSample[]): Impact[] {
  const impacts: Impact[] = [];
  const lastContactStepIndices = new Map<number, number>();
  samples.forEach(({ contacts }, stepIndex) => {
    for (const contact of contacts) {
      const separationStepCount = stepIndex - (lastContactStepIndices.get(contact.bodyIndex) ?? 0);
      const intervalSteps = stepIndex - (impacts[impacts.length - 1]?.stepIndex ?? 0);
      if (
        separationStepCount >= MIN_SEPARATION_STEP_COUNT &&
        intervalSteps >= MIN_IMPACT_INTERVAL_STEPS
      ) {
        const fallSpeedMps = -getItem(samples, stepIndex - 1).centerOfMass.velocityY;
        impacts.push({ stepIndex, contact, fallSpeedMps });
      }
      lastContactStepIndices.set(contact.bodyIndex, stepIndex);
    }
  });
  return impacts;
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
export function listDustPuffs(
  skeleton: Skeleton,
  samples: readonly StepSample[],
  impacts: readonly Impact[],
): DustPuff[] {
  const getRearDirection = (stepIndex: number) =>
    getItem(samples, stepIndex).centerOfMass.velocityX < 0 ? 1 : -1;

  const impactPuffs = impacts.flatMap(({ stepIndex, contact, fallSpeedMps }) =>
    fallSpeedMps >= MIN_LANDING_SPEED_MPS
      ? [-1, 1].map((direction) => createPuff(stepIndex, contact, LANDING_PUFF, direction))
      : [createPuff(stepIndex, contact, FOOTSTEP_PUFF, getRearDirection(stepIndex))],
  );
  const rollingPuffs = samples.flatMap(({ contacts, centerOfMass }, stepIndex) => {
    if (
      stepIndex % ROLLING_PUFF_INTERVAL_STEPS !== 0 ||
      Math.abs(centerOfMass.velocityX) < MIN_ROLLING_SPEED_MPS
    ) {
      return [];
    }
    const direction = getRearDirection(stepIndex);
    const [rearContact] = contacts
      .filter((contact) => isWheelContact(skeleton, contact))
      .sort((first, second) => direction * (second.pointX - first.pointX));
    return rearContact ? [createPuff(stepIndex, rearContact, FOOTSTEP_PUFF, direction)] : [];
  });
  return [...impactPuffs, ...rollingPuffs];
}
