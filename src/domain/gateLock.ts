import type { GateState } from './records';
import { addMilliseconds, getRemainingMs, type Timestamp } from './timestamps';

export const MAX_GATE_FAILURES = 3;
export const GATE_LOCK_DURATION_MS = 30_000;

export const INITIAL_GATE_STATE: GateState = { failures: 0, lockedUntil: null };

/** Returns 0 when the gate is unlocked, and never more than `GATE_LOCK_DURATION_MS`. */
export function getLockRemainingMs(gate: GateState, now: Timestamp): number {
  if (gate.lockedUntil === null) {
    return 0;
  }
  return getRemainingMs(gate.lockedUntil, GATE_LOCK_DURATION_MS, now);
}

/** The failure that starts a lock resets `failures`. A failure during a lock has no effect. */
export function applyGateFailure(gate: GateState, now: Timestamp): GateState {
  if (getLockRemainingMs(gate, now) > 0) {
    return gate;
  }
  const failures = gate.failures + 1;
  if (failures < MAX_GATE_FAILURES) {
    return { failures, lockedUntil: null };
  }
  return { failures: 0, lockedUntil: addMilliseconds(now, GATE_LOCK_DURATION_MS) };
}
