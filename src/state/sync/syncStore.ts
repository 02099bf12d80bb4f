import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CloudFailureReason } from '@/services/api/CloudApi';
import type { Credentials } from '@/services/token/TokenStore';

/** A `downloadOnly` device mirrors the account: it uploads nothing and owns no record. */
export type SyncMode = 'twoWay' | 'downloadOnly';

/** `storage` is a failed read or write on this device. */
export type SyncFailureReason = CloudFailureReason | 'storage';

/** The state of the cloud copy that lasts until the app restarts. */
export type SyncState = {
  /** Null while signed out. Each sign-in sets a new instance. */
  credentials: Credentials | null;
  /** The last known state of the connection. */
  isOnline: boolean;
  isRunning: boolean;
  /** Why the last run failed. `unauthorized` suspends runs until the next sign-in or launch. */
  failure: SyncFailureReason | null;
};

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    credentials: null,
    isOnline: true,
    isRunning: false,
    failure: null,
  }));
}
