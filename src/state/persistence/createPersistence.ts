import type { RecordStore } from '../recordStore';
import type { Hydration, SessionStore } from '../sessionStore';
import type { StoreServices } from '../StoreServices';
import type { SyncStore } from '../sync/syncStore';
import { readStoredData } from './readStoredData';
import { createRowWriter } from './rowWriter';
import { createWriteQueue } from './writeQueue';

export type StateStores = {
  recordStore: RecordStore;
  sessionStore: SessionStore;
  syncStore: SyncStore;
};

/** Loads `recordStore` from storage and, only after that succeeds, writes each change back. */
export function createPersistence(
  services: StoreServices,
  { recordStore, sessionStore, syncStore }: StateStores,
) {
  const queue = createWriteQueue((saveError) => sessionStore.setState({ saveError }));
  let hydrationAttempt: Promise<void> | undefined;

  /** A failure leaves the device signed out, because it must not prevent play. */
  async function loadCredentials(): Promise<void> {
    try {
      syncStore.setState({ credentials: await services.tokenStore.readCredentials() });
    } catch (error) {
      console.warn('Reading the stored credentials failed', error);
    }
  }

  /**
   * A deletion is queued in one row before the profile's row is removed. A profile that outlived a
   * crash in between would gain new robots, and lose them when the deletion is uploaded.
   */
  function completeProfileDeletions(): void {
    recordStore.setState(({ profiles, device: { cloud } }) => ({
      profiles: profiles.filter(({ profile }) => !cloud.deletedProfileIds.includes(profile.id)),
    }));
  }

  async function loadRecords(): Promise<Hydration> {
    const [storedData] = await Promise.all([readStoredData(services), loadCredentials()]);
    if (storedData === 'newerVersion') {
      return { status: 'newerVersion' };
    }
    const writer = createRowWriter(services, queue, storedData);
    recordStore.setState(storedData.state);
    recordStore.subscribe(writer.enqueueChanges);
    writer.enqueueRepairs();
    completeProfileDeletions();
    return { status: 'ready' };
  }

  async function attemptHydration(): Promise<void> {
    sessionStore.setState({ hydration: { status: 'loading' } });
    const hydration = await loadRecords().catch((error: unknown): Hydration => ({
      status: 'failed',
      error,
    }));
    sessionStore.setState({ hydration });
  }

  return {
    /** Reports through `SessionState.hydration`. Reads again only after a failed attempt. */
    hydrateRecords(): Promise<void> {
      if (!hydrationAttempt || sessionStore.getState().hydration.status === 'failed') {
        hydrationAttempt = attemptHydration();
      }
      return hydrationAttempt;
    },

    /** Waits for queued writes and retries failed ones. Resolves to true when all are stored. */
    flushWrites: queue.flushTasks,
  };
}
