import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { CHILD_COLORS } from '@/design-system';
import { MAX_SOUND_DURATION_MS } from '@/domain/records';
import { useSceneClock } from '@/hooks/useSceneClock';
import { MS_PER_SECOND } from '@/services/audio/processing/pcm';

import { RECORDER_COLORS } from '../scene/recorderColors';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DURATION_S = MAX_SOUND_DURATION_MS / MS_PER_SECOND;
const RING_RADIUS = 46;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** Starts at the top and runs counterclockwise, so that its end recedes clockwise. */
const RING_PATH = `M0 ${-RING_RADIUS}A${RING_RADIUS} ${RING_RADIUS} 0 0 0 0 ${RING_RADIUS}A${RING_RADIUS} ${RING_RADIUS} 0 0 0 0 ${-RING_RADIUS}`;

/** A ring that fills its parent and empties over the longest capture, also under Reduce Motion. */
export function CaptureCountdown() {
  const elapsedS = useSceneClock();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * Math.min(1, elapsedS.get() / DURATION_S),
  }));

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
