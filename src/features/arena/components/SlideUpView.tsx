import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PANEL_TIMING } from '../hooks/useStage';

type Props = { distance: number; children: ReactNode };

/** Mounts `distance` points below its position and rises to it, in step with the camera. */
export function SlideUpView({ distance, children }: Props) {
  const offset = useSharedValue(distance);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withTiming(0, PANEL_TIMING));
  }, [offset]);

  return <Animated.View style={offsetStyle}>{children}</Animated.View>;
}
