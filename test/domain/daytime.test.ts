import { DateTime } from 'luxon';

import { getNextDaytimeChange, isDaytime } from '@/domain/daytime';

function parseLocalTime(text: string): DateTime {
  return DateTime.fromISO(text, { zone: 'Europe/Madrid' });
}

test.each([
  ['06:59:59', false],
  ['07:00:00', true],
  ['18:59:59', true],
  ['19:00:00', false],
])('at %s isDaytime is %s', (time, expected) => {
  expect(isDaytime(parseLocalTime(`2026-06-01T${time}`))).toBe(expected);
});

test.each([
  ['2026-06-01T03:15', '2026-06-01T07:00'],
  ['2026-06-01T07:00', '2026-06-01T19:00'],
  ['2026-06-01T19:00', '2026-06-02T07:00'],
])('after %s the next change is at %s', (time, expected) => {
  expect(getNextDaytimeChange(parseLocalTime(time)).toISO()).toBe(parseLocalTime(expected).toISO());
});

test('ends the night at 07:00 local time when the clocks go forward', () => {
  const nextChange = getNextDaytimeChange(parseLocalTime('2026-03-28T19:00'));

  expect(nextChange.toISO()).toBe('2026-03-29T07:00:00.000+02:00');
});
