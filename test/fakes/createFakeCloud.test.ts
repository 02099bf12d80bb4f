import { createTestProfile } from '../support/recordFactories';
import { createFailure, unwrapResult } from './cloud/cloudResults';
import { createFakeCloud } from './createFakeCloud';

function createSignedInDevice() {
  const cloud = createFakeCloud();
  const { token } = cloud.signIn('parent@family.test');
  const countStoredProfiles = async () =>
    (await unwrapResult(cloud.createApi().fetchChanges(token, null))).profiles.length;
  return { api: cloud.createApi(), token, countStoredProfiles };
}

test.each(['network', 'timeout', 'unauthorized'] as const)(
  'fails with %s and does not apply the request',
  async (fault) => {
    const { api, token, countStoredProfiles } = createSignedInDevice();
    api.setFault(fault);

    const result = await api.putProfile(token, createTestProfile());

    expect(result).toEqual(createFailure(fault));
    expect(await countStoredProfiles()).toBe(0);
  },
);

test('applies a request whose response is lost', async () => {
  const { api, token, countStoredProfiles } = createSignedInDevice();
  api.setFault('lostResponse');

  const result = await api.putProfile(token, createTestProfile());

  expect(result).toEqual(createFailure('timeout'));
  expect(await countStoredProfiles()).toBe(1);
});

test('limits a fault to the named method', async () => {
  const { api, token } = createSignedInDevice();

  api.setFault('serverError', 'deleteSounds');

  expect(await api.deleteSounds(token)).toEqual(createFailure('serverError'));
  expect((await api.fetchChanges(token, null)).status).toBe('ok');
});

test('logs failed and successful requests in order', async () => {
  const { api, token } = createSignedInDevice();

  await api.deleteSounds('unknown');
  await api.fetchChanges(token, null);

  expect(api.requests).toEqual(['deleteSounds', 'fetchChanges']);
});

test('applies a request while its response is paused', async () => {
  const { api, token, countStoredProfiles } = createSignedInDevice();
  const onResponse = jest.fn();
  api.pauseResponses();

  void api.putProfile(token, createTestProfile()).then(onResponse);

  expect(await countStoredProfiles()).toBe(1);
  expect(onResponse).not.toHaveBeenCalled();
});
