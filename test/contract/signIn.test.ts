import type { CloudResult } from '@/services/api/CloudApi';

import { createFailure, EMPTY_SUCCESS, unwrapResult } from '../fakes/cloud/cloudResults';
import { generateTestEmail } from '../server/support/startTestServer';
import { CLOUD_BACKENDS, type CloudBackend } from './cloudBackends';

/** Sends the requests in parallel, and counts each failure reason and `ok`. */
async function countOutcomes(
  requestCount: number,
  sendRequest: () => Promise<CloudResult<unknown>>,
) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.all(Array.from({ length: requestCount }, sendRequest))) {
    const outcome = result.status === 'ok' ? 'ok' : result.reason;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe.each(CLOUD_BACKENDS)('%s', (_name, startBackend) => {
  let backend: CloudBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  async function requestCode(email = generateTestEmail()) {
    await unwrapResult(backend.api.requestCode(email, 'en'));
    const code = backend.getLatestCode(email);
    return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
  }

  async function exhaustCodes(codeCount: number) {
    const email = generateTestEmail();
    for (let index = 0; index < codeCount; index++) {
      const { wrongCode } = await requestCode(email);
      await countOutcomes(5, () => backend.api.createSession(email, wrongCode));
    }
    return email;
  }

  test('gives two sign-ins of an address one account and different tokens', async () => {
    const email = generateTestEmail();

    const firstSession = await backend.signIn(email);
    const secondSession = await backend.signIn(email);

    expect(secondSession.accountId).toBe(firstSession.accountId);
    expect(secondSession.token).not.toBe(firstSession.token);
  });

  test('accepts an address with capitals and a code with spaces', async () => {
    const { email, code } = await requestCode();

    const result = await backend.api.createSession(
      ` ${email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}\n`,
    );

    expect(result.status).toBe('ok');
  });

  test('refuses a malformed address', async () => {
    const result = await backend.api.requestCode('parent@', 'en');

    expect(result).toEqual(createFailure('invalidRequest'));
  });

  test('refuses the code of another address', async () => {
    const { code } = await requestCode();

    const result = await backend.api.createSession(generateTestEmail(), code);

    expect(result).toEqual(createFailure('expiredCode'));
  });

  test('accepts a code once, also in parallel', async () => {
    const { email, code } = await requestCode();

    const counts = await countOutcomes(8, () => backend.api.createSession(email, code));

    expect(counts).toEqual({ ok: 1, expiredCode: 7 });
  });

  test.each([
    [9, { status: 'ok' }],
    [10, createFailure('expiredCode')],
  ])('answers a code aged %i minutes with %j', async (ageMinutes, expectedResult) => {
    const { email, code } = await requestCode();
    await backend.ageCodes(ageMinutes);

    const result = await backend.api.createSession(email, code);

    expect(result).toMatchObject(expectedResult);
  });

  test('refuses a code once a newer one was sent', async () => {
    const { email, code } = await requestCode();
    await requestCode(email);

    const result = await backend.api.createSession(email, code);

    expect(result).toEqual(createFailure('wrongCode'));
  });

  test('accepts the right code as the fifth attempt', async () => {
    const { email, code, wrongCode } = await requestCode();
    await countOutcomes(4, () => backend.api.createSession(email, wrongCode));

    const result = await backend.api.createSession(email, code);

    expect(result.status).toBe('ok');
  });

  test('refuses the right code as the sixth attempt', async () => {
    const email = await exhaustCodes(1);

    const result = await backend.api.createSession(email, backend.getLatestCode(email));

    expect(result).toEqual(createFailure('tooManyAttempts'));
  });

  test('compares only five of thirty parallel attempts', async () => {
    const { email, wrongCode } = await requestCode();

    const counts = await countOutcomes(30, () => backend.api.createSession(email, wrongCode));

    expect(counts).toEqual({ wrongCode: 5, tooManyAttempts: 25 });
  });

  test('sends only five of twelve codes requested in parallel', async () => {
    const email = generateTestEmail();

    const counts = await countOutcomes(12, () => backend.api.requestCode(email, 'en'));

    expect(counts).toEqual({ ok: 5, tooManyCodes: 7 });
  });

  test('sends a sixth code after an hour', async () => {
    const email = generateTestEmail();
    await countOutcomes(5, () => backend.api.requestCode(email, 'en'));
    await backend.ageCodes(60);

    const result = await backend.api.requestCode(email, 'en');

    expect(result).toEqual(EMPTY_SUCCESS);
  });

  test.each([
    [15, 0, { status: 'ok' }],
    [20, 0, createFailure('signInLocked')],
    [20, 23, createFailure('signInLocked')],
    [20, 25, { status: 'ok' }],
  ])(
    'answers a new code after %i wrong attempts and %i hours with %j',
    async (attemptCount, ageHours, expectedResult) => {
      const email = await exhaustCodes(attemptCount / 5);
      await backend.ageCodes(ageHours * 60);
      const { code } = await requestCode(email);

      const result = await backend.api.createSession(email, code);

      expect(result).toMatchObject(expectedResult);
    },
  );
});
