import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { CHILD_COLORS } from '@/design-system';
import { MAX_SOUND_DURATION_MS } from '@/domain/records';

import { LINEAR_TIMING } from '../hooks/useMeter';
import { RECORDER_COLORS } from '../scene/recorderColors';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const RING_RADIUS = 46;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** Starts at the top and runs counterclockwise, so that its end recedes clockwise. */
const RING_PATH = `M0 ${-RING_RADIUS}A${RING_RADIUS} ${RING_RADIUS} 0 0 0 0 ${RING_RADIUS}A${RING_RADIUS} ${RING_RADIUS} 0 0 0 0 ${-RING_RADIUS}`;

/** A ring that fills its parent and empties over the longest capture, also under Reduce Motion. */
export function CaptureCountdown() {
  const elapsedFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * elapsedFraction.get(),
  }));

  useEffect(() => {
    elapsedFraction.set(withTiming(1, { ...LINEAR_TIMING, duration: MAX_SOUND_DURATION_MS }));
  }, [elapsedFraction]);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-50 -50 100 100"
      fill="none"
      strokeWidth={6}
      style={styles.ring}
      aria-hidden
    >
      <Path d={RING_PATH} stroke={CHILD_COLORS.successSoft} />
      <AnimatedPath
        d={RING_PATH}
        animatedProps={animatedProps}
        stroke={RECORDER_COLORS.teal}
        strokeDasharray={[RING_LENGTH, RING_LENGTH]}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none' },
});
