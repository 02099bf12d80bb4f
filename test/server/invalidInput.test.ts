import fc from 'fast-check';

import { seedAccount, type TestAccount } from '../contract/cloudBackends';
import { generateTestId } from '../fakes/createFakeIdGenerator';
import {
  createTestPlacement,
  createTestProfile,
  createTestResult,
  createTestRobot,
} from '../support/recordFactories';
import { startTestServer, type TestServer } from './support/startTestServer';

const BINARY_TYPE = 'application/octet-stream';

let server: TestServer;
let account: TestAccount;
beforeAll(async () => {
  server = await startTestServer();
  account = await seedAccount(server);
});
afterAll(() => server.close());

async function sendRequest(method: string, path: string, body?: string, type = 'application/json') {
  const headers = new Headers({ authorization: `Bearer ${account.token}` });
  if (body !== undefined) {
    headers.set('content-type', type);
  }
  const response = await fetch(server.url + path, { method, headers, body });
  return { status: response.status, body: await response.json() };
}

function putRobotFields(fields: object) {
  const robot = createTestRobot({ profileId: account.profile.id });
  return sendRequest('PUT', `/sync/robots/${robot.id}`, JSON.stringify({ ...robot, ...fields }));
}

function createRefusal(status: number, code: string, messagePart = '') {
  return { status, body: { code, message: expect.stringContaining(messagePart) } };
}

test.each<[string, unknown]>([
  ['id', generateTestId()],
  ['name', 'a\0b'],
  ['name', 'a\uD800'],
  ['name', '\uDC00a'],
  ['name', 'a'.repeat(21)],
  ['name', undefined],
  ['colorScheme', 9],
  ['showroomSlot', Number.MAX_SAFE_INTEGER],
  ['showroomSlot', 1.5],
  ['profileId', "' or 1=1 --"],
  ['soundId', 'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA'],
  ['parts', [createTestPlacement('torso', '\0')]],
  ['parts', [createTestPlacement('torso', '\uD83E')]],
  ['parts', [createTestPlacement('torso'), createTestPlacement('torso')]],
  ['parts', [null]],
  ['lastTest', createTestResult({ runAt: '0000-01-01T00:00:00.000Z' })],
  ['createdAt', '0000-01-01T00:00:00.000Z'],
  ['updatedAt', '9999-12-31T23:59:59.999Z'],
  ['updatedAt', '+275760-09-13T00:00:00.000Z'],
  ['updatedAt', '2026-02-30T00:00:00.000Z'],
  ['updatedAt', '2026-12-31T23:59:60.000Z'],
  ['updatedAt', `2026-03-14T09:00:00.${'1'.repeat(40)}Z`],
])('refuses a robot whose %s is %j, and names the field', async (field, value) => {
  const response = await putRobotFields({ [field]: value });

  expect(response).toEqual(createRefusal(400, 'invalidRequest', field));
});

test.each<[string, unknown]>([
  ['id', generateTestId()],
  ['nickname', 'a\0b'],
  ['nickname', '\uD800'],
  ['readingMode', 'audio'],
  ['updatedAt', '0001-01-01T00:00:00.000Z'],
])('refuses a profile whose %s is %j, and names the field', async (field, value) => {
  const profile = createTestProfile();
  const body = JSON.stringify({ ...profile, [field]: value });

  const response = await sendRequest('PUT', `/sync/profiles/${profile.id}`, body);

  expect(response).toEqual(createRefusal(400, 'invalidRequest', field));
});

test('stores no field that the record does not define', async () => {
  const response = await putRobotFields({ surname: 'Private' });

  expect(response.status).toBe(200);
  expect(await server.database.queryRows(`select from robots where record ? 'surname'`)).toEqual(
    [],
  );
});

test('never answers an arbitrary field value with a server error', async () => {
  const fields = fc.constantFrom(...Object.keys(account.robot));
  const codeUnits = fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit));
  const values = fc.oneof(fc.jsonValue(), fc.string({ unit: codeUnits }), fc.date(), fc.double());

  await fc.assert(
    fc.asyncProperty(fields, values, async (field, value) => {
      expect((await putRobotFields({ [field]: value })).status).toBeLessThan(500);
    }),
    { seed: 6, numRuns: 400 },
  );
});

