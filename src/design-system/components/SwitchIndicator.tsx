import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { PARENT_COLORS } from '../tokens/colors';
import { RADII } from '../tokens/dimensions';
import { SPRINGS } from '../tokens/motion';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type Props = { isOn: boolean };

/** Displays the state of a row that is itself the switch. It handles no input. */
export function SwitchIndicator({ isOn }: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRINGS.stiff) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: PARENT_COLORS.outline,
  },
  activeTrack: { backgroundColor: PARENT_COLORS.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: PARENT_COLORS.surface,
  },
});
