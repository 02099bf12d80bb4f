import { useEffect } from 'react';
import { clamp, useDerivedValue, useSharedValue, withSpring } from 'react-native-reanimated';

// A position is a fractional item index. At scroll position 2, item 2 is in the middle.

/** Critically damped. */
const SCROLL_SPRING = { mass: 1, stiffness: 196, damping: 28 };
/** The first and the last item stop this far from the middle, inside the overscan margins. */
const MAX_END_OFFSET = 1.5;
/** Keeps the next item on screen while a key is held, so that Apple TV can focus it. */
const MAX_LAG = 1.5;

/** Centers the focused item as far as the ends of the row allow, and a short row as a whole. */
export function getScrollTarget(focusedIndex: number, itemCount: number): number {
  const lastIndex = itemCount - 1;
  const endOffset = Math.min(MAX_END_OFFSET, lastIndex / 2);
  return clamp(focusedIndex, endOffset, lastIndex - endOffset);
}

function useSpringPosition(target: number) {
  const position = useSharedValue(target);
  useEffect(() => position.set(withSpring(target, SCROLL_SPRING)), [position, target]);
  return useDerivedValue(() => clamp(position.get(), target - MAX_LAG, target + MAX_LAG));
}

/** Returns the animated positions of the focus and of the row that scrolls after it. */
export function useRowPositions(focusedIndex: number, itemCount: number) {
  const scrollTarget = getScrollTarget(focusedIndex, itemCount);
  return {
    centerIndex: Math.round(scrollTarget),
    focusPosition: useSpringPosition(focusedIndex),
    scrollPosition: useSpringPosition(scrollTarget),
  };
}

export type RowPositions = ReturnType<typeof useRowPositions>;
