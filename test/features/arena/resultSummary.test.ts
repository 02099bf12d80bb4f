import { getHeadlineId } from '@/features/arena/resultSummary';

import { createTestResult } from '../../support/recordFactories';

test.each([
  { badges: {}, hasReachedFinish: false, expectedId: 'noBadge' },
  { badges: { walked: true, ran: true }, hasReachedFinish: false, expectedId: 'ran' },
  { badges: { walked: true, tipped: true }, hasReachedFinish: false, expectedId: 'tipped' },
  { badges: { ran: true }, hasReachedFinish: true, expectedId: 'finish' },
])('selects the headline $expectedId for $badges', ({ badges, hasReachedFinish, expectedId }) => {
  expect(getHeadlineId(createTestResult(badges), hasReachedFinish)).toBe(expectedId);
});
