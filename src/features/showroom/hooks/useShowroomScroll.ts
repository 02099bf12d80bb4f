import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { clampValue } from '@/domain/math';
import type { ShowroomLayout } from '@/rendering/showroom/showroomLayout';

import { clampPosition, dampOverscroll, getScrollRange, getSnapSlot } from '../scrollPositions';

/** Critically damped. */
const SNAP_SPRING = { mass: 1, stiffness: 100, damping: 20 };
/** Points that a finger may slide during a tap. */
const DRAG_THRESHOLD = 14;
/** A longer scroll skips ahead, so that the robots in between are never recorded. */
const MAX_ANIMATED_DISTANCE = 2;

type Options = { layout: ShowroomLayout; pedestalCount: number; initialSlot: number };

/**
 * Scrolls on the UI thread and renders only when `centerSlot` changes. One shared value positions
 * both the canvas and the views above it, which a native scroll view would move ahead of the canvas.
 */
export function useShowroomScroll({ layout, pedestalCount, initialSlot }: Options) {
  const { slotWidth } = layout;
  const range = useMemo(() => getScrollRange(pedestalCount, layout), [layout, pedestalCount]);
  const [centerSlot, setCenterSlot] = useState(clampPosition(initialSlot, range));
  const scrollPosition = useSharedValue(centerSlot);
  // A wide viewport cannot center a slot near either end, so the spotlight covers the difference.
  const targetSlot = useSharedValue(initialSlot);
  const spotlightOffset = useSharedValue(initialSlot - centerSlot);
  const spotlightPosition = useDerivedValue(() => scrollPosition.get() + spotlightOffset.get());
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
      const target = clampValue(slot, 0, pedestalCount - 1);
      const endPosition = clampPosition(target, range);
      const distance = endPosition - scrollPosition.get();
      if (Math.abs(distance) > MAX_ANIMATED_DISTANCE) {
        scrollPosition.set(endPosition - Math.sign(distance));
      }
      targetSlot.set(target);
      scrollPosition.set(withSpring(endPosition, SNAP_SPRING));
      spotlightOffset.set(withSpring(target - endPosition, SNAP_SPRING));
    },
    [pedestalCount, range, scrollPosition, spotlightOffset, targetSlot],
  );

  useEffect(() => {
    // Applies a range that a rotation or a purge has changed.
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
          spotlightOffset.set(withSpring(0, SNAP_SPRING));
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
    [dragStartPosition, range, scrollPosition, slotWidth, spotlightOffset, targetSlot],
  );

  const scrollToSlot = useCallback(
    (slot: number) => scheduleOnUI(animateToSlot, slot),
    [animateToSlot],
  );

  return { centerSlot, scrollPosition, spotlightPosition, panGesture, scrollToSlot };
}
