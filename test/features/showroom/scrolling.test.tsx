import { act, fireEventAsync, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useAnimatedReaction, useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import { ShowroomScene } from '@/rendering/showroom/ShowroomScene';

import { startCommitCounter } from '../../support/commitCounter';
import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { findWorkletViolations } from '../../support/findWorkletViolations';
import { getSceneProps, readScenePixels } from '../../support/sceneCanvas';
import { getScrollText, renderShowroom, SCROLL_DURATION_MS } from '../../support/showroom';
import { pressButton, queryButton, setWindowSize } from '../../support/userActions';

const DRAG_EVENT_COUNT = 30;

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedReaction: jest.fn(reanimated.useAnimatedReaction),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
    useReducedMotion: jest.fn(),
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});
afterEach(uninstallFakeFrameClock);

async function dragShowroom(translationX: number): Promise<void> {
  const events = Array.from({ length: DRAG_EVENT_COUNT + 1 }, (_, index) => ({
    translationX: (translationX * index) / DRAG_EVENT_COUNT,
    velocityX: 0,
  }));
  await act(async () => fireGestureHandler<PanGesture>(getByGestureTestId('showroom-pan'), events));
  await advanceTime(SCROLL_DURATION_MS);
}

test('opens at focusSlot', async () => {
  await renderShowroom({ robotCount: 60, focusSlot: 41 });

  expect(getScrollText()).toBe('Pedestal 42 of 60');
});

test('snaps a short drag to the next pedestal', async () => {
  await renderShowroom();

  await dragShowroom(-60);

  expect(getScrollText()).toBe('Pedestal 2 of 4');
});

test('commits once, not once per frame, while scrolling by one pedestal', async () => {
  await renderShowroom({ robotCount: 60, frameDurationMs: 16 });
  await advanceTime(100);
  const getCommitCount = startCommitCounter();

  await dragShowroom(-60);

  expect(getCommitCount()).toBe(1);
});

test('scrolls by the increment action of a screen reader', async () => {
  await renderShowroom();

  await fireEventAsync(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime(SCROLL_DURATION_MS);

  expect(getScrollText()).toBe('Pedestal 2 of 4');
});

test('jumps to a far pedestal from the overview', async () => {
  await renderShowroom({ robotCount: 12 });
  await pressButton('All robots');

  await pressButton('Robot 11, pedestal 11');
  await advanceTime(SCROLL_DURATION_MS);

  expect(getScrollText()).toBe('Pedestal 11 of 13');
});

test('omits the overview while every robot is near the start', async () => {
  await renderShowroom({ robotCount: 3 });

  expect(queryButton('All robots')).toBeNull();
});

test('fills the viewport with pedestals after a rotation to landscape', async () => {
  await renderShowroom({ robotCount: 8 });

  setWindowSize({ width: 1180, height: 820 });
  await advanceTime(SCROLL_DURATION_MS);

  expect(screen.getAllByRole('button', { name: /^Robot \d, pedestal/ })).toHaveLength(4);
});

test('returns to the same pedestal after a rotation to landscape and back', async () => {
  await renderShowroom();
  setWindowSize({ width: 1180, height: 820 });
  await advanceTime(SCROLL_DURATION_MS);

  setWindowSize({ width: 820, height: 1180 });
  await advanceTime(SCROLL_DURATION_MS);

  expect(getScrollText()).toBe('Pedestal 1 of 4');
});

test('points the spotlight at a first pedestal that landscape cannot center', async () => {
  setWindowSize({ width: 1180, height: 820 });

  await renderShowroom({ focusSlot: 0 });
  await advanceTime(SCROLL_DURATION_MS);

  expect(screen.UNSAFE_getByType(ShowroomScene).props.spotlightPosition.get()).toBeCloseTo(0);
});

test.each([
  { behavior: 'animates', isMotionReduced: false },
  { behavior: 'stays still', isMotionReduced: true },
])('$behavior when Reduce Motion is $isMotionReduced', async ({ isMotionReduced }) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await renderShowroom();
  const initialPixels = readScenePixels('ShowroomScreen');

  await advanceTime(1000);

  expect(readScenePixels('ShowroomScreen').equals(initialPixels)).toBe(isMotionReduced);
});

test('shares only worklets and plain data with the UI thread', async () => {
  await renderShowroom();
  await pressButton('Night', 'switch');

  const violations = findWorkletViolations({
    drawScene: getSceneProps('ShowroomScreen').drawScene,
    // The query's type also covers the legacy handler components, which have no `handlers`.
    panCallbacks: (getByGestureTestId('showroom-pan') as PanGesture).handlers,
    reactions: jest.mocked(useAnimatedReaction).mock.calls,
    derivedValues: jest.mocked(useDerivedValue).mock.calls,
  });

  expect(violations).toEqual([]);
});