test.each(['', '{', 'null', '[]', '{"__proto__":{"a":1}}', '{"email":{"$ne":null}}'])(
  'refuses the JSON body %j',
  async (body) => {
    const response = await sendRequest('POST', '/auth/code', body);

    expect(response).toEqual(createRefusal(400, 'invalidRequest'));
  },
);

test.each([
  ['a NUL character', 'a\0@family.test'],
  ['a second header line', 'a@family.test\r\nBcc: b@family.test'],
  ['two recipients', 'a@family.test,b@family.test'],
  ['too many characters', `${'a'.repeat(250)}@family.test`],
])('refuses an address with %s', async (_defect, email) => {
  const response = await sendRequest('POST', '/auth/code', JSON.stringify({ email }));

  expect(response).toEqual(createRefusal(400, 'invalidRequest', 'email'));
});

test.each([123456, '12345', '12345\0', null])('refuses the code %j', async (code) => {
  const body = JSON.stringify({ email: account.email, code });

  const response = await sendRequest('POST', '/auth/session', body);

  expect(response).toEqual(createRefusal(400, 'invalidRequest', 'code'));
});

test.each([
  ['GET', '/sync?since='],
  ['GET', '/sync?since=%00'],
  ['GET', '/sync?since=0000-01-01T00:00:00.000Z'],
  ['GET', '/sync?since=2026-01-01T00:00:00.000Z&since=2027-01-01T00:00:00.000Z'],
  ['GET', '/sync/sounds/%00'],
  ['GET', '/sync/sounds/%ED%A0%80'],
  ['GET', `/sync/sounds/${'a'.repeat(101)}`],
  ['DELETE', '/sync/profiles/1'],
])('refuses %s %s', async (method, path) => {
  const response = await sendRequest(method, path);

  expect(response).toEqual(createRefusal(400, 'invalidRequest'));
});

describe('a sound upload', () => {
  function createSoundPath(overrides: Record<string, string> = {}) {
    const { id, robotId } = account.sound;
    const query = new URLSearchParams({ robotId, durationMs: '900', filter: 'none', ...overrides });
    return `/sync/sounds/${id}?${query}`;
  }

  test.each([
    ['durationMs', ''],
    ['durationMs', '-1'],
    ['durationMs', '5001'],
    ['durationMs', '9'.repeat(30)],
    ['filter', 'echo'],
    ['robotId', '\0'],
  ])('is refused when %s is %j', async (field, value) => {
    const response = await sendRequest(
      'PUT',
      createSoundPath({ [field]: value }),
      'a',
      BINARY_TYPE,
    );

    expect(response).toEqual(createRefusal(400, 'invalidRequest', field));
  });

  test('is refused without a body', async () => {
    const response = await sendRequest('PUT', createSoundPath());

    expect(response).toEqual(createRefusal(400, 'invalidRequest'));
  });

  test('is refused as JSON', async () => {
    const response = await sendRequest('PUT', createSoundPath(), '{}');

    expect(response).toEqual(createRefusal(415, 'unsupportedMediaType'));
  });
});

test.each(['text/plain', BINARY_TYPE])('refuses a record sent as %s', async (type) => {
  const { robot } = account;

  const response = await sendRequest(
    'PUT',
    `/sync/robots/${robot.id}`,
    JSON.stringify(robot),
    type,
  );

  expect(response).toEqual(createRefusal(415, 'unsupportedMediaType'));
});

test.each([
  [16 * 1024, 200],
  [16 * 1024 + 1, 413],
])('answers a JSON body of %i bytes with %i', async (byteCount, expectedStatus) => {
  const body = JSON.stringify(account.robot).padEnd(byteCount);

  const response = await sendRequest('PUT', `/sync/robots/${account.robot.id}`, body);

  expect(response.status).toBe(expectedStatus);
});

test('answers an unknown route in the error format', async () => {
  const response = await sendRequest('GET', '/robots');

  expect(response).toEqual(createRefusal(404, 'unknownRoute'));
});

test.each(['', 'Bearer', 'Basic YTpi', 'Bearer a b'])(
  'answers the Authorization header %j with 401',
  async (authorization) => {
    const response = await fetch(`${server.url}/sync`, { headers: { authorization } });

    expect(response.status).toBe(401);
  },
);
