import type { ActionContext } from '../actions/actionContext';
import type { SyncRun } from './syncRun';

/**
 * Resets the cursor, drops queued deletions and queues every record. A `downloadOnly` device drops
 * its records instead, because they belong to the account.
 */
export function resetSyncProgress(context: ActionContext): void {
  context.updateCloudState({ cursor: null, deletedProfileIds: [], lastSyncedAt: null });
  const ownProfiles = context.syncMode === 'twoWay' ? context.getRecords().profiles : [];
  context.setRecords({
    profiles: ownProfiles.map((data) => ({ ...data, tombstones: [], cloudVersions: {} })),
  });
}

/** Stores `accountId` last, so that the next run repeats an interrupted switch. */
export async function bindAccount(run: SyncRun): Promise<void> {
  if (run.getCloudState().accountId === run.accountId) {
    return;
  }
  resetSyncProgress(run);
  await run.awaitWrites();
  run.updateCloudState({ accountId: run.accountId });
}
