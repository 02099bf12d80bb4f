import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

// With real timers the picker's animation would run a frame every millisecond.
jest.useFakeTimers();

test('check 1: a fresh install shows only the "+" tile', async () => {
  await renderApp();

  expect(screen.getByRole('button')).toHaveAccessibleName('Add a builder');
});

test('check 1: tapping the "+" tile shows the parent gate', async () => {
  await renderApp();

  await pressButton('Add a builder');

  expect(screen.getByText(/^Hold the .+ for two seconds$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Nickname', { includeHiddenElements: true })).toBeNull();
});
