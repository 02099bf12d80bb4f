import { sql } from 'kysely';

import type { Database } from '../database/schema';
import { ApiError } from '../errors';

/** For an account that was deleted after the request was authenticated. */
export function createDeletedAccountError(): ApiError {
  return new ApiError('unauthorized', 'the account of the bearer token was deleted');
}

/**
 * Runs `writeRecords` in a transaction that holds the lock on the account's row. The writes of an
 * account therefore commit in the order of their change times, and no cursor can skip one.
 */
export function runWithAccountLock<Result>(
  database: Database,
  accountId: string,
  writeRecords: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', accountId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createDeletedAccountError);
    return writeRecords(transaction);
  });
}

/** Returns a time at least 1 ms after the account's last change, even if the clock went back. */
export async function allocateChangeTime(transaction: Database, accountId: string): Promise<Date> {
  const account = await transaction
    .updateTable('accounts')
    .set('last_changed_at', sql<Date>`greatest(now(), last_changed_at + interval '1 millisecond')`)
    .where('id', '=', accountId)
    .returning('last_changed_at')
    .executeTakeFirstOrThrow();
  return account.last_changed_at;
}
