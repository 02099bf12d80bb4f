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

/** Wider than zod's default, which rejects `&` and a Punycode top-level domain. */
const EMAIL_PATTERN = /^[\w&'+=#-]+(\.[\w&'+=#-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;
/** `Sam <sam@example.com>`, which mail apps copy. */
const NAMED_ADDRESS_PATTERN = /^[^<@]*<(.*)>$/;
/** The last hexadecimal digit of each of these code points is its value. */
const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** NFKC converts full-width characters to ASCII. */
function normalizeEmail(input: string): string {
  return normalizeText(input.normalize('NFKC'))
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(/^mailto:/, '');
}

function extractDigits(input: string): string {
  return input
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
}

/** Accepts an address as typed or pasted. The output is the bare address in lower case. */
export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));

/** Accepts a code as typed or pasted, such as "123 456". The output has only the digits. */
export const signInCodeSchema = z
  .string()
  .overwrite(extractDigits)
  .length(SIGN_IN_CODE_LENGTH, `must contain ${SIGN_IN_CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const cloudSessionSchema = z.object({ token: z.string().min(1), accountId: z.uuid() });
export type CloudSession = z.infer<typeof cloudSessionSchema>;
