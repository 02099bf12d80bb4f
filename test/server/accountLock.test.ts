import { getDifferenceMs } from '@/domain/timestamps';

import { createNextVersion, seedAccount } from '../contract/cloudBackends';
import { createFailure } from '../fakes/cloud/cloudResults';
import { blockWrites } from './support/blockWrites';
import { startTestServer, type TestServer } from './support/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('does not advance the cursor past a write that commits late', async () => {
  const { api, token, profile, robot, fetchChanges } = await seedAccount(server);
  const robotsLock = await blockWrites(server.database, 'robots');
  const slowWrite = api.putRobot(token, createNextVersion(robot));
  await robotsLock.waitForBlockedTransactions(1);
  const laterWrite = api.putProfile(token, createNextVersion(profile));
  await robotsLock.waitForBlockedTransactions(2);

  const { serverTime } = await fetchChanges();
  await robotsLock.releaseLock();
  await Promise.all([slowWrite, laterWrite]);

  expect(await fetchChanges(serverTime)).toMatchObject({
    robots: [createNextVersion(robot)],
    profiles: [createNextVersion(profile)],
  });
});

test('assigns a change time 1 ms after the last when the clock has gone back', async () => {
  const { api, token, accountId, robot, fetchChanges } = await seedAccount(server);
  await server.database.queryRows(
    `update accounts set last_changed_at = now() + interval '1 day' where id = $1`,
    [accountId],
  );
  const { serverTime } = await fetchChanges();

  await api.putRobot(token, createNextVersion(robot));

  const changes = await fetchChanges(serverTime);
  expect(changes.robots).toHaveLength(1);
  expect(getDifferenceMs(changes.serverTime, serverTime)).toBe(1);
});

test('answers a write that waited for the deletion of its account with 401', async () => {
  const { api, token, profile } = await seedAccount(server);
  const soundsLock = await blockWrites(server.database, 'sounds');
  const deletion = api.deleteAccount(token);
  await soundsLock.waitForBlockedTransactions(1);

  const write = api.putProfile(token, createNextVersion(profile));
  await soundsLock.waitForBlockedTransactions(2);
  await Promise.all([soundsLock.releaseLock(), deletion]);

  expect(await write).toEqual(createFailure('unauthorized'));
});
