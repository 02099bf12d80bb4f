import type { SyncRun } from './syncRun';

/**
 * Makes the stored data refer to the run's account: resets the cursor, drops queued deletions and
 * queues every record. `accountId` is stored last, so that the next run repeats an interrupted one.
 */
export async function bindAccount(run: SyncRun): Promise<void> {
  if (run.getCloudState().accountId === run.accountId) {
    return;
  }
  run.updateCloudState({ cursor: null, deletedProfileIds: [], lastSyncedAt: null });
  const ownProfiles = run.syncMode === 'twoWay' ? run.getRecords().profiles : [];
  run.setRecords({
    profiles: ownProfiles.map((data) => ({ ...data, tombstones: [], cloudVersions: {} })),
  });
  await run.awaitWrites();
  run.updateCloudState({ accountId: run.accountId });
}
