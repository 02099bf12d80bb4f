import { z } from 'zod';

import { normalizeText } from './typedText';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPTS_PER_CODE = 5;
/** The next two limits apply to each e-mail address, over a sliding window. */
export const MAX_CODES_PER_HOUR = 5;
export const MAX_WRONG_ATTEMPTS_PER_DAY = 20;

/** The longest address that fits an SMTP path (RFC 5321). */
const MAX_EMAIL_LENGTH = 254;

/** Accepts an address as typed or pasted. The output is trimmed and in lower case. */
export const emailSchema = z
  .string()
  .overwrite(normalizeText)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

/** Accepts a code as typed or pasted, such as "123 456". The output has only the digits. */
export const signInCodeSchema = z
  .string()
  .overwrite((input) => normalizeText(input).replaceAll(' ', ''))
  .regex(/^\d*$/, 'must contain only digits')
  .length(SIGN_IN_CODE_LENGTH);

export const codeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const cloudSessionSchema = z.object({ token: z.string().min(1), accountId: z.uuid() });
export type CloudSession = z.infer<typeof cloudSessionSchema>;
