/** Lengths count code points. */
export const MAX_NICKNAME_LENGTH = 12;
export const MAX_ROBOT_NAME_LENGTH = 20;

export type TextValidationError =
  | { status: 'empty' }
  | { status: 'tooLong'; maxLength: number }
  | { status: 'invalidCharacter'; character: string };

export type TextValidation = { status: 'valid'; value: string } | TextValidationError;

/** Soft hyphen, Hangul fillers, zero-width space and bidirectional controls, as pasting adds. */
const INVISIBLE_PATTERN =
  /[\u00AD\u061C\u115F\u1160\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\u3164\uFFA0]/g;

/**
 * A letter or digit with its marks and joiners (U+200C and U+200D, which Persian and Indic
 * spelling need). The lookahead excludes the two marks that turn a character into an emoji.
 */
const ALPHANUMERIC_PATTERN = /[\p{L}\p{Nd}](?!\uFE0F|\u20E3)(?:\p{M}|\u200C|\u200D)*/gu;

const NICKNAME_SEPARATORS = ' ';
/** Includes the curly quotes, dashes and ellipsis that phone keyboards substitute. */
const ROBOT_NAME_SEPARATORS = ` -–—_.…,:;!¡?¿'‘’´"“”&#+*/()·・`;

function normalizeText(input: string): string {
  return input.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function validateText(input: string, maxLength: number, separators: string): TextValidation {
  const value = normalizeText(input);
  if (value === '') {
    return { status: 'empty' };
  }
  const otherCharacters = Array.from(value.replace(ALPHANUMERIC_PATTERN, ''));
  const character = otherCharacters.find((candidate) => !separators.includes(candidate));
  if (character !== undefined) {
    return { status: 'invalidCharacter', character };
  }
  if (countCodePoints(value) > maxLength) {
    return { status: 'tooLong', maxLength };
  }
  return { status: 'valid', value };
}

/** Accepts letters of any script, digits and spaces. `value` is the normalized input. */
export function validateNickname(input: string): TextValidation {
  return validateText(input, MAX_NICKNAME_LENGTH, NICKNAME_SEPARATORS);
}

/** Accepts the characters of a nickname and common punctuation. */
export function validateRobotName(input: string): TextValidation {
  return validateText(input, MAX_ROBOT_NAME_LENGTH, ROBOT_NAME_SEPARATORS);
}
