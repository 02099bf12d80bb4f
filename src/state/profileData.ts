import { z } from 'zod';

import {
  robotSchema,
  soundSchema,
  stickerSchema,
  type Profile,
  type Robot,
  type Sound,
} from '@/domain/records';
import { hasSameAppearance, type RobotDesign } from '@/domain/robotRules';
import { getDifferenceMs, timestampSchema } from '@/domain/timestamps';

export const draftSchema = z.object({
  robotId: z.uuid(),
  isNewRobot: z.boolean(),
  /** Only the fields that differ from the saved robot, or from `EMPTY_DESIGN` for a new one. */
  changes: robotSchema.pick({ parts: true, colorScheme: true, soundId: true }).partial(),
});
type Draft = z.infer<typeof draftSchema>;

export const deletionSchema = z.object({
  robotId: z.uuid(),
  purgeAt: timestampSchema,
  /** The `updatedAt` of the tombstone, fixed at the confirmation. */
  updatedAt: timestampSchema,
});
/** The undo period of a soft-deleted robot. */
export type Deletion = z.infer<typeof deletionSchema>;

export const storedSoundSchema = soundSchema.extend({
  /** When the robot stopped using the recording. Absent while the robot or its draft uses it. */
  replacedAt: timestampSchema.optional(),
});
export type StoredSound = z.infer<typeof storedSoundSchema>;

export const cloudVersionsSchema = z.record(z.uuid(), timestampSchema);

export const robotStickerSchema = stickerSchema.extend({
  /** True when the robot's appearance changed after the image was drawn. */
  isStale: z.boolean(),
  /** True when the image shows the robot's name. */
  hasNameBanner: z.boolean(),
});
export type RobotSticker = z.infer<typeof robotStickerSchema>;

/** Everything that one profile owns. It is stored as one row, so each change is atomic. */
export type ProfileData = {
  profile: Profile;
  robots: readonly Robot[];
  deletions: readonly Deletion[];
  drafts: readonly Draft[];
  sounds: readonly StoredSound[];
  stickers: readonly RobotSticker[];
  /** The queued deletions of robots whose undo period has ended. */
  tombstones: readonly Robot[];
  /** The last `updatedAt` that the cloud confirmed for the profile and for each robot, by id. */
  cloudVersions: Readonly<z.infer<typeof cloudVersionsSchema>>;
  /** Reserved for the next new robot, so that its draft and recording can refer to it. */
  newRobotId: string;
};

export const EMPTY_DESIGN: RobotDesign = { parts: [], colorScheme: 0, soundId: null };

export function createProfileData(profile: Profile, newRobotId: string): ProfileData {
  return {
    profile,
    robots: [],
    deletions: [],
    drafts: [],
    sounds: [],
    stickers: [],
    tombstones: [],
    cloudVersions: {},
    newRobotId,
  };
}

/** Orders by ascending `createdAt`. */
export function compareProfileData(first: ProfileData, second: ProfileData): number {
  return getDifferenceMs(first.profile.createdAt, second.profile.createdAt);
}

/** Returns the profile data that holds or has reserved `robotId`. */
export function findOwner(
  profiles: readonly ProfileData[],
  robotId: string,
): ProfileData | undefined {
  return profiles.find((data) => data.newRobotId === robotId || findRobot(data, robotId));
}

export function findProfileData(
  profiles: readonly ProfileData[],
  profileId: string | null,
): ProfileData | undefined {
  return profiles.find((data) => data.profile.id === profileId);
}

export function findRobot(data: ProfileData, robotId: string): Robot | undefined {
  return data.robots.find((robot) => robot.id === robotId);
}

export function findDraft(data: ProfileData, robotId: string): Draft | undefined {
  return data.drafts.find((draft) => draft.robotId === robotId);
}

export function findSound(data: ProfileData, soundId: string | null): Sound | undefined {
  return data.sounds.find((sound) => sound.id === soundId);
}

export function getSavedDesign(data: ProfileData, robotId: string): RobotDesign {
  const { parts, colorScheme, soundId } = findRobot(data, robotId) ?? EMPTY_DESIGN;
  return { parts, colorScheme, soundId };
}

export function getDraftDesign(data: ProfileData, robotId: string): RobotDesign {
  return { ...getSavedDesign(data, robotId), ...findDraft(data, robotId)?.changes };
}

export function omitByRobotId<Item extends { robotId: string | null }>(
  items: readonly Item[],
  robotId: string,
): Item[] {
  return items.filter((item) => item.robotId !== robotId);
}

/** Throws for an invalid `robot`, which would be unreadable after a restart. */
export function insertRobot(data: ProfileData, robot: Robot): ProfileData {
  return { ...data, robots: [...data.robots, robotSchema.parse(robot)] };
}

/** Marks the robot's stickers stale when its appearance changes. Throws for an invalid `robot`. */
export function replaceRobot(data: ProfileData, previous: Robot, robot: Robot): ProfileData {
  // The parsed copy is not stored, so that unchanged `parts` keep their identity for memoization.
  robotSchema.parse(robot);
  const robots = data.robots.map((other) => (other.id === robot.id ? robot : other));
  if (hasSameAppearance(previous, robot)) {
    return { ...data, robots };
  }
  const stickers = data.stickers.map((sticker) =>
    sticker.robotId === robot.id ? { ...sticker, isStale: true } : sticker,
  );
  return { ...data, robots, stickers };
}

/** Removes the robot and its records, except its sounds: see `updateSoundRetention`. */
export function removeRobot(data: ProfileData, robotId: string): ProfileData {
  return {
    ...data,
    robots: data.robots.filter((robot) => robot.id !== robotId),
    deletions: omitByRobotId(data.deletions, robotId),
    drafts: omitByRobotId(data.drafts, robotId),
    stickers: omitByRobotId(data.stickers, robotId),
  };
}

export function removeSound(data: ProfileData, soundId: string | null): ProfileData {
  return { ...data, sounds: data.sounds.filter((sound) => sound.id !== soundId) };
}
