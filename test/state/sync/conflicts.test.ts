import { CLOUD_BACKENDS, type CloudBackend } from '../../contract/cloudBackends';
import { unwrapResult } from '../../fakes/cloud/cloudResults';
import { generateTestEmail } from '../../server/support/startTestServer';
import { createTestPlacement, createTestResult } from '../../support/recordFactories';
import { seedProfile } from '../../support/seedStorage';
import { addSavedRecording, OTHER_ROBOT, PROFILE, RECORDING, ROBOT } from '../testDevice';
import { advanceClock, createSyncDevice, type SyncDevice } from './syncDevice';

const HOUR_MS = 3_600_000;
const REBUILT_PARTS = [createTestPlacement('torso'), createTestPlacement('head')];

describe.each(CLOUD_BACKENDS)('on %s', (_, startBackend) => {
  let backend: CloudBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  async function signInWithMailedCode(device: SyncDevice, email: string) {
    await device.launchAndSync();
    const { account } = device.stores;
    await unwrapResult(account.requestCode(email, 'en'));
    const credentials = await unwrapResult(account.redeemCode(email, backend.getLatestCode(email)));
    await account.signIn(credentials, true);
    await device.waitUntilIdle();
  }

  async function launchDevices() {
    const email = generateTestEmail();
    const phone = createSyncDevice(backend.api, null);
    const tablet = createSyncDevice(backend.api, null);
    seedProfile(phone.storage, { profile: PROFILE, robots: [ROBOT, OTHER_ROBOT] });
    await signInWithMailedCode(phone, email);
    await signInWithMailedCode(tablet, email);
    return { email, phone, tablet };
  }

  test('a new device restores profiles, robots and recordings', async () => {
    const { email, phone } = await launchDevices();
    await addSavedRecording(phone.stores);
    await phone.waitUntilIdle();
    const newDevice = createSyncDevice(backend.api, null);

    await signInWithMailedCode(newDevice, email);

    expect(newDevice.listProfiles()).toEqual([PROFILE]);
    expect(new Set(newDevice.listRobots())).toEqual(new Set(phone.listRobots()));
    expect(await newDevice.readRecording()).toEqual(RECORDING.wavBytes);
  });

  test('an offline edit that is uploaded late reaches a device that synced in between', async () => {
    const { phone, tablet } = await launchDevices();
    phone.networkMonitor.setConnected(false);
    advanceClock(-24 * HOUR_MS);
    phone.stores.robots.renameRobot(ROBOT.id, 'Late');
    advanceClock(24 * HOUR_MS);
    tablet.stores.robots.renameRobot(OTHER_ROBOT.id, 'Between');
    await tablet.waitUntilIdle();

    phone.networkMonitor.setConnected(true);
    await phone.waitUntilIdle();
    await tablet.runSync();

    expect(tablet.findRobot()?.name).toBe('Late');
  });

  test('a later test of a stale copy does not overwrite a rebuild', async () => {
    const { phone, tablet } = await launchDevices();
    phone.stores.drafts.updateDraft(ROBOT.id, { parts: REBUILT_PARTS });
    phone.stores.drafts.saveDraft(ROBOT.id, ROBOT.name);
    await phone.waitUntilIdle();
    advanceClock(HOUR_MS);

    tablet.stores.robots.recordTestResult(ROBOT.id, createTestResult());
    await tablet.waitUntilIdle();
    await phone.runSync();

    expect(phone.findRobot()).toMatchObject({ parts: REBUILT_PARTS, lastTest: null });
    expect(tablet.findRobot()).toEqual(phone.findRobot());
  });

  test('a device adopts the stored record on a tie', async () => {
    const { phone, tablet } = await launchDevices();
    phone.stores.robots.recordTestResult(ROBOT.id, createTestResult({ arenaId: 'sky' }));
    await phone.waitUntilIdle();

    tablet.stores.robots.recordTestResult(ROBOT.id, createTestResult({ arenaId: 'gap' }));
    await tablet.waitUntilIdle();

    expect(tablet.findRobot()?.lastTest?.arenaId).toBe('sky');
  });
});
