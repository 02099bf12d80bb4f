import { addMilliseconds } from '@/domain/timestamps';

import { createFailure, createSuccess, unwrapResult } from '../fakes/cloud/cloudResults';
import { createTestProfile } from '../support/recordFactories';
import { CLOUD_BACKENDS, createNextVersion, seedAccount, type CloudBackend } from './cloudBackends';

describe.each(CLOUD_BACKENDS)('%s', (_name, startBackend) => {
  let backend: CloudBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  async function seedProfiles(profileCount: number) {
    const account = await seedAccount(backend);
    for (let index = 1; index < profileCount; index++) {
      await unwrapResult(account.api.putProfile(account.token, createTestProfile()));
    }
    return account;
  }

  test.each(['Zoë', 'प्रिया', '𠮷'.repeat(12)])(
    'stores a newer profile named %s',
    async (nickname) => {
      const { api, token, profile, fetchChanges } = await seedAccount(backend);
      const editedProfile = createNextVersion(profile, { nickname });

      const result = await api.putProfile(token, editedProfile);

      expect(result).toEqual(createSuccess(editedProfile));
      expect((await fetchChanges()).profiles).toEqual([editedProfile]);
    },
  );

  test.each([0, 1])('keeps the stored profile when an edit is %i ms older', async (ageMs) => {
    const { api, token, profile, fetchChanges } = await seedAccount(backend);
    const updatedAt = addMilliseconds(profile.updatedAt, -ageMs);

    const result = await api.putProfile(token, { ...profile, nickname: 'Stale', updatedAt });

    expect(result).toEqual(createSuccess(profile));
    expect((await fetchChanges()).profiles).toEqual([profile]);
  });

  test('refuses an invalid profile', async () => {
    const { token } = await backend.signIn();

    const result = await backend.api.putProfile(token, createTestProfile({ nickname: '' }));

    expect(result).toEqual(createFailure('invalidRequest'));
  });

  test('deletes a profile with its robots and sounds', async () => {
    const { api, token, profile, fetchChanges } = await seedAccount(backend);

    await api.deleteProfile(token, profile.id);

    expect(await fetchChanges()).toMatchObject({
      profiles: [],
      robots: [],
      soundIds: [],
      deletedProfileIds: [profile.id],
    });
  });

  test('refuses a newer version of a deleted profile', async () => {
    const { api, token, profile } = await seedAccount(backend);
    await api.deleteProfile(token, profile.id);

    const result = await api.putProfile(token, createNextVersion(profile));

    expect(result).toEqual(createFailure('profileDeleted'));
  });

  test('refuses a profile whose deletion arrived before its first upload', async () => {
    const { token } = await backend.signIn();
    const profile = createTestProfile();
    await unwrapResult(backend.api.deleteProfile(token, profile.id));

    const result = await backend.api.putProfile(token, profile);

    expect(result).toEqual(createFailure('profileDeleted'));
  });

  test('stores only one of two parallel profiles when the account holds 49', async () => {
    const { api, token, fetchChanges } = await seedProfiles(49);

    const results = await Promise.all([
      api.putProfile(token, createTestProfile()),
      api.putProfile(token, createTestProfile()),
    ]);

    expect(results).toContainEqual(createFailure('tooManyProfiles'));
    expect((await fetchChanges()).profiles).toHaveLength(50);
  });

  test('accepts an edit in a full account', async () => {
    const { api, token, profile } = await seedProfiles(50);

    const result = await api.putProfile(token, createNextVersion(profile));

    expect(result.status).toBe('ok');
  });

  test('does not count a deleted profile towards the limit', async () => {
    const { api, token, profile } = await seedProfiles(50);
    await api.deleteProfile(token, profile.id);

    const result = await api.putProfile(token, createTestProfile());

    expect(result.status).toBe('ok');
  });
});
