import { sumBy } from '@/domain/arrays';
import {
  CODE_LIFETIME_MINUTES,
  MAX_ATTEMPTS_PER_CODE,
  MAX_CODES_PER_HOUR,
  MAX_WRONG_ATTEMPTS_PER_DAY,
} from '@/domain/signIn';
import type { CloudResult } from '@/services/api/CloudApi';

import { createFailure, EMPTY_SUCCESS } from './cloudResults';

const FIRST_CODE = 482_913;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

type IssuedCode = {
  email: string;
  code: string;
  ageMinutes: number;
  wrongAttemptCount: number;
  isUsed: boolean;
};

/** The server's rules for sign-in codes. Codes age only through `ageCodes`. */
export function createFakeSignInCodes() {
  const issuedCodes: IssuedCode[] = [];

  const listRecentCodes = (email: string, maxAgeMinutes: number) =>
    issuedCodes.filter((entry) => entry.email === email && entry.ageMinutes < maxAgeMinutes);

  return {
    issueCode(email: string): CloudResult {
      if (listRecentCodes(email, MINUTES_PER_HOUR).length >= MAX_CODES_PER_HOUR) {
        return createFailure('tooManyCodes');
      }
      const code = String(FIRST_CODE + issuedCodes.length);
      issuedCodes.push({ email, code, ageMinutes: 0, wrongAttemptCount: 0, isUsed: false });
      return EMPTY_SUCCESS;
    },

    redeemCode(email: string, code: string): CloudResult {
      const countedCodes = listRecentCodes(email, MINUTES_PER_DAY + CODE_LIFETIME_MINUTES);
      if (sumBy(countedCodes, (entry) => entry.wrongAttemptCount) >= MAX_WRONG_ATTEMPTS_PER_DAY) {
        return createFailure('signInLocked');
      }
      const latestCode = listRecentCodes(email, CODE_LIFETIME_MINUTES).at(-1);
      if (!latestCode || latestCode.isUsed) {
        return createFailure('expiredCode');
      }
      if (latestCode.wrongAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
        return createFailure('tooManyAttempts');
      }
      if (latestCode.code !== code) {
        latestCode.wrongAttemptCount += 1;
        return createFailure('wrongCode');
      }
      latestCode.isUsed = true;
      return EMPTY_SUCCESS;
    },

    getLatestCode(email: string): string {
      const latestCode = listRecentCodes(email, Infinity).at(-1);
      if (!latestCode) {
        throw new Error(`no code was sent to "${email}"`);
      }
      return latestCode.code;
    },

    ageCodes(durationMinutes: number): void {
      for (const entry of issuedCodes) {
        entry.ageMinutes += durationMinutes;
      }
    },
  };
}
