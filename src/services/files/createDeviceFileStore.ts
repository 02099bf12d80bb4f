import { Directory, File, Paths } from 'expo-file-system';

import { assertRelativePath } from './assertRelativePath';
import type { FileStore } from './FileStore';

const TEMPORARY_SUFFIX = '.tmp';

/** `File.delete` throws for a missing file. */
function deleteIfPresent(file: File) {
  if (file.exists) {
    file.delete();
  }
}

/** `rootDirectory` must be `cache` on a TV: Apple TV hardware cannot write to `document`. */
export function createDeviceFileStore(rootDirectory: 'document' | 'cache'): FileStore {
  function getFile(path: string) {
    assertRelativePath(path);
    return new File(Paths[rootDirectory], path);
  }

  // `File.write` is not atomic, so the bytes go to a temporary file that is then renamed. Both
  // steps are synchronous, so that no other write or deletion of `path` can run between them.
  async function writeBytes(path: string, bytes: Uint8Array) {
    const file = getFile(path);
    const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      temporaryFile.write(bytes);
      temporaryFile.moveSync(file, { overwrite: true });
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw error;
    }
  }

  async function readBytes(path: string) {
    return getFile(path).bytes();
  }

  function listFiles(directoryPath: string): string[] {
    assertRelativePath(directoryPath);
    const directory = new Directory(Paths[rootDirectory], directoryPath);
    if (!directory.exists) {
      return [];
    }
    return directory.list().flatMap((entry) => {
      const entryPath = `${directoryPath}/${entry.name}`;
      return entry instanceof Directory ? listFiles(entryPath) : [entryPath];
    });
  }

  return {
    listFiles,
    writeBytes,
    readBytes,
    async copyFile(sourcePath, destinationPath) {
      await writeBytes(destinationPath, await readBytes(sourcePath));
    },
    async deleteFile(path) {
      deleteIfPresent(getFile(path));
      // A temporary file remains when the process was terminated during a write.
      deleteIfPresent(getFile(path + TEMPORARY_SUFFIX));
    },
    hasFile: (path) => getFile(path).exists,
    resolveUri: (path) => getFile(path).uri,
  };
}
