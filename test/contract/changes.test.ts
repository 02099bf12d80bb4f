import { unwrapResult } from '../fakes/cloud/cloudResults';
import { createTestRobot, createTestRobots } from '../support/recordFactories';
import {
  CLOUD_BACKENDS,
  createTombstone,
  seedAccount,
  SOUND_BYTES,
  type CloudBackend,
} from './cloudBackends';

describe.each(CLOUD_BACKENDS)('%s', (_name, startBackend) => {
  let backend: CloudBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  test('returns every record without a cursor', async () => {
    const { profile, robot, sound, fetchChanges } = await seedAccount(backend);

    const changes = await fetchChanges(null);

    expect(changes).toMatchObject({ profiles: [profile], robots: [robot], sounds: [sound] });
  });

  test('returns only soundIds and the same serverTime when nothing has changed', async () => {
    const { sound, fetchChanges } = await seedAccount(backend);
    const { serverTime } = await fetchChanges();

    const changes = await fetchChanges(serverTime);

    expect(changes).toEqual({
      profiles: [],
      robots: [],
      sounds: [],
      deletedProfileIds: [],
      soundIds: [sound.id],
      soundsRemovedAt: null,
      serverTime,
    });
  });

  test('does not treat repeated uploads as changes', async () => {
    const { api, token, profile, robot, sound, fetchChanges } = await seedAccount(backend);
    const { serverTime } = await fetchChanges();

    await api.putProfile(token, profile);
    await api.putRobot(token, robot);
    await api.uploadSound(token, sound, SOUND_BYTES);

    expect((await fetchChanges()).serverTime).toBe(serverTime);
  });

  test('returns a late upload whose updatedAt precedes the cursor', async () => {
    const { api, token, profile, fetchChanges } = await seedAccount(backend);
    const { serverTime } = await fetchChanges();
    const robot = createTestRobot({ profileId: profile.id, updatedAt: '2001-01-01T00:00:00.000Z' });

    await api.putRobot(token, robot);

    expect((await fetchChanges(serverTime)).robots).toEqual([robot]);
  });

  test('returns the tombstone of a robot that was deleted after the cursor', async () => {
    const { api, token, robot, fetchChanges } = await seedAccount(backend);
    const { serverTime } = await fetchChanges();

    await api.putRobot(token, createTombstone(robot));

    expect((await fetchChanges(serverTime)).robots).toEqual([createTombstone(robot)]);
  });

  test('reports a profile deletion once, also when it is repeated', async () => {
    const { api, token, profile, fetchChanges } = await seedAccount(backend);
    const { serverTime } = await fetchChanges();

    await api.deleteProfile(token, profile.id);
    const firstChanges = await fetchChanges(serverTime);
    await unwrapResult(api.deleteProfile(token, profile.id));
    const secondChanges = await fetchChanges(firstChanges.serverTime);

    expect(firstChanges.deletedProfileIds).toEqual([profile.id]);
    expect(secondChanges.deletedProfileIds).toEqual([]);
  });

  test('gives a client that polls during concurrent writes each robot exactly once', async () => {
    const { api, token, profile, fetchChanges } = await seedAccount(backend);
    const queues = Array.from({ length: 6 }, () => createTestRobots(30, { profileId: profile.id }));
    let cursor = (await fetchChanges()).serverTime;
    let isWriting = true;
    const receivedIds: string[] = [];
    async function pullChanges() {
      const { robots, serverTime } = await fetchChanges(cursor);
      receivedIds.push(...robots.map(({ id }) => id));
      cursor = serverTime;
    }

    const writers = queues.map(async (queue) => {
      for (const robot of queue) {
        await unwrapResult(api.putRobot(token, robot));
      }
    });
    const writes = Promise.all(writers).finally(() => {
      isWriting = false;
    });
    while (isWriting) {
      await pullChanges();
    }
    await writes;
    await pullChanges();

    const expectedIds = queues.flat().map(({ id }) => id);
    expect(receivedIds.sort()).toEqual(expectedIds.sort());
  });
});
