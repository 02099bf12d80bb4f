import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/domain/shapes';

export const TRAY_POINT: Point = [70, 740];
/** On the wall, far from every socket. */
export const WALL_POINT: Point = [15, 30];

const TOUCH_EVENT_TYPES = {
  onTouchesDown: 1,
  onTouchesMove: 2,
  onTouchesUp: 3,
  onTouchesCancelled: 4,
} as const;

/** Also runs the callbacks that a worklet schedules, which fake timers would hold back. */
function runGestureCallback(callback: () => void): Promise<void> {
  return act(async () => {
    callback();
    jest.runAllTicks();
  });
}

/** A detector adopts the callbacks of the latest render in a microtask. */
function getGesture(testId: string) {
  act(() => jest.runAllTicks());
  return getByGestureTestId(testId);
}

/** Returns the center of a socket or its part, such as `Head` or `Left arm`. */
export function getSocketPoint(socketName: string): Point {
  const target = screen.getByRole('button', { name: new RegExp(`^${socketName}:`) });
  const { left, top, width, height } = StyleSheet.flatten(target.props.style);
  return [left + width / 2, top + height / 2];
}

/** Activates the pan gesture of a tile and holds it. */
export async function startTileDrag(partId: string) {
  const { handlerTag } = getGesture(`drag-${partId}`);
  const emitEvent = ([absoluteX, absoluteY]: Point, state: State, oldState?: State) =>
    runGestureCallback(() => {
      const event = { handlerTag, absoluteX, absoluteY, state, oldState };
      DeviceEventEmitter.emit('onGestureHandlerEvent', event);
    });

  await emitEvent(TRAY_POINT, State.ACTIVE, State.BEGAN);
  return {
    moveTo: (point: Point) => emitEvent(point, State.ACTIVE),
    release: () => emitEvent(TRAY_POINT, State.END, State.ACTIVE),
    cancel: () => emitEvent(TRAY_POINT, State.CANCELLED, State.ACTIVE),
  };
}

/** Puts a finger on the workshop and holds it. Fingers that are down together need different ids. */
export async function startSceneTouch(startPoint: Point, id = 0) {
  let point = startPoint;

  function sendEvent(handlerName: keyof typeof TOUCH_EVENT_TYPES) {
    const { handlers, handlerTag } = getGesture('workshop');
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

export async function tapScene(point: Point): Promise<void> {
  const touch = await startSceneTouch(point);
  await touch.release();
}

export async function dragTile(partId: string, destination: Point): Promise<void> {
  const drag = await startTileDrag(partId);
  await drag.moveTo(destination);
  await drag.release();
}

export async function dragInScene(start: Point, destination: Point): Promise<void> {
  const touch = await startSceneTouch(start);
  await touch.moveTo(destination);
  await touch.release();
}
