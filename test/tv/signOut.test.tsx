import { screen } from '@testing-library/react-native';

import { GATE_LOCK_DURATION_MS, MAX_GATE_FAILURES } from '@/domain/gateLock';

import { advanceTime, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { findGateCardLabel, listGateCardLabels } from '../support/parentGate';
import { launchTvApp, renderTvApp } from '../support/tv';
import { pressButton } from '../support/userActions';

afterEach(uninstallFakeFrameClock);

async function renderGate() {
  const app = await renderTvApp();
  await pressButton('Sign out');
  return app;
}

async function answerSteps(...areCorrect: boolean[]) {
  for (const isCorrect of areCorrect) {
    await pressButton(findGateCardLabel(isCorrect));
  }
}

async function lockGate() {
  for (let failureIndex = 0; failureIndex < MAX_GATE_FAILURES; failureIndex++) {
    await answerSteps(false, false);
  }
}

test('has enough distinct cards that a guess of both steps passes under 1% of the time', async () => {
  await renderGate();
  const firstCardCount = new Set(listGateCardLabels()).size;

  await answerSteps(true);

  expect(1 / (firstCardCount * new Set(listGateCardLabels()).size)).toBeLessThan(0.01);
});

test('forgets the token and every record after two right answers', async () => {
  const { services, stores } = await renderGate();

  await answerSteps(true, true);

  expect(
    await screen.findByRole('heading', { name: 'Sign in with your e-mail' }),
  ).toBeOnTheScreen();
  expect(await services.tokenStore.readCredentials()).toBeNull();
  expect(stores.recordStore.getState().profiles).toEqual([]);
});

test.each([
  [true, false],
  [false, true],
])(
  'stays signed in when the answers are right: %s, %s',
  async (isFirstCorrect, isSecondCorrect) => {
    const { services } = await renderGate();

    await answerSteps(isFirstCorrect, isSecondCorrect);

    expect(screen.getByRole('alert')).toHaveTextContent(/That wasn't right/);
    expect(await services.tokenStore.readCredentials()).not.toBeNull();
  },
);

test('locks after three failures and focuses Cancel', async () => {
  const { getLastFocusRequest } = await renderGate();

  await lockGate();

  expect(screen.getByRole('timer', { name: 'Seconds left: 30' })).toBeOnTheScreen();
  expect(screen.queryByTestId('gate-cards')).toBeNull();
  expect(getLastFocusRequest()).toBe('Cancel');
});

test('stays locked through a restart', async () => {
  const { services } = await renderGate();
  await lockGate();

  await screen.unmountAsync();
  await launchTvApp(services);
  await pressButton('Sign out');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('focuses the first card when the lock ends', async () => {
  const { getLastFocusRequest } = await renderGate();
  await lockGate();

  await advanceTime(GATE_LOCK_DURATION_MS + 250);

  expect(getLastFocusRequest()).toBe(listGateCardLabels()[0]);
});

test('removes the records of an expired sign-in behind the same gate', async () => {
  const { services, stores, runSync } = await renderTvApp();
  services.cloudApi.setFault('unauthorized');
  await runSync();

  await pressButton('Sign out');
  await answerSteps(true, true);

  await screen.findByRole('heading', { name: 'Sign in with your e-mail' });
  expect(stores.recordStore.getState().profiles).toEqual([]);
});
