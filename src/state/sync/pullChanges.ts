import type { Robot } from '@/domain/records';
import type { CloudChanges } from '@/domain/syncProtocol';

import { compareProfileData, createProfileData, findRobot, type ProfileData } from '../profileData';
import { adoptProfile, adoptRobot } from './adoptRecords';
import type { SyncRun } from './syncRun';
import { listQueuedRecords } from './uploadQueue';

/** A pull also returns this device's own uploads, and tombstones of robots that it never had. */
function isAlreadyApplied(data: ProfileData, robot: Robot): boolean {
  const localRobot = findRobot(data, robot.id);
  return robot.deleted ? !localRobot : localRobot?.updatedAt === robot.updatedAt;
}

/** Skips queued records: the response to their upload decides the conflict. */
function mergeProfileChanges(run: SyncRun, data: ProfileData, changes: CloudChanges): ProfileData {
  const queuedRecords = run.syncMode === 'twoWay' ? listQueuedRecords(data) : [];
  const queuedIds = new Set(queuedRecords.map((record) => record.id));
  const profile = changes.profiles.find(({ id }) => id === data.profile.id && !queuedIds.has(id));
  const robots = changes.robots
    .filter((robot) => robot.profileId === data.profile.id && !queuedIds.has(robot.id))
    .filter((robot) => !isAlreadyApplied(data, robot));

  let mergedData = profile ? adoptProfile(data, profile) : data;
  for (const robot of robots) {
    mergedData = adoptRobot(mergedData, robot, run.idGenerator);
  }
  return mergedData;
}

function applyRecords(run: SyncRun, changes: CloudChanges): void {
  changes.deletedProfileIds.forEach(run.removeProfile);
  const { deletedProfileIds } = run.getCloudState();
  const newProfiles = changes.profiles
    .filter(({ id }) => !run.findProfileData(id) && !deletedProfileIds.includes(id))
    .map((profile) =>
      adoptProfile(createProfileData(profile, run.idGenerator.generateId()), profile),
    );
  const profiles = [...run.getRecords().profiles, ...newProfiles]
    .map((data) => mergeProfileChanges(run, data, changes))
    .sort(compareProfileData);
  run.setRecords({ profiles });
}

/** A parent removed the recordings on some device, so this one must not upload them again. */
function applySoundRemoval(run: SyncRun, { soundsRemovedAt }: CloudChanges): void {
  if (soundsRemovedAt === run.getCloudState().soundsRemovedAt) {
    return;
  }
  if (soundsRemovedAt === null || run.isAfterRecordingChoice) {
    run.updateCloudState({ soundsRemovedAt });
  } else {
    run.updateCloudState({ soundsRemovedAt, isRecordingUploadEnabled: false });
  }
}

/** Applies what changed after the cursor, and returns it. Returns null when the request failed. */
export async function pullChanges(run: SyncRun): Promise<CloudChanges | null> {
  const since = run.getCloudState().cursor?.serverTime ?? null;
  const result = await run.sendRequest((api, token) => api.fetchChanges(token, since));
  if (result.status === 'failed') {
    return null;
  }
  const changes = result.value;
  applySoundRemoval(run, changes);
  applyRecords(run, changes);

  // A cursor stored before its records would skip them after a crash.
  await run.awaitWrites();
  const profileIds = run.getRecords().profiles.map((data) => data.profile.id);
  run.updateCloudState({ cursor: { serverTime: changes.serverTime, profileIds } });
  return changes;
}
