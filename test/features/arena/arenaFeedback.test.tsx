import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';

import {
  COUNTDOWN_DURATION_MS,
  renderArena,
  renderArenaRun,
  RUN_DURATION_MS,
} from '../../support/arena';
import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { emitAppStateChange } from '../../support/emitAppStateChange';
import { pressButton } from '../../support/userActions';

const { flyer } = SAMPLE_BUILDS;

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());
afterEach(uninstallFakeFrameClock);

describe('sound', () => {
  test('ticks three times and then signals the start', async () => {
    const { services } = await renderArenaRun({}, 0);

    expect(services.audioPlayback.state.playedEffectIds).toEqual([
      'countdownTick',
      'countdownTick',
      'countdownTick',
      'countdownGo',
    ]);
  });

  test('accompanies a badge, with a haptic', async () => {
    const { services } = await renderArenaRun({ parts: flyer }, 3000);

    expect(services.audioPlayback.state.playedEffectIds).toContain('badge');
    expect(services.haptics.playedPatterns).toContain('success');
  });

  test.each([
    { cause: 'the run ends', interruptRun: () => advanceTime(RUN_DURATION_MS) },
    { cause: 'the screen is left', interruptRun: () => pressButton('Back') },
    { cause: 'another arena is selected', interruptRun: () => pressButton('Ramp', 'radio') },
    {
      cause: 'the app enters the background',
      interruptRun: () => emitAppStateChange('background'),
    },
  ])('of thrust stops when $cause', async ({ interruptRun }) => {
    const { services } = await renderArenaRun({ parts: flyer }, 1000);
    expect(services.audioPlayback.state.isThrustActive).toBe(true);

    await interruptRun();

    expect(services.audioPlayback.state.isThrustActive).toBe(false);
  });
});

describe('the background', () => {
  test('pauses the countdown', async () => {
    await renderArena({ shouldStart: true });

    await emitAppStateChange('background');
    await advanceTime(COUNTDOWN_DURATION_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('3');
  });

  test('pauses a run, which resumes where it stopped', async () => {
    const { getLastTest } = await renderArenaRun({}, 7000);

    await emitAppStateChange('background');
    await advanceTime(RUN_DURATION_MS);
    await emitAppStateChange('active');

    await advanceTime(2000);
    expect(getLastTest()).toBeNull();
    await advanceTime(2000);
    expect(getLastTest()).not.toBeNull();
  });
});

describe('speech', () => {
  test('states the result in icons mode', async () => {
    const { services } = await renderArenaRun({ readingMode: 'icons' });

    expect(services.speech.getActiveText()).toMatch(
      /^Your robot walked! It went \d\.\d metres\. It needs more speed\.$/,
    );
  });

  test('is silent in text mode', async () => {
    const { services } = await renderArenaRun();

    expect(services.speech.spokenTexts).toEqual([]);
  });

  test('tells a screen reader the countdown, each badge and the result', async () => {
    await renderArenaRun();

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()).toEqual([
      '3',
      '2',
      '1',
      'Go!',
      'Your robot walked!',
      expect.stringMatching(/It went \d\.\d metres/),
    ]);
  });
});
