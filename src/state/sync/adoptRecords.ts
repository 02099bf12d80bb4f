import { shallow } from 'zustand/vanilla/shallow';

import type { Profile, Robot } from '@/domain/records';
import { hasSameParts } from '@/domain/robotRules';
import type { IdGenerator } from '@/services/ids/IdGenerator';

import {
  findRobot,
  insertRobot,
  removeRobot,
  replaceRobot,
  type ProfileData,
} from '../profileData';
import { updateSoundRetention } from '../soundRetention';
import { omitCloudVersion } from './uploadQueue';

/** Keeps the identity of an unchanged value, so that an upload does not redraw a screen. */
function reuseIfEqual<Value>(localValue: Value, cloudValue: Value): Value {
  return shallow(localValue, cloudValue) ? localValue : cloudValue;
}

function setCloudVersion(data: ProfileData, { id, updatedAt }: Profile | Robot): ProfileData {
  return { ...data, cloudVersions: { ...data.cloudVersions, [id]: updatedAt } };
}

/**
 * The cloud holds the reserved id when a save was uploaded but not stored, or when two devices were
 * restored from one backup. The new robot's draft then becomes a draft of that robot.
 */
function reserveAnotherId(data: ProfileData, idGenerator: IdGenerator): ProfileData {
  const drafts = data.drafts.map((draft) => ({ ...draft, isNewRobot: false }));
  return { ...data, drafts, newRobotId: idGenerator.generateId() };
}

function storeLiveRobot(data: ProfileData, robot: Robot, idGenerator: IdGenerator): ProfileData {
  const localRobot = findRobot(data, robot.id);
  if (!localRobot) {
    const isIdReserved = robot.id === data.newRobotId;
    return insertRobot(isIdReserved ? reserveAnotherId(data, idGenerator) : data, robot);
  }
  const mergedRobot = {
    ...robot,
    parts: hasSameParts(localRobot.parts, robot.parts) ? localRobot.parts : robot.parts,
    lastTest: reuseIfEqual(localRobot.lastTest, robot.lastTest),
    // An undo period continues. The conflict is decided when its tombstone is uploaded.
    deleted: localRobot.deleted,
  };
  return replaceRobot(data, localRobot, reuseIfEqual(localRobot, mergedRobot));
}

/** Replaces the local profile with the cloud's, and dequeues it. */
export function adoptProfile(data: ProfileData, profile: Profile): ProfileData {
  return setCloudVersion({ ...data, profile: reuseIfEqual(data.profile, profile) }, profile);
}

/** Replaces the local robot or tombstone with the cloud's, and dequeues it. */
export function adoptRobot(data: ProfileData, robot: Robot, idGenerator: IdGenerator): ProfileData {
  const mergedData = robot.deleted
    ? omitCloudVersion(removeRobot(data, robot.id), robot.id)
    : setCloudVersion(storeLiveRobot(data, robot, idGenerator), robot);
  const tombstones = data.tombstones.filter((tombstone) => tombstone.id !== robot.id);
  return updateSoundRetention({ ...mergedData, tombstones }, robot.id, { isSignedIn: true });
}
