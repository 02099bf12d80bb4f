import { deviceStorage } from '@/services/storage/deviceStorage';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const KEY_PREFIX = 'tv/';

/** Keeps the TV's rows apart from those of the phone preview, which has the same origin. */
export const tvPreviewStorage: KeyValueStorage = {
  async getAllKeys() {
    const keys = await deviceStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length));
  },
  getItem: (key) => deviceStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => deviceStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => deviceStorage.removeItem(KEY_PREFIX + key),
};
