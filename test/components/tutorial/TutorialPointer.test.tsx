import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Robot } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';

import { emitAppStateChange } from '../../support/emitAppStateChange';
import {
  advanceTime,
  installFakeFrameClock,
  uninstallFakeFrameClock,
} from '../../support/fakeFrameClock';
import {
  createTestProfile,
  createTestResult,
  createTestRobots,
} from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const IDLE_TIMEOUT_MS = 8000;
const FRAME_DURATION_MS = 1000;

/** Opens the empty Showroom, or Robot Detail of the first of `robotCount` robots, in icons mode. */
function renderProfile(robotCount = 0, lastTest: Robot['lastTest'] = null) {
  installFakeFrameClock(FRAME_DURATION_MS);
  const profile = createTestProfile({ readingMode: 'icons' });
  const robots = createTestRobots(robotCount, {
    profileId: profile.id,
    parts: SAMPLE_BUILDS.walker,
    lastTest,
  });
  const robotId = robots[0]?.id;
  return renderApp({
    profiles: [profile],
    robots,
    route: robotId
      ? { name: 'RobotDetail', params: { robotId } }
      : { name: 'Showroom', params: {} },
  });
}

function queryPointer() {
  return screen.queryByTestId('tutorial-pointer', { includeHiddenElements: true });
}

function touchScreen(): Promise<void> {
  return fireEventAsync(screen.getByTestId('ShowroomScreen'), 'touchStart');
}

afterEach(uninstallFakeFrameClock);

test('leads with spoken prompts from the empty Showroom to a first test', async () => {
  const { services } = await renderProfile();
  const steps: [expectedPrompt: string, controlName: string | RegExp, role?: string][] = [
    ['Tap here to build a robot!', 'New robot'],
    ['Pick a body!', /^Boiler/],
    ['Tap here to see the legs.', 'Legs', 'tab'],
    ['Pick some legs!', /^Plodders/],
    ['Tap here to see the heads.', 'Heads', 'tab'],
    ['Pick a head!', /^Telly/],
    ['Looking good! Tap the green button.', 'Save'],
    ['Tap here to test your robot!', 'Test'],
    ['Ready? Tap the big button!', 'Go!'],
  ];

  for (const [expectedPrompt, controlName, role] of steps) {
    await advanceTime(IDLE_TIMEOUT_MS);
    expect(screen.getByRole('img', { name: expectedPrompt })).toBeOnTheScreen();
    expect(services.speech.getActiveText()).toBe(expectedPrompt);
    await pressButton(controlName, role);
  }

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('appears 8 s after the latest touch', async () => {
  await renderProfile();
  await advanceTime(IDLE_TIMEOUT_MS / 2);

  await touchScreen();

  await advanceTime(IDLE_TIMEOUT_MS - 250);
  expect(queryPointer()).toBeNull();
  await advanceTime(250);
  expect(queryPointer()).toBeOnTheScreen();
});

test('disappears at a touch', async () => {
  await renderProfile();
  await advanceTime(IDLE_TIMEOUT_MS);

  await touchScreen();

  expect(queryPointer()).toBeNull();
});

test('stops speaking when the app enters the background', async () => {
  const { services } = await renderProfile(1);
  await advanceTime(IDLE_TIMEOUT_MS);

  await emitAppStateChange('background');

  expect(services.speech.getActiveText()).toBeNull();
});

test('takes no touches', async () => {
  await renderProfile();

  await advanceTime(IDLE_TIMEOUT_MS);

  expect(queryPointer()).toHaveStyle({ pointerEvents: 'none' });
});

test('skips the steps that the child has already done', async () => {
  const { services } = await renderProfile();
  await pressButton('New robot');

  await pressButton('Surprise robot');
  await advanceTime(IDLE_TIMEOUT_MS);

  expect(services.speech.getActiveText()).toBe('Looking good! Tap the green button.');
});

test('stays hidden while a dialog is open', async () => {
  await renderProfile();

  await pressButton(/Switch profile/);
  await advanceTime(IDLE_TIMEOUT_MS);

  expect(queryPointer()).toBeNull();
});

test.each([
  { progress: 'a test result', robotCount: 1, lastTest: createTestResult() },
  { progress: 'a second robot', robotCount: 2, lastTest: null },
])('stays hidden for a child with $progress', async ({ robotCount, lastTest }) => {
  await renderProfile(robotCount, lastTest);

  await advanceTime(IDLE_TIMEOUT_MS);

  expect(queryPointer()).toBeNull();
});
