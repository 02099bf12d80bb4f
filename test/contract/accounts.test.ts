import type { CloudResult } from '@/services/api/CloudApi';

import { createFailure, createSuccess, unwrapResult } from '../fakes/cloud/cloudResults';
import {
  CLOUD_BACKENDS,
  createNextVersion,
  createTombstone,
  seedAccount,
  SOUND_BYTES,
  type CloudBackend,
  type TestAccount,
} from './cloudBackends';

const OTHER_BYTES = Uint8Array.of(7, 7, 7);

const AUTHORIZED_REQUESTS = Object.entries<(account: TestAccount) => Promise<CloudResult<unknown>>>(
  {
    deleteSession: ({ api, token }) => api.deleteSession(token),
    deleteAccount: ({ api, token }) => api.deleteAccount(token),
    putProfile: ({ api, token, profile }) => api.putProfile(token, createNextVersion(profile)),
    deleteProfile: ({ api, token, profile }) => api.deleteProfile(token, profile.id),
    putRobot: ({ api, token, robot }) => api.putRobot(token, createTombstone(robot)),
    uploadSound: ({ api, token, sound }) => api.uploadSound(token, sound, OTHER_BYTES),
    downloadSound: ({ api, token, sound }) => api.downloadSound(token, sound.id),
    deleteSounds: ({ api, token }) => api.deleteSounds(token),
    fetchChanges: ({ api, token }) => api.fetchChanges(token, null),
  },
);

describe.each(CLOUD_BACKENDS)('%s', (_name, startBackend) => {
  let backend: CloudBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  /** Creates another account whose records have the ids of `account` and other content. */
  async function seedAccountWithSameIds({ api, profile, robot, sound }: TestAccount) {
    const { token } = await backend.signIn();
    await unwrapResult(api.putProfile(token, { ...profile, nickname: 'Other' }));
    await unwrapResult(api.putRobot(token, { ...robot, name: 'Other' }));
    await unwrapResult(api.uploadSound(token, sound, OTHER_BYTES));
    return token;
  }

  test.each(AUTHORIZED_REQUESTS)('%s refuses an unknown token', async (_method, sendRequest) => {
    const account = await seedAccount(backend);

    const result = await sendRequest({ ...account, token: 'unknown' });

    expect(result).toEqual(createFailure('unauthorized'));
  });

  test.each(AUTHORIZED_REQUESTS)(
    '%s leaves another account with the same ids unchanged',
    async (_method, sendRequest) => {
      const account = await seedAccount(backend);
      const expectedChanges = await account.fetchChanges();
      const token = await seedAccountWithSameIds(account);

      await unwrapResult(sendRequest({ ...account, token }));

      const download = await account.api.downloadSound(account.token, account.sound.id);
      expect(await account.fetchChanges()).toEqual(expectedChanges);
      expect(download).toEqual(createSuccess(SOUND_BYTES));
    },
  );

  test('returns its own content to an account that reuses the ids of another', async () => {
    const account = await seedAccount(backend);
    const token = await seedAccountWithSameIds(account);

    const changes = await unwrapResult(backend.api.fetchChanges(token, null));
    const download = await backend.api.downloadSound(token, account.sound.id);

    expect(changes).toMatchObject({
      profiles: [{ nickname: 'Other' }],
      robots: [{ name: 'Other' }],
      soundIds: [account.sound.id],
    });
    expect(download).toEqual(createSuccess(OTHER_BYTES));
  });

  test('treats the ids of another account as unknown', async () => {
    const { api, robot, sound } = await seedAccount(backend);

    const { token } = await backend.signIn();

    expect(await api.putRobot(token, robot)).toEqual(createFailure('unknownProfile'));
    expect(await api.uploadSound(token, sound, OTHER_BYTES)).toEqual(createFailure('unknownSound'));
    expect(await api.downloadSound(token, sound.id)).toEqual(createFailure('unknownSound'));
  });

  test('accepts a profile whose id another account has deleted', async () => {
    const { api, token, profile } = await seedAccount(backend);
    await api.deleteProfile(token, profile.id);
    const otherSession = await backend.signIn();

    const result = await api.putProfile(otherSession.token, profile);

    expect(result).toEqual(createSuccess(profile));
  });

  test('revokes only the token that signs out', async () => {
    const { api, email, token } = await seedAccount(backend);
    const otherSession = await backend.signIn(email);

    await api.deleteSession(token);

    expect(await api.fetchChanges(token, null)).toEqual(createFailure('unauthorized'));
    expect(await api.fetchChanges(otherSession.token, null)).toMatchObject({ status: 'ok' });
  });

  test('revokes every token of a deleted account', async () => {
    const { api, email, token } = await seedAccount(backend);
    const otherSession = await backend.signIn(email);

    await api.deleteAccount(token);

    expect(await api.fetchChanges(otherSession.token, null)).toEqual(createFailure('unauthorized'));
  });

  test('gives the address of a deleted account a new, empty account', async () => {
    const { api, email, token, accountId } = await seedAccount(backend);
    await api.deleteAccount(token);

    const session = await backend.signIn(email);

    const changes = await unwrapResult(api.fetchChanges(session.token, null));
    expect(session.accountId).not.toBe(accountId);
    expect(changes).toMatchObject({ profiles: [], robots: [], soundIds: [] });
  });
});
