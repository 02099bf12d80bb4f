import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { createDragSource } from '../scene/partSprite';
import type { DragController } from './useDragController';

/**
 * Points towards the robot. The list starts to scroll after 8 points on Android and about 10 on
 * iOS, and the first gesture to activate cancels the other, so a diagonal movement drags.
 */
const ACTIVATION_DISTANCE = 6;
/** A fast swipe can pass both thresholds in one event; the pan tests this one first. */
const SCROLL_RANGE: [number, number] = [-40, 40];

type Options = { partId: string; colorScheme: number; isVertical: boolean };

/** Drags a part out of the tray. The drag's id is `partId`. */
export function useTileGesture(
  { drags, startDrag, moveDrag, endDrag }: DragController,
  { partId, colorScheme, isVertical }: Options,
): PanGesture {
  const source = useMemo(
    () => createDragSource(SKIA_GRAPHICS, { partId, slot: null, flipped: false }, colorScheme),
    [colorScheme, partId],
  );

  // A second finger can change the tab during a drag, and an unmounted gesture reports no end.
  useEffect(() => {
    const discardDrag = () => {
      'worklet';
      if (drags.get().some((drag) => drag.id === partId)) {
        drags.set(drags.get().filter((drag) => drag.id !== partId));
      }
    };
    return () => scheduleOnUI(discardDrag);
  }, [drags, partId]);

  // Only `absoluteX` and `absoluteY` are window points; the translation restarts on activation.
  const pan = Gesture.Pan()
    .withTestId(`drag-${partId}`)
    .onStart((event) => startDrag(partId, source, [event.absoluteX, event.absoluteY]))
    .onUpdate((event) => moveDrag(partId, [event.absoluteX, event.absoluteY]))
    .onEnd((_event, isCompleted) => endDrag(partId, isCompleted));

  return isVertical
    ? pan.activeOffsetX(-ACTIVATION_DISTANCE).failOffsetY(SCROLL_RANGE)
    : pan.activeOffsetY(-ACTIVATION_DISTANCE).failOffsetX(SCROLL_RANGE);
}
