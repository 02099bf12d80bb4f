import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { DURATIONS_MS } from '@/design-system';

import {
  advanceTime,
  installFakeFrameClock,
  uninstallFakeFrameClock,
} from '../support/fakeFrameClock';
import { createTestProfile } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { activateControl, findActivationHandler } from '../support/screenReader';

/** Presses the buttons within one batch, so that React does not render between the presses. */
async function pressTogether(...names: (string | RegExp)[]): Promise<void> {
  const handlers = names.map((name) => findActivationHandler(screen.getByRole('button', { name })));
  await act(async () => handlers.forEach((handler) => handler?.()));
}

function startTransition(screenTestId: string) {
  return fireEventAsync(screen.getByTestId(screenTestId), 'willAppear');
}

beforeEach(async () => {
  installFakeFrameClock();
  await renderApp({ profiles: [createTestProfile()], route: { name: 'ParentArea' } });
});

afterEach(uninstallFakeFrameClock);

test('a double tap on Back leaves one screen', async () => {
  await activateControl(/^Privacy/);

  await pressTogether('Back', 'Back');

  expect(screen.getByTestId('ParentAreaScreen')).toBeOnTheScreen();
});

test('taps on two buttons open only the screen of the first', async () => {
  await pressTogether(/^Privacy/, 'Set up the cloud copy');

  expect(screen.getByTestId('PrivacyNoticeScreen')).toBeOnTheScreen();
});

test('a screen ignores a tap at the start of its transition', async () => {
  await startTransition('ParentAreaScreen');

  await activateControl('Back');

  expect(screen.getByTestId('ParentAreaScreen')).toBeOnTheScreen();
});

test('a screen accepts a tap after the timeout, even if its transition never ends', async () => {
  await startTransition('ParentAreaScreen');
  await advanceTime(DURATIONS_MS.doubleTapTimeout);

  await activateControl('Back');

  expect(screen.getByTestId('ProfilePickerScreen')).toBeOnTheScreen();
});

test.each([
  { device: 'a phone', screenWidth: 390, orientation: 'portrait_up' },
  { device: 'a tablet in a narrow split view', screenWidth: 1180, orientation: 'default' },
])('$device has the orientation $orientation', async ({ screenWidth, orientation }) => {
  const window = { width: 390, height: 820, scale: 2, fontScale: 1 };

  await act(async () => Dimensions.set({ window, screen: { ...window, width: screenWidth } }));

  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(topScreen?.props.screenOrientation).toBe(orientation);
});
