import { adoptProfile, adoptRobot } from './adoptRecords';
import type { SyncRun } from './syncRun';
import { findQueuedRobot, isQueued, listQueuedRobots, omitCloudVersion } from './uploadQueue';

// Play continues during a request, so each step reads the state again after its response.

async function pushProfileDeletion(run: SyncRun, profileId: string): Promise<void> {
  const result = await run.sendRequest((api, token) => api.deleteProfile(token, profileId));
  if (result.status === 'ok') {
    const { deletedProfileIds } = run.getCloudState();
    run.updateCloudState({ deletedProfileIds: deletedProfileIds.filter((id) => id !== profileId) });
  }
}

async function pushProfile(run: SyncRun, profileId: string): Promise<void> {
  const sentData = run.findProfileData(profileId);
  if (!sentData || !isQueued(sentData, sentData.profile)) {
    return;
  }
  const result = await run.sendRequest((api, token) => api.putProfile(token, sentData.profile));

  const data = run.findProfileData(profileId);
  if (result.status === 'ok' && data?.profile === sentData.profile) {
    run.setProfileData(adoptProfile(data, result.value));
  } else if (result.status === 'failed' && result.reason === 'profileDeleted') {
    run.removeProfile(profileId);
  }
}

async function pushRobot(run: SyncRun, profileId: string, robotId: string): Promise<void> {
  const sentData = run.findProfileData(profileId);
  const sentRobot = sentData && findQueuedRobot(sentData, robotId);
  const isProfileInCloud = sentData?.cloudVersions[profileId] !== undefined;
  if (!sentRobot || !isProfileInCloud) {
    return;
  }
  const result = await run.sendRequest((api, token) => api.putRobot(token, sentRobot));

  const data = run.findProfileData(profileId);
  if (!data) {
    return;
  }
  if (result.status === 'ok') {
    if (findQueuedRobot(data, robotId)?.updatedAt === sentRobot.updatedAt) {
      run.setProfileData(adoptRobot(data, result.value, run.idGenerator));
    }
  } else if (result.reason === 'profileDeleted') {
    run.removeProfile(profileId);
  } else if (result.reason === 'unknownProfile') {
    run.setProfileData(omitCloudVersion(data, profileId));
  }
}

/** Uploads profile deletions, then profiles, then robots. A refused record stays queued. */
export async function pushChanges(run: SyncRun): Promise<void> {
  for (const profileId of run.getCloudState().deletedProfileIds) {
    await pushProfileDeletion(run, profileId);
  }
  for (const { profile } of run.getRecords().profiles) {
    await pushProfile(run, profile.id);
  }
  for (const robot of run.getRecords().profiles.flatMap(listQueuedRobots)) {
    await pushRobot(run, robot.profileId, robot.id);
  }
}
