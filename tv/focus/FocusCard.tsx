import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SHADOWS, SPRINGS, useThemeColors } from '@/design-system';

import { createScaledStyles } from '../layout/tvScale';
import { FocusTarget, type FocusTargetProps } from './FocusTarget';

const DEFAULT_FOCUSED_SCALE = 1.06;
const PRESSED_SCALE = 0.96;

type SurfaceProps = {
  style: StyleProp<ViewStyle>;
  /** Replaces the theme's `surface` color while the card has the focus. */
  focusedColor?: string;
  focusedScale?: number;
  children: ReactNode;
};

type Props = FocusTargetProps &
  SurfaceProps & {
    /** True while a view inside the card has the focus. */
    hasFocusWithin?: boolean;
  };

/** A raised control that grows and gains a ring while it has the focus. */
export function FocusCard({
  style,
  focusedColor,
  focusedScale,
  hasFocusWithin = false,
  children,
  ...targetProps
}: Props) {
  const surfaceProps = { style, focusedColor, focusedScale, children };

  return (
    <FocusTarget {...targetProps}>
      {({ focused, pressed }) => (
        <CardSurface isFocused={focused || hasFocusWithin} isPressed={pressed} {...surfaceProps} />
      )}
    </FocusTarget>
  );
}

function CardSurface(props: SurfaceProps & { isFocused: boolean; isPressed: boolean }) {
  const styles = useStyles();
  const colors = useThemeColors();
  const { isFocused, isPressed, style, children } = props;
  const { focusedColor = colors.surface, focusedScale = DEFAULT_FOCUSED_SCALE } = props;
  const restScale = isFocused ? focusedScale : 1;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isPressed ? PRESSED_SCALE : restScale, SPRINGS.stiff) }],
  }));
  const stateStyle = isFocused
    ? [styles.focused, { backgroundColor: focusedColor, outlineColor: colors.text }]
    : [styles.unfocused, { backgroundColor: colors.surface }];

  return <Animated.View style={[style, stateStyle, scaleStyle]}>{children}</Animated.View>;
}

const useStyles = createScaledStyles({
  unfocused: { boxShadow: SHADOWS.control },
  focused: { boxShadow: SHADOWS.floating, outlineStyle: 'solid', outlineWidth: 3.5 },
});
