import { createAccountActions } from './actions/accountActions';
import { createActionContext } from './actions/actionContext';
import { createDeletionActions } from './actions/deletionActions';
import { createGateActions, createSettingsActions } from './actions/deviceActions';
import { createDraftActions } from './actions/draftActions';
import { createProfileActions } from './actions/profileActions';
import { createRobotActions } from './actions/robotActions';
import { createSessionActions } from './actions/sessionActions';
import { createSoundActions } from './actions/soundActions';
import { createStickerActions } from './actions/stickerActions';
import { createPersistence } from './persistence/createPersistence';
import { createRecordStore } from './recordStore';
import { createSessionStore } from './sessionStore';
import type { StoreServices } from './StoreServices';
import { createSyncCoordinator } from './sync/createSyncCoordinator';
import { startSyncTriggers } from './sync/startSyncTriggers';
import { createSyncStore, type SyncMode } from './sync/syncStore';

export type Stores = ReturnType<typeof createStores>;

/**
 * Builds the state of one device. An action changes memory at once and the write follows; a failed
 * write sets `SessionState.saveError`. Actions on records throw until `hydrateRecords` has succeeded.
 */
export function createStores(services: StoreServices, syncMode: SyncMode = 'twoWay') {
  const stateStores = {
    recordStore: createRecordStore(),
    sessionStore: createSessionStore(),
    syncStore: createSyncStore(),
  };
  const { hydrateRecords, flushWrites } = createPersistence(services, stateStores);
  const context = createActionContext({ ...services, ...stateStores, syncMode, flushWrites });
  const coordinator = createSyncCoordinator(context);

  return {
    ...stateStores,
    hydrateRecords,
    flushWrites,
    profiles: createProfileActions(context),
    robots: { ...createRobotActions(context), ...createDeletionActions(context) },
    drafts: createDraftActions(context),
    sounds: createSoundActions(context),
    stickers: createStickerActions(context),
    gate: createGateActions(context),
    settings: createSettingsActions(context),
    session: createSessionActions(stateStores.sessionStore),
    account: createAccountActions(context, coordinator),
    sync: { ...coordinator, startTriggers: () => startSyncTriggers(context, coordinator) },
  };
}
