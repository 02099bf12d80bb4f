import type { Credentials, TokenStore } from '@/services/token/TokenStore';

export function createFakeTokenStore(initialCredentials: Credentials | null = null): TokenStore {
  let storedCredentials = initialCredentials;
  return {
    readCredentials: async () => storedCredentials,
    async writeCredentials(credentials) {
      storedCredentials = credentials;
    },
    async deleteCredentials() {
      storedCredentials = null;
    },
  };
}
