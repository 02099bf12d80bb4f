import type { Profile, Robot } from '@/domain/records';
import {
  cloudProfileSchema,
  cloudRobotSchema,
  cloudSoundSchema,
  getReferencedSoundId,
  isNewerVersion,
  MAX_CLOUD_ROBOTS_PER_PROFILE,
  MAX_PROFILES_PER_ACCOUNT,
  MAX_SOUND_BYTES,
  type CloudChanges,
  type CloudSound,
} from '@/domain/syncProtocol';
import type { Timestamp } from '@/domain/timestamps';
import type { CloudResult } from '@/services/api/CloudApi';

import { generateTestId } from '../createFakeIdGenerator';
import { createFailure, createSuccess, EMPTY_SUCCESS } from './cloudResults';

type Row<Value> = { record: Value; changedAtMs: number };

function deleteRows<Value>(rows: Map<string, Row<Value>>, isMatch: (record: Value) => boolean) {
  for (const [id, { record }] of rows) {
    if (isMatch(record)) {
      rows.delete(id);
    }
  }
}

function listChangedRecords<Value>(rows: Map<string, Row<Value>>, since: Timestamp | null) {
  return [...rows.values()]
    .filter(({ changedAtMs }) => since === null || changedAtMs > Date.parse(since))
    .sort((first, second) => first.changedAtMs - second.changedAtMs)
    .map(({ record }) => record);
}

export type FakeAccount = ReturnType<typeof createFakeAccount>;

/** The records of one account, under the server's rules. */
export function createFakeAccount(email: string) {
  const profiles = new Map<string, Row<Profile>>();
  const robots = new Map<string, Row<Robot>>();
  const sounds = new Map<string, Row<CloudSound> & { bytes: Uint8Array }>();
  const deletedProfileIds = new Map<string, Row<string>>();
  let soundsRemovedAt: Timestamp | null = null;
  let lastChangedAtMs = Date.now();

  function allocateChangeTimeMs(): number {
    lastChangedAtMs = Math.max(Date.now(), lastChangedAtMs + 1);
    return lastChangedAtMs;
  }

  function isSoundReferenced(sound: CloudSound): boolean {
    const robot = robots.get(sound.robotId)?.record;
    return robot !== undefined && getReferencedSoundId(robot) === sound.id;
  }

  function countOtherLiveRobots({ id, profileId }: Robot): number {
    return [...robots.values()].filter(
      ({ record }) => record.profileId === profileId && record.id !== id && !record.deleted,
    ).length;
  }

  return {
    id: generateTestId(),
    email,

    putProfile(input: Profile): CloudResult<Profile> {
      const profile = cloudProfileSchema.safeParse(input).data;
      if (!profile) {
        return createFailure('invalidRequest');
      }
      if (deletedProfileIds.has(profile.id)) {
        return createFailure('profileDeleted');
      }
      const storedProfile = profiles.get(profile.id)?.record;
      if (storedProfile && !isNewerVersion(profile, storedProfile)) {
        return createSuccess(storedProfile);
      }
      if (!storedProfile && profiles.size >= MAX_PROFILES_PER_ACCOUNT) {
        return createFailure('tooManyProfiles');
      }
      profiles.set(profile.id, { record: profile, changedAtMs: allocateChangeTimeMs() });
      return createSuccess(profile);
    },

    deleteProfile(profileId: string): CloudResult {
      if (!deletedProfileIds.has(profileId)) {
        const changedAtMs = allocateChangeTimeMs();
        deletedProfileIds.set(profileId, { record: profileId, changedAtMs });
        profiles.delete(profileId);
        deleteRows(robots, (robot) => robot.profileId === profileId);
        deleteRows(sounds, (sound) => !isSoundReferenced(sound));
      }
      return EMPTY_SUCCESS;
    },

    putRobot(input: Robot): CloudResult<Robot> {
      const robot = cloudRobotSchema.safeParse(input).data;
      if (!robot) {
        return createFailure('invalidRequest');
      }
      if (!profiles.has(robot.profileId)) {
        const isDeleted = deletedProfileIds.has(robot.profileId);
        return createFailure(isDeleted ? 'profileDeleted' : 'unknownProfile');
      }
      const storedRobot = robots.get(robot.id)?.record;
      if (storedRobot && storedRobot.profileId !== robot.profileId) {
        return createFailure('invalidRequest');
      }
      if (storedRobot && !isNewerVersion(robot, storedRobot)) {
        return createSuccess(storedRobot);
      }
      if (!robot.deleted && countOtherLiveRobots(robot) >= MAX_CLOUD_ROBOTS_PER_PROFILE) {
        return createFailure('tooManyRobots');
      }
      robots.set(robot.id, { record: robot, changedAtMs: allocateChangeTimeMs() });
      deleteRows(sounds, (sound) => !isSoundReferenced(sound));
      return createSuccess(robot);
    },

    uploadSound(input: CloudSound, bytes: Uint8Array): CloudResult {
      if (bytes.length > MAX_SOUND_BYTES) {
        return createFailure('payloadTooLarge');
      }
      const sound = cloudSoundSchema.safeParse(input).data;
      if (!sound || bytes.length === 0) {
        return createFailure('invalidRequest');
      }
      if (!isSoundReferenced(sound)) {
        return createFailure('unknownSound');
      }
      if (!sounds.has(sound.id)) {
        const changedAtMs = allocateChangeTimeMs();
        sounds.set(sound.id, { record: sound, bytes: new Uint8Array(bytes), changedAtMs });
      }
      return EMPTY_SUCCESS;
    },

    downloadSound(soundId: string): CloudResult<Uint8Array<ArrayBuffer>> {
      const row = sounds.get(soundId);
      return row ? createSuccess(new Uint8Array(row.bytes)) : createFailure('unknownSound');
    },

    deleteSounds(): CloudResult {
      sounds.clear();
      soundsRemovedAt = new Date(allocateChangeTimeMs()).toISOString();
      return EMPTY_SUCCESS;
    },

    fetchChanges(since: Timestamp | null): CloudResult<CloudChanges> {
      return createSuccess({
        profiles: listChangedRecords(profiles, since),
        robots: listChangedRecords(robots, since),
        sounds: listChangedRecords(sounds, since),
        deletedProfileIds: listChangedRecords(deletedProfileIds, since),
        soundIds: [...sounds.keys()],
        soundsRemovedAt,
        serverTime: new Date(lastChangedAtMs).toISOString(),
      });
    },
  };
}
