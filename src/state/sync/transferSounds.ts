import type { Sound } from '@/domain/records';
import type { CloudChanges, CloudSound } from '@/domain/syncProtocol';

import { commitWithFile } from '../actions/commitWithFile';
import { getSoundPath } from '../mediaFiles';
import { findOwner, findSound, removeSound } from '../profileData';
import { updateSoundRetention } from '../soundRetention';
import type { SyncRun } from './syncRun';

type SoundReference = { robotId: string; soundId: string };

function listSoundReferences(run: SyncRun): SoundReference[] {
  return run
    .getRecords()
    .profiles.flatMap((data) => data.robots)
    .flatMap(({ id, soundId }) => (soundId === null ? [] : { robotId: id, soundId }));
}

/** Returns undefined unless this device has both the record and its file. */
function findLocalSound(run: SyncRun, { robotId, soundId }: SoundReference): Sound | undefined {
  const data = findOwner(run.getRecords().profiles, robotId);
  const sound = data && findSound(data, soundId);
  return sound && run.fileStore.hasFile(sound.filePath) ? sound : undefined;
}

function recordFileFailure(run: SyncRun, path: string, error: unknown): void {
  console.warn(`Transferring file "${path}" failed`, error);
  run.recordFailure('storage');
}

async function uploadSound(run: SyncRun, reference: SoundReference): Promise<void> {
  const sound = findLocalSound(run, reference);
  if (!sound) {
    return;
  }
  const bytes = await run.fileStore
    .readBytes(sound.filePath)
    .catch((error: unknown) => recordFileFailure(run, sound.filePath, error));
  // The parent may switch recordings off at any point of a run.
  if (bytes && run.getCloudState().isRecordingUploadEnabled) {
    await run.sendRequest((api, token) => api.uploadSound(token, sound, bytes));
  }
}

async function downloadSound(run: SyncRun, cloudSound: CloudSound): Promise<void> {
  const { id, robotId } = cloudSound;
  const download = await run.sendRequest((api, token) => api.downloadSound(token, id));
  const profileId = findOwner(run.getRecords().profiles, robotId)?.profile.id;
  if (download.status === 'failed' || profileId === undefined) {
    return;
  }
  const filePath = getSoundPath(profileId, id);
  const failure = await commitWithFile(run.fileStore, {
    path: filePath,
    writeFile: () => run.fileStore.writeBytes(filePath, download.value),
    commitRecords() {
      const data = removeSound(run.getProfileData(profileId), id);
      const sounds = [...data.sounds, { ...cloudSound, filePath }];
      run.setProfileData(updateSoundRetention({ ...data, sounds }, robotId, { isSignedIn: true }));
    },
  });
  if (failure) {
    recordFileFailure(run, filePath, failure.error);
  }
}

/** The cursor has passed the record of a sound whose download failed in an earlier run. */
async function fetchSoundRecords(run: SyncRun, changes: CloudChanges, soundIds: Set<string>) {
  const selectRecords = ({ sounds }: CloudChanges) => sounds.filter(({ id }) => soundIds.has(id));
  const changedRecords = selectRecords(changes);
  if (changedRecords.length === soundIds.size) {
    return changedRecords;
  }
  const result = await run.sendRequest((api, token) => api.fetchChanges(token, null));
  return result.status === 'ok' ? selectRecords(result.value) : changedRecords;
}

/** Copies each recording that a robot refers to, to the side that lacks it. */
export async function transferSounds(run: SyncRun, changes: CloudChanges): Promise<void> {
  const cloudSoundIds = new Set(changes.soundIds);
  if (run.syncMode === 'twoWay' && run.getCloudState().isRecordingUploadEnabled) {
    for (const reference of listSoundReferences(run)) {
      if (!cloudSoundIds.has(reference.soundId)) {
        await uploadSound(run, reference);
      }
    }
  }

  const missingIds = listSoundReferences(run)
    .filter((reference) => cloudSoundIds.has(reference.soundId) && !findLocalSound(run, reference))
    .map((reference) => reference.soundId);
  for (const cloudSound of await fetchSoundRecords(run, changes, new Set(missingIds))) {
    await downloadSound(run, cloudSound);
  }
}
