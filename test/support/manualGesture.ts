import { act } from '@testing-library/react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/domain/shapes';

const TOUCH_EVENT_TYPES = {
  onTouchesDown: 1,
  onTouchesMove: 2,
  onTouchesUp: 3,
  onTouchesCancelled: 4,
} as const;

/** Also runs the callbacks that a worklet schedules, which fake timers would hold back. */
export function runGestureCallback(callback: () => void): Promise<void> {
  return act(async () => {
    callback();
    jest.runAllTicks();
  });
}

/** A detector adopts the callbacks of the latest render in a microtask. */
export function getGesture(testId: string) {
  act(() => jest.runAllTicks());
  return getByGestureTestId(testId);
}

/** Puts a finger on a manual gesture and holds it. Simultaneous touches need different ids. */
export async function startManualTouch(testId: string, startPoint: Point, id = 0) {
  let point = startPoint;

  function sendEvent(handlerName: keyof typeof TOUCH_EVENT_TYPES) {
    const { handlers, handlerTag } = getGesture(testId);
    const [x, y] = point;
    const touches = [{ id, x, y, absoluteX: x, absoluteY: y }];
    const event = {
      handlerTag,
      state: State.BEGAN,
      eventType: TOUCH_EVENT_TYPES[handlerName],
      pointerType: PointerType.TOUCH,
      numberOfTouches: handlerName === 'onTouchesUp' ? 0 : 1,
      allTouches: touches,
      changedTouches: touches,
    };
    const stateManager = {
      handlerTag,
      begin: jest.fn(),
      activate: jest.fn(),
      fail: jest.fn(),
      end: jest.fn(),
    };
    return runGestureCallback(() => handlers[handlerName]?.(event, stateManager));
  }

  await sendEvent('onTouchesDown');
  return {
    moveTo(nextPoint: Point) {
      point = nextPoint;
      return sendEvent('onTouchesMove');
    },
    release: () => sendEvent('onTouchesUp'),
    cancel: () => sendEvent('onTouchesCancelled'),
  };
}
