import Snail from 'lucide-react-native/icons/snail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  CHILD_COLORS,
  IconBadge,
  RADII,
  SHADOWS,
  SPACING,
  SPRINGS,
  useWindowLayout,
} from '@/design-system';
import { useServices } from '@/services/ServicesContext';

import { REPLAY_DURATION_S } from '../hooks/useReplayClock';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_S = 0.5;
const HELD_THUMB_SCALE = 1.15;
const RIM_WIDTH = 3;

type Props = {
  timeS: SharedValue<number>;
  /** The position in words, for a screen reader. */
  valueText: string;
  /** Called at the start and the end of a drag, and for each step of a screen reader. */
  onSeek: (timeS: number) => void;
};

/** A slider that sets `timeS` on the UI thread. A tap on its track moves the thumb there. */
export function ReplayScrubber({ timeS, valueText, onSeek }: Props) {
  const { t } = useTranslation('arena');
  const { audioPlayback, haptics } = useServices();
  const { control: thumbSize, mainAction: height } = useWindowLayout().sizes;
  const travelWidth = useSharedValue(1);
  const thumbScale = useSharedValue(1);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: thumbSize / 2 + (travelWidth.get() * timeS.get()) / REPLAY_DURATION_S },
    ],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (travelWidth.get() * timeS.get()) / REPLAY_DURATION_S },
      { scale: thumbScale.get() },
    ],
  }));

  const playFeedback = () => {
    audioPlayback.playEffect('press');
    haptics.playPattern('press');
  };
  const moveThumb = (pointerX: number) => {
    'worklet';
    timeS.set(REPLAY_DURATION_S * clamp((pointerX - thumbSize / 2) / travelWidth.get(), 0, 1));
  };
  const gesture = Gesture.Pan()
    .withTestId('replay-scrubber')
    .minDistance(0)
    .onBegin((event) => {
      moveThumb(event.x);
      thumbScale.set(withSpring(HELD_THUMB_SCALE, SPRINGS.stiff));
      scheduleOnRN(playFeedback);
      scheduleOnRN(onSeek, timeS.get());
    })
    .onUpdate((event) => moveThumb(event.x))
    .onFinalize(() => {
      thumbScale.set(withSpring(1, SPRINGS.bouncy));
      scheduleOnRN(onSeek, timeS.get());
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepIndex = Math.round(timeS.get() / ACCESSIBILITY_STEP_S) + direction;
    const nextTimeS = clamp(stepIndex * ACCESSIBILITY_STEP_S, 0, REPLAY_DURATION_S);
    timeS.set(nextTimeS);
    onSeek(nextTimeS);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        accessibilityLabel={t('replay.scrubber')}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => travelWidth.set(event.nativeEvent.layout.width - thumbSize)}
        style={[styles.touchArea, { height }]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          <IconBadge icon={Snail} tone="selected" diameter={thumbSize - 2 * RIM_WIDTH} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, justifyContent: 'center' },
  track: {
    height: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surfaceMuted,
  },
  // Slides in from the left, so that no frame needs a layout pass.
  fill: { flex: 1, left: '-100%', backgroundColor: CHILD_COLORS.selected },
  thumb: {
    position: 'absolute',
    padding: RIM_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
});
