import type { StoreServices } from '@/state/StoreServices';

import { createFakeCloud } from './createFakeCloud';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeIdGenerator } from './createFakeIdGenerator';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakeStorage } from './createFakeStorage';
import { createFakeTokenStore } from './createFakeTokenStore';

/** The services of an empty device that is online and signed out. */
export function createFakeStoreServices() {
  return {
    cloudApi: createFakeCloud().createApi(),
    fileStore: createFakeFileStore(),
    idGenerator: createFakeIdGenerator(),
    networkMonitor: createFakeNetworkMonitor(),
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
  } satisfies StoreServices;
}
