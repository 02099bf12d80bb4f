import { BACKUP_KEY_PREFIX, getProfileKey } from '@/state/persistence/storageKeys';

import type { FakeStorage } from '../fakes/createFakeStorage';
import { createTestPlacement, MINIMAL_PARTS } from '../support/recordFactories';
import {
  addDraftRecording,
  addSavedRecording,
  createSeededServices,
  DISK_FULL_ERROR,
  getProfileData,
  launchDevice,
  OTHER_ROBOT,
  PROFILE,
  restartDevice,
  ROBOT,
} from './testDevice';

const ROW_KEY = getProfileKey(PROFILE.id);

function truncateLine(line: string): string {
  return line.slice(0, -2);
}

/** Corrupts the first record of `type` in the profile's row, and returns the resulting line. */
function corruptRecord(storage: FakeStorage, type: string, corruptLine = truncateLine): string {
  const row = storage.rows.get(ROW_KEY) ?? '';
  const line = row.split('\n').find((text) => text.includes(`"type":"${type}"`));
  if (!line) {
    throw new Error(`The row has no record of type "${type}"`);
  }
  storage.rows.set(ROW_KEY, row.replace(line, corruptLine));
  return corruptLine(line);
}

function getBackupValues(storage: FakeStorage): string[] {
  const backups = Array.from(storage.rows).filter(([key]) => key.startsWith(BACKUP_KEY_PREFIX));
  return backups.map(([, value]) => value);
}

describe.each<[string, (line: string) => string]>([
  ['corrupt JSON', truncateLine],
  ['an invalid field', (line) => line.replace('"colorScheme":0', '"colorScheme":"red"')],
  ['a corrupt version', (line) => line.replace('"version":1', '"version":7')],
  ['a value that is no object', () => 'null'],
])('a robot record with %s', (_, corruptLine) => {
  test('does not affect the other robots', async () => {
    const services = createSeededServices([ROBOT, OTHER_ROBOT]);
    corruptRecord(services.storage, 'robot', corruptLine);

    const { stores } = await launchDevice(services);

    expect(getProfileData(stores).robots).toEqual([OTHER_ROBOT]);
  });

  test('is kept raw under a backup key', async () => {
    const services = createSeededServices([ROBOT, OTHER_ROBOT]);
    const rawValue = corruptRecord(services.storage, 'robot', corruptLine);

    const { storage } = await launchDevice(services);

    expect(getBackupValues(storage)).toEqual([rawValue]);
  });
});

test('keeps the robots of an unreadable profile record', async () => {
  const services = createSeededServices();
  corruptRecord(services.storage, 'profile');

  const stores = await restartDevice(await launchDevice(services));

  expect(getProfileData(stores).robots).toEqual([ROBOT]);
});

test('uses the default settings when the device row is corrupt', async () => {
  const services = createSeededServices();
  services.storage.rows.set('device', '{"vers');

  const { stores } = await launchDevice(services);

  expect(stores.sessionStore.getState().hydration.status).toBe('ready');
  expect(stores.recordStore.getState().device.settings.isSoundEnabled).toBe(true);
});

test('keeps an unknown partId through an edit and a restart', async () => {
  const parts = [...MINIMAL_PARTS, createTestPlacement('back', 'part-of-a-later-version')];
  const device = await launchDevice(createSeededServices([{ ...ROBOT, parts }]));

  device.stores.drafts.updateDraft(ROBOT.id, { colorScheme: 3 });
  device.stores.drafts.saveDraft(ROBOT.id, ROBOT.name);
  const stores = await restartDevice(device);

  expect(getProfileData(stores).robots).toMatchObject([{ parts, colorScheme: 3 }]);
});

describe('a backup', () => {
  test('is written once across restarts', async () => {
    const services = createSeededServices();
    corruptRecord(services.storage, 'robot');

    await restartDevice(await launchDevice(services));

    expect(getBackupValues(services.storage)).toHaveLength(1);
  });

  test('does not replace an earlier backup', async () => {
    const services = createSeededServices([ROBOT, OTHER_ROBOT]);
    const firstValue = corruptRecord(services.storage, 'robot');
    await launchDevice(services);
    const secondValue = corruptRecord(services.storage, 'robot');

    await launchDevice(services);

    expect(getBackupValues(services.storage)).toEqual([firstValue, secondValue]);
  });

  test('that cannot be written leaves the unreadable record in its row', async () => {
    const services = createSeededServices();
    const rawValue = corruptRecord(services.storage, 'robot');
    const { setItem } = services.storage;
    services.storage.setItem = (key, value) =>
      key.startsWith(BACKUP_KEY_PREFIX) ? Promise.reject(DISK_FULL_ERROR) : setItem(key, value);
    const { stores, storage } = await launchDevice(services);

    stores.profiles.editProfile(PROFILE.id, { nickname: 'Leo' });
    await stores.flushWrites();

    expect(storage.rows.get(ROW_KEY)).toContain(rawValue);
  });

  test('is removed with its profile', async () => {
    const services = createSeededServices();
    corruptRecord(services.storage, 'robot');
    const { stores, storage } = await launchDevice(services);

    stores.profiles.deleteProfile(PROFILE.id);
    await stores.flushWrites();

    expect(storage.rows.size).toBe(0);
  });
});

describe('the file of a recording', () => {
  test.each(['sound', 'robot'])('is kept when the %s record is unreadable', async (type) => {
    const device = await launchDevice();
    const sound = await addSavedRecording(device.stores);
    corruptRecord(device.storage, type, () => 'corrupt');

    await restartDevice(await launchDevice(device));

    expect(device.fileStore.listPaths()).toEqual([sound.filePath]);
  });

  test('is kept after its robot is purged when a backup refers to it', async () => {
    jest.useFakeTimers();
    const device = await launchDevice();
    const sound = await addDraftRecording(device.stores);
    await device.stores.flushWrites();
    corruptRecord(device.storage, 'draft');
    const stores = await restartDevice(device);

    stores.robots.deleteRobot(ROBOT.id);
    jest.advanceTimersByTime(10_000);
    stores.robots.purgeExpiredRobots();
    await stores.flushWrites();

    expect(getProfileData(stores).sounds).toEqual([]);
    expect(device.fileStore.listPaths()).toEqual([sound.filePath]);
  });
});
