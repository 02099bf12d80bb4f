import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { CloudChanges } from '@/domain/syncProtocol';

import type { Database } from '../database/schema';
import { createDeletedAccountError } from './accountLock';

/** One statement reads one snapshot, so `serverTime` covers exactly the records returned. */
export async function readChanges(
  database: Database,
  accountId: string,
  since: Date,
): Promise<CloudChanges> {
  const profiles = database
    .selectFrom('profiles')
    .select('record')
    .where('account_id', '=', accountId)
    .where('changed_at', '>', since)
    .orderBy('changed_at');
  const robots = database
    .selectFrom('robots')
    .select('record')
    .where('account_id', '=', accountId)
    .where('changed_at', '>', since)
    .orderBy('changed_at');
  const deletedProfiles = database
    .selectFrom('deleted_profiles')
    .select('id')
    .where('account_id', '=', accountId)
    .where('changed_at', '>', since)
    .orderBy('changed_at');
  const allSounds = database
    .selectFrom('sounds')
    .select('id')
    .where('account_id', '=', accountId)
    .orderBy('changed_at');
  const sounds = allSounds
    .select(['robot_id as robotId', 'duration_ms as durationMs', 'filter'])
    .where('changed_at', '>', since);

  const snapshot = await database
    .selectFrom('accounts')
    .select([
      'last_changed_at',
      'sounds_removed_at',
      jsonArrayFrom(profiles).as('profiles'),
      jsonArrayFrom(robots).as('robots'),
      jsonArrayFrom(sounds).as('sounds'),
      jsonArrayFrom(deletedProfiles).as('deleted_profiles'),
      jsonArrayFrom(allSounds).as('all_sounds'),
    ])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(createDeletedAccountError);

  return {
    profiles: snapshot.profiles.map((row) => row.record),
    robots: snapshot.robots.map((row) => row.record),
    sounds: snapshot.sounds,
    deletedProfileIds: snapshot.deleted_profiles.map((row) => row.id),
    soundIds: snapshot.all_sounds.map((row) => row.id),
    soundsRemovedAt: snapshot.sounds_removed_at?.toISOString() ?? null,
    serverTime: snapshot.last_changed_at.toISOString(),
  };
}
