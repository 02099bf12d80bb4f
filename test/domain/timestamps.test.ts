import { getCurrentTimestamp, getNextUpdatedAt, getRemainingMs } from '@/domain/timestamps';

const PREVIOUS = '2026-03-14T09:00:00.000Z';

afterEach(() => jest.useRealTimers());

test('formats the current time in UTC with milliseconds', () => {
  jest.useFakeTimers({ now: new Date('2026-03-14T11:00:00+02:00') });

  expect(getCurrentTimestamp()).toBe('2026-03-14T09:00:00.000Z');
});

test.each([
  ['a later clock', '2026-03-14T09:05:00.000Z', '2026-03-14T09:05:00.000Z'],
  ['a clock within 1 s', '2026-03-14T09:00:00.400Z', '2026-03-14T09:00:01.000Z'],
  ['a clock that was set back', '2020-01-01T00:00:00.000Z', '2026-03-14T09:00:01.000Z'],
])('advances updatedAt by at least 1 s under %s', (_, now, expected) => {
  expect(getNextUpdatedAt(PREVIOUS, now)).toBe(expected);
});

test.each([
  ['at its start', '2026-03-14T09:00:00.000Z', 10_000],
  ['part of the way', '2026-03-14T09:00:07.500Z', 2500],
  ['at its deadline', '2026-03-14T09:00:10.000Z', 0],
  ['after its deadline', '2026-03-14T10:00:00.000Z', 0],
  ['before its start', '2026-03-14T08:59:00.000Z', 0],
])('computes the remaining time of a period %s', (_, now, expectedMs) => {
  expect(getRemainingMs('2026-03-14T09:00:10.000Z', 10_000, now)).toBe(expectedMs);
});

test('names an invalid timestamp in the error', () => {
  expect(() => getNextUpdatedAt('yesterday', PREVIOUS)).toThrow('timestamp "yesterday"');
});
