import { seedAccount } from '../contract/cloudBackends';
import { createFailure } from '../fakes/cloud/cloudResults';
import { generateTestId } from '../fakes/createFakeIdGenerator';
import { createTestProfile } from '../support/recordFactories';
import { generateTestEmail, startTestServer, type TestServer } from './support/startTestServer';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
  // The start-up line names the server's own IP address.
  server.logLines.length = 0;
});
afterEach(() => server.close());

/** Returns every row of every table except the migration records, as JSON. */
async function dumpRows(): Promise<string[]> {
  const tables = await server.database.queryRows<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  const queries = tables.map(
    ({ tablename }) => `select to_json(t)::text as json from ${tablename} t`,
  );
  const rows = await server.database.queryRows<{ json: string }>(queries.join(' union all '));
  return rows.map(({ json }) => json);
}

/** Does not match the same digits inside a hash, a timestamp or a duration. */
function createCodePattern(email: string): RegExp {
  return new RegExp(`(?<![\\w.])${server.getLatestCode(email)}\\b`);
}

test('stores no address, code or token in clear text', async () => {
  const { email, token, profile } = await seedAccount(server);

  const dump = (await dumpRows()).join('\n');

  expect(dump).toContain(profile.id);
  expect(dump).not.toContain(email);
  expect(dump).not.toContain(token);
  expect(dump).not.toMatch(createCodePattern(email));
});

test('keeps only the sign-in counters of a deleted account', async () => {
  const { api, token } = await seedAccount(server);
  await api.deleteProfile(token, generateTestId());

  await api.deleteAccount(token);

  expect(await dumpRows()).toEqual([expect.stringContaining('wrong_attempt_count')]);
});

test('logs requests without an address, code, token, name or id', async () => {
  const { email, token, profile, robot } = await seedAccount(server);

  const log = server.logLines.join('');

  expect(log).toContain('/sync/robots/:id');
  expect(log).not.toMatch(createCodePattern(email));
  for (const value of [email, '127.0.0.1', token, profile.nickname, robot.name, robot.id]) {
    expect(log).not.toContain(value);
  }
});

test('logs an SMTP refusal without the address that it quotes', async () => {
  const email = generateTestEmail();
  server.smtpServer.refusedRecipients.add(email);

  await server.api.requestCode(email, 'en');

  expect(server.logLines.join('')).toContain('EENVELOPE');
  expect(server.logLines.join('')).not.toContain(email);
});

test('logs a database error without the nickname that it quotes', async () => {
  const { token } = await server.signIn();
  await server.database.queryRows(
    `alter table profiles add check ((record->>'nickname')::int > 0)`,
  );

  const result = await server.api.putProfile(token, createTestProfile({ nickname: 'Wilhelmina' }));

  expect(result).toEqual(createFailure('serverError'));
  expect(server.logLines.join('')).toContain('"code":"22P02"');
  expect(server.logLines.join('')).not.toContain('Wilhelmina');
});

test('forbids caching of account data', async () => {
  const { token } = await server.signIn();

  const response = await fetch(`${server.url}/sync`, {
    headers: { authorization: `Bearer ${token}` },
  });

  expect(response.headers.get('cache-control')).toBe('no-store');
});
