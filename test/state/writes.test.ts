import { getProfileKey } from '@/state/persistence/storageKeys';

import { createFakeStorage } from '../fakes/createFakeStorage';
import { createTestProfile } from '../support/recordFactories';
import { seedProfile } from '../support/seedStorage';
import {
  createSeededServices,
  DISK_FULL_ERROR,
  getProfileData,
  launchDevice,
  PROFILE,
  restartDevice,
  ROBOT,
  startNewRobot,
} from './testDevice';

describe('a save on a full disk', () => {
  async function saveOnFullDisk() {
    const device = await launchDevice(createSeededServices([]));
    device.storage.setWriteError(DISK_FULL_ERROR);
    device.stores.drafts.saveDraft(startNewRobot(device.stores), 'Widget');
    await device.stores.flushWrites();
    return device;
  }

  test('sets saveError', async () => {
    const { stores } = await saveOnFullDisk();

    expect(stores.sessionStore.getState().saveError?.cause).toBe(DISK_FULL_ERROR);
  });

  test('keeps the robot in memory', async () => {
    const { stores } = await saveOnFullDisk();

    expect(getProfileData(stores).robots).toMatchObject([{ name: 'Widget' }]);
  });

  test('reports a retry that fails too', async () => {
    const { stores } = await saveOnFullDisk();

    await expect(stores.flushWrites()).resolves.toBe(false);
  });

  test('is stored by a retry', async () => {
    const device = await saveOnFullDisk();
    device.storage.setWriteError(null);

    await device.stores.flushWrites();

    const { stores } = await launchDevice(device);
    expect(getProfileData(stores).robots).toMatchObject([{ name: 'Widget' }]);
  });

  test('clears saveError after a retry', async () => {
    const { stores, storage } = await saveOnFullDisk();
    storage.setWriteError(null);

    await stores.flushWrites();

    expect(stores.sessionStore.getState().saveError).toBeNull();
  });
});

test('stores the later change when it is made during a slow write', async () => {
  const device = await launchDevice();
  const { setItem } = device.storage;
  jest.spyOn(device.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    device.stores.robots.renameRobot(ROBOT.id, 'Second');
    // An unordered second write would finish during this turn of the event loop.
    await new Promise(setImmediate);
    await setItem(key, value);
  });

  device.stores.robots.renameRobot(ROBOT.id, 'First');
  await device.stores.flushWrites();
  const stores = await restartDevice(device);

  expect(getProfileData(stores).robots).toMatchObject([{ name: 'Second' }]);
});

test('holds a new robot exactly once, as a draft or a robot, after every write', async () => {
  const device = await launchDevice(createSeededServices([]));
  const snapshots: Map<string, string>[] = [];
  jest.spyOn(device.storage, 'setItem').mockImplementation(async (key, value) => {
    snapshots.push(new Map(device.storage.rows.set(key, value)));
  });

  const robotId = startNewRobot(device.stores);
  await device.stores.flushWrites();
  device.stores.drafts.saveDraft(robotId, 'Widget');
  await device.stores.flushWrites();

  const restartedDevices = await Promise.all(
    snapshots.map((rows) => launchDevice({ ...device, storage: createFakeStorage(rows) })),
  );
  expect(restartedDevices.map(({ stores }) => getProfileData(stores))).toMatchObject([
    { drafts: [{ robotId }], robots: [] },
    { drafts: [], robots: [{ id: robotId }] },
  ]);
});

test('writes only the row of the profile that changed', async () => {
  const services = createSeededServices();
  seedProfile(services.storage, { profile: createTestProfile() });
  const { stores, storage } = await launchDevice(services);
  const setItem = jest.spyOn(storage, 'setItem');

  stores.robots.renameRobot(ROBOT.id, 'Widget');
  await stores.flushWrites();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([getProfileKey(PROFILE.id)]);
});

test('refuses a record that could not be read back', async () => {
  const { stores } = await launchDevice();

  expect(() => stores.robots.renameRobot(ROBOT.id, 'a'.repeat(21))).toThrow('exceeds 20');
  expect(getProfileData(stores).robots).toEqual([ROBOT]);
});
