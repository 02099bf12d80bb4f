import { sql } from 'kysely';

import { sumBy } from '@/domain/arrays';
import {
  CODE_LIFETIME_MINUTES,
  MAX_ATTEMPTS_PER_CODE,
  MAX_CODES_PER_HOUR,
  MAX_WRONG_ATTEMPTS_PER_DAY,
  type CloudSession,
} from '@/domain/signIn';

import type { Database } from '../database/schema';
import { subtractFromNow } from '../database/time';
import { ApiError } from '../errors';
import { hashCode, hashText } from './secrets';
import { createSession } from './sessions';

const CODE_LIFETIME = `${CODE_LIFETIME_MINUTES} minutes`;
/** A wrong attempt in the last moment of a code's lifetime still counts for a whole day. */
const CODE_RETENTION = `24 hours ${CODE_LIFETIME}`;

/**
 * Serializes the transactions of one address across all processes, and returns its codes, newest
 * first. The lock is advisory because an address has no row before its first code.
 */
async function lockCodes(transaction: Database, emailHash: string) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`.execute(transaction);
  return transaction
    .selectFrom('sign_in_codes')
    .select(['id', 'code_hash', 'status', 'wrong_attempt_count'])
    .select((builder) => [
      builder('created_at', '>', subtractFromNow('1 hour')).as('is_from_last_hour'),
      builder('created_at', '<=', subtractFromNow(CODE_LIFETIME)).as('is_expired'),
    ])
    .where('email_hash', '=', emailHash)
    .where('created_at', '>', subtractFromNow(CODE_RETENTION))
    .orderBy('id', 'desc')
    .execute();
}

function reserveCode(database: Database, email: string, code: string) {
  return database.transaction().execute(async (transaction) => {
    const emailHash = hashText(email);
    const rows = await lockCodes(transaction, emailHash);
    if (rows.filter((row) => row.is_from_last_hour).length >= MAX_CODES_PER_HOUR) {
      throw new ApiError('tooManyCodes', `email has had ${MAX_CODES_PER_HOUR} codes in an hour`);
    }
    return transaction
      .insertInto('sign_in_codes')
      .values({ email_hash: emailHash, code_hash: hashCode(email, code), status: 'sending' })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/**
 * Makes `code` the only valid code of `email` once `sendCode` resolves. If that rejects, the
 * previous code stays valid and the hourly limit is not charged. No lock is held while it runs.
 */
export async function issueCode(
  database: Database,
  email: string,
  code: string,
  sendCode: () => Promise<void>,
): Promise<void> {
  const { id } = await reserveCode(database, email, code);
  try {
    await sendCode();
  } catch (error) {
    await database.deleteFrom('sign_in_codes').where('id', '=', id).execute();
    throw error;
  }
  await database.updateTable('sign_in_codes').set('status', 'sent').where('id', '=', id).execute();
}

async function lockUsableCode(transaction: Database, emailHash: string) {
  const rows = await lockCodes(transaction, emailHash);
  if (sumBy(rows, (row) => row.wrong_attempt_count) >= MAX_WRONG_ATTEMPTS_PER_DAY) {
    const message = `email has had ${MAX_WRONG_ATTEMPTS_PER_DAY} wrong attempts in a day`;
    throw new ApiError('signInLocked', message);
  }
  const latestRow = rows.find((row) => row.status !== 'sending');
  if (latestRow?.status !== 'sent' || latestRow.is_expired) {
    throw new ApiError('expiredCode', `email has no unused code from the last ${CODE_LIFETIME}`);
  }
  if (latestRow.wrong_attempt_count >= MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError('tooManyAttempts', `code has had ${MAX_ATTEMPTS_PER_CODE} wrong attempts`);
  }
  return latestRow;
}

export async function redeemCode(
  database: Database,
  email: string,
  code: string,
): Promise<CloudSession> {
  const session = await database.transaction().execute(async (transaction) => {
    const emailHash = hashText(email);
    const row = await lockUsableCode(transaction, emailHash);
    const rowUpdate = transaction.updateTable('sign_in_codes').where('id', '=', row.id);
    if (row.code_hash !== hashCode(email, code)) {
      await rowUpdate.set('wrong_attempt_count', row.wrong_attempt_count + 1).execute();
      // Throwing here would roll the count back.
      return null;
    }
    await rowUpdate.set('status', 'used').execute();
    return createSession(transaction, emailHash);
  });
  if (!session) {
    throw new ApiError('wrongCode', 'code differs from the last one sent to email');
  }
  return session;
}

export async function deleteExpiredCodes(database: Database): Promise<void> {
  await database
    .deleteFrom('sign_in_codes')
    .where('created_at', '<=', subtractFromNow(CODE_RETENTION))
    .execute();
}
