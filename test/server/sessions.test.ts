import { createFailure } from '../fakes/cloud/cloudResults';
import { generateTestEmail, startTestServer, type TestServer } from './support/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function ageSessions(dayCount: number) {
  return server.database.queryRows(
    'update sessions set last_used_at = last_used_at - make_interval(days => $1)',
    [dayCount],
  );
}

test('issues a token of 256 bits', async () => {
  const { token } = await server.signIn();

  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
});

test('refuses a token after 180 days without use', async () => {
  const { token } = await server.signIn();
  await ageSessions(180);

  const result = await server.api.fetchChanges(token, null);

  expect(result).toEqual(createFailure('unauthorized'));
});

test('accepts a token that is used every 179 days', async () => {
  const { token } = await server.signIn();
  await ageSessions(179);
  await server.api.fetchChanges(token, null);
  await ageSessions(179);

  const result = await server.api.fetchChanges(token, null);

  expect(result.status).toBe('ok');
});

test('deletes only expired codes and sessions at start', async () => {
  await server.signIn();
  await ageSessions(180);
  await server.ageCodes(25 * 60);
  await server.signIn();

  await server.startInstance();

  expect(await server.database.queryRows('select from sessions')).toHaveLength(1);
  expect(await server.database.queryRows('select from sign_in_codes')).toHaveLength(1);
});

describe('with two server instances', () => {
  test('one accepts the code that the other sent', async () => {
    const otherInstance = await server.startInstance();
    const email = generateTestEmail();
    await server.api.requestCode(email, 'en');

    const result = await otherInstance.api.createSession(email, server.getLatestCode(email));

    expect(result.status).toBe('ok');
  });

  test('one refuses a token as soon as the other revokes it', async () => {
    const otherInstance = await server.startInstance();
    const { token } = await server.signIn();
    await server.api.fetchChanges(token, null);

    await otherInstance.api.deleteSession(token);

    expect(await server.api.fetchChanges(token, null)).toEqual(createFailure('unauthorized'));
  });

  test('parallel attempts on both share the limit of five', async () => {
    const otherInstance = await server.startInstance({ generateCode: () => '111111' });
    const email = generateTestEmail();
    await otherInstance.api.requestCode(email, 'en');

    const results = await Promise.all(
      [server, otherInstance].flatMap(({ api }) =>
        Array.from({ length: 8 }, () => api.createSession(email, '222222')),
      ),
    );

    const comparedAttempts = results.filter(
      (result) => result.status === 'failed' && result.reason === 'wrongCode',
    );
    expect(comparedAttempts).toHaveLength(5);
  });
});
