import { assertRelativePath } from '@/services/files/assertRelativePath';
import type { FileStore } from '@/services/files/FileStore';

type FakeFileStore = FileStore & {
  /** The paths of all stored files, sorted. */
  listPaths(): string[];
  /** Makes every write and copy reject with `error`, as on a full disk. `null` ends that. */
  setWriteError(error: Error | null): void;
};

export function createFakeFileStore(): FakeFileStore {
  const bytesByPath = new Map<string, Uint8Array>();
  let writeError: Error | null = null;

  async function writeBytes(path: string, bytes: Uint8Array) {
    assertRelativePath(path);
    if (writeError) {
      throw writeError;
    }
    bytesByPath.set(path, new Uint8Array(bytes));
  }

  async function readBytes(path: string) {
    assertRelativePath(path);
    const bytes = bytesByPath.get(path);
    if (!bytes) {
      throw new Error(`No file exists at path "${path}"`);
    }
    return new Uint8Array(bytes);
  }

  return {
    writeBytes,
    readBytes,
    async copyFile(sourcePath, destinationPath) {
      await writeBytes(destinationPath, await readBytes(sourcePath));
    },
    async deleteFile(path) {
      assertRelativePath(path);
      bytesByPath.delete(path);
    },
    hasFile(path) {
      assertRelativePath(path);
      return bytesByPath.has(path);
    },
    listFiles(directoryPath) {
      assertRelativePath(directoryPath);
      return [...bytesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
    },
    resolveUri(path) {
      assertRelativePath(path);
      return `file:///app-storage/${path}`;
    },
    listPaths: () => [...bytesByPath.keys()].sort(),
    setWriteError(error) {
      writeError = error;
    },
  };
}
