import { STEPS_PER_SECOND } from '@/physics';
import type { ControlInput } from '@/simulation/simulationState';

export type ControlId = 'left' | 'right' | 'lift';

/** A control acts while it is held, and at least until `minEndStepIndex`. */
export type Press = { controlId: ControlId; isHeld: boolean; minEndStepIndex: number };

/** A `hold` lasts until its release. A screen reader cannot hold, so its press is `timed`. */
export type PressType = 'hold' | 'timed';

/** The shortest tap still takes a step, or jumps once a running stride has landed. */
const MIN_STEP_COUNTS: Record<PressType, number> = { hold: 18, timed: 2 * STEPS_PER_SECOND };

const DIRECTIONS = { left: -1, right: 1 } as const;

export function addPress(
  presses: readonly Press[],
  controlId: ControlId,
  type: PressType,
  stepIndex: number,
): Press[] {
  return [
    ...presses.filter((press) => press.controlId !== controlId),
    { controlId, isHeld: type === 'hold', minEndStepIndex: stepIndex + MIN_STEP_COUNTS[type] },
  ];
}

export function releasePress(presses: readonly Press[], controlId: ControlId): Press[] {
  return presses.map((press) =>
    press.controlId === controlId ? { ...press, isHeld: false } : press,
  );
}

/** Of two directions, the one pressed last applies. */
export function readControlInput(presses: readonly Press[], stepIndex: number): ControlInput {
  const input: ControlInput = { direction: 0, isLifting: false };
  for (const { controlId, isHeld, minEndStepIndex } of presses) {
    if (!isHeld && stepIndex >= minEndStepIndex) {
      continue;
    }
    if (controlId === 'lift') {
      input.isLifting = true;
    } else {
      input.direction = DIRECTIONS[controlId];
    }
  }
  return input;
}
