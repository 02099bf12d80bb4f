import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { MANUAL_PAGES, type ManualPage } from '@/domain/manual';

const MIN_SWIPE_DISTANCE = 24;
/** A drag that travels this far vertically first is left to the scroll view. */
const MAX_VERTICAL_DISTANCE = 20;

/** Returns a gesture that opens the next page on a swipe to the left, and vice versa. */
export function usePageSwipe(page: ManualPage, onOpenPage: (page: ManualPage) => void) {
  function openAdjacentPage(indexOffset: number) {
    const adjacentPage = MANUAL_PAGES[page.index + indexOffset];
    if (adjacentPage) {
      onOpenPage(adjacentPage);
    }
  }

  return Gesture.Pan()
    .withTestId('page-swipe')
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful) {
        scheduleOnRN(openAdjacentPage, -Math.sign(translationX));
      }
    });
}
