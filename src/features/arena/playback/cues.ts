import { BADGE_IDS, type BadgeId } from '@/domain/badges';
import type { Skeleton } from '@/domain/skeleton';
import { STEPS_PER_SECOND } from '@/physics';
import {
  isFootstep,
  MIN_FOOTSTEP_INTERVAL_STEPS,
  type Impact,
} from '@/rendering/landscape/effects/contactEvents';
import type { EffectId } from '@/services/audio/effects';
import type { ArenaRun } from '@/simulation/runArenaTest';

/** An event that playback sends to the JavaScript thread when it passes `stepIndex`. */
export type Cue = { stepIndex: number } & (
  | { type: 'sound'; effectId: EffectId }
  | { type: 'thrust'; isActive: boolean }
  | { type: 'tumble' }
  | { type: 'badge'; badgeId: BadgeId }
  | { type: 'finish' }
  | { type: 'end'; outcome: ArenaRun['outcome'] }
);

const MIN_TUMBLE_INTERVAL_STEPS = 2 * STEPS_PER_SECOND;
/** A shorter airborne phase is part of a running stride. */
const MIN_HOP_STEP_COUNT = 13;

/** Returns each index at which `flags` changes to `value`, taking false before the first. */
function listTransitions(flags: readonly boolean[], value: boolean): number[] {
  return flags.flatMap((flag, index) =>
    flag === value && (flags[index - 1] ?? false) !== value ? [index] : [],
  );
}

function limitRate(stepIndices: readonly number[], minIntervalSteps: number): number[] {
  const acceptedIndices: number[] = [];
  for (const stepIndex of stepIndices) {
    if (stepIndex - (acceptedIndices.at(-1) ?? -Infinity) >= minIntervalSteps) {
      acceptedIndices.push(stepIndex);
    }
  }
  return acceptedIndices;
}

function listFootstepCues(
  skeleton: Skeleton,
  { samples }: ArenaRun,
  impacts: readonly Impact[],
): Cue[] {
  const stepIndices = impacts
    .filter((impact) => isFootstep(skeleton, impact))
    .map(({ stepIndex }) => stepIndex)
    .filter((stepIndex) => !samples[stepIndex]?.isTippedOver);
  return limitRate(stepIndices, MIN_FOOTSTEP_INTERVAL_STEPS).map((stepIndex, index) => ({
    type: 'sound',
    effectId: index % 2 === 0 ? 'stepLeft' : 'stepRight',
    stepIndex,
  }));
}

function listHopCues({ samples, outcome }: ArenaRun): Cue[] {
  const airborneFlags = samples.map((sample) => sample.isAirborne && !outcome.flew);
  return listTransitions(airborneFlags, true)
    .filter(
      (stepIndex) => airborneFlags.indexOf(false, stepIndex) - stepIndex >= MIN_HOP_STEP_COUNT,
    )
    .map((stepIndex) => ({ type: 'sound', effectId: 'hop', stepIndex }));
}

function listTumbleCues({ samples }: ArenaRun): Cue[] {
  const stepIndices = listTransitions(
    samples.map((sample) => sample.isTippedOver),
    true,
  );
  return limitRate(stepIndices, MIN_TUMBLE_INTERVAL_STEPS).map((stepIndex) => ({
    type: 'tumble',
    stepIndex,
  }));
}

function listThrustCues(thrustLevels: readonly number[]): Cue[] {
  const activeFlags = thrustLevels.map((level) => level > 0);
  return [true, false].flatMap((isActive) =>
    listTransitions(activeFlags, isActive).map((stepIndex): Cue => ({
      type: 'thrust',
      isActive,
      stepIndex,
    })),
  );
}

function listOutcomeCues({ badgeStepIndices, finishStepIndex, frames, outcome }: ArenaRun): Cue[] {
  const cues = BADGE_IDS.flatMap((badgeId): Cue[] => {
    const stepIndex = badgeStepIndices[badgeId];
    return stepIndex === null ? [] : [{ type: 'badge', badgeId, stepIndex }];
  });
  if (finishStepIndex !== null) {
    cues.push({ type: 'finish', stepIndex: finishStepIndex });
  }
  return [...cues, { type: 'end', outcome, stepIndex: frames.length }];
}

/** Returns the cues in order of time. The last is always the `end` cue. */
export function listCues(
  skeleton: Skeleton,
  run: ArenaRun,
  impacts: readonly Impact[],
  thrustLevels: readonly number[],
): Cue[] {
  return [
    ...listFootstepCues(skeleton, run, impacts),
    ...listHopCues(run),
    ...listTumbleCues(run),
    ...listThrustCues(thrustLevels),
    ...listOutcomeCues(run),
  ].sort((first, second) => first.stepIndex - second.stepIndex);
}

export function countElapsedCues(cues: readonly Cue[], runTimeS: number): number {
  'worklet';
  let count = 0;
  while ((cues[count]?.stepIndex ?? Infinity) <= runTimeS * STEPS_PER_SECOND) {
    count += 1;
  }
  return count;
}
