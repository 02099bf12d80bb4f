import { Picture } from '@shopify/react-native-skia';
import { screen, within } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as Reanimated from 'react-native-reanimated';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { SceneCanvas } from '@/rendering/SceneCanvas';

import { renderArenaRun } from '../../support/arena';
import { startCommitCounter } from '../../support/commitCounter';
import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { findWorkletViolations } from '../../support/findWorkletViolations';
import { renderReplay, startScrubbing } from './replayActions';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedReaction: jest.fn(reanimated.useAnimatedReaction),
  };
});

function getArena() {
  return within(screen.getByTestId('ArenaScreen'));
}

afterEach(uninstallFakeFrameClock);

test('draws new frames during a run without a React commit', async () => {
  // The walker takes several audible steps in this interval, and earns no badge.
  await renderArenaRun({ frameDurationMs: 16 }, 250);
  const { picture } = getArena().UNSAFE_getByType(Picture).props;
  const initialPicture: unknown = picture.get();
  const getCommitCount = startCommitCounter();

  await advanceTime(1500);

  expect(picture.get() === initialPicture).toBe(false);
  expect(getCommitCount()).toBe(0);
});

test.each([20, 200])('ends a run after 10 s when a frame takes %d ms', async (frameDurationMs) => {
  const { getLastTest } = await renderArenaRun({ frameDurationMs }, 9500);
  expect(getLastTest()).toBeNull();

  await advanceTime(1250);

  expect(getLastTest()).not.toBeNull();
});

test('shares only worklets and plain data with the UI thread', async () => {
  await renderArenaRun({ parts: SAMPLE_BUILDS.flyer, arenaId: 'sky' }, 500);
  const { drawScene, inputs } = getArena().UNSAFE_getByType(SceneCanvas).props;
  const inputValues = inputs.map((input: Reanimated.SharedValue) => input.get());
  const reactions = jest.mocked(Reanimated.useAnimatedReaction).mock.calls;

  const violations = findWorkletViolations({ drawScene, inputValues, reactions });

  expect(violations).toEqual([]);
});

describe('the replay', () => {
  function getPicture(): unknown {
    return getArena().UNSAFE_getByType(Picture).props.picture.get();
  }

  test('plays without a React commit', async () => {
    await renderReplay();
    await advanceTime(500);
    const initialPicture = getPicture();
    const getCommitCount = startCommitCounter();

    await advanceTime(3000);

    expect(getPicture() === initialPicture).toBe(false);
    expect(getCommitCount()).toBe(0);
  });

  test('follows the scrubber without a React commit', async () => {
    await renderReplay();
    const scrub = await startScrubbing(0);
    await advanceTime(500);
    const initialPicture = getPicture();
    const getCommitCount = startCommitCounter();

    for (const fraction of [0.2, 0.7, 1.2, 0.4]) {
      await scrub.moveTo(fraction);
    }

    expect(getPicture() === initialPicture).toBe(false);
    expect(getCommitCount()).toBe(0);
  });

  test('shares only worklets and plain data with the UI thread', async () => {
    await renderReplay();
    const { drawScene } = getArena().UNSAFE_getByType(SceneCanvas).props;
    const { handlers } = getByGestureTestId('replay-scrubber');
    const reactions = jest.mocked(Reanimated.useAnimatedReaction).mock.calls;

    expect(findWorkletViolations({ drawScene, handlers, reactions })).toEqual([]);
  });
});
