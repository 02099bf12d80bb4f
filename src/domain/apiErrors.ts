import { z } from 'zod';

const API_ERROR_CODES = [
  'invalidRequest',
  // The token is missing, unknown, expired or revoked.
  'unauthorized',
  'wrongCode',
  // The address has no usable code: it has expired, was used or was never requested.
  'expiredCode',
  'unknownRoute',
  'unknownProfile',
  'unknownSound',
  'tooManyProfiles',
  'tooManyRobots',
  'profileDeleted',
  'payloadTooLarge',
  'unsupportedMediaType',
  // The address has reached MAX_CODES_PER_HOUR.
  'tooManyCodes',
  // The code has reached MAX_ATTEMPTS_PER_CODE. A new code works.
  'tooManyAttempts',
  // The address has reached MAX_WRONG_ATTEMPTS_PER_DAY. A new code does not work.
  'signInLocked',
  'rateLimited',
  'serverError',
  'mailUnavailable',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

/** The body of every error response. `message` is for developers, not for display. */
export const apiErrorSchema = z.object({ code: z.enum(API_ERROR_CODES), message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
