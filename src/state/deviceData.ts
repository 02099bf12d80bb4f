import { z } from 'zod';

import { INITIAL_GATE_STATE } from '@/domain/gateLock';
import type { GateState } from '@/domain/records';

export const settingsSchema = z.object({
  isSoundEnabled: z.boolean(),
  isSpeechEnabled: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The stored data that belongs to no profile. */
export type DeviceData = { gate: GateState; settings: Settings };

export const INITIAL_DEVICE_DATA: DeviceData = {
  gate: INITIAL_GATE_STATE,
  settings: { isSoundEnabled: true, isSpeechEnabled: true },
};
