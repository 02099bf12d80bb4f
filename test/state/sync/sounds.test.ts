import { SOUND_RETENTION_MS } from '@/state/soundRetention';

import {
  addDraftRecording,
  addSavedRecording,
  DISK_FULL_ERROR,
  RECORDING,
  ROBOT,
} from '../testDevice';
import { advanceClock, launchSyncedDevices, type SyncDevice } from './syncDevice';

/** The phone has uploaded a recording of `ROBOT`, and the tablet has not synced since. */
async function launchWithRecording() {
  const devices = await launchSyncedDevices();
  const sound = await addSavedRecording(devices.phone.stores);
  await devices.phone.waitUntilIdle();
  return { ...devices, sound };
}

async function saveDefaultSound({ stores, waitUntilIdle }: SyncDevice) {
  stores.sounds.removeRecording(ROBOT.id);
  stores.drafts.saveDraft(ROBOT.id, ROBOT.name);
  await waitUntilIdle();
}

test('downloads a recording once', async () => {
  const { tablet } = await launchWithRecording();

  await tablet.runSync();
  await tablet.runSync();

  expect(await tablet.readRecording()).toEqual(RECORDING.wavBytes);
  expect(tablet.cloudApi.requests).toEqual(['fetchChanges', 'downloadSound', 'fetchChanges']);
});

test('does not upload the recording of a draft', async () => {
  const { phone } = await launchSyncedDevices();

  await addDraftRecording(phone.stores);
  await phone.runSync();

  expect(phone.cloudApi.requests).toEqual(['fetchChanges']);
});

test('syncs only the soundId from a device that excludes recordings', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  phone.stores.account.setRecordingUploadEnabled(false);

  const sound = await addSavedRecording(phone.stores);
  await phone.waitUntilIdle();
  await tablet.runSync();

  expect(phone.cloudApi.requests).not.toContain('uploadSound');
  expect(tablet.findRobot()?.soundId).toBe(sound.id);
  expect(tablet.getStatus()).toBe('idle');
});

test('does not treat the 404 of a sound as an error', async () => {
  const { tablet } = await launchWithRecording();
  tablet.cloudApi.setFault('unknownSound', 'downloadSound');

  await tablet.runSync();

  expect(tablet.getStatus()).toBe('idle');
});

test('completes an interrupted download after a restart', async () => {
  const { tablet } = await launchWithRecording();
  tablet.cloudApi.setFault('timeout', 'downloadSound');
  await tablet.runSync();
  tablet.cloudApi.setFault(null);

  await tablet.launchAndSync();

  expect(await tablet.readRecording()).toEqual(RECORDING.wavBytes);
});

test('reports a download that cannot be stored', async () => {
  const { tablet } = await launchWithRecording();
  tablet.fileStore.setWriteError(DISK_FULL_ERROR);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await tablet.runSync();

  expect(tablet.getFailure()).toBe('storage');
});

test('uploads a replaced recording when an edit from another device refers to it', async () => {
  const { phone, tablet } = await launchWithRecording();
  tablet.cloudApi.setFault('timeout', 'downloadSound');
  await tablet.runSync();
  tablet.cloudApi.setFault(null);
  await saveDefaultSound(phone);
  advanceClock(60_000);

  tablet.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  await tablet.waitUntilIdle();
  await phone.runSync();
  await tablet.runSync();

  expect(await tablet.readRecording()).toEqual(RECORDING.wavBytes);
});

test.each([
  ['keeps', 'just before', SOUND_RETENTION_MS - 60_000, true],
  ['deletes', 'after', SOUND_RETENTION_MS, false],
])('%s a replaced recording %s 30 days', async (_verb, _time, elapsedMs, isExpectedToExist) => {
  const { phone, sound } = await launchWithRecording();
  await saveDefaultSound(phone);

  advanceClock(elapsedMs);
  phone.stores.sounds.purgeExpiredRecordings();
  await phone.waitUntilIdle();

  expect(phone.fileStore.hasFile(sound.filePath)).toBe(isExpectedToExist);
});

test('never expires the recording that a robot uses', async () => {
  const { phone } = await launchWithRecording();

  advanceClock(2 * SOUND_RETENTION_MS);
  phone.stores.sounds.purgeExpiredRecordings();
  await phone.waitUntilIdle();

  expect(await phone.readRecording()).toEqual(RECORDING.wavBytes);
});

test('uploads no recording from any device after a removal, and keeps the local ones', async () => {
  const { phone, tablet, fetchCloudCopy } = await launchWithRecording();
  await tablet.runSync();

  await tablet.stores.account.removeRecordings();
  await tablet.waitUntilIdle();
  await phone.launchAndSync();

  expect((await fetchCloudCopy()).soundIds).toEqual([]);
  expect(await phone.readRecording()).toEqual(RECORDING.wavBytes);
});

test('uploads recordings again when the parent switches them on after a removal', async () => {
  const { phone, sound, fetchCloudCopy } = await launchWithRecording();
  await phone.stores.account.removeRecordings();

  phone.stores.account.setRecordingUploadEnabled(true);
  await phone.waitUntilIdle();

  expect((await fetchCloudCopy()).soundIds).toEqual([sound.id]);
});

test('follows the choice at a sign-in that comes after a removal', async () => {
  const { phone, tablet, sound, createCredentials, fetchCloudCopy } = await launchWithRecording();
  await phone.stores.account.signOut();
  await tablet.stores.account.removeRecordings();

  await phone.stores.account.signIn(createCredentials(), true);
  await phone.waitUntilIdle();

  expect((await fetchCloudCopy()).soundIds).toEqual([sound.id]);
});

test('uploads no recording after a removal that follows a sign-in whose run failed', async () => {
  const { phone, tablet, createCredentials, fetchCloudCopy } = await launchWithRecording();
  await phone.stores.account.signOut();
  phone.cloudApi.setFault('timeout');
  await phone.stores.account.signIn(createCredentials(), true);
  await phone.waitUntilIdle();
  phone.cloudApi.setFault(null);

  await tablet.stores.account.removeRecordings();
  await phone.runSync();

  expect((await fetchCloudCopy()).soundIds).toEqual([]);
});
