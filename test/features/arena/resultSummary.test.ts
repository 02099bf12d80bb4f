import { getHeadlineId, truncateDistanceM } from '@/features/arena/resultSummary';

import { createTestResult } from '../../support/recordFactories';

test.each([
  [0, 0],
  [0.96, 0.9],
  [1 - Number.EPSILON / 2, 0.9],
  [1, 1],
  [3.99, 3.9],
  [4 - 2 * Number.EPSILON, 3.9],
  [4, 4],
])('displays %d m as %d m', (distanceM, expectedDistanceM) => {
  expect(truncateDistanceM(distanceM)).toBe(expectedDistanceM);
});

test.each([
  { badges: {}, hasReachedFinish: false, expectedId: 'noBadge' },
  { badges: { walked: true, ran: true }, hasReachedFinish: false, expectedId: 'ran' },
  { badges: { walked: true, tipped: true }, hasReachedFinish: false, expectedId: 'tipped' },
  { badges: { ran: true }, hasReachedFinish: true, expectedId: 'finish' },
])('selects the headline $expectedId for $badges', ({ badges, hasReachedFinish, expectedId }) => {
  expect(getHeadlineId(createTestResult(badges), hasReachedFinish)).toBe(expectedId);
});
