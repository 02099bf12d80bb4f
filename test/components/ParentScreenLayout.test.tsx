import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';

import { renderWithCloud, submitEmail } from '../support/cloud';
import { uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { TEST_INSETS } from '../support/testInsets';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

function getContentView() {
  return screen
    .getByTestId('CloudSignInScreen')
    .findByType(KeyboardAvoidingView)
    .find(({ type }) => String(type) === 'View');
}

async function openKeyboard(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT - TEST_INSETS.top };
  await fireEventAsync(getContentView(), 'layout', { nativeEvent: { layout }, persist: jest.fn() });
  await act(async () => {
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT },
    });
  });
}

afterEach(uninstallFakeFrameClock);

test('keeps the next form above a keyboard that stays open', async () => {
  await renderWithCloud({
    isSignedIn: false,
    route: { name: 'CloudSignIn', params: { isRecordingUploadEnabled: false } },
  });
  await openKeyboard();

  await submitEmail();

  expect(getContentView()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
