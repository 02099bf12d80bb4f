import { getProfileKey } from '@/state/persistence/storageKeys';

import { addSavedRecording, OTHER_ROBOT, PROFILE, RECORDING, ROBOT } from '../testDevice';
import { createSyncDevice, launchSyncedDevices } from './syncDevice';

jest.useFakeTimers();

async function launchTv() {
  const { cloud, phone, createCredentials } = await launchSyncedDevices();
  const tv = createSyncDevice(cloud.createApi(), createCredentials(), 'downloadOnly');
  await tv.launchAndSync();
  return { phone, tv, createCredentials };
}

test('receives a change within 30 s', async () => {
  const { phone, tv } = await launchTv();
  phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(tv.findRobot()?.name).toBe('Bolt');
  expect(tv.cloudApi.requests).toEqual(['fetchChanges', 'fetchChanges']);
});

test('keeps its records when a refresh fails', async () => {
  const { tv } = await launchTv();
  tv.cloudApi.setFault('timeout');

  await tv.launchAndSync();

  expect(tv.listRobots()).toEqual([ROBOT, OTHER_ROBOT]);
});

test('rebuilds its records and recordings after a purge', async () => {
  const { phone, tv } = await launchTv();
  const sound = await addSavedRecording(phone.stores);
  await phone.waitUntilIdle();
  await tv.runSync();

  tv.storage.rows.clear();
  await tv.fileStore.deleteFile(sound.filePath);
  await tv.launchAndSync();

  expect(await tv.readRecording()).toEqual(RECORDING.wavBytes);
});

test('repairs an unreadable row without an upload', async () => {
  const { tv } = await launchTv();
  tv.storage.rows.set(getProfileKey(PROFILE.id), '#');

  await tv.launchAndSync();

  expect(tv.listProfiles()).toEqual([PROFILE]);
  expect(tv.cloudApi.requests).toEqual(['fetchChanges', 'fetchChanges']);
});

test('removes its records on sign-out', async () => {
  const { tv } = await launchTv();

  await tv.stores.account.signOut();

  expect(tv.listProfiles()).toEqual([]);
});

test('shows nothing of the previous account after a sign-in to another', async () => {
  const { tv, createCredentials } = await launchTv();

  await tv.stores.account.signIn(createCredentials('alex@family.test'), false);
  await tv.waitUntilIdle();

  expect(tv.listProfiles()).toEqual([]);
});
