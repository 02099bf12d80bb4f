import type { FileStore } from '@/services/files/FileStore';

import { deleteFiles } from '../mediaFiles';

/** The file could not be written, or its robot was removed meanwhile. No record has changed. */
export type FileFailure = { status: 'failed'; error: unknown };

type FileCommit<Result> = {
  path: string;
  writeFile(): Promise<void>;
  /** Reads the state anew, because it may change while the file is written. */
  commitRecords(): Result;
};

/** Writes a file before the records that refer to it, and deletes it when either step throws. */
export async function commitWithFile<Result>(
  fileStore: FileStore,
  { path, writeFile, commitRecords }: FileCommit<Result>,
): Promise<Result | FileFailure> {
  try {
    await writeFile();
    return commitRecords();
  } catch (error) {
    await deleteFiles(fileStore, [path]);
    return { status: 'failed', error };
  }
}
