import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

export const PHONE_WINDOW_SIZE = { width: 390, height: 844 };

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** Waits for the control, then presses it. `userEvent.press` does not reach a tap gesture. */
export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Has no effect under the iOS preset. */
export async function pressAndroidBackButton(): Promise<void> {
  await act(async () => {
    DeviceEventEmitter.emit('hardwareBackPress');
  });
}

export function setWindowSize(size: { width: number; height: number }): void {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}
