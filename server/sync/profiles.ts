import type { Profile } from '@/domain/records';
import { isNewerVersion, MAX_PROFILES_PER_ACCOUNT } from '@/domain/syncProtocol';

import type { Database } from '../database/schema';
import { ApiError } from '../errors';
import { allocateChangeTime, runWithAccountLock } from './accountLock';

async function isProfileDeleted(transaction: Database, accountId: string, profileId: string) {
  const row = await transaction
    .selectFrom('deleted_profiles')
    .select('id')
    .where('account_id', '=', accountId)
    .where('id', '=', profileId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns undefined for a profile that was never stored, and throws for a deleted one. */
export async function findProfile(
  transaction: Database,
  accountId: string,
  profileId: string,
): Promise<Profile | undefined> {
  const row = await transaction
    .selectFrom('profiles')
    .select('record')
    .where('account_id', '=', accountId)
    .where('id', '=', profileId)
    .executeTakeFirst();
  if (!row && (await isProfileDeleted(transaction, accountId, profileId))) {
    throw new ApiError('profileDeleted', `profile ${profileId} was deleted`);
  }
  return row?.record;
}

async function assertProfileCapacity(transaction: Database, accountId: string) {
  const { profileCount } = await transaction
    .selectFrom('profiles')
    .select(({ fn }) => fn.countAll().as('profileCount'))
    .where('account_id', '=', accountId)
    .executeTakeFirstOrThrow();
  if (Number(profileCount) >= MAX_PROFILES_PER_ACCOUNT) {
    throw new ApiError('tooManyProfiles', `account already has ${profileCount} profiles`);
  }
}

/** Returns the version that is stored afterwards. */
export function putProfile(database: Database, accountId: string, profile: Profile) {
  return runWithAccountLock(database, accountId, async (transaction) => {
    const storedProfile = await findProfile(transaction, accountId, profile.id);
    if (!storedProfile) {
      await assertProfileCapacity(transaction, accountId);
    } else if (!isNewerVersion(profile, storedProfile)) {
      return storedProfile;
    }
    const changedAt = await allocateChangeTime(transaction, accountId);
    const version = { record: profile, changed_at: changedAt };
    await transaction
      .insertInto('profiles')
      .values({ account_id: accountId, id: profile.id, ...version })
      .onConflict((conflict) => conflict.columns(['account_id', 'id']).doUpdateSet(version))
      .execute();
    return profile;
  });
}

/** Records the deletion of an unknown id too, because its upload may still be on the way. */
export function deleteProfile(database: Database, accountId: string, profileId: string) {
  return runWithAccountLock(database, accountId, async (transaction) => {
    if (await isProfileDeleted(transaction, accountId, profileId)) {
      return;
    }
    const changedAt = await allocateChangeTime(transaction, accountId);
    await transaction
      .insertInto('deleted_profiles')
      .values({ account_id: accountId, id: profileId, changed_at: changedAt })
      .execute();
    // The foreign keys cascade to the robots and their sounds.
    await transaction
      .deleteFrom('profiles')
      .where('account_id', '=', accountId)
      .where('id', '=', profileId)
      .execute();
  });
}
