import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import { credentialsSchema, type TokenStore } from './TokenStore';

const CREDENTIALS_KEY = 'credentials';

/** Readable while the screen is locked, and not restored to another device from a backup. */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  async readCredentials() {
    const json = await getItemAsync(CREDENTIALS_KEY);
    return json === null ? null : credentialsSchema.parse(JSON.parse(json));
  },
  writeCredentials: (credentials) =>
    setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), WRITE_OPTIONS),
  deleteCredentials: () => deleteItemAsync(CREDENTIALS_KEY),
};
