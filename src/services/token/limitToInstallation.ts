import type { FileStore } from '../files/FileStore';
import type { TokenStore } from './TokenStore';

/** A file, not a row: when Android deletes the database, the session must remain to restore it. */
const INSTALL_MARKER_PATH = 'install-marker';

/**
 * The iOS keychain survives a reinstall, so this discards credentials that an earlier installation
 * wrote. A TV must not use it, because tvOS may purge the marker.
 */
export function limitToInstallation(tokenStore: TokenStore, fileStore: FileStore): TokenStore {
  return {
    async readCredentials() {
      if (fileStore.hasFile(INSTALL_MARKER_PATH)) {
        return tokenStore.readCredentials();
      }
      await tokenStore.deleteCredentials();
      return null;
    },
    async writeCredentials(credentials) {
      await tokenStore.writeCredentials(credentials);
      await fileStore.writeBytes(INSTALL_MARKER_PATH, Uint8Array.of(1));
    },
    deleteCredentials: tokenStore.deleteCredentials,
  };
}
