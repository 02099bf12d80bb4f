import { createStores } from '@/state/createStores';
import { getProfileKey } from '@/state/persistence/storageKeys';

import { createFakeStorage } from '../fakes/createFakeStorage';
import { createTestProfile } from '../support/recordFactories';
import { seedProfile } from '../support/seedStorage';
import { createSeededServices, getProfileData, launchDevice, PROFILE, ROBOT } from './testDevice';

const READ_ERROR = new Error('database is locked');

test('writes nothing on a first launch', async () => {
  const services = { ...createSeededServices(), storage: createFakeStorage() };

  const { storage } = await launchDevice(services);

  expect(storage.rows.size).toBe(0);
});

test('orders the profiles by createdAt', async () => {
  const services = createSeededServices();
  const olderProfile = createTestProfile({ createdAt: '2025-01-01T00:00:00.000Z' });
  seedProfile(services.storage, { profile: olderProfile });

  const { stores } = await launchDevice(services);

  const profiles = stores.recordStore.getState().profiles.map((data) => data.profile);
  expect(profiles).toEqual([olderProfile, PROFILE]);
});

test('keeps an unwritten change when hydrateRecords is called again', async () => {
  const { stores, storage } = await launchDevice();
  storage.pause();
  stores.robots.renameRobot(ROBOT.id, 'Widget');

  await stores.hydrateRecords();

  expect(getProfileData(stores).robots).toMatchObject([{ name: 'Widget' }]);
});

test('loads the records when the files cannot be listed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const services = createSeededServices();
  services.fileStore.listFiles = () => {
    throw READ_ERROR;
  };

  const { stores } = await launchDevice(services);

  expect(getProfileData(stores).robots).toEqual([ROBOT]);
});

describe('slow storage', () => {
  function startSlowHydration() {
    const services = createSeededServices();
    const resumeStorage = services.storage.pause();
    const stores = createStores(services);
    return { stores, resumeStorage, hydration: stores.hydrateRecords() };
  }

  test('refuses a change before hydration ends', () => {
    const { stores } = startSlowHydration();

    expect(() => stores.profiles.createProfile(PROFILE)).toThrow('hydration status is "loading"');
  });

  test('loads the stored robots when the read ends', async () => {
    const { stores, resumeStorage, hydration } = startSlowHydration();

    resumeStorage();
    await hydration;

    expect(getProfileData(stores).robots).toEqual([ROBOT]);
  });
});

describe('a failed read', () => {
  function createUnreadableServices() {
    const services = createSeededServices();
    services.storage.setReadError(READ_ERROR);
    return services;
  }

  test('reports the error', async () => {
    const { stores } = await launchDevice(createUnreadableServices());

    const { hydration } = stores.sessionStore.getState();
    expect(hydration).toEqual({ status: 'failed', error: READ_ERROR });
  });

  test('refuses a change', async () => {
    const { stores } = await launchDevice(createUnreadableServices());

    expect(() => stores.gate.recordFailure()).toThrow('hydration status is "failed"');
  });

  test('loads every robot on a retry', async () => {
    const { stores, storage } = await launchDevice(createUnreadableServices());
    storage.setReadError(null);

    await stores.hydrateRecords();

    expect(getProfileData(stores).robots).toEqual([ROBOT]);
  });
});

describe('data of a newer format version', () => {
  function createNewerServices() {
    const services = createSeededServices();
    services.storage.rows.set(getProfileKey(PROFILE.id), '{"version":2,"type":"garage"}');
    services.storage.rows.set('device', 'corrupt');
    return services;
  }

  test('is reported', async () => {
    const { stores } = await launchDevice(createNewerServices());

    expect(stores.sessionStore.getState().hydration).toEqual({ status: 'newerVersion' });
  });

  test('prevents every write', async () => {
    const { storage } = await launchDevice(createNewerServices());

    expect(storage.rows).toEqual(createNewerServices().storage.rows);
  });

  test('keeps its files', async () => {
    const services = createNewerServices();
    await services.fileStore.writeBytes(`profiles/${PROFILE.id}/new.wav`, Uint8Array.of(1));

    const { fileStore } = await launchDevice(services);

    expect(fileStore.listPaths()).toHaveLength(1);
  });
});
