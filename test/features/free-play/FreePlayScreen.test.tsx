import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';

import { EXTREME_BUILDS } from '../../../bench/behavior/builds';
import { createLightBuild } from '../../simulation/free-play/playgroundFixtures';
import { renderArena } from '../../support/arena';
import { startCommitCounter } from '../../support/commitCounter';
import { emitAppStateChange } from '../../support/emitAppStateChange';
import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { findWorkletViolations } from '../../support/findWorkletViolations';
import { getGesture, startManualTouch } from '../../support/manualGesture';
import { getSceneProps } from '../../support/sceneCanvas';
import { activateControl } from '../../support/screenReader';
import { pressButton } from '../../support/userActions';
import { getFrame, getTorso, holdButton, renderFreePlay } from './renderFreePlay';
import { CLOUD_POINT, ROBOT_POINT } from './sessionFixtures';

const INTRO = 'Steer me, or pick me up and throw me!';
const FALLEN_HINT = 'Whoops! Tap me to help me up!';
const INTRO_TIMEOUT_MS = 6250;

function performAccessibilityAction(name: string, actionName: string) {
  return fireEventAsync(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Throws the robot by a foot, so that it lands on its side beyond the trampoline. */
async function throwRobot() {
  const touch = await startManualTouch('playground', [215, 590]);
  await touch.moveTo([380, 330]);
  await advanceTime(200);
  await touch.release();
  await advanceTime(3000);
}

afterEach(uninstallFakeFrameClock);

test("opens from the Arena's scene picker, and returns to it", async () => {
  await renderArena({ arenaId: 'gap', hasPreviousScreens: false });
  await pressButton('Free play');
  expect(await screen.findByRole('button', { name: 'Go left' })).toBeVisible();

  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: 'Gap' })).toBeChecked();
});

test('closes together with the Arena when the robot is deleted', async () => {
  const { stores, robot } = await renderArena();
  await pressButton('Free play');

  await act(async () => stores.robots.deleteRobot(robot.id));

  expect(screen.getByTestId('ShowroomScreen')).toBeVisible();
});

describe('the hold buttons', () => {
  test('move the robot only while one is held', async () => {
    await renderFreePlay({ parts: SAMPLE_BUILDS.tracked });
    const touch = await holdButton('Go left');
    await advanceTime(1000);

    await touch.release();
    await advanceTime(1000);
    const { x } = getTorso();
    await advanceTime(500);

    expect(x).toBeLessThan(-0.2);
    expect(getTorso().x).toBeCloseTo(x, 1);
  });

  test('play a sound at the touch', async () => {
    const { services } = await renderFreePlay();

    await holdButton('Go left');

    expect(services.audioPlayback.state.playedEffectIds).toEqual(['press']);
  });

  test('steer and fly with two fingers at once', async () => {
    await renderFreePlay({ parts: SAMPLE_BUILDS.flyer });

    await holdButton('Go right', 0);
    await holdButton('Fly', 1);
    await advanceTime(2000);

    expect(getTorso().x).toBeGreaterThan(1);
    expect(getTorso().y).toBeGreaterThan(2);
  });

  test.each([
    ['Wiggle', SAMPLE_BUILDS.tracked, "I can't jump, but I can bounce on the trampoline!"],
    ['Go right', createLightBuild('legs-yacht'), 'My sail needs wind. Tap the windsock!'],
    ['Go left', EXTREME_BUILDS.lightest, 'No legs! Pick me up and throw me!'],
  ])('show a hint when %s does not move the robot', async (label, parts, expectedHint) => {
    await renderFreePlay({ parts });

    await holdButton(label);

    expect(screen.getByText(expectedHint)).toBeVisible();
  });

  test('highlight the wind button for a sail without wind', async () => {
    await renderFreePlay({ parts: createLightBuild('legs-yacht') });

    await holdButton('Go right');

    expect(screen.getByTestId('attention-rings')).toBeOnTheScreen();
  });
});

describe('a throw', () => {
  test('plays the pick-up, the voice and the tumble', async () => {
    const { services } = await renderFreePlay();

    await throwRobot();

    const { playedEffectIds, playedVoices } = services.audioPlayback.state;
    expect(playedEffectIds).toEqual(expect.arrayContaining(['pickUp', 'tumble']));
    expect(playedVoices).toHaveLength(1);
  });

  test('that topples the robot tells a pre-reader how to get it up', async () => {
    const { services } = await renderFreePlay({ readingMode: 'icons' });

    await throwRobot();

    expect(services.speech.spokenTexts).toContain(FALLEN_HINT);
  });

  test('that topples the robot is explained again at an attempt to steer', async () => {
    await renderFreePlay();
    await throwRobot();
    await pressButton('Earth', 'radio');

    await holdButton('Go left');

    expect(screen.getByText(FALLEN_HINT)).toBeVisible();
  });

  test('is undone by one tap on Get up', async () => {
    await renderFreePlay();
    await throwRobot();

    const touch = await holdButton('Get up');
    await touch.release();
    await advanceTime(1500);

    expect(Math.cos(getTorso().angle)).toBeGreaterThan(0.99);
    expect(screen.getByRole('button', { name: 'Jump' })).toBeVisible();
  });
});

