import type { Robot } from '@/domain/records';
import type { CloudApi } from '@/services/api/CloudApi';
import { createHttpCloudApi } from '@/services/api/createHttpCloudApi';

import { TEST_LOGIN_CODE, TEST_LOGIN_DOMAIN } from '../../dev/testLogin';
import { createNextVersion, seedAccount } from '../contract/cloudBackends';
import { createFailure, createSuccess, unwrapResult } from '../fakes/cloud/cloudResults';
import { blockWrites } from './support/blockWrites';
import { startProcess } from './support/startProcess';
import {
  generateTestEmail,
  startTestServer,
  TEST_REQUEST_TIMEOUT_MS,
  TEST_SENDER,
  type TestServer,
} from './support/startTestServer';

/** Supplies the database, the SMTP server and seeded accounts to the process under test. */
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function startMain(databaseUrl = server.database.url) {
  return startProcess('server/main.ts', {
    DATABASE_URL: databaseUrl,
    SMTP_URL: server.smtpServer.url,
    MAIL_FROM: TEST_SENDER,
    HOST: '127.0.0.1',
    PORT: '0',
  });
}

/** Sends a robot edit with `putRobot` and returns when its transaction waits for a lock. */
async function startBlockedWrite<Result>(putRobot: (token: string, robot: Robot) => Result) {
  const { token, robot } = await seedAccount(server);
  const editedRobot = createNextVersion(robot);
  const { waitForBlockedTransactions, releaseLock } = await blockWrites(server.database, 'robots');
  const write = putRobot(token, editedRobot);
  await waitForBlockedTransactions(1);
  return { token, editedRobot, write, releaseLock };
}

test('exits with a message that names every missing setting', async () => {
  const { exitCode, output } = await startProcess('server/main.ts', {}).waitForExit();

  const names = output.match(/\w+(?= is missing)/g);
  expect(exitCode).toBe(1);
  expect(names).toEqual(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PORT']);
});

test('exits with the cause when the database cannot be opened', async () => {
  const { exitCode, output } = await startMain(
    server.database.url.replace('_test_', '_missing_'),
  ).waitForExit();

  expect(exitCode).toBe(1);
  expect(output).toMatch(/DATABASE_URL: .*boltlings_missing_/);
});

test('completes a request in progress after SIGTERM, then exits with status 0', async () => {
  const main = startMain();
  const url = await main.waitForUrl();
  // Like a proxy, fetch keeps its connection open for as long as the server allows.
  const { editedRobot, write, releaseLock } = await startBlockedWrite((token, robot) =>
    fetch(`${url}/sync/robots/${robot.id}`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(robot),
    }).then((response) => response.json()),
  );

  const exit = main.stopProcess();
  await main.waitForOutput(/server stopping/);
  await releaseLock();

  expect(await write).toEqual(editedRobot);
  expect((await exit).exitCode).toBe(0);
});

describe('while running', () => {
  let main: ReturnType<typeof startMain>;
  let api: CloudApi;
  beforeAll(async () => {
    main = startMain();
    api = createHttpCloudApi(await main.waitForUrl(), TEST_REQUEST_TIMEOUT_MS);
  });
  afterAll(() => main.stopProcess());

  test('accepts the code that it mailed', async () => {
    const email = generateTestEmail();
    await unwrapResult(api.requestCode(email, 'en'));

    const result = await api.createSession(email, server.getLatestCode(email));

    expect(result.status).toBe('ok');
  });

  test('refuses the test login', async () => {
    const email = `parent@${TEST_LOGIN_DOMAIN}`;
    await unwrapResult(api.requestCode(email, 'en'));

    const result = await api.createSession(email, TEST_LOGIN_CODE);

    expect(result).toEqual(createFailure('wrongCode'));
  });

  test('fails requests during a database outage and recovers afterwards', async () => {
    const { token } = await seedAccount(server);
    const resultBeforeOutage = createSuccess(await unwrapResult(api.fetchChanges(token, null)));

    await server.database.setAcceptsConnections(false);
    await server.database.terminateConnections();
    const resultDuringOutage = await api.fetchChanges(token, null);
    await server.database.setAcceptsConnections(true);

    expect(resultDuringOutage).toEqual(createFailure('serverError'));
    expect(await api.fetchChanges(token, null)).toEqual(resultBeforeOutage);
  });

  test('survives the loss of a connection inside a transaction', async () => {
    const { token, editedRobot, write, releaseLock } = await startBlockedWrite(api.putRobot);

    await server.database.terminateConnections();
    await releaseLock();

    expect(await write).toEqual(createFailure('serverError'));
    expect(await api.putRobot(token, editedRobot)).toEqual(createSuccess(editedRobot));
  });
});
