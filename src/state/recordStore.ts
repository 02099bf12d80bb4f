import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_DEVICE_DATA, type DeviceData } from './deviceData';
import type { ProfileData } from './profileData';

/** All persisted state. */
export type RecordState = {
  /** Ordered by `createdAt`. */
  profiles: readonly ProfileData[];
  device: DeviceData;
};

export type RecordStore = StoreApi<RecordState>;

export function createRecordStore(): RecordStore {
  return createStore<RecordState>(() => ({ profiles: [], device: INITIAL_DEVICE_DATA }));
}
