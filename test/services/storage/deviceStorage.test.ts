import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceStorage } from '@/services/storage/deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const IOS_MAX_INLINE_LENGTH = 1024;

test.each([
  ['short', '{"a":1}\n{"b":2}'],
  ['long', 'x'.repeat(5000)],
])('reads a %s value back unchanged', async (_, value) => {
  await deviceStorage.setItem('row', value);

  await expect(deviceStorage.getItem('row')).resolves.toBe(value);
});

test('returns null for a removed key', async () => {
  await deviceStorage.setItem('row', '{}');

  await deviceStorage.removeItem('row');

  await expect(deviceStorage.getItem('row')).resolves.toBeNull();
});

test('stores a short value at a length that iOS writes to its own file', async () => {
  await deviceStorage.setItem('row', '{}');

  const storedValue = await AsyncStorage.getItem('row');
  expect(storedValue?.length).toBeGreaterThan(IOS_MAX_INLINE_LENGTH);
});

test('adds an inline value to each write, so that iOS writes its manifest', async () => {
  await deviceStorage.setItem('row', 'x'.repeat(5000));

  const entries = jest.mocked(AsyncStorage.multiSet).mock.lastCall?.[0] ?? [];
  expect(entries.filter(([, value]) => value.length <= IOS_MAX_INLINE_LENGTH)).toHaveLength(1);
});
