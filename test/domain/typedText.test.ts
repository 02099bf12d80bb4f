import { validateNickname, validateRobotName } from '@/domain/typedText';

describe('validateNickname', () => {
  test.each([
    ['composed text', ' Zo\u00EB ', 'Zo\u00EB'],
    ['decomposed text', ' Zoe\u0308 ', 'Zo\u00EB'],
    ['repeated and non-breaking spaces', 'Mia \u00A0 Rose\n', 'Mia Rose'],
    ['pasted direction marks', '\u200EMia\u202C', 'Mia'],
  ])('normalizes %s', (_, input, value) => {
    expect(validateNickname(input)).toEqual({ status: 'valid', value });
  });

  test.each(['Nguyễn', '小明', 'प्रिया', 'Даша', 'น้ำ', 'علی\u200Cرضا', 'Leo 2'])(
    'accepts %s',
    (value) => {
      expect(validateNickname(value)).toEqual({ status: 'valid', value });
    },
  );

  test.each(['', '   ', '\u200B', '\u3164'])('refuses %j as empty', (input) => {
    expect(validateNickname(input)).toEqual({ status: 'empty' });
  });

  test('refuses 13 characters and names the limit', () => {
    expect(validateNickname('a'.repeat(13))).toEqual({ status: 'tooLong', maxLength: 12 });
  });

  test.each([
    ['a surrogate pair', '𠮷'],
    ['a decomposed letter', 'e\u0308'],
  ])('counts %s as one character', (_, character) => {
    expect(validateNickname(character.repeat(12)).status).toBe('valid');
  });

  test.each([
    ['Mia🤖', '🤖'],
    ['Mia 🇪🇸', '🇪🇸'],
    ['Mia!', '!'],
    ['Mia 1\uFE0F\u20E3', '1\uFE0F\u20E3'],
    ['\u2139\uFE0F', '\u2139\uFE0F'],
    ['\u0308', '\u0308'],
  ])('refuses %s and names the character', (input, character) => {
    expect(validateNickname(input)).toEqual({ status: 'invalidCharacter', character });
  });
});

describe('validateRobotName', () => {
  test.each(['R2-D2', 'Mia’s bot', "Mia's bot", 'Dr. Bolt!', '¡Zas!', 'Nuts & Bolts #2', '小明！'])(
    'accepts %s',
    (value) => {
      expect(validateRobotName(value)).toEqual({ status: 'valid', value });
    },
  );

  test('refuses 21 characters and names the limit', () => {
    expect(validateRobotName('a'.repeat(21))).toEqual({ status: 'tooLong', maxLength: 20 });
  });

  test('refuses an emoji and names it', () => {
    expect(validateRobotName('Bolt 🚀')).toEqual({ status: 'invalidCharacter', character: '🚀' });
  });
});
