import { emailSchema, signInCodeSchema } from '@/domain/signIn';

test.each([
  [' Parent@Family.Test\n', 'parent@family.test'],
  ['\u202Aparent@family.test\u202C', 'parent@family.test'],
  ["o'neil+robots@mail.family.test", "o'neil+robots@mail.family.test"],
])('normalizes the address %j', (input, expectedEmail) => {
  expect(emailSchema.parse(input)).toBe(expectedEmail);
});

test.each(['', 'parent', 'parent@family', 'par ent@family.test'])(
  'rejects the address %j',
  (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  },
);

test.each(['012345', ' 012 345\n', '012\u00A0345'])('normalizes the code %j', (input) => {
  expect(signInCodeSchema.parse(input)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('rejects the code %j', (input) => {
  expect(signInCodeSchema.safeParse(input).success).toBe(false);
});
