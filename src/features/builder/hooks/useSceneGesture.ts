import { Gesture, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/shapes';
import type { PlacementSlot } from '@/domain/slots';

import { findMarkerAt, findPartAt } from '../scene/hitTesting';
import type { WorkshopView } from '../scene/workshopView';
import { useBuilderFeedback } from './useBuilderFeedback';
import type { DragController } from './useDragController';

function getDragId(touch: TouchData): string {
  'worklet';
  return `touch-${touch.id}`;
}

function getPointer(touch: TouchData): Point {
  'worklet';
  return [touch.absoluteX, touch.absoluteY];
}

/**
 * Taps and drags on the robot. `onEmptyTap` receives the slot of a tapped marker, or null for the
 * background.
 *
 * It follows each touch separately, because a pan reports the centroid of all touches on iOS and
 * the latest touch on Android, so a resting palm would displace it. It never activates, and so
 * cancels no other gesture.
 */
export function useSceneGesture(
  { findHeldDrag, startDrag, moveDrag, endDrag }: DragController,
  view: WorkshopView,
  onEmptyTap: (markerSlot: PlacementSlot | null) => void,
): ManualGesture {
  const playFeedback = useBuilderFeedback();

  return Gesture.Manual()
    .withTestId('workshop')
    .onTouchesDown((event) => {
      for (const touch of event.changedTouches) {
        const markerSlot = findMarkerAt(view, getPointer(touch));
        const source = markerSlot ? null : findPartAt(view, getPointer(touch));
        if (source) {
          startDrag(getDragId(touch), source, getPointer(touch));
        }
        if (source || markerSlot) {
          scheduleOnRN(playFeedback, 'press');
        }
      }
    })
    .onTouchesMove((event) => {
      for (const touch of event.changedTouches) {
        moveDrag(getDragId(touch), getPointer(touch));
      }
    })
    .onTouchesUp((event, stateManager) => {
      for (const touch of event.changedTouches) {
        if (findHeldDrag(getDragId(touch))) {
          endDrag(getDragId(touch), true);
        } else {
          scheduleOnRN(onEmptyTap, findMarkerAt(view, getPointer(touch)));
        }
      }
      // A manual gesture does not finish by itself.
      if (event.numberOfTouches === 0) {
        stateManager.fail();
      }
    })
    .onTouchesCancelled((event) => {
      for (const touch of event.changedTouches) {
        endDrag(getDragId(touch), false);
      }
    });
}
