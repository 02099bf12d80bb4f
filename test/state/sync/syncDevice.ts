import { Settings } from 'luxon';

import type { Robot } from '@/domain/records';
import { UNDO_DURATION_MS } from '@/domain/robotRules';
import type { CloudApi } from '@/services/api/CloudApi';
import type { Credentials } from '@/services/token/TokenStore';
import { createStores } from '@/state/createStores';
import type { ProfileData } from '@/state/profileData';
import { getSyncMeta, type SyncMeta, type SyncStatus } from '@/state/sync/syncMeta';
import type { SyncFailureReason, SyncMode } from '@/state/sync/syncStore';

import { unwrapResult } from '../../fakes/cloud/cloudResults';
import { createFakeCloud } from '../../fakes/createFakeCloud';
import { createFakeStoreServices } from '../../fakes/createFakeStoreServices';
import { createFakeTokenStore } from '../../fakes/createFakeTokenStore';
import { seedProfile } from '../../support/seedStorage';
import { OTHER_ROBOT, PROFILE, ROBOT } from '../testDevice';

const EMAIL = 'sam@family.test';

export type SyncDevice = ReturnType<typeof createSyncDevice>;

/** A device with the app's real stores and triggers, on storage and files in memory. */
export function createSyncDevice<Api extends CloudApi>(
  cloudApi: Api,
  credentials: Credentials | null,
  syncMode?: SyncMode,
) {
  const tokenStore = createFakeTokenStore(credentials);
  const services = { ...createFakeStoreServices(), cloudApi, tokenStore };
  let stopTriggers = () => {};

  const listProfileData = (): readonly ProfileData[] =>
    device.stores.recordStore.getState().profiles;
  const listRobots = () => listProfileData().flatMap((data) => data.robots);
  const findRobot = (robotId = ROBOT.id) => listRobots().find((robot) => robot.id === robotId);

  function readSyncMeta(): SyncMeta {
    const { recordStore, syncStore } = device.stores;
    return getSyncMeta(recordStore.getState(), syncStore.getState(), PROFILE.id);
  }

  async function waitUntilIdle(): Promise<void> {
    await device.stores.sync.waitUntilIdle();
    await device.stores.flushWrites();
  }

  /** Replaces the stores, as a restart does, and starts the run of the launch. */
  async function startApp(): Promise<void> {
    stopTriggers();
    device.stores = createStores(services, syncMode);
    stopTriggers = device.stores.sync.startTriggers();
    await device.stores.hydrateRecords();
    device.stores.sync.requestRun();
  }

  const device = {
    ...services,
    stores: createStores(services, syncMode),
    listRobots,
    findRobot,
    waitUntilIdle,
    startApp,
    listProfiles: () => listProfileData().map((data) => data.profile),
    getFailure: (): SyncFailureReason | null => device.stores.syncStore.getState().failure,
    readSyncMeta,
    getStatus: (): SyncStatus => readSyncMeta().status,

    async launchAndSync(): Promise<void> {
      await startApp();
      await waitUntilIdle();
    },
    async runSync(): Promise<void> {
      device.stores.sync.requestRun();
      await waitUntilIdle();
    },
    /** Returns undefined when the device lacks the recording to which the robot refers. */
    async readRecording(robotId = ROBOT.id): Promise<Uint8Array | undefined> {
      const soundId = findRobot(robotId)?.soundId;
      const sounds = listProfileData().flatMap((data) => data.sounds);
      const sound = sounds.find(({ id }) => id === soundId);
      return sound && services.fileStore.readBytes(sound.filePath);
    },
  };
  return device;
}

/** A phone and a tablet that both hold `PROFILE` and `robots`, in sync through the fake cloud. */
export async function launchSyncedDevices(robots: Robot[] = [ROBOT, OTHER_ROBOT]) {
  const cloud = createFakeCloud();
  const createCredentials = (email = EMAIL) => ({ ...cloud.signIn(email), email });
  const phone = createSyncDevice(cloud.createApi(), null);
  const tablet = createSyncDevice(cloud.createApi(), null);
  seedProfile(phone.storage, { profile: PROFILE, robots });
  for (const device of [phone, tablet]) {
    await device.launchAndSync();
    await device.stores.account.signIn(createCredentials(), true);
    await device.waitUntilIdle();
    device.cloudApi.requests.length = 0;
  }
  const fetchCloudCopy = (email = EMAIL) =>
    unwrapResult(cloud.createApi().fetchChanges(cloud.signIn(email).token, null));
  return { cloud, phone, tablet, createCredentials, fetchCloudCopy };
}

/** Moves the clock of every device, and leaves timers and the server's clock alone. */
export function advanceClock(durationMs: number): void {
  const nowMs = Settings.now() + durationMs;
  Settings.now = () => nowMs;
}

export function deleteAndPurgeRobot({ stores }: SyncDevice, robotId = ROBOT.id): void {
  stores.robots.deleteRobot(robotId);
  advanceClock(UNDO_DURATION_MS);
  stores.robots.purgeExpiredRobots();
}
