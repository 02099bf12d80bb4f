import { screen } from '@testing-library/react-native';

import { emitAppStateChange } from '../../support/emitAppStateChange';
import { createTestProfile, createTestRobots } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

// With real timers the picker's animation would run a frame every millisecond.
jest.useFakeTimers();

const ROUTE = { name: 'ParentArea' } as const;

test.each([
  [0, 'Mia, 0 robots'],
  [1, 'Mia, 1 robot'],
  [12, 'Mia, 12 robots'],
])('lists a profile with %d robots as "%s"', async (robotCount, expectedLabel) => {
  const profile = createTestProfile({ nickname: 'Mia' });
  const robots = createTestRobots(robotCount, { profileId: profile.id });

  await renderApp({ profiles: [profile], robots, route: ROUTE });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('adds a builder without a second pass', async () => {
  await renderApp({ route: ROUTE });

  await pressButton('Add a builder');

  expect(screen.getByRole('heading', { name: 'New builder' })).toBeOnTheScreen();
});

test.each(['Sound', 'Spoken prompts'])('keeps only "%s" off after a restart', async (label) => {
  const { restartApp } = await renderApp({ route: ROUTE });

  await pressButton(label, 'switch');
  await restartApp({ route: ROUTE });

  expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(label);
});

test('discloses on the privacy page that a device backup may include recordings', async () => {
  await renderApp({ route: ROUTE });

  await pressButton('Privacy');

  expect(screen.getByText(/iCloud device backup may include recordings/)).toBeOnTheScreen();
});

test.each(['ParentArea', 'PrivacyNotice'] as const)(
  'leaves %s when the app enters the background',
  async (name) => {
    await renderApp({ route: { name } });

    await emitAppStateChange('background');

    expect(screen.getByTestId('ProfilePickerScreen')).toBeOnTheScreen();
  },
);

test('stays open while a system prompt makes the app inactive', async () => {
  await renderApp({ route: ROUTE });

  await emitAppStateChange('inactive');

  expect(screen.getByTestId('ParentAreaScreen')).toBeOnTheScreen();
});
