import { deviceTokenStore } from '@/services/token/deviceTokenStore';
import { limitToInstallation } from '@/services/token/limitToInstallation';

import { createFakeFileStore } from '../../fakes/createFakeFileStore';
import { generateTestId } from '../../fakes/createFakeIdGenerator';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => valuesByKey.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => valuesByKey.set(key, value),
    deleteItemAsync: async (key: string) => valuesByKey.delete(key),
  };
});

const CREDENTIALS = { token: 'secret', accountId: generateTestId(), email: 'sam@family.test' };

const installApp = () => limitToInstallation(deviceTokenStore, createFakeFileStore());

test('reads the credentials that this installation wrote', async () => {
  const tokenStore = installApp();

  await tokenStore.writeCredentials(CREDENTIALS);

  expect(await tokenStore.readCredentials()).toEqual(CREDENTIALS);
});

test('reads none after they were deleted', async () => {
  const tokenStore = installApp();
  await tokenStore.writeCredentials(CREDENTIALS);

  await tokenStore.deleteCredentials();

  expect(await tokenStore.readCredentials()).toBeNull();
});

test('deletes the credentials that survived a reinstall', async () => {
  await installApp().writeCredentials(CREDENTIALS);

  const credentials = await installApp().readCredentials();

  expect(credentials).toBeNull();
  expect(await deviceTokenStore.readCredentials()).toBeNull();
});
