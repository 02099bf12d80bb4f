import { screen } from '@testing-library/react-native';

import { getItem } from '@/domain/arrays';

import { uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { focusControl, renderTvShowroom } from '../support/tv';
import { pressButton } from '../support/userActions';

afterEach(uninstallFakeFrameClock);

test('opens with the focus on the first robot, past any empty pedestals', async () => {
  const app = await renderTvShowroom({ robotCount: 1, robotFields: { showroomSlot: 20 } });

  expect(app.getLastFocusRequest()).toBe('Robot 1, pedestal 21');
});

test('unmounts the pedestals that the focus has left behind', async () => {
  await renderTvShowroom({ robotCount: 60 });

  for (let number = 2; number <= 10; number++) {
    await focusControl(`Robot ${number}, pedestal ${number}`);
  }

  expect(screen.getAllByRole('button', { name: /pedestal/ })).toHaveLength(9);
  expect(screen.queryByRole('button', { name: 'Robot 1, pedestal 1' })).toBeNull();
});

test('returns to the same robot on the next visit', async () => {
  const { pressBack, getLastFocusRequest } = await renderTvShowroom();
  await focusControl('Robot 3, pedestal 3');

  await pressBack();
  await pressButton('Mia');

  expect(getLastFocusRequest()).toBe('Robot 3, pedestal 3');
});

test('turns to night with the switch', async () => {
  await renderTvShowroom();

  await pressButton('Night', 'switch');

  expect(screen.getByRole('switch', { name: 'Night' })).toBeChecked();
});

test.each([
  { readingMode: 'text', expectedCount: 1 },
  { readingMode: 'icons', expectedCount: 0 },
] as const)(
  'shows $expectedCount worded hint in $readingMode mode',
  async ({ readingMode, expectedCount }) => {
    await renderTvShowroom({ readingMode });

    expect(screen.queryAllByText('Press to dance')).toHaveLength(expectedCount);
  },
);

test('explains an empty profile and focuses Back', async () => {
  const { getLastFocusRequest } = await renderTvShowroom({ robotCount: 0 });

  expect(screen.getByText('No robots here yet')).toBeOnTheScreen();
  expect(getLastFocusRequest()).toBe('Back');
});

test('says that the focused robot was deleted elsewhere', async () => {
  const { robots, deleteCloudRobot, runSync } = await renderTvShowroom();
  await deleteCloudRobot(getItem(robots, 0));

  await runSync();

  expect(screen.getByText('Robot 1 was deleted on another device')).toBeOnTheScreen();
});

test('keeps the focused pedestal when the last robot of the row is deleted', async () => {
  const { robots, deleteCloudRobot, runSync } = await renderTvShowroom();
  await focusControl('Robot 3, pedestal 3');
  await deleteCloudRobot(getItem(robots, 2));

  await runSync();

  expect(screen.getByRole('button', { name: 'Pedestal 3 is empty' })).toBeOnTheScreen();
});

test('explains that the open profile was deleted elsewhere and focuses Back', async () => {
  const { phoneApi, token, profiles, runSync, getLastFocusRequest } = await renderTvShowroom();
  await phoneApi.deleteProfile(token, getItem(profiles, 0).id);

  await runSync();

  expect(screen.getByRole('heading', { name: 'This showroom has closed' })).toBeOnTheScreen();
  expect(getLastFocusRequest()).toBe('Back');
});

test('changes no record and only downloads during a whole visit', async () => {
  const { services, stores, robots, pressBack, runSync } = await renderTvShowroom();

  await pressButton('Robot 2, pedestal 2');
  await pressButton('Night', 'switch');
  await pressBack();
  await runSync();

  expect(stores.recordStore.getState().profiles.flatMap((data) => data.robots)).toEqual(robots);
  expect(new Set(services.cloudApi.requests)).toEqual(new Set(['fetchChanges']));
});