test('picking the robot up hides the hint, which could cover it', async () => {
  await renderFreePlay();

  await startManualTouch('playground', ROBOT_POINT);
  await advanceTime(100);

  expect(screen.queryByText(INTRO)).toBeNull();
});

test('a jump hides the hint, which could cover the robot', async () => {
  await renderFreePlay();

  await holdButton('Jump');

  expect(screen.queryByText(INTRO)).toBeNull();
});

test('a touch on the cloud plays the rain', async () => {
  const { services } = await renderFreePlay();

  await startManualTouch('playground', CLOUD_POINT);
  await advanceTime(100);

  expect(services.audioPlayback.state.playedEffectIds).toEqual(['rain']);
});

test('choosing the Moon makes the next jump higher', async () => {
  await renderFreePlay();

  await pressButton('Moon', 'radio');
  await holdButton('Jump');
  await advanceTime(1750);

  expect(screen.getByRole('radio', { name: 'Moon' })).toBeChecked();
  expect(getTorso().y).toBeGreaterThan(2.5);
});

test('heavy gravity turns Fly into Wiggle when the thrust no longer lifts the robot', async () => {
  await renderFreePlay({ parts: SAMPLE_BUILDS.wheeled });
  expect(screen.getByRole('button', { name: 'Fly' })).toBeVisible();

  await pressButton('Heavy planet', 'radio');

  expect(screen.getByRole('button', { name: 'Wiggle' })).toBeVisible();
});

test('the second press of the wind button blows to the left', async () => {
  await renderFreePlay();

  await pressButton('Wind: off');
  await pressButton('Wind: to the right');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Wind: to the left' })).toBeVisible();
  expect(getFrame().drivers.windDistanceM).toBeLessThan(-3);
});

describe('in the background', () => {
  test('no time passes', async () => {
    await renderFreePlay();

    await emitAppStateChange('background');
    await advanceTime(1000);

    expect(getFrame().timeS).toBe(0);
  });

  test('the thrust is silent', async () => {
    const { services } = await renderFreePlay({ parts: SAMPLE_BUILDS.flyer });
    await holdButton('Fly');
    await advanceTime(500);
    expect(services.audioPlayback.state.isThrustActive).toBe(true);

    await emitAppStateChange('background');

    expect(services.audioPlayback.state.isThrustActive).toBe(false);
  });

  test('held controls are released before play resumes', async () => {
    await renderFreePlay();
    await holdButton('Go right');

    await emitAppStateChange('background');
    await emitAppStateChange('active');
    await advanceTime(1500);

    expect(getFrame().timeS).toBeGreaterThan(1);
    expect(Math.abs(getTorso().x)).toBeLessThan(0.1);
  });
});

describe('reading modes', () => {
  test('text mode shows the introduction for a few seconds', async () => {
    await renderFreePlay({ parts: EXTREME_BUILDS.lightest });
    expect(screen.getByText(INTRO)).toBeVisible();

    await advanceTime(INTRO_TIMEOUT_MS);

    expect(screen.queryByText(INTRO)).toBeNull();
  });

  test('icons mode speaks the introduction instead of showing text', async () => {
    const { services } = await renderFreePlay({ readingMode: 'icons' });

    expect(services.speech.spokenTexts).toContain(INTRO);
    expect(screen.queryAllByText(/./)).toEqual([]);
  });
});

describe('a screen reader', () => {
  test('walks the robot without a hold', async () => {
    await renderFreePlay();

    await activateControl('Go right');
    await advanceTime(1750);

    expect(getTorso().x).toBeGreaterThan(0.3);
  });

  test('throws the robot and announces the zone that it enters', async () => {
    await renderFreePlay();

    await performAccessibilityAction('Throw Clanky', 'throwRight');
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('On the trampoline');
  });
});

test('draws a walk and a drag without a React commit', async () => {
  await renderFreePlay();
  await advanceTime(INTRO_TIMEOUT_MS);
  const getCommitCount = startCommitCounter();

  await holdButton('Go right');
  await advanceTime(750);
  const touch = await startManualTouch('playground', ROBOT_POINT, 1);
  await touch.moveTo([195, 300]);
  await advanceTime(750);

  expect(getTorso().y).toBeGreaterThan(2);
  expect(getCommitCount()).toBe(0);
});

test('shares only worklets and plain data with the UI thread', async () => {
  await renderFreePlay();
  await startManualTouch('playground', CLOUD_POINT);
  await performAccessibilityAction('Throw Clanky', 'throwRight');
  await advanceTime(1250);

  const violations = findWorkletViolations({
    drawScene: getSceneProps('FreePlayScreen').drawScene,
    frame: getFrame(),
    gestures: ['playground', 'lift'].map((testId) => getGesture(testId).handlers),
  });

  expect(violations).toEqual([]);
});
