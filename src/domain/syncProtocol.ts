import { z } from 'zod';

import { profileSchema, robotSchema, soundSchema, testResultSchema, type Robot } from './records';
import { getDifferenceMs, timestampSchema, type Timestamp } from './timestamps';

export const MAX_SOUND_BYTES = 1024 * 1024;
export const MAX_PROFILES_PER_ACCOUNT = 50;
/** Above the limit of one device, because several devices may add robots while offline. */
export const MAX_CLOUD_ROBOTS_PER_PROFILE = 240;

/** PostgreSQL ignores the case of a UUID and the app does not, so only one spelling is valid. */
export const cloudIdSchema = z.uuid().lowercase();

/** The range keeps `updatedAt + 1 s` representable and excludes years that PostgreSQL lacks. */
export const cloudTimestampSchema = timestampSchema
  .max('2026-03-14T09:26:53.589Z'.length, 'must not be more precise than a millisecond')
  .refine((timestamp) => timestamp >= '1970' && timestamp < '3000', 'must be in 1970..2999');

/** With the `u` flag, the surrogate range matches only an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const UNSTORABLE_TEXT_MESSAGE = 'must not contain NUL or an unpaired surrogate';

function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER_PATTERN.test(text);
}

const versionFields = {
  id: cloudIdSchema,
  createdAt: cloudTimestampSchema,
  updatedAt: cloudTimestampSchema,
};

/** A Profile that the server accepts. */
export const cloudProfileSchema = profileSchema.extend({
  ...versionFields,
  nickname: profileSchema.shape.nickname.refine(isStorableText, UNSTORABLE_TEXT_MESSAGE),
});

/** A Robot that the server accepts. */
export const cloudRobotSchema = robotSchema.extend({
  ...versionFields,
  profileId: cloudIdSchema,
  name: robotSchema.shape.name.refine(isStorableText, UNSTORABLE_TEXT_MESSAGE),
  parts: robotSchema.shape.parts.refine(
    (parts) => parts.every(({ partId }) => isStorableText(partId)),
    `partId ${UNSTORABLE_TEXT_MESSAGE}`,
  ),
  soundId: cloudIdSchema.nullable(),
  lastTest: testResultSchema.extend({ runAt: cloudTimestampSchema }).nullable(),
  showroomSlot: robotSchema.shape.showroomSlot.lt(MAX_CLOUD_ROBOTS_PER_PROFILE),
});

/** A Sound without `filePath`, which each device chooses for itself. */
export const cloudSoundSchema = soundSchema
  .omit({ filePath: true })
  .extend({ id: cloudIdSchema, robotId: cloudIdSchema });
export type CloudSound = z.infer<typeof cloudSoundSchema>;

/** The response of `GET /sync`. The first four fields hold what changed after `since`. */
export const cloudChangesSchema = z.object({
  profiles: z.array(cloudProfileSchema),
  /** Includes tombstones, which have `deleted: true`. */
  robots: z.array(cloudRobotSchema),
  sounds: z.array(cloudSoundSchema),
  deletedProfileIds: z.array(cloudIdSchema),
  /** Every stored sound, whatever `since` is. */
  soundIds: z.array(cloudIdSchema),
  soundsRemovedAt: cloudTimestampSchema.nullable(),
  /** The account's last change time, and the `since` of the next request. */
  serverTime: cloudTimestampSchema,
});
export type CloudChanges = z.infer<typeof cloudChangesSchema>;

type Versioned = { updatedAt: Timestamp };

/** The conflict rule: the latest `updatedAt` wins, and on a tie `storedRecord` stays. */
export function isNewerVersion(record: Versioned, storedRecord: Versioned): boolean {
  return getDifferenceMs(record.updatedAt, storedRecord.updatedAt) > 0;
}

/** Returns the id of the only sound that the cloud copy may hold for `robot`. */
export function getReferencedSoundId(robot: Robot): string | null {
  return robot.deleted ? null : robot.soundId;
}
