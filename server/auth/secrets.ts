import { createHash, randomBytes, randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@/domain/signIn';

const TOKEN_BYTES = 32;

export function generateRandomCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** The address, which is stored only as a hash, salts the code. */
export function hashCode(email: string, code: string): string {
  return hashText(`${email} ${code}`);
}
