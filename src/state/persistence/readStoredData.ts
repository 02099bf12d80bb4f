import type { Profile } from '@/domain/records';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { INITIAL_DEVICE_DATA, type DeviceData } from '../deviceData';
import { listMediaPaths } from '../mediaFiles';
import { compareProfileData, type ProfileData } from '../profileData';
import type { RecordState } from '../recordStore';
import type { StoreServices } from '../StoreServices';
import { decodeRow, type DecodedRow, type Entry } from './rowFormat';
import {
  BACKUP_KEY_PREFIX,
  DEVICE_KEY,
  getBackupKeyPrefix,
  getProfileKey,
  PROFILE_KEY_PREFIX,
} from './storageKeys';

/** The raw unreadable lines of a row. */
export type Backup = { key: string; value: string };

export type StoredData = {
  state: RecordState;
  storedBackups: Backup[];
  /** The backup that must be written before a row is next replaced, by the key of that row. */
  pendingBackups: Map<string, Backup>;
  /** Every file in `MEDIA_DIRECTORY`. */
  filePaths: string[];
  /** True when `state` omits the stored cursor, so that the next pull restores lost records. */
  isCursorReset: boolean;
};

const RECOVERED_NICKNAME = 'Boltling';
/** Precedes every real edit, so any other copy of the profile supersedes the recovered one. */
const RECOVERED_TIMESTAMP = '1970-01-01T00:00:00.000Z';

/** Replaces an unreadable Profile record, so that its robots stay reachable. */
function createRecoveredProfile(id: string): Profile {
  return {
    id,
    nickname: RECOVERED_NICKNAME,
    avatarColor: 0,
    readingMode: 'icons',
    createdAt: RECOVERED_TIMESTAMP,
    updatedAt: RECOVERED_TIMESTAMP,
  };
}

function buildProfileData(profileId: string, entries: Entry[], unusedId: string): ProfileData {
  const profile = entries.find((entry) => entry.type === 'profile')?.record;
  const drafts = entries.flatMap((entry) => (entry.type === 'draft' ? entry.record : []));
  return {
    profile: profile?.id === profileId ? profile : createRecoveredProfile(profileId),
    robots: entries.flatMap((entry) => (entry.type === 'robot' ? entry.record : [])),
    deletions: entries.flatMap((entry) => (entry.type === 'deletion' ? entry.record : [])),
    drafts,
    sounds: entries.flatMap((entry) => (entry.type === 'sound' ? entry.record : [])),
    stickers: entries.flatMap((entry) => (entry.type === 'sticker' ? entry.record : [])),
    tombstones: entries.flatMap((entry) => (entry.type === 'tombstone' ? entry.record : [])),
    cloudVersions: entries.find((entry) => entry.type === 'cloudVersions')?.record ?? {},
    newRobotId: drafts.find((draft) => draft.isNewRobot)?.robotId ?? unusedId,
  };
}

function buildDeviceData(entries: Entry[]): DeviceData {
  const { gate, settings, cloud } = INITIAL_DEVICE_DATA;
  return {
    gate: entries.find((entry) => entry.type === 'gate')?.record ?? gate,
    settings: entries.find((entry) => entry.type === 'settings')?.record ?? settings,
    cloud: entries.find((entry) => entry.type === 'cloud')?.record ?? cloud,
  };
}

/** `cloudVersions` is the last line of a profile's row, so a truncated row lacks it. */
function isProfileRowIntact(row: DecodedRow | undefined): boolean {
  return (
    row?.unreadableLines.length === 0 && row.entries.some((entry) => entry.type === 'cloudVersions')
  );
}

function readRows(storage: KeyValueStorage, keys: string[]) {
  return Promise.all(keys.map(async (key) => ({ key, value: (await storage.getItem(key)) ?? '' })));
}

/** Reads and validates every row, and writes nothing. Rejects when any read fails. */
export async function readStoredData({
  storage,
  fileStore,
  idGenerator,
}: StoreServices): Promise<StoredData | 'newerVersion'> {
  const keys = await storage.getAllKeys();
  const rowKeys = keys.filter((key) => key === DEVICE_KEY || key.startsWith(PROFILE_KEY_PREFIX));
  const rawRows = await readRows(storage, rowKeys);
  const rows = rawRows.map(({ key, value }) => ({ key, ...decodeRow(value) }));
  if (rows.some((row) => row.isNewerVersion)) {
    return 'newerVersion';
  }

  const profiles: ProfileData[] = [];
  let device = INITIAL_DEVICE_DATA;
  const pendingBackups = new Map<string, Backup>();
  for (const { key, entries, unreadableLines } of rows) {
    if (key === DEVICE_KEY) {
      device = buildDeviceData(entries);
    } else {
      const profileId = key.slice(PROFILE_KEY_PREFIX.length);
      profiles.push(buildProfileData(profileId, entries, idGenerator.generateId()));
    }
    if (unreadableLines.length > 0) {
      const backupKey = getBackupKeyPrefix(key) + idGenerator.generateId();
      pendingBackups.set(key, { key: backupKey, value: unreadableLines.join('\n') });
    }
  }
  profiles.sort(compareProfileData);

  const isCursorReset = (device.cloud.cursor?.profileIds ?? []).some(
    (profileId) => !isProfileRowIntact(rows.find(({ key }) => key === getProfileKey(profileId))),
  );
  if (isCursorReset) {
    device = { ...device, cloud: { ...device.cloud, cursor: null } };
  }

  const backupKeys = keys.filter((key) => key.startsWith(BACKUP_KEY_PREFIX));
  const storedBackups = await readRows(storage, backupKeys);
  const filePaths = listMediaPaths(fileStore);
  return { state: { profiles, device }, storedBackups, pendingBackups, filePaths, isCursorReset };
}
