import type { Timestamp } from '@/domain/timestamps';

import { findProfileData } from '../profileData';
import type { RecordState } from '../recordStore';
import type { SyncState } from './syncStore';
import { listQueuedRecords } from './uploadQueue';

export type SyncStatus = 'idle' | 'pending' | 'syncing' | 'error';

export type SyncMeta = { profileId: string; lastSyncedAt: Timestamp | null; status: SyncStatus };

function getSyncStatus(sync: SyncState, hasQueuedChanges: boolean): SyncStatus {
  if (sync.isOnline && sync.isRunning) {
    return 'syncing';
  }
  if (sync.isOnline && sync.failure !== null) {
    return 'error';
  }
  return hasQueuedChanges ? 'pending' : 'idle';
}

/** The status is derived from the stored queue, so a crash cannot leave it at `syncing`. */
export function getSyncMeta(records: RecordState, sync: SyncState, profileId: string): SyncMeta {
  const data = findProfileData(records.profiles, profileId);
  const status = getSyncStatus(sync, data !== undefined && listQueuedRecords(data).length > 0);
  return { profileId, lastSyncedAt: records.device.cloud.lastSyncedAt, status };
}
