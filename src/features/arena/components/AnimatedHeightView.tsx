import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const RESIZE_DURATION_MS = 380;

type Props = { children: ReactNode };

/** Follows the height of `children`: at once on mount, and with an animation afterwards. */
export function AnimatedHeightView({ children }: Props) {
  const height = useSharedValue<number | null>(null);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() ?? 0 }));

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const isFirstLayout = height.get() === null;
    height.set(
      isFirstLayout ? layout.height : withTiming(layout.height, { duration: RESIZE_DURATION_MS }),
    );
  };

  return (
    <Animated.View style={[styles.container, heightStyle]}>
      <View style={styles.content} onLayout={handleLayout}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
