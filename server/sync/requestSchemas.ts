import { z } from 'zod';

import { cloudIdSchema, cloudSoundSchema, cloudTimestampSchema } from '@/domain/syncProtocol';

export const idParamsSchema = z.object({ id: cloudIdSchema });

export const changesQuerySchema = z.object({
  since: cloudTimestampSchema.transform((timestamp) => new Date(timestamp)).default(new Date(0)),
});

export const soundQuerySchema = cloudSoundSchema.omit({ id: true }).extend({
  durationMs: z
    .string()
    .regex(/^\d+$/, 'must be a non-negative integer')
    .transform(Number)
    .pipe(cloudSoundSchema.shape.durationMs),
});

export const soundBodySchema = z
  .instanceof(Buffer)
  .refine((bytes) => bytes.length > 0, 'must not be empty');
