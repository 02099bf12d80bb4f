import { use, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PressFeedbackContext } from '../theme/PressFeedbackContext';
import { PressGuardContext } from '../theme/ScreenContexts';
import { useThemeId } from '../theme/ThemeScope';
import { SPRINGS } from '../tokens/motion';
import { createActivationProps } from './createActivationProps';

/** The gesture's default of 500 ms would reject the long taps of young children. */
const MAX_TAP_DURATION_MS = 60_000;
const DEFAULT_PRESSED_SCALE = 0.92;
/** In points. A pressed control shrinks away from a finger on its edge, which would cancel the tap. */
const HIT_SLOP = 4;

export type TapTargetProps = Pick<
  ViewProps,
  'role' | 'style' | 'testID' | 'onLayout' | 'accessibilityHint'
> & {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  isSelected?: boolean;
  /** State of the `switch` and `radio` roles. */
  isChecked?: boolean;
  /** Omits the press sound, for an action that plays its own. */
  isSilent?: boolean;
  pressedScale?: number;
  children?: ReactNode;
};

/**
 * The base of every pressable control.
 *
 * It uses a tap gesture, which tracks only the pointers that start inside its view. React Native's
 * `Pressable` shares one responder across the window, and gesture-handler's `Pressable` is an
 * exclusive-touch native button, so a resting palm can block either.
 */
export function TapTarget({
  onPress,
  role = 'button',
  isDisabled = false,
  isSelected,
  isChecked,
  isSilent = false,
  pressedScale = DEFAULT_PRESSED_SCALE,
  style,
  ...viewProps
}: TapTargetProps) {
  const feedback = use(PressFeedbackContext);
  const canPress = use(PressGuardContext);
  const theme = useThemeId();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const playFeedback = () => {
    feedback?.triggerHaptic();
    if (!isSilent && theme !== 'parent') {
      feedback?.playSound();
    }
  };

  const handlePress = () => {
    if (!isDisabled && canPress()) {
      onPress();
    }
  };

  const tapGesture = Gesture.Tap()
    .withTestId(viewProps.accessibilityLabel)
    .enabled(!isDisabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .hitSlop(HIT_SLOP)
    .onBegin(() => {
      scale.set(withSpring(pressedScale, SPRINGS.stiff));
      scheduleOnRN(playFeedback);
    })
    .onEnd((_event, isSuccessful) => {
      if (isSuccessful) {
        scheduleOnRN(handlePress);
      }
    })
    .onFinalize(() => {
      scale.set(withSpring(1, SPRINGS.bouncy));
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="manipulation">
      <Animated.View
        accessible
        role={role}
        aria-disabled={isDisabled}
        aria-selected={isSelected}
        aria-checked={isChecked}
        {...createActivationProps(handlePress)}
        // Marks the touch as handled, so that an enclosing ScrollView keeps the keyboard open.
        onStartShouldSetResponder={() => !isDisabled}
        style={[style, isDisabled && styles.disabled, scaleStyle]}
        {...viewProps}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
