import { setImmediate as flushPromises } from 'node:timers/promises';

import { MAX_PROFILES_PER_ACCOUNT } from '@/domain/syncProtocol';
import { getCurrentTimestamp } from '@/domain/timestamps';

import { addSavedRecording, OTHER_ROBOT, PROFILE, ROBOT, startNewRobot } from '../testDevice';
import { advanceClock, launchSyncedDevices } from './syncDevice';

test('uploads only the robot that was saved', async () => {
  const { phone } = await launchSyncedDevices();

  phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  await phone.waitUntilIdle();

  expect(phone.cloudApi.requests).toEqual(['putRobot', 'fetchChanges']);
  expect(phone.getStatus()).toBe('idle');
});

test('makes no request for a draft or a setting', async () => {
  const { phone } = await launchSyncedDevices();

  phone.stores.drafts.updateDraft(ROBOT.id, { colorScheme: 3 });
  phone.stores.settings.updateSettings({ isSoundEnabled: false });
  await phone.waitUntilIdle();

  expect(phone.cloudApi.requests).toEqual([]);
});

test('keeps the identity of a robot through its upload', async () => {
  const { phone } = await launchSyncedDevices();
  phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  const savedRobot = phone.findRobot();

  await phone.waitUntilIdle();

  expect(phone.findRobot()).toBe(savedRobot);
});

test('is pending and makes no request while offline', async () => {
  const { phone } = await launchSyncedDevices();
  phone.networkMonitor.setConnected(false);

  phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  await phone.waitUntilIdle();

  expect(phone.getStatus()).toBe('pending');
  expect(phone.cloudApi.requests).toEqual([]);
});

test('uploads a profile deletion, a profile, a robot and a sound in that order on reconnection', async () => {
  const { phone } = await launchSyncedDevices();
  phone.networkMonitor.setConnected(false);
  await addSavedRecording(phone.stores);
  phone.stores.profiles.editProfile(PROFILE.id, { nickname: 'Mimi' });
  phone.stores.profiles.deleteProfile(phone.stores.profiles.createProfile(PROFILE).id);
  await phone.waitUntilIdle();

  phone.networkMonitor.setConnected(true);
  await phone.waitUntilIdle();

  expect(phone.cloudApi.requests).toEqual([
    'deleteProfile',
    'putProfile',
    'putRobot',
    'fetchChanges',
    'uploadSound',
  ]);
});

test('keeps the queue through a restart', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  phone.cloudApi.setFault('network');
  phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  await phone.waitUntilIdle();
  phone.cloudApi.setFault(null);

  await phone.launchAndSync();

  await tablet.runSync();
  expect(tablet.findRobot()?.name).toBe('Bolt');
});

test('keeps SyncMeta through a restart', async () => {
  advanceClock(60_000);
  const lastSyncedAt = getCurrentTimestamp();
  const { phone } = await launchSyncedDevices();
  phone.networkMonitor.setConnected(false);
  phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  await phone.waitUntilIdle();
  advanceClock(60_000);

  await phone.launchAndSync();

  expect(phone.readSyncMeta()).toEqual({ profileId: PROFILE.id, lastSyncedAt, status: 'pending' });
});

test('is syncing during a run', async () => {
  const { phone } = await launchSyncedDevices();
  phone.cloudApi.pauseResponses();

  phone.stores.sync.requestRun();
  await flushPromises();

  expect(phone.getStatus()).toBe('syncing');
});

test('schedules one more run for any number of triggers during a run', async () => {
  const { phone } = await launchSyncedDevices();
  const resumeResponses = phone.cloudApi.pauseResponses();
  phone.stores.sync.requestRun();
  await flushPromises();

  phone.stores.sync.requestRun();
  phone.stores.sync.requestRun();
  resumeResponses();
  await phone.waitUntilIdle();

  expect(phone.cloudApi.requests).toEqual(['fetchChanges', 'fetchChanges']);
});

test('keeps an edit that is made while the previous version is being uploaded', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  const resumeResponses = phone.cloudApi.pauseResponses();
  phone.stores.robots.renameRobot(ROBOT.id, 'First');
  await flushPromises();

  phone.stores.robots.renameRobot(ROBOT.id, 'Second');
  resumeResponses();
  await phone.waitUntilIdle();

  await tablet.runSync();
  expect(tablet.findRobot()?.name).toBe('Second');
});

test('skips a pulled robot that is queued', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  tablet.stores.robots.renameRobot(ROBOT.id, 'Remote');
  await tablet.waitUntilIdle();
  phone.cloudApi.setFault('serverError', 'putRobot');

  phone.stores.robots.renameRobot(ROBOT.id, 'Local');
  await phone.waitUntilIdle();

  expect(phone.cloudApi.requests).toContain('fetchChanges');
  expect(phone.findRobot()?.name).toBe('Local');
});

test.each(['network', 'timeout', 'unauthorized'] as const)(
  'stops at the first request that fails with %s, and changes only the status',
  async (reason) => {
    const { phone } = await launchSyncedDevices();
    phone.networkMonitor.setConnected(false);
    phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
    phone.stores.robots.renameRobot(OTHER_ROBOT.id, 'Nut');
    await phone.waitUntilIdle();
    const records = phone.stores.recordStore.getState();
    phone.cloudApi.setFault(reason);

    phone.networkMonitor.setConnected(true);
    await phone.waitUntilIdle();

    expect(phone.cloudApi.requests).toEqual(['putRobot']);
    expect(phone.getStatus()).toBe('error');
    expect(phone.stores.recordStore.getState()).toBe(records);
  },
);

test('queues the profile of a robot that is refused with a 404, without retrying', async () => {
  const { phone } = await launchSyncedDevices();
  phone.cloudApi.setFault('unknownProfile', 'putRobot');
  phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  await phone.waitUntilIdle();
  phone.cloudApi.setFault(null);

  await phone.runSync();

  expect(phone.cloudApi.requests).toEqual([
    'putRobot',
    'fetchChanges',
    'putProfile',
    'putRobot',
    'fetchChanges',
  ]);
});

describe('with one profile more than the account holds', () => {
  async function launchBeyondLimit() {
    const { phone, tablet } = await launchSyncedDevices();
    for (let count = 1; count < MAX_PROFILES_PER_ACCOUNT; count += 1) {
      phone.stores.profiles.createProfile(PROFILE);
    }
    const refusedProfile = phone.stores.profiles.createProfile(PROFILE);
    const refusedRobotId = startNewRobot(phone.stores, refusedProfile.id);
    phone.stores.drafts.saveDraft(refusedRobotId, 'Extra');
    await phone.waitUntilIdle();
    return { phone, tablet, refusedRobotId };
  }

  test('reports the refusal and still uploads other records', async () => {
    const { phone, tablet } = await launchBeyondLimit();

    phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
    await phone.waitUntilIdle();

    await tablet.runSync();
    expect(phone.getFailure()).toBe('tooManyProfiles');
    expect(tablet.findRobot()?.name).toBe('Bolt');
  });

  test('uploads the refused profile and its robot once there is room', async () => {
    const { phone, tablet, refusedRobotId } = await launchBeyondLimit();

    phone.stores.profiles.deleteProfile(PROFILE.id);
    await phone.waitUntilIdle();

    await tablet.runSync();
    expect(tablet.findRobot(refusedRobotId)?.name).toBe('Extra');
    expect(phone.getFailure()).toBeNull();
  });
});
