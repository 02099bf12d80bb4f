import { getItem } from '@/domain/arrays';
import { addMilliseconds } from '@/domain/timestamps';

import { createFailure, createSuccess, unwrapResult } from '../fakes/cloud/cloudResults';
import {
  createTestPlacement,
  createTestProfile,
  createTestResult,
  createTestRobot,
  createTestRobots,
} from '../support/recordFactories';
import {
  CLOUD_BACKENDS,
  createNextVersion,
  createTombstone,
  seedAccount,
  type CloudBackend,
  type TestAccount,
} from './cloudBackends';

describe.each(CLOUD_BACKENDS)('%s', (_name, startBackend) => {
  let backend: CloudBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  test('stores every field of a newer robot, an unknown partId included', async () => {
    const { api, token, robot, fetchChanges } = await seedAccount(backend);
    const editedRobot = createNextVersion(robot, {
      name: `O'Bolt "2" & 小明`,
      parts: [createTestPlacement('torso', 'torso-of-a-newer-app')],
      lastTest: createTestResult({ walked: true, distanceM: -1 / 3 }),
    });

    const result = await api.putRobot(token, editedRobot);

    expect(result).toEqual(createSuccess(editedRobot));
    expect((await fetchChanges()).robots).toEqual([editedRobot]);
  });

  test.each([0, 1])('keeps the stored robot when an edit is %i ms older', async (ageMs) => {
    const { api, token, robot, fetchChanges } = await seedAccount(backend);
    const updatedAt = addMilliseconds(robot.updatedAt, -ageMs);

    const result = await api.putRobot(token, { ...robot, name: 'Stale', soundId: null, updatedAt });

    expect(result).toEqual(createSuccess(robot));
    expect(await fetchChanges()).toMatchObject({ robots: [robot], soundIds: [robot.soundId] });
  });

  test('keeps the latest of parallel edits', async () => {
    const { api, token, robot, fetchChanges } = await seedAccount(backend);
    const versions = [9, 3, 7, 1, 8, 2, 6, 4].map((offsetMs) => ({
      ...robot,
      updatedAt: addMilliseconds(robot.updatedAt, offsetMs),
    }));

    await Promise.all(versions.map((version) => api.putRobot(token, version)));

    expect((await fetchChanges()).robots).toEqual([versions[0]]);
  });

  test('keeps two robots that claim the same slot', async () => {
    const { api, token, robot, fetchChanges } = await seedAccount(backend);
    const { profileId, showroomSlot } = robot;
    const otherRobot = createTestRobot({ profileId, showroomSlot });

    await api.putRobot(token, otherRobot);

    expect((await fetchChanges()).robots).toEqual([robot, otherRobot]);
  });

  test('refuses a robot of an unknown profile', async () => {
    const { token } = await backend.signIn();

    const result = await backend.api.putRobot(token, createTestRobot());

    expect(result).toEqual(createFailure('unknownProfile'));
  });

  test('refuses a robot of a deleted profile', async () => {
    const { api, token, robot } = await seedAccount(backend);
    await api.deleteProfile(token, robot.profileId);

    const result = await api.putRobot(token, createNextVersion(robot));

    expect(result).toEqual(createFailure('profileDeleted'));
  });

  test('refuses to move a robot to another profile', async () => {
    const { api, token, robot } = await seedAccount(backend);
    const { id: profileId } = await unwrapResult(api.putProfile(token, createTestProfile()));

    const result = await api.putRobot(token, createNextVersion(robot, { profileId }));

    expect(result).toEqual(createFailure('invalidRequest'));
  });

  test('answers an edit that is older than the deletion with the tombstone', async () => {
    const { api, token, robot } = await seedAccount(backend);
    const tombstone = await unwrapResult(api.putRobot(token, createTombstone(robot)));

    const result = await api.putRobot(token, robot);

    expect(result).toEqual(createSuccess(tombstone));
  });

  test('revives a deleted robot with a newer edit', async () => {
    const { api, token, robot, fetchChanges } = await seedAccount(backend);
    const { updatedAt } = await unwrapResult(api.putRobot(token, createTombstone(robot)));
    const restoredRobot = createNextVersion({ ...robot, updatedAt });

    await api.putRobot(token, restoredRobot);

    expect((await fetchChanges()).robots).toEqual([restoredRobot]);
  });

  describe('with 240 live robots and a tombstone in a profile', () => {
    let account: TestAccount;
    beforeAll(async () => {
      account = await seedAccount(backend);
      const liveRobots = createTestRobots(240, { profileId: account.profile.id });
      for (const robot of [createTombstone(account.robot), ...liveRobots]) {
        await unwrapResult(account.api.putRobot(account.token, robot));
      }
    });

    test('refuses another robot', async () => {
      const { api, token, profile } = account;

      const result = await api.putRobot(token, createTestRobot({ profileId: profile.id }));

      expect(result).toEqual(createFailure('tooManyRobots'));
    });

    test('refuses a revival', async () => {
      const restoredRobot = createNextVersion(createTombstone(account.robot), { deleted: false });

      const result = await account.api.putRobot(account.token, restoredRobot);

      expect(result).toEqual(createFailure('tooManyRobots'));
    });

    test('accepts an edit', async () => {
      const liveRobot = getItem((await account.fetchChanges()).robots, 1);

      const result = await account.api.putRobot(account.token, createNextVersion(liveRobot));

      expect(result).toMatchObject({ status: 'ok', value: { deleted: false } });
    });

    test('accepts a robot of another profile', async () => {
      const { api, token } = account;
      const { id: profileId } = await unwrapResult(api.putProfile(token, createTestProfile()));

      const result = await api.putRobot(token, createTestRobot({ profileId }));

      expect(result.status).toBe('ok');
    });
  });
});
