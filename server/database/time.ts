import { sql } from 'kysely';

/** `interval` is a PostgreSQL interval such as "10 minutes". All processes share this clock. */
export function subtractFromNow(interval: string) {
  return sql<Date>`(now() - ${interval}::interval)`;
}
