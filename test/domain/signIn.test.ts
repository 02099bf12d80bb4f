import { emailSchema, signInCodeSchema } from '@/domain/signIn';

test.each([
  [' Parent@Family.Test\n', 'parent@family.test'],
  ['\u202Aparent@family.test\u202C', 'parent@family.test'],
  ['o’neil@family.test', "o'neil@family.test"],
  ['parent＠family．test', 'parent@family.test'],
  ['mailto:parent@family.test', 'parent@family.test'],
  ['Sam Lee <parent@family.test>', 'parent@family.test'],
])('normalizes the address %j', (input, expectedEmail) => {
  expect(emailSchema.parse(input)).toBe(expectedEmail);
});

test.each(["o'neil+robots@mail.family.test", 'tom&ann@family.test', 'parent@family.xn--p1ai'])(
  'accepts the address %j',
  (email) => {
    expect(emailSchema.parse(email)).toBe(email);
  },
);

test.each([
  '',
  'parent',
  'parent@family',
  'par ent@family.test',
  'parent.@family.test',
  'parent@family..test',
  'Sam <sam@family.test>, Ann <ann@family.test>',
  'sam@family.test, Ann <ann@family.test>',
])('rejects the address %j', (input) => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});

test.each([
  '012345',
  ' 012 345\n',
  '012\u00A0345',
  '012-345',
  'Code: 012345.',
  '０１２３４５',
  '٠١٢٣٤٥',
  '۰۱۲۳۴۵',
])('normalizes the code %j', (input) => {
  expect(signInCodeSchema.parse(input)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('rejects the code %j', (input) => {
  expect(signInCodeSchema.safeParse(input).success).toBe(false);
});
