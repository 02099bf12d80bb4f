import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from '@/services/haptics/deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test("plays a press as the platform's own touch feedback", () => {
  const expectedPlayer = Platform.OS === 'android' ? performAndroidHapticsAsync : impactAsync;

  deviceHaptics.playPattern('press');

  expect(expectedPlayer).toHaveBeenCalledTimes(1);
});

test('logs a native failure', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(impactAsync).mockReturnValueOnce(Promise.reject(new Error('No vibrator')));

  deviceHaptics.playPattern('impact');
  await Promise.resolve();

  expect(warnSpy).toHaveBeenCalledWith('Haptic pattern "impact" failed', expect.any(Error));
});
