import { Gesture } from 'react-native-gesture-handler';

import { MANUAL_PAGES, type ManualPage } from '@/domain/manual';

const MIN_SWIPE_DISTANCE = 24;
/** A drag that travels this far vertically first is left to the scroll view. */
const MAX_VERTICAL_DISTANCE = 20;

/** Returns a gesture that opens the next page on a swipe to the left, and vice versa. */
export function usePageSwipe(page: ManualPage, onOpenPage: (page: ManualPage) => void) {
  return Gesture.Pan()
    .withTestId('page-swipe')
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onEnd(({ translationX }, isSuccessful) => {
      const adjacentPage = MANUAL_PAGES[page.index - Math.sign(translationX)];
      if (isSuccessful && adjacentPage) {
        onOpenPage(adjacentPage);
      }
    });
}
