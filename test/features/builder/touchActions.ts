import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';

import type { Point } from '@/domain/shapes';

import { getGesture, runGestureCallback, startManualTouch } from '../../support/manualGesture';

export const TRAY_POINT: Point = [70, 740];
/** On the wall, far from every socket. */
export const WALL_POINT: Point = [15, 30];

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

export function startSceneTouch(startPoint: Point, id = 0) {
  return startManualTouch('workshop', startPoint, id);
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
