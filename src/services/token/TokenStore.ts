import { z } from 'zod';

import { cloudSessionSchema } from '@/domain/signIn';

export const credentialsSchema = cloudSessionSchema.extend({ email: z.string() });
/** A session with its address. They are stored together, so both outlast a loss of the records. */
export type Credentials = z.infer<typeof credentialsSchema>;

/** Secure storage for the session. */
export type TokenStore = {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
};
