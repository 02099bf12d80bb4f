import { DateTime } from 'luxon';
import { z } from 'zod';

export const timestampSchema = z.iso.datetime();
/** An ISO 8601 instant in UTC, such as `2026-03-14T09:26:53.589Z`. */
export type Timestamp = z.infer<typeof timestampSchema>;

const MIN_EDIT_INCREMENT_MS = 1000;

function parseTimestamp(timestamp: Timestamp): DateTime<true> {
  const dateTime = DateTime.fromISO(timestamp, { zone: 'utc' });
  if (!dateTime.isValid) {
    throw new RangeError(`timestamp "${timestamp}" is not ISO 8601`);
  }
  return dateTime;
}

export function getCurrentTimestamp(): Timestamp {
  return DateTime.utc().toISO();
}

export function addMilliseconds(timestamp: Timestamp, durationMs: number): Timestamp {
  return parseTimestamp(timestamp).plus(durationMs).toISO();
}

/** Returns `first - second`, so it also serves as an ascending comparator. */
export function getDifferenceMs(first: Timestamp, second: Timestamp): number {
  return parseTimestamp(first).toMillis() - parseTimestamp(second).toMillis();
}

/** Returns `max(now, previous + 1 s)`, so an edit supersedes its predecessor under any clock. */
export function getNextUpdatedAt(previous: Timestamp, now: Timestamp): Timestamp {
  const earliest = addMilliseconds(previous, MIN_EDIT_INCREMENT_MS);
  return getDifferenceMs(now, earliest) > 0 ? now : earliest;
}

/**
 * Returns the time left of a period of `durationMs` that ends at `deadline`. A `now` before the
 * start of the period means that the clock was set back, which ends the period.
 */
export function getRemainingMs(deadline: Timestamp, durationMs: number, now: Timestamp): number {
  const remainingMs = getDifferenceMs(deadline, now);
  return remainingMs > 0 && remainingMs <= durationMs ? remainingMs : 0;
}
