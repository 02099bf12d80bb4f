import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { SPRINGS } from '@/design-system';

const INITIAL_SCALE = 0.4;

type Props = ViewProps & { delayMs?: number };

/** A view that springs to its size on mount, or appears at once under Reduce Motion. */
export function ScaleInView({ delayMs = 0, style, ...viewProps }: Props) {
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, SPRINGS.bouncy)));
  }, [delayMs, scale]);

  return <Animated.View style={[style, scaleStyle]} {...viewProps} />;
}
