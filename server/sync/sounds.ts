import { getReferencedSoundId, type CloudSound } from '@/domain/syncProtocol';

import type { Database } from '../database/schema';
import { ApiError } from '../errors';
import { allocateChangeTime, runWithAccountLock } from './accountLock';
import { findRobot } from './robots';

function querySound(database: Database, accountId: string, soundId: string) {
  return database
    .selectFrom('sounds')
    .where('account_id', '=', accountId)
    .where('id', '=', soundId);
}

/** A sound is immutable, so a second upload of its id changes nothing. */
export function putSound(database: Database, accountId: string, sound: CloudSound, bytes: Buffer) {
  return runWithAccountLock(database, accountId, async (transaction) => {
    const robot = await findRobot(transaction, accountId, sound.robotId);
    if (!robot || getReferencedSoundId(robot) !== sound.id) {
      throw new ApiError('unknownSound', `robot ${sound.robotId} has no sound ${sound.id}`);
    }
    if (await querySound(transaction, accountId, sound.id).select('id').executeTakeFirst()) {
      return;
    }
    await transaction
      .insertInto('sounds')
      .values({
        account_id: accountId,
        id: sound.id,
        robot_id: sound.robotId,
        duration_ms: sound.durationMs,
        filter: sound.filter,
        bytes,
        changed_at: await allocateChangeTime(transaction, accountId),
      })
      .execute();
  });
}

export async function readSoundBytes(database: Database, accountId: string, soundId: string) {
  const row = await querySound(database, accountId, soundId).select('bytes').executeTakeFirst();
  if (!row) {
    throw new ApiError('unknownSound', `sound ${soundId} is not stored`);
  }
  return row.bytes;
}

export function deleteAllSounds(database: Database, accountId: string) {
  return runWithAccountLock(database, accountId, async (transaction) => {
    await transaction.deleteFrom('sounds').where('account_id', '=', accountId).execute();
    await transaction
      .updateTable('accounts')
      .set('sounds_removed_at', await allocateChangeTime(transaction, accountId))
      .where('id', '=', accountId)
      .execute();
  });
}
