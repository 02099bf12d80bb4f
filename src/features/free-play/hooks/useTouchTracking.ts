import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { TrackedTouch } from '../session/input';

/**
 * Reports each touch of a view to the JS thread, with the number of touches that remain on it. The
 * gesture never activates, so it cancels no other gesture, and several views can be held at once.
 */
export function useTouchTracking(
  testId: string,
  onTouch: (touch: TrackedTouch, touchCount: number) => void,
): ManualGesture {
  const reportTouches = (phase: TrackedTouch['phase'], event: GestureTouchEvent) => {
    'worklet';
    // iOS counts the cancelled touches in the event that cancels them.
    const touchCount = phase === 'cancel' ? 0 : event.numberOfTouches;
    for (const { id, absoluteX, absoluteY } of event.changedTouches) {
      const touch: TrackedTouch = { phase, id, point: [absoluteX, absoluteY] };
      scheduleOnRN(onTouch, touch, touchCount);
    }
  };

  return Gesture.Manual()
    .withTestId(testId)
    .onTouchesDown((event) => reportTouches('down', event))
    .onTouchesMove((event) => reportTouches('move', event))
    .onTouchesCancelled((event) => reportTouches('cancel', event))
    .onTouchesUp((event, stateManager) => {
      reportTouches('up', event);
      // A manual gesture does not finish by itself.
      if (event.numberOfTouches === 0) {
        stateManager.fail();
      }
    });
}
