export const DEVICE_KEY = 'device';
export const PROFILE_KEY_PREFIX = 'profile/';
export const BACKUP_KEY_PREFIX = 'backup/';

export function getProfileKey(profileId: string): string {
  return `${PROFILE_KEY_PREFIX}${profileId}`;
}

/** A backup's key is this prefix and a new UUID, so it never replaces an earlier backup. */
export function getBackupKeyPrefix(rowKey: string): string {
  return `${BACKUP_KEY_PREFIX}${rowKey}/`;
}
