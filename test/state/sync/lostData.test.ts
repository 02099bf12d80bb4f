import { DEVICE_KEY, getProfileKey } from '@/state/persistence/storageKeys';

import {
  addSavedRecording,
  DISK_FULL_ERROR,
  OTHER_ROBOT,
  PROFILE,
  RECORDING,
  ROBOT,
  startNewRobot,
} from '../testDevice';
import { launchSyncedDevices } from './syncDevice';

const PROFILE_KEY = getProfileKey(PROFILE.id);

type Rows = Map<string, string>;

function editProfileRow(rows: Rows, editRow: (row: string) => string) {
  rows.set(PROFILE_KEY, editRow(rows.get(PROFILE_KEY) ?? ''));
}

function corruptLine(rows: Rows, type: string) {
  editProfileRow(rows, (row) => row.replace(`"type":"${type}"`, '#'));
}

test.each<[string, (rows: Rows) => unknown]>([
  ['the whole database', (rows) => rows.clear()],
  ['the row of a profile', (rows) => rows.delete(PROFILE_KEY)],
  ['the device row', (rows) => rows.set(DEVICE_KEY, '#')],
  ['the end of a row', (rows) => editProfileRow(rows, (row) => row.slice(0, row.indexOf('\n')))],
  ['a robot line', (rows) => corruptLine(rows, 'robot')],
  ['a profile line', (rows) => corruptLine(rows, 'profile')],
  ['a sound line', (rows) => corruptLine(rows, 'sound')],
  ['the confirmed versions', (rows) => corruptLine(rows, 'cloudVersions')],
])('restores everything and leaves the cloud unchanged after losing %s', async (_, loseData) => {
  const { phone, fetchCloudCopy } = await launchSyncedDevices();
  await addSavedRecording(phone.stores);
  await phone.waitUntilIdle();
  const cloudCopy = await fetchCloudCopy();

  loseData(phone.storage.rows);
  await phone.launchAndSync();

  expect(await fetchCloudCopy()).toEqual(cloudCopy);
  expect(phone.listProfiles()).toEqual([PROFILE]);
  expect(new Set(phone.listRobots())).toEqual(new Set(cloudCopy.robots));
  expect(await phone.readRecording()).toEqual(RECORDING.wavBytes);
});

test('still restores a lost robot when the launch that found the loss was offline', async () => {
  const { phone } = await launchSyncedDevices([ROBOT]);
  corruptLine(phone.storage.rows, 'robot');
  phone.cloudApi.setFault('network');
  await phone.launchAndSync();
  phone.cloudApi.setFault(null);

  await phone.launchAndSync();

  expect(phone.listRobots()).toEqual([ROBOT]);
});

test('pulls from the stored cursor after an ordinary restart', async () => {
  const { phone, fetchCloudCopy } = await launchSyncedDevices();
  const fetchChanges = jest.spyOn(phone.cloudApi, 'fetchChanges');

  await phone.launchAndSync();

  const { serverTime } = await fetchCloudCopy();
  expect(fetchChanges.mock.calls).toEqual([[expect.any(String), serverTime]]);
});

test('makes no request while storage cannot be read', async () => {
  const { phone } = await launchSyncedDevices();
  phone.storage.setReadError(new Error('database is locked'));

  await phone.launchAndSync();

  expect(phone.cloudApi.requests).toEqual([]);
});

test('pulls a change again when its row could not be stored', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  tablet.stores.robots.renameRobot(OTHER_ROBOT.id, 'Nut');
  await tablet.waitUntilIdle();
  const { setItem } = phone.storage;
  const writeFault = jest
    .spyOn(phone.storage, 'setItem')
    .mockImplementation((key, value) =>
      key === PROFILE_KEY ? Promise.reject(DISK_FULL_ERROR) : setItem(key, value),
    );
  await phone.runSync();
  writeFault.mockRestore();

  await phone.launchAndSync();

  expect(phone.findRobot(OTHER_ROBOT.id)?.name).toBe('Nut');
});

test('reserves another id when a new robot was uploaded but not stored', async () => {
  const { phone } = await launchSyncedDevices();
  const robotId = startNewRobot(phone.stores);
  await phone.waitUntilIdle();
  phone.storage.setWriteError(DISK_FULL_ERROR);
  phone.stores.drafts.saveDraft(robotId, 'Bolt');
  await phone.waitUntilIdle();
  phone.storage.setWriteError(null);

  await phone.launchAndSync();

  expect(phone.findRobot(robotId)?.name).toBe('Bolt');
  expect(phone.stores.drafts.getNewRobotId(PROFILE.id)).not.toBe(robotId);
});
