import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { CHILD_COLORS, Icon, RADII, SPRINGS, useThemeColors } from '@/design-system';
import type { Lighting } from '@/state/sessionStore';

const ICON_TO_THUMB_RATIO = 0.6;

type Props = { lighting: Lighting; thumbDiameter: number };

/** The inside of the day and night switch: a sun, a moon and the thumb that slides between them. */
export function LightingIndicator({ lighting, thumbDiameter }: Props) {
  const colors = useThemeColors();
  const thumbSize = { width: thumbDiameter, height: thumbDiameter };
  const iconSize = thumbDiameter * ICON_TO_THUMB_RATIO;
  const isNight = lighting === 'night';
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isNight ? thumbDiameter : 0, SPRINGS.stiff) }],
  }));

  return (
    <View style={styles.row}>
      <Animated.View
        style={[styles.thumb, thumbSize, { backgroundColor: colors.selected }, thumbStyle]}
      />
      <View style={[styles.option, thumbSize]}>
        <Icon icon={Sun} size={iconSize} color={isNight ? colors.textSubtle : CHILD_COLORS.text} />
      </View>
      <View style={[styles.option, thumbSize]}>
        <Icon icon={Moon} size={iconSize} color={isNight ? CHILD_COLORS.text : colors.textSubtle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  thumb: { position: 'absolute', borderRadius: RADII.pill },
  option: { alignItems: 'center', justifyContent: 'center' },
});
