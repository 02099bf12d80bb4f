import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { getSceneProps } from '../../support/sceneCanvas';
import { pressAndroidBackButton, pressButton, setWindowSize } from '../../support/userActions';
import { getScrubber, renderReplay, startScrubbing } from './replayActions';

/** Returns the time of the run that the canvas draws. */
function getDrawnTimeS(): number {
  const [playback, timeS] = getSceneProps('ArenaScreen').inputs;
  return timeS.get() - playback.get().startTimeS;
}

function pressBack(): Promise<void> {
  return Platform.OS === 'android' ? pressAndroidBackButton() : pressButton('Back');
}

afterEach(uninstallFakeFrameClock);

test('plays from the start at a third of the speed', async () => {
  await renderReplay();

  await advanceTime(6000);

  expect(Math.abs(getDrawnTimeS() - 2)).toBeLessThan(0.2);
});

test('holds its frame after Pause', async () => {
  await renderReplay();
  await advanceTime(1500);
  await pressButton('Pause');
  await advanceTime(500);
  const pausedTimeS = getDrawnTimeS();

  await advanceTime(1500);

  expect(getDrawnTimeS()).toBe(pausedTimeS);
});

test('stays at the time where the scrubber was released', async () => {
  await renderReplay();

  const scrub = await startScrubbing(0.9);
  await scrub.moveTo(0.6);
  await scrub.moveTo(0.4);
  await scrub.release();
  await advanceTime(1000);

  expect(getDrawnTimeS()).toBeCloseTo(4);
});

test('stops at the end, where Play starts it again', async () => {
  await renderReplay();
  await (await startScrubbing(0.95)).release();
  await pressButton('Play');
  await advanceTime(3000);
  expect(getDrawnTimeS()).toBeCloseTo(10);

  await pressButton('Play');
  await advanceTime(1500);

  expect(getDrawnTimeS()).toBeLessThan(1);
});

test('lets a screen reader step through the run', async () => {
  await renderReplay();

  for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
    await fireEventAsync(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(getScrubber()).toHaveAccessibilityValue({ text: /^After 1\.0 seconds: 0\.\d metres\.$/ });
});

test('does not store the result again', async () => {
  const { getLastTest } = await renderReplay();
  const storedResult = getLastTest();

  await (await startScrubbing(0)).moveTo(1);

  expect(getLastTest()).toBe(storedResult);
});

test('returns to the result on Back', async () => {
  await renderReplay();

  await pressBack();

  expect(screen.getByRole('button', { name: 'Swap part' })).toBeOnTheScreen();
});

test('does not intercept Back in free play', async () => {
  setWindowSize({ width: 1180, height: 820 });
  await renderReplay();
  await pressButton('Free play');

  await pressBack();

  expect(screen.queryByTestId('FreePlayScreen')).toBeNull();
});
