import { z } from 'zod';

import { COLOR_SCHEME_IDS } from './colorSchemes';
import { partPlacementSchema } from './slots';
import { timestampSchema } from './timestamps';
import { countCodePoints, MAX_NICKNAME_LENGTH, MAX_ROBOT_NAME_LENGTH } from './typedText';

export const ARENA_IDS = ['flat', 'stairs', 'gap', 'ramp', 'sky'] as const;
export type ArenaId = (typeof ARENA_IDS)[number];

export const READING_MODES = ['icons', 'text'] as const;
export type ReadingMode = (typeof READING_MODES)[number];

export const SOUND_FILTERS = ['none', 'pitchUp', 'pitchDown', 'ring'] as const;
export type SoundFilter = (typeof SOUND_FILTERS)[number];

export const STICKER_POSES = ['stand', 'wave', 'jump'] as const;
export type StickerPose = (typeof STICKER_POSES)[number];

export const MAX_SOUND_DURATION_MS = 5000;

const colorIndexSchema = z.int().min(0).lt(COLOR_SCHEME_IDS.length);

/**
 * Checks only the length. Characters are checked when they are typed, because the set of letters
 * depends on the device's Unicode version and must not make a stored record unreadable.
 */
function createNameSchema(maxLength: number) {
  return z
    .string()
    .min(1)
    .refine((name) => countCodePoints(name) <= maxLength, `exceeds ${maxLength} code points`);
}

/** Relative to app storage. No segment starts with a dot, so the path cannot leave it. */
export const relativePathSchema = z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/);

const partsSchema = z
  .array(partPlacementSchema)
  .refine(
    (parts) => new Set(parts.map((part) => part.slot)).size === parts.length,
    'has more than one placement in a slot',
  );

export const profileSchema = z.object({
  id: z.uuid(),
  nickname: createNameSchema(MAX_NICKNAME_LENGTH),
  avatarColor: colorIndexSchema,
  readingMode: z.enum(READING_MODES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const testResultSchema = z.object({
  arenaId: z.enum(ARENA_IDS),
  walked: z.boolean(),
  ran: z.boolean(),
  hopped: z.boolean(),
  flew: z.boolean(),
  tipped: z.boolean(),
  distanceM: z.number(),
  runAt: timestampSchema,
});
export type TestResult = z.infer<typeof testResultSchema>;

export const robotSchema = z.object({
  id: z.uuid(),
  profileId: z.uuid(),
  name: createNameSchema(MAX_ROBOT_NAME_LENGTH),
  colorScheme: colorIndexSchema,
  parts: partsSchema.readonly(),
  soundId: z.uuid().nullable(),
  lastTest: testResultSchema.nullable(),
  showroomSlot: z.int().min(0),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
export type Robot = z.infer<typeof robotSchema>;

export const soundSchema = z.object({
  id: z.uuid(),
  robotId: z.uuid(),
  filePath: relativePathSchema,
  durationMs: z.int().min(0).max(MAX_SOUND_DURATION_MS),
  filter: z.enum(SOUND_FILTERS),
});
export type Sound = z.infer<typeof soundSchema>;

export const stickerSchema = z.object({
  id: z.uuid(),
  /** Null for a stock sticker. */
  robotId: z.uuid().nullable(),
  pose: z.enum(STICKER_POSES),
  imagePath: relativePathSchema,
});

export const gateStateSchema = z.object({
  failures: z.int().min(0),
  lockedUntil: timestampSchema.nullable(),
});
export type GateState = z.infer<typeof gateStateSchema>;
