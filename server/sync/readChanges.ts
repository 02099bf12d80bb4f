import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { CloudChanges } from '@/domain/syncProtocol';

import type { Database, Tables } from '../database/schema';
import { createDeletedAccountError } from './accountLock';

/** One statement reads one snapshot, so `serverTime` covers exactly the records returned. */
export async function readChanges(
  database: Database,
  accountId: string,
  since: Date,
): Promise<CloudChanges> {
  const builder = expressionBuilder<
    Tables,
    'profiles' | 'robots' | 'sounds' | 'deleted_profiles'
  >();
  const isOwned = builder('account_id', '=', accountId);
  const isChanged = isOwned.and('changed_at', '>', since);

  const profiles = database.selectFrom('profiles').select('record').where(isChanged);
  const robots = database.selectFrom('robots').select('record').where(isChanged);
  const deletedProfiles = database.selectFrom('deleted_profiles').select('id').where(isChanged);
  const allSounds = database.selectFrom('sounds').select('id').where(isOwned);
  const sounds = database
    .selectFrom('sounds')
    .select(['id', 'robot_id as robotId', 'duration_ms as durationMs', 'filter'])
    .where(isChanged);

  const snapshot = await database
    .selectFrom('accounts')
    .select([
      'last_changed_at',
      'sounds_removed_at',
      jsonArrayFrom(profiles.orderBy('changed_at')).as('profiles'),
      jsonArrayFrom(robots.orderBy('changed_at')).as('robots'),
      jsonArrayFrom(sounds.orderBy('changed_at')).as('sounds'),
      jsonArrayFrom(deletedProfiles.orderBy('changed_at')).as('deleted_profiles'),
      jsonArrayFrom(allSounds.orderBy('changed_at')).as('all_sounds'),
    ])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(createDeletedAccountError);

  return {
    profiles: snapshot.profiles.map(({ record }) => record),
    robots: snapshot.robots.map(({ record }) => record),
    sounds: snapshot.sounds,
    deletedProfileIds: snapshot.deleted_profiles.map(({ id }) => id),
    soundIds: snapshot.all_sounds.map(({ id }) => id),
    soundsRemovedAt: snapshot.sounds_removed_at?.toISOString() ?? null,
    serverTime: snapshot.last_changed_at.toISOString(),
  };
}
