import { z } from 'zod';

import { INITIAL_GATE_STATE } from '@/domain/gateLock';
import type { GateState } from '@/domain/records';
import { timestampSchema } from '@/domain/timestamps';

export const settingsSchema = z.object({
  isSoundEnabled: z.boolean(),
  isSpeechEnabled: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const cloudStateSchema = z.object({
  /** The account to which the queue and the cursor refer. It stays after a sign-out. */
  accountId: z.uuid().nullable(),
  /** `profileIds` are those of the rows that hold every change up to `serverTime`. */
  cursor: z.object({ serverTime: timestampSchema, profileIds: z.array(z.uuid()) }).nullable(),
  /** The queued profile deletions. */
  deletedProfileIds: z.array(z.uuid()),
  isRecordingUploadEnabled: z.boolean(),
  /** The account's value at the last pull. */
  soundsRemovedAt: timestampSchema.nullable(),
  /** The end of the last run without a failure, by this device's clock. */
  lastSyncedAt: timestampSchema.nullable(),
});
export type CloudState = z.infer<typeof cloudStateSchema>;

/** The stored data that belongs to no profile. */
export type DeviceData = { gate: GateState; settings: Settings; cloud: CloudState };

export const INITIAL_DEVICE_DATA: DeviceData = {
  gate: INITIAL_GATE_STATE,
  settings: { isSoundEnabled: true, isSpeechEnabled: true },
  cloud: {
    accountId: null,
    cursor: null,
    deletedProfileIds: [],
    isRecordingUploadEnabled: false,
    soundsRemovedAt: null,
    lastSyncedAt: null,
  },
};
