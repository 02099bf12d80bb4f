import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { createPauseControl } from './createPauseControl';

export type FakeStorage = KeyValueStorage & {
  /** The stored values by key. */
  rows: Map<string, string>;
  /** Makes every read reject with `error`. `null` ends that. */
  setReadError(error: Error | null): void;
  /** Makes every write and removal reject with `error`, as on a full disk. `null` ends that. */
  setWriteError(error: Error | null): void;
  /** Delays every later call until the returned function is called. */
  pause(): () => void;
};

export function createFakeStorage(initialRows: Iterable<[string, string]> = []): FakeStorage {
  const rows = new Map(initialRows);
  let readError: Error | null = null;
  let writeError: Error | null = null;
  const { startPause, waitUntilResumed } = createPauseControl();

  async function beginOperation(error: Error | null) {
    await waitUntilResumed();
    if (error) {
      throw error;
    }
  }

  return {
    rows,
    async getAllKeys() {
      await beginOperation(readError);
      return Array.from(rows.keys());
    },
    async getItem(key) {
      await beginOperation(readError);
      return rows.get(key) ?? null;
    },
    async setItem(key, value) {
      await beginOperation(writeError);
      rows.set(key, value);
    },
    async removeItem(key) {
      await beginOperation(writeError);
      rows.delete(key);
    },
    setReadError(error) {
      readError = error;
    },
    setWriteError(error) {
      writeError = error;
    },
    pause: startPause,
  };
}
