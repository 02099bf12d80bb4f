import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './KeyValueStorage';

/**
 * iOS keeps a value of up to 1,024 characters in a shared manifest and a longer one in its own
 * file. A value that shrinks below that length loses its file before the manifest is written, so
 * a crash or a full disk would lose the row. Padding keeps every row in an atomically written file.
 */
const MIN_VALUE_LENGTH = 1025;

/**
 * iOS does not repeat a failed manifest write when the same row is written again, which would
 * leave a new row unlisted. Writing this short value with each row forces the manifest write.
 */
const MANIFEST_FLUSH_ENTRY = ['manifest-flush', '1'] as const;

export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getItem(key) {
    const paddedValue = await AsyncStorage.getItem(key);
    return paddedValue?.trimEnd() ?? null;
  },
  setItem: (key, value) =>
    AsyncStorage.multiSet([[key, value.padEnd(MIN_VALUE_LENGTH)], MANIFEST_FLUSH_ENTRY]),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
