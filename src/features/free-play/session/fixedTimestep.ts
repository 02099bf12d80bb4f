import { STEPS_PER_SECOND } from '@/physics';

/** Below 15 frames a second, play slows down instead of falling ever further behind. */
export const MAX_STEPS_PER_FRAME = 4;

/** Adds `elapsedMs` to `remainder`, the fraction of a step that the previous frame left over. */
export function accumulateSteps(remainder: number, elapsedMs: number) {
  const elapsedSteps = (Math.max(0, elapsedMs) * STEPS_PER_SECOND) / 1000;
  const dueSteps = remainder + Math.min(elapsedSteps, MAX_STEPS_PER_FRAME);
  return { stepCount: Math.floor(dueSteps), remainder: dueSteps % 1 };
}
