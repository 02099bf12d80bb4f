import { credentialsSchema, type TokenStore } from '@/services/token/TokenStore';

/** Keeps the credentials in `localStorage` under `key`, because a browser has no keychain. */
export function createPreviewTokenStore(key: string): TokenStore {
  return {
    readCredentials: async () =>
      credentialsSchema.nullable().parse(JSON.parse(localStorage.getItem(key) ?? 'null')),
    writeCredentials: async (credentials) => localStorage.setItem(key, JSON.stringify(credentials)),
    deleteCredentials: async () => localStorage.removeItem(key),
  };
}
