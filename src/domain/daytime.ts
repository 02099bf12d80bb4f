import type { DateTime } from 'luxon';

const DAY_START_HOUR = 7;
const DAY_END_HOUR = 19;

export function isDaytime(localTime: DateTime): boolean {
  return localTime.hour >= DAY_START_HOUR && localTime.hour < DAY_END_HOUR;
}

/** Returns the first instant after `localTime` at which `isDaytime` changes. */
export function getNextDaytimeChange(localTime: DateTime): DateTime {
  const hour = isDaytime(localTime) ? DAY_END_HOUR : DAY_START_HOUR;
  const days = localTime.hour >= DAY_END_HOUR ? 1 : 0;
  return localTime.plus({ days }).set({ hour }).startOf('hour');
}
