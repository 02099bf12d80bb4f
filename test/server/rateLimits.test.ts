import { createFailure } from '../fakes/cloud/cloudResults';
import { generateTestEmail, startTestServer, type TestServer } from './support/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function postFromAddress(url: string, clientAddress: string): Promise<number> {
  const headers = { 'x-forwarded-for': clientAddress };
  const response = await fetch(`${url}/auth/session`, { method: 'POST', headers });
  return response.status;
}

test.each([
  ['POST', '/auth/code', '300'],
  ['POST', '/auth/session', '300'],
  ['GET', '/sync', '6000'],
])('limits %s %s to %s requests a minute', async (method, path, expectedLimit) => {
  const { url } = await server.startInstance();

  const { headers } = await fetch(url + path, { method });

  expect(headers.get('x-ratelimit-limit')).toBe(expectedLimit);
  expect(headers.get('x-ratelimit-reset')).toBe('60');
});

test('counts both sign-in routes against one limit for an IP address', async () => {
  const { api } = await server.startInstance({ signInRequestsPerMinute: 1 });
  await api.requestCode(generateTestEmail(), 'en');

  const result = await api.createSession(generateTestEmail(), '000000');

  expect(result).toEqual(createFailure('rateLimited'));
});

test('limits each token separately', async () => {
  const { api } = await server.startInstance({ tokenRequestsPerMinute: 1 });
  const { token } = await server.signIn();
  const otherSession = await server.signIn();

  await api.fetchChanges(token, null);

  expect(await api.deleteSounds(token)).toEqual(createFailure('rateLimited'));
  expect(await api.fetchChanges(otherSession.token, null)).toMatchObject({ status: 'ok' });
});

test('ignores X-Forwarded-For from an untrusted peer', async () => {
  const { url } = await server.startInstance({ signInRequestsPerMinute: 1 });
  await postFromAddress(url, '192.0.2.1');

  const status = await postFromAddress(url, '192.0.2.2');

  expect(status).toBe(429);
});

test('limits each client of a trusted proxy separately', async () => {
  const options = { signInRequestsPerMinute: 1, trustedProxies: ['127.0.0.1'] };
  const { url } = await server.startInstance(options);

  await postFromAddress(url, '192.0.2.1');

  expect(await postFromAddress(url, '192.0.2.1')).toBe(429);
  expect(await postFromAddress(url, '192.0.2.2')).toBe(400);
});
