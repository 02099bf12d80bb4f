import { applyGateFailure, getLockRemainingMs } from '@/domain/gateLock';
import { addMilliseconds } from '@/domain/timestamps';

import { TEST_TIMESTAMP as NOW } from '../support/recordFactories';

const LOCKED_GATE = { failures: 0, lockedUntil: addMilliseconds(NOW, 30_000) };

test('counts a second failure without locking', () => {
  const gate = applyGateFailure({ failures: 1, lockedUntil: null }, NOW);

  expect(gate).toEqual({ failures: 2, lockedUntil: null });
});

test('locks for 30 s on the third failure', () => {
  const gate = applyGateFailure({ failures: 2, lockedUntil: null }, NOW);

  expect(getLockRemainingMs(gate, NOW)).toBe(30_000);
});

test('ignores a failure during the lock', () => {
  const gate = applyGateFailure(LOCKED_GATE, addMilliseconds(NOW, 29_999));

  expect(gate).toEqual(LOCKED_GATE);
});

test('counts failures from zero after the lock', () => {
  const gate = applyGateFailure(LOCKED_GATE, addMilliseconds(NOW, 30_000));

  expect(gate).toEqual({ failures: 1, lockedUntil: null });
});

test('does not lengthen the lock when the clock is set back', () => {
  const oneMinuteEarlier = addMilliseconds(NOW, -60_000);

  expect(getLockRemainingMs(LOCKED_GATE, oneMinuteEarlier)).toBe(0);
});
