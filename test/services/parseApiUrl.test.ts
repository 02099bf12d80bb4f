import { parseApiUrl } from '@/services/parseApiUrl';

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'refuses %p in a release and names the variable',
  (value) => {
    expect(() => parseApiUrl(value, 'release')).toThrow(/EXPO_PUBLIC_API_URL must be an HTTPS/);
  },
);

test.each([
  ['https://api.example.com', 'release'],
  ['http://localhost:3000', 'development'],
  ['http://192.168.1.20:3000', 'development'],
] as const)('accepts %s in a %s build', (value, buildType) => {
  expect(parseApiUrl(value, buildType)).toBe(value);
});
