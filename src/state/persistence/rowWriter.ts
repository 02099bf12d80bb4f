import type { DeviceData } from '../deviceData';
import {
  deleteFiles,
  getMediaFiles,
  getProfileDirectory,
  getReleasedFiles,
  MEDIA_DIRECTORY,
} from '../mediaFiles';
import { findProfileData, type ProfileData } from '../profileData';
import type { RecordState } from '../recordStore';
import type { StoreServices } from '../StoreServices';
import type { Backup, StoredData } from './readStoredData';
import { encodeDeviceRow, encodeProfileRow } from './rowFormat';
import { DEVICE_KEY, getBackupKeyPrefix, getProfileKey } from './storageKeys';
import type { WriteQueue } from './writeQueue';

/**
 * Turns state changes into write tasks. Each task keeps the order backup, row, files, so that a
 * crash at any point leaves no unreadable line lost and no stored record without its file.
 */
export function createRowWriter(
  { storage, fileStore }: StoreServices,
  queue: WriteQueue,
  storedData: StoredData,
) {
  const pendingBackups = new Map(storedData.pendingBackups);
  const backups = [...storedData.storedBackups, ...pendingBackups.values()];
  /** Files to delete after the next successful write of a row, by the key of that row. */
  const releasedPathsByKey = new Map<string, string[]>();

  function getBackups(rowKey: string): Backup[] {
    return backups.filter((backup) => backup.key.startsWith(getBackupKeyPrefix(rowKey)));
  }

  async function writeRow(key: string, value: string): Promise<void> {
    const backup = pendingBackups.get(key);
    if (backup) {
      await storage.setItem(backup.key, backup.value);
      pendingBackups.delete(key);
    }
    await storage.setItem(key, value);
  }

  function enqueueDeviceWrite(device: DeviceData): void {
    queue.enqueueTask(DEVICE_KEY, () => writeRow(DEVICE_KEY, encodeDeviceRow(device)));
  }

  function enqueueProfileWrite(data: ProfileData, previous: ProfileData = data): void {
    const key = getProfileKey(data.profile.id);
    const newPaths = getReleasedFiles(previous, data)
      .filter((file) => !getBackups(key).some((backup) => backup.value.includes(file.recordId)))
      .map((file) => file.path);
    const releasedPaths = [...(releasedPathsByKey.get(key) ?? []), ...newPaths];
    releasedPathsByKey.set(key, releasedPaths);

    queue.enqueueTask(key, async () => {
      await writeRow(key, encodeProfileRow(data));
      await deleteFiles(fileStore, releasedPaths);
      if (releasedPathsByKey.get(key) === releasedPaths) {
        releasedPathsByKey.delete(key);
      }
    });
  }

  function enqueueProfileRemoval(profileId: string): void {
    const key = getProfileKey(profileId);
    queue.enqueueTask(key, async () => {
      for (const backup of getBackups(key)) {
        await storage.removeItem(backup.key);
      }
      await storage.removeItem(key);
      await deleteFiles(fileStore, fileStore.listFiles(getProfileDirectory(profileId)));
    });
  }

  /** Writes the rows that differ between the two states. */
  function enqueueChanges(state: RecordState, previous: RecordState): void {
    if (state.device !== previous.device) {
      enqueueDeviceWrite(state.device);
    }
    for (const data of state.profiles) {
      if (!previous.profiles.includes(data)) {
        enqueueProfileWrite(data, findProfileData(previous.profiles, data.profile.id));
      }
    }
    for (const { profile } of previous.profiles) {
      if (!findProfileData(state.profiles, profile.id)) {
        enqueueProfileRemoval(profile.id);
      }
    }
  }

  /** Skips profiles with a backup, because an unreadable record may refer to any of their files. */
  function findOrphanedPaths(): string[] {
    const { profiles } = storedData.state;
    const referencedPaths = new Set(profiles.flatMap(getMediaFiles).map((file) => file.path));
    const skippedDirectories = profiles
      .filter(({ profile }) => getBackups(getProfileKey(profile.id)).length > 0)
      .map(({ profile }) => getProfileDirectory(profile.id));
    return storedData.filePaths
      .filter((path) => !referencedPaths.has(path))
      .filter((path) => !skippedDirectories.some((directory) => path.startsWith(directory)));
  }

  /** Moves unreadable lines to their backups, and deletes the files that a crash left behind. */
  function enqueueRepairs(): void {
    if (pendingBackups.has(DEVICE_KEY) || storedData.isCursorReset) {
      enqueueDeviceWrite(storedData.state.device);
    }
    for (const data of storedData.state.profiles) {
      if (pendingBackups.has(getProfileKey(data.profile.id))) {
        enqueueProfileWrite(data);
      }
    }
    queue.enqueueTask(MEDIA_DIRECTORY, () => deleteFiles(fileStore, findOrphanedPaths()));
  }

  return { enqueueChanges, enqueueRepairs };
}
