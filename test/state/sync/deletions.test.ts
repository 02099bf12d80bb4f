import { setImmediate as flushPromises } from 'node:timers/promises';

import { UNDO_DURATION_MS } from '@/domain/robotRules';
import { getCurrentTimestamp } from '@/domain/timestamps';
import type { Stores } from '@/state/createStores';
import { getProfileKey } from '@/state/persistence/storageKeys';

import { createTestResult } from '../../support/recordFactories';
import {
  addSavedRecording,
  DISK_FULL_ERROR,
  getProfileData,
  PROFILE,
  ROBOT,
  startNewRobot,
} from '../testDevice';
import { advanceClock, deleteAndPurgeRobot, launchSyncedDevices } from './syncDevice';

test('uploads no deletion during the undo period', async () => {
  const { phone, tablet } = await launchSyncedDevices();

  phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  phone.stores.robots.deleteRobot(ROBOT.id);
  await phone.waitUntilIdle();

  await tablet.runSync();
  expect(tablet.findRobot()).toMatchObject({ name: 'Bolt', deleted: false });
  expect(phone.findRobot()?.deleted).toBe(true);
});

test('uploads an empty tombstone with the time of the confirmation', async () => {
  const { phone, fetchCloudCopy } = await launchSyncedDevices([ROBOT]);
  await addSavedRecording(phone.stores);
  phone.stores.robots.recordTestResult(ROBOT.id, createTestResult());
  advanceClock(60_000);
  const updatedAt = getCurrentTimestamp();

  deleteAndPurgeRobot(phone);
  await phone.waitUntilIdle();

  expect((await fetchCloudCopy()).robots).toEqual([
    { ...ROBOT, deleted: true, updatedAt, parts: [], soundId: null, lastTest: null },
  ]);
});

test('removes a robot that another device deleted, with its draft', async () => {
  const { phone, tablet } = await launchSyncedDevices([ROBOT]);
  tablet.stores.drafts.updateDraft(ROBOT.id, { colorScheme: 3 });
  deleteAndPurgeRobot(phone);
  await phone.waitUntilIdle();

  await tablet.runSync();

  expect(getProfileData(tablet.stores)).toMatchObject({ robots: [], drafts: [] });
});

test('revives a robot that another device edits during the undo period', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  phone.stores.robots.deleteRobot(ROBOT.id);
  advanceClock(UNDO_DURATION_MS / 2);
  tablet.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  await tablet.waitUntilIdle();
  await phone.runSync();

  advanceClock(UNDO_DURATION_MS / 2);
  phone.stores.robots.purgeExpiredRobots();
  await phone.waitUntilIdle();

  expect(phone.findRobot()).toMatchObject({ name: 'Bolt', deleted: false });
});

test('does not revive a deleted robot when its stale copy is tested', async () => {
  const { phone, tablet } = await launchSyncedDevices([ROBOT]);
  deleteAndPurgeRobot(phone);
  await phone.waitUntilIdle();

  tablet.stores.robots.recordTestResult(ROBOT.id, createTestResult());
  await tablet.waitUntilIdle();

  expect(tablet.listRobots()).toEqual([]);
});

test('keeps no tombstone for a robot that is built and deleted while signed out', async () => {
  const { phone } = await launchSyncedDevices();
  await phone.stores.account.signOut();
  const robotId = startNewRobot(phone.stores);
  phone.stores.drafts.saveDraft(robotId, 'Brief');

  deleteAndPurgeRobot(phone, robotId);

  expect(getProfileData(phone.stores).tombstones).toEqual([]);
});

test('removes and deselects a profile that another device deleted', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  tablet.stores.session.selectProfile(PROFILE.id);
  phone.stores.profiles.deleteProfile(PROFILE.id);
  await phone.waitUntilIdle();

  await tablet.runSync();

  expect(tablet.listProfiles()).toEqual([]);
  expect(tablet.stores.sessionStore.getState().activeProfileId).toBeNull();
});

test.each<[string, (stores: Stores) => void]>([
  ['profile', ({ profiles }) => profiles.editProfile(PROFILE.id, { nickname: 'Mimi' })],
  ['robot', ({ robots }) => robots.renameRobot(ROBOT.id, 'Bolt')],
])('removes the profile when a %s is refused with a 410', async (_type, editRecord) => {
  const { phone, tablet } = await launchSyncedDevices();
  phone.stores.profiles.deleteProfile(PROFILE.id);
  await phone.waitUntilIdle();
  tablet.cloudApi.setFault('timeout', 'fetchChanges');

  editRecord(tablet.stores);
  await tablet.waitUntilIdle();

  expect(tablet.listProfiles()).toEqual([]);
});

test('does not restore a profile that is deleted while a pull is in progress', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  tablet.stores.profiles.editProfile(PROFILE.id, { nickname: 'Mimi' });
  await tablet.waitUntilIdle();
  const resumeResponses = phone.cloudApi.pauseResponses();
  phone.stores.sync.requestRun();
  await flushPromises();
  phone.cloudApi.setFault('network');

  phone.stores.profiles.deleteProfile(PROFILE.id);
  resumeResponses();
  await phone.waitUntilIdle();

  expect(phone.listProfiles()).toEqual([]);
});

test('removes at launch a profile whose deletion was queued but not completed', async () => {
  const { phone } = await launchSyncedDevices();
  await phone.stores.account.signOut();
  const removeItem = jest.spyOn(phone.storage, 'removeItem').mockRejectedValue(DISK_FULL_ERROR);
  phone.stores.profiles.deleteProfile(PROFILE.id);
  await phone.waitUntilIdle();
  removeItem.mockRestore();

  await phone.launchAndSync();

  expect(phone.listProfiles()).toEqual([]);
  expect(phone.storage.rows.has(getProfileKey(PROFILE.id))).toBe(false);
});
