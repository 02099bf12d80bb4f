import type { CloudSession } from '@/domain/signIn';

import type { Database } from '../database/schema';
import { subtractFromNow } from '../database/time';
import { ApiError } from '../errors';
import { generateToken, hashText } from './secrets';

const IDLE_LIFETIME = '180 days';
/** `last_used_at` is written at most this often, so most requests only read the session. */
const RENEWAL_INTERVAL = '1 hour';

/** Creates the account of `emailHash` if it has none. */
export async function createSession(
  transaction: Database,
  emailHash: string,
): Promise<CloudSession> {
  const account = await transaction
    .insertInto('accounts')
    .values({ email_hash: emailHash })
    // `doNothing` would return no row for an existing account.
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet({ email_hash: emailHash }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = generateToken();
  await transaction
    .insertInto('sessions')
    .values({ token_hash: hashText(token), account_id: account.id })
    .execute();
  return { token, accountId: account.id };
}

/** Returns the id of the account of `token`, and renews the session. */
export async function authenticateToken(database: Database, token: string): Promise<string> {
  const tokenHash = hashText(token);
  const session = await database
    .selectFrom('sessions')
    .select((builder) => [
      'account_id',
      builder('last_used_at', '<', subtractFromNow(RENEWAL_INTERVAL)).as('is_renewal_due'),
    ])
    .where('token_hash', '=', tokenHash)
    .where('last_used_at', '>', subtractFromNow(IDLE_LIFETIME))
    .executeTakeFirst();
  if (!session) {
    throw new ApiError('unauthorized', 'bearer token is missing, unknown or expired');
  }
  if (session.is_renewal_due) {
    await database
      .updateTable('sessions')
      .set('last_used_at', ({ fn }) => fn<Date>('now'))
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return session.account_id;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('token_hash', '=', hashText(token)).execute();
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('last_used_at', '<=', subtractFromNow(IDLE_LIFETIME))
    .execute();
}
