import { setImmediate as flushPromises } from 'node:timers/promises';

import { DISK_FULL_ERROR, OTHER_ROBOT, PROFILE, ROBOT } from '../testDevice';
import { deleteAndPurgeRobot, launchSyncedDevices } from './syncDevice';

const OTHER_EMAIL = 'alex@family.test';

test.each(['signOut', 'deleteAccount'] as const)('keeps the records after %s', async (action) => {
  const { phone } = await launchSyncedDevices();

  await phone.stores.account[action]();
  await phone.launchAndSync();

  expect(phone.listRobots()).toEqual([ROBOT, OTHER_ROBOT]);
});

test.each([
  ['signOut', 'deleteSession'],
  ['deleteAccount', 'deleteAccount'],
] as const)('makes no further request after %s', async (action, request) => {
  const { phone } = await launchSyncedDevices();

  await phone.stores.account[action]();
  await phone.launchAndSync();
  phone.stores.profiles.editProfile(PROFILE.id, { nickname: 'Mimi' });
  await phone.runSync();

  expect(phone.cloudApi.requests).toEqual([request]);
});

test('no longer counts the records as copied after the account is deleted', async () => {
  const { phone } = await launchSyncedDevices();

  await phone.stores.account.deleteAccount();

  expect(phone.getStatus()).toBe('pending');
});

test('signs out without a connection', async () => {
  const { phone } = await launchSyncedDevices();
  phone.cloudApi.setFault('network');

  await phone.stores.account.signOut();

  expect(await phone.tokenStore.readCredentials()).toBeNull();
});

test('sends nothing more after a 401', async () => {
  const { phone, tablet } = await launchSyncedDevices();
  await tablet.stores.account.deleteAccount();
  await phone.runSync();

  phone.stores.robots.renameRobot(ROBOT.id, 'Bolt');
  await phone.waitUntilIdle();

  expect(phone.cloudApi.requests).toEqual(['fetchChanges']);
  expect(phone.getFailure()).toBe('unauthorized');
});

test('uploads a deletion made while signed out after a sign-in to the same account', async () => {
  const { phone, tablet, createCredentials } = await launchSyncedDevices();
  await phone.stores.account.signOut();
  deleteAndPurgeRobot(phone);

  await phone.stores.account.signIn(createCredentials(), true);
  await phone.waitUntilIdle();

  await tablet.runSync();
  expect(tablet.listRobots()).toEqual([OTHER_ROBOT]);
});

test('uploads every record and no queued deletion to another account', async () => {
  const { phone, createCredentials, fetchCloudCopy } = await launchSyncedDevices();
  await phone.stores.account.signOut();
  deleteAndPurgeRobot(phone);
  phone.stores.profiles.deleteProfile(phone.stores.profiles.createProfile(PROFILE).id);

  await phone.stores.account.signIn(createCredentials(OTHER_EMAIL), true);
  await phone.waitUntilIdle();

  expect(await fetchCloudCopy(OTHER_EMAIL)).toMatchObject({
    profiles: [PROFILE],
    robots: [OTHER_ROBOT],
    deletedProfileIds: [],
  });
});

test('pulls another account from its start', async () => {
  const { phone, createCredentials } = await launchSyncedDevices();
  const credentials = createCredentials(OTHER_EMAIL);
  const fetchChanges = jest.spyOn(phone.cloudApi, 'fetchChanges');

  await phone.stores.account.signIn(credentials, true);
  await phone.waitUntilIdle();

  expect(fetchChanges.mock.calls).toEqual([[credentials.token, null]]);
});

test('completes an account switch that a crash interrupted after the token was stored', async () => {
  const { phone, createCredentials, fetchCloudCopy } = await launchSyncedDevices();
  await phone.tokenStore.writeCredentials(createCredentials(OTHER_EMAIL));

  await phone.launchAndSync();

  expect((await fetchCloudCopy(OTHER_EMAIL)).robots).toEqual([ROBOT, OTHER_ROBOT]);
});

test.each([
  ['changes', null],
  ['401', 'unauthorized'],
] as const)('discards the %s in a response to an earlier sign-in', async (_, fault) => {
  const { phone, tablet, createCredentials } = await launchSyncedDevices();
  tablet.stores.profiles.deleteProfile(PROFILE.id);
  await tablet.waitUntilIdle();
  const resumeResponses = phone.cloudApi.pauseResponses();
  phone.cloudApi.setFault(fault);
  phone.stores.sync.requestRun();
  await flushPromises();
  phone.cloudApi.setFault(null);

  await phone.stores.account.signOut();
  await phone.stores.account.signIn(createCredentials(OTHER_EMAIL), true);
  resumeResponses();
  await phone.waitUntilIdle();

  expect(phone.listProfiles()).toEqual([PROFILE]);
  expect(phone.getStatus()).toBe('idle');
});

test('stays signed out when the recordings choice cannot be stored', async () => {
  const { phone, createCredentials } = await launchSyncedDevices();
  await phone.stores.account.signOut();
  phone.storage.setWriteError(DISK_FULL_ERROR);

  const result = await phone.stores.account.signIn(createCredentials(), false);

  expect(result).toEqual({ status: 'failed', reason: 'storage' });
  expect(await phone.tokenStore.readCredentials()).toBeNull();
});

test('loads the records when the credentials cannot be read', async () => {
  const { phone } = await launchSyncedDevices();
  jest.spyOn(phone.tokenStore, 'readCredentials').mockRejectedValue(new Error('keystore failure'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await phone.launchAndSync();

  expect(phone.listRobots()).toEqual([ROBOT, OTHER_ROBOT]);
});
