/** Lengths count code points. */
export const MAX_NICKNAME_LENGTH = 12;
export const MAX_ROBOT_NAME_LENGTH = 20;

export type TextValidationError =
  | { status: 'empty' }
  | { status: 'tooLong'; maxLength: number }
  | { status: 'invalidCharacter'; character: string };

type TextValidation = { status: 'valid'; value: string } | TextValidationError;

/** Soft hyphen, Hangul fillers, zero-width space and bidirectional controls, as pasting adds. */
const INVISIBLE_PATTERN =
  /[\u00AD\u061C\u115F\u1160\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\u3164\uFFA0]/g;

/** A flag, or a code point with its marks and the joiners that Persian and Indic spelling need. */
const CHARACTER_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.[\p{M}\p{Join_Control}]*/gu;
const ALPHANUMERIC_PATTERN = /^[\p{L}\p{Nd}]/u;
/** The two marks that turn a letter or digit into an emoji. */
const EMOJI_MARK_PATTERN = /\uFE0F|\u20E3/;

const NICKNAME_SYMBOLS = new Set(' ');
/** Includes the curly quotes, dashes, ellipsis and full-width forms that phone keyboards type. */
const ROBOT_NAME_SYMBOLS = new Set(` -–—_.…,:;!¡?¿'‘’´"“”&#+*/()·・、。！？`);

export function normalizeText(input: string): string {
  return input.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function isAlphanumeric(character: string): boolean {
  return ALPHANUMERIC_PATTERN.test(character) && !EMOJI_MARK_PATTERN.test(character);
}

function validateText(input: string, maxLength: number, symbols: Set<string>): TextValidation {
  const value = normalizeText(input);
  const characters = value.match(CHARACTER_PATTERN);
  if (!characters) {
    return { status: 'empty' };
  }
  const character = characters.find(
    (candidate) => !isAlphanumeric(candidate) && !symbols.has(candidate),
  );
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
  return validateText(input, MAX_NICKNAME_LENGTH, NICKNAME_SYMBOLS);
}

/** Accepts the characters of a nickname and common punctuation. */
export function validateRobotName(input: string): TextValidation {
  return validateText(input, MAX_ROBOT_NAME_LENGTH, ROBOT_NAME_SYMBOLS);
}
