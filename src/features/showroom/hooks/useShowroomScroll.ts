import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { clampPosition, dampOverscroll, getSnapSlot, type ScrollRange } from '../scrollPositions';

/** Critically damped. */
const SNAP_SPRING = { mass: 1, stiffness: 100, damping: 20 };
/** Points that a finger may slide during a tap. */
const DRAG_THRESHOLD = 14;
/** A longer scroll skips ahead, so that the robots in between are never recorded. */
const MAX_ANIMATED_DISTANCE = 2;

type Options = { range: ScrollRange; slotWidth: number; initialSlot: number };

/**
 * Scrolls on the UI thread and renders only when `centerSlot` changes. One shared value positions
 * both the canvas and the views above it, which a native scroll view would move ahead of the canvas.
 */
export function useShowroomScroll({ range, slotWidth, initialSlot }: Options) {
  const [centerSlot, setCenterSlot] = useState(clampPosition(initialSlot, range));
  const scrollPosition = useSharedValue(centerSlot);
  const targetSlot = useSharedValue(centerSlot);
  const dragStartPosition = useSharedValue(centerSlot);

  useAnimatedReaction(
    () => Math.max(0, Math.round(scrollPosition.get())),
    (slot, previousSlot) => {
      if (slot !== previousSlot) {
        scheduleOnRN(setCenterSlot, slot);
      }
    },
  );

  const animateToSlot = useCallback(
    (slot: number) => {
      'worklet';
      const target = clampPosition(slot, range);
      const distance = target - scrollPosition.get();
      if (Math.abs(distance) > MAX_ANIMATED_DISTANCE) {
        scrollPosition.set(target - Math.sign(distance));
      }
      targetSlot.set(target);
      scrollPosition.set(withSpring(target, SNAP_SPRING));
    },
    [range, scrollPosition, targetSlot],
  );

  useEffect(() => {
    // Applies a range that a rotation or a purge has narrowed.
    scheduleOnUI(() => {
      'worklet';
      animateToSlot(targetSlot.get());
    });
  }, [animateToSlot, targetSlot]);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('showroom-pan')
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(() => {
          dragStartPosition.set(scrollPosition.get());
        })
        .onUpdate(({ translationX }) => {
          const position = dragStartPosition.get() - translationX / slotWidth;
          scrollPosition.set(dampOverscroll(position, range));
        })
        .onEnd(({ velocityX }) => {
          const position = scrollPosition.get();
          const velocity = -velocityX / slotWidth;
          const startPosition = dragStartPosition.get();
          const target = getSnapSlot({ startPosition, position, velocity }, range);
          targetSlot.set(target);
          scrollPosition.set(
            withSpring(target, { ...SNAP_SPRING, velocity, overshootClamping: true }),
          );
        }),
    [dragStartPosition, range, scrollPosition, slotWidth, targetSlot],
  );

  const scrollToSlot = useCallback(
    (slot: number) => scheduleOnUI(animateToSlot, slot),
    [animateToSlot],
  );

  return { centerSlot, scrollPosition, panGesture, scrollToSlot };
}
