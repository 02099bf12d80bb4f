import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { Robot } from '@/domain/records';
import { findFreeShowroomSlot, isShowroomFull } from '@/domain/robotRules';
import { useSceneClock } from '@/hooks/useSceneClock';
import { getVisibleRadius, isSlotNearby } from '@/rendering/showroom/showroomLayout';
import { ShowroomScene } from '@/rendering/showroom/ShowroomScene';
import type { Lighting } from '@/state/sessionStore';

import { useShowroomLayout } from '../hooks/useShowroomLayout';
import { useShowroomScroll } from '../hooks/useShowroomScroll';
import { useTouchReaction } from '../hooks/useTouchReaction';
import { countPedestals } from '../scrollPositions';
import { PedestalControls } from './PedestalControls';

const SCROLL_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const SCROLL_CONTROL_HEIGHT = 56;

type Props = {
  /** Includes soft-deleted robots. */
  robots: readonly Robot[];
  lighting: Lighting;
  /** A slot to scroll to. `onFocusSlotShown` must then clear it. */
  focusSlot: number | undefined;
  onFocusSlotShown: () => void;
  onOpenRobot: (robotId: string) => void;
  onStartNewRobot: () => void;
};

/** The scrolling scene, under the labels and controls of the pedestals near the viewport. */
export function PedestalCarousel(props: Props) {
  const { robots, lighting, focusSlot, onFocusSlotShown, onOpenRobot, onStartNewRobot } = props;
  const { t } = useTranslation('showroom');
  const layout = useShowroomLayout();
  const { width, slotWidth } = layout;
  const timeS = useSceneClock(!useReducedMotion());
  const { slotPosture, handleTouchChange } = useTouchReaction();
  const liveRobots = useMemo(() => robots.filter((robot) => !robot.deleted), [robots]);
  const placeholderSlot = isShowroomFull(robots) ? null : findFreeShowroomSlot(robots);
  const pedestalCount = countPedestals(robots, layout);
  const { centerSlot, scrollPosition, spotlightPosition, panGesture, scrollToSlot } =
    useShowroomScroll({ layout, pedestalCount, initialSlot: focusSlot ?? 0 });
  const nearbySlots = Array.from({ length: pedestalCount }, (_, slot) => slot).filter((slot) =>
    isSlotNearby(layout, centerSlot, slot),
  );

  useEffect(() => {
    if (focusSlot !== undefined) {
      scrollToSlot(focusSlot);
      onFocusSlotShown();
    }
  }, [focusSlot, onFocusSlotShown, scrollToSlot]);

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (width - slotWidth) / 2 - scrollPosition.get() * slotWidth }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.viewport}>
        <ShowroomScene
          layout={layout}
          robots={liveRobots}
          pedestalCount={pedestalCount}
          placeholderSlot={placeholderSlot}
          centerSlot={centerSlot}
          lighting={lighting}
          scrollPosition={scrollPosition}
          spotlightPosition={spotlightPosition}
          slotPosture={slotPosture}
          timeS={timeS}
        />
        {/* Replaces the drag for screen readers. */}
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityLabel={t('title')}
          aria-valuetext={t('position', { number: centerSlot + 1, total: pedestalCount })}
          accessibilityActions={SCROLL_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            scrollToSlot(centerSlot + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={[
            styles.scrollControl,
            { top: layout.originY - layout.wallHeightCm * layout.scale },
          ]}
        />
        <Animated.View style={[styles.track, { width: pedestalCount * slotWidth }, trackStyle]}>
          {nearbySlots.map((slot) => (
            <PedestalControls
              key={slot}
              slot={slot}
              layout={layout}
              robot={robots.find((robot) => robot.showroomSlot === slot)}
              isPlaceholder={slot === placeholderSlot}
              isVisible={Math.abs(slot - centerSlot) < getVisibleRadius(layout)}
              onTouchChange={handleTouchChange}
              onOpenRobot={onOpenRobot}
              onStartNewRobot={onStartNewRobot}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  scrollControl: { position: 'absolute', left: 0, right: 0, height: SCROLL_CONTROL_HEIGHT },
  track: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
});
