import type { FileStore } from '@/services/files/FileStore';

import type { ProfileData } from './profileData';

export const MEDIA_DIRECTORY = 'profiles';

/** The file of a Sound or Sticker record. */
type MediaFile = { recordId: string; path: string };

export function getProfileDirectory(profileId: string): string {
  return `${MEDIA_DIRECTORY}/${profileId}`;
}

export function getSoundPath(profileId: string, soundId: string): string {
  return `${getProfileDirectory(profileId)}/${soundId}.wav`;
}

export function getStickerPath(profileId: string, stickerId: string): string {
  return `${getProfileDirectory(profileId)}/${stickerId}.png`;
}

export function getMediaFiles(data: ProfileData): MediaFile[] {
  return [
    ...data.sounds.map((sound) => ({ recordId: sound.id, path: sound.filePath })),
    ...data.stickers.map((sticker) => ({ recordId: sticker.id, path: sticker.imagePath })),
  ];
}

/** Returns the files that `previous` refers to and `current` does not. */
export function getReleasedFiles(previous: ProfileData, current: ProfileData): MediaFile[] {
  const currentPaths = new Set(getMediaFiles(current).map((file) => file.path));
  return getMediaFiles(previous).filter((file) => !currentPaths.has(file.path));
}

/** Returns no paths after a failure, because cleanup must not prevent the records from loading. */
export function listMediaPaths(fileStore: FileStore): string[] {
  try {
    return fileStore.listFiles(MEDIA_DIRECTORY);
  } catch (error) {
    console.warn(`Listing directory "${MEDIA_DIRECTORY}" failed`, error);
    return [];
  }
}

/** A failure is only logged: it loses no data, and the next launch deletes the file. */
export async function deleteFiles(fileStore: FileStore, paths: readonly string[]): Promise<void> {
  for (const path of paths) {
    try {
      await fileStore.deleteFile(path);
    } catch (error) {
      console.warn(`Deleting file "${path}" failed`, error);
    }
  }
}
