import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import {
  AppText,
  AttentionRings,
  CHILD_COLORS,
  createActivationProps,
  Icon,
  PressFeedbackContext,
  RADII,
  SHADOWS,
  SPACING,
  SPRINGS,
  useLabelVisibility,
  type IconComponent,
} from '@/design-system';

import { useTouchTracking } from '../hooks/useTouchTracking';
import type { PressType } from '../session/controls';

const PRESSED_SCALE = 0.88;
const RIM_WIDTH = 4;
const ICON_TO_HEIGHT_RATIO = { withLabel: 0.42, withoutLabel: 0.56 };

type Props = {
  testID: string;
  icon: IconComponent;
  label: string;
  /** Displays `label` under the icon while labels are visible. */
  hasCaption?: boolean;
  /** Surrounds the button with `AttentionRings`. */
  isHighlighted?: boolean;
  color: string;
  width: number;
  height: number;
  onPress: (type: PressType) => void;
  onRelease: () => void;
};

/** Acts from the first touch until the last one lifts, also after a finger slides off it. */
export function HoldButton({
  testID,
  icon,
  label,
  hasCaption,
  isHighlighted,
  color,
  width,
  height,
  onPress,
  onRelease,
}: Props) {
  const feedback = use(PressFeedbackContext);
  const isCaptionVisible = useLabelVisibility() && hasCaption;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const gesture = useTouchTracking(testID, ({ phase }, touchCount) => {
    if (phase === 'down') {
      scale.set(withSpring(PRESSED_SCALE, SPRINGS.stiff));
      feedback?.triggerHaptic();
      feedback?.playSound();
      onPress('hold');
    } else if (touchCount === 0) {
      scale.set(withSpring(1, SPRINGS.bouncy));
      onRelease();
    }
  });

  return (
    <View style={[styles.frame, { width, height }]}>
      {isHighlighted && <AttentionRings color={color} />}
      <GestureDetector gesture={gesture}>
        <Animated.View
          testID={testID}
          accessible
          role="button"
          accessibilityLabel={label}
          {...createActivationProps(() => onPress('timed'))}
          style={[styles.button, { backgroundColor: color }, scaleStyle]}
        >
          <Icon
            icon={icon}
            size={height * ICON_TO_HEIGHT_RATIO[isCaptionVisible ? 'withLabel' : 'withoutLabel']}
          />
          {isCaptionVisible && (
            <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: RIM_WIDTH,
    borderColor: CHILD_COLORS.surface,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.control,
  },
});
