import type { Profile, Robot } from '@/domain/records';

import { findProfileData, type ProfileData } from '../profileData';
import type { RecordState } from '../recordStore';

// The queue is derived: a record is queued while its `updatedAt` differs from its entry in
// `cloudVersions`. An edit and its queue entry are therefore one write, and losing `cloudVersions`
// only repeats uploads. Deletions are explicit, so a missing record never deletes anything.

export function isQueued(data: ProfileData, record: Profile | Robot): boolean {
  return data.cloudVersions[record.id] !== record.updatedAt;
}

/**
 * Returns the records to upload. Tombstones come first, because they free room under the server's
 * limit. A robot in its undo period is still a live one.
 */
export function listQueuedRobots(data: ProfileData): Robot[] {
  const editedRobots = data.robots.filter((robot) => isQueued(data, robot));
  return [...data.tombstones, ...editedRobots.map((robot) => ({ ...robot, deleted: false }))];
}

export function findQueuedRobot(data: ProfileData, robotId: string): Robot | undefined {
  return listQueuedRobots(data).find((robot) => robot.id === robotId);
}

export function listQueuedRecords(data: ProfileData): (Profile | Robot)[] {
  const robots = listQueuedRobots(data);
  return isQueued(data, data.profile) ? [data.profile, ...robots] : robots;
}

export function omitCloudVersion(data: ProfileData, recordId: string): ProfileData {
  const cloudVersions = { ...data.cloudVersions };
  delete cloudVersions[recordId];
  return { ...data, cloudVersions };
}

function hasNewVersion(data: ProfileData, previous: ProfileData | undefined): boolean {
  const previousRecords = previous
    ? [previous.profile, ...previous.robots, ...previous.tombstones]
    : [];
  const versionsById = new Map(previousRecords.map(({ id, updatedAt }) => [id, updatedAt]));
  return listQueuedRecords(data).some(({ id, updatedAt }) => versionsById.get(id) !== updatedAt);
}

/** False for drafts, stickers and settings, and for every change that a run itself makes. */
export function hasSavedChange(state: RecordState, previous: RecordState): boolean {
  const countDeletions = ({ device }: RecordState) => device.cloud.deletedProfileIds.length;
  return (
    countDeletions(state) > countDeletions(previous) ||
    state.profiles
      .filter((data) => !previous.profiles.includes(data))
      .some((data) => hasNewVersion(data, findProfileData(previous.profiles, data.profile.id)))
  );
}
