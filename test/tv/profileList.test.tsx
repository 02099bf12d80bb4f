import { fireEventAsync, screen } from '@testing-library/react-native';

import { getItem } from '@/domain/arrays';

import { advanceTime, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { createTestProfile } from '../support/recordFactories';
import { focusControl, launchTvApp, renderTvApp, seedTvAccount, TV_EMAIL } from '../support/tv';
import { pressButton, setWindowSize } from '../support/userActions';

const INSTRUCTION = 'Open the app on your tablet signed in to the same account.';

afterEach(uninstallFakeFrameClock);

test('shows a loading state until the first sync ends', async () => {
  const { services } = await seedTvAccount();
  services.cloudApi.pauseResponses();

  await launchTvApp(services);

  expect(screen.getByRole('heading', { name: 'Fetching your robots…' })).toBeOnTheScreen();
});

test.each([
  { condition: 'an empty account', nicknames: [], isConnected: true },
  { condition: 'no network', nicknames: ['Mia'], isConnected: false },
])('shows the instruction and the address with $condition', async ({ nicknames, isConnected }) => {
  const { services } = await seedTvAccount({ nicknames });
  services.networkMonitor.setConnected(isConnected);

  await launchTvApp(services);

  expect(screen.getByText(INSTRUCTION)).toBeOnTheScreen();
  expect(screen.getByText(`Signed in as ${TV_EMAIL}`)).toBeOnTheScreen();
});

test('lists the profiles when a retry succeeds', async () => {
  const { services } = await seedTvAccount();
  services.cloudApi.setFault('timeout');
  await launchTvApp(services);
  services.cloudApi.setFault(null);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Mia' })).toBeOnTheScreen();
});

test('keeps the profiles beside the instruction when a refresh fails', async () => {
  const { services, runSync } = await renderTvApp();
  services.cloudApi.setFault('network');

  await runSync();

  expect(screen.getByRole('button', { name: 'Mia' })).toBeOnTheScreen();
  expect(screen.getByText(INSTRUCTION)).toBeOnTheScreen();
});

test('lists a new profile within 30 seconds', async () => {
  const { phoneApi, token } = await renderTvApp();
  await phoneApi.putProfile(token, createTestProfile({ nickname: 'Noor' }));

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Noor' })).toBeOnTheScreen();
});

test('stays signed in and downloads everything again after the system purged its storage', async () => {
  const { services } = await renderTvApp();
  await screen.unmountAsync();
  services.storage.rows.clear();

  await launchTvApp(services);

  expect(screen.getByRole('button', { name: 'Mia' })).toHaveProp('accessibilityHint', '3 robots');
});

test('focuses a retry button when storage cannot be read', async () => {
  const { services, getLastFocusRequest } = await seedTvAccount();
  services.storage.setReadError(new Error('Simulated read failure'));

  await launchTvApp(services);

  expect(screen.getByRole('heading', { name: "The robots won't wake up" })).toBeOnTheScreen();
  expect(getLastFocusRequest()).toBe('Try again');
});

test.each(['Theo', 'Sign out'])('restores the focus to "%s" after Back', async (label) => {
  const { pressBack, getLastFocusRequest } = await renderTvApp();
  await pressButton(label);

  await pressBack();

  expect(getLastFocusRequest()).toBe(label);
});

test('overrides the focus that the system assigns before a pop is reported', async () => {
  const { pressBack, getLastFocusRequest } = await renderTvApp();
  const firstCard = screen.getByRole('button', { name: 'Mia' });
  await pressButton('Theo');

  await fireEventAsync(firstCard, 'focus');
  await pressBack();

  expect(getLastFocusRequest()).toBe('Theo');
});

test('requests no focus in response to a move of the remote', async () => {
  const { services } = await renderTvApp();

  await focusControl('Theo');

  expect(services.focusEngine.requestedLabels).toEqual(['Mia']);
});

test('moves the focus to another card when the focused profile is deleted', async () => {
  const { phoneApi, token, profiles, runSync, getLastFocusRequest } = await renderTvApp();
  await phoneApi.deleteProfile(token, getItem(profiles, 0).id);

  await runSync();

  expect(getLastFocusRequest()).toBe('Theo');
});

test.each([
  { width: 960, height: 540, fontSize: 44 },
  { width: 1920, height: 1080, fontSize: 88 },
])('scales text with a window of $width by $height', async ({ fontSize, ...windowSize }) => {
  await renderTvApp();

  setWindowSize(windowSize);

  expect(screen.getByText('Boltlings')).toHaveStyle({ fontSize });
});
