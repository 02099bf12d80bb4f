import { createServer } from 'node:net';

import { createHttpCloudApi } from '@/services/api/createHttpCloudApi';

import { PREVIEW_URL } from '../../dev/ports';
import { TEST_LOGIN_CODE, TEST_LOGIN_DOMAIN } from '../../dev/testLogin';
import { createTestDatabase, type TestDatabase } from './support/createTestDatabase';
import { listenOnLoopback } from './support/listenOnLoopback';
import { startProcess } from './support/startProcess';
import { TEST_REQUEST_TIMEOUT_MS } from './support/startTestServer';

function startDevServer(databaseUrl: string) {
  return startProcess('dev/server.ts', { DATABASE_URL: databaseUrl, API_PORT: '0' });
}

test('prints one line and exits with status 0 when PostgreSQL is unreachable', async () => {
  const refusingServer = createServer((socket) => socket.destroy());
  const address = await listenOnLoopback(refusingServer);

  const { exitCode, output } = await startDevServer(`postgres://app@${address}/app`).waitForExit();

  refusingServer.close();
  expect(exitCode).toBe(0);
  expect(output.trim().split('\n')).toEqual([expect.stringContaining('cannot use PostgreSQL')]);
});

describe('started without its database', () => {
  let database: TestDatabase;
  let devServer: ReturnType<typeof startDevServer>;
  let url: string;
  beforeAll(async () => {
    database = await createTestDatabase();
    await database.dropDatabase();
    devServer = startDevServer(database.url);
    url = await devServer.waitForUrl();
  });
  afterAll(async () => {
    await devServer.stopProcess();
    await database.dropDatabase();
  });

  test('accepts the test login', async () => {
    const api = createHttpCloudApi(url, TEST_REQUEST_TIMEOUT_MS);
    const email = `parent@${TEST_LOGIN_DOMAIN}`;
    await api.requestCode(email, 'en');

    const result = await api.createSession(email, TEST_LOGIN_CODE);

    expect(result.status).toBe('ok');
  });

  test('prints a working code for any other address', async () => {
    const api = createHttpCloudApi(url, TEST_REQUEST_TIMEOUT_MS);
    await api.requestCode('parent@family.test', 'en');

    const code = await devServer.waitForOutput(/(?<=parent@family\.test.*)\d{6}/);

    expect((await api.createSession('parent@family.test', code)).status).toBe('ok');
  });

  test('allows the preview a PUT with a token', async () => {
    const { headers } = await fetch(`${url}/sync/robots/1`, {
      method: 'OPTIONS',
      headers: {
        origin: PREVIEW_URL,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization',
      },
    });

    expect(headers.get('access-control-allow-methods')).toContain('PUT');
    expect(headers.get('access-control-allow-headers')).toBe('authorization');
  });

  test.each([
    [PREVIEW_URL, PREVIEW_URL],
    ['https://other.test', null],
  ])('sends origin %s a 401 whose allowed origin is %s', async (origin, expectedOrigin) => {
    const response = await fetch(`${url}/sync`, { headers: { origin } });

    expect(response.status).toBe(401);
    expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  });
});
